import {awaitsPayment, type OrderStatus} from '../../../../models/orderFlow';
import type {Order, OrderDetail} from '../../../../models/orders';

export type Task =
  | 'unpaid'
  | 'pending'
  | 'confirmed'
  | 'handedOver'
  | 'handedIn'
  | 'unconfirmed'
  | 'overdue'
  | 'restock';

/** What an order that is still at the factory is waiting for. */
export function taskOf(order: Order): Task | undefined {
  const {status, actions} = order;
  if (order.awaitsRestock) {
    return 'restock';
  }
  if (status !== 'pending' && status !== 'confirmed') {
    return undefined;
  }
  if (awaitsPayment(order)) {
    return 'unpaid';
  }
  if (status === 'confirmed' && order.trackingCode && !order.deadline) {
    return 'unconfirmed';
  }
  if (order.handedOverAt) {
    return order.atCounter ? 'handedIn' : 'handedOver';
  }
  return actions.includes('accept') || actions.includes('handOver') ? status : 'overdue';
}

const mishaps = ['lost', 'returned_to_sender'] as const;

/** Says more than the status, which is `cancelled` for a lost parcel too. */
export function situationOf(order: OrderDetail): Task | OrderStatus | (typeof mishaps)[number] {
  const mishap = mishaps.find(code => order.events.some(event => event.code === code));
  return taskOf(order) ?? mishap ?? order.status;
}
