import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import type {Choice} from './Chip';
import {FieldFrame, useFieldStyles, type FieldTexts} from './FieldFrame';
import {Icon} from './Icon';
import {PickerSheet} from './PickerSheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface SelectFieldProps<Value> extends FieldTexts, Choice<Value> {
  placeholder?: string;
  disabled?: boolean;
  /** Fills the picker while there are no options. */
  empty?: ReactNode;
}

export function SelectField<Value extends string>({
  label,
  hint,
  error,
  placeholder,
  disabled,
  ...picker
}: SelectFieldProps<Value>): ReactElement {
  const {t} = useTranslation();
  const field = useFieldStyles();
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find(option => option.value === picker.value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[field.box, !!error && field.wrong, disabled && styles.disabled]}>
        <Text tone={chosen ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
          {chosen?.label ?? placeholder ?? t('common.choose')}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      <PickerSheet {...picker} visible={open} title={label} onClose={() => setOpen(false)} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, fontSize: 15},
  disabled: {opacity: 0.5},
});
