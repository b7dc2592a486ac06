import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState, PagedList, Segments, Stack} from '../../../components';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useBankAccountQuery} from '../../../services/bankAccountApi';
import {
  useBalanceQuery,
  useEarningsInfiniteQuery,
  usePayoutsInfiniteQuery,
} from '../../../services/payoutsApi';
import {layout} from '../../../utils/theme';
import {useMyStore} from '../store/useMyStore';
import {BalanceCards} from './components/BalanceCards';
import {Destination} from './components/Destination';
import {EarningCard} from './components/EarningCard';
import {MyStatements} from './components/MyStatements';
import {PayoutCard} from './components/PayoutCard';

const views = ['earnings', 'transfers'] as const;

export function PayoutsScreen({navigation}: ScreenProps<'Payouts'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'payouts'});
  const openTab = useOpenTab();
  const [view, setView] = useState<(typeof views)[number]>('earnings');
  const store = useMyStore();
  const account = useBankAccountQuery();
  const balance = useBalanceQuery();
  const earnings = useEarningsInfiniteQuery();
  const payouts = usePayoutsInfiniteQuery();
  const refetch = (): Promise<unknown> =>
    Promise.all([account, balance, earnings, payouts].map(query => query.refetch()));

  const header = (
    <Stack style={styles.header}>
      <Destination
        store={store.currentData}
        mine={account.currentData}
        onOpenAccount={() => navigation.navigate('BankAccount')}
      />
      <BalanceCards query={balance} />
      <MyStatements />
      <Segments
        label={t('title')}
        options={views.map(value => ({value, label: t(`views.${value}`)}))}
        value={view}
        onChange={setView}
      />
    </Stack>
  );
  const empty = (
    <EmptyState
      icon="hand-coin-outline"
      title={t(`none.${view}`)}
      message={t('howItWorks')}
      action={{label: t('toOrders'), onPress: () => openTab('SellerOrders')}}
    />
  );

  return (
    <AppScreen title={t('title')} savedAt={balance.fulfilledTimeStamp}>
      {view === 'earnings' ? (
        <PagedList
          {...{header, empty}}
          query={{...earnings, refetch}}
          renderItem={earning => (
            <EarningCard
              earning={earning}
              onPress={() => navigation.navigate('SellerOrder', {id: earning.id})}
            />
          )}
        />
      ) : (
        <PagedList
          {...{header, empty}}
          query={{...payouts, refetch}}
          renderItem={payout => <PayoutCard payout={payout} />}
        />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: layout.gutter, paddingTop: layout.gutter},
});
