import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import type {Area} from '../../../../models/places';
import {SearchBox, SelectBox, Sheet} from '../../../components';
import {useDebounced} from '../../../hooks/useDebounced';
import {FieldAnchor} from '../../forms/FieldAnchor';
import type {AreaSearch} from './AreaLists';

interface Props {
  /** Where the form keeps the area's code. */
  name: string;
  label: string;
  searchHint: string;
  /** The name of the area that the form opens with. */
  initial?: string;
  /** Given while there is nothing to choose from, and says why. */
  blockedBy?: string;
  onChanged?: () => void;
  children: (search: AreaSearch) => ReactElement;
}

export function AreaField({
  name,
  label,
  searchHint,
  initial,
  blockedBy,
  onChanged,
  children,
}: Props): ReactElement {
  const {field, fieldState} = useController<Record<string, string>>({name});
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const [areaName, setAreaName] = useState(initial);
  const settled = useDebounced(typed.trim());

  function close(): void {
    setOpen(false);
    setTyped('');
  }

  function choose(area: Area): void {
    close();
    setAreaName(area.name);
    if (area.code !== field.value) {
      field.onChange(area.code);
      onChanged?.();
    }
  }

  return (
    <FieldAnchor ref={field.ref}>
      <SelectBox
        label={label}
        error={fieldState.error?.message}
        chosen={field.value ? areaName : undefined}
        placeholder={blockedBy}
        disabled={!!blockedBy}
        open={open}
        onOpen={() => setOpen(true)}
      />
      <Sheet
        picker
        visible={open}
        title={label}
        onClose={close}
        pinned={<SearchBox placeholder={searchHint} value={typed} onChangeText={setTyped} />}>
        {children({q: typed && settled, chosen: field.value, onChoose: choose})}
      </Sheet>
    </FieldAnchor>
  );
}
