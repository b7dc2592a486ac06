import {randomUUID} from 'node:crypto';
import type {Side} from '../../../../models/orderFlow';
import type {OrderDetail} from '../../../../models/orders';
import {subtotalOf} from '../../../../models/pricing';
import {found, Refusal} from '../../../../models/refusals';
import {returnEvents} from '../../../../models/returnEvents';
import {
  aboutStage,
  returnActionsOf,
  type ReturnMove,
  type ReturnStage,
  stageAfter,
} from '../../../../models/returnFlow';
import {
  type NewReturn,
  requestReturnRoute,
  type ReturnDetail,
  returnRoute,
  returnsRoute,
  type ReturnTab,
  stagesOfTab,
  withdrawReturnRoute,
} from '../../../../models/returns';
import {
  approveReturnRoute,
  receiveReturnRoute,
  rejectReturnRoute,
  restockReturnRoute,
  sellerReturnCountsRoute,
  sellerReturnRoute,
  sellerReturnsRoute,
} from '../../../../models/sellerReturns';
import {later} from '../../../../models/time';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';

function inStage(stage: ReturnStage) {
  const {status, waitsFor = null, within} = aboutStage(stage);
  return {
    stage,
    status,
    waitsFor,
    deadline: within ? later(new Date(), within).toISOString() : null,
  };
}

export function moveReturn(request: ReturnDetail, code: ReturnMove, note = '') {
  const stage = stageAfter(request.stage, code);
  if (!stage) {
    throw new Refusal('return_moved_on');
  }
  request.events.push({
    code,
    description: returnEvents[code].vi,
    note,
    at: new Date().toISOString(),
  });
  return Object.assign(request, inStage(stage));
}

export function addReturn({db}: MemoryServer, order: OrderDetail, asked: Partial<NewReturn> = {}) {
  const items = (asked.items ?? order.items).map(({variantId, qty}) => {
    const line = found(order.items.find(bought => bought.variantId === variantId));
    line.claimedQty += qty;
    return {...line, qty};
  });
  const request: ReturnDetail = {
    buyerId: order.buyerId,
    storeId: order.storeId,
    storeName: order.storeName,
    note: '',
    reason: 'Vỡ, hư hỏng',
    reasonCode: 'damaged',
    photos: [],
    ...asked,
    ...inStage('with_seller'),
    id: randomUUID(),
    orderId: order.id,
    orderCode: order.code,
    items,
    refundVnd: subtotalOf(items),
    overdue: false,
    awaitsRestock: false,
    actions: [],
    events: [],
    sellerPhotos: [],
    pickup: order.address,
    counter: null,
    refundAccount: null,
    refunds: [],
    trackingCode: null,
    createdAt: new Date().toISOString(),
    serverTime: new Date().toISOString(),
  };
  order.returns.push(request);
  db.returns.unshift(request);
  return request;
}

export function serveReturns(server: MemoryServer) {
  const one = (id: string) => found(server.db.returns.find(request => request.id === id));
  const inTab = (tab: ReturnTab) =>
    server.db.returns.filter(request => stagesOfTab[tab].includes(request.stage));
  const shown = (request: ReturnDetail, side: Side) => ({
    ...request,
    actions: returnActionsOf(request, side, new Date()),
    serverTime: new Date().toISOString(),
  });

  server.on(requestReturnRoute, ({params, body}) =>
    addReturn(server, found(server.db.orders.find(order => order.id === params.id)), body),
  );
  server.on(returnsRoute, ({query}) => page(inTab(query.tab), query));
  server.on(returnRoute, ({params}) => shown(one(params.id), 'buyer'));
  server.on(withdrawReturnRoute, ({params}) => moveReturn(one(params.id), 'withdrawn'));
  server.on(sellerReturnsRoute, ({query}) => page(inTab(query.tab), query));
  server.on(sellerReturnCountsRoute, () => ({toAnswer: inTab('toAnswer').length}));
  server.on(sellerReturnRoute, ({params}) => shown(one(params.id), 'seller'));
  server.on(approveReturnRoute, ({params}) => moveReturn(one(params.id), 'approved'));
  server.on(rejectReturnRoute, ({params, body}) =>
    moveReturn(one(params.id), 'rejected', body.reason),
  );
  server.on(receiveReturnRoute, ({params}) => moveReturn(one(params.id), 'received'));
  server.on(restockReturnRoute, ({params}) =>
    Object.assign(one(params.id), {awaitsRestock: false}),
  );
}
