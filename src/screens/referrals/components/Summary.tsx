import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd, groupDigits} from '../../../../models/money';
import type {CommissionTotals} from '../../../../models/referrals';
import {Card, Notice, Row, Text} from '../../../components';
import {useUser} from '../../../hooks/useStore';
import {useBankAccountQuery} from '../../../services/bankAccountApi';
import {useMyStoreQuery} from '../../../services/storeApi';
import {Destination} from '../../seller/payouts/components/Destination';
import {commissionLooks} from './CommissionCard';
import {Totals} from './Totals';

/** What has been earned, and where it goes. */
export function Summary({totals}: {totals: CommissionTotals}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'referrals'});
  const navigation = useNavigation();
  const account = useBankAccountQuery();
  const store = useMyStoreQuery(undefined, {skip: !useUser()?.roles.includes('seller')});
  const {paid, deductedVnd} = totals;
  return (
    <>
      <Totals totals={totals} />
      <Card>
        <Row
          {...commissionLooks.paid}
          title={t('status.paid')}
          subtitle={`${t('cards')}: ${groupDigits(paid.count)}`}
          trailing={<Text variant="price">{formatVnd(paid.amountVnd)}</Text>}
        />
      </Card>
      {deductedVnd > 0 && (
        <Notice
          icon="cash-refund"
          tone="gold"
          text={t('deducted', {amount: formatVnd(deductedVnd)})}
        />
      )}
      <Destination
        store={store.currentData}
        mine={account.currentData}
        onOpenAccount={() => navigation.navigate('BankAccount')}
      />
    </>
  );
}
