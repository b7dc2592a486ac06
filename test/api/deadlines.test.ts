import {describe, expect, onTestFinished, test} from 'vitest';
import {startDevServer} from '../../dev/server/startDevServer';
import {acceptOrderRoute, cancelOrderRoute} from '../../models/orders';
import {startPaymentRoute} from '../../models/payments';
import {handOverRoute} from '../../models/shipping';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {bankWebhookRoute} from '../../models/webhooks';
import {sql} from '../../server/platform/database';
import {passDeadlines} from '../../server/usecases/orders/passDeadlines';
import {acceptedDeal, codesOf, placedDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {ago, atInstant} from '../support/moments';
import {takeDown} from '../support/outages';
import {Partner} from '../support/Partner';
import {collide} from '../support/races';

const market = await openMarket();
const {clock} = market.standIns;
const sweep = market.server.runDueJobs;

test('an unpaid order lasts exactly 30 minutes', async () => {
  const {buyer, seller, product, order} = await placedDeal(market, 'bank');
  await atInstant(market, order.createdAt, 30 * MINUTE, async () => {
    await sweep();
    expect((await buyer.startPayment(order)).amount).toBe(230_000);
  });
  await atInstant(market, order.createdAt, 30 * MINUTE + 1, sweep);
  expect(await buyer.read(order)).toMatchObject({status: 'cancelled', paymentStatus: 'unpaid'});
  expect(await seller.stockOf(product)).toBe(5);
});

test.for(['buyer', 'sweeper'])(
  'the buyer cancels as the 30 minutes run out, %s first: stock comes back once',
  async first => {
    const {buyer, seller, product, order} = await placedDeal(market, 'bank');
    await clock.advance(30 * MINUTE + 1);
    const calls = [() => buyer.send(cancelOrderRoute, {id: order.id}), sweep];
    await collide(market, 'order_events', first === 'buyer' ? calls : calls.reverse());

    const ending = first === 'buyer' ? 'cancelled_by_buyer' : 'payment_expired';
    expect(codesOf(await buyer.read(order))).toEqual(['placed', ending]);
    expect(await seller.stockOf(product)).toBe(5);
  },
);

describe('while the sweeper is late', () => {
  test('no payment starts, and money paid after the deadline is refunded', async () => {
    const {buyer, order} = await placedDeal(market, 'bank');
    const payment = await buyer.startPayment(order);
    await clock.advance(31 * MINUTE);
    const {code} = await buyer.refusal(startPaymentRoute, {checkoutId: order.checkoutId});
    expect(code).toBe('nothing_to_pay');

    await market.reportPayment(payment);
    expect(await buyer.read(order)).toMatchObject({
      status: 'cancelled',
      refunds: [{amountVnd: 230_000}],
    });
  });

  test('money that was paid in time counts', async () => {
    const {buyer, order} = await placedDeal(market, 'bank');
    const {id: eventId, reference: memo, amount: amountVnd} = await buyer.startPayment(order);
    await clock.advance(31 * MINUTE);
    const at = ago(market, 10 * MINUTE);
    await new Partner(market).call(bankWebhookRoute, {
      eventId,
      outcome: 'paid',
      memo,
      amountVnd,
      at,
    });
    await sweep();
    expect(await buyer.read(order)).toMatchObject({status: 'pending', paymentStatus: 'paid'});
  });

  test('an order cannot be accepted after 3 days, and is then refunded', async () => {
    const {buyer, seller, product, order} = await placedDeal(market, 'bank');
    await market.pay(buyer, order);
    await atInstant(market, order.createdAt, 3 * DAY, async () =>
      expect((await seller.read(order)).actions).toContain('accept'),
    );
    await atInstant(market, order.createdAt, 3 * DAY + 1, async () => {
      await seller.refusal(acceptOrderRoute, {id: order.id});
      await sweep();
    });
    const cancelled = await buyer.read(order);
    expect(codesOf(cancelled).at(-1)).toBe('not_accepted');
    expect(cancelled.refunds).toMatchObject([{amountVnd: 230_000}]);
    expect(await seller.stockOf(product)).toBe(5);
  });

  test('a parcel cannot be handed over after 5 days, and its booking is then undone', async () => {
    const {seller, product, order} = await acceptedDeal(market);
    await market.advance(5 * DAY - HOUR);
    expect((await seller.read(order)).status).toBe('confirmed');
    await clock.advance(HOUR);
    await seller.refusal(handOverRoute, {id: order.id});

    await sweep();
    expect(codesOf(await seller.read(order)).at(-1)).toBe('not_picked_up');
    expect(await seller.stockOf(product)).toBe(5);
    const booking = sql`SELECT cancelled FROM dev.parcels WHERE reference = ${order.id}`;
    expect(await market.database.one(booking)).toEqual({cancelled: true});
  });
});

describe('when the webhook never comes', () => {
  test('the gateway is asked before cancelling', async () => {
    const {buyer, order} = await placedDeal(market, 'ewallet');
    const payment = await buyer.startPayment(order);
    await market.advance(28 * MINUTE);
    await market.reportPayment(payment, {loseWebhook: true});
    await market.advance(3 * MINUTE);
    expect(await buyer.read(order)).toMatchObject({status: 'pending', paymentStatus: 'paid'});
  });

  test('a gateway that is down gets 45 minutes, and money found later is refunded', async () => {
    const {buyer, order} = await placedDeal(market, 'ewallet');
    await market.pay(buyer, order, {loseWebhook: true});
    const restore = takeDown(market, 'payments');
    await market.advance(70 * MINUTE);
    expect((await buyer.read(order)).status).toBe('pending');
    await market.advance(6 * MINUTE);
    expect((await buyer.read(order)).status).toBe('cancelled');

    restore();
    await market.advance(2 * MINUTE);
    expect((await buyer.read(order)).refunds).toMatchObject([{amountVnd: 230_000, status: 'paid'}]);
  });

  test('the carrier is asked before cancelling, and gets a day if it is down', async () => {
    const [fetched, forgotten] = [await acceptedDeal(market), await acceptedDeal(market)];
    await market.advance(5 * DAY - HOUR);
    await market.reportParcel(fetched.order, 'picked_up', {loseWebhook: true});
    const restore = takeDown(market, 'carrier');
    await market.advance(20 * HOUR);
    expect((await forgotten.buyer.read(forgotten.order)).status).toBe('confirmed');

    restore();
    await market.advance(2 * MINUTE);
    expect((await fetched.buyer.read(fetched.order)).status).toBe('shipped');
    expect((await forgotten.buyer.read(forgotten.order)).status).toBe('cancelled');
  });

  test('a carrier that stays down does not hold an order for ever', async () => {
    const {buyer, order} = await acceptedDeal(market);
    takeDown(market, 'carrier');
    await market.advance(6 * DAY + HOUR);
    expect((await buyer.read(order)).status).toBe('cancelled');
  });
});

test('after a long stop, a new server asks its partners first and then does all that is due', async () => {
  const [unpaid, paid, cancelled, fetched] = await Promise.all([
    placedDeal(market, 'bank'),
    placedDeal(market, 'ewallet'),
    placedDeal(market, 'ewallet'),
    acceptedDeal(market),
  ]);
  await market.pay(paid.buyer, paid.order, {loseWebhook: true});
  await market.reportParcel(fetched.order, 'picked_up', {loseWebhook: true});
  await market.pay(cancelled.buyer, cancelled.order);
  await cancelled.buyer.call(cancelOrderRoute, {id: cancelled.order.id});
  await clock.advance(7 * DAY);

  const restarted = await startDevServer({databaseUrl: market.databaseUrl, connections: 3});
  onTestFinished(restarted.close);
  // Sweeps start together, so this one may well come first.
  await passDeadlines(restarted.context);
  restarted.startJobs();

  const timelines = () =>
    Promise.all(
      [unpaid, paid, cancelled, fetched].map(({buyer, order}) => buyer.read(order).then(codesOf)),
    );
  await expect.poll(timelines).toEqual([
    ['placed', 'payment_expired'],
    ['placed', 'paid', 'not_accepted', 'refunded'],
    ['placed', 'paid', 'cancelled_by_buyer', 'refunded'],
    ['placed', 'accepted', 'picked_up'],
  ]);
});
