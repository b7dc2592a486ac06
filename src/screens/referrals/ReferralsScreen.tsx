import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {COMMISSION_PERCENT, COMMISSION_WAIT_DAYS} from '../../../models/referrals';
import {
  EmptyState,
  ErrorNotice,
  Notice,
  PagedList,
  Segments,
  Stack,
  useNarrow,
} from '../../components';
import {useUser} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import {
  useCommissionsInfiniteQuery,
  useCommissionTotalsQuery,
  useMembershipOfferQuery,
} from '../../services/membershipApi';
import {usePayoutsInfiniteQuery} from '../../services/payoutsApi';
import {layout} from '../../utils/theme';
import {PayoutCard} from '../seller/payouts/components/PayoutCard';
import {CodeCard} from './components/CodeCard';
import {CommissionCard} from './components/CommissionCard';
import {Summary} from './components/Summary';

const views = ['commissions', 'transfers'] as const;

export function ReferralsScreen(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'referrals'});
  const [view, setView] = useState<(typeof views)[number]>('commissions');
  const user = useUser();
  const narrow = useNarrow();
  const paused = useMembershipOfferQuery().currentData?.referralsOn === false;
  const totals = useCommissionTotalsQuery();
  const commissions = useCommissionsInfiniteQuery();
  const payouts = usePayoutsInfiniteQuery();
  const refetch = (): Promise<unknown> =>
    Promise.all([totals, commissions, payouts].map(query => query.refetch()));
  const hasEarned = !!commissions.currentData?.pages[0]?.items.length;

  const list = {
    header: (
      <Stack style={styles.header}>
        {paused ? (
          <Notice icon="pause-circle-outline" tone="gold" text={t('paused')} />
        ) : (
          user && <CodeCard code={user.referralCode} />
        )}
        {hasEarned && (
          <>
            {totals.currentData ? (
              <Summary totals={totals.currentData} />
            ) : (
              <ErrorNotice error={totals.error} onRetry={totals.refetch} />
            )}
            <Segments
              label={t('title')}
              options={views.map(value => ({value, label: t(`views.${value}`)}))}
              value={view}
              onChange={setView}
            />
          </>
        )}
      </Stack>
    ),
    empty: (
      <EmptyState
        icon="hand-coin-outline"
        title={t(`none.${view}`)}
        message={
          paused
            ? undefined
            : t('howItWorks', {percent: COMMISSION_PERCENT, days: COMMISSION_WAIT_DAYS})
        }
      />
    ),
  };
  return (
    <AppScreen title={t(narrow ? 'shortTitle' : 'title')} savedAt={totals.fulfilledTimeStamp}>
      {view === 'commissions' ? (
        <PagedList
          {...list}
          query={{...commissions, refetch}}
          renderItem={commission => <CommissionCard commission={commission} />}
        />
      ) : (
        <PagedList
          {...list}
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
