import {
  cancelOrderRoute,
  confirmReceiptRoute,
  declineOrderRoute,
  orderCountsRoute,
  orderRoute,
  ordersRoute,
  sellerOrderCountsRoute,
  sellerOrderRoute,
  sellerOrdersRoute,
} from '../../models/orders';
import {countOrdersOf} from '../records/orderViews';
import {cancelOrder, declineOrder} from '../usecases/orders/cancelOrder';
import {confirmReceipt} from '../usecases/orders/confirmReceipt';
import {listOrders} from '../usecases/orders/listOrders';
import {asBuyer, asSeller} from '../usecases/steps/parties';
import {readOrder} from '../usecases/steps/showOrders';
import {serve} from './endpoint';

export const orderEndpoints = [
  serve(ordersRoute, ({context, caller, query}) => listOrders(context, asBuyer(caller), query)),
  serve(orderCountsRoute, ({context, caller}) => countOrdersOf(context.database, asBuyer(caller))),
  serve(orderRoute, ({context, caller, params}) =>
    readOrder(context, context.database, asBuyer(caller), params.id),
  ),
  serve(cancelOrderRoute, ({context, caller, params}) => cancelOrder(context, caller, params.id)),
  serve(confirmReceiptRoute, ({context, caller, params}) =>
    confirmReceipt(context, caller, params.id),
  ),

  serve(sellerOrdersRoute, ({context, caller, query}) =>
    listOrders(context, asSeller(caller), query),
  ),
  serve(sellerOrderCountsRoute, ({context, caller}) =>
    countOrdersOf(context.database, asSeller(caller)),
  ),
  serve(sellerOrderRoute, ({context, caller, params}) =>
    readOrder(context, context.database, asSeller(caller), params.id),
  ),
  serve(declineOrderRoute, ({context, caller, params, body}) =>
    declineOrder(context, caller, params.id, body.reason),
  ),
];
