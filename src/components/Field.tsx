import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type StyleProp, type TextInputProps, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {FieldFrame, useFieldStyles, type FieldTexts} from './FieldFrame';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface FieldProps extends FieldTexts, TextInputProps {
  icon?: IconName;
  /** The unit, such as ₫ or g. */
  suffix?: string;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelHidden,
  hint,
  error,
  icon,
  suffix,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const styles = useFieldStyles();
  const {colors, dark} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} labelHidden={labelHidden} hint={hint} error={error}>
      <View style={[styles.box, boxStyle, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <Text weight={600} tone="muted">
            {suffix}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}
