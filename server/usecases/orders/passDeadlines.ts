import {awaitsPayment, isOverdue} from '../../../models/orderFlow';
import {found} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {openCase} from '../../records/cases';
import {type Deal, type LockedOrder, lockOrder, updateOrder} from '../../records/orders';
import {readOverdueOrders} from '../../records/overdue';
import {readShipment} from '../../records/shipments';
import type {Context} from '../context';
import {cancelOrders, expireUnpaid} from '../steps/cancelOrders';
import {finishIfDue} from '../steps/earnings';
import {announceEvent} from '../steps/moveOrders';
import {sweepEach} from '../steps/sweepEach';

async function isFollowedBySheet(
  {carrier}: Context,
  tx: Transaction,
  {id}: LockedOrder,
): Promise<boolean> {
  const {trackingCode, atCounter} = await readShipment(tx, id);
  return trackingCode !== null && (atCounter || !carrier);
}

async function passDeadline(context: Context, tx: Transaction, deal: Deal): Promise<void> {
  const {order, checkout} = deal;
  if (awaitsPayment(order)) {
    return expireUnpaid(context, tx, checkout, tx.now);
  }
  // The parcel may be on its way, with only the sheet that says so still to come.
  if (order.status === 'confirmed' && (await isFollowedBySheet(context, tx, order))) {
    updateOrder(tx, order, {deadline: null});
    openCase(tx, {kind: 'unscanned_parcel', subjectId: order.id}, {orderId: order.id});
    return announceEvent(context, tx, order, 'not_scanned');
  }
  if (order.status === 'pending' || order.status === 'confirmed') {
    const move = order.status === 'pending' ? 'not_accepted' : 'not_picked_up';
    return cancelOrders(context, tx, [deal], move);
  }
  updateOrder(tx, order, {deadline: null});
  if (order.status === 'shipped') {
    openCase(tx, {kind: 'silent_parcel', subjectId: order.id}, {orderId: order.id});
  }
  return finishIfDue(context, tx, order);
}

export function passDeadlines(context: Context): Promise<void> {
  const {database} = context;
  return sweepEach(
    context,
    (now, take) => readOverdueOrders(database, now, take),
    ({id}) =>
      database.transaction(async tx => {
        const deal = found(await lockOrder(tx, id));
        // It may have moved on since it was listed.
        if (isOverdue(deal.order, tx.now)) {
          await passDeadline(context, tx, deal);
        }
      }),
  );
}
