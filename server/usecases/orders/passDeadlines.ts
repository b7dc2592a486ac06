import {awaitsPayment, isOverdue} from '../../../models/orderFlow';
import {found} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {openCase} from '../../records/cases';
import {type Deal, lockOrder, updateOrder} from '../../records/orders';
import {readOverdueOrders} from '../../records/overdue';
import type {Context} from '../context';
import {cancelOrders, expireUnpaid} from '../steps/cancelOrders';
import {finishIfDue} from '../steps/earnings';
import {sweepEach} from '../steps/sweepEach';

async function passDeadline(context: Context, tx: Transaction, deal: Deal): Promise<void> {
  const {order, checkout} = deal;
  if (awaitsPayment(order)) {
    return expireUnpaid(context, tx, checkout, tx.now);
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
