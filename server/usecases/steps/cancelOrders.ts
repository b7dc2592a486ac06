import {awaitsPayment, isOverdue, type OrderMove} from '../../../models/orderFlow';
import type {Transaction} from '../../platform/database';
import {closeCase} from '../../records/cases';
import type {Deal, LockedCheckout} from '../../records/orders';
import {cancelShipments} from '../../records/shipments';
import {releaseStock} from '../../records/stock';
import type {Context} from '../context';
import {moveOrder} from './moveOrders';
import {refundWhatWasPaid} from './refunds';
import {settleCheckout} from './settleCheckout';

export async function cancelBookings(
  context: Context,
  tx: Transaction,
  ids: string[],
): Promise<void> {
  for (const {id} of await cancelShipments(tx, ids)) {
    closeCase(tx, {kind: 'unscanned_parcel', subjectId: id});
    await context.queue.add(tx, 'cancelBooking', {shipmentId: id});
  }
}

/** Cancels orders that the carrier has not picked up, undoing their stock, booking and payment. */
export async function cancelOrders(
  context: Context,
  tx: Transaction,
  deals: Deal[],
  move: OrderMove,
  note = '',
): Promise<void> {
  const ids = deals.map(({order}) => order.id);
  for (const {order} of deals) {
    await moveOrder(context, tx, order, move, {deadline: null}, {note});
    await refundWhatWasPaid(context, tx, order);
  }
  await Promise.all([cancelBookings(context, tx, ids), releaseStock(tx, ids)]);

  const owingLess = deals.filter(
    ({order}) => order.paymentMethod !== 'cod' && order.paymentStatus === 'unpaid',
  );
  for (const checkout of new Set(owingLess.map(deal => deal.checkout))) {
    await settleCheckout(context, tx, checkout, tx.now, 'short');
  }
}

/** Cancels those of a checkout's orders that were still unpaid past their deadline at `moment`. */
export async function expireUnpaid(
  context: Context,
  tx: Transaction,
  checkout: LockedCheckout,
  moment: Date,
): Promise<void> {
  const expired = checkout.orders.filter(order => awaitsPayment(order) && isOverdue(order, moment));
  if (expired.length > 0) {
    const deals = expired.map(order => ({checkout, order}));
    await cancelOrders(context, tx, deals, 'payment_expired');
  }
}
