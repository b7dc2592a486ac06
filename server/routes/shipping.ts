import {acceptOrderRoute} from '../../models/orders';
import {counterRoute} from '../../models/priceList';
import {
  acceptOrdersRoute,
  handInOrderRoute,
  handInReturnRoute,
  handOverOrdersRoute,
  handOverRoute,
  labelLinkRoute,
  labelRoute,
  linkedLabelsRoute,
  restockOrderRoute,
} from '../../models/shipping';
import {acceptOrder} from '../usecases/shipping/acceptOrder';
import {readShippingSetup} from '../usecases/shipping/editPriceList';
import {forEachOrder} from '../usecases/shipping/forEachOrder';
import {handInOrder, handInReturn} from '../usecases/shipping/handIn';
import {handOver} from '../usecases/shipping/handOver';
import {linkToLabels, printLabel, printLinkedLabels} from '../usecases/shipping/printLabels';
import {restockOrder} from '../usecases/shipping/restockOrder';
import {serve} from './endpoint';

export const shippingEndpoints = [
  serve(acceptOrderRoute, ({context, caller, params}) => acceptOrder(context, caller, params.id)),
  serve(acceptOrdersRoute, ({context, caller, body}) =>
    forEachOrder(context, caller, body.ids, acceptOrder),
  ),
  serve(handOverRoute, ({context, caller, params}) => handOver(context, caller, params.id)),
  serve(handOverOrdersRoute, ({context, caller, body}) =>
    forEachOrder(context, caller, body.ids, handOver),
  ),
  serve(handInOrderRoute, ({context, caller, params, body}) =>
    handInOrder(context, caller, params.id, body.trackingCode),
  ),
  serve(handInReturnRoute, ({context, caller, params, body}) =>
    handInReturn(context, caller, params.id, body.trackingCode),
  ),
  serve(counterRoute, async ({context}) => {
    const list = (await readShippingSetup(context)).saved?.list;
    return {counter: list ? {carrierName: list.carrierName, counterNote: list.counterNote} : null};
  }),
  serve(restockOrderRoute, ({context, caller, params, body}) =>
    restockOrder(context, caller, params.id, body.restock),
  ),
  serve(labelRoute, ({context, caller, params}) => printLabel(context, caller, params.id)),
  serve(labelLinkRoute, ({context, caller, body}) => linkToLabels(context, caller, body.ids)),
  serve(linkedLabelsRoute, ({context, query}) => printLinkedLabels(context, query)),
];
