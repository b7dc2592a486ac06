import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {fonts, typography, type TextVariant, type Tone, type Weight} from '../utils/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  center?: boolean;
  struck?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  center,
  struck,
  style,
  ...props
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        {color: colors[tone]},
        weight && {fontFamily: fonts[weight]},
        center && styles.center,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: {textAlign: 'center'},
  struck: {textDecorationLine: 'line-through'},
});
