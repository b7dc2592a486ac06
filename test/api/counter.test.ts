import {expect, test} from 'vitest';
import {demoPriceList} from '../../dev/demo/seedPriceList';
import {quoteRoute} from '../../models/checkout';
import {declineOrderRoute} from '../../models/orders';
import {priceListRoute, savePriceListRoute} from '../../models/priceList';
import {returnRoute} from '../../models/returns';
import {approveReturnRoute, receiveReturnRoute} from '../../models/sellerReturns';
import {correctTrackingCodeRoute} from '../../models/operatorShipping';
import * as shipping from '../../models/shipping';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {sql} from '../../server/platform/database';
import {balanceOf} from '../../server/records/ledger';
import {
  byHand,
  connectCarrier,
  handedInDeal,
  handIn,
  newTrackingCode,
  setPriceList,
} from '../support/counter';
import {acceptedDeal, codesOf, placedDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {takeDown} from '../support/outages';
import {lineOf} from '../support/people';
import {fetchPrinted} from '../support/printer';
import {collide, tally} from '../support/races';

const market = await openMarket({unconnected: true});
const {operator} = market;

async function approvedReturn() {
  const deal = await handedInDeal(market);
  await byHand(market, deal.order, 'delivered');
  const {id} = await deal.buyer.requestReturn(deal.order, {qty: 1});
  await deal.seller.call(approveReturnRoute, {id});
  return {...deal, id, read: () => deal.buyer.call(returnRoute, {id})};
}

test('with no list shipping is unavailable, and a saved list quotes at once', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  const basket = {addressId: buyer.address.id, items: [lineOf(await seller.list())]};
  expect(await operator.call(priceListRoute)).toEqual({carrierConnected: false, saved: null});
  const refusal = await buyer.refusal(quoteRoute, basket, {language: 'en'});
  expect(refusal.message).toBe('Shipping unavailable for this address');

  await setPriceList(market, {provinces: {79: 'not_served'}});
  expect((await buyer.refusal(quoteRoute, basket)).code).toBe('shipping_unavailable');
  await setPriceList(market);
  expect(await buyer.call(quoteRoute, basket)).toMatchObject({
    shippingFee: 30_000,
    stores: [{deliveryDays: {least: 3, most: 5}}],
  });
});

test('of two operators who edited one list, the later is refused', async () => {
  const {version} = (await setPriceList(market)).saved;
  const save = () => operator.send(savePriceListRoute, {list: demoPriceList, version});
  expect(tally(await collide(market, 'price_list', [save, save]))).toEqual({
    ok: 1,
    price_list_changed: 1,
  });
});

test('an order keeps its fee and can be sent after the list stops serving it', async () => {
  const {seller, order} = await placedDeal(market);
  await setPriceList(market, {provinces: {79: 'not_served'}});
  expect(await handIn(seller, order)).toMatchObject({shippingFee: 30_000, status: 'confirmed'});
  await setPriceList(market);
});

test('a label waits for no code, and a code can be corrected until the carrier confirms it', async () => {
  const {seller, buyer, order} = await acceptedDeal(market);
  const {id} = order;
  const label = async () =>
    (await fetchPrinted((await seller.call(shipping.labelLinkRoute, {ids: [id]})).url))[0];
  const give = (trackingCode: string) => seller.send(shipping.handInOrderRoute, {id, trackingCode});
  expect(order).toMatchObject({atCounter: true, trackingCode: null});
  expect((await label()).text).toContain('GỬI TẠI QUẦY');
  expect((await seller.refusal(shipping.handOverRoute, {id})).code).toBe('tracking_code_needed');

  await give('eb 555 000 vn');
  await give('EB555001VN');
  await give('EB555001VN');
  expect((await label()).barcode).toBe('EB555001VN');
  expect(codesOf(await buyer.read(order))).toEqual([
    'placed',
    'accepted',
    'handed_over',
    'code_corrected',
  ]);
  expect((await byHand(market, {trackingCode: 'EB555000VN'}, 'delivered')).status).toBe(400);

  await byHand(market, {trackingCode: 'eb555001vn'}, 'delivery_failed');
  expect((await give('EB555002VN')).body.code).toBe('tracking_code_fixed');
});

test('two parcels that race for one code do not share it', async () => {
  const trackingCode = newTrackingCode();
  const deals = [await acceptedDeal(market), await acceptedDeal(market)];
  const calls = deals.map(
    ({seller, order: {id}}) =>
      () =>
        seller.send(shipping.handInOrderRoute, {id, trackingCode}),
  );
  const [won, lost] = await collide(market, 'shipments', calls);
  expect(won.body.trackingCode).toBe(trackingCode);
  expect(lost.body.fields).toEqual({trackingCode: 'Mã này đã thuộc về một kiện hàng khác'});
});

test('a parcel with no code is cancelled, and one that no sheet has named goes to an operator', async () => {
  const unsent = await acceptedDeal(market);
  const [late, invented] = [await handedInDeal(market), await handedInDeal(market)];
  await market.advance(5 * DAY + MINUTE);
  expect(await unsent.buyer.read(unsent.order)).toMatchObject({status: 'cancelled'});
  expect(await market.casesOf(unsent.order)).toEqual([]);
  expect(codesOf(await late.seller.read(late.order)).at(-1)).toBe('not_scanned');
  expect(await market.casesOf(late.order)).toMatchObject([{kind: 'unscanned_parcel'}]);

  const corrected = await late.seller.call(shipping.handInOrderRoute, {
    id: late.order.id,
    trackingCode: newTrackingCode(),
  });
  await byHand(market, corrected, 'in_transit');
  expect(await late.buyer.read(late.order)).toMatchObject({status: 'shipped'});
  expect(await market.casesOf(late.order)).toEqual([]);

  await market.resolve((await market.casesOf(invented.order))[0], 'noted');
  await market.advance(5 * DAY + MINUTE);
  await market.resolve((await market.casesOf(invented.order))[0], 'not_picked_up');
  await market.advance(MINUTE);
  expect(await invented.buyer.read(invented.order)).toMatchObject({status: 'cancelled'});
  expect(await invented.seller.stockOf(invented.product)).toBe(5);
  expect(await market.casesOf(invented.order)).toEqual([]);
});

test('declining a parcel that was handed in asks an operator to call it back', async () => {
  const {seller, order} = await handedInDeal(market);
  await seller.call(declineOrderRoute, {id: order.id, reason: 'Gửi nhầm hàng'});
  await market.advance(MINUTE);
  expect(await market.casesOf(order)).toMatchObject([{detail: 'not_cancelled'}]);
});

test('a buyer sends a return from the counter, and its postage is booked at the list price', async () => {
  const {buyer, seller, order, id, read} = await approvedReturn();
  expect((await read()).counter).toMatchObject({takesCode: true, sendTo: {provinceCode: '01'}});
  await buyer.call(shipping.handInReturnRoute, {id, trackingCode: newTrackingCode()});
  const sent = await buyer.call(shipping.handInReturnRoute, {id, trackingCode: newTrackingCode()});
  expect(sent).toMatchObject({stage: 'on_its_way', actions: []});

  // The factory has it before any sheet says so.
  await seller.call(receiveReturnRoute, {id, restock: true});
  await market.advance(MINUTE);
  await byHand(market, sent, 'delivered');
  expect(await read()).toMatchObject({stage: 'refund_due', counter: {takesCode: false}});
  expect(await balanceOf(market.database, ['shipping', id])).toBe(30_000);
  expect(await market.casesOf(order)).toEqual([]);
});

test('an operator corrects the code of a return', async () => {
  const {buyer, id, read} = await approvedReturn();
  const [mistyped, trackingCode] = [newTrackingCode(), newTrackingCode()];
  await buyer.call(shipping.handInReturnRoute, {id, trackingCode: mistyped});
  await market.operator.call(correctTrackingCodeRoute, {mistyped, trackingCode, note: 'Đã tra'});
  expect(await read()).toMatchObject({stage: 'on_its_way', trackingCode});
});

test('a return with no code lapses, and one that is never confirmed goes to an operator', async () => {
  const [kept, sent] = [await approvedReturn(), await approvedReturn()];
  await sent.buyer.call(shipping.handInReturnRoute, {id: sent.id, trackingCode: newTrackingCode()});
  await market.advance(10 * DAY + MINUTE);
  expect([(await kept.read()).stage, (await sent.read()).stage]).toEqual([
    'closed',
    'parcel_disputed',
  ]);
  const late = {id: kept.id, trackingCode: newTrackingCode()};
  expect((await kept.buyer.refusal(shipping.handInReturnRoute, late)).code).toBe('return_moved_on');
});

test('a carrier that is connected later books new orders and leaves counter parcels alone', async () => {
  const [packed, onTheRoad] = [await acceptedDeal(market), await handedInDeal(market)];
  const [pending, goingBack] = [await placedDeal(market), await approvedReturn()];
  connectCarrier(market);
  await market.advance(7 * HOUR);
  await packed.seller.call(shipping.labelLinkRoute, {ids: [packed.order.id]});
  expect(await market.database.rows(sql`TABLE dev.parcels`)).toEqual([]);

  await packed.seller.call(shipping.handInOrderRoute, {
    id: packed.order.id,
    trackingCode: newTrackingCode(),
  });
  await byHand(market, onTheRoad.order, 'delivered');
  expect(await onTheRoad.buyer.read(onTheRoad.order)).toMatchObject({status: 'delivered'});
  expect(await goingBack.read()).toMatchObject({trackingCode: null, counter: {takesCode: true}});

  const {id, atCounter, trackingCode} = await pending.seller.accept(pending.order);
  expect([atCounter, trackingCode]).toEqual([false, expect.stringMatching(/^VN/)]);
  const own = {id, trackingCode: newTrackingCode()};
  expect((await pending.seller.refusal(shipping.handInOrderRoute, own)).code).toBe(
    'tracking_code_fixed',
  );
});

test('when the carrier is taken away, booked parcels wait for a sheet and the rest go from the counter', async () => {
  const disconnect = connectCarrier(market);
  const [booked, unbooked] = [await acceptedDeal(market), await placedDeal(market)];
  takeDown(market, 'carrier');
  await unbooked.seller.accept(unbooked.order);
  disconnect();
  await market.advance(2 * MINUTE);
  expect(await unbooked.seller.read(unbooked.order)).toMatchObject({atCounter: true});

  await market.advance(5 * DAY + MINUTE);
  expect(await market.casesOf(booked.order)).toMatchObject([{kind: 'unscanned_parcel'}]);
  await byHand(market, booked.order, 'delivered');
  expect(await booked.buyer.read(booked.order)).toMatchObject({status: 'delivered'});
});
