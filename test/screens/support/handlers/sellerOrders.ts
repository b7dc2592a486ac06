import type {User} from '../../../../models/accounts';
import {actionsOf, type OrderAction, TIME_TO_PICK_UP} from '../../../../models/orderFlow';
import {
  declineOrderRoute,
  type OrderDetail,
  sellerOrderCountsRoute,
  sellerOrderRoute,
  sellerOrdersRoute,
} from '../../../../models/orders';
import {found, Refusal} from '../../../../models/refusals';
import {
  acceptOrdersRoute,
  handOverOrdersRoute,
  labelLinkRoute,
  restockOrderRoute,
} from '../../../../models/shipping';
import {later} from '../../../../models/time';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';
import {countsOf, inTab, moveOrder} from './orders';
import {storeOf} from './stores';

export const labelsOf = (ids: string[]) => `https://market.test/labels.pdf?orders=${ids.join('.')}`;

export function serveSellerOrders(server: MemoryServer) {
  const received = (user: User) =>
    server.db.orders.filter(({storeId}) => storeId === storeOf(server, user).id);
  const one = (user: User, id: string) => found(received(user).find(order => order.id === id));
  const shown = (order: OrderDetail) => ({
    ...order,
    actions: actionsOf(order, 'seller', new Date()),
  });

  function forEach(
    user: User,
    ids: string[],
    action: OrderAction,
    act: (order: OrderDetail) => OrderDetail,
  ) {
    const allowed = ids.filter(id => shown(one(user, id)).actions.includes(action));
    const {code, message} = new Refusal('order_moved_on').bodyIn('vi');
    return {
      done: allowed.map(id => shown(act(one(user, id)))),
      refused: ids.filter(id => !allowed.includes(id)).map(id => ({id, code, message})),
    };
  }

  server.on(sellerOrdersRoute, ({user, query}) =>
    page(
      inTab(received(user), query.tab)
        .filter(({code}) => code.includes(query.q))
        .map(shown),
      query,
    ),
  );
  server.on(sellerOrderCountsRoute, ({user}) => countsOf(received(user)));
  server.on(sellerOrderRoute, ({user, params}) => shown(one(user, params.id)));
  server.on(acceptOrdersRoute, ({user, body}) =>
    forEach(user, body.ids, 'accept', order =>
      Object.assign(moveOrder(order, 'accepted'), {
        trackingCode: `VN${order.code.slice(3)}`,
        deadline: later(new Date(), TIME_TO_PICK_UP).toISOString(),
      }),
    ),
  );
  server.on(handOverOrdersRoute, ({user, body}) =>
    forEach(user, body.ids, 'handOver', order =>
      Object.assign(order, {handedOverAt: new Date().toISOString()}),
    ),
  );
  server.on(labelLinkRoute, ({body}) => ({url: labelsOf(body.ids)}));
  server.on(restockOrderRoute, ({user, params}) =>
    shown(Object.assign(one(user, params.id), {awaitsRestock: false})),
  );
  server.on(declineOrderRoute, ({user, params, body}) =>
    shown(moveOrder(one(user, params.id), 'declined', body.reason)),
  );
}
