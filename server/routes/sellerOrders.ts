import {
  acceptOrderRoute,
  declineOrderRoute,
  sellerOrderCountsRoute,
  sellerOrderRoute,
  sellerOrdersRoute,
} from '../../models/orders';
import {countOrdersOf} from '../records/orderViews';
import {actOnOrder} from '../usecases/orders/actOnOrder';
import {listOrders} from '../usecases/orders/listOrders';
import {cancelOrders, moveOrder} from '../usecases/steps/moveOrders';
import {asSeller} from '../usecases/steps/parties';
import {readOrder} from '../usecases/steps/showOrders';
import {serve} from './endpoint';

export const sellerOrderEndpoints = [
  serve(sellerOrdersRoute, ({context, caller, query}) =>
    listOrders(context, asSeller(caller), query),
  ),
  serve(sellerOrderCountsRoute, ({context, caller}) =>
    countOrdersOf(context.database, asSeller(caller)),
  ),
  serve(sellerOrderRoute, ({context, caller, params}) =>
    readOrder(context, context.database, asSeller(caller), params.id),
  ),
  serve(acceptOrderRoute, ({context, caller, params}) =>
    actOnOrder(context, asSeller(caller), params.id, (tx, order) =>
      moveOrder(tx, order, 'accepted'),
    ),
  ),
  serve(declineOrderRoute, ({context, caller, params, body}) =>
    actOnOrder(context, asSeller(caller), params.id, (tx, order) =>
      cancelOrders(tx, [order], 'declined', body.reason),
    ),
  ),
];
