import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Text} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';

const ORDER_CODE = /(\bTX-\d+\b)/;

const badges = {
  assistant: {icon: 'creation', tone: 'primary'},
  operator: {icon: 'headset', tone: 'success'},
} as const;

interface Props {
  author: 'user' | keyof typeof badges;
  /** Written by whoever is reading. */
  own?: boolean;
  /** Takes its greatest width, for cards and buttons. */
  wide?: boolean;
  text?: string;
  children?: ReactNode;
}

export function Bubble({author, own, wide, text = '', children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const filled = own && !!text;
  const tone = filled ? 'onFill' : 'text';
  const paragraphs = author === 'assistant' ? text.split('\n') : [text];
  return (
    <View
      style={[
        styles.bubble,
        own ? styles.own : styles.theirs,
        filled && styles.filled,
        wide && styles.wide,
      ]}>
      {!own && author !== 'user' && (
        <Badge {...badges[author]} label={t(`support.authors.${author}`)} />
      )}
      {paragraphs.filter(Boolean).map((paragraph, line) => (
        <Text key={line} selectable tone={tone}>
          {paragraph.split(ORDER_CODE).map((part, at) =>
            at % 2 ? (
              <Text key={at} tone={tone} weight={700}>
                {part}
              </Text>
            ) : (
              part
            ),
          )}
        </Text>
      ))}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 12,
    gap: 8,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: {alignSelf: 'flex-end', borderBottomRightRadius: 6, paddingVertical: 8},
  theirs: {alignSelf: 'flex-start', borderBottomLeftRadius: 6},
  filled: {borderColor: colors.primaryFill, backgroundColor: colors.primaryFill},
  wide: {width: '88%'},
}));
