import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderDetail} from '../../../../../models/orders';
import {formatDate, formatTime} from '../../../../../models/time';
import {StatusCard} from '../../../orders/components/OrderStatus';
import {situationOf} from '../situation';

export function Situation({order}: {order: OrderDetail}): ReactElement {
  const {t} = useTranslation();
  const due = order.deadline;
  const deadline = due ? t('common.moment', {time: formatTime(due), date: formatDate(due)}) : '';
  return (
    <StatusCard
      status={order.status}
      meaning={t(`sellerOrders.meaning.${situationOf(order)}`, {deadline})}
    />
  );
}
