import {type ReactElement, type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {commentInputSchema, type PostedComment} from '../../../../models/liveComments';
import {wordedIn} from '../../../../models/problems';
import {FieldError, IconButton, Notice, Stack} from '../../../components';
import {useFieldStyles} from '../../../components/FieldFrame';
import {usePending} from '../../../components/usePending';
import {useTheme} from '../../../context/ThemeContext';
import {useSettings} from '../../../hooks/useStore';
import {usePostLiveCommentMutation} from '../../../services/livesApi';
import {failureText} from '../../../utils/failureText';
import {refusalOf} from '../../../utils/refusalOf';

interface Props {
  liveId: string;
  replyToId?: string;
  onPosted: (comment: PostedComment) => void;
  /** Buttons beside the box. */
  children: ReactNode;
}

export function CommentBox({liveId, replyToId, onPosted, children}: Props): ReactElement {
  const {t} = useTranslation();
  const [{language}] = useSettings();
  const {colors} = useTheme();
  const field = useFieldStyles();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [post, {error: failure, reset}] = usePostLiveCommentMutation();
  const {data, error} = commentInputSchema.safeParse({text, replyToId}, wordedIn(language));
  const typed = text.trim() !== '';
  const banned = refusalOf(failure)?.code === 'banned_from_live';
  const problem =
    typed && !banned && (error?.issues[0]?.message ?? (failure && failureText(failure)));

  const [sending, send] = usePending(async () => {
    const posted = data && (await post({id: liveId, ...data})).data;
    if (posted) {
      setText(now => (now.startsWith(text) ? now.slice(text.length) : now));
      onPosted(posted);
    }
  });

  useEffect(() => {
    if (replyToId) {
      input.current?.focus();
    }
  }, [replyToId]);

  return (
    <Stack gap={6}>
      <FieldError error={problem || undefined} />
      <Stack row gap={2}>
        {banned ? (
          <Notice
            icon="comment-off-outline"
            tone="gold"
            text={t('live.banned')}
            style={styles.fill}
          />
        ) : (
          <View style={[field.box, styles.fill, styles.box, !!problem && field.wrong]}>
            <TextInput
              ref={input}
              aria-label={t('live.comment')}
              aria-invalid={!!problem}
              placeholder={t('live.comment')}
              placeholderTextColor={colors.muted}
              keyboardAppearance="dark"
              enterKeyHint="send"
              submitBehavior="submit"
              value={text}
              onChangeText={changed => {
                setText(changed);
                if (failure) {
                  reset();
                }
              }}
              onSubmitEditing={send}
              style={field.input}
            />
            {typed && (
              <IconButton
                icon="send"
                size={20}
                tone="primary"
                label={t('live.send')}
                disabled={sending || !data}
                onPress={send}
              />
            )}
          </View>
        )}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, marginRight: 4},
  box: {minHeight: 48, paddingRight: 2, borderRadius: 24, gap: 0},
});
