import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Choice} from './Chip';
import {RadioRow} from './Row';
import {SearchBox} from './SearchBox';
import {Sheet} from './Sheet';
import {Stack} from './Stack';
import {Text} from './Text';

const MOST_WITHOUT_SEARCH = 10;

function plain(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/đ/g, 'd');
}

interface Props<Value> extends Choice<Value> {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Shown while there are no options, such as their skeleton or why they failed to load. */
  empty?: ReactNode;
}

/** Picks one option and closes. A long list can be searched, with or without accents. */
export function PickerSheet<Value extends string>({
  visible,
  title,
  options,
  value,
  onChange,
  onClose,
  empty,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const matches = visible
    ? options.filter(({label, detail = ''}) => plain(label + detail).includes(plain(search)))
    : [];

  function close(): void {
    setSearch('');
    onClose();
  }

  return (
    <Sheet
      picker
      visible={visible}
      title={title}
      onClose={close}
      pinned={
        options.length > MOST_WITHOUT_SEARCH && (
          <SearchBox placeholder={t('common.search')} value={search} onChangeText={setSearch} />
        )
      }>
      <Stack role="radiogroup" aria-label={title} gap={options[0]?.detail ? 12 : 4}>
        {matches.map(option => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            icon={option.icon}
            checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              close();
            }}
          />
        ))}
      </Stack>
      {options.length === 0 && empty}
      {options.length > 0 && matches.length === 0 && (
        <Text center tone="muted">
          {t('common.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
