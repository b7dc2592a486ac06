import {useState, type ReactElement} from 'react';
import {groupDigits, parseAmount} from '../../models/money';
import {Field, type FieldProps} from './Field';

interface Entry {
  text: string;
  /** NaN for text that is no whole number, so that a form refuses "12.5" rather than read 125. */
  value: number | null;
  /** Any dots in the text were put there by the field, to group thousands. */
  ownDots: boolean;
}

function written(value: number | null): Entry {
  return {
    text: value === null || Number.isNaN(value) ? '' : groupDigits(value),
    value,
    ownDots: true,
  };
}

/** The one character that `longer` has and `shorter` lacks, if that is all that differs. */
function extraIn(longer: string, shorter: string): string | undefined {
  return [...longer].find((_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter);
}

/** Deleting a zero from the field's own "150.000" means 15,000, not 150.00. */
function edited(before: Entry, text: string): Entry {
  const deleted = extraIn(before.text, text) !== undefined;
  const digitAdded = /\d/.test(extraIn(text, before.text) ?? '');
  const ownDots = before.ownDots && (deleted || digitAdded);
  const meant = ownDots ? text.replaceAll('.', '') : text.trim();
  return {text, ownDots, value: meant === '' ? null : (parseAmount(meant) ?? NaN)};
}

export interface NumberFieldProps extends Omit<FieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

/** A whole number, such as a price. Its thousands are grouped once the user leaves the field. */
export function NumberField({
  value = null,
  onChange,
  onBlur,
  ...field
}: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState<Entry>();
  const entry = typed && Object.is(typed.value, value) ? typed : written(value);
  return (
    <Field
      inputMode="numeric"
      maxLength={32}
      {...field}
      value={entry.text}
      onChangeText={text => {
        const next = edited(entry, text);
        setTyped(next);
        onChange(next.value);
      }}
      onBlur={event => {
        if (!Number.isNaN(value)) {
          setTyped(undefined);
        }
        onBlur?.(event);
      }}
    />
  );
}
