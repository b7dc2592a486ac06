import {readSheet} from 'read-excel-file/node';
import {describe, expect, test} from 'vitest';
import {bankAccountRoute, banksRoute, saveBankAccountRoute} from '../../models/bankAccounts';
import {decideDisputeRoute} from '../../models/disputes';
import {balanceRoute, earningsRoute, payoutsRoute} from '../../models/earnings';
import {notificationsRoute} from '../../models/notifications';
import {approveStoreRoute, suspendStoreRoute} from '../../models/operator';
import * as money from '../../models/operatorMoney';
import {confirmReceiptRoute} from '../../models/orders';
import {appealReturnRoute} from '../../models/returns';
import {DAY, HOUR} from '../../models/time';
import {changingNothing, expectBooksToAgree} from '../support/audits';
import type {Person} from '../support/Client';
import {acceptedDeal, deliveredDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {collide, tally} from '../support/races';
import {takeReturnTo} from '../support/returnStages';
import {bankAccount} from '../support/samples';

const market = await openMarket();
const {operator} = market;
const note = 'FT27008';
const reason = 'Ảnh cho thấy vết nứt';

const payoutsOf = async (seller: Person) => (await seller.call(payoutsRoute)).items;
const noticesOf = async (person: Person) =>
  (await person.call(notificationsRoute)).items.map(({kind}) => kind);

async function payableDeal() {
  const deal = await deliveredDeal(market, 'bank');
  await deal.seller.saveBankAccount();
  await market.advance(11 * DAY);
  return {...deal, ids: (await payoutsOf(deal.seller)).map(({id}) => id)};
}

test("an order's money is held, then payable, then paid, with no fee", async () => {
  const {buyer, seller, order} = await acceptedDeal(market);
  const earning = async () => (await seller.call(earningsRoute)).items[0];
  expect(await earning()).toBeUndefined();

  await market.reportParcel(order, 'delivered');
  await market.reportParcel(order, 'cod_remitted');
  await buyer.call(confirmReceiptRoute, {id: order.id});
  await market.advance(10 * DAY - HOUR);
  expect(await earning()).toMatchObject({amountVnd: 200_000, feeVnd: 0, heldFor: 'return_window'});

  await market.advance(2 * HOUR);
  expect((await earning()).status).toBe('payable');
  expect(await payoutsOf(seller)).toMatchObject([{waitingFor: 'account'}]);
  expect(await noticesOf(seller)).toContain('bank_account_needed');

  await seller.saveBankAccount();
  await market.payOut(seller);
  expect((await earning()).status).toBe('paid');
  expect(await seller.call(balanceRoute)).toEqual({
    heldVnd: 0,
    payableVnd: 0,
    paidVnd: 200_000,
    feeVnd: 0,
  });
});

test('two operators cannot start, or finish, the same transfer', async () => {
  const {ids} = await payableDeal();
  const start = () => operator.send(money.startTransfersRoute, {ids});
  const finish = () => operator.send(money.finishTransfersRoute, {ids, note});
  const fail = () => operator.send(money.failTransfersRoute, {ids, note});
  expect((await finish()).body.code).toBe('transfer_moved_on');

  const starts = await collide(market, 'audit_log', [start, start]);
  expect(tally(starts)).toEqual({ok: 1, transfer_moved_on: 1});
  const ends = await collide(market, 'audit_log', [finish, finish, fail]);
  expect(tally(ends)).toEqual({ok: 1, transfer_moved_on: 2});
});

test("a batch's workbook holds what was fixed when it started", async () => {
  const {buyer, seller, product, ids} = await payableDeal();
  const {batchId: id, items} = await operator.call(money.startTransfersRoute, {ids});
  await seller.saveBankAccount({number: '999888777'});
  await market.delivered(buyer, seller, product, 1, {paymentMethod: 'bank'});
  await market.advance(11 * DAY);

  expect(await readSheet(await operator.call(money.transferSheetRoute, {id}))).toEqual([
    ['STT', 'Số tài khoản', 'Tên người hưởng', 'Ngân hàng', 'Mã BIN', 'Số tiền', 'Nội dung'],
    [1, '0011004567', 'CHU TAI KHOAN', 'Vietcombank', '970436', 200_000, items[0].memo],
  ]);
  await operator.call(money.finishTransfersRoute, {ids, note});
  expect((await operator.refusal(money.transferSheetRoute, {id})).status).toBe(404);
  expect(await seller.call(balanceRoute)).toMatchObject({payableVnd: 100_000, paidVnd: 200_000});
});

test('a changed account holds the money for a day, and a batch with it starts nothing', async () => {
  const [{seller, ids}, other] = [await payableDeal(), await payableDeal()];
  expect((await seller.saveBankAccount()).heldUntil).toBeNull();
  await seller.saveBankAccount({number: '999888777'});
  expect(await noticesOf(seller)).toContain('bank_account_changed');

  await market.advance(23 * HOUR);
  await seller.saveBankAccount({number: '999888777', holder: 'Tên Khác'});
  await operator.refusal(money.startTransfersRoute, {ids: [...other.ids, ...ids]});
  expect(await payoutsOf(other.seller)).toMatchObject([{status: 'due'}]);

  await market.advance(HOUR);
  expect(await market.payOut(seller)).toMatchObject([{account: {number: '999888777'}}]);
});

test('suspension refunds unaccepted orders, lets the others finish and holds the payout', async () => {
  const {buyer, seller, product, order} = await acceptedDeal(market, 'bank');
  const unaccepted = await buyer.order(product, 1, {paymentMethod: 'bank'});
  await Promise.all([market.pay(buyer, unaccepted), seller.saveBankAccount()]);
  await operator.call(suspendStoreRoute, {id: seller.store.id, reason: 'Hàng giả'});
  expect((await buyer.read(unaccepted)).refunds).toMatchObject([{amountVnd: 130_000}]);

  await market.reportParcel(order, 'delivered');
  await market.advance(11 * DAY);
  const [{id, waitingFor}] = await payoutsOf(seller);
  expect(waitingFor).toBe('suspension');
  await operator.refusal(money.startTransfersRoute, {ids: [id]});

  await operator.call(approveStoreRoute, {id: seller.store.id});
  expect(await market.payOut(seller)).toMatchObject([{amountVnd: 200_000}]);
});

test('a transfer that the bank did not make is sent again, to the corrected account', async () => {
  const {seller, ids} = await payableDeal();
  await operator.call(money.startTransfersRoute, {ids});
  const {items} = await operator.call(money.failTransfersRoute, {ids, note: 'Sai số tài khoản'});
  expect(items).toMatchObject([{status: 'due', batchId: null, note: 'Sai số tài khoản'}]);
  expect(await noticesOf(seller)).toContain('transfer_failed');

  await seller.saveBankAccount({number: '999888777'});
  await market.advance(DAY);
  expect(await market.payOut(seller)).toMatchObject([
    {id: ids[0], amountVnd: 200_000, account: {number: '999888777'}},
  ]);
});

describe('a refund that is granted after the payout has left', () => {
  async function overturnedLate() {
    const deal = await deliveredDeal(market, 'bank');
    const {buyer, seller, order} = deal;
    await seller.saveBankAccount();
    await market.advance(9 * DAY);
    const request = await buyer.requestReturn(order, {qty: 1});
    await takeReturnTo(market, {...deal, request}, 'rejected');
    await market.advance(2 * DAY);
    const ids = (await payoutsOf(seller)).map(({id}) => id);
    await operator.call(money.startTransfersRoute, {ids});
    await buyer.call(appealReturnRoute, {id: request.id, reason});
    await operator.call(decideDisputeRoute, {id: request.id, ruling: 'refund', reason});
    return {...deal, ids};
  }

  test("comes off the store's next one", async () => {
    const {buyer, seller, product, ids} = await overturnedLate();
    await operator.call(money.finishTransfersRoute, {ids, note});
    expect((await payoutsOf(seller))[0]).toMatchObject({
      amountVnd: -100_000,
      waitingFor: 'balance',
    });

    await market.delivered(buyer, seller, product, 3, {paymentMethod: 'bank'});
    await market.advance(11 * DAY);
    expect(await market.payOut(seller)).toMatchObject([{amountVnd: 200_000}]);
  });

  test('comes off that very payout if the bank did not make it', async () => {
    const {seller, ids} = await overturnedLate();
    await operator.call(money.failTransfersRoute, {ids, note});
    expect(await market.payOut(seller)).toMatchObject([{amountVnd: 100_000}]);
    expect(await seller.call(balanceRoute)).toMatchObject({payableVnd: 0, paidVnd: 100_000});
    await expectBooksToAgree(market);
  });
});

describe('a bank account', () => {
  test('is kept as banks write it', async () => {
    const buyer = await market.buyer();
    await buyer.saveBankAccount({number: '0011 0045.67', holder: 'Chủ xưởng  Đất Việt'});
    expect((await buyer.call(bankAccountRoute)).account).toEqual({
      bankBin: '970436',
      bankName: 'Vietcombank',
      number: '0011004567',
      holder: 'CHU XUONG DAT VIET',
    });
  });

  test.for([
    ['bankBin', '123456'],
    ['number', '12345'],
    ['number', '=1+1234567'],
    ['holder', '=HYPERLINK("x")'],
    ['holder', '陶器'],
  ])('is refused with a %s of %s', async ([field, value]) => {
    const buyer = await market.buyer();
    const {fields} = await changingNothing(market, () =>
      buyer.refusal(saveBankAccountRoute, {...bankAccount, [field]: value}),
    );
    expect(Object.keys(fields)).toEqual([field]);
  });

  test('can be at any bank of a list that names each once', async () => {
    const bins = (await market.guest.everyItem(banksRoute)).map(({bin}) => bin);
    expect([...new Set(bins)].filter(bin => /^\d{6}$/.test(bin))).toEqual(bins);
    expect((await market.guest.call(banksRoute, {q: 'ngoai thuong'})).items).toMatchObject([
      {shortName: 'Vietcombank'},
    ]);
  });
});
