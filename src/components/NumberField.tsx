import {useState, type ReactElement} from 'react';
import {groupDigits, parseAmount} from '../../models/money';
import {Field, type FieldProps} from './Field';

/** Text that is no whole number is NaN, so that the form refuses "12.5" rather than read 125. */
function parseWhole(text: string): number | null {
  return text.trim() === '' ? null : (parseAmount(text) ?? NaN);
}

export interface NumberFieldProps extends Omit<FieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

/** A whole number, such as a price. Its thousands are grouped once the user leaves the field. */
export function NumberField({
  value = null,
  onChange,
  onFocus,
  onBlur,
  ...field
}: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const keepsTyped = Object.is(parseWhole(typed), value) && (focused || Number.isNaN(value));
  const write = focused ? String : groupDigits;
  const written = value === null ? '' : write(value);
  return (
    <Field
      inputMode="numeric"
      maxLength={15}
      selectTextOnFocus
      {...field}
      value={keepsTyped ? typed : written}
      onChangeText={text => {
        setTyped(text);
        onChange(parseWhole(text));
      }}
      onFocus={event => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
    />
  );
}
