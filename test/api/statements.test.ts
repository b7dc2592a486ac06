import {beforeEach, describe, expect, test} from 'vitest';
import {paymentMethodsRoute, placeOrderRoute, checkoutRoute} from '../../models/checkout';
import {
  awaitedTransfersRoute,
  bankDeskRoute,
  giveUpTransfersRoute,
  saveStaffedHoursRoute,
} from '../../models/operatorBank';
import {casesRoute, queuesRoute, resolveCaseRoute} from '../../models/operatorMoney';
import {
  applySheetRoute,
  mapSheetRoute,
  sheetRowsRoute,
  uploadSheetRoute,
} from '../../models/operatorSheets';
import {
  addDays,
  DAY,
  formatDate,
  HOUR,
  later,
  MINUTE,
  startOfVietnamDay,
  vietnamDay,
} from '../../models/time';
import {setPriceList} from '../support/counter';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {csvOf, fileOf, workbookOf} from '../support/sheets';
import {applySheet, previewSheet} from '../support/sheetUploads';
import {
  clockOf,
  staffAllHours,
  statementOf,
  statementRows,
  type Transfer,
} from '../support/statements';

const market = await openMarket({unconnected: true});
const {operator} = market;
await setPriceList(market);
const seller = await market.seller();
const product = await seller.list({stock: 500});
const now = () => market.standIns.clock.now();
const apply = (transfers: Transfer[]) => applySheet(market, 'bank', statementOf(transfers));
const outcomesOf = ({rows}) => rows.map(row => row.outcome);
const fee = (): Transfer => ({at: now(), amount: -1100, memo: 'Phi SMS'});
const goToTomorrowAt = (time: number) =>
  market.advance(later(startOfVietnamDay(now()), DAY + time).getTime() - now().getTime());

async function unpaid() {
  const buyer = await market.buyer();
  const order = await buyer.order(product, 1, {paymentMethod: 'bank'});
  const {reference, amount} = await buyer.startPayment(order);
  const transfer = (changes?: Partial<Transfer>): Transfer => ({
    at: now(),
    amount,
    memo: `MBVCB.1.${reference}.CT tu 001`,
    ...changes,
  });
  return {buyer, order, reference, amount, transfer, read: () => buyer.read(order)};
}

test('transfers are offered only in staffed hours, which end 30 minutes early', async () => {
  const buyer = await market.buyer();
  const place = async paymentMethod =>
    buyer.send(placeOrderRoute, await buyer.checkoutOf([lineOf(product, 1)], {paymentMethod}));
  expect(await buyer.call(paymentMethodsRoute)).toEqual({methods: ['cod']});
  expect((await place('bank')).body.code).toBe('payment_method_unavailable');

  await operator.call(saveStaffedHoursRoute, {week: Array(7).fill({from: '08:00', to: '17:00'})});
  await goToTomorrowAt(16 * HOUR + 28 * MINUTE);
  expect(await buyer.call(paymentMethodsRoute)).toEqual({methods: ['bank', 'ewallet', 'cod']});
  const lastOne = (await place('ewallet')).body;

  await market.advance(3 * MINUTE);
  const opensAt = later(startOfVietnamDay(now()), DAY + 8 * HOUR).toISOString();
  expect(await buyer.call(paymentMethodsRoute)).toEqual({
    methods: ['cod'],
    paused: [
      {method: 'bank', opensAt},
      {method: 'ewallet', opensAt},
    ],
  });
  expect(await operator.call(bankDeskRoute)).toMatchObject({
    source: 'statements',
    offeredNow: false,
    offeredFrom: opensAt,
  });
  for (const method of ['bank', 'ewallet']) {
    expect((await place(method)).body).toMatchObject({
      code: 'transfers_closed',
      message: expect.stringContaining(`08:00 · ${formatDate(opensAt)}`),
    });
  }

  // What was ordered in time can still be paid, and waits through the night.
  const {reference, amount, channel} = await buyer.startPayment(lastOne);
  const at = now();
  await goToTomorrowAt(9 * HOUR);
  await apply([{at, amount, memo: `MOMO ${reference}`}]);
  expect([channel, (await buyer.read(lastOne.orders[0])).paymentStatus]).toEqual([
    'transfer',
    'paid',
  ]);
});

describe('at any hour', () => {
  beforeEach(async () => {
    await staffAllHours(market);
    await goToTomorrowAt(9 * HOUR);
  });

  test('the preview changes nothing, and says what each row then does', async () => {
    const [exact, short, halves, excess, twice, late] = [
      await unpaid(),
      await unpaid(),
      await unpaid(),
      await unpaid(),
      await unpaid(),
      await unpaid(),
    ];
    const broken = exact.reference.toLowerCase().replace(/^(...)(...)/, '$1 $2-');
    const transfers = [
      exact.transfer({memo: `Nguyễn Văn Á chuyển tiền${broken}FT27011`}),
      short.transfer({amount: short.amount - 1000}),
      halves.transfer({amount: 1000}),
      halves.transfer({amount: halves.amount - 1000}),
      excess.transfer({amount: excess.amount + 7000}),
      twice.transfer(),
      twice.transfer(),
      {at: now(), amount: 55_000, memo: 'khong ghi ma'},
      {at: now(), amount: 56_000, memo: `${exact.reference} ${late.reference}`},
      {at: now(), amount: 299_000, memo: 'TV0912345678'},
      {at: later(now(), -300 * DAY), amount: 57_000, memo: 'tien nha'},
      exact.transfer({amount: -exact.amount}),
    ];
    await market.advance(31 * MINUTE);
    transfers.push(late.transfer());
    const expected = [
      'paid',
      'short',
      'short',
      'paid',
      'excess',
      'paid',
      'refunded',
      'unmatched',
      'unmatched',
      'membership',
      'earlier',
      'outgoing',
      'refunded',
    ];

    const preview = await previewSheet(market, 'bank', statementOf(transfers));
    expect(outcomesOf(preview)).toEqual(expected);
    expect(preview).toMatchObject({status: 'previewed', toApply: 11});
    expect(preview.rows[0]).toMatchObject({
      row: 2,
      subject: exact.order.code,
      amountVnd: exact.amount,
    });
    expect((await exact.read()).paymentStatus).toBe('unpaid');

    const applied = await apply(transfers);
    expect([applied.status, applied.toApply, outcomesOf(applied)]).toEqual([
      'applied',
      0,
      expected,
    ]);
    await market.advance(0);
    const orders = await Promise.all(
      [exact, short, halves, excess, twice, late].map(one => one.read()),
    );
    expect(
      orders.map(({status, refunds}) => [status, ...refunds.map(refund => refund.amountVnd)]),
    ).toEqual([
      ['pending'],
      ['cancelled', short.amount - 1000],
      ['pending'],
      ['pending', 7000],
      ['pending', twice.amount],
      ['cancelled', late.amount],
    ]);
    const cases = await operator.everyItem(casesRoute, {status: 'open'});
    expect(cases.map(({amountVnd}) => amountVnd).sort()).toEqual([299_000, 55_000, 56_000]);
    expect((await operator.refusal(applySheetRoute, {id: applied.id})).code).toBe('sheet_moved_on');
    expect((await apply(transfers)).outcomes.map(({name, count}) => [name, count])).toEqual([
      ['counted', 11],
      ['earlier', 1],
      ['outgoing', 1],
    ]);
  });

  test('an unpaid order waits until a whole statement reaches past its deadline', async () => {
    const one = await unpaid();
    const early = fee();
    await market.advance(2 * HOUR);
    const isWaiting = async () => {
      await market.advance(0);
      return (await one.read()).status === 'pending';
    };
    expect(await operator.everyItem(awaitedTransfersRoute)).toMatchObject([
      {orderCodes: one.order.code, references: [one.reference], dueVnd: one.amount, overdue: true},
    ]);
    expect((await operator.call(queuesRoute)).awaitedTransfers).toBe(1);
    expect(await one.buyer.call(checkoutRoute, {id: one.order.checkoutId})).toMatchObject({
      awaitsStatement: true,
      payBy: null,
    });

    await apply([early]);
    await applySheet(
      market,
      'bank',
      `${statementOf([early, {...fee(), amount: 11}])}\n${formatDate(now())},,,"1,5",x`,
    );
    expect(await isWaiting()).toBe(true);
    await market.advance(DAY);
    await apply([fee()]);
    expect(await isWaiting()).toBe(true);
    await apply([early, fee()]);
    expect(await isWaiting()).toBe(true);
    await apply([early, {...fee(), amount: 12, memo: 'Tra lai'}]);
    expect(await isWaiting()).toBe(false);
  });

  test('the preview names the orders that it would cancel, and spares one that may be paid', async () => {
    const [paid, abandoned] = [await unpaid(), await unpaid()];
    const forgetful = await market.buyer();
    const order = await forgetful.order(product, 3, {paymentMethod: 'bank'});
    await forgetful.startPayment(order);
    const transfers = [paid.transfer(), {at: now(), amount: order.total, memo: 'AN chuyen tien'}];
    await market.advance(2 * HOUR);
    transfers.push(fee());

    const preview = await previewSheet(market, 'bank', statementOf(transfers));
    expect(preview.warning?.match(/TX-\w+/g)).toEqual([abandoned.order.code]);
    expect(preview.rows[1].note).toContain(order.code);
    await apply(transfers);
    await market.advance(0);
    expect((await abandoned.read()).status).toBe('cancelled');

    expect((await apply(transfers)).warning).toBeNull();
    await market.advance(0);
    expect(await operator.everyItem(awaitedTransfersRoute)).toMatchObject([
      {orderCodes: order.code, mayBePaid: true},
    ]);
    const [{id, amountVnd}] = await operator.everyItem(casesRoute, {status: 'open'});
    const match = {remedy: 'match', orderCode: order.code, note: 'Đã gọi người mua'};
    await operator.call(resolveCaseRoute, {id, amountVnd, ...match});
    expect(await forgetful.read(order)).toMatchObject({paymentStatus: 'paid', refunds: []});
  });

  test('a transfer that the bank dates by a later booking day pays its order, once', async () => {
    const [one, counted] = [await unpaid(), await unpaid()];
    await apply([counted.transfer()]);
    await market.advance(2 * DAY);
    const rows = [one, counted].map(({amount, reference}) => [
      formatDate(now()),
      amount,
      reference,
    ]);
    const file = csvOf([['Ngày', 'Số tiền', 'Nội dung'], ...rows]);
    expect(outcomesOf(await applySheet(market, 'bank', file))).toEqual(['paid', 'counted']);
    expect(outcomesOf(await applySheet(market, 'bank', file))).toEqual(['counted', 'counted']);
    for (const {read} of [one, counted]) {
      expect(await read()).toMatchObject({status: 'pending', paymentStatus: 'paid', refunds: []});
    }
  });

  test('and so it does when an operator has to match it', async () => {
    const one = await unpaid();
    await market.advance(DAY);
    await applySheet(
      market,
      'bank',
      `Ngày,Số tiền,Nội dung\n${formatDate(now())},${one.amount},CK`,
    );
    const [{id, amountVnd}] = await operator.everyItem(casesRoute, {status: 'open'});
    const match = {remedy: 'match', orderCode: one.order.code, note: 'Đã gọi người mua'};
    await operator.call(resolveCaseRoute, {id, amountVnd, ...match});
    expect(await one.read()).toMatchObject({paymentStatus: 'paid', refunds: []});
  });

  test('or until an operator gives it up, or three days have passed', async () => {
    const [givenUp, paid, forgotten] = [await unpaid(), await unpaid(), await unpaid()];
    const neverOpened = await givenUp.buyer.order(product, 1, {paymentMethod: 'bank'});
    const ids = [givenUp, paid].map(({order}) => order.checkoutId);
    expect((await operator.refusal(giveUpTransfersRoute, {ids})).code).toBe('order_moved_on');
    const transfer = paid.transfer();
    await market.advance(HOUR);
    expect((await givenUp.buyer.read(neverOpened)).status).toBe('cancelled');
    await apply([transfer]);
    await operator.call(giveUpTransfersRoute, {ids});
    const statuses = () =>
      Promise.all([givenUp, paid, forgotten].map(async one => (await one.read()).status));
    expect(await statuses()).toEqual(['cancelled', 'pending', 'pending']);
    await seller.accept(paid.order);
    await market.advance(3 * DAY);
    expect(await statuses()).toEqual(['cancelled', 'confirmed', 'cancelled']);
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

  test('a row with only its day pays an order of that day', async () => {
    const one = await unpaid();
    await market.advance(5 * HOUR);
    await applySheet(
      market,
      'bank',
      `Ngày,Số tiền,Nội dung\n${formatDate(now())},${one.amount},${one.reference}`,
    );
    expect(await one.read()).toMatchObject({status: 'pending', paymentStatus: 'paid'});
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
});
