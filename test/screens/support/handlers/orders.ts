import type {User} from '../../../../models/accounts';
import {describeOrderEvent, type OrderEventCode} from '../../../../models/orderEvents';
import {actionsOf, type OrderMove, statusAfter} from '../../../../models/orderFlow';
import {
  cancelOrderRoute,
  confirmReceiptRoute,
  orderCountsRoute,
  type OrderDetail,
  orderRoute,
  ordersRoute,
  type OrderTab,
  statusesOfTab,
} from '../../../../models/orders';
import {found, Refusal} from '../../../../models/refusals';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';

export function record(order: OrderDetail, code: OrderEventCode, note = '') {
  const description = describeOrderEvent(code, 'vi');
  order.events.push({orderId: order.id, code, description, note, at: new Date().toISOString()});
}

export function moveOrder(order: OrderDetail, move: OrderMove, note?: string) {
  const status = statusAfter(order, move, new Date());
  if (!status) {
    throw new Refusal('order_moved_on');
  }
  record(order, move, note);
  return Object.assign(order, {status});
}

export function inTab(orders: OrderDetail[], tab: OrderTab) {
  return orders.filter(order => statusesOfTab[tab].includes(order.status));
}

export function countsOf(orders: OrderDetail[]) {
  const count = (tab: OrderTab) => inTab(orders, tab).length;
  return {pending: count('pending'), confirmed: count('confirmed'), shipped: count('shipped')};
}

export function serveOrders(server: MemoryServer) {
  const mine = (user: User) => server.db.orders.filter(order => order.buyerId === user.id);
  const one = (user: User, id: string) => found(mine(user).find(order => order.id === id));
  const shown = (order: OrderDetail) => ({
    ...order,
    actions: actionsOf(order, 'buyer', new Date()),
  });

  server.on(ordersRoute, ({user, query}) => page(inTab(mine(user), query.tab).map(shown), query));
  server.on(orderCountsRoute, ({user}) => countsOf(mine(user)));
  server.on(orderRoute, ({user, params}) => shown(one(user, params.id)));
  server.on(confirmReceiptRoute, ({user, params}) =>
    shown(moveOrder(one(user, params.id), 'receipt_confirmed')),
  );
  server.on(cancelOrderRoute, ({user, params}) =>
    shown(moveOrder(one(user, params.id), 'cancelled_by_buyer')),
  );
}
