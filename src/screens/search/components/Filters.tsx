import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LARGEST_PAGE} from '../../../../models/paging';
import {withoutKind} from '../../../../models/places';
import {productSorts} from '../../../../models/products';
import {Chip, ChipRow, QueryView} from '../../../components';
import type {SearchFilters} from '../../../navigations/routes';
import {allCategories, useCategoriesQuery} from '../../../services/catalogueApi';
import {useProvincesQuery} from '../../../services/placesApi';
import {rangeText} from '../priceRange';
import {FilterChip, PickerChip} from './FilterChip';
import {PriceSheet} from './PriceSheet';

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

export function Filters({filters, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const categories = useCategoriesQuery(allCategories);
  const provinces = useProvincesQuery({limit: LARGEST_PAGE});
  const [usualSort, ...otherSorts] = productSorts;
  const sort = filters.sort === usualSort ? undefined : filters.sort;
  const price = rangeText(filters);
  const inUse = [filters.category, price, filters.province, sort].filter(Boolean).length;
  return (
    <ChipRow>
      {inUse > 0 && (
        <Chip
          icon="close"
          label={t('catalogue.search.clearFilters')}
          count={inUse}
          onPress={() => onChange(noFilters)}
        />
      )}
      <PickerChip
        icon="swap-vertical"
        title={t('catalogue.search.sort')}
        unsetLabel={t(`catalogue.search.sorts.${usualSort}`)}
        options={otherSorts.map(value => ({value, label: t(`catalogue.search.sorts.${value}`)}))}
        value={sort}
        onChange={picked => onChange({sort: picked})}
      />
      <PickerChip
        title={t('catalogue.search.category')}
        unsetLabel={t('common.all')}
        options={categories.data?.items.map(({id, name}) => ({value: id, label: name}))}
        waiting={<QueryView query={categories}>{() => null}</QueryView>}
        value={filters.category}
        onChange={category => onChange({category})}
      />
      <FilterChip title={t('catalogue.search.price')} chosen={price}>
        {close => <PriceSheet range={filters} onChange={onChange} onClose={close} />}
      </FilterChip>
      <PickerChip
        title={t('catalogue.search.province')}
        unsetLabel={t('common.all')}
        options={provinces.data?.items.map(({code, name}) => ({
          value: code,
          label: withoutKind(name),
        }))}
        waiting={<QueryView query={provinces}>{() => null}</QueryView>}
        value={filters.province}
        onChange={province => onChange({province})}
      />
    </ChipRow>
  );
}
