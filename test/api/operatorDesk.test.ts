import {expect, test} from 'vitest';
import {formatPhone} from '../../models/fields';
import {auditLogRoute} from '../../models/operator';
import * as desk from '../../models/operatorDesk';
import {cancelOrderRoute} from '../../models/orders';
import {addDays, HOUR, vietnamDay} from '../../models/time';
import {posted} from '../support/community';
import {acceptedDeal, claimedDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {ago, atInstant} from '../support/moments';
import {takeReturnTo} from '../support/returnStages';

const market = await openMarket();
const {operator} = market;
const find = async (q: string) => (await operator.call(desk.lookUpRoute, {q})).match;

test('an order is found by any of its codes, with its payments, returns and refunds', async () => {
  const deal = await claimedDeal(market, 'bank');
  const {buyer, seller, order} = deal;
  const wayBack = await takeReturnTo(market, deal, 'refund_due');
  const {id, code, trackingCode} = order;
  for (const typed of [
    code,
    code.slice(3),
    ` tx ${code.slice(3)}`,
    trackingCode.toLowerCase(),
    wayBack.trackingCode,
  ]) {
    expect(await find(typed), typed).toEqual({kind: 'order', id});
  }
  expect([await find(code.slice(0, -1)), await find('%')]).toEqual([null, null]);
  expect(await operator.call(desk.orderFileRoute, {id})).toMatchObject({
    buyerPhone: buyer.phone,
    ownerId: seller.id,
    items: [{qty: 2, returnedQty: 1}],
    events: (await buyer.read(order)).events,
    payments: [{status: 'paid', amount: 230_000, receivedVnd: 230_000}],
    returns: [{stage: 'refund_due'}],
    refunds: [{amountVnd: 100_000, status: 'due'}],
  });
});

test('opening a user or an order is logged, once an hour and without the phone', async () => {
  const {buyer, order} = await acceptedDeal(market);
  const openUser = () => operator.call(desk.userFileRoute, {id: buyer.id});
  await openUser();
  await openUser();
  await operator.call(desk.orderFileRoute, {id: order.id});
  await market.advance(HOUR);
  await openUser();

  const log = await operator.everyItem(auditLogRoute);
  const ofUser = {action: 'user_viewed', subject: `•••• ${buyer.phone.slice(-3)}`};
  expect(log.filter(({subjectId}) => [buyer.id, order.id].includes(subjectId))).toMatchObject([
    ofUser,
    {action: 'order_viewed', subject: order.code, operatorPhone: operator.phone},
    ofUser,
  ]);
});

test('a user is found by phone however it is typed, with their store, membership and orders', async () => {
  const {buyer, seller, order} = await acceptedDeal(market);
  for (const typed of [seller.phone, formatPhone(seller.phone)]) {
    expect(await find(typed)).toEqual({kind: 'user', id: seller.id});
  }
  expect(await operator.call(desk.userFileRoute, {id: seller.id})).toMatchObject({
    isMember: false,
    store: {name: seller.store.name},
  });
  expect(await operator.call(desk.userFileRoute, {id: (await market.member()).id})).toMatchObject({
    isMember: true,
    store: null,
  });
  const ordersOf = ({id}, side) => operator.everyItem(desk.userOrdersRoute, {id, side});
  expect([
    await ordersOf(buyer, 'buyer'),
    await ordersOf(seller, 'seller'),
    await ordersOf(seller, 'buyer'),
  ]).toMatchObject([[{id: order.id}], [{id: order.id}], []]);
});

test("a day's figures leave out cancelled orders, and end at midnight in Vietnam", async () => {
  const day = addDays(vietnamDay(ago(market, 0)), 1);
  await atInstant(market, `${day}T00:00+07:00`, 0, async () => {
    const {buyer, product} = await acceptedDeal(market, 'bank');
    await buyer.call(cancelOrderRoute, {id: (await buyer.order(product)).id});
    await posted(await market.member());
  });
  const figures = {
    orders: 1,
    salesVnd: 200_000,
    receivedVnd: 230_000,
    users: 3,
    memberships: 1,
    posts: 1,
  };
  const readAt = (milliseconds: number) =>
    atInstant(market, `${addDays(day, 1)}T00:00+07:00`, milliseconds, () =>
      operator.call(desk.todayRoute),
    );
  expect((await readAt(-1)).today).toEqual(figures);
  expect(await readAt(0)).toMatchObject({today: {orders: 0, salesVnd: 0}, yesterday: figures});
});
