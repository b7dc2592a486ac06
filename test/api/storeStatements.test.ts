import {expect, test} from 'vitest';
import {failTransfersRoute, startTransfersRoute} from '../../models/operatorMoney';
import {cancelOrderRoute} from '../../models/orders';
import {
  myStatementLinkRoute,
  myStatementMonthsRoute,
  spanOfMonth,
  statementLinkRoute,
} from '../../models/storeStatements';
import {DAY, vietnamDay} from '../../models/time';
import {openMarket} from '../support/market';
import {join, refund} from '../support/members';
import {atInstant} from '../support/moments';
import {expectStatementsToAgree, statementOf} from '../support/storeStatements';

const market = await openMarket();
const {operator} = market;
const thisMonth = () => vietnamDay(market.standIns.clock.now()).slice(0, 7);
const PREPAID = {paymentMethod: 'bank'} as const;

async function openNextMonth(terms?) {
  await market.advance(spanOfMonth(thisMonth()).until - market.standIns.clock.now() + DAY);
  const [seller, buyer] = [await market.seller(terms), await market.buyer()];
  await seller.saveBankAccount();
  return {seller, buyer, product: await seller.list({stock: 50}), month: thisMonth()};
}

test('a statement lists each sale, refund, claim and payout', async () => {
  const name = '=1+1 <Gốm> & "Sứ"';
  const {seller, buyer, product, month} = await openNextMonth({name});
  const cash = await market.delivered(buyer, seller, product);
  await market.reportParcel(cash, 'cod_remitted');
  const cancelled = await buyer.order(product, 2, PREPAID);
  await market.pay(buyer, cancelled);
  await buyer.call(cancelOrderRoute, {id: cancelled.id});
  const lost = await seller.accept(await buyer.order(product, 3));
  await market.reportParcel(lost, 'picked_up');
  await market.reportParcel(lost, 'lost');
  await market.advance(12 * DAY);
  const [payout] = await market.payOut(seller);
  const waiting = await market.delivered(buyer, seller, product, 4, PREPAID);
  await market.delivered(buyer, ...(await otherStore()));

  const statement = await statementOf(seller, month);
  expect(statement.movements).toEqual([
    ['Sale, cash on delivery', cash.code, 130_000],
    ['Buyer’s shipping, to the carrier', cash.code, -30_000],
    ['Sale, paid in advance', cancelled.code, 230_000],
    ['Refund of a cancelled order', cancelled.code, -230_000],
    ['Claim for a lost parcel', lost.code, 300_000],
    ['Payout', payout.memo, -400_000],
    ['Sale, paid in advance', waiting.code, 430_000],
    ['Buyer’s shipping, to the carrier', waiting.code, -30_000],
  ]);
  expect(statement).toMatchObject({opening: 0, closing: 400_000});
  expect(statement.title).toEqual(expect.arrayContaining([name, '0312345673']));
  await expectStatementsToAgree(market, seller);
});

async function otherStore() {
  const seller = await market.seller();
  return [seller, await seller.list()] as const;
}

test('a month ends at midnight in Vietnam, and the next opens on its balance', async () => {
  const {seller, buyer, product, month} = await openNextMonth();
  const {until} = spanOfMonth(month);
  expect(until.toISOString()).toMatch(/T17:00:00.000Z$/);
  const payAt = (milliseconds: number, qty: number) =>
    atInstant(market, until, milliseconds, async () =>
      market.pay(buyer, await buyer.order(product, qty, PREPAID)),
    );
  await payAt(-1, 1);
  await payAt(0, 2);

  const {months} = await seller.call(myStatementMonthsRoute);
  expect(months).toEqual([thisMonth(), month]);
  const [running, ended] = await Promise.all(months.map(one => statementOf(seller, one)));
  expect(ended).toMatchObject({opening: 0, closing: 130_000});
  expect(ended.rows[3][0]).toMatch(/ 23:59$/);
  expect(running).toMatchObject({opening: 130_000, closing: 360_000});
  expect(running.rows[3][0]).toMatch(/^01\/.* 00:00$/);
});

test('commissions stay on the statement when their payout joins one that failed', async () => {
  const {seller, buyer, product, month} = await openNextMonth();
  await market.delivered(buyer, seller, product, 1, PREPAID);
  const [, refunded] = [await join(buyer, seller), await join(await market.buyer(), seller)];
  await market.advance(12 * DAY);
  const due = await market.transfers('due');
  const ids = due.filter(({userPhone}) => userPhone === seller.phone).map(({id}) => id);
  await operator.call(startTransfersRoute, {ids});
  await market.advance(3 * DAY);
  await refund(market, refunded);
  await operator.call(failTransfersRoute, {ids, note: 'Sai tên'});

  const {movements, closing} = await statementOf(seller, month);
  expect(movements.slice(2)).toEqual([
    ['Referral commission', null, 36_000],
    ['Referral commission', null, 36_000],
    ['Commission taken back', null, -36_000],
  ]);
  expect(closing).toBe(136_000);
  await expectStatementsToAgree(market, seller);
});

test('a link opens only its own month, and a month must have begun', async () => {
  const {seller, month} = await openNextMonth();
  const {url} = await operator.call(statementLinkRoute, {id: seller.store.id, month});
  expect((await fetch(url)).headers.get('content-disposition')).toContain(`0312345673-${month}`);
  expect((await fetch(url.replace(`month=${month}`, 'month=2020-01'))).status).toBe(404);
  for (const wrong of ['2099-01', '2027-13', '01/2027']) {
    expect(await seller.refusal(myStatementLinkRoute, {month: wrong})).toMatchObject({status: 400});
  }
});
