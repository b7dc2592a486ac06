import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderStatus} from '../../../../models/orderFlow';
import {Badge, EventCard, type IconName} from '../../../components';
import type {Accent} from '../../../utils/theme';

export const statusLooks: Record<OrderStatus, {icon: IconName; tone: Accent}> = {
  pending: {icon: 'timer-sand', tone: 'gold'},
  confirmed: {icon: 'package-variant', tone: 'primary'},
  shipped: {icon: 'truck-fast-outline', tone: 'primary'},
  delivered: {icon: 'package-variant-closed-check', tone: 'success'},
  completed: {icon: 'check-circle-outline', tone: 'success'},
  cancelled: {icon: 'close-circle-outline', tone: 'danger'},
  returning: {icon: 'backup-restore', tone: 'gold'},
  returned: {icon: 'cash-refund', tone: 'primary'},
};

export function StatusBadge({status}: {status: OrderStatus}): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`orders.status.${status}`)} tone={statusLooks[status].tone} />;
}

/** `meaning` says what the status asks of whoever is reading. */
export function StatusCard({
  status,
  meaning,
}: {
  status: OrderStatus;
  meaning?: string;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <EventCard {...statusLooks[status]} title={t(`orders.status.${status}`)} subtitle={meaning} />
  );
}
