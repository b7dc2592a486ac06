import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {importProblemsRoute, previewImportRoute} from '../../models/imports';
import {readTable} from '../../server/documents/sheets/readTable';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {
  csvOf,
  fileOf,
  KIOTVIET_TITLES,
  kiotVietRows,
  type Rows,
  workbookOf,
} from '../support/sheets';

const market = await openMarket();
const seller = await market.seller();

const header = ['Tên sản phẩm', 'Giá', 'Số lượng'];
const body: Rows = [
  ['Ấm trà "men lam", 650 ml', 150000, 1200],
  ['Bình gốm; nung củi', 1200000, 0],
];
const clean = [header, ...body];
const meant = body.map(([title, price, stock]) => ({title, variants: [{label: '', price, stock}]}));

const preview = sheet => seller.call(previewImportRoute, fileOf(sheet), {language: 'en'});
const refusal = sheet =>
  changingNothing(market, () =>
    seller.refusal(previewImportRoute, fileOf(sheet), {language: 'en'}),
  );
const spelled = (small: string, large: string, stock: string) => [
  header,
  [body[0][0], small, stock],
  [body[1][0], large, '0'],
];

const unicodeText = () => Buffer.from(`\ufeff${csvOf(clean, {delimiter: '\t'})}`, 'utf16le');

async function workbookWith(change: (xml: string) => string) {
  const parts = unzipSync(await workbookOf(clean));
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({...parts, [sheet]: Buffer.from(change(Buffer.from(parts[sheet]).toString()))});
}

describe('the same sheet gives the same products', () => {
  test.for<[string, unknown]>([
    ['clean', clean],
    [
      'with a byte-order mark, semicolons, a title above the header and 150.000',
      `\ufeffBảng giá, tháng 1\r\n${csvOf(spelled('150.000', '1.200.000', '1.200'), {delimiter: ';', newline: '\r\n'})}`,
    ],
    ['with tabs', csvOf(clean, {delimiter: '\t'})],
    ['with a sep= line', `sep=|\n${csvOf(clean, {delimiter: '|'})}`],
    ['with every cell quoted', csvOf(clean, {quotes: true, delimiter: ';'})],
    ['with old Mac line ends', csvOf(clean, {newline: '\r'})],
    ['with mixed line ends', csvOf(clean).replace('\n', '\r\n')],
    ['with blank rows', `\n,,\n${csvOf(clean, {newline: '\n , ,\n\n'})}\n,,\n`],
    ['with its header again on a second page', [header, body[0], header, body[1]]],
    ["as Excel's Unicode Text", unicodeText()],
    ['as big-endian UTF-16', unicodeText().swap16()],
    ['with decomposed accents', csvOf(clean).normalize('NFD')],
    [
      'with other names, in capitals and without accents',
      [[' TEN HANG ', 'gia ban (VNĐ)', 'TỒN KHO*'], ...body],
    ],
    [
      'in another order, among other columns',
      clean.map(([title, price, stock], at) => ['', stock, at || 'Giá vốn', price, title]),
    ],
    ['with 150,000 VND', spelled('150,000 VND', '1,200,000.00', '1,200')],
    ['with 150k', spelled('150k', '1tr2', '1200.0')],
    ['with 150.000,00', spelled('150.000,00', '1 200 000 ₫', '1200.0000')],
    ["with VND first, and text's apostrophe", spelled('VND 150000', "'1200000", "'1200")],
    ['with full-width digits', spelled('１５００００', '１，２００，０００', '１２００')],
    ['as a workbook', workbookOf(clean)],
    [
      'as a workbook with a title and text for numbers',
      workbookOf([['Bảng giá'], [], ...spelled('150.000đ', '1200000', '1200')]),
    ],
    [
      "on a workbook's second sheet",
      writeWorkbook([
        {data: [['Hướng dẫn']], sheet: 'A'},
        {data: clean, sheet: 'B'},
      ]).toBuffer(),
    ],
    [
      "as a formula's inexact result",
      workbookWith(xml => xml.replace('<v>150000</v>', '<f>Z1*1.1</f><v>150000.00000000003</v>')),
    ],
    [
      'with prefixed tags and no addresses',
      workbookWith(xml => xml.replace(/ r="\w+"/g, '').replace(/<(\/?)(\w)/g, '<$1x:$2')),
    ],
  ])('%s', async ([, sheet]) => {
    expect(await preview(await sheet)).toMatchObject({
      format: 'plain',
      products: meant,
      problems: [],
    });
  });

  test('whatever its cells hold, and wherever the reader cuts a long file', async () => {
    const cell = fc.string({
      unit: fc.constantFrom('ấ', '"', ',', ';', '\t', '\n', ' '),
      maxLength: 9,
    });
    const cells = fc.array(cell, {minLength: 1, maxLength: 7});
    const shape = {headings: {a: ['a'], b: ['b']}, required: ['a', 'b']};
    const readsBack = fc.asyncProperty(
      cells,
      fc.constantFrom(',', ';', '\t'),
      async (texts, delimiter) => {
        const rows = Array.from({length: 700}, (_, at) => [
          `${at}`.repeat(70),
          `x${texts[at % texts.length]}x`,
        ]);
        const read = await readTable(Buffer.from(csvOf([['a', 'b'], ...rows], {delimiter})), shape);
        expect(read.rows.map(({cells: {a, b}}) => [a, b])).toEqual(rows);
        expect(read.rows.at(-1).row).toBe(csvOf(rows.slice(0, -1)).split('\n').length + 2);
      },
    );
    await fc.assert(readsBack, {seed: 8, numRuns: 20});
  });
});

test("KiotViet's variants are gathered, and its cost is not the price", async () => {
  expect(await preview(await workbookOf(kiotVietRows))).toMatchObject({
    format: 'kiotviet',
    problems: [],
    needs: ['category', 'returnDays', 'weightGrams'],
    products: [
      {
        title: KIOTVIET_TITLES[0],
        variants: [
          {row: 2, sku: 'SP000001', label: 'Đỏ, XS', price: 150000, stock: 40, weightGrams: 180},
          {row: 4, sku: 'SP000002', label: 'Đỏ, L', price: 160000, stock: 3, weightGrams: 200},
        ],
      },
      {title: KIOTVIET_TITLES[1], variants: [{label: '', price: 315000}]},
      {title: KIOTVIET_TITLES[2]},
    ],
  });
});

test.for([
  ['12.0000', '200.0000', 12, 200],
  ['5,00000', '1.5000 kg', 5, 1500],
  ['0.0000', '0.2500 kg', 0, 250],
  ['0.000', '200.00', 0, 200],
  ['12.000', '1.500', 12_000, 1500],
])(
  'a stock of %s and a weight of %s are %i and %i g',
  async ([count, weight, stock, weightGrams]) => {
    const {products} = await preview([
      [...header, 'Trọng lượng'],
      ['Ấm', 9000, count, weight],
    ]);
    expect(products).toMatchObject([{variants: [{stock, weightGrams}]}]);
  },
);

test('a variant that is related to another variant joins their product', async () => {
  const third = kiotVietRows[3].with(2, 'SP000009').with(7, 'MÀU:Lam|SIZE:L').with(8, 'SP000002');
  const {products} = await preview([...kiotVietRows, third]);
  expect(products.map(({variants}) => variants.length)).toEqual([3, 1, 1]);
});

test.for<[string, Rows]>([
  ['an example', [['Bắt buộc.\nKhông sửa'], [], ['Ví dụ', 'Áo mẫu', 'Đỏ', 100000, 10]]],
  ['limits', [[], [null, null, null, '1000-120000000', '0-999999'], []]],
  ['been deleted', []],
])("Shopee's products are the same when its guide has %s", async ([, guide]) => {
  const sizes = ['38', '39', '40', '41'];
  const rows = [
    [],
    [],
    ['Mã Sản phẩm', 'Tên Sản phẩm', 'Tên phân loại', 'Giá', 'Số lượng'],
    ...guide,
    ...sizes.map((size, at) => [23456789012, at === 0 ? 'Dép cói' : null, size, 89000, 7]),
  ];
  for (const sheet of [await workbookOf(rows), rows, `sep=,\n${csvOf(rows)}`]) {
    expect(await preview(sheet)).toMatchObject({
      products: [{title: 'Dép cói', variants: sizes.map(label => ({label}))}],
      problems: [],
    });
  }
});

test("a first product without a code is not taken for Shopee's guide", async () => {
  const rows = ['', 'A1', 'A2', 'A3'].map(code => [code, null, `Ấm ${code}`, 9000, 1]);
  const {products} = await preview([['Bảng giá'], [], ['Mã SP', 'Phân loại', ...header], ...rows]);
  expect(products).toHaveLength(4);
});

test("Shopee's header is on row 3, and the guide under it is no problem", async () => {
  const rows = [
    ['et_title_product_id', 'et_title_product_name', 'et_title_variation_name'],
    ['sales_info', '220408_1', 0],
    ['Mã Sản phẩm', 'Tên Sản phẩm', 'Tên phân loại', 'SKU Sản phẩm', 'SKU', 'Giá', 'Số lượng'],
    [null, null, null, null, null, 'Bắt buộc', 'Bắt buộc'],
    [],
    [
      null,
      null,
      null,
      null,
      'Dưới 100 ký tự',
      'Nhập giá từ 1000 đến 120000000',
      'Nhập 0 đến 999999',
    ],
    [23456789012, 'Dép cói', 'Nâu,38', 'DEP', 'DEP-38', '89000', '7'],
    [23456789012, 'Dép cói', 'Nâu,39', 'DEP', null, '95000', '0'],
    [23456789013, 'Nón lá', null, null, null, 'liên hệ', '4'],
  ];
  expect(await preview(await workbookOf(rows))).toMatchObject({
    format: 'shopee',
    products: [
      {title: 'Dép cói', variants: [{row: 7, label: 'Nâu,38', price: 89000}, {price: 95000}]},
    ],
    problems: [{row: 9, column: 'Giá'}],
  });
});

test.for([
  ['Chén,1.500k,1', 'Giá', 'not a clear amount'],
  ['Chén,1500.5,1', 'Giá', 'not a clear amount'],
  ['Chén,150,1', 'Giá', 'not between 1.000'],
  ['Chén,,1', 'Giá', 'empty'],
  ['Chén,9000,-2', 'Số lượng', 'whole number'],
  ['Chén,9000,1,1.500 kg', 'Trọng lượng', 'not a clear weight'],
  ['Chén,9000,1,0.5', 'Trọng lượng', 'not a clear weight'],
  ['Chén,9000,1,,8.93E+12', 'SKU', 'rounded'],
  ['Chén,9000,1,,a-1', 'SKU', 'already on row 3'],
  ['ấm TRÀ,9000,1', 'Tên sản phẩm', 'Row 3 has the same name'],
  ['Chén g?m,9000,1', 'Tên sản phẩm', 'CSV UTF-8'],
  ['Ch\0én,9000,1', 'Tên sản phẩm', 'CSV UTF-8'],
  [Buffer.from('Chén,9000,1', 'latin1'), 'Tên sản phẩm', 'CSV UTF-8'],
  ['#N/A,9000,1', 'Tên sản phẩm', 'formula'],
  [`${'a'.repeat(201)},9000,1`, 'Tên sản phẩm', 'longer than 200'],
  ['Chén,9000,1,500,200,B-1', null, 'more cells'],
  ['Tổng cộng,159000,6', null, 'a total'],
] as const)(
  '%s is a problem, named by its line and column, and left out',
  async ([line, column, words]) => {
    const above = `Bảng giá\n${header},Trọng lượng,SKU\n"Ấm\ntrà",150000,5,"1,2 kg",A-1\n\n`;
    expect(await preview(Buffer.concat([Buffer.from(above), Buffer.from(line)]))).toMatchObject({
      products: [{title: 'Ấm trà', variants: [{weightGrams: 1200}]}],
      problems: [{row: 6, column, message: expect.stringContaining(words)}],
    });
  },
);

test("a workbook's fraction or date is not taken for an amount", async () => {
  const date = {type: Date, value: new Date('2026-05-01'), format: 'dd/mm/yyyy'};
  const {products, problems} = await preview(
    await workbookOf([header, ['Ấm', 150.125, 1], ['Chén', date, 1]]),
  );
  expect(products).toEqual([]);
  expect(problems.map(({message}) => /“(.*)”/.exec(message)[1])).toEqual(['150.125', '2026-05-01']);
});

test('a brief preview counts what it leaves out, and the problems page in either language', async () => {
  const rows = Array.from({length: 60}, (_, at) => [`Chén ${at}`, at % 2 ? 9000 : '', 1]);
  const brief = await seller.call(previewImportRoute, {
    ...fileOf([header, ...rows]),
    view: 'brief',
  });
  expect(brief).toMatchObject({productCount: 30, problemCount: 30});
  expect([brief.products.length, brief.problems.length, brief.problems[0].message]).toEqual([
    5,
    5,
    'Ô này đang trống',
  ]);
  const problems = await seller.everyItem(importProblemsRoute, {id: brief.id});
  expect(problems.map(({row}) => row)).toEqual(Array.from({length: 30}, (_, at) => 2 + 2 * at));
});

test.for<[string, () => unknown, string]>([
  ['only a cost', () => 'Tên hàng,Giá vốn,Tồn kho\nẤm,90000,1', 'lacks “Giá bán”'],
  ['two prices', () => `${header},Giá bán\nẤm,90000,1,80000`, '“Giá” and “Giá bán”'],
  ['a quotation mark that swallows rows', () => `${header}\n"Ấm,9000,1\nChén,9000,1`, 'Row 2'],
  ['nothing in it', () => '', 'lacks “Tên sản phẩm”'],
  ['a header that is not UTF-8', () => Buffer.from('Tên hàng,Giá,T?n kho', 'latin1'), 'CSV UTF-8'],
  ['half a workbook', async () => (await workbookOf(clean)).subarray(0, 900), 'cannot be read'],
  ['tags nested without end', () => workbookWith(() => '<a>'.repeat(100_000)), 'cannot be read'],
  ['over 20 MB', () => Buffer.alloc(20 * 2 ** 20 + 1, 'a'), 'larger than 20 MB'],
  ['one row of 11 MB', () => `${header}\n${'a,'.repeat(5_800_000)}`, 'Row 2 is too long'],
  ['50,001 rows', () => header + '\na,9000,1'.repeat(50_001), 'more than 50.000 rows'],
  [
    'a few kilobytes that unpack huge',
    () => workbookWith(xml => xml + ' '.repeat(8_000_000)),
    'unpacks',
  ],
])('a file with %s is refused', async ([, make, words]) => {
  expect((await refusal(await make())).message).toContain(words);
});
