import {describe, expect, test} from 'vitest';
import {approveStoreRoute, suspendStoreRoute} from '../../models/operator';
import {cancelOrderRoute} from '../../models/orders';
import {categoriesRoute, productSorts, productsRoute} from '../../models/products';
import {
  deleteProductRoute,
  editProductRoute,
  editVariantRoute,
  myProductsRoute,
} from '../../models/sellerProducts';
import {editStoreRoute} from '../../models/stores';
import {HOUR, MINUTE} from '../../models/time';
import {sql} from '../../server/platform/database';
import {countSales} from '../../server/usecases/catalogue/countSales';
import {openMarket} from '../support/market';
import {inSaigon, storeInput} from '../support/samples';
import {allPages, titlesFound} from '../support/searching';

const market = await openMarket();
const {guest, operator} = market;
const seller = await market.seller();
const find = (q: string, query = {}) => titlesFound(guest, q, query);

describe('60 products with one price and one time', async () => {
  const twins = await Promise.all(
    Array.from({length: 60}, () => seller.list({title: 'Quạt nan tre', category: 'home'})),
  );
  await market.database.run(sql`UPDATE products SET created_at = now()`);
  const lists = [
    {},
    {q: 'quat nan'},
    {category: 'home'},
    {province: '01'},
    {storeId: seller.store.id},
  ];

  test.each(productSorts)('appear once across the pages by %s', async sort => {
    for (const list of lists) {
      const listed = await allPages(guest, {...list, sort, limit: 7});
      const ids = listed.filter(({title}) => title === 'Quạt nan tre').map(({id}) => id);
      expect(ids.toSorted()).toEqual(twins.map(({id}) => id).toSorted());
    }
  });
});

describe('filters and sorts', async () => {
  const southern = await market.seller({pickup: inSaigon});
  const [low, middle, high] = ['Chiếu cói', 'Chiếu trúc', 'Chiếu mây'];
  await seller.list({
    title: middle,
    category: 'sports',
    variants: [
      {label: 'Lớn', price: 900_000},
      {label: 'Nhỏ', price: 200_000},
    ],
  });
  await southern.list({title: high, category: 'sports', price: 300_000});
  await southern.list({title: low, category: 'sports', price: 100_000});

  test.each([
    [{sort: 'newest'}, [low, high, middle]],
    [{sort: 'priceAsc'}, [low, middle, high]],
    [{sort: 'priceDesc'}, [high, middle, low]],
    [{minPrice: 200_000}, [high, middle]],
    [{maxPrice: 200_000}, [low, middle]],
    [{minPrice: 200_000, maxPrice: 200_000}, [middle]],
    [{minPrice: 100_001, maxPrice: 300_000, sort: 'priceAsc'}, [middle, high]],
    [{minPrice: 300_000, maxPrice: 100_000}, []],
    [{minPrice: 0, maxPrice: Number.MAX_SAFE_INTEGER}, [low, high, middle]],
    [{maxPrice: 0}, []],
    [{province: '79', sort: 'priceDesc'}, [high, low]],
    [{storeId: southern.store.id, maxPrice: 150_000}, [low]],
    [{category: 'pets'}, []],
  ])('%j, with words and without', async (query, titles) => {
    expect(await find('chieu', {limit: 1, ...query})).toEqual(titles);
    expect(await find('', {limit: 1, category: 'sports', ...query})).toEqual(titles);
  });
});

describe('a sort that is kept to the thing itself', async () => {
  const fridges = ['Tủ lạnh mini', 'Tủ lạnh một cánh', 'Tủ lạnh hai cánh'];
  const [spray, toy] = ['Xịt khử mùi tủ lạnh', 'Tủ lạnh búp bê'];
  for (const [at, title] of fridges.entries()) {
    await seller.list({title, category: 'appliances', price: (at + 2) * 1_000_000});
  }
  await seller.list({title: spray, category: 'cleaning', price: 30_000});
  await seller.list({title: toy, category: 'baby', price: 90_000});
  await seller.list({title: 'Inox tấm', price: 200_000});
  await seller.list({title: 'Thìa inox', price: 10_000});
  const forYoga = [
    'Yoga tại nhà',
    ...Array.from({length: 10}, (_, at) => `Thảm tập yoga số ${at}`),
  ];
  for (const [at, title] of forYoga.entries()) {
    await seller.list({title, price: 100_000 + at * 1000});
  }
  const asked = {sort: 'priceAsc', match: 'thing'} as const;

  test.each(['tu lanh', 'tu lnah'])('leaves out the accessories and toys of %s', async q => {
    expect(await find(q, {...asked, limit: 1})).toEqual(fridges);
    expect(await find(q, {...asked, sort: 'priceDesc'})).toEqual(fridges.toReversed());
    expect(await guest.call(productsRoute, {q, ...asked})).toMatchObject({narrowed: true});
  });

  test.each([
    [{q: 'tu lanh', match: undefined}, [spray, toy, ...fridges]],
    [{q: 'tu lanh', minPrice: 100_000}, fridges],
    [{q: 'tu lanh', category: 'cleaning'}, [spray]],
    [{q: 'mui tu lanh'}, [spray]],
    [{q: 'yoga'}, forYoga],
    [{q: 'inox'}, ['Thìa inox', 'Inox tấm']],
  ] as const)('lists every match of %j', async (query, titles) => {
    const page = await guest.call(productsRoute, {...asked, ...query});
    expect(page.items.map(({title}) => title)).toEqual(titles);
    expect(page).not.toHaveProperty('narrowed');
  });
});

describe('a change shows at once', () => {
  test('to a title, a category or a price', async () => {
    const {id, variants} = await seller.list({title: 'Rổ tre'});
    await seller.call(editProductRoute, {id, title: 'Thúng tre', category: 'tools'});
    await seller.call(editVariantRoute, {id: variants[0].id, price: 777_000});

    expect(await find('rổ tre')).toEqual([]);
    expect(await find('thung', {category: 'tools', minPrice: 777_000})).toEqual(['Thúng tre']);
    expect(await find('thung', {maxPrice: 776_999})).toEqual([]);
  });

  test('to the stock', async () => {
    const product = await seller.list({title: 'Guốc mộc', stock: 5});
    await (await market.buyer()).order(product, 2);
    expect(await allPages(guest, {q: 'guoc'})).toMatchObject([{stock: 3, sold: 2}]);
  });

  test('when a draft is published, withdrawn or deleted', async () => {
    const {id} = await seller.list({title: 'Võng gai', category: 'toys', status: 'draft'});
    const seen = async () => [...(await find('vong gai')), ...(await find('', {category: 'toys'}))];
    expect(await seen()).toEqual([]);
    await seller.call(editProductRoute, {id, status: 'active'});
    expect(await seen()).toEqual(['Võng gai', 'Võng gai']);
    await seller.call(editProductRoute, {id, status: 'draft'});
    expect(await seen()).toEqual([]);
    await seller.call(editProductRoute, {id, status: 'active'});
    await seller.call(deleteProductRoute, {id});
    expect(await seen()).toEqual([]);
  });

  test('when a store is suspended, approved again or moved', async () => {
    const owner = await market.seller();
    const {id} = owner.store;
    await owner.list({title: 'Trống da'});
    await owner.list({title: 'Trống đồng', status: 'draft'});

    await operator.call(suspendStoreRoute, {id, reason: 'Giấy tờ hết hạn'});
    expect([await find('trống'), await find('', {storeId: id})]).toEqual([[], []]);
    await operator.call(approveStoreRoute, {id});
    expect(await find('trống')).toEqual(['Trống da']);
    await owner.call(editStoreRoute, storeInput({pickup: inSaigon}));
    expect(await find('trống', {province: '01'})).toEqual([]);
    expect(await find('trống', {province: '79'})).toEqual(['Trống da']);
  });
});

test('best sellers and popular categories follow sales and later cancellations', async () => {
  const buyer = await market.buyer();
  const [honey, oil] = ['Mật ong Tây Bắc', 'Tinh dầu Tây Bắc'];
  const large = await buyer.order(
    await seller.list({title: honey, category: 'health', stock: 99}),
    30,
  );
  await buyer.order(await seller.list({title: oil, category: 'beauty', stock: 99}), 20);
  const leaders = async () => [
    (await find('', {sort: 'bestSelling'}))[0],
    (await find('tay bac'))[0],
    (await guest.call(categoriesRoute)).items[0].id,
  ];

  // Several servers may count at the same time.
  await Promise.all([1, 2, 3].map(() => countSales(market.server.context)));
  expect(await leaders()).toEqual([honey, honey, 'health']);
  await market.advance(HOUR);
  await buyer.call(cancelOrderRoute, {id: large.id});
  await market.advance(MINUTE);
  expect(await leaders()).toEqual([oil, oil, 'beauty']);
});

test("a seller's search covers the own drafts and nobody else's products", async () => {
  const owner = await market.seller();
  await seller.list({title: 'Lược sừng trâu'});
  await owner.list({title: 'Lược gỗ'});
  await owner.list({title: 'Lược ngà', status: 'draft'});
  await owner.list({title: 'Gương đồng'});
  await owner.call(deleteProductRoute, await owner.list({title: 'Lược cũ'}));
  const mine = async query =>
    (await owner.call(myProductsRoute, query)).items.map(item => item.title);

  expect(await mine({q: 'luo'})).toEqual(['Lược ngà', 'Lược gỗ']);
  expect(await mine({q: 'Lược', status: 'draft'})).toEqual(['Lược ngà']);
  expect(await mine({q: '%'})).toEqual([]);
});

describe('odd requests', () => {
  test.each([
    '!!!',
    "' & | :* \\",
    '%_',
    '🙂',
    '\u0301',
    '𠀀𠀁',
    'x'.repeat(200),
    'z '.repeat(100),
    '㌀'.repeat(200),
  ])('find nothing: %#', async q => {
    expect(await guest.call(productsRoute, {q})).toEqual({items: [], nextCursor: null});
  });

  test.each(['***', '𠀀𠀁 𠀂', '㌀'.repeat(200)])('any title can be listed: %#', async title => {
    const {id} = await seller.list({title});
    expect((await guest.call(productsRoute)).items[0].id).toBe(id);
  });

  test.each(['ao '.repeat(2000), 'điện thoại '.repeat(1000), 'ao\u0000'])(
    'a query is refused by name: %#',
    async q => {
      expect(await guest.refusal(productsRoute, {q})).toMatchObject({
        status: 400,
        fields: {q: expect.any(String)},
      });
    },
  );

  test("a cursor that is made up, or another sort's, is refused", async () => {
    const {nextCursor} = await guest.call(productsRoute, {sort: 'priceAsc'});
    const madeUp = [[1e12, 1, 1], [1, 1e30, 1], [1, 'x', 1], []].map(after =>
      Buffer.from(JSON.stringify({sort: 'priceDesc', corrected: false, after})).toString(
        'base64url',
      ),
    );
    for (const cursor of [nextCursor, 'nonsense', ...madeUp]) {
      const {fields} = await guest.refusal(productsRoute, {q: 'quat', sort: 'priceDesc', cursor});
      expect(fields).toHaveProperty('cursor');
    }
  });
});

test('a list that has been shown before shows each change at once', async () => {
  const owner = await market.seller();
  const {id, variants} = await owner.list({title: 'Chiếu cói', price: 90_000, stock: 5});
  const listed = async () => (await guest.call(productsRoute, {storeId: owner.store.id})).items;
  expect(await listed()).toMatchObject([{title: 'Chiếu cói', price: 90_000, stock: 5}]);

  await owner.call(editProductRoute, {id, title: 'Chiếu cói Nga Sơn'});
  expect(await listed()).toMatchObject([{title: 'Chiếu cói Nga Sơn'}]);
  await owner.call(editVariantRoute, {id: variants[0].id, price: 80_000, memberPrice: 70_000});
  expect(await listed()).toMatchObject([{price: 80_000, memberPrice: 70_000}]);
  await (await market.buyer()).order({id, variants}, 2);
  expect(await listed()).toMatchObject([{stock: 3, sold: 2}]);
  await owner.call(editStoreRoute, storeInput({pickup: inSaigon}));
  expect(await listed()).toMatchObject([{province: 'TP.HCM'}]);
});
