import {type ReactElement, type ReactNode, useState} from 'react';
import {Keyboard} from 'react-native';
import {Chip, type IconName, type Option, PickerSheet} from '../../../components';
import type {SearchFilters} from '../../../navigations/routes';

interface Props {
  title: string;
  /** Stands for the title, to leave room for the other filters. */
  icon?: IconName;
  /** Shown beside the icon. */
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
        label={icon ? chosen : title}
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

/** A filter that is chosen from a list. */
export interface Picker extends Pick<Props, 'title' | 'icon'> {
  name: 'sort' | 'category' | 'province';
  /** The empty value unsets the filter. Until they have loaded, `waiting` is shown. */
  options: Option<string>[];
  waiting?: ReactNode;
}

interface PickerProps extends Picker {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
}

/** What the filter is set to, if anything. */
export function chosenIn(
  filters: SearchFilters,
  {name, title, options}: Picker,
): string | undefined {
  const value = filters[name];
  return value && (options.find(option => option.value === value)?.label ?? title);
}

export function PickerChip({filters, onChange, ...picker}: PickerProps): ReactElement {
  const {name, title, icon, options, waiting} = picker;
  return (
    <FilterChip title={title} icon={icon} chosen={chosenIn(filters, picker)}>
      {close => (
        <PickerSheet
          visible
          title={title}
          options={options}
          empty={waiting}
          value={filters[name] ?? ''}
          onChange={picked => onChange({[name]: picked || undefined})}
          onClose={close}
        />
      )}
    </FilterChip>
  );
}
