import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd, groupDigits} from '../../../../models/money';
import {type Overview, periods} from '../../../../models/overview';
import {
  Button,
  QueryView,
  ScrollBody,
  Segments,
  Skeleton,
  Stack,
  StatCard,
} from '../../../components';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useOverviewQuery} from '../../../services/salesApi';
import {NextSteps} from '../store/components/NextSteps';
import {StandingCard} from '../store/components/StandingCard';
import {useMyStore} from '../store/useMyStore';
import {BestSellers} from './components/BestSellers';
import {NoFee} from './components/NoFee';
import {RevenueChart} from './components/RevenueChart';
import {Tasks} from './components/Tasks';
import {changeOf} from './figures';

export function OverviewScreen({route, navigation}: ScreenProps<'Overview'>): ReactElement {
  const {t} = useTranslation();
  const period = route.params?.period ?? 'week';
  const myStore = useMyStore();
  const store = myStore.currentData;
  const query = useOverviewQuery({period});
  useRefetchOnReturn(query);

  return (
    <AppScreen title={t('navigation.tabs.Overview')} savedAt={query.fulfilledTimeStamp}>
      <ScrollBody onRefresh={() => Promise.all([query.refetch(), myStore.refetch()])}>
        {store && (store.status !== 'approved' || query.data?.hasProducts === false) && (
          <StandingCard store={store}>
            {store.status === 'suspended' && (
              <Button
                small
                label={t('store.details')}
                onPress={() => navigation.navigate('Store')}
              />
            )}
          </StandingCard>
        )}
        {store?.status === 'pending' && <NextSteps />}
        {store?.verifiedAt !== null && (
          <>
            <Segments
              label={t('overview.period')}
              options={periods.map(value => ({value, label: t(`overview.periods.${value}`)}))}
              value={period}
              onChange={chosen => navigation.setParams({period: chosen})}
            />
            <QueryView query={query} skeleton={<Outline />}>
              {overview => (
                <>
                  <Takings {...overview} />
                  <RevenueChart days={overview.days} />
                  <Tasks {...overview} />
                  <NoFee {...overview} />
                  <BestSellers {...overview} />
                </>
              )}
            </QueryView>
          </>
        )}
      </ScrollBody>
    </AppScreen>
  );
}

function Takings({current, previous, repeatBuyers}: Overview): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'overview'});
  return (
    <Stack row>
      <StatCard
        icon="trending-up"
        tone="success"
        label={t('revenue')}
        value={formatVnd(current.revenueVnd)}
        footer={{label: t('versus'), ...changeOf(current.revenueVnd, previous.revenueVnd)}}
      />
      <StatCard
        icon="receipt-text-outline"
        label={t('orders')}
        value={groupDigits(current.orders)}
        change={previous.orders > 0 ? changeOf(current.orders, previous.orders) : undefined}
        footer={{label: t('repeatBuyers'), value: groupDigits(repeatBuyers), tone: 'success'}}
      />
    </Stack>
  );
}

function Outline(): ReactElement {
  return (
    <Stack>
      {[124, 204, 140].map(height => (
        <Skeleton key={height} height={height} radius={20} />
      ))}
    </Stack>
  );
}
