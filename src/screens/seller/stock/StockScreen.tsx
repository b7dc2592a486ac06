import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LONGEST_QUERY} from '../../../../models/products';
import {
  LOW_STOCK_BELOW,
  type StockItem,
  type StockQuery,
  stockTabs,
} from '../../../../models/stock';
import {ChipTabs, EmptyState, PagedList, SearchBox} from '../../../components';
import {useDebounced} from '../../../hooks/useDebounced';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useStockCountsQuery, useStockInfiniteQuery} from '../../../services/stockApi';
import {StockCard} from './components/StockCard';
import {StockSheet} from './components/StockSheet';

export function StockScreen({navigation}: ScreenProps<'Stock'>): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<StockQuery['tab']>('low');
  const [restocking, setRestocking] = useState<StockItem>();
  const q = useDebounced(typed.trim());
  const items = useStockInfiniteQuery({tab, q});
  const low = useStockCountsQuery().currentData?.low;

  const showAll = {
    label: t('stock.showAll'),
    onPress: () => (tab === 'low' ? setTab('all') : setTyped('')),
  };
  const empties = {
    searched: <EmptyState icon="magnify" title={t('sellerProducts.noMatch')} action={showAll} />,
    low: (
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={t('stock.noneLow')}
        message={t('stock.noneLowHint', {mark: LOW_STOCK_BELOW})}
        action={showAll}
      />
    ),
    all: (
      <EmptyState
        icon="warehouse"
        title={t('sellerProducts.none')}
        action={{label: t('imports.title'), onPress: () => navigation.navigate('Import')}}
      />
    ),
  };

  return (
    <AppScreen
      title={t('stock.title')}
      savedAt={items.fulfilledTimeStamp}
      beneathTitle={
        <SearchBox
          placeholder={t('stock.search')}
          maxLength={LONGEST_QUERY}
          value={typed}
          onChangeText={setTyped}
        />
      }>
      <PagedList
        query={items}
        empty={empties[q ? 'searched' : tab]}
        header={
          <ChipTabs
            options={stockTabs.map(value => ({
              value,
              label: t(`stock.tabs.${value}`),
              count: value === 'low' ? low : undefined,
            }))}
            value={tab}
            onChange={setTab}
          />
        }
        renderItem={item => <StockCard item={item} onRestock={() => setRestocking(item)} />}
      />
      {restocking && <StockSheet item={restocking} onClose={() => setRestocking(undefined)} />}
    </AppScreen>
  );
}
