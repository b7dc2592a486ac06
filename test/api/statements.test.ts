import {beforeEach, expect, test} from 'vitest';
import {casesRoute, resolveCaseRoute} from '../../models/operatorMoney';
import {applySheetRoute} from '../../models/operatorSheets';
import {DAY, formatDate, HOUR, later, MINUTE} from '../../models/time';
import {openBankDesk} from '../support/bankDesk';
import {csvOf} from '../support/sheets';
import {applySheet, previewSheet} from '../support/sheetUploads';
import {staffAllHours, statementOf} from '../support/statements';

const {market, operator, now, unpaid, apply, goToTomorrowAt} = await openBankDesk();
const outcomesOf = ({rows}) => rows.map(row => row.outcome);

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
  expect([applied.status, applied.toApply, outcomesOf(applied)]).toEqual(['applied', 0, expected]);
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

test('a transfer that the bank dates by a later booking day pays its order, once', async () => {
  const [one, counted] = [await unpaid(), await unpaid()];
  await apply([counted.transfer()]);
  await market.advance(2 * DAY);
  const rows = [one, counted].map(({amount, reference}) => [formatDate(now()), amount, reference]);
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
  await applySheet(market, 'bank', `Ngày,Số tiền,Nội dung\n${formatDate(now())},${one.amount},CK`);
  const [{id, amountVnd}] = await operator.everyItem(casesRoute, {status: 'open'});
  const match = {remedy: 'match', orderCode: one.order.code, note: 'Đã gọi người mua'};
  await operator.call(resolveCaseRoute, {id, amountVnd, ...match});
  expect(await one.read()).toMatchObject({paymentStatus: 'paid', refunds: []});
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
