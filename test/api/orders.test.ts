import {expect, test} from 'vitest';
import * as routes from '../../models/orders';
import {DAY} from '../../models/time';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {atInstant} from '../support/moments';
import {collide} from '../support/races';
import {setScene} from './access/scene';

const market = await openMarket();

test('each side is offered its own actions, and an accepted order cannot be cancelled', async () => {
  const {
    buyer,
    seller,
    order: {id, actions},
  } = await setScene(market);
  expect(actions).toEqual(['cancel']);
  expect((await seller.call(routes.sellerOrderRoute, {id})).actions).toEqual(['accept', 'decline']);

  const [accepted, cancelled] = await collide(market, 'order_events', [
    () => seller.send(routes.acceptOrderRoute, {id}),
    () => buyer.send(routes.cancelOrderRoute, {id}),
  ]);
  expect(accepted.body.status).toBe('confirmed');
  expect(cancelled).toMatchObject({status: 409, body: {code: 'order_moved_on'}});
  expect((await buyer.call(routes.orderRoute, {id})).actions).toEqual([]);
});

test('a seller may still decline an accepted order, and the buyer reads why', async () => {
  const {
    buyer,
    seller,
    product,
    order: {id},
  } = await setScene(market);
  await seller.call(routes.acceptOrderRoute, {id});
  await seller.call(routes.declineOrderRoute, {id, reason: 'Vỡ khi đóng gói'});

  expect((await buyer.call(routes.orderRoute, {id}, {language: 'en'})).events).toMatchObject([
    {description: 'Order placed'},
    {description: 'Accepted by the factory'},
    {description: 'Declined by the factory', note: 'Vỡ khi đóng gói'},
  ]);
  expect(await seller.stockOf(product)).toBe(product.stock);
  await changingNothing(market, () => seller.refusal(routes.acceptOrderRoute, {id}));
});

test('orders are listed newest first, by page and by tab, and counted', async () => {
  const {buyer, seller, product, order: oldest} = await setScene(market);
  const [middle, newest] = [await buyer.order(product), await buyer.order(product)];
  await seller.call(routes.acceptOrderRoute, {id: oldest.id});
  await buyer.call(routes.cancelOrderRoute, {id: middle.id});

  const first = await buyer.call(routes.ordersRoute, {limit: 2});
  const second = await buyer.call(routes.ordersRoute, {limit: 2, cursor: first.nextCursor});
  expect(first.items).toMatchObject([{id: newest.id}, {id: middle.id}]);
  expect(second).toMatchObject({items: [{id: oldest.id}], nextCursor: null});
  expect((await seller.call(routes.sellerOrdersRoute, {tab: 'cancelled'})).items).toMatchObject([
    {id: middle.id},
  ]);

  const counts = {pending: 1, confirmed: 1, shipped: 0};
  expect(await buyer.call(routes.orderCountsRoute)).toMatchObject(counts);
  expect(await seller.call(routes.sellerOrderCountsRoute)).toMatchObject(counts);
});

test('orders are listed by the dates that they show', async () => {
  const buyer = await market.buyer();
  const product = await (await market.seller()).list();
  const newer = await buyer.order(product, 1);
  const older = await atInstant(market, newer.createdAt, -DAY, () => buyer.order(product, 1));
  expect((await buyer.call(routes.ordersRoute)).items).toMatchObject([
    {id: newer.id},
    {id: older.id},
  ]);
});
