import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sumOf} from '../../../models/money';
import type {ReviewedStore} from '../../../models/operator';
import {storeStatuses} from '../../../models/stores';
import {ChipTabs, EmptyState, PagedList, SearchBox, Stack} from '../../../src/components';
import {useDebounced} from '../../../src/hooks/useDebounced';
import {layout} from '../../../src/utils/theme';
import {goTo, useAddress} from '../../frame/address';
import {useColumns} from '../../frame/useColumns';
import type {Decision} from './decisions';
import {DecisionSheet} from './DecisionSheet';
import {StoreCard} from './StoreCard';
import {useReviewedStoresInfiniteQuery, useStoreCountsQuery} from './storesApi';

const tabs = [...storeStatuses, 'all'] as const;

interface Deciding {
  store: ReviewedStore;
  decision: Decision;
  /** A closed sheet stays mounted, so a reason that is half typed is there on reopening. */
  visible: boolean;
}

export function StoresPage(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'stores'});
  const [, named] = useAddress();
  const tab = tabs.find(candidate => candidate === named) ?? 'pending';
  const [search, setSearch] = useState('');
  const [deciding, setDeciding] = useState<Deciding>();
  const q = useDebounced(search.trim());
  const stores = useReviewedStoresInfiniteQuery({status: tab === 'all' ? undefined : tab, q});
  const {data} = useStoreCountsQuery();
  const counts = data && {...data, all: sumOf(storeStatuses, status => data[status])};

  return (
    <>
      <Stack row wrap gap={0} style={styles.filters}>
        <View style={styles.tabs}>
          <ChipTabs
            options={tabs.map(value => ({
              value,
              label: t(`tabs.${value}`),
              count: counts?.[value],
            }))}
            value={tab}
            onChange={chosen => goTo('stores', chosen)}
          />
        </View>
        <View style={styles.search}>
          <SearchBox
            placeholder={t('search')}
            maxLength={100}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      </Stack>
      <PagedList
        key={`${tab} ${q}`}
        query={stores}
        columns={useColumns()}
        renderItem={store => (
          <StoreCard
            store={store}
            onDecide={decision => setDeciding({store, decision, visible: true})}
          />
        )}
        empty={
          <EmptyState
            icon={q ? 'store-search-outline' : 'store-check-outline'}
            title={t(q ? 'noMatch' : `empty.${tab}`)}
            action={
              tab === 'all'
                ? undefined
                : {label: t('showAll'), onPress: () => goTo('stores', 'all')}
            }
          />
        }
      />
      {deciding && (
        <DecisionSheet
          key={deciding.store.id + deciding.decision}
          {...deciding}
          onClose={() => setDeciding({...deciding, visible: false})}
          onDecided={() => setDeciding(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {paddingTop: 4, paddingBottom: 4},
  tabs: {maxWidth: '100%'},
  search: {flexGrow: 1, flexBasis: 300, paddingHorizontal: layout.gutter, paddingTop: 10},
});
