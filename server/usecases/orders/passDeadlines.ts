import {awaitsPayment, isOverdue} from '../../../models/orderFlow';
import {found} from '../../../models/refusals';
import {DAY, later, MINUTE} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {openCase} from '../../records/cases';
import {type Deal, lockOrder, updateOrder} from '../../records/orders';
import {readOverdueOrders} from '../../records/overdueOrders';
import type {Context} from '../context';
import {cancelOrders, expireUnpaid} from '../steps/cancelOrders';
import {payStoreIfDue} from '../steps/earnings';
import {moveOrder} from '../steps/moveOrders';
import {sweepEach} from '../steps/sweepEach';

// About as long as gateways go on repeating a webhook.
const WAIT_FOR_GATEWAY = 45 * MINUTE;
const WAIT_FOR_CARRIER = DAY;

async function passDeadline(context: Context, tx: Transaction, deal: Deal): Promise<void> {
  const {order, checkout} = deal;
  if (awaitsPayment(order)) {
    return expireUnpaid(context, tx, checkout, tx.now);
  }
  if (order.status === 'pending' || order.status === 'confirmed') {
    const move = order.status === 'pending' ? 'not_accepted' : 'not_picked_up';
    return cancelOrders(context, tx, [deal], move);
  }
  if (order.status === 'delivered') {
    await moveOrder(context, tx, order, 'completed', {deadline: null});
  } else {
    updateOrder(tx, order, {deadline: null});
  }
  if (order.status === 'shipped') {
    openCase(tx, {kind: 'silent_parcel', subjectId: order.id}, {orderId: order.id});
  }
  return payStoreIfDue(context, tx, order);
}

export function passDeadlines(context: Context): Promise<void> {
  const {database} = context;
  return sweepEach(
    context,
    (now, take) => {
      const gatewaySince = later(now, -WAIT_FOR_GATEWAY);
      const carrierSince = later(now, -WAIT_FOR_CARRIER);
      return readOverdueOrders(database, now, {gatewaySince, carrierSince}, take);
    },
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
