import type {User} from '../../../../models/accounts';
import {actionsOf} from '../../../../models/orderFlow';
import {
  acceptOrderRoute,
  declineOrderRoute,
  type OrderDetail,
  sellerOrderCountsRoute,
  sellerOrderRoute,
  sellerOrdersRoute,
} from '../../../../models/orders';
import {found} from '../../../../models/refusals';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';
import {countsOf, inTab, moveOrder} from './orders';
import {storeOf} from './stores';

export function serveSellerOrders(server: MemoryServer) {
  const received = (user: User) =>
    server.db.orders.filter(({storeId}) => storeId === storeOf(server, user).id);
  const one = (user: User, id: string) => found(received(user).find(order => order.id === id));
  const shown = (order: OrderDetail) => ({
    ...order,
    actions: actionsOf(order, 'seller', new Date()),
  });

  server.on(sellerOrdersRoute, ({user, query}) =>
    page(inTab(received(user), query.tab).map(shown), query),
  );
  server.on(sellerOrderCountsRoute, ({user}) => countsOf(received(user)));
  server.on(sellerOrderRoute, ({user, params}) => shown(one(user, params.id)));
  server.on(acceptOrderRoute, ({user, params}) =>
    shown(moveOrder(one(user, params.id), 'accepted')),
  );
  server.on(declineOrderRoute, ({user, params, body}) =>
    shown(moveOrder(one(user, params.id), 'declined', body.reason)),
  );
}
