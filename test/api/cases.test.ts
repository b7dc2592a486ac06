import {v4} from 'uuid';
import {describe, expect, test} from 'vitest';
import {balanceRoute, earningsRoute} from '../../models/earnings';
import {casesRoute, resolveCaseRoute} from '../../models/operatorMoney';
import {cancelOrderRoute, declineOrderRoute} from '../../models/orders';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {bankWebhookRoute, gatewayWebhookRoute} from '../../models/webhooks';
import {balanceOf} from '../../server/records/ledger';
import {reconcile} from '../../server/usecases/money/reconcile';
import {changingNothing} from '../support/audits';
import {acceptedDeal, deliveredDeal, placedDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {ago} from '../support/moments';
import {Partner} from '../support/Partner';
import {collide, tally} from '../support/races';

const market = await openMarket();
const {operator, casesOf, resolve, reportParcel} = market;
const partner = new Partner(market);
const note = 'Đã kiểm tra';

const credit = () =>
  ({eventId: v4(), outcome: 'paid', amountVnd: 230_000, at: ago(market, 0)}) as const;
const newestCase = async () => (await operator.call(casesRoute)).items[0];

async function changeIn(account: string, act: () => Promise<unknown>) {
  const total = async () =>
    (await reconcile(market.database)).totals.find(row => row.account === account)?.total ?? 0;
  const before = await total();
  await act();
  return (await total()) - before;
}

describe('a short payment', () => {
  async function shortBy(missing: number) {
    const deal = await placedDeal(market, 'bank');
    await market.pay(deal.buyer, deal.order, {amount: 230_000 - missing});
    const [open] = await casesOf(deal.order);
    return {...deal, open, cover: {id: open.id, amountVnd: missing, remedy: 'cover', note}};
  }

  test('is covered once when two operators try together', async () => {
    const {buyer, order, cover} = await shortBy(3300);
    const send = () => operator.send(resolveCaseRoute, cover);
    const borne = await changeIn('operator', async () =>
      expect(tally(await collide(market, 'ledger', [send, send]))).toEqual({
        ok: 1,
        case_moved_on: 1,
      }),
    );
    expect(borne).toBe(-3300);
    expect((await buyer.read(order)).paymentStatus).toBe('paid');
  });

  test('that was covered refunds only what the buyer paid', async () => {
    const {buyer, order, open} = await shortBy(30_000);
    const borne = await changeIn('operator', async () => {
      await resolve(open, 'cover');
      await buyer.call(cancelOrderRoute, {id: order.id});
    });
    expect((await buyer.read(order)).refunds).toMatchObject([{amountVnd: 200_000}]);
    expect(borne).toBe(0);
  });

  test('is not covered beyond the shipping fee, since a return could then refund too much', async () => {
    const {cover} = await shortBy(30_001);
    const {code} = await changingNothing(market, () => operator.refusal(resolveCaseRoute, cover));
    expect(code).toBe('too_much_to_cover');
  });

  test('is not covered for another amount than was seen, or after the deadline', async () => {
    const {buyer, order, cover} = await shortBy(3300);
    await market.pay(buyer, order, {amount: 300});
    expect((await operator.refusal(resolveCaseRoute, cover)).code).toBe('case_moved_on');
    const now = {...cover, amountVnd: 3000};
    const foreign = await operator.refusal(resolveCaseRoute, {...now, remedy: 'keep'});
    expect(Object.keys(foreign.fields)).toEqual(['remedy']);

    await market.standIns.clock.advance(31 * MINUTE);
    expect((await operator.refusal(resolveCaseRoute, now)).code).toBe('order_moved_on');
  });

  test('can be refunded, and the whole is then due again', async () => {
    const {buyer, order, open} = await shortBy(200_000);
    await resolve(open, 'refund');
    expect((await buyer.read(order)).refunds).toMatchObject([{amountVnd: 30_000}]);
    expect((await buyer.startPayment(order)).amount).toBe(230_000);
  });
});

describe('an unmatched payment', () => {
  test('can be matched to its order by a code typed loosely', async () => {
    const {buyer, order} = await placedDeal(market, 'bank');
    await market.pay(buyer, order, {memo: 'tien am tra'});
    const open = await newestCase();
    expect(open).toMatchObject({amountVnd: 230_000, detail: 'tien am tra'});

    await changingNothing(market, () =>
      expect(resolve(open, 'match', 'TX-1')).rejects.toThrow('orderCode'),
    );
    await resolve(open, 'match', order.code.replace('TX-', 'tx '));
    expect((await buyer.read(order)).paymentStatus).toBe('paid');
  });

  test('that is matched after its order was cancelled is refunded', async () => {
    const {buyer, order} = await placedDeal(market, 'bank');
    await market.pay(buyer, order, {memo: ''});
    const open = await newestCase();
    await market.advance(HOUR);
    await resolve(open, 'match', order.code);
    expect(await buyer.read(order)).toMatchObject({
      status: 'cancelled',
      refunds: [{amountVnd: 230_000}],
    });
  });

  test.for([
    ['counted', 'outside'],
    ['sent_back', 'outside'],
    ['keep', 'operator'],
  ] as const)('from a wallet can be closed with %s', async ([remedy, account]) => {
    await partner.call(gatewayWebhookRoute, {...credit(), paymentId: v4()});
    expect(await changeIn(account, async () => resolve(await newestCase(), remedy))).toBe(230_000);
  });

  test('is what a memo that names two checkouts makes', async () => {
    const deals = [await placedDeal(market, 'bank'), await placedDeal(market, 'bank')];
    const payments = await Promise.all(deals.map(({buyer, order}) => buyer.startPayment(order)));
    const memo = payments.map(({reference}) => reference).join(' ');
    await partner.call(bankWebhookRoute, {...credit(), memo});
    expect(await newestCase()).toMatchObject({kind: 'unmatched_payment', detail: memo});
  });

  test.for([undefined, null, 'a\u0000b', 'x'.repeat(5000)])(
    'is counted whatever its memo (%#)',
    async memo => {
      const report = () => partner.call(bankWebhookRoute, {...credit(), memo});
      expect(await changeIn('unmatched', report)).toBe(230_000);
    },
  );
});

describe("the carrier's cash", () => {
  test.for([
    ['settled', 0],
    ['cover', -5000],
  ] as const)('holds the payout while short, until it is %s', async ([remedy, borne]) => {
    const {seller, order} = await deliveredDeal(market);
    await reportParcel(order, 'cod_remitted', {amount: 225_000});
    await market.advance(11 * DAY);
    expect((await seller.call(earningsRoute)).items).toMatchObject([{heldFor: 'remittance'}]);

    const [open] = await casesOf(order);
    expect(open).toMatchObject({kind: 'carrier_balance', detail: 'short', amountVnd: 5000});
    await resolve(open, remedy);
    expect((await seller.call(balanceRoute)).payableVnd).toBe(200_000);
    expect(await balanceOf(market.database, ['operator', order.id])).toBe(borne);
  });

  test('is overdue after 7 days, and is still asked for until it comes', async () => {
    const {seller, order} = await deliveredDeal(market);
    await market.advance(7 * DAY - HOUR);
    expect(await casesOf(order)).toEqual([]);
    await market.advance(2 * HOUR);
    await market.advance(4 * DAY);
    expect(await casesOf(order)).toMatchObject([{detail: 'overdue', amountVnd: 230_000}]);

    await reportParcel(order, 'cod_remitted', {loseWebhook: true});
    await market.advance(DAY);
    expect(await casesOf(order)).toEqual([]);
    expect((await seller.call(balanceRoute)).payableVnd).toBe(200_000);
  });

  test('may be reported before the delivery, and a second time is owed back', async () => {
    const {order} = await acceptedDeal(market);
    await reportParcel(order, 'cod_remitted');
    await reportParcel(order, 'delivered');
    expect(await casesOf(order)).toEqual([]);

    await reportParcel(order, 'cod_remitted');
    const [open] = await casesOf(order);
    expect(open).toMatchObject({detail: 'excess', amountVnd: -230_000});
    expect(await changeIn('outside', () => resolve(open, 'settled'))).toBe(230_000);
  });

  test('for a parcel that is never delivered is not forgotten', async () => {
    const {order} = await acceptedDeal(market);
    await reportParcel(order, 'cod_remitted');
    await market.advance(8 * DAY);
    expect(await casesOf(order)).toContainEqual(expect.objectContaining({amountVnd: -230_000}));
  });
});

describe('ten silent days', () => {
  async function silentDeal() {
    const deal = await acceptedDeal(market, 'bank');
    await reportParcel(deal.order, 'picked_up');
    await market.advance(9 * DAY);
    await reportParcel(deal.order, 'in_transit');
    await market.advance(9 * DAY);
    expect(await casesOf(deal.order)).toEqual([]);
    await market.advance(DAY + MINUTE);
    const [open] = await casesOf(deal.order);
    expect(open.kind).toBe('silent_parcel');
    return {...deal, open};
  }

  test.for([
    ['delivered', {status: 'delivered', refunds: []}],
    ['lost', {status: 'cancelled', refunds: [{amountVnd: 230_000}]}],
  ] as const)('can end as %s', async ([remedy, outcome]) => {
    const {buyer, order, open} = await silentDeal();
    await resolve(open, remedy);
    expect(await buyer.read(order)).toMatchObject(outcome);
  });

  test("can be waited out again, and end with the carrier's next word", async () => {
    const {order, open} = await silentDeal();
    await resolve(open, 'noted');
    await market.advance(10 * DAY + MINUTE);
    expect(await casesOf(order)).toHaveLength(1);
    await reportParcel(order, 'out_for_delivery');
    expect(await casesOf(order)).toEqual([]);
  });
});

test('an event that contradicts a closed order changes nothing and is noted', async () => {
  const [delivered, declined] = [await deliveredDeal(market, 'bank'), await acceptedDeal(market)];
  await declined.seller.call(declineOrderRoute, {id: declined.order.id, reason: 'Hết men'});

  for (const [{buyer, order}, code, status] of [
    [delivered, 'lost', 'delivered'],
    [declined, 'delivered', 'cancelled'],
  ] as const) {
    await reportParcel(order, code);
    const [open] = await casesOf(order);
    expect(await resolve(open, 'noted')).toMatchObject({kind: 'contradicting_event', detail: code});
    expect(await buyer.read(order)).toMatchObject({status, refunds: []});
    expect(await casesOf(order, 'closed')).toHaveLength(1);
  }
});
