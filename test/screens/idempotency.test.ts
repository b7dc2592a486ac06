import {expect, jest, test} from '@jest/globals';
import {randomUUID} from 'node:crypto';
import {editMeRoute} from '../../models/accounts';
import {placeOrderRoute, quoteRoute} from '../../models/checkout';
import {Refusal} from '../../models/refusals';
import {DAY} from '../../models/time';
import {callTo} from '../../src/services/calls';
import {openStore} from './support/openStore';

const basket = {addressId: randomUUID(), items: [{variantId: randomUUID(), qty: 2}]};

async function openCheckout() {
  const app = await openStore();
  const placed: string[] = [];
  app.server.on(placeOrderRoute, () => {
    placed.push(randomUUID());
    return {
      checkoutId: placed.at(-1)!,
      orders: [],
      dueVnd: 0,
      receivedVnd: 0,
      paymentFailed: false,
      payBy: null,
      serverTime: new Date().toISOString(),
    };
  });
  const order = ({client = app.client, expectedTotal = 230_000} = {}) =>
    client.send(
      callTo(placeOrderRoute, {...basket, paymentMethod: 'cod', expectedTotal}),
      'mutation',
    );
  const keys = () =>
    new Set(app.server.callsTo(placeOrderRoute).map(call => call.headers['Idempotency-Key']));
  return {...app, placed, order, keys};
}

test('an order whose answer is lost is placed once, through a 500, a 429 and a new token', async () => {
  const {server, placed, order, keys} = await openCheckout();
  server.loseAnswer(placeOrderRoute);
  expect(await order()).toEqual({error: {kind: 'network'}});
  for (const code of ['server_error', 'too_many_requests'] as const) {
    server.fail(placeOrderRoute, new Refusal(code));
    await order();
  }
  server.heal(placeOrderRoute);
  server.expireAccessTokens();

  expect(await order()).toMatchObject({data: {checkoutId: placed[0]}});
  expect(placed).toHaveLength(1);
  expect(keys().size).toBe(1);
});

test('an order is placed once though the app is killed before the answer', async () => {
  const {server, placed, order, reopen} = await openCheckout();
  server.hang(placeOrderRoute);
  void order();
  await jest.advanceTimersByTimeAsync(10);
  jest.clearAllTimers();
  server.heal(placeOrderRoute);

  await order(await reopen());
  expect(server.callsTo(placeOrderRoute)).toHaveLength(2);
  expect(placed).toHaveLength(1);
});

test('the same order after a definite answer is a new one', async () => {
  const {server, placed, order, keys} = await openCheckout();
  server.fail(placeOrderRoute, new Refusal('out_of_stock'));
  await order();
  server.heal(placeOrderRoute);
  await order();
  await order();
  expect(keys().size).toBe(3);
  expect(placed).toHaveLength(2);
});

test('a changed order, or the same one a day later, is not taken for a retry', async () => {
  const {server, placed, order} = await openCheckout();
  for (const expectedTotal of [230_000, 240_000]) {
    server.loseAnswer(placeOrderRoute);
    await order({expectedTotal});
  }
  jest.advanceTimersByTime(DAY);
  await order();
  expect(placed).toHaveLength(3);
});

test('a change that a later one overtook is really made again', async () => {
  const {server, client, user} = await openStore();
  server.loseAnswer(editMeRoute);
  for (const displayName of ['An', 'Bình', 'An']) {
    await client.send(callTo(editMeRoute, {displayName}), 'mutation');
  }
  expect(user.displayName).toBe('An');
});

test('a quote is never answered from an earlier attempt', async () => {
  const {server, client} = await openStore();
  let total = 0;
  server.on(quoteRoute, () => ({
    stores: [],
    subtotal: 0,
    shippingFee: 0,
    total: ++total,
    seal: '',
  }));
  server.loseAnswer(quoteRoute);
  await client.send(callTo(quoteRoute, basket), 'query');
  expect(await client.send(callTo(quoteRoute, basket), 'query')).toMatchObject({data: {total: 2}});
});

test('an order that a busy server turns away is sent again after its pause, as the same order', async () => {
  const {server, placed, order, keys} = await openCheckout();
  server.fail(placeOrderRoute, new Refusal('busy', {retryAfterSeconds: 2}));
  const ordering = order();
  await jest.advanceTimersByTimeAsync(1900);
  expect(server.callsTo(placeOrderRoute)).toHaveLength(1);
  server.heal(placeOrderRoute);
  await jest.advanceTimersByTimeAsync(1200);

  expect(await ordering).toMatchObject({data: {checkoutId: placed[0]}});
  expect(keys().size).toBe(1);
});

test('an order whose server dies behind a proxy is sent again, as the same order', async () => {
  const {server, placed, order} = await openCheckout();
  server.dieDuring(placeOrderRoute);
  const ordering = order();
  await jest.advanceTimersByTimeAsync(1600);

  expect(await ordering).toMatchObject({data: {checkoutId: placed[0]}});
  expect(placed).toHaveLength(1);
});

test('a server that stays busy is tried three times, and an edit that could overtake a later one once', async () => {
  const {server, client, order} = await openCheckout();
  [placeOrderRoute, editMeRoute].forEach(route =>
    server.fail(route, new Refusal('busy', {retryAfterSeconds: 2})),
  );
  const calls = [order(), client.send(callTo(editMeRoute, {displayName: 'Lan'}), 'mutation')];
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await Promise.all(calls)).toEqual(calls.map(() => ({error: {kind: 'server'}})));
  expect(server.callsTo(placeOrderRoute)).toHaveLength(3);
  expect(server.callsTo(editMeRoute)).toHaveLength(1);
});
