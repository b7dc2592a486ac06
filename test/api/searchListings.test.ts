import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {afterAll, describe, expect, test, vi} from 'vitest';
import {loadListings} from '../../dev/listings/loadListings';
import {productRoute, productsRoute} from '../../models/products';
import {searchHintsRoute} from '../../models/searchHints';
import {TERMS_EDITION} from '../../server/language/titleTerms';
import {sql} from '../../server/platform/database';
import {claimUnreadTitles} from '../../server/records/titlesRead';
import {openMarket} from '../support/market';
import {allPages} from '../support/searching';

const market = await openMarket();
const {guest} = market;
const folder = await mkdtemp(join(tmpdir(), 'listings-'));
afterAll(() => rm(folder, {recursive: true}));

async function load(name: string, lines: unknown[]) {
  const text = lines
    .map(line => (typeof line === 'string' ? line : JSON.stringify(line)))
    .join('\r\n');
  await writeFile(join(folder, name), name.endsWith('.gz') ? gzipSync(text) : `\ufeff${text}`);
  return loadListings(market.server.context, join(folder, name));
}

describe('a word too common to sort in one go', async () => {
  const listings = Array.from({length: 1400}, (_, at) => ({
    title: at % 2 ? 'Khăn lụa tơ tằm' : 'Kẹp cài khăn lụa',
    price: 1000 * 2 ** (at % 11) + (at % 3) - (at % 11 ? 1 : 0),
    category: 'Thời Trang Nữ',
    sold: (at % 37) ** 3,
  }));
  await load('scarves.jsonl.gz', listings);

  test('leaves the sweep no title to read again', async () => {
    expect(await market.database.transaction(tx => claimUnreadTitles(tx, TERMS_EDITION))).toBe(
      undefined,
    );
  });

  test.for(['lụ', 'khă', 'khan l'])('"%s" is unfinished, and not misspelled', async q => {
    const {items, correctedQuery} = await guest.call(productsRoute, {q});
    expect([items.length, correctedQuery]).toEqual([20, undefined]);
  });

  const keys = {
    // The usual scarf costs 32,000, so those at 4,000 or less are strays.
    relevance: ({title, price, sold}) =>
      title.startsWith('Khăn') * 2e9 + (price > 5000) * 1e9 + sold,
    bestSelling: ({sold}) => sold,
    priceDesc: ({price}) => price,
    priceAsc: ({price}) => -price,
    newest: () => 0,
  };

  test.each(Object.entries(keys))(
    'is still listed whole and in order by %s',
    async (sort: any, keyOf) => {
      for (const prices of [{}, {minPrice: 2000, maxPrice: 512_000}]) {
        const {minPrice = 0, maxPrice = Infinity} = prices;
        const wanted = listings.filter(({price}) => price >= minPrice && price <= maxPrice);
        const listed = await allPages(guest, {q: 'khan lua', sort, limit: 100, ...prices});
        expect(listed.map(keyOf)).toEqual(wanted.map(keyOf).toSorted((a, b) => b - a));
        expect(new Set(listed.map(({id}) => id)).size).toBe(wanted.length);
      }
    },
  );

  test('is listed whole from the cheapest usual price, when kept to the thing', async () => {
    const wanted = listings.filter(({title, price}) => title.startsWith('Khăn') && price > 5000);
    const query = {q: 'khan lua', sort: 'priceAsc', match: 'thing', limit: 100} as const;
    const pricesOf = (some: {price: number}[]) => some.map(({price}) => price);
    expect(pricesOf(await allPages(guest, query))).toEqual(pricesOf(wanted).sort((a, b) => a - b));
  });

  test('is completed from a few of its titles, each counted once', async () => {
    const hintsFor = async (q: string) => (await guest.call(searchHintsRoute, {q})).completions;
    expect(await hintsFor('khan l')).toEqual(['khăn lụa', 'khăn lụa tơ tằm']);
    expect(await hintsFor('cai kh')).toEqual(['cài khăn', 'cài khăn lụa']);
  });

  test('loading a longer file adds only what is new', async () => {
    const added = {title: 'Nơ buộc tóc', price: 9000, category: 'Thời Trang Nữ'};
    expect(await load('more.jsonl', [added, ...listings])).toBe(1);
    expect(await allPages(guest, {category: 'clothing', limit: 100})).toHaveLength(1401);
  });
});

const listing = (title, price, category, sold) => ({title, price, category, sold});
const several = (count, title, price, category) =>
  Array.from({length: count}, (_, at) => listing(`${title} ${at}`, price, category, 20 - at));

test('namesakes in an odd category or at an odd price follow the thing, however they sell', async () => {
  const expected = [
    ...Array.from({length: 12}, (_, at) => listing(`Cần câu số ${at}`, 400_000, 'sports', 20 - at)),
    listing('Cần câu bằng bìa', 9000, 'sports', 600),
    listing('Cần câu treo đèn', 300_000, 'electronics', 500),
    ...[3, 2, 1].map(at => listing(`Cần câu mèo ${at}`, 90_000, 'pets', 100 * at)),
    listing('Túi đựng cần câu', 90_000, 'sports', 900),
  ];
  await load('rods.jsonl', expected);
  expect(await allPages(guest, {q: 'can cau', limit: 5})).toMatchObject(expected);
});

test.each(
  Object.entries({
    'ca cao': [
      listing('Ca cao bổ máu', 90_000, 'health', 50),
      ...several(5, 'Ca cao nguyên chất', 90_000, 'food'),
      ...[3, 2, 1].map(at => listing(`Ca cao dưỡng da ${at}`, 90_000, 'beauty', 100 * at)),
    ],
    'may quay': [
      ...several(6, 'Máy quay phim', 900_000, 'electronics'),
      listing('Máy quay đồ chơi', 700_000, 'electronics', 900),
    ],
    bia: [...several(3, 'Bia lon', 90_000, 'food'), listing('Bìa bánh', 90_000, 'food', 900)],
    kindle: [
      ...several(2, 'Kindle đời', 2_000_000, 'electronics'),
      listing('Máy đọc sách Kindle', 1_500_000, 'electronics', 30),
      listing('Bút lau Kindle', 20_000, 'electronics', 500),
      listing('Đèn rọi cho Kindle', 900_000, 'electronics', 900),
      listing('Kindle 5 case da', 900_000, 'electronics', 800),
    ],
  }),
)('%s lists the thing before what only bears its name', async (q, expected) => {
  await load(`${q}.jsonl`, expected);
  for (const limit of [1, 20]) {
    const listed = await allPages(guest, {q, limit});
    expect(listed.slice(0, expected.length)).toMatchObject(expected);
  }
});

test('a loaded listing can be bought, and its stock agrees with the ledger', async () => {
  await load('one.jsonl', [
    {title: 'Ấm \bđồng '.normalize('NFD'), price: 250_000, category: 'Đồ cổ', sold: 40},
  ]);
  const [{id}] = await allPages(guest, {q: 'am dong'});
  await (await market.buyer()).order(await guest.call(productRoute, {id}), 2);

  expect(await guest.call(productRoute, {id})).toMatchObject({
    title: 'Ấm đồng',
    category: 'other',
    price: 250_000,
    stock: 998,
    sold: 42,
  });
  expect(
    await market.database.rows(sql`
      SELECT variant_id FROM stock_levels l WHERE available IS DISTINCT FROM
        (SELECT sum(change) FROM stock_ledger WHERE variant_id = l.variant_id)`),
  ).toEqual([]);
});

test('a long title is cut between words, and kept whole in the description', async () => {
  const title = `Diều ${'sáo trúc '.repeat(30)}`.trim();
  await load('long.jsonl', [{title, price: 50_000, category: 'Đồ Chơi'}]);
  expect(await allPages(guest, {category: 'toys'})).toMatchObject([
    {title: title.slice(0, 197), description: title},
  ]);
});

test('a bad line is reported by its number, and the others are loaded', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  const good = {title: 'Chổi đót', price: 35_000, category: 'home'};
  expect(await load('bad.jsonl', [good, '', '{"title": "Chổi', {...good, price: '35.000'}])).toBe(
    1,
  );
  expect(warn.mock.calls).toEqual([
    [expect.stringContaining('line 3: not one JSON object')],
    [expect.stringContaining('line 4: price')],
  ]);
  warn.mockRestore();
  await expect(load('table.jsonl', ['title,price'])).rejects.toThrow('has no listings (line 1');
});
