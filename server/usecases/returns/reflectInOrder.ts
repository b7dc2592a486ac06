import {type ReturnStatus, stagesWith} from '../../../models/returnFlow';
import type {Transaction} from '../../platform/database';
import {type LockedOrder, updateOrder} from '../../records/orders';
import {hasReturnIn} from '../../records/returns';
import type {Context} from '../context';
import {finishIfDue} from '../steps/earnings';
import {moveOrder} from '../steps/moveOrders';

/** An order is `returning` while any of its returns is approved and not yet refunded. */
export async function reflectInOrder(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  latest: ReturnStatus,
): Promise<void> {
  const underWay = await hasReturnIn(tx, order.id, stagesWith('approved', 'received'));
  if (latest === 'refunded') {
    updateOrder(tx, order, {restingStatus: 'returned'});
  }
  if (underWay && order.status !== 'returning') {
    await moveOrder(context, tx, order, 'return_approved', {restingStatus: order.status});
  } else if (!underWay && order.status === 'returning') {
    const paymentStatus = order.refundedVnd === order.subtotal ? 'refunded' : order.paymentStatus;
    const move = latest === 'refunded' ? 'return_refunded' : 'return_closed';
    await moveOrder(context, tx, order, move, {restingStatus: null, paymentStatus});
  }
  await finishIfDue(context, tx, order);
}
