import {useState, type ReactElement, type ReactNode} from 'react';
import type {Choice} from './Chip';
import {PickerSheet} from './PickerSheet';
import {SelectBox, type SelectLook} from './SelectBox';

interface SelectFieldProps<Value> extends SelectLook, Choice<Value> {
  /** Fills the picker while there are no options. */
  empty?: ReactNode;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  empty,
  ...look
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <SelectBox {...look} chosen={chosen?.label} open={open} onOpen={() => setOpen(true)} />
      <PickerSheet
        {...{options, value, onChange, empty}}
        visible={open}
        title={look.label}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
