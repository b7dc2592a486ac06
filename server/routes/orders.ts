import {cancelOrderRoute, orderCountsRoute, orderRoute, ordersRoute} from '../../models/orders';
import {countOrdersOf} from '../records/orderViews';
import {actOnOrder} from '../usecases/orders/actOnOrder';
import {listOrders} from '../usecases/orders/listOrders';
import {cancelOrders} from '../usecases/steps/moveOrders';
import {asBuyer} from '../usecases/steps/parties';
import {readOrder} from '../usecases/steps/showOrders';
import {serve} from './endpoint';

export const orderEndpoints = [
  serve(ordersRoute, ({context, caller, query}) => listOrders(context, asBuyer(caller), query)),
  serve(orderCountsRoute, ({context, caller}) => countOrdersOf(context.database, asBuyer(caller))),
  serve(orderRoute, ({context, caller, params}) =>
    readOrder(context, context.database, asBuyer(caller), params.id),
  ),
  serve(cancelOrderRoute, ({context, caller, params}) =>
    actOnOrder(context, asBuyer(caller), params.id, (tx, order) =>
      cancelOrders(tx, [order], 'cancelled_by_buyer'),
    ),
  ),
];
