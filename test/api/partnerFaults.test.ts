import {expect, onTestFinished, test} from 'vitest';
import {acceptOrderRoute, cancelOrderRoute, declineOrderRoute} from '../../models/orders';
import {startPaymentRoute} from '../../models/payments';
import {returnRoute, withdrawReturnRoute} from '../../models/returns';
import {approveReturnRoute} from '../../models/sellerReturns';
import {handOverRoute} from '../../models/shipping';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {lockName, sql} from '../../server/platform/database';
import {acceptedDeal, claimedDeal, placedDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {during, loseAnswers, takeDown} from '../support/outages';

const market = await openMarket();
const {database} = market;
const {carrier, gateway} = market.standIns;

const bookingsOf = ({id}: {id: string}) =>
  database.rows(sql`SELECT tracking_code, cancelled FROM dev.parcels WHERE reference = ${id}`);

test('no partner is called while a transaction is open', async () => {
  const openDuring = {};
  const operations = {
    carrier: ['quote', 'book', 'status', 'cancel'],
    gateway: ['create', 'status', 'refund'],
  };
  const calls = Object.entries(operations).flatMap(([partner, own]) =>
    own.map(operation => {
      const call = `${partner} ${operation}`;
      during(market.standIns[partner], operation, async () => {
        const open = await database.run(sql`
          SELECT FROM pg_stat_activity
          WHERE datname = current_database() AND state = 'idle in transaction'`);
        openDuring[call] = (openDuring[call] ?? 0) + open;
      });
      return [call, 0];
    }),
  );

  const {seller, order} = await acceptedDeal(market, 'ewallet');
  await market.advance(7 * HOUR);
  await seller.call(declineOrderRoute, {id: order.id, reason: 'Hết men'});
  await market.advance(0);
  const claim = await claimedDeal(market);
  await claim.seller.call(approveReturnRoute, {id: claim.request.id});
  expect(openDuring).toEqual(Object.fromEntries(calls));
});

test('a gateway that gives no page can be tried again, for the same payment', async () => {
  const {buyer, order} = await placedDeal(market, 'ewallet');
  const {checkoutId} = order;
  const restore = loseAnswers(gateway, 'create');
  expect(await buyer.send(startPaymentRoute, {checkoutId}, {key: 'k'})).toMatchObject({
    status: 503,
    body: {code: 'gateway_unavailable'},
  });
  restore();
  await market.reportPayment(await buyer.call(startPaymentRoute, {checkoutId}, {key: 'k'}));
  expect((await buyer.read(order)).paymentStatus).toBe('paid');
  expect(await database.run(sql`SELECT FROM payments WHERE checkout_id = ${checkoutId}`)).toBe(1);
});

test('with the gateway down, a wallet order is paid by transfer, and a wallet that paid too is refunded', async () => {
  const {buyer, order} = await placedDeal(market, 'ewallet');
  const {checkoutId} = order;
  const byWallet = await buyer.startPayment(order);
  const restore = takeDown(market, 'payments');
  const payment = await buyer.call(startPaymentRoute, {checkoutId, paymentMethod: 'bank'});
  expect(payment).toMatchObject({
    channel: 'transfer',
    amount: order.total,
    expiresAt: byWallet.expiresAt,
  });
  expect((await buyer.startPayment(order)).id).toBe(payment.id);
  restore();
  await market.reportPayment(payment);
  expect(await buyer.read(order)).toMatchObject({paymentMethod: 'bank', paymentStatus: 'paid'});

  await market.reportPayment(byWallet);
  await market.advance(0);
  expect((await buyer.read(order)).refunds).toMatchObject([{reason: 'double', status: 'paid'}]);
});

test('a COD order cannot be switched to a transfer', async () => {
  const {buyer, order} = await placedDeal(market, 'cod');
  const asked = {checkoutId: order.checkoutId, paymentMethod: 'bank'} as const;
  expect((await buyer.refusal(startPaymentRoute, asked)).code).toBe('nothing_to_pay');
  expect((await buyer.read(order)).paymentMethod).toBe('cod');
});

test('a wallet refund whose answer is lost is asked for again, and never also sent by bank', async () => {
  const {buyer, order} = await placedDeal(market, 'ewallet');
  const payment = await market.pay(buyer, order);
  await buyer.saveBankAccount();
  await buyer.call(cancelOrderRoute, {id: order.id});

  const answerAgain = loseAnswers(gateway, 'refund');
  await market.advance(0);
  answerAgain();
  const restore = takeDown(market, 'payments');
  // More tries than one job has.
  for (let tries = 0; tries < 22; tries += 1) {
    await market.advance(0);
  }
  expect(await market.payOut(buyer)).toEqual([]);

  restore();
  await market.advance(0);
  expect((await buyer.read(order)).paymentStatus).toBe('refunded');
  const sent = sql`SELECT amount FROM dev.wallet_refunds WHERE payment_id = ${payment.id}`;
  expect(await database.rows(sent)).toEqual([{amount: 230_000}]);
});

test('a booking whose answer is lost is finished in the background, as one booking', async () => {
  const {seller, order} = await placedDeal(market);
  const restore = loseAnswers(carrier, 'book');
  expect(await seller.accept(order)).toMatchObject({status: 'confirmed', trackingCode: null});
  expect((await seller.send(handOverRoute, {id: order.id})).body.code).toBe('carrier_unavailable');

  restore();
  await market.advance(MINUTE);
  const {trackingCode} = await seller.read(order);
  expect(await bookingsOf(order)).toEqual([{trackingCode, cancelled: false}]);
});

test('a booking that the carrier refuses leaves the order pending, and says why', async () => {
  const {seller, order} = await placedDeal(market);
  carrier.habits.mostCodVnd = 1000;
  onTestFinished(() => {
    carrier.habits.mostCodVnd = Infinity;
  });
  expect((await seller.refusal(acceptOrderRoute, {id: order.id})).code).toBe('cod_too_high');
  expect((await seller.read(order)).status).toBe('pending');
});

test('an order that is cancelled while it is being booked leaves no booking', async () => {
  const {buyer, seller, order} = await placedDeal(market);
  during(carrier, 'book', () => buyer.call(cancelOrderRoute, {id: order.id}));
  expect((await seller.refusal(acceptOrderRoute, {id: order.id})).code).toBe('order_moved_on');
  await market.advance(0);
  expect(await bookingsOf(order)).toMatchObject([{cancelled: true}]);
});

test('a return that is withdrawn while it is being booked leaves no booking', async () => {
  const {buyer, seller, request} = await claimedDeal(market);
  const {id} = request;
  during(carrier, 'book', () => buyer.call(withdrawReturnRoute, {id}));
  expect((await seller.refusal(approveReturnRoute, {id})).code).toBe('return_moved_on');
  await market.advance(0);
  expect(await bookingsOf(request)).toMatchObject([{cancelled: true}]);
});

test('a buyer whose way back was never booked does not lose the return', async () => {
  const {buyer, seller, request} = await claimedDeal(market);
  const {id} = request;
  takeDown(market, 'carrier');
  expect((await seller.call(approveReturnRoute, {id})).trackingCode).toBeNull();
  await market.advance(9 * DAY);
  expect(await buyer.call(returnRoute, {id})).toMatchObject({
    status: 'approved',
    waitsFor: 'operator',
  });
});

test('a cancellation reaches a carrier that was down', async () => {
  const {seller, order} = await acceptedDeal(market);
  const restore = takeDown(market, 'carrier');
  await seller.call(declineOrderRoute, {id: order.id, reason: 'Hết men'});
  await market.advance(0);
  expect(await bookingsOf(order)).toMatchObject([{cancelled: false}]);
  restore();
  await market.advance(0);
  expect(await bookingsOf(order)).toMatchObject([{cancelled: true}]);
});

test('a parcel that had left when its order was declined goes to an operator', async () => {
  const {seller, order} = await acceptedDeal(market);
  await market.reportParcel(order, 'picked_up', {loseWebhook: true});
  await seller.call(declineOrderRoute, {id: order.id, reason: 'Hết men'});
  await market.advance(0);
  expect(await market.casesOf(order)).toMatchObject([{detail: 'not_cancelled'}]);
});

test('the loser of a deadlock runs again, and its effects happen once', async () => {
  const effects: string[] = [];
  let holding = 0;
  const lockBoth = (first: string, second: string) =>
    database.transaction(async tx => {
      tx.afterCommit(() => effects.push(first));
      lockName(tx, first);
      await tx.run(sql`SELECT`);
      holding += 1;
      await expect.poll(() => holding).toBeGreaterThan(1);
      lockName(tx, second);
    });
  await Promise.all([lockBoth('a', 'b'), lockBoth('b', 'a')]);
  expect(effects.sort()).toEqual(['a', 'b']);
});
