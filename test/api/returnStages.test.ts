import {expect, test} from 'vitest';
import {decideDisputeRoute, disputeRoute, disputesRoute} from '../../models/disputes';
import {type ReturnStage, returnStages} from '../../models/returnFlow';
import {
  appealReturnRoute,
  requestReturnRoute,
  returnRoute,
  withdrawReturnRoute,
} from '../../models/returns';
import * as selling from '../../models/sellerReturns';
import {DAY} from '../../models/time';
import {changingNothing} from '../support/audits';
import {claimedDeal, codesOf} from '../support/deals';
import {openMarket} from '../support/market';
import {atInstant} from '../support/moments';
import {returnOf} from '../support/people';
import {collide, tally} from '../support/races';
import {takeReturnTo} from '../support/returnStages';

const market = await openMarket();
const {operator} = market;
const reason = 'Đã xem ảnh';

const outcomes: Record<ReturnStage, Record<string, ReturnStage>> = {
  with_seller: {withdraw: 'closed', approve: 'to_send', reject: 'rejected'},
  with_operator: {
    withdraw: 'closed',
    'rule return': 'to_send',
    'rule refund': 'refund_due',
    'rule reject': 'closed',
  },
  to_send: {withdraw: 'closed', receive: 'refund_due'},
  on_its_way: {receive: 'refund_due', dispute: 'parcel_disputed'},
  arrived: {receive: 'refund_due', dispute: 'parcel_disputed'},
  parcel_disputed: {receive: 'refund_due', 'rule refund': 'refund_due', 'rule reject': 'closed'},
  refund_due: {},
  refunded: {},
  rejected: {appeal: 'with_operator'},
  closed: {},
};

async function returnAt(stage: ReturnStage) {
  const deal = await claimedDeal(market);
  const {buyer, seller} = deal;
  const request = await takeReturnTo(market, deal, stage);
  const {id} = request;
  const rule = ruling => () => operator.send(decideDisputeRoute, {id, ruling, reason});
  return {
    ...deal,
    request,
    actions: {
      withdraw: () => buyer.send(withdrawReturnRoute, {id}),
      appeal: () => buyer.send(appealReturnRoute, {id, reason}),
      approve: () => seller.send(selling.approveReturnRoute, {id}),
      reject: () => seller.send(selling.rejectReturnRoute, {id, reason}),
      receive: () => seller.send(selling.receiveReturnRoute, {id, restock: true}),
      dispute: () => seller.send(selling.disputeReturnRoute, {id, reason}),
      'rule return': rule('return'),
      'rule refund': rule('refund'),
      'rule reject': rule('reject'),
    },
    offered: async () => [
      ...(await buyer.call(returnRoute, {id})).actions,
      ...(await seller.call(selling.sellerReturnRoute, {id})).actions,
      ...(await operator.call(disputeRoute, {id})).rulings.map(ruling => `rule ${ruling}`),
    ],
  };
}

test.for(returnStages)('at %s, what is offered works and all else is refused', async stage => {
  const {request, actions, offered} = await returnAt(stage);
  expect(request.stage).toBe(stage);
  expect(await offered()).toEqual(Object.keys(outcomes[stage]));

  await changingNothing(market, async () => {
    for (const name of Object.keys(actions).filter(action => !outcomes[stage][action])) {
      expect((await actions[name]()).body.code, name).toBe('return_moved_on');
    }
  });
  for (const [name, next] of Object.entries(outcomes[stage])) {
    expect((await (await returnAt(stage)).actions[name]()).body.stage, name).toBe(next);
  }
});

test.for([
  ['with_seller', 2, 'unanswered', 'with_operator', 'delivered'],
  ['rejected', 7, 'not_appealed', 'closed', 'delivered'],
  ['to_send', 7, 'lapsed', 'closed', 'delivered'],
  ['on_its_way', 10, 'undelivered', 'parcel_disputed', 'returning'],
  ['arrived', 2, 'undisputed', 'refund_due', 'returning'],
] as const)(
  '%s lasts %i days, whenever the sweeper runs',
  async ([stage, days, event, next, orderStatus]) => {
    const {buyer, order, request, actions, offered} = await returnAt(stage);
    const since = Date.parse(request.events.at(-1).at);
    expect((Date.parse(request.deadline) - since) / DAY).toBeCloseTo(days, 3);

    await atInstant(market, request.deadline, 0, async () => {
      await market.server.runDueJobs();
      expect(await offered()).toEqual(Object.keys(outcomes[stage]));
    });
    await atInstant(market, request.deadline, 1, async () => {
      for (const name of Object.keys(outcomes[stage]).filter(action => !outcomes[next][action])) {
        expect((await actions[name]()).body.code, name).toBe('return_moved_on');
      }
      await market.server.runDueJobs();
    });
    const after = await buyer.call(returnRoute, {id: request.id});
    expect([after.stage, codesOf(after).at(-1)]).toEqual([next, event]);
    expect((await buyer.read(order)).status).toBe(orderStatus);
  },
);

test.for([
  ['arrived', 'receive', 'receive', 1],
  ['to_send', 'receive', 'withdraw', 1],
  ['to_send', 'withdraw', 'receive', 0],
  ['parcel_disputed', 'rule refund', 'receive', 1],
  ['with_operator', 'rule refund', 'rule refund', 1],
  ['with_operator', 'rule reject', 'rule refund', 0],
  ['with_seller', 'reject', 'approve', 0],
] as const)('at %s, %s and %s at once: one counts', async ([stage, first, second, refunds]) => {
  const {buyer, order, actions, offered} = await returnAt(stage);
  expect(await offered()).toEqual(expect.arrayContaining([first, second]));
  const replies = await collide(market, 'return_events', [actions[first], actions[second]]);
  expect(tally(replies)).toEqual({ok: 1, return_moved_on: 1});
  expect((await buyer.read(order)).refunds).toHaveLength(refunds);
});

test('a unit that an operator turned down cannot be asked for again, and the other can', async () => {
  const {buyer, order, actions} = await returnAt('with_operator');
  await actions['rule reject']();
  const second = await buyer.requestReturn(order, {qty: 1});
  expect((await buyer.refusal(requestReturnRoute, returnOf(order, {qty: 1}))).code).toBe(
    'too_many_to_return',
  );
  await buyer.call(withdrawReturnRoute, {id: second.id});
  expect((await buyer.read(order)).items).toMatchObject([{claimedQty: 1, refusedQty: 1}]);
});

test.for([
  ['arrived', true],
  ['arrived', false],
  ['parcel_disputed', true],
] as const)(
  'refunded at %s without the seller, restock=%s counts once',
  async ([stage, restock]) => {
    const {seller, product, request, actions, offered} = await returnAt(stage);
    const before = await seller.stockOf(product);
    const answer = () => seller.send(selling.restockReturnRoute, {id: request.id, restock});
    expect((await answer()).body.code).toBe('return_moved_on');
    await (stage === 'arrived' ? market.advance(3 * DAY) : actions['rule refund']());
    expect(await offered()).toEqual(['restock']);

    expect(tally(await collide(market, 'returns', [answer, answer]))).toEqual({
      ok: 1,
      return_moved_on: 1,
    });
    expect(await seller.stockOf(product)).toBe(before + Number(restock));
    expect(await offered()).toEqual([]);
  },
);

test('goods that stayed with the buyer cannot be restocked', async () => {
  const {actions, offered} = await returnAt('with_operator');
  await actions['rule refund']();
  expect(await offered()).toEqual([]);
});

test('a queue starts with the nearest deadline, and says what is overdue', async () => {
  const deal = await claimedDeal(market);
  const [older, newer] = [deal.request, await deal.buyer.requestReturn(deal.order, {qty: 1})];
  expect(
    await deal.seller.everyItem(selling.sellerReturnsRoute, {tab: 'toAnswer', limit: 1}),
  ).toMatchObject([{id: older.id}, {id: newer.id}]);

  for (const request of [newer, older]) {
    await takeReturnTo(market, {...deal, request}, 'with_operator');
    await market.advance(1.75 * DAY);
  }
  const disputes = await operator.everyItem(disputesRoute);
  expect(disputes.filter(({orderId}) => orderId === deal.order.id)).toMatchObject([
    {id: newer.id, overdue: true},
    {id: older.id, overdue: false},
  ]);
});

test("a refund with no account to go to is the buyer's turn", async () => {
  const deal = await claimedDeal(market, 'bank');
  const {id, waitsFor} = await takeReturnTo(market, deal, 'refund_due');
  expect(waitsFor).toBe('buyer');
  await deal.buyer.saveBankAccount();
  expect((await deal.buyer.call(returnRoute, {id})).waitsFor).toBe('operator');
});
