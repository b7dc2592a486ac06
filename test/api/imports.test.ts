import {unzipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {startDevServer} from '../../dev/server/startDevServer';
import {placeOrderRoute} from '../../models/checkout';
import {
  applyImportRoute,
  catalogueLinkRoute,
  importRoute,
  previewImportRoute,
  publishImportRoute,
} from '../../models/imports';
import {notificationsRoute} from '../../models/notifications';
import {cancelOrderRoute} from '../../models/orders';
import {productsRoute} from '../../models/products';
import {deleteProductRoute} from '../../models/sellerProducts';
import {DAY, MINUTE} from '../../models/time';
import {raw, sql} from '../../server/platform/database';
import {runImports} from '../../server/usecases/imports/runImports';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {collide} from '../support/races';
import {
  catalogueOf,
  choices,
  fileOf,
  importSheet,
  KIOTVIET_TITLES,
  kiotVietRows,
  workbookOf,
} from '../support/sheets';

const market = await openMarket();
const {database} = market;
const header = ['Tên hàng', 'Giá bán', 'Tồn kho', 'SKU', 'Phân loại'];
const teapots = (count: number) => [header, ['Ấm trà men lam', 100_000, count]];

async function exportOf(seller, language?) {
  const {url} = await seller.call(catalogueLinkRoute, {}, {language});
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

test('products arrive as drafts, are published together, and leave no trace of their cost', async () => {
  const seller = await market.seller();
  const found = async () =>
    (await market.guest.call(productsRoute, {q: 'khan lua', storeId: seller.store.id})).items;
  await seller.call(previewImportRoute, fileOf(kiotVietRows), {key: 'kept with its answer'});
  const {id, ...result} = await importSheet(market, seller, await workbookOf(kiotVietRows));
  expect(result).toMatchObject({status: 'done', progress: 3, added: 3, updated: 0, drafts: 3});
  expect(await found()).toEqual([]);
  expect((await seller.call(notificationsRoute)).items[0]).toMatchObject({
    link: `seller/imports/${id}`,
  });

  await seller.call(publishImportRoute, {id});
  await market.server.runDueJobs();
  expect(await found()).toMatchObject([{title: KIOTVIET_TITLES[2], price: 420000, stock: 25}]);
  expect(await catalogueOf(seller)).toMatchObject([
    {category: 'clothing', returnDays: 7, variants: [{weightGrams: 180}, {weightGrams: 200}]},
    {status: 'active'},
    {variants: [{weightGrams: choices.weightGrams}]},
  ]);
  for (const {name} of await database.rows(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  )) {
    expect(
      await database.run(sql`SELECT FROM ${raw(name)} t WHERE t::text ~ '\\m(6|17|20)1234\\M'`),
      name,
    ).toBe(0);
  }
});

test('importing again updates by SKU, keeps what the file leaves out, and doubles nothing', async () => {
  const seller = await market.seller();
  await importSheet(market, seller, kiotVietRows, {publish: true});
  const before = await catalogueOf(seller);
  expect(await importSheet(market, seller, kiotVietRows)).toMatchObject({
    needs: [],
    newCount: 0,
    added: 0,
    updated: 0,
  });
  expect(await catalogueOf(seller)).toEqual(before);

  const later = [
    header,
    ['Áo đỏ cỡ L', 175_000, 9, 'sp000002'],
    ['Quần kaki mới', 300_000, 12, 'SP000003'],
  ];
  expect(await importSheet(market, seller, later)).toMatchObject({added: 0, updated: 2, drafts: 0});
  const [small, large] = before[0].variants;
  expect(await catalogueOf(seller)).toMatchObject([
    {title: KIOTVIET_TITLES[0], variants: [small, {...large, price: 175_000, stock: 9}]},
    {id: before[1].id, title: 'Quần kaki mới', price: 300_000},
    before[2],
  ]);
});

test('without a SKU, the name and option are the key, and a deleted product is not', async () => {
  const seller = await market.seller();
  const {id} = await seller.list({title: 'Chén sứ', variants: [{label: 'Trắng'}, {label: 'Xanh'}]});
  const sheet = [header, ['CHÉN SỨ', 30_000, 8, '', 'xanh'], ['Chén sứ', 32_000, 2, '', 'Vàng']];
  await importSheet(market, seller, sheet);
  await importSheet(market, seller, sheet);
  expect(await catalogueOf(seller)).toMatchObject([
    {id, variants: [{stock: 5}, {stock: 8}, {label: 'Vàng', stock: 2}]},
  ]);
  await seller.call(deleteProductRoute, {id});
  expect(await importSheet(market, seller, sheet)).toMatchObject({added: 1});
});

test("what would break a saved product's rules, or could mean two of them, is a problem", async () => {
  const seller = await market.seller();
  await Promise.all([seller.list(), seller.list()]);
  await seller.list({title: 'Bình', memberPrice: 90_000});
  await seller.list({title: 'Đĩa', variants: [{label: 'To'}, {label: 'Nhỏ'}]});
  const before = await catalogueOf(seller);
  const {problems} = await importSheet(market, seller, [
    ...teapots(1),
    ['Bình', 90_000, 1],
    ['Đĩa', 9000, 1],
  ]);
  expect(problems.map(({message}) => message)).toEqual(
    ['nhiều sản phẩm', 'giá thành viên', 'cần một tên'].map(words =>
      expect.stringContaining(words),
    ),
  );
  expect(await catalogueOf(seller)).toEqual(before);
});

test('a count is what is on the shelf: unshipped orders come off it, and shipped ones do not', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list({stock: 20});
  await market.deliver(seller, await buyer.order(product, 4));
  await seller.accept(await buyer.order(product, 2));
  const pending = await buyer.order(product, 1);
  await importSheet(market, seller, teapots(10));
  expect(await seller.stockOf(product)).toBe(7);
  await buyer.call(cancelOrderRoute, {id: pending.id});
  expect(await seller.stockOf(product)).toBe(8);
  await importSheet(market, seller, teapots(1));
  expect(await seller.stockOf(product)).toBe(0);
});

test.for(['order', 'import'])(
  'an order that races an import comes off the count once (%s first)',
  async first => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const product = await seller.list();
    const checkout = await buyer.checkoutOf([lineOf(product, 3)]);
    const {id} = await seller.call(previewImportRoute, fileOf(teapots(10)));
    await seller.call(applyImportRoute, {id});
    const calls = [
      () => buyer.call(placeOrderRoute, checkout),
      () => runImports(market.server.context, true),
    ];
    await collide(market, 'stock_levels', first === 'order' ? calls : calls.toReversed());
    expect(await seller.stockOf(product)).toBe(7);
  },
);

test.for(['vi', 'en'])(
  'an export in %s imports unchanged, and holds no formula',
  async language => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    await importSheet(market, seller, [
      header,
      ['Áo', 9000, 1, '007', 'S'],
      ['Áo', 9000, 2, '008', 'M'],
    ]);
    await Promise.all([seller.list(), seller.list({status: 'draft'})]);
    const odd = {
      title: '=1+1 <b> & "_x0041_"',
      description: '@SUM(A1)\n\n- dòng hai',
      memberPrice: 80_000,
    };
    await buyer.order(await seller.list({...odd, variants: [{label: '+1'}, {label: '1.50'}]}), 2);
    const before = await catalogueOf(seller);
    const file = await exportOf(seller, language);

    expect((await readSheet(file)).at(-2).slice(0, 6)).toEqual([
      odd.title,
      '+1',
      null,
      100_000,
      80_000,
      5,
    ]);
    expect(Buffer.from(unzipSync(file)['xl/worksheets/sheet1.xml']).toString()).not.toMatch(/<f\b/);
    expect(await importSheet(market, seller, file)).toMatchObject({
      productCount: 4,
      problems: [],
      added: 0,
      updated: 0,
    });
    expect(await catalogueOf(seller)).toEqual(before);

    const other = await market.seller();
    expect(await importSheet(market, other, file)).toMatchObject({needs: [], added: 4});
    expect((await catalogueOf(other)).at(-1)).toMatchObject({
      ...odd,
      category: 'crafts',
      returnDays: 10,
    });
  },
);

test("an empty store's export is the template", async () => {
  const seller = await market.seller();
  const filled = [
    ...(await readSheet(await exportOf(seller))),
    ['Nón lá', null, null, 45_000, null, 30],
  ];
  expect(await importSheet(market, seller, await workbookOf(filled))).toMatchObject({
    added: 1,
    problems: [],
  });
});

test('applying needs the choices, happens once and in turn, and only an approved store publishes', async () => {
  const seller = await market.pendingSeller();
  const {id} = await seller.call(previewImportRoute, fileOf(teapots(1)));
  const next = await seller.call(previewImportRoute, fileOf(teapots(2)));
  const {fields} = await seller.refusal(applyImportRoute, {id, returnDays: 7});
  expect(Object.keys(fields)).toEqual(['category', 'weightGrams']);
  await seller.call(applyImportRoute, {id, ...choices});
  expect(await seller.refusal(applyImportRoute, {id, ...choices})).toMatchObject({
    code: 'import_moved_on',
  });
  expect(await seller.refusal(applyImportRoute, {id: next.id, ...choices})).toMatchObject({
    code: 'import_running',
  });
  await market.advance(DAY + MINUTE);
  expect(await seller.refusal(publishImportRoute, {id})).toMatchObject({
    code: 'store_not_approved',
  });
  expect(await seller.refusal(importRoute, {id: next.id})).toMatchObject({status: 404});
});

async function whileRefusing(title: string, work: () => Promise<unknown>) {
  await database.run(sql`ALTER TABLE products ADD CONSTRAINT z CHECK (title <> '${raw(title)}')`);
  await work().finally(() => database.run(sql`ALTER TABLE products DROP CONSTRAINT z`));
}

test('an import that is cut off part-way is finished by the next server', async () => {
  const seller = await market.seller();
  const rows = Array.from({length: 270}, (_, at) => [`Gạch ${at}`, 9000, 1]);
  await whileRefusing('Gạch 260', async () => {
    expect(await importSheet(market, seller, [header, ...rows])).toMatchObject({
      status: 'applying',
      progress: 250,
    });
  });
  await database.run(sql`UPDATE imports SET due_at = 'epoch' WHERE due_at IS NOT NULL`);
  const next = await startDevServer({databaseUrl: market.databaseUrl, connections: 2});
  await runImports(next.context, true).finally(next.close);
  expect(await database.run(sql`SELECT FROM products WHERE store_id = ${seller.store.id}`)).toBe(
    270,
  );
});

test('one that keeps failing says so, and makes way for another', async () => {
  const seller = await market.seller();
  const sheet = [header, ['Ngói', 9000, 1]];
  await whileRefusing('Ngói', async () => {
    const {id} = await importSheet(market, seller, sheet);
    for (let tries = 1; tries < 5; tries++) {
      await market.advance(MINUTE);
    }
    expect(await seller.call(importRoute, {id})).toMatchObject({status: 'failed'});
  });
  expect(await importSheet(market, seller, sheet)).toMatchObject({status: 'done', added: 1});
});
