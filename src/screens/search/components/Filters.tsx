import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {LARGEST_PAGE} from '../../../../models/paging';
import {withoutKind} from '../../../../models/places';
import {productSorts} from '../../../../models/products';
import {Chip, ChipRow, QueryView} from '../../../components';
import type {SearchFilters} from '../../../navigations/routes';
import {allCategories, useCategoriesQuery} from '../../../services/catalogueApi';
import {useProvincesQuery} from '../../../services/placesApi';
import {rangeText} from '../priceRange';
import {chosenIn, FilterChip, type Picker, PickerChip} from './FilterChip';
import {FilterSheet} from './FilterSheet';

export const noFilters: SearchFilters = {
  category: undefined,
  minPrice: undefined,
  maxPrice: undefined,
  province: undefined,
  sort: undefined,
};

interface Props {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
}

const [usualSort] = productSorts;

function usePickers(): Record<Picker['name'], Picker> {
  const {t} = useTranslation();
  const categories = useCategoriesQuery(allCategories);
  const provinces = useProvincesQuery({limit: LARGEST_PAGE});
  const orAll = (options?: Picker['options']): Picker['options'] =>
    options ? [{value: '', label: t('common.all')}, ...options] : [];
  return {
    sort: {
      name: 'sort',
      icon: 'swap-vertical',
      title: t('catalogue.search.sort'),
      options: productSorts.map(sort => ({
        value: sort === usualSort ? '' : sort,
        label: t(`catalogue.search.sorts.${sort}`),
      })),
    },
    category: {
      name: 'category',
      title: t('catalogue.search.category'),
      options: orAll(categories.data?.items.map(({id, name}) => ({value: id, label: name}))),
      waiting: <QueryView query={categories}>{() => null}</QueryView>,
    },
    province: {
      name: 'province',
      title: t('catalogue.search.province'),
      options: orAll(
        provinces.data?.items.map(({code, name}) => ({value: code, label: withoutKind(name)})),
      ),
      waiting: <QueryView query={provinces}>{() => null}</QueryView>,
    },
  };
}

export function Filters({filters, onChange}: Props): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'catalogue.search'});
  const {sort, category, province} = usePickers();
  const [open, setOpen] = useState(false);
  const price = rangeText(filters);
  const inUse = [
    {label: chosenIn(filters, category), unset: {category: undefined}},
    {label: price, unset: {minPrice: undefined, maxPrice: undefined}},
    {label: chosenIn(filters, province), unset: {province: undefined}},
  ].filter(({label}) => label);
  const bound = {
    filters: {...filters, sort: filters.sort === usualSort ? undefined : filters.sort},
    onChange,
  };
  return (
    // A filter that was just set moves to the start, and so does the row.
    <ChipRow key={inUse.length}>
      <Chip
        icon="tune-variant"
        label={t('filter')}
        count={inUse.length}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <FilterSheet
          {...bound}
          title={t('filter')}
          resetLabel={t('clearFilters')}
          pickers={[category, province]}
          onClose={() => setOpen(false)}
        />
      )}
      {inUse.map(({label, unset}) => (
        <Chip
          selected
          key={Object.keys(unset).join()}
          label={label}
          iconAfter="close"
          aria-label={t('removeFilter', {filter: label})}
          onPress={() => onChange(unset)}
        />
      ))}
      <PickerChip {...bound} {...sort} />
      {!filters.category && <PickerChip {...bound} {...category} />}
      {!price && (
        <FilterChip title={t('price')}>
          {close => (
            <FilterSheet {...bound} title={t('price')} resetLabel={t('anyPrice')} onClose={close} />
          )}
        </FilterChip>
      )}
      {!filters.province && <PickerChip {...bound} {...province} />}
    </ChipRow>
  );
}
