import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, useTheme} from '../context/ThemeContext';
import {layout, type Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {usePending} from './usePending';

const tones = {
  main: 'onFill',
  danger: 'onFill',
  outline: 'primary',
  dangerOutline: 'danger',
  link: 'primary',
} satisfies Record<string, Tone>;

/** Something that the user can do. While a promise from `onPress` is pending, its button is busy. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

interface Props extends Action {
  variant?: keyof typeof tones;
  iconAfter?: IconName;
  /** 44 high, for use inside a card. */
  small?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  iconAfter,
  small,
  fill,
  busy,
  disabled,
  style,
  'aria-label': spokenLabel = label,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const [pending, press] = usePending(onPress);
  const waiting = busy || pending;
  const tone = tones[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={waiting}
      disabled={disabled || waiting}
      onPress={press}
      style={[
        styles.button,
        small && styles.small,
        styles[variant],
        fill && styles.fill,
        disabled && styles.disabled,
        style,
      ]}>
      <View style={[styles.content, waiting && styles.hidden]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text
          center
          variant={variant === 'link' ? 'strong' : 'button'}
          tone={tone}
          style={[styles.label, small && styles.smallLabel]}>
          {label}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={18} tone={tone} />}
      </View>
      {waiting && (
        <ActivityIndicator aria-hidden color={colors[tone]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 18,
    justifyContent: 'center',
  },
  small: {minHeight: layout.target, borderRadius: 14},
  main: {backgroundColor: colors.primaryFill},
  danger: {backgroundColor: colors.dangerFill},
  outline: {borderWidth: 1, borderColor: colors.primary},
  dangerOutline: {borderWidth: 1, borderColor: colors.danger},
  link: {minHeight: layout.target, minWidth: layout.target, paddingHorizontal: 0},
  fill: {flex: 1, paddingHorizontal: 8},
  disabled: {opacity: 0.45},
  content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  hidden: {opacity: 0},
  label: {flexShrink: 1},
  smallLabel: {fontSize: 13},
}));
