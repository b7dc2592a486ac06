import {beforeEach, expect, test} from 'vitest';
import {
  applySheetRoute,
  mapSheetRoute,
  sheetRowsRoute,
  uploadSheetRoute,
} from '../../models/operatorSheets';
import {addDays, formatDate, HOUR, later, vietnamDay} from '../../models/time';
import {openBankDesk} from '../support/bankDesk';
import {csvOf, fileOf, workbookOf} from '../support/sheets';
import {previewSheet} from '../support/sheetUploads';
import {clockOf, staffAllHours, statementRows} from '../support/statements';

const {market, operator, now, unpaid, apply, fee, goToTomorrowAt} = await openBankDesk();

beforeEach(async () => {
  await staffAllHours(market);
  await goToTomorrowAt(9 * HOUR);
});

test('a statement gives the same matches however it was saved', async () => {
  const [one, other] = [await unpaid(), await unpaid()];
  const transfers = [
    one.transfer({number: '00451'}),
    other.transfer({amount: 1_250_000, number: '00452'}),
    {...fee(), number: '00453'},
  ];
  const [day, time, iso] = [formatDate(now()), clockOf(transfers[0].at), vietnamDay(now())];
  const grouped = (amount: number, locale: string) => Math.abs(amount).toLocaleString(locale);
  const sides = (amount: number, text: unknown, blank: unknown = null) =>
    amount < 0 ? [text, blank] : [blank, text];
  const letterhead = [
    ['NGÂN HÀNG TMCP VÍ DỤ'],
    ['SAO KÊ TÀI KHOẢN'],
    ['Số tài khoản:', '0011002233'],
    ['Chủ tài khoản', 'CONG TY TAN XUONG'],
    ['Từ ngày', day, 'Đến ngày', day],
    [],
  ];
  const footer = [
    ['Tổng số', null, '1.100', '1.380.000'],
    ['Số dư cuối kỳ', null, null, '9.000.000'],
    ['Trân trọng cảm ơn Quý khách! Hotline 1900 0000'],
    ['Người lập', 'Kiểm soát'],
  ];
  const files = {
    letterhead: csvOf([...letterhead, ...statementRows(transfers), ...footer], {
      delimiter: ';',
      newline: '\r\n',
    }),
    signedNewestFirst: csvOf([
      ['Description', 'Amount (VND)', 'Transaction date', 'Time'],
      ...transfers
        .toReversed()
        .map(({memo, amount}) => [
          memo,
          `${amount < 0 ? '-' : '+'}${grouped(amount, 'en')}.00`,
          iso,
          time.slice(0, 5),
        ]),
    ]),
    markedUtf16: Buffer.from(
      `\ufeff${csvOf([['Ngày', 'Nợ/Có', 'Số tiền', 'Diễn giải'], ...transfers.map(({memo, amount}) => [day, amount < 0 ? 'D' : 'C', grouped(amount, 'vi'), memo])], {delimiter: '\t'})}`,
      'utf16le',
    ),
    twoRowHeader: await workbookOf([
      ...letterhead,
      ['STT\nNo', 'Ngày giao dịch/\nTransaction Date', 'Số CT', 'Số tiền', null, 'Nội dung'],
      [null, null, null, 'Ghi nợ', 'Ghi có', null],
      ...transfers.map(({at, memo, amount, number}, row) => [
        row + 1,
        {
          value: later(at, 7 * HOUR - at.getMilliseconds()),
          type: Date,
          format: 'dd/mm/yyyy hh:mm',
        },
        Number(number),
        ...sides(amount, Math.abs(amount), 0),
        memo,
      ]),
      ...footer,
    ]),
  };
  const matches = async file =>
    (await previewSheet(market, 'bank', file)).rows
      .map(({outcome, subject, amountVnd}) => [outcome, subject, amountVnd])
      .sort();
  for (const [name, file] of Object.entries(files)) {
    expect(await matches(file), name).toEqual([
      ['excess', other.order.code, 1_250_000],
      ['outgoing', '', 1100],
      ['paid', one.order.code, one.amount],
    ]);
  }
  await apply(transfers);
  for (const [name, file] of Object.entries(files)) {
    expect(
      (await matches(file)).map(([outcome]) => outcome),
      name,
    ).toEqual(['counted', 'counted', 'outgoing']);
  }
});

test('columns are mapped once, and what is unclear is named and left out', async () => {
  const one = await unpaid();
  const [day, before] = [vietnamDay(now()), addDays(vietnamDay(now()), -2)];
  const rows = [
    ['Khi', 'Bao nhiêu', 'Lời nhắn'],
    ['01/02/2020', '5000', 'a'],
    [day, '1,5', 'b'],
    [before, '5000', one.reference],
    [day, '', one.reference],
    [day, '1', '500', 'c'],
  ];
  const upload = sheet =>
    operator.call(uploadSheetRoute, {kind: 'bank', name: 'a.csv', ...fileOf(sheet)});
  const {id, status, mapping, columns} = await upload(rows);
  expect([status, mapping.columns, columns[1]]).toEqual([
    'unmapped',
    {},
    {key: 'baonhieu', letter: 'B', heading: 'Bao nhiêu', samples: ['5000', '1,5', '5000']},
  ]);
  expect((await operator.refusal(applySheetRoute, {id})).code).toBe('sheet_moved_on');
  const chosen = {date: 'khi', memo: 'loinhan'};
  expect((await operator.refusal(mapSheetRoute, {id, columns: chosen})).code).toBe(
    'column_unmapped',
  );
  expect(
    (await operator.refusal(mapSheetRoute, {id, columns: {...chosen, amount: 'khi'}})).code,
  ).toBe('column_mapped_twice');

  expect(
    await operator.call(mapSheetRoute, {id, columns: {...chosen, amount: 'baonhieu'}}),
  ).toMatchObject({toApply: 0, outcomes: [{name: 'problem', count: 5}]});
  const {items} = await operator.call(sheetRowsRoute, {id, outcome: 'problem'}, {language: 'en'});
  expect(items.map(({note}) => note)).toEqual(
    [
      /may be day\/month/,
      /“1,5” is not a clear amount/,
      /was not issued until/,
      /no amount/,
      /more cells/,
    ].map(words => expect.stringMatching(words)),
  );

  expect(
    await upload([
      ['LOI NHAN', 'Khi', 'Bao nhiêu'],
      [one.reference, day, one.amount],
    ]),
  ).toMatchObject({status: 'previewed', outcomes: [{name: 'paid', count: 1}]});
  for (const [file, code] of [
    [`${day},5000,a`, 'header_missing'],
    [new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0]), 'not_a_sheet'],
  ] as const) {
    expect((await operator.refusal(uploadSheetRoute, {kind: 'bank', ...fileOf(file)})).code).toBe(
      code,
    );
  }
});
