import {placeOrderRoute} from '../../../models/checkout';
import {decideDisputeRoute, rulings} from '../../../models/disputes';
import {sumOf} from '../../../models/money';
import {approveStoreRoute, suspendStoreRoute} from '../../../models/operator';
import * as money from '../../../models/operatorMoney';
import {paymentMethods} from '../../../models/orderFlow';
import * as ordering from '../../../models/orders';
import {startPaymentRoute} from '../../../models/payments';
import * as returning from '../../../models/returns';
import * as answering from '../../../models/sellerReturns';
import {restockOrderRoute} from '../../../models/shipping';
import {DAY, HOUR} from '../../../models/time';
import {trackingCodes} from '../../../models/webhooks';
import {ago} from '../../support/moments';
import {lineOf, returnOf} from '../../support/people';
import type {World} from './world';

/** Picks among options by the test's seed. */
export type Pick = <T>(options: readonly T[]) => T;

const reason = 'Lý do';

export async function placeOrders({buyers, products, orders, attempt}: World, pick: Pick) {
  const chosen = pick([[0], [1], [0, 1], [0, 2], [2, 1, 0]]).map(at => products[at]);
  const items = chosen.map(product => lineOf(product, pick([1, 2, 3])));
  const expectedTotal =
    sumOf([...items.keys()], at => items[at].qty * chosen[at].price) +
    30_000 * new Set(chosen.map(({storeId}) => storeId)).size;
  const buyer = pick(buyers);
  const terms = {addressId: buyer.address.id, paymentMethod: pick(paymentMethods)};
  const placed = await attempt(buyer, placeOrderRoute, {...terms, items, expectedTotal});
  orders.push(...(placed?.orders ?? []));
}

export async function sendTransfers(
  {market, entries, attempt}: World,
  ending: 'start' | 'paid' | 'failed',
) {
  const ready = (await market.transfers(ending === 'start' ? 'due' : 'sending')).filter(
    ({waitingFor}) => !waitingFor,
  );
  const route = {
    start: money.startTransfersRoute,
    paid: money.finishTransfersRoute,
    failed: money.failTransfersRoute,
  }[ending];
  const ids = ready.map(({id}) => id);
  const done = ids.length > 0 && (await attempt(market.operator, route, {ids, note: reason}));
  for (const {amountVnd, orderId, userPhone} of done && ending === 'paid' ? done.items : []) {
    entries.push({what: 'sent', amount: amountVnd, orderId, phone: userPhone});
  }
}

async function resolveCase(world: World, pick: Pick, matched: ordering.Order) {
  const {items} = await world.market.operator.call(money.casesRoute);
  const open = pick([items[0], items[0], ...items]);
  await (open && world.resolve(open, pick(money.remediesOfCase[open.kind]), matched));
}

export function marketMoves(world: World, pick: Pick) {
  const {market, attempt} = world;
  return {
    order: () => placeOrders(world, pick),
    sweep: market.server.runDueJobs,
    repeatWebhook: () => pick(world.webhooks)?.(),
    saveAccount: () =>
      pick([...world.buyers, ...world.sellers]).saveBankAccount({
        number: pick(['111111', '222222']),
      }),
    async transfer() {
      for (const ending of pick([['start'], ['paid'], ['failed'], ['start', 'paid']] as const)) {
        await sendTransfers(world, ending);
      }
    },
    async suspend() {
      const {id} = pick(world.sellers).store;
      await attempt(
        market.operator,
        pick([suspendStoreRoute, approveStoreRoute, approveStoreRoute]),
        {id, reason},
      );
    },
    resolve: () => resolveCase(world, pick, pick(world.orders)),
  };
}

function orderMoves(world: World, order: ordering.OrderDetail, pick: Pick) {
  const {attempt, track} = world;
  const [{id, checkoutId}, buyer, seller] = [order, world.buyerOf(order), world.sellerOf(order)];
  async function pay(terms = (_due: number) => ({})) {
    const started = await attempt(buyer, startPaymentRoute, {checkoutId});
    world.payments.push(...(started ? [started] : []));
    const payment = started ?? pick(world.payments.filter(old => old.checkoutId === checkoutId));
    await (payment && world.pay(payment, terms(payment.amount)));
  }
  const timing = () => ({
    at: ago(world.market, pick([0, 0, HOUR, 6 * DAY])),
    loseWebhook: pick([false, false, false, true]),
  });
  return {
    pay: () => pay(),
    async payOddly() {
      await pay(due =>
        pick([
          {amount: Math.max(1, due - 3300)},
          {amount: Math.ceil(due * 0.9)},
          {amount: due + 777},
          {outcome: 'failed'},
          {astray: true},
        ]),
      );
      await (pick([true, true, false]) && resolveCase(world, pick, order));
    },
    payOldPage: () => world.payments.length > 0 && world.pay(pick(world.payments)),
    cancel: () => attempt(buyer, ordering.cancelOrderRoute, {id}),
    accept: () => attempt(seller, ordering.acceptOrderRoute, {id}),
    decline: () => attempt(seller, ordering.declineOrderRoute, {id, reason}),
    track: () => track(order, pick(trackingCodes), timing()),
    deliver: () => track(order, 'delivered', timing()),
    remit: () =>
      track(order, 'cod_remitted', {...timing(), amount: order.total + pick([0, 0, -999, 5])}),
    confirm: () => attempt(buyer, ordering.confirmReceiptRoute, {id}),
    restock: () => attempt(seller, restockOrderRoute, {id, restock: true}),
    askReturn() {
      const items = [{variantId: pick(order.items).variantId, qty: pick([1, 1, 2])}];
      return attempt(buyer, returning.requestReturnRoute, returnOf(order, {items}));
    },
  };
}

function returnMoves(world: World, request: returning.ReturnDetail, pick: Pick) {
  const {attempt, track} = world;
  const [{id}, buyer, seller] = [request, world.buyerOf(request), world.sellerOf(request)];
  return {
    approve: () => attempt(seller, answering.approveReturnRoute, {id}),
    reject: () => attempt(seller, answering.rejectReturnRoute, {id, reason}),
    receive: () => attempt(seller, answering.receiveReturnRoute, {id, restock: true}),
    dispute: () => attempt(seller, answering.disputeReturnRoute, {id, reason}),
    withdraw: () => attempt(buyer, returning.withdrawReturnRoute, {id}),
    appeal: () => attempt(buyer, returning.appealReturnRoute, {id, reason}),
    track: () => track(request, pick(trackingCodes), {loseWebhook: pick([false, false, true])}),
    rule() {
      const decision = {ruling: pick(rulings), amountVnd: pick([undefined, 1, 5001])};
      return attempt(world.market.operator, decideDisputeRoute, {id, reason, ...decision});
    },
  };
}

// What is likely next, so that runs get as far as refunds and payouts. Repeats are weights.
const likely = {
  unpaid: 'pay pay pay payOddly payOddly payOddly payOddly payOddly cancel',
  pending: 'accept',
  confirmed: 'deliver deliver deliver track',
  shipped: 'deliver deliver track',
  delivered: 'askReturn askReturn askReturn remit confirm',
  completed: 'askReturn remit',
  returning: 'askReturn remit',
  returned: 'askReturn remit',
  with_seller: 'approve approve reject',
  rejected: 'appeal',
  with_operator: 'rule',
  to_send: 'track track track receive withdraw',
  on_its_way: 'track receive dispute',
  arrived: 'receive dispute',
  parcel_disputed: 'rule rule receive track',
};

/** Does something to an order or to one of its returns: mostly what is likely, sometimes anything. */
export async function moveOrder(world: World, placed: ordering.Order, pick: Pick) {
  const buyer = world.buyerOf(placed);
  const order = await buyer.read(placed);
  placed.status = order.status;
  const claim = pick([
    undefined,
    ...order.returns,
    ...order.returns.filter(({stage}) => likely[stage]),
  ]);
  const moves = claim
    ? returnMoves(world, await buyer.call(returning.returnRoute, {id: claim.id}), pick)
    : orderMoves(world, order, pick);
  const usual = likely[claim?.stage ?? (order.actions.includes('pay') ? 'unpaid' : order.status)];
  const names =
    usual && pick([true, true, true, true, false]) ? usual.split(' ') : Object.keys(moves);
  await moves[pick<string>(names)]();
}
