import {expect, test} from 'vitest';
import {paymentMethodsRoute, placeOrderRoute} from '../../models/checkout';
import {balanceRoute} from '../../models/earnings';
import {cancelOrderRoute, confirmReceiptRoute, declineOrderRoute} from '../../models/orders';
import * as shipping from '../../models/shipping';
import {DAY, HOUR} from '../../models/time';
import {carrierWebhookRoute} from '../../models/webhooks';
import {balanceOf} from '../../server/records/ledger';
import {changingNothing} from '../support/audits';
import {acceptedDeal, codesOf} from '../support/deals';
import {openMarket} from '../support/market';
import {ago, atInstant} from '../support/moments';
import {Partner} from '../support/Partner';
import {lineOf} from '../support/people';
import {collide, times} from '../support/races';

const market = await openMarket();
const {reportParcel} = market;

test('an order goes from accepted to completed, and cannot be declined once picked up', async () => {
  const {buyer, seller, order} = await acceptedDeal(market);
  const {id, trackingCode} = order;
  expect(await seller.call(shipping.handOverRoute, {id})).toMatchObject({
    status: 'confirmed',
    trackingCode,
  });
  await reportParcel(order, 'picked_up');
  expect((await buyer.read(order)).status).toBe('shipped');
  await seller.refusal(declineOrderRoute, {id, reason: 'Hết men'});
  await buyer.refusal(confirmReceiptRoute, {id});

  await reportParcel(order, 'delivered');
  expect(await buyer.read(order)).toMatchObject({status: 'delivered', paymentStatus: 'paid'});
  expect((await buyer.call(confirmReceiptRoute, {id})).status).toBe('completed');
});

test('events that come twice, late and out of order are sorted, and it stays delivered', async () => {
  const {buyer, order} = await acceptedDeal(market);
  await market.advance(DAY);
  const deliveredAt = ago(market, HOUR);
  const deliver = () => reportParcel(order, 'delivered', {at: deliveredAt});
  await collide(market, 'carrier_events', [deliver, deliver]);
  const inTransit = {eventId: 'e-2', at: ago(market, 3 * HOUR)};
  await reportParcel(order, 'in_transit', inTransit);
  await changingNothing(market, () => reportParcel(order, 'in_transit', inTransit));
  await reportParcel(order, 'picked_up', {at: ago(market, 5 * HOUR)});
  await reportParcel(order, 'delivered');

  const shown = await buyer.read(order);
  expect(shown).toMatchObject({status: 'delivered', deliveredAt});
  expect(codesOf(shown)).toEqual(['placed', 'accepted', 'picked_up', 'in_transit', 'delivered']);
  expect(await market.casesOf(order)).toEqual([]);
});

test('a failed attempt changes nothing but the timeline', async () => {
  const {buyer, order} = await acceptedDeal(market, 'bank');
  await reportParcel(order, 'out_for_delivery');
  await reportParcel(order, 'delivery_failed', {note: 'Không gọi được'});
  const shown = await buyer.read(order);
  expect(shown).toMatchObject({status: 'shipped', refunds: []});
  expect(shown.events.at(-1)).toMatchObject({code: 'delivery_failed', note: 'Không gọi được'});
});

test("events keep their own order when the carrier's clock is ahead", async () => {
  const {buyer, order} = await acceptedDeal(market);
  const at = ago(market, -2 * HOUR);
  await reportParcel(order, 'delivered', {at});
  await reportParcel(order, 'in_transit', {at: ago(market, -HOUR)});
  const shown = await buyer.read(order);
  expect(codesOf(shown).slice(-2)).toEqual(['in_transit', 'delivered']);
  expect(shown.deliveredAt).toBe(at);
});

test('a delivery counts whatever its note holds, and as of now if it is dated tomorrow', async () => {
  const {buyer, order} = await acceptedDeal(market);
  const event = {eventId: 'e-1', code: 'delivered', at: ago(market, -DAY)} as const;
  const carrier = new Partner(market);
  const unknown = await carrier.refusal(carrierWebhookRoute, {...event, trackingCode: 'VN0'});
  expect(unknown.status).toBe(404);

  const note = `Đã ký\u0000nhận ${'📦'.repeat(400)}`;
  await carrier.call(carrierWebhookRoute, {...event, trackingCode: order.trackingCode, note});
  const {deliveredAt, serverTime, events} = await buyer.read(order);
  expect(Date.parse(deliveredAt)).toBeLessThanOrEqual(Date.parse(serverTime));
  expect(events.at(-1).note).toMatch(/^Đã ký nhận (📦)+$/u);
});

test('a quiet parcel is asked about, and its cash too', async () => {
  const {buyer, seller, order} = await acceptedDeal(market);
  await reportParcel(order, 'delivered', {loseWebhook: true});
  await market.advance(7 * HOUR);
  expect((await buyer.read(order)).status).toBe('delivered');

  await reportParcel(order, 'cod_remitted', {loseWebhook: true});
  await market.advance(10 * DAY);
  expect((await seller.call(balanceRoute)).payableVnd).toBe(200_000);
});

test('an order completes by itself when its longest window ends', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  const products = [await seller.list({returnDays: 7}), await seller.list({returnDays: 14})];
  const [order] = (await buyer.checkOut(products.map(product => lineOf(product)))).orders;
  await market.deliver(seller, order);
  const {deliveredAt} = await buyer.read(order);

  await atInstant(market, deliveredAt, 14 * DAY, market.server.runDueJobs);
  expect((await buyer.read(order)).status).toBe('delivered');
  await atInstant(market, deliveredAt, 14 * DAY + 1, market.server.runDueJobs);
  expect((await buyer.read(order)).status).toBe('completed');
});

test.for([
  [true, 5],
  [false, 3],
] as const)('a parcel that is sent back is refunded; restock: %s', async ([restock, stock]) => {
  const {buyer, seller, product, order} = await acceptedDeal(market, 'bank');
  await reportParcel(order, 'returned_to_sender');
  expect(await buyer.read(order)).toMatchObject({
    status: 'cancelled',
    refunds: [{amountVnd: 230_000}],
  });
  expect(await balanceOf(market.database, ['operator', order.id])).toBe(-30_000);
  expect(await seller.stockOf(product)).toBe(3);

  await seller.call(shipping.restockOrderRoute, {id: order.id, restock});
  await seller.refusal(shipping.restockOrderRoute, {id: order.id, restock: true});
  expect(await seller.stockOf(product)).toBe(stock);
});

test('after two refused parcels in 90 days a buyer must pay in advance', async () => {
  const {buyer, seller, product, order} = await acceptedDeal(market);
  await reportParcel(order, 'returned_to_sender', {at: ago(market, 89 * DAY)});
  const byCod = await buyer.checkoutOf([lineOf(product)]);
  await reportParcel(await seller.accept(await buyer.order(product)), 'returned_to_sender');

  expect((await buyer.call(paymentMethodsRoute)).methods).toEqual(['bank', 'ewallet']);
  expect((await buyer.refusal(placeOrderRoute, byCod)).code).toBe('must_prepay');
  await market.advance(DAY);
  expect((await buyer.call(placeOrderRoute, byCod)).orders).toHaveLength(1);
});

test.for([
  ['bank', [{amountVnd: 230_000}]],
  ['cod', []],
] as const)('a lost %s parcel pays the store from a claim', async ([method, refunds]) => {
  const {buyer, seller, product, order} = await acceptedDeal(market, method);
  await reportParcel(order, 'lost');
  expect(await buyer.read(order)).toMatchObject({status: 'cancelled', refunds});
  expect(await seller.call(balanceRoute)).toMatchObject({heldVnd: 0, payableVnd: 200_000});
  expect(await seller.stockOf(product)).toBe(3);
  expect(await market.casesOf(order)).toMatchObject([{detail: 'lost', amountVnd: 200_000}]);
});

test('fifty orders are accepted and handed over at once, and one that is gone stops none', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  const checkout = await buyer.checkoutOf([lineOf(await seller.list({stock: 51}))]);
  const placed = await times(51, () => buyer.call(placeOrderRoute, checkout));
  const [extra, ...ids] = placed.map(({orders}) => orders[0].id);
  const tooMany = await seller.refusal(shipping.acceptOrdersRoute, {ids: [extra, ...ids]});
  expect(Object.keys(tooMany.fields)).toEqual(['ids']);
  await buyer.call(cancelOrderRoute, {id: ids[7]});

  const twice = await times(2, () => seller.call(shipping.acceptOrdersRoute, {ids}));
  const accepted = twice.flatMap(({done}) => done.map(({id}) => id));
  expect(accepted.sort()).toEqual(ids.toSpliced(7, 1).sort());

  const {done, refused} = await seller.call(shipping.handOverOrdersRoute, {ids});
  expect(refused).toMatchObject([{id: ids[7], code: 'order_moved_on'}]);
  expect(new Set(done.map(({trackingCode}) => trackingCode)).size).toBe(49);
});
