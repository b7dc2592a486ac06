import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {formatDate} from '../../../models/time';
import {SelectBox} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {FieldAnchor} from './FieldAnchor';

interface Props {
  name: string;
  label: string;
  earliest: string;
}

export function DayField({name, label, earliest}: Props): ReactElement {
  const {DayPicker} = useServices();
  const {field, fieldState} = useController<Record<string, string>>({name});
  const [open, setOpen] = useState(false);
  return (
    <FieldAnchor ref={field.ref}>
      <SelectBox
        label={label}
        chosen={formatDate(field.value)}
        error={fieldState.error?.message}
        open={open}
        onOpen={() => setOpen(true)}
      />
      {open && (
        <DayPicker
          label={label}
          day={field.value}
          earliest={earliest}
          onPick={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldAnchor>
  );
}
