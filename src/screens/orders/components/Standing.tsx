import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import {awaitsPayment, canPay} from '../../../../models/orderFlow';
import type {Order, OrderDetail} from '../../../../models/orders';
import {EventCard, KeyValue} from '../../../components';
import {useCheckoutQuery} from '../../../services/checkoutApi';
import {CountdownCard} from '../../pay/components/Countdown';
import {timeAndDate} from '../../returns/returnWindow';
import {StatusCard} from './OrderStatus';

const endings = [
  'cancelled_by_buyer',
  'declined',
  'store_suspended',
  'sold_out',
  'payment_expired',
  'not_accepted',
  'not_picked_up',
  'returned_to_sender',
  'lost',
] as const;

function whatNext(t: TFunction, order: OrderDetail): string {
  const {status, deadline, events} = order;
  const ending = endings.find(code => events.some(event => event.code === code));
  if (status === 'cancelled' && ending) {
    return t(`orders.ended.${ending}`);
  }
  if (status === 'confirmed' && order.handedOverAt) {
    return t('orders.next.handedOver');
  }
  if ((status === 'pending' || status === 'confirmed') && deadline) {
    return t(`orders.next.${status}`, timeAndDate(deadline));
  }
  if (status === 'shipped' && events.at(-1)?.code === 'delivery_failed') {
    return t('orders.next.anotherAttempt');
  }
  return status === 'shipped' && order.paymentMethod === 'cod'
    ? t('orders.next.cash', {amount: formatVnd(order.total)})
    : t(`orders.meaning.${status}`);
}

/** Where the buyer's order stands, what happens next and by when. */
export function Standing({order, now}: {order: OrderDetail; now: Date}): ReactElement {
  const {t} = useTranslation();
  const unpaid = awaitsPayment(order);
  const checkout = useCheckoutQuery({id: order.checkoutId}, {skip: !unpaid}).currentData;
  if (!unpaid) {
    return <StatusCard status={order.status} meaning={whatNext(t, order)} />;
  }
  if (checkout?.awaitsStatement && !canPay(order, now)) {
    return (
      <EventCard
        icon="bank-outline"
        tone="gold"
        title={t('pay.awaitsStatement.title')}
        subtitle={t('pay.awaitsStatement.hint')}
      />
    );
  }
  return order.deadline && canPay(order, now) ? (
    <CountdownCard
      title={t('pay.awaited')}
      deadline={order.deadline}
      now={now}
      checkout={checkout}
    />
  ) : (
    <EventCard
      icon="timer-off-outline"
      tone="danger"
      title={t('pay.expired')}
      subtitle={t('pay.sendNoMore')}
    />
  );
}

const paymentTones = {
  paid: 'success',
  refunded: 'success',
  refunding: 'gold',
  unpaid: 'gold',
  nothingDue: 'muted',
} as const;

function paymentStateOf({status, paymentStatus}: Order): keyof typeof paymentTones {
  if (paymentStatus === 'refunded') {
    return 'refunded';
  }
  if (status === 'cancelled') {
    return paymentStatus === 'paid' ? 'refunding' : 'nothingDue';
  }
  return paymentStatus === 'paid' ? 'paid' : 'unpaid';
}

export function PaymentState({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const state = paymentStateOf(order);
  return (
    <KeyValue
      label={t('pay.state.label')}
      value={t(`pay.state.${state}`)}
      tone={paymentTones[state]}
    />
  );
}
