import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputKeyPressEvent, View} from 'react-native';
import {LONGEST_MESSAGE, messageTextSchema} from '../../../../models/chat';
import {groupDigits} from '../../../../models/money';
import {wordedIn} from '../../../../models/problems';
import {BottomBar, FieldError, SendButton, Stack, Text} from '../../../components';
import {useFieldStyles} from '../../../components/FieldFrame';
import {makeStyles, useTheme} from '../../../context/ThemeContext';
import {useSettings} from '../../../hooks/useStore';

const COUNT_FROM = LONGEST_MESSAGE - 200;

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  /** Given only text that the server would take. */
  onSend: (text: string) => void;
  busy?: boolean;
}

export function Composer({text, onChangeText, onSend, busy}: Props): ReactElement {
  const {t} = useTranslation();
  const [{language}] = useSettings();
  const {colors, dark} = useTheme();
  const styles = useStyles();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const {data: message, error} = messageTextSchema.safeParse(text, wordedIn(language));
  const problem = text.trim() ? error?.issues[0]?.message : undefined;
  const send = message && !busy ? () => onSend(message) : undefined;

  // Only a computer's keyboard reports Shift, so a phone's Enter stays a new line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const {key, shiftKey, isComposing}: {key: string; shiftKey?: boolean; isComposing?: boolean} =
      event.nativeEvent;
    if (key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      send?.();
    }
  }

  return (
    <BottomBar>
      <Stack fill gap={6}>
        <Stack row gap={10} align="flex-end">
          <View style={[styles.box, focused && field.focused, !!problem && field.wrong]}>
            {/* Sizes the box, since a browser's input does not grow with its text. */}
            <Text aria-hidden numberOfLines={5} style={[styles.words, styles.hidden]}>
              {`${text}\u200b`}
            </Text>
            <TextInput
              multiline
              aria-label={t('support.message')}
              aria-invalid={!!problem}
              placeholder={t('support.message')}
              placeholderTextColor={colors.muted}
              cursorColor={colors.primary}
              keyboardAppearance={dark ? 'dark' : 'light'}
              value={text}
              onChangeText={onChangeText}
              onKeyPress={sendOnEnter}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              style={[field.input, styles.words, styles.input]}
            />
          </View>
          <SendButton label={t('support.send')} onPress={send} />
        </Stack>
        <FieldError error={problem} />
        {text.length > COUNT_FROM && (
          <Text variant="caption" tone="muted">
            {groupDigits(text.length)} / {groupDigits(LONGEST_MESSAGE)}
          </Text>
        )}
      </Stack>
    </BottomBar>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    flex: 1,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  words: {fontSize: 15, lineHeight: 22},
  hidden: {marginHorizontal: 14, marginVertical: 12, opacity: 0},
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
}));
