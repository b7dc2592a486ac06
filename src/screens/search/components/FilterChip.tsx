import {type ReactElement, type ReactNode, useState} from 'react';
import {Keyboard} from 'react-native';
import {Chip, type Option, PickerSheet} from '../../../components';

interface Props {
  title: string;
  /** What the filter is set to, if anything. */
  chosen?: string;
  /** Its sheet. */
  children: (close: () => void) => ReactElement;
}

export function FilterChip({title, chosen, children}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={chosen ?? title}
        aria-label={chosen ? `${title}: ${chosen}` : title}
        selected={!!chosen}
        iconAfter="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && children(() => setOpen(false))}
    </>
  );
}

interface PickerProps<Value> {
  title: string;
  /** The name of the first option, which unsets the filter. */
  unsetLabel: string;
  /** Missing until they have loaded; `waiting` is shown in their place. */
  options?: Option<Value>[];
  waiting?: ReactNode;
  value?: Value;
  onChange: (value?: Value) => void;
}

export function PickerChip<Value extends string>({
  title,
  unsetLabel,
  options,
  waiting,
  value,
  onChange,
}: PickerProps<Value>): ReactElement {
  return (
    <FilterChip
      title={title}
      chosen={value && (options?.find(option => option.value === value)?.label ?? title)}>
      {close => (
        <PickerSheet<Value | ''>
          visible
          title={title}
          options={options ? [{value: '', label: unsetLabel}, ...options] : []}
          empty={waiting}
          value={value ?? ''}
          onChange={picked => onChange(picked || undefined)}
          onClose={close}
        />
      )}
    </FilterChip>
  );
}
