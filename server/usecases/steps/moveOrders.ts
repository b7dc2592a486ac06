import {type OrderMove, statusAfter} from '../../../models/orderFlow';
import {Refusal} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {addOrderEvent, type LockedOrder, setOrderStatus} from '../../records/orders';
import {releaseStock} from '../../records/stock';

/** The only way that an order's status changes. */
export function moveOrder(tx: Transaction, order: LockedOrder, move: OrderMove, note = ''): void {
  const status = statusAfter(order, move);
  if (!status) {
    throw new Refusal('order_moved_on');
  }
  setOrderStatus(tx, order.id, status);
  addOrderEvent(tx, order.id, move, note);
}

export async function cancelOrders(
  tx: Transaction,
  orders: LockedOrder[],
  move: OrderMove,
  note = '',
): Promise<void> {
  orders.forEach(order => moveOrder(tx, order, move, note));
  await releaseStock(
    tx,
    orders.map(order => order.id),
  );
}
