import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Balance} from '../../../../../models/earnings';
import {formatVnd} from '../../../../../models/money';
import {ErrorNotice, Loading, Notice, Skeleton, Stack, StatCard} from '../../../../components';
import type {Query} from '../../../../components/QueryView';

export function BalanceCards({query}: {query: Query<Balance>}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'payouts'});
  const balance = query.currentData;
  if (!balance) {
    return query.error ? (
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    ) : (
      <Loading>
        <Skeleton height={196} radius={20} />
      </Loading>
    );
  }
  return (
    <>
      <Stack row>
        <StatCard
          icon="timer-sand"
          tone="gold"
          label={t('status.held')}
          value={formatVnd(balance.heldVnd)}
        />
        <StatCard
          icon="cash-clock"
          label={t('status.payable')}
          value={formatVnd(balance.payableVnd)}
        />
      </Stack>
      <Stack row>
        <StatCard
          icon="cash-check"
          tone="success"
          label={t('status.paid')}
          value={formatVnd(balance.paidVnd)}
        />
        <StatCard
          icon="hand-coin-outline"
          tone="success"
          label={t('fee')}
          value={formatVnd(balance.feeVnd)}
        />
      </Stack>
      {balance.payableVnd < 0 && (
        <Notice icon="cash-refund" tone="gold" text={t('waitingFor.balance')} />
      )}
    </>
  );
}
