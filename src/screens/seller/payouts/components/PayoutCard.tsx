import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../../models/money';
import {formatMoment} from '../../../../../models/time';
import type {Transfer} from '../../../../../models/transfers';
import {Badge, EventCard} from '../../../../components';

const looks = {
  due: {icon: 'cash-clock', tone: 'gold'},
  sending: {icon: 'bank-transfer-out', tone: 'primary'},
  paid: {icon: 'bank-check', tone: 'success'},
} as const;

export function PayoutCard({payout}: {payout: Transfer}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'payouts'});
  const {status, waitingFor} = payout;
  const moment = formatMoment(payout.paidAt ?? payout.createdAt);
  return (
    <EventCard
      {...looks[status]}
      title={formatVnd(payout.amountVnd)}
      subtitle={
        waitingFor ? t(`waitingFor.${waitingFor}`) : t(`transfer.${status}.meaning`, {moment})
      }
      trailing={<Badge tone={looks[status].tone} label={t(`transfer.${status}.name`)} />}
    />
  );
}
