import {type ReactElement, type ReactNode, useState} from 'react';
import {Keyboard} from 'react-native';
import {Chip, type IconName, type Option, PickerSheet} from '../../../components';

interface Props {
  title: string;
  /** Stands for the title, to leave room for the other filters. */
  icon?: IconName;
  /** What the filter is set to, if anything. */
  chosen?: string;
  /** Its sheet. */
  children: (close: () => void) => ReactElement;
}

export function FilterChip({title, icon, chosen, children}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        label={icon ? chosen : (chosen ?? title)}
        aria-label={chosen ? `${title}: ${chosen}` : title}
        selected={!!chosen}
        iconAfter={icon ? undefined : 'chevron-down'}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && children(() => setOpen(false))}
    </>
  );
}

interface PickerProps<Value> extends Pick<Props, 'title' | 'icon'> {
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
  icon,
  unsetLabel,
  options,
  waiting,
  value,
  onChange,
}: PickerProps<Value>): ReactElement {
  return (
    <FilterChip
      title={title}
      icon={icon}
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
