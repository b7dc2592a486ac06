import {describe, expect, onTestFinished, test} from 'vitest';
import {checkoutRoute} from '../../models/checkout';
import {balanceRoute} from '../../models/earnings';
import {acceptOrderRoute, cancelOrderRoute} from '../../models/orders';
import {startPaymentRoute} from '../../models/payments';
import {DAY, MINUTE} from '../../models/time';
import {changingNothing} from '../support/audits';
import {codesOf, placedDeal, twoStoreDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {collide} from '../support/races';

const market = await openMarket();

describe.for(['bank', 'ewallet'] as const)('by %s', method => {
  test('one payment pays every store, and only then can they accept', async () => {
    const {buyer, checkout, first, second} = await twoStoreDeal(market, method);
    const early = await first.seller.refusal(acceptOrderRoute, {id: first.order.id});
    expect(early.code).toBe('order_unpaid');

    const payment = await buyer.startPayment(checkout);
    expect(payment).toMatchObject({amount: 460_000, id: (await buyer.startPayment(checkout)).id});
    expect(payment.reference).toMatch(/^[A-Z\d]{9}$/);
    await market.reportPayment(payment);

    for (const {seller, order} of [first, second]) {
      expect(await seller.accept(order)).toMatchObject({paymentStatus: 'paid'});
    }
    const again = await buyer.refusal(startPaymentRoute, {checkoutId: checkout.checkoutId});
    expect(again.code).toBe('nothing_to_pay');
  });

  test('the same webhook twice, even at once, and "failed" after "paid": paid, once', async () => {
    const {buyer, seller, product, order} = await placedDeal(market, method);
    const payment = await buyer.startPayment(order);
    const report = () => market.reportPayment(payment, {eventId: payment.id});
    await collide(market, 'receipts', [report, report]);
    await changingNothing(market, report);
    await market.reportPayment(payment, {outcome: 'failed'});
    await market.advance(31 * MINUTE);

    const paid = await buyer.read(order);
    expect(paid).toMatchObject({status: 'pending', paymentStatus: 'paid', refunds: []});
    expect(codesOf(paid)).toEqual(['placed', 'paid']);
    expect(await seller.stockOf(product)).toBe(3);
  });

  test('an event id that another payment has used still pays this one', async () => {
    for (const {buyer, order} of [
      await placedDeal(market, method),
      await placedDeal(market, method),
    ]) {
      await market.reportPayment(await buyer.startPayment(order), {eventId: 'e1'});
      expect((await buyer.read(order)).paymentStatus).toBe('paid');
    }
  });

  test('a failure frees the stock, a retry takes it again, and the 30 minutes run on', async () => {
    const {buyer, seller, product, order} = await placedDeal(market, method);
    const failed = await market.failPayment(buyer, order);
    expect(await buyer.read(order)).toMatchObject({status: 'pending', paymentStatus: 'unpaid'});
    expect(await seller.stockOf(product)).toBe(5);

    await market.advance(20 * MINUTE);
    expect((await buyer.startPayment(order)).expiresAt).toBe(order.deadline);
    await market.reportPayment(failed, {outcome: 'failed'});
    expect(await seller.stockOf(product)).toBe(3);

    await market.advance(11 * MINUTE);
    expect((await buyer.read(order)).status).toBe('cancelled');
    expect(await seller.stockOf(product)).toBe(5);
  });

  test('after a failure, what has sold out stops a retry, and money for it is refunded', async () => {
    const {buyer, checkout, first, second} = await twoStoreDeal(market, method);
    const failed = await market.failPayment(buyer, checkout);
    await (await market.buyer()).order(second.product);

    const retry = await changingNothing(market, () =>
      buyer.refusal(startPaymentRoute, {checkoutId: checkout.checkoutId}, {language: 'en'}),
    );
    expect(retry.message).toBe('Out of stock');

    await market.reportPayment(failed);
    expect(await buyer.read(first.order)).toMatchObject({paymentStatus: 'paid', refunds: []});
    expect(await first.seller.stockOf(first.product)).toBe(4);
    expect(await buyer.read(second.order)).toMatchObject({
      status: 'cancelled',
      refunds: [{amountVnd: 330_000}],
    });
  });

  test('money after cancellation revives nothing and is refunded once', async () => {
    const {buyer, seller, product, order} = await placedDeal(market, method);
    const payment = await buyer.startPayment(order);
    await market.advance(31 * MINUTE);
    await market.reportPayment(payment, {eventId: payment.id});
    await market.reportPayment(payment, {eventId: payment.id});
    await buyer.saveBankAccount();
    await market.advance(MINUTE);
    await market.payOut(buyer);

    expect(await buyer.read(order)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
      refunds: [{amountVnd: 230_000, reason: 'late', status: 'paid'}],
    });
    expect(await seller.stockOf(product)).toBe(5);
  });

  test('too much, and paying twice, show the operator what is owed to whom', async () => {
    const {buyer, order} = await placedDeal(market, method);
    await market.reportPayment(await market.pay(buyer, order, {amount: 250_000}));

    expect((await buyer.read(order)).paymentStatus).toBe('paid');
    expect((await market.transfers()).filter(({orderId}) => orderId === order.id)).toMatchObject([
      {reason: 'double', amountVnd: 230_000, userPhone: buyer.phone},
      {reason: 'excess', amountVnd: 20_000, userPhone: buyer.phone},
    ]);
  });

  test('too little opens a case and asks for the rest, which closes it', async () => {
    const {buyer, order} = await placedDeal(market, method);
    await market.pay(buyer, order, {amount: 200_000});
    expect(await market.casesOf(order)).toMatchObject([{kind: 'short_payment', amountVnd: 30_000}]);
    expect(await buyer.call(checkoutRoute, {id: order.checkoutId})).toMatchObject({
      dueVnd: 30_000,
      receivedVnd: 200_000,
      orders: [{paymentStatus: 'unpaid'}],
    });

    expect((await market.pay(buyer, order)).amount).toBe(30_000);
    expect(await buyer.read(order)).toMatchObject({paymentStatus: 'paid', refunds: []});
    expect(await market.casesOf(order)).toEqual([]);
  });

  test('too little is refunded when time runs out', async () => {
    const {buyer, order} = await placedDeal(market, method);
    await market.pay(buyer, order, {amount: 200_000});
    await market.advance(31 * MINUTE);
    expect((await buyer.read(order)).refunds).toMatchObject([{amountVnd: 200_000}]);
    expect(await market.casesOf(order)).toEqual([]);
  });

  test("cancelling one store's unpaid order takes its share off what is due", async () => {
    const {buyer, checkout, first, second} = await twoStoreDeal(market, method);
    const forBoth = await buyer.startPayment(checkout);
    await buyer.call(cancelOrderRoute, {id: second.order.id});
    expect((await buyer.startPayment(checkout)).amount).toBe(130_000);

    await market.reportPayment(forBoth);
    expect(await buyer.read(first.order)).toMatchObject({paymentStatus: 'paid', refunds: []});
    expect((await buyer.read(second.order)).refunds).toMatchObject([{amountVnd: 330_000}]);
  });

  test("cancelling one store's paid order refunds its share and leaves the other", async () => {
    const {buyer, checkout, first, second} = await twoStoreDeal(market, method);
    await market.pay(buyer, checkout);
    const {refunds} = await buyer.call(cancelOrderRoute, {id: second.order.id});
    expect(refunds).toMatchObject([{amountVnd: 330_000, reason: 'cancelled'}]);
    expect(await buyer.read(first.order)).toMatchObject({status: 'pending', refunds: []});
  });

  test.for(['payment', 'cancellation'])('paying while cancelling, %s first', async first => {
    const {buyer, seller, product, order} = await placedDeal(market, method);
    const payment = await buyer.startPayment(order);
    const calls = [
      () => market.reportPayment(payment),
      () => buyer.call(cancelOrderRoute, {id: order.id}),
    ];
    await collide(market, 'order_events', first === 'payment' ? calls : calls.reverse());
    expect(await buyer.read(order)).toMatchObject({
      status: 'cancelled',
      refunds: [{amountVnd: 230_000}],
    });
    expect(await seller.stockOf(product)).toBe(5);
  });
});

test('a wallet that will not take a refund makes it a bank transfer', async () => {
  const {habits} = market.standIns.gateway;
  habits.refunds = false;
  onTestFinished(() => {
    habits.refunds = true;
  });
  const {buyer, order} = await placedDeal(market, 'ewallet');
  await market.pay(buyer, order);
  await buyer.call(cancelOrderRoute, {id: order.id});
  await market.advance(0);

  expect((await buyer.read(order)).refunds).toMatchObject([{waitingFor: 'account'}]);
  await buyer.saveBankAccount();
  expect(await market.payOut(buyer)).toMatchObject([{amountVnd: 230_000, status: 'paid'}]);
});

test('50 × 45,000,000 ₫ is 2,250,000,000 ₫ from the payment to the payout', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  const product = await seller.list({price: 45_000_000, stock: 50});
  const order = await buyer.order(product, 50, {paymentMethod: 'bank'});
  expect((await market.pay(buyer, order)).amount).toBe(2_250_030_000);
  expect((await seller.call(balanceRoute)).heldVnd).toBe(2_250_000_000);

  await market.deliver(seller, order);
  await seller.saveBankAccount();
  await market.advance(11 * DAY);
  expect(await market.payOut(seller)).toMatchObject([{amountVnd: 2_250_000_000}]);
});
