import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import {formatMoment} from '../../../../models/time';
import type {Transfer} from '../../../../models/transfers';
import {Button, Card, Row} from '../../../components';

type Standing = Transfer['status'] | 'gateway' | 'account' | 'account_change';

function standingOf({status, waitingFor}: Transfer): Standing {
  const concernsStores = waitingFor === 'balance' || waitingFor === 'suspension';
  return status === 'due' && waitingFor && !concernsStores ? waitingFor : status;
}

/** Money on its way back to the buyer, and what it is waiting for. */
export function Refunds({refunds}: {refunds: Transfer[]}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return refunds.length > 0 ? (
    <Card label={t('refunds.title')}>
      {refunds.map(refund => {
        const {id, reason, amountVnd, paidAt} = refund;
        const tone = paidAt ? 'success' : 'gold';
        return (
          <Row
            key={id}
            icon={paidAt ? 'cash-check' : 'cash-clock'}
            tone={tone}
            title={`${formatVnd(amountVnd)} · ${t(reason === 'earnings' ? 'refunds.title' : `refunds.reason.${reason}`)}`}
            subtitle={t(`refunds.standing.${standingOf(refund)}`, {
              at: paidAt ? formatMoment(paidAt) : '',
            })}
          />
        );
      })}
      {refunds.some(refund => standingOf(refund) === 'account') && (
        <Button
          small
          icon="bank-plus"
          label={t('refunds.addAccount')}
          onPress={() => navigation.navigate('BankAccount')}
        />
      )}
    </Card>
  ) : null;
}
