import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import type {PaymentMethod} from '../../../../models/orderFlow';
import type {Order} from '../../../../models/orders';
import {Card, Divider, KeyValue} from '../../../components';

interface Props {
  /** An order, or a quote for one. */
  order: Pick<Order, 'subtotal' | 'shippingFee' | 'total'> & {paymentMethod?: PaymentMethod};
  children?: ReactNode;
}

export function OrderTotals({order, children}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <KeyValue label={t('orders.subtotal')} value={formatVnd(order.subtotal)} />
      <KeyValue label={t('orders.shipping')} value={formatVnd(order.shippingFee)} />
      <KeyValue label={t('orders.platformFee')} value={formatVnd(0)} tone="success" />
      <Divider />
      <KeyValue strong label={t('orders.total')} value={formatVnd(order.total)} />
      {order.paymentMethod && (
        <KeyValue label={t('orders.payment')} value={t(`orders.method.${order.paymentMethod}`)} />
      )}
      {children}
    </Card>
  );
}
