import {expect, test} from 'vitest';
import {addToCartRoute, cartRoute} from '../../models/cart';
import {placeOrderRoute} from '../../models/checkout';
import {cancelOrderRoute, ordersRoute} from '../../models/orders';
import {DAY} from '../../models/time';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {collide} from '../support/races';

const market = await openMarket();
const seller = await market.seller();
const once = {key: 'one-key'};

async function readyToOrder(stock = 5) {
  const [buyer, product] = await Promise.all([market.buyer(), seller.list({stock})]);
  const checkout = await buyer.checkoutOf([lineOf(product)]);
  return {buyer, product, checkout, place: () => buyer.call(placeOrderRoute, checkout, once)};
}

test('a checkout sent again after a lost answer gets the first answer and does nothing', async () => {
  const {buyer, place} = await readyToOrder(1);
  const first = await place();
  expect(await changingNothing(market, place)).toEqual(first);

  await market.advance(DAY);
  expect(await place()).toEqual(first);
  expect((await buyer.call(ordersRoute)).items).toHaveLength(1);
});

test.for([1, 5])('four copies at once make one order, with %i in stock', async stock => {
  const {buyer, product, place} = await readyToOrder(stock);
  const answers = await collide(market, 'first_answers', Array(4).fill(place));

  expect(answers).toEqual(Array(4).fill(answers[0]));
  expect((await buyer.call(ordersRoute)).items).toHaveLength(1);
  expect(await seller.stockOf(product)).toBe(stock - 1);
});

test("a key never gives another user's answer", async () => {
  for (const {buyer, place} of [await readyToOrder(), await readyToOrder()]) {
    expect((await place()).orders[0].buyerId).toBe(buyer.id);
  }
});

test('a key used on another route, or another order, is a new request', async () => {
  const {buyer, product, place} = await readyToOrder();
  for (const {id} of [(await place()).orders[0], await buyer.order(product)]) {
    expect(await buyer.call(cancelOrderRoute, {id}, once)).toMatchObject({id, status: 'cancelled'});
  }
});

test('a refusal does not use the key up', async () => {
  const {buyer, checkout, place} = await readyToOrder();
  await buyer.refusal(placeOrderRoute, {...checkout, expectedTotal: 1}, once);
  expect((await place()).orders).toHaveLength(1);
});

test('adding to the cart twice under one key adds once', async () => {
  const {buyer, product} = await readyToOrder();
  const add = () => buyer.call(addToCartRoute, lineOf(product, 2), once);
  await collide(market, 'cart_items', [add, add]);
  expect((await buyer.call(cartRoute)).stores[0].items).toMatchObject([{qty: 2}]);
});

test('an overlong key is refused by name', async () => {
  const {buyer, checkout} = await readyToOrder();
  const {fields} = await buyer.refusal(placeOrderRoute, checkout, {key: 'k'.repeat(256)});
  expect(Object.keys(fields)).toEqual(['Idempotency-Key']);
});
