import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderDetail} from '../../../../../models/orders';
import {formatMoment} from '../../../../../models/time';
import {StatusCard} from '../../../orders/components/OrderStatus';
import {situationOf} from '../situation';

export function Situation({order}: {order: OrderDetail}): ReactElement {
  const {t} = useTranslation();
  const deadline = order.deadline ? formatMoment(order.deadline) : '';
  return (
    <StatusCard
      status={order.status}
      meaning={t(`sellerOrders.meaning.${situationOf(order)}`, {deadline})}
    />
  );
}
