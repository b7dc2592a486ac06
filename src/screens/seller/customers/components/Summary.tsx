import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CustomerSummary, CustomerTally} from '../../../../../models/customers';
import {formatVnd, groupDigits} from '../../../../../models/money';
import {ListTop, Stack, StatCard} from '../../../../components';
import {Provinces} from './Provinces';

export function SpentCard({
  spentVnd,
  orders,
}: Pick<CustomerTally, 'spentVnd' | 'orders'>): ReactElement {
  const {t} = useTranslation();
  return (
    <StatCard
      icon="cash-multiple"
      tone="success"
      label={t('customers.spent')}
      value={formatVnd(spentVnd)}
      footer={{label: t('overview.orders'), value: groupDigits(orders)}}
    />
  );
}

export function Summary(summary: CustomerSummary): ReactElement {
  const {t} = useTranslation();
  return (
    <ListTop>
      <Stack row>
        <StatCard
          icon="account-group-outline"
          label={t('customers.all')}
          value={groupDigits(summary.customers)}
          footer={{
            label: t('overview.repeatBuyers'),
            value: groupDigits(summary.repeatBuyers),
            tone: 'success',
          }}
        />
        <SpentCard {...summary} />
      </Stack>
      <Provinces {...summary} />
    </ListTop>
  );
}
