import {formatVnd} from '../../../models/money';
import {describeOrderEvent, type OrderEventCode, orderEvents} from '../../../models/orderEvents';
import {type OrderMove, type Side, statusAfter} from '../../../models/orderFlow';
import {Refusal} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {
  insertOrderEvent,
  type LockedOrder,
  type OrderProgress,
  updateOrder,
} from '../../records/orders';
import type {Context} from '../context';
import {notify, push, userTopic} from './announce';

export interface EventDetails {
  note?: string;
  at?: string;
}

export function userOn(order: LockedOrder, side: Side): string {
  return side === 'buyer' ? order.buyerId : order.ownerId;
}

export function orderLink(order: {id: string}, side: Side): string {
  return side === 'buyer' ? `orders/${order.id}` : `seller/orders/${order.id}`;
}

/** Adds to the timeline that both sides are watching, without a notification. */
export function recordEvent(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  code: OrderEventCode,
  {note = '', at = tx.now.toISOString()}: EventDetails = {},
): void {
  const {checkoutId, status} = order;
  const event = {orderId: order.id, code, note, at};
  insertOrderEvent(tx, event);
  for (const userId of [order.buyerId, order.ownerId]) {
    push(context, tx, userTopic(userId), language => ({
      type: 'order.event',
      ...event,
      description: describeOrderEvent(code, language),
      checkoutId,
      status,
    }));
  }
}

export async function announceEvent(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  kind: OrderEventCode,
  details: EventDetails = {},
): Promise<void> {
  recordEvent(context, tx, order, kind, details);
  const values = {code: order.code, goods: order.firstTitle, note: details.note ?? ''};
  // A store that was never told of an unpaid order need not hear of its end.
  const storeKnows = order.paymentMethod === 'cod' || order.paymentStatus !== 'unpaid';
  await Promise.all(
    orderEvents[kind].tells
      .filter(side => side === 'buyer' || storeKnows)
      .map(side =>
        notify(context, tx, userOn(order, side), {kind, values, link: orderLink(order, side)}),
      ),
  );
}

export function announceNewOrder(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
): Promise<void> {
  return notify(context, tx, order.ownerId, {
    kind: 'new_order',
    values: {code: order.code, amount: formatVnd(order.subtotal)},
    link: orderLink(order, 'seller'),
  });
}

/** The only way that an order's status changes. */
export async function moveOrder(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  move: OrderMove,
  changes: Partial<Omit<OrderProgress, 'status'>> = {},
  details: EventDetails = {},
): Promise<void> {
  const status = statusAfter(order, move, tx.now);
  if (!status) {
    throw new Refusal('order_moved_on');
  }
  updateOrder(tx, order, {...changes, status});
  await announceEvent(context, tx, order, move, details);
}
