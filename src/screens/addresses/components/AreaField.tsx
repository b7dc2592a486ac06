import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import type {Area} from '../../../../models/places';
import {FieldFrame, Icon, SearchBox, Sheet, Text, Touchable} from '../../../components';
import {useFieldStyles} from '../../../components/FieldFrame';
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
  const {t} = useTranslation();
  const box = useFieldStyles();
  const {field, fieldState} = useController<Record<string, string>>({name});
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const [areaName, setAreaName] = useState(initial);
  const settled = useDebounced(typed.trim());
  const shown = field.value ? areaName : undefined;
  const error = fieldState.error?.message;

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
      <FieldFrame label={label} error={error}>
        <Touchable
          aria-label={shown ? `${label}: ${shown}` : label}
          aria-expanded={open}
          disabled={!!blockedBy}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          style={[box.box, !!error && box.wrong]}>
          <Text tone={shown ? 'text' : 'muted'} style={styles.value}>
            {shown ?? blockedBy ?? t('common.choose')}
          </Text>
          <Icon name="chevron-down" tone="muted" />
        </Touchable>
      </FieldFrame>
      <Sheet
        visible={open}
        title={label}
        onClose={close}
        pinned={<SearchBox placeholder={searchHint} value={typed} onChangeText={setTyped} />}>
        {children({q: typed && settled, chosen: field.value, onChoose: choose})}
      </Sheet>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({value: {flex: 1, fontSize: 15}});
