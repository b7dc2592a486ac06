import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {withConnection} from '../../dev/server/postgres';
import {setCartItemRoute} from '../../models/cart';
import {suspendStoreRoute} from '../../models/operator';
import {productsRoute} from '../../models/products';
import {
  chooseHistoryRoute,
  clearHistoryRoute,
  historyChoicesRoute,
  noteViewRoute,
  similarProductsRoute,
  suggestionsRoute,
} from '../../models/suggestions';
import {DAY, HOUR, later} from '../../models/time';
import {sql} from '../../server/platform/database';
import {serverFile} from '../../server/platform/serverFile';
import {claimRebuild} from '../../server/records/neighbours';
import {rereadTitles} from '../../server/usecases/catalogue/reindex';
import {rebuildModel} from '../../server/usecases/suggestions/rebuildModel';
import {openMarket} from '../support/market';
import {takeDown} from '../support/outages';
import {lineOf} from '../support/people';

const market = await openMarket();
const {database, guest} = market;
const [potter, farmer] = [await market.seller(), await market.seller()];
await database.run(sql`UPDATE stores SET verified_at = verified_at - interval '60 days'`);
const teapot = await potter.list({title: 'Ấm trà men lam', stock: 99});
const otherTeapot = await potter.list({title: 'Ấm trà đất nung'});
const vase = await potter.list({title: 'Bình hoa'});
const tea = await farmer.list({title: 'Trà sen', category: 'food', stock: 99});
const honey = await farmer.list({title: 'Mật ong rừng', category: 'food'});
const otherHoney = await farmer.list({title: 'Mật ong nhãn', category: 'food'});

const suggestedTo = async user => (await user.call(suggestionsRoute, {limit: 100})).items;
const idsOf = products => products.map(({id}) => id);
const similarTo = async ({id}) => (await guest.call(similarProductsRoute, {id})).items;
const viewsOf = user => database.rows(sql`SELECT FROM viewed_products WHERE user_id = ${user.id}`);

let ahead = 0;
function rebuildAfter(milliseconds: number) {
  ahead += milliseconds;
  return rebuildModel({database, clock: {now: () => later(new Date(), ahead)}});
}

/** A rebuild at a later time would forget the views. */
async function rebuildNow() {
  await database.run(sql`UPDATE neighbours_built SET started_at = 'epoch'`);
  await database.run(sql`DELETE FROM product_neighbours`);
  await rebuildModel({database, clock: {now: () => new Date()}});
}

async function viewerOf({id}, user?) {
  const viewer = user ?? (await market.buyer());
  await viewer.call(chooseHistoryRoute, {views: true});
  await viewer.call(noteViewRoute, {id});
  return viewer;
}

test('a new account has no suggestions, and its views are not kept until it agrees', async () => {
  const user = await market.newcomer();
  expect(await user.call(historyChoicesRoute)).toEqual({personal: true, views: null});
  await user.call(noteViewRoute, {id: teapot.id});
  expect(await viewsOf(user)).toEqual([]);
  expect(await user.call(suggestionsRoute)).toEqual({items: [], nextCursor: null});
});

test('each view, cart line and order changes the first suggestion at once, and says why', async () => {
  const buyer = await viewerOf(teapot);
  const expectFirst = async ({id}, kind, {title}) =>
    expect((await suggestedTo(buyer))[0]).toMatchObject({id, reason: {kind, title}});
  await expectFirst(otherTeapot, 'viewed', teapot);
  await buyer.call(setCartItemRoute, lineOf(honey));
  await expectFirst(otherHoney, 'carted', honey);
  await buyer.order(teapot);
  await expectFirst(otherTeapot, 'ordered', teapot);
  expect(idsOf(await suggestedTo(buyer))).not.toContain(teapot.id);

  await buyer.call(clearHistoryRoute);
  expect(await viewsOf(buyer)).toEqual([]);
  expect(await suggestedTo(buyer)).toEqual([]);
});

test.each([{views: false}, {personal: false}])('%o deletes the views', async choice => {
  const buyer = await viewerOf(teapot);
  expect(await viewsOf(buyer)).toHaveLength(1);
  await buyer.call(chooseHistoryRoute, choice);
  await buyer.call(noteViewRoute, {id: vase.id});
  expect(await viewsOf(buyer)).toEqual([]);
  expect(await suggestedTo(buyer)).toEqual([]);
});

test('on a small market, it takes more than two shoppers to outrank goods of the same kind', async () => {
  const viewer = await viewerOf(teapot);
  const shoppers = await Promise.all(Array.from({length: 6}, () => viewerOf(teapot)));
  const firstAfterTeaFor = async count => {
    await Promise.all(shoppers.slice(0, count).map(shopper => viewerOf(tea, shopper)));
    await rebuildAfter(2 * HOUR);
    return (await suggestedTo(viewer))[0].id;
  };
  expect(await firstAfterTeaFor(2)).toBe(otherTeapot.id);
  expect(await firstAfterTeaFor(6)).toBe(tea.id);
  await Promise.all(shoppers.map(shopper => shopper.call(clearHistoryRoute)));
});

test('the model learns what is bought next, but not from someone who has opted out', async () => {
  const [buyer, viewer] = [await market.buyer(), await viewerOf(teapot)];
  const reasonForTea = async () => (await suggestedTo(viewer)).find(({id}) => id === tea.id).reason;
  await buyer.order(teapot);
  await buyer.order(tea);
  await rebuildAfter(2 * HOUR);
  expect(await reasonForTea()).toEqual({kind: 'viewed', title: teapot.title});
  expect(idsOf(await similarTo(teapot))).toEqual([otherTeapot.id]);

  await buyer.call(chooseHistoryRoute, {personal: false});
  expect(await suggestedTo(buyer)).toEqual([]);
  await rebuildAfter(2 * HOUR);
  expect(await reasonForTea()).toEqual({kind: 'newest'});

  await rebuildAfter(90 * DAY);
  expect(await viewsOf(viewer)).toEqual([]);
});

test('of several servers, one rebuilds', async () => {
  const now = later(new Date(), 365 * DAY);
  const claims = [1, 2, 3].map(() => claimRebuild(database, now, later(now, -HOUR)));
  expect((await Promise.all(claims)).filter(Boolean)).toHaveLength(1);
});

test("what is sold out, off sale or the user's own is skipped", async () => {
  const other = await market.seller();
  const last = await farmer.list({title: 'Ấm trà cuối cùng', stock: 1});
  const banned = await other.list({title: 'Ấm trà giả'});
  await viewerOf(teapot, potter);
  expect(idsOf(await suggestedTo(potter)).slice(0, 2)).toEqual([banned.id, last.id]);

  await (await market.buyer()).order(last);
  await market.operator.call(suspendStoreRoute, {id: other.store.id, reason: 'Hàng giả'});
  expect(idsOf(await suggestedTo(potter))).toEqual(idsOf([otherHoney, honey, tea]));
});

test('stores are mixed, a new factory gets a place, and pages repeat nothing', async () => {
  const newcomer = await market.seller();
  const sandals = await newcomer.list({title: 'Dép cói', category: 'shoes'});
  for (let count = 0; count < 8; count++) {
    await potter.list({title: `Ấm trà số ${count}`});
  }
  const buyer = await viewerOf(teapot);
  const first = await buyer.call(suggestionsRoute, {limit: 6});
  expect(first.items.filter(({storeId}) => storeId === potter.store.id)).toHaveLength(4);
  expect(first.items.find(({id}) => id === sandals.id).reason).toEqual({kind: 'newFactory'});
  const rest = await buyer.call(suggestionsRoute, {cursor: first.nextCursor});
  expect([...first.items, ...rest.items]).toEqual(await suggestedTo(buyer));
});

test('similar products share the longest start of the name, then a price, and nothing else is shown', async () => {
  const list = (title, price = 900_000) => farmer.list({title, price, category: 'appliances'});
  const purifier = await list('Máy lọc nước Karofi');
  const near = await list('[Giảm 10%] Máy lọc nước Sunhouse', 800_000);
  const dear = await list('Máy lọc nước Kangaroo', 9_000_000);
  const forAir = await list('Máy lọc không khí');
  const [pan, otherPan] = [await list('Chảo đá'), await list('Combo 2 chảo gang')];
  await list('Cháo ăn liền');
  expect(idsOf(await similarTo(purifier))).toEqual(idsOf([near, dear, forAir]));
  expect(idsOf(await similarTo(pan))).toEqual([otherPan.id]);
  expect((await suggestedTo(await viewerOf(pan)))[0].id).toBe(otherPan.id);

  await Promise.all([purifier, forAir].map(product => viewerOf(product)));
  await rebuildNow();
  expect(idsOf(await similarTo(purifier))).toEqual(idsOf([near, dear, forAir]));
});

test.each([
  ['Mũ lưỡi trai', 'Nón kết', 'Mủ trôm'],
  ['Bàn học', 'Bàn gỗ', 'Bàn phím cơ'],
  ['Thắt lưng da', 'Dây nịt nam', 'Dây sạc'],
  ['Cát mèo', 'Cát vệ sinh', 'Cắt móng'],
  ['Hộp 12 bút bi', 'Bút máy', 'Hộp quà'],
])('%s is like %s, and not like %s', async (...titles) => {
  const [product, alike] = await Promise.all(
    titles.map(title => farmer.list({title, category: 'stationery'})),
  );
  expect(idsOf(await similarTo(product))).toEqual([alike.id]);
});

test('with no namesake in its category, a product gets those of others, then its category, until shoppers link it', async () => {
  const list = title => farmer.list({title, category: 'sports'});
  const mirror = await list('Gương soi');
  const elsewhere = await potter.list({title: 'Gương treo tường'});
  expect(idsOf(await similarTo(mirror))).toEqual([elsewhere.id]);

  const [racket, shuttle, tent] = [await list('Vợt'), await list('Ống cầu'), await list('Lều')];
  expect(idsOf(await similarTo(racket))).toEqual([tent.id, shuttle.id, mirror.id]);
  expect(idsOf(await similarTo(mirror))).toEqual(idsOf([elsewhere, tent, shuttle, racket]));
  await Promise.all(['Gương để bàn', 'Gương cầm tay'].map(title => potter.list({title})));
  expect((await similarTo(mirror)).map(({title}) => title.split(' ')[0])).toEqual(
    Array(3).fill('Gương'),
  );
  await Promise.all(Array.from({length: 6}, async () => viewerOf(shuttle, await viewerOf(racket))));
  await rebuildNow();
  expect(idsOf(await similarTo(racket))).toEqual([shuttle.id]);
});

test('after an upgrade, goods of the same kind are similar until the titles have been read', async () => {
  const list = title => farmer.list({title, category: 'tools'});
  const [saw, sameKind, namesake] = [
    await list('Cưa tay'),
    await list('Cưa tay gấp'),
    await list('Cưa xích'),
  ];
  const migration = await readFile(serverFile('migrations/051_lookalikes.sql'), 'utf8');
  await market.server.runDueJobs();
  await withConnection(market.databaseUrl, db =>
    db.query(`ALTER TABLE search_entries DROP name; ${migration}`),
  );
  expect(idsOf(await similarTo(saw))).toEqual([sameKind.id]);
  await rereadTitles(market);
  expect(idsOf(await similarTo(saw))).toEqual([sameKind.id, namesake.id]);
});

test('filler says what it is, and follows all that is alike for any recent product', async () => {
  const list = (title, category = 'health') => farmer.list({title, category, stock: 9});
  const [jam, scale, mask] = [
    await list('Mứt dâu Đà Lạt'),
    await list('Cân điện tử'),
    await list('Khẩu trang'),
  ];
  const otherJam = await potter.list({title: 'Mứt dâu tằm', category: 'food'});
  await (await market.buyer()).order(scale);
  await market.server.runDueJobs();
  await database.run(sql`UPDATE search_entries SET sold = 1 WHERE product_id = ${scale.id}`);
  await viewerOf(mask);
  const viewer = await viewerOf(jam, await viewerOf(honey));
  await rebuildNow();
  const items = await suggestedTo(viewer);
  expect(idsOf(items).slice(0, 2)).toEqual([otherJam.id, otherHoney.id]);
  const reasonFor = product => items.find(({id}) => id === product.id).reason;
  expect([otherJam, scale, mask].map(reasonFor)).toEqual([
    {kind: 'viewed', title: jam.title},
    {kind: 'popular', category: 'health'},
    {kind: 'sameCategory', title: jam.title},
  ]);
});

test('the newest interest leads, and the earlier ones are among the first places', async () => {
  const viewer = await market.buyer();
  for (const name of ['Bình sữa', 'Cần câu', 'Laptop Dell']) {
    const list = (seller, at) => seller.list({title: `${name} ${at}`, category: 'baby'});
    await viewerOf(await list(farmer, 0), viewer);
    for (let at = 1; at <= 6; at++) {
      await list(at % 2 ? farmer : potter, at);
    }
  }
  const {items} = await viewer.call(suggestionsRoute, {limit: 8});
  const starts = items.map(({title}) => title.split(' ')[0]);
  expect(starts[0]).toBe('Laptop');
  expect(starts).toEqual(expect.arrayContaining(['Cần', 'Bình']));
});

test('intimate goods are shown only beside their like', async () => {
  const newcomer = await market.seller();
  const list = title => newcomer.list({title, category: 'beauty'});
  const [gloves, plaster] = [await list('Bao tay y tế'), await list('Băng keo cá nhân')];
  const intimate = [await list('Bao cao su mỏng'), await list('BAO CAO SU gai')];
  const shownAfter = async product => idsOf(await suggestedTo(await viewerOf(product)));
  for (const shown of [await shownAfter(gloves), idsOf(await similarTo(gloves))]) {
    expect(shown).toContain(plaster.id);
    expect(idsOf(intimate).filter(id => shown.includes(id))).toEqual([]);
  }
  expect(await suggestedTo(await viewerOf(teapot))).toContainEqual(
    expect.objectContaining({id: plaster.id, reason: {kind: 'newFactory'}}),
  );
  expect((await shownAfter(intimate[0]))[0]).toBe(intimate[1].id);

  intimate.push(...(await Promise.all([1, 2, 3, 4].map(size => list(`Bao cao su cỡ ${size}`)))));
  expect((await shownAfter(intimate[0])).filter(id => idsOf(intimate).includes(id))).toHaveLength(
    4,
  );
});

test('a discreet list has all goods but the intimate, however many of those are the newest', async () => {
  const seller = await market.seller();
  const titles = ['Khăn mặt', 'Áo bra đúc su', 'Lược gỗ', 'Sịp đùi nam', 'Quần lót nữ', 'Durex'];
  for (const title of titles) {
    await seller.list({title});
  }
  const pagesOf = async query => {
    const page = await guest.call(productsRoute, {storeId: seller.store.id, limit: 2, ...query});
    const rest = page.nextCursor ? await pagesOf({...query, cursor: page.nextCursor}) : [];
    return [page.items.map(({title}) => title), ...rest];
  };
  expect(await pagesOf({discreet: 'true'})).toEqual([['Lược gỗ'], ['Khăn mặt']]);
  expect((await pagesOf({})).flat()).toEqual(titles.reverse());
  expect(await pagesOf({discreet: 'true', q: 'durex'})).toEqual([['Durex']]);
});

test('a thing with a name of one word is an interest like any other', async () => {
  const list = title => farmer.list({title, category: 'home'});
  const [hammock, otherHammock] = [await list('Võng lưới'), await list('Võng dù')];
  const items = await suggestedTo(await viewerOf(hammock, await viewerOf(teapot)));
  expect(items.slice(0, 2)).toContainEqual(
    expect.objectContaining({id: otherHammock.id, reason: {kind: 'viewed', title: hammock.title}}),
  );
});

test('goods are not similar for being in "other" together', async () => {
  const list = title => farmer.list({title, category: 'other'});
  const [fryer] = [await list('Nồi chiên không dầu'), await list('Len sợi')];
  expect(await similarTo(fryer)).toEqual([]);
});

test.each([
  ['Đèn đuổi muỗi thông minh', 'Đèn hồng ngoại', 'Đèn đuổi muỗi Parpar', 'cleaning'],
  ['YAOLI Dép da bò', 'YAOLI Giày cao gót', 'Dép da chữ H', 'toys'],
  ['Chaang - Bộ cộc tay', 'Chaang set bao tay', 'Bộ cộc tay bé gái', 'toys'],
  ['[Kem trắng nách] Extra White', 'Extra Bio vi sinh', 'Kem trắng nách Thái', 'toys'],
])('%s is less like %s than %s, in %s', async (title, weak, good, category) => {
  const product = await farmer.list({title, category: 'toys'});
  await farmer.list({title: weak, category: 'toys'});
  const best = await farmer.list({title: good, category});
  expect((await similarTo(product))[0].id).toBe(best.id);
});

test('a foreign first word makes nothing in another category similar', async () => {
  const product = await farmer.list({title: 'Rucos White', category: 'vehicles'});
  await farmer.list({title: 'Rucos Bio', category: 'pets'});
  expect(await similarTo(product)).toEqual([]);
});

test('with the AI down the answer is 503', async () => {
  const buyer = await market.newcomer();
  takeDown(market, 'ai');
  expect((await buyer.send(suggestionsRoute)).status).toBe(503);
});
