import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SoldMembership} from '../../../models/operatorMemberships';
import {Button, ChipTabs, EmptyState, PagedList, SearchBox, Stack} from '../../../src/components';
import {useDebounced} from '../../../src/hooks/useDebounced';
import {layout} from '../../../src/utils/theme';
import {goTo, useAddress} from '../../frame/address';
import {useColumns} from '../../frame/useColumns';
import {useSoldMembershipsInfiniteQuery} from './membershipsApi';
import {Plans} from './Plans';
import {RecordSheet} from './RecordSheet';
import {RefundSheet} from './RefundSheet';
import {SoldCard} from './SoldCard';

const tabs = ['sold', 'plans'] as const;

export function MembershipsPage(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'memberships'});
  const [, named] = useAddress();
  const tab = named === 'plans' ? named : 'sold';
  return (
    <>
      <ChipTabs
        options={tabs.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={tab}
        onChange={chosen => goTo('memberships', chosen)}
      />
      {tab === 'plans' ? <Plans /> : <Sold />}
      {named === 'record' && <RecordSheet onClose={() => goTo('memberships')} />}
    </>
  );
}

function Sold(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'memberships'});
  const [search, setSearch] = useState('');
  const [refunding, setRefunding] = useState<SoldMembership>();
  const q = useDebounced(search.trim());
  return (
    <>
      <Stack row wrap style={styles.tools}>
        <View style={styles.search}>
          <SearchBox
            placeholder={t('search')}
            maxLength={100}
            value={search}
            onChangeText={setSearch}
          />
        </View>
        <Button
          small
          icon="bank-transfer-in"
          label={t('record.action')}
          onPress={() => goTo('memberships', 'record')}
        />
      </Stack>
      <PagedList
        key={q}
        query={useSoldMembershipsInfiniteQuery({q})}
        columns={useColumns()}
        renderItem={sold => <SoldCard sold={sold} onRefund={() => setRefunding(sold)} />}
        empty={
          <EmptyState
            icon="crown-outline"
            title={t(q ? 'noMatch' : 'empty')}
            message={t(q ? 'noMatchHint' : 'emptyHint')}
          />
        }
      />
      {refunding && <RefundSheet sold={refunding} onClose={() => setRefunding(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {paddingHorizontal: layout.gutter, paddingTop: 8},
  search: {flexGrow: 1, flexBasis: 280},
});
