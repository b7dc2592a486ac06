import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {tint, type Accent} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** `text` is the neutral badge; `onFill` is for pictures and indigo grounds. */
export type BadgeTone = Accent | 'text' | 'onFill';

interface Props {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  /** Keeps the label's own case, for a phrase or an amount. */
  sentence?: boolean;
}

export function Badge({label, tone = 'primary', icon, sentence}: Props): ReactElement {
  const theme = useTheme();
  const backgroundColor = tone === 'onFill' ? theme.colors.scrim : tint(theme, tone);
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, {backgroundColor}]}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text
          variant={sentence ? 'caption' : 'label'}
          weight={800}
          tone={tone}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: {flexDirection: 'row', maxWidth: '100%'},
  badge: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: {flexShrink: 1, letterSpacing: 0.2},
});
