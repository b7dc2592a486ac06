import {describe, expect, test} from 'vitest';
import {decideDisputeRoute, disputeRoute, disputesRoute} from '../../models/disputes';
import {balanceRoute, earningsRoute} from '../../models/earnings';
import {notificationsRoute} from '../../models/notifications';
import {auditLogRoute} from '../../models/operator';
import {failTransfersRoute, startTransfersRoute} from '../../models/operatorMoney';
import {confirmReceiptRoute} from '../../models/orders';
import {requestReturnRoute, returnRoute, withdrawReturnRoute} from '../../models/returns';
import {receiveReturnRoute, returnRatesRoute} from '../../models/sellerReturns';
import {DAY, HOUR} from '../../models/time';
import {balanceOf} from '../../server/records/ledger';
import {claimedDeal, codesOf, deliveredDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {returnOf} from '../support/people';
import {takeReturnTo} from '../support/returnStages';
import {bankAccount} from '../support/samples';

const market = await openMarket();
const {operator, reportParcel} = market;
const reason = 'Ảnh cho thấy vết nứt';

test('a COD order is returned in two parts, and its shipping is not refunded', async () => {
  const deal = await claimedDeal(market);
  const {buyer, seller, product, order} = deal;
  expect(await takeReturnTo(market, deal, 'refunded')).toMatchObject({
    status: 'refunded',
    refunds: [{amountVnd: 100_000, status: 'paid'}],
  });
  expect(await buyer.read(order)).toMatchObject({
    status: 'returned',
    paymentStatus: 'paid',
    items: [{qty: 2, returnedQty: 1}],
  });
  expect(await balanceOf(market.database, ['operator', deal.request.id])).toBe(-30_000);

  const request = await buyer.requestReturn(order, {qty: 1, reasonCode: 'damaged'});
  await takeReturnTo(market, {...deal, request}, 'arrived');
  expect((await buyer.read(order)).status).toBe('returning');
  await seller.call(receiveReturnRoute, {id: request.id, restock: false});
  await market.advance(DAY);
  await market.payOut(buyer);
  expect(await buyer.read(order)).toMatchObject({status: 'returned', paymentStatus: 'refunded'});
  await buyer.refusal(requestReturnRoute, returnOf(order, {qty: 1}));
  expect(await seller.stockOf(product)).toBe(4);

  await reportParcel(order, 'cod_remitted');
  await market.advance(11 * DAY);
  expect(await seller.call(balanceRoute)).toMatchObject({heldVnd: 0, payableVnd: 0});
  expect((await seller.call(returnRatesRoute)).items).toMatchObject([
    {sold: 2, returned: 2, reasons: [{code: 'damaged'}, {code: 'other'}]},
  ]);
});

test('a wallet is refunded by itself, and the store gets the rest', async () => {
  const deal = await claimedDeal(market, 'ewallet');
  await takeReturnTo(market, deal, 'refund_due');
  await market.advance(9 * DAY);
  expect((await deal.buyer.read(deal.order)).status).toBe('returned');
  expect(await deal.seller.call(balanceRoute)).toMatchObject({heldVnd: 100_000, payableVnd: 0});
  await market.advance(2 * DAY);
  expect(await deal.seller.call(balanceRoute)).toMatchObject({heldVnd: 0, payableVnd: 100_000});
});

test('an open return holds the payout and the completion, until it ends', async () => {
  const {buyer, seller, order, request} = await claimedDeal(market, 'bank');
  await market.advance(20 * DAY);
  expect((await buyer.read(order)).status).toBe('delivered');
  expect((await seller.call(earningsRoute)).items).toMatchObject([{heldFor: 'open_return'}]);

  expect((await buyer.call(withdrawReturnRoute, {id: request.id})).status).toBe('rejected');
  expect((await buyer.read(order)).status).toBe('completed');
  expect((await seller.call(balanceRoute)).payableVnd).toBe(200_000);
});

test('a withdrawn return gives the order its status and its units back', async () => {
  const deal = await deliveredDeal(market);
  const {buyer, order} = deal;
  await buyer.call(confirmReceiptRoute, {id: order.id});
  const request = await buyer.requestReturn(order);
  await takeReturnTo(market, {...deal, request}, 'to_send');
  await buyer.call(withdrawReturnRoute, {id: request.id});
  expect(await buyer.read(order)).toMatchObject({status: 'completed', items: [{claimedQty: 0}]});
});

test('an order with two returns is returning until both have ended', async () => {
  const deal = await claimedDeal(market);
  const {buyer, order} = deal;
  const request = await buyer.requestReturn(order, {qty: 1});
  await takeReturnTo(market, {...deal, request}, 'to_send');
  await takeReturnTo(market, deal, 'refunded');
  expect((await buyer.read(order)).status).toBe('returning');
  await buyer.call(withdrawReturnRoute, {id: request.id});
  expect((await buyer.read(order)).status).toBe('returned');
});

test.for([
  {account: 'that was never saved', saved: [], told: 1, held: true},
  {account: 'other than the saved one', saved: ['999888777'], told: 1, held: true},
  {account: 'that is the saved one', saved: [bankAccount.number], told: 0, held: false},
  {
    account: 'saved a moment ago in place of another',
    saved: ['999888777', bankAccount.number],
    told: 0,
    held: true,
  },
])('a refund to a typed account $account: held for a day is $held', async ({saved, told, held}) => {
  const deal = await deliveredDeal(market);
  const {buyer, order} = deal;
  for (const number of saved) {
    await buyer.saveBankAccount({number});
  }
  const request = await buyer.requestReturn(order);
  const notices = await buyer.everyItem(notificationsRoute);
  expect(notices.filter(({kind}) => kind === 'refund_account_given')).toHaveLength(told);

  const {refunds} = await takeReturnTo(market, {...deal, request}, 'refund_due');
  if (held) {
    await market.advance(23 * HOUR);
    await operator.refusal(startTransfersRoute, {ids: [refunds[0].id]});
    await market.advance(HOUR);
  }
  expect(await market.payOut(buyer)).toMatchObject([{account: {number: bankAccount.number}}]);
});

test('a refund that fails no longer shows the wrong account, and waits for a saved one', async () => {
  const deal = await claimedDeal(market);
  const {id, refunds} = await takeReturnTo(market, deal, 'refund_due');
  const ids = [refunds[0].id];
  await market.advance(DAY);
  await operator.call(startTransfersRoute, {ids});
  await operator.call(failTransfersRoute, {ids, note: 'Sai số tài khoản'});
  expect(await deal.buyer.call(returnRoute, {id})).toMatchObject({
    refundAccount: null,
    refunds: [{waitingFor: 'account'}],
  });

  await deal.buyer.saveBankAccount({number: '999888777'});
  expect(await market.payOut(deal.buyer)).toMatchObject([{account: {number: '999888777'}}]);
  expect((await deal.buyer.call(returnRoute, {id})).status).toBe('refunded');
});

test('an operator can refund a part with nothing sent back, never more than was asked', async () => {
  const deal = await claimedDeal(market, 'bank');
  const {id} = await takeReturnTo(market, deal, 'with_operator');
  expect((await operator.everyItem(disputesRoute)).at(-1).id).toBe(id);
  const decision = {id, ruling: 'refund', reason} as const;
  const {fields} = await operator.refusal(decideDisputeRoute, {...decision, amountVnd: 100_001});
  expect(Object.keys(fields)).toEqual(['amountVnd']);

  expect(await operator.call(decideDisputeRoute, {...decision, amountVnd: 40_000})).toMatchObject({
    trackingCode: null,
    refunds: [{amountVnd: 40_000}],
  });
  expect((await operator.call(auditLogRoute)).items[0]).toMatchObject({
    action: 'ruled_refund',
    note: reason,
  });
  await market.advance(11 * DAY);
  expect((await deal.seller.call(balanceRoute)).payableVnd).toBe(160_000);
  expect(await deal.seller.stockOf(deal.product)).toBe(3);
});

describe('on the way back', () => {
  test('a pickup whose webhook was lost keeps the return from lapsing', async () => {
    const deal = await claimedDeal(market);
    const request = await takeReturnTo(market, deal, 'to_send');
    await market.advance(7 * DAY - HOUR);
    await reportParcel(request, 'picked_up', {loseWebhook: true});
    await market.advance(2 * HOUR);
    expect((await deal.buyer.call(returnRoute, {id: request.id})).stage).toBe('on_its_way');
  });

  test("a lost parcel is the carrier's to pay for, and its payment closes the claim", async () => {
    const deal = await claimedDeal(market, 'bank');
    const {buyer, seller, order} = deal;
    const request = await takeReturnTo(market, deal, 'on_its_way');
    await reportParcel(request, 'lost');
    await market.advance(11 * DAY);
    expect((await buyer.read(order)).refunds).toMatchObject([{amountVnd: 100_000}]);
    expect((await seller.call(balanceRoute)).payableVnd).toBe(200_000);
    expect(await market.casesOf(order)).toMatchObject([{detail: 'lost', amountVnd: 100_000}]);

    await reportParcel(request, 'cod_remitted', {amount: 100_000});
    expect(await market.casesOf(order)).toEqual([]);
  });

  test('a store does not pay for a parcel that vanished with the carrier', async () => {
    const deal = await claimedDeal(market, 'bank');
    const request = await takeReturnTo(market, deal, 'on_its_way');
    await market.advance(11 * DAY);
    await operator.call(decideDisputeRoute, {id: request.id, ruling: 'refund', reason});
    await reportParcel(request, 'lost');
    expect((await deal.seller.call(balanceRoute)).payableVnd).toBe(200_000);
    expect(await market.casesOf(deal.order)).toMatchObject([{detail: 'lost', amountVnd: 100_000}]);
  });

  test('the operator sees that a late parcel has arrived after all', async () => {
    const request = await takeReturnTo(market, await claimedDeal(market), 'on_its_way');
    await market.advance(11 * DAY);
    await reportParcel(request, 'delivered');
    const dispute = await operator.call(disputeRoute, {id: request.id});
    expect(codesOf(dispute).slice(-2)).toEqual(['undelivered', 'arrived']);
  });

  test('a late step needs no operator, even when the return was turned down', async () => {
    const deal = await claimedDeal(market, 'bank');
    const request = await takeReturnTo(market, deal, 'parcel_disputed');
    await operator.call(decideDisputeRoute, {id: request.id, ruling: 'reject', reason});
    await reportParcel(request, 'in_transit');
    expect(await market.casesOf(deal.order)).toEqual([]);
  });

  test('a parcel that moves after withdrawal, or is lost after receipt, goes to an operator', async () => {
    const [withdrawn, received] = [await claimedDeal(market), await claimedDeal(market)];
    const unsent = await takeReturnTo(market, withdrawn, 'to_send');
    await withdrawn.buyer.call(withdrawReturnRoute, {id: unsent.id});
    await reportParcel(unsent, 'picked_up');
    expect(await market.casesOf(withdrawn.order)).toMatchObject([{detail: 'picked_up'}]);

    const sent = await takeReturnTo(market, received, 'on_its_way');
    await received.seller.call(receiveReturnRoute, {id: sent.id, restock: false});
    await reportParcel(sent, 'lost');
    expect(await market.casesOf(received.order)).toMatchObject([
      {kind: 'contradicting_event', detail: 'lost'},
    ]);
  });
});
