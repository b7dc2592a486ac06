import {expect, test} from 'vitest';
import {addListings} from '../../dev/listings/loadListings';
import * as ads from '../../models/ads';
import {suspendStoreRoute} from '../../models/operator';
import {cancelOrderRoute} from '../../models/orders';
import {productsRoute} from '../../models/products';
import {deleteProductRoute} from '../../models/sellerProducts';
import {addDays, DAY, HOUR, later, startOfVietnamDay, vietnamDay} from '../../models/time';
import {sql} from '../../server/platform/database';
import {adFor, type AdTerms, advertised} from '../support/ads';
import type {Args} from '../support/Client';
import {openMarket} from '../support/market';
import {atInstant} from '../support/moments';
import {times} from '../support/races';

const market = await openMarket();
const {guest} = market;
const nextMidnight = () => startOfVietnamDay(later(market.standIns.clock.now(), DAY));

async function startAd(title: string, terms?: AdTerms) {
  const seller = await market.seller();
  const product = await seller.list({title});
  const {id} = await advertised(market, seller, product, terms);
  return {seller, product, id, read: () => seller.call(ads.campaignRoute, {id})};
}

async function shownFor(query: Args<typeof ads.adsRoute>) {
  return (await guest.call(ads.adsRoute, query)).ads.map(({id}) => id);
}

function setViews(id: string, views: number) {
  return market.database.run(sql`UPDATE ad_campaigns SET views = ${views} WHERE id = ${id}`);
}

test('a draft is edited, started and ended, and only shows in between', async () => {
  const {seller, product, id} = await startAd('Nồi đất', {status: 'draft'});
  const listed = await guest.call(productsRoute);
  const edit = {id, ...adFor(market, product, {copy: 'Kho cá rất ngon'})};
  expect(await shownFor({q: 'nồi'})).toEqual([]);
  expect(await seller.call(ads.editCampaignRoute, edit)).toMatchObject({...edit, feeVnd: 0});
  expect(await shownFor({})).toEqual([id]);
  expect(await guest.call(productsRoute)).toEqual(listed);
  expect(await seller.refusal(ads.editCampaignRoute, edit)).toMatchObject({code: 'ad_started'});
  expect(await seller.refusal(ads.deleteCampaignRoute, {id})).toMatchObject({code: 'ad_started'});
  await seller.call(ads.endCampaignRoute, {id});
  expect(await shownFor({q: 'nồi'})).toEqual([]);
  expect((await seller.call(ads.campaignsRoute, {status: 'ended'})).items).toMatchObject([{id}]);
});

test('what cannot run is refused beside its field', async () => {
  const {seller, product} = await startAd('Chum sành');
  const {startsAt} = adFor(market, product);
  for (const [field, terms] of [
    ['budgetVnd', {budgetVnd: 49_999}],
    ['endsAt', {endsAt: addDays(startsAt, -1)}],
    ['endsAt', {endsAt: addDays(startsAt, 90)}],
    ['endsAt', {startsAt: '2020-01-01', endsAt: '2020-01-02'}],
    ['productId', {}],
    ['productId', {productId: (await seller.list({stock: 0})).id}],
    ['productId', {productId: (await seller.list({status: 'draft'})).id}],
  ] as const) {
    const {fields} = await seller.refusal(ads.createCampaignRoute, adFor(market, product, terms));
    expect(Object.keys(fields), JSON.stringify(terms)).toEqual([field]);
  }
  const twice = adFor(market, await seller.list());
  await times(3, () => seller.send(ads.createCampaignRoute, twice));
  expect((await seller.call(ads.campaignsRoute)).items).toHaveLength(2);
});

test("an ad must match a search's words and filters", async () => {
  const {id} = await startAd('Bát men rạn');
  const suits = {
    q: 'bat men',
    category: 'crafts',
    province: '01',
    minPrice: 100_000,
    maxPrice: 100_000,
  };
  expect(await shownFor(suits)).toEqual([id]);
  for (const miss of [
    {q: 'giày'},
    {q: '???'},
    {category: 'food'},
    {province: '79'},
    {minPrice: 100_001},
    {minPrice: 0, maxPrice: 99_999},
  ]) {
    expect(await shownFor({...suits, ...miss}), JSON.stringify(miss)).toEqual([]);
  }
});

test.for([
  ['sold_out', 'Lọ hoa', async ({product}) => (await market.buyer()).order(product, 5)],
  ['off_sale', 'Đèn gốm', ({seller, product}) => seller.call(deleteProductRoute, {id: product.id})],
  [
    'suspended',
    'Tượng đá',
    ({seller}) =>
      market.operator.call(suspendStoreRoute, {id: seller.store.id, reason: 'Hàng giả'}),
  ],
] as const)('an ad stops at once for %s', async ([stoppedFor, q, stop]) => {
  const ad = await startAd(q);
  expect(await shownFor({q})).toEqual([ad.id]);
  await stop(ad);
  expect(await shownFor({q})).toEqual([]);
  expect(await ad.read()).toMatchObject({stoppedFor});
});

test('an ad runs from the first instant of its first day in Vietnam to the last of its last', async () => {
  const start = nextMidnight();
  const {id, read} = await startAd('Khay tre', {
    startsAt: vietnamDay(start),
    endsAt: vietnamDay(start),
  });
  const at = (ms: number) =>
    atInstant(market, start, ms, async () => [await shownFor({q: 'khay'}), (await read()).status]);
  expect(await at(-1)).toEqual([[], 'running']);
  expect(await at(0)).toEqual([[id], 'running']);
  expect(await at(DAY - 1)).toEqual([[id], 'running']);
  expect(await at(DAY)).toEqual([[], 'ended']);
});

test('a budget is released evenly over its days', async () => {
  const start = nextMidnight();
  const days = {startsAt: vietnamDay(start), endsAt: addDays(vietnamDay(start), 9)};
  const {id, read} = await startAd('Rổ mây', days);
  const at = (ms: number) => atInstant(market, start, ms, () => shownFor({q: 'rổ'}));
  await setViews(id, 100);
  expect(await at(22 * HOUR)).toEqual([]);
  expect(await at(DAY)).toEqual([id]);
  await setViews(id, 1000);
  expect(await at(10 * DAY - 1)).toEqual([]);
  expect(await atInstant(market, start, 10 * DAY - 1, read)).toMatchObject({stoppedFor: 'used_up'});
});

test('neither a bigger budget nor more ads buys a bigger share', async () => {
  const small = await startAd('Quạt giấy');
  const {seller} = await startAd('Quạt nan', {budgetVnd: 1_000_000_000});
  for (const title of ['Quạt lụa', 'Quạt mo', 'Quạt cói']) {
    await advertised(market, seller, await seller.list({title}), {budgetVnd: 1_000_000_000});
  }
  async function expectHalfOfFirstSlots() {
    const draws = await times(200, () => guest.call(ads.adsRoute, {q: 'quạt'}));
    const big = draws.flatMap(draw => draw.ads).filter(ad => ad.id !== small.id);
    expect(big).toHaveLength(200);
    // Six standard deviations either way.
    expect(Math.abs(big.filter(ad => ad.slot === 0).length - 100)).toBeLessThan(43);
  }
  await expectHalfOfFirstSlots();
  await setViews(small.id, 900);
  await expectHalfOfFirstSlots();
});

test('repeats, signing in and the owner add no views or taps', async () => {
  const {seller, id, read} = await startAd('Thớt gỗ');
  const [buyer, other] = [await market.buyer(), await market.buyer()];
  await seller.call(ads.seeAdAsUserRoute, {id, tapped: true});
  await times(4, () => other.call(ads.seeAdAsUserRoute, {id, tapped: false}));
  await guest.call(ads.seeAdRoute, {id, tapped: false});
  await times(4, () => guest.call(ads.seeAdRoute, {id, tapped: true}));
  await times(4, () => buyer.call(ads.seeAdAsUserRoute, {id, tapped: true}));
  expect(await read()).toMatchObject({views: 2, taps: 1});
});

test("an order is the ad's when it is for that product, within 7 days after a tap, and stands", async () => {
  const {seller, product, id, read} = await startAd('Đũa mun');
  const [buyer, onlooker] = [await market.buyer(), await market.buyer()];
  await buyer.order(product);
  await buyer.call(ads.seeAdAsUserRoute, {id, tapped: true});
  await onlooker.call(ads.seeAdAsUserRoute, {id, tapped: false});
  await onlooker.order(product);
  await buyer.order(await seller.list());
  await market.delivered(buyer, seller, product, 2);
  const regretted = await buyer.order(product);
  expect(await read()).toMatchObject({orders: 2, revenueVnd: 300_000});
  await buyer.call(cancelOrderRoute, {id: regretted.id});
  await market.advance(8 * DAY);
  await buyer.order(product);
  expect(await read()).toMatchObject({status: 'ended', views: 2, orders: 1, revenueVnd: 200_000});
});

test('an ad is still found once an earlier campaign for its product is over', async () => {
  const today = vietnamDay(market.standIns.clock.now());
  const next = {startsAt: addDays(today, 2), endsAt: addDays(today, 9)};
  const {seller, product, id} = await startAd('Chiếu cói', next);
  await advertised(market, seller, product, {endsAt: today});
  await market.advance(3 * DAY);
  expect(await shownFor({q: 'chiếu'})).toEqual([id]);
});

test('an ad is found among more advertised products than a search picks out', async () => {
  const hats = Array.from({length: 110}, (_, at) => ({
    title: `Nón lá số ${at}`,
    price: 90_000,
    category: 'home',
  }));
  await addListings(market.server.context, hats);
  await market.database.run(sql`UPDATE search_entries SET advertised_until = 'infinity'`);
  const {id} = await startAd('Nón lá Huế');
  expect(await shownFor({q: 'nón lá'})).toEqual([id]);
});
