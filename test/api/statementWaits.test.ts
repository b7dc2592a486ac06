import {beforeEach, describe, expect, test} from 'vitest';
import {paymentMethodsRoute, placeOrderRoute, checkoutRoute} from '../../models/checkout';
import {
  awaitedTransfersRoute,
  bankDeskRoute,
  giveUpTransfersRoute,
  saveStaffedHoursRoute,
} from '../../models/operatorBank';
import {casesRoute, queuesRoute, resolveCaseRoute} from '../../models/operatorMoney';
import {DAY, formatDate, HOUR, later, MINUTE, startOfVietnamDay} from '../../models/time';
import {openBankDesk} from '../support/bankDesk';
import {lineOf} from '../support/people';
import {applySheet, previewSheet} from '../support/sheetUploads';
import {staffAllHours, statementOf} from '../support/statements';

const {market, operator, seller, product, now, unpaid, apply, fee, goToTomorrowAt} =
  await openBankDesk();

test('transfers are offered only in staffed hours, which end 30 minutes early', async () => {
  const buyer = await market.buyer();
  const place = async paymentMethod =>
    buyer.send(placeOrderRoute, await buyer.checkoutOf([lineOf(product, 1)], {paymentMethod}));
  expect(await buyer.call(paymentMethodsRoute)).toEqual({methods: ['cod']});
  expect((await place('bank')).body.code).toBe('payment_method_unavailable');

  await operator.call(saveStaffedHoursRoute, {week: Array(7).fill({from: '08:00', to: '17:00'})});
  await goToTomorrowAt(16 * HOUR + 28 * MINUTE);
  expect(await buyer.call(paymentMethodsRoute)).toEqual({methods: ['bank', 'ewallet', 'cod']});
  const lastOne = (await place('ewallet')).body;

  await market.advance(3 * MINUTE);
  const opensAt = later(startOfVietnamDay(now()), DAY + 8 * HOUR).toISOString();
  expect(await buyer.call(paymentMethodsRoute)).toEqual({
    methods: ['cod'],
    paused: [
      {method: 'bank', opensAt},
      {method: 'ewallet', opensAt},
    ],
  });
  expect(await operator.call(bankDeskRoute)).toMatchObject({
    source: 'statements',
    offeredNow: false,
    offeredFrom: opensAt,
  });
  for (const method of ['bank', 'ewallet']) {
    expect((await place(method)).body).toMatchObject({
      code: 'transfers_closed',
      message: expect.stringContaining(`08:00 · ${formatDate(opensAt)}`),
    });
  }

  // What was ordered in time can still be paid, and waits through the night.
  const {reference, amount, channel} = await buyer.startPayment(lastOne);
  const at = now();
  await goToTomorrowAt(9 * HOUR);
  await apply([{at, amount, memo: `MOMO ${reference}`}]);
  expect([channel, (await buyer.read(lastOne.orders[0])).paymentStatus]).toEqual([
    'transfer',
    'paid',
  ]);
});

describe('at any hour', () => {
  beforeEach(async () => {
    await staffAllHours(market);
    await goToTomorrowAt(9 * HOUR);
  });

  test('an unpaid order waits until a whole statement reaches past its deadline', async () => {
    const one = await unpaid();
    const early = fee();
    await market.advance(2 * HOUR);
    const isWaiting = async () => {
      await market.advance(0);
      return (await one.read()).status === 'pending';
    };
    expect(await operator.everyItem(awaitedTransfersRoute)).toMatchObject([
      {orderCodes: one.order.code, references: [one.reference], dueVnd: one.amount, overdue: true},
    ]);
    expect((await operator.call(queuesRoute)).awaitedTransfers).toBe(1);
    expect(await one.buyer.call(checkoutRoute, {id: one.order.checkoutId})).toMatchObject({
      awaitsStatement: true,
      payBy: null,
    });

    await apply([early]);
    await applySheet(
      market,
      'bank',
      `${statementOf([early, {...fee(), amount: 11}])}\n${formatDate(now())},,,"1,5",x`,
    );
    expect(await isWaiting()).toBe(true);
    await market.advance(DAY);
    await apply([fee()]);
    expect(await isWaiting()).toBe(true);
    await apply([early, fee()]);
    expect(await isWaiting()).toBe(true);
    await apply([early, {...fee(), amount: 12, memo: 'Tra lai'}]);
    expect(await isWaiting()).toBe(false);
  });

  test('the preview names the orders that it would cancel, and spares one that may be paid', async () => {
    const [paid, abandoned] = [await unpaid(), await unpaid()];
    const forgetful = await market.buyer();
    const order = await forgetful.order(product, 3, {paymentMethod: 'bank'});
    await forgetful.startPayment(order);
    const transfers = [paid.transfer(), {at: now(), amount: order.total, memo: 'AN chuyen tien'}];
    await market.advance(2 * HOUR);
    transfers.push(fee());

    const preview = await previewSheet(market, 'bank', statementOf(transfers));
    expect(preview.warning?.match(/TX-\w+/g)).toEqual([abandoned.order.code]);
    expect(preview.rows[1].note).toContain(order.code);
    await apply(transfers);
    await market.advance(0);
    expect((await abandoned.read()).status).toBe('cancelled');

    expect((await apply(transfers)).warning).toBeNull();
    await market.advance(0);
    expect(await operator.everyItem(awaitedTransfersRoute)).toMatchObject([
      {orderCodes: order.code, mayBePaid: true},
    ]);
    const [{id, amountVnd}] = await operator.everyItem(casesRoute, {status: 'open'});
    const match = {remedy: 'match', orderCode: order.code, note: 'Đã gọi người mua'};
    await operator.call(resolveCaseRoute, {id, amountVnd, ...match});
    expect(await forgetful.read(order)).toMatchObject({paymentStatus: 'paid', refunds: []});
  });

  test('or until an operator gives it up, or three days have passed', async () => {
    const [givenUp, paid, forgotten] = [await unpaid(), await unpaid(), await unpaid()];
    const neverOpened = await givenUp.buyer.order(product, 1, {paymentMethod: 'bank'});
    const ids = [givenUp, paid].map(({order}) => order.checkoutId);
    expect((await operator.refusal(giveUpTransfersRoute, {ids})).code).toBe('order_moved_on');
    const transfer = paid.transfer();
    await market.advance(HOUR);
    expect((await givenUp.buyer.read(neverOpened)).status).toBe('cancelled');
    await apply([transfer]);
    await operator.call(giveUpTransfersRoute, {ids});
    const statuses = () =>
      Promise.all([givenUp, paid, forgotten].map(async one => (await one.read()).status));
    expect(await statuses()).toEqual(['cancelled', 'pending', 'pending']);
    await seller.accept(paid.order);
    await market.advance(3 * DAY);
    expect(await statuses()).toEqual(['cancelled', 'confirmed', 'cancelled']);
  });
});
