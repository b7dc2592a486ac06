import {describe, expect, test} from 'vitest';
import {disputeRoute} from '../../models/disputes';
import {notificationsRoute} from '../../models/notifications';
import {confirmReceiptRoute} from '../../models/orders';
import {appealReturnRoute, requestReturnRoute, returnRoute} from '../../models/returns';
import {editProductRoute, editVariantRoute} from '../../models/sellerProducts';
import * as selling from '../../models/sellerReturns';
import {DAY, HOUR} from '../../models/time';
import {uploadRoute} from '../../models/uploads';
import {sql} from '../../server/platform/database';
import {changingNothing} from '../support/audits';
import type {Person} from '../support/Client';
import {acceptedDeal, claimedDeal, deliveredDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {atInstant} from '../support/moments';
import {lineOf, returnOf} from '../support/people';
import {collide, tally, times} from '../support/races';
import {takeReturnTo} from '../support/returnStages';
import {bankAccount, photoFile} from '../support/samples';

const market = await openMarket();

const upload = async (person: Person) =>
  (await person.call(uploadRoute, {file: await photoFile()})).url;
const statusOf = async (url: string) => (await fetch(url, {method: 'HEAD'})).status;

describe('the window', () => {
  test('is open at its last instant and shut at the next, even after confirming receipt', async () => {
    const {buyer, order} = await deliveredDeal(market);
    await buyer.call(confirmReceiptRoute, {id: order.id});
    await atInstant(market, order.deliveredAt, 10 * DAY, async () => {
      await market.server.runDueJobs();
      expect((await buyer.read(order)).actions).toEqual(['requestReturn']);
      expect((await buyer.requestReturn(order, {qty: 1})).status).toBe('requested');
    });
    await atInstant(market, order.deliveredAt, 10 * DAY + 1, async () => {
      expect((await buyer.read(order)).actions).toEqual([]);
      const {code} = await buyer.refusal(requestReturnRoute, returnOf(order, {qty: 1}));
      expect(code).toBe('return_window_ended');
    });
  });

  test("and the price are each line's own, as they were when it was ordered", async () => {
    const [buyer, seller] = [await market.member(), await market.seller()];
    const short = await seller.list({returnDays: 7});
    const long = await seller.list({returnDays: 14, memberPrice: 80_000});
    const [order] = (await buyer.checkOut([lineOf(short), lineOf(long, 2)])).orders;
    await market.deliver(seller, order);
    await seller.call(editProductRoute, {id: long.id, returnDays: 7});
    await seller.call(editVariantRoute, {id: long.variants[0].id, memberPrice: 90_000});
    await market.advance(8 * DAY);

    const both = returnOf(order, {items: [lineOf(long), lineOf(short)]});
    const {fields} = await buyer.refusal(requestReturnRoute, both);
    expect(Object.keys(fields)).toEqual(['items.1.qty']);
    expect((await buyer.requestReturn(order, {items: [lineOf(long, 2)]})).refundVnd).toBe(160_000);
  });

  test('does not open before delivery', async () => {
    const {buyer, order} = await acceptedDeal(market);
    expect((await buyer.refusal(requestReturnRoute, returnOf(order))).code).toBe('not_delivered');
  });
});

describe('the last returnable unit', () => {
  test('goes to one of two requests at once', async () => {
    const {buyer, order} = await claimedDeal(market);
    const ask = () => buyer.send(requestReturnRoute, returnOf(order, {qty: 1}));
    expect(tally(await collide(market, 'returns', [ask, ask]))).toEqual({
      ok: 1,
      too_many_to_return: 1,
    });
  });

  test('cannot be both asked for again and appealed', async () => {
    const deal = await claimedDeal(market);
    const {buyer, order} = deal;
    const {id} = await takeReturnTo(market, deal, 'rejected');
    const replies = await collide(market, 'returns', [
      () => buyer.send(requestReturnRoute, returnOf(order)),
      () => buyer.send(appealReturnRoute, {id, reason: 'Ấm nứt thật'}),
    ]);
    expect(tally(replies)).toEqual({ok: 1, already_returned: 1});
  });

  test('is not taken by a request that is sent twice', async () => {
    const {buyer, order} = await deliveredDeal(market);
    const ask = () => buyer.call(requestReturnRoute, returnOf(order, {qty: 1}), {key: 'once'});
    const [first, second] = await collide(market, 'returns', [ask, ask]);
    expect(second).toEqual(first);
    expect((await buyer.read(order)).items).toMatchObject([{claimedQty: 1}]);
  });
});

test('each bad part of a request is named, and nothing is lost', async () => {
  const {buyer, seller, order} = await deliveredDeal(market);
  const photos = await times(6, () => upload(buyer));
  const good = {photos: photos.slice(1)};
  const account = (wrong: object) => ({refundAccount: {...bankAccount, ...wrong}});
  const faults = [
    ['photos', {photos}],
    ['photos.1', {photos: [photos[0], await upload(seller)]}],
    ['photos.0', {photos: ['https://pictures.example/1.jpg']}],
    ['items', {items: []}],
    ['items.0.qty', {qty: 3}],
    ['items.0.qty', {qty: 0}],
    ['items.0.variantId', {items: [lineOf(await seller.list())]}],
    ['reason', {reason: ' '}],
    ['refundAccount', {refundAccount: null}],
    ['refundAccount.bankBin', account({bankBin: '123456'})],
    ['refundAccount.number', account({number: '12'})],
    ['refundAccount.holder', account({holder: '123'})],
  ] as const;

  for (const [field, wrong] of faults) {
    const {fields} = await changingNothing(market, () =>
      buyer.refusal(requestReturnRoute, returnOf(order, {...good, ...wrong})),
    );
    expect(Object.keys(fields)).toEqual([field]);
  }
  expect((await buyer.requestReturn(order, good)).photos).toHaveLength(5);
});

test("both sides' photos open only through the links that its three parties get", async () => {
  const deal = await deliveredDeal(market);
  const {buyer, seller, order} = deal;
  const request = await buyer.requestReturn(order, {photos: [await upload(buyer)]});
  const {id} = await takeReturnTo(market, {...deal, request}, 'arrived');
  const views = [
    await seller.call(selling.disputeReturnRoute, {
      id,
      reason: 'Vỡ',
      photos: [await upload(seller)],
    }),
    await buyer.call(returnRoute, {id}),
    await market.operator.call(disputeRoute, {id}),
  ];
  const links = views.flatMap(({photos, sellerPhotos}) => [...photos, ...sellerPhotos]);
  expect(await Promise.all(links.map(statusOf))).toEqual(Array(6).fill(200));

  const [[own], [, foreignSignature]] = links.map(link => link.split('?'));
  for (const link of [own, `${own}?size=small`, `${own}?${foreignSignature}`]) {
    expect(await statusOf(link)).toBe(404);
  }
  await market.advance(DAY);
  expect(await statusOf(links[0])).toBe(404);
});

test('the seller never sees the bank account', async () => {
  const deal = await claimedDeal(market);
  const {seller, order} = deal;
  const {id, refundAccount} = await takeReturnTo(market, deal, 'refunded');
  expect(refundAccount.number).toBe(bankAccount.number);
  expect((await market.operator.call(disputeRoute, {id})).refundAccount).toEqual(refundAccount);

  const seen = JSON.stringify([
    await seller.call(selling.sellerReturnRoute, {id}),
    await seller.call(selling.sellerReturnsRoute),
    await seller.call(notificationsRoute),
    await seller.read(order),
  ]);
  expect(seen).not.toMatch(/0011004567|Vietcombank|CHU TAI KHOAN/);
});

test('an upload that nothing uses is removed after 3 days, with its files', async () => {
  const {buyer, order} = await deliveredDeal(market);
  const [used, unused] = [await upload(buyer), await upload(buyer)];
  const {id} = await buyer.requestReturn(order, {qty: 1, photos: [used]});
  const name = `%${new URL(unused).pathname.split('/').at(-1)}%`;
  const countFiles = () => market.database.run(sql`SELECT FROM dev.files WHERE name LIKE ${name}`);

  await market.advance(3 * DAY - HOUR);
  expect(await countFiles()).toBe(2);
  await market.advance(2 * HOUR);
  expect(await countFiles()).toBe(0);
  expect(await statusOf((await buyer.call(returnRoute, {id})).photos[0])).toBe(200);
  const late = await buyer.refusal(requestReturnRoute, returnOf(order, {qty: 1, photos: [unused]}));
  expect(Object.keys(late.fields)).toEqual(['photos.0']);
});
