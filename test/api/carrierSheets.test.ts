import fc from 'fast-check';
import {expect, test} from 'vitest';
import {auditLogRoute} from '../../models/operator';
import {
  correctTrackingCodeRoute,
  saveCarrierWordsRoute,
  unknownWordsRoute,
} from '../../models/operatorShipping';
import {handInOrderRoute} from '../../models/shipping';
import {addDays, DAY, formatDate, vietnamDay} from '../../models/time';
import {carrierWebhookRoute} from '../../models/webhooks';
import {balanceOf} from '../../server/records/ledger';
import {
  byHand,
  cashSheet,
  connectCarrier,
  handedInDeal,
  setPriceList,
  statusSheet,
} from '../support/counter';
import {codesOf} from '../support/deals';
import {openMarket} from '../support/market';
import {ago} from '../support/moments';
import {Partner} from '../support/Partner';
import {collide, tally} from '../support/races';
import {workbookOf} from '../support/sheets';
import {applySheet, previewSheet} from '../support/sheetUploads';

const market = await openMarket({unconnected: true});
const {operator} = market;
await setPriceList(market);
await operator.call(saveCarrierWordsRoute, {
  words: [
    {word: 'Đã lấy hàng', step: 'picked_up'},
    {word: 'Đang vận chuyển', step: 'in_transit'},
    {word: 'Giao thành công', step: 'delivered'},
    {word: 'Đã hoàn', step: 'returned_to_sender'},
    {word: 'Chờ lấy', step: null},
  ],
});

const day = (offset = 0) => addDays(vietnamDay(ago(market, 0)), offset);
const date = (offset = 0) => formatDate(day(offset));
const outcomesOf = ({rows}: {rows: {outcome: string}[]}) => rows.map(({outcome}) => outcome);
const statuses = (...rows: string[][]) => applySheet(market, 'parcel_statuses', statusSheet(rows));
const cash = (...rows: (string | number)[][]) => applySheet(market, 'parcel_cash', cashSheet(rows));
const owed = async ({id}: {id: string}) => 0 - (await balanceOf(market.database, ['carrier', id]));

async function deliveredDeal() {
  const deal = await handedInDeal(market);
  await byHand(market, deal.order, 'delivered');
  return {...deal, code: deal.order.trackingCode};
}

test('a preview changes nothing, and overlapping sheets give one timeline in travel order', async () => {
  const {buyer, order} = await handedInDeal(market);
  const code = order.trackingCode;
  await market.advance(3 * DAY);
  const first = [
    [code, 'ĐANG  VẬN CHUYỂN', `${date(-2)} 21:03:47`],
    [code.toLowerCase(), 'Đã lấy hàng', `${date(-2)} 08:00`],
    [code, 'Chờ lấy', ''],
  ];
  const preview = await previewSheet(market, 'parcel_statuses', statusSheet(first));
  expect(outcomesOf(preview)).toEqual(['new', 'new', 'passed_over']);
  expect(await buyer.read(order)).toMatchObject({status: 'confirmed'});

  await statuses(...first);
  const second = await statuses(
    [code, 'Giao thành công', date(-1)],
    [code, 'Đang vận chuyển', date(-1)],
    [code, 'Đang vận chuyển', date(-2)],
    [code, 'Giao thành công', date(-1)],
  );
  expect(outcomesOf(second)).toEqual(['new', 'new', 'counted', 'counted']);
  const delivered = await buyer.read(order);
  expect(codesOf(delivered).slice(3)).toEqual([
    'picked_up',
    'in_transit',
    'in_transit',
    'delivered',
  ]);
  expect(delivered.deliveredAt).toBe(`${day(-1)}T16:59:59.000Z`);
});

test('an unknown status is asked about once, and its accents matter', async () => {
  const {buyer, order} = await handedInDeal(market);
  const row = [order.trackingCode, 'Đã hoãn', date()];
  const {id, ...sheet} = await statuses(row, row);
  expect(outcomesOf(sheet)).toEqual(['unknown_status', 'unknown_status']);
  expect(await operator.call(unknownWordsRoute, {id})).toEqual({
    words: [{word: 'đã hoãn', rows: 2}],
  });

  await operator.call(saveCarrierWordsRoute, {words: [{word: 'đã hoãn', step: 'in_transit'}]});
  await statuses([order.trackingCode, 'Đã hoãn'.normalize('NFD'), date()]);
  expect(await buyer.read(order)).toMatchObject({status: 'shipped'});
});

test('unknown codes and doubtful dates are named, and applied to nothing', async () => {
  const {buyer, order} = await handedInDeal(market);
  const code = order.trackingCode;
  const file = statusSheet([
    ['EB000000000VN', 'Giao thành công', day()],
    ['1.23457E+11', 'Giao thành công', day()],
    [code, 'Giao thành công', '01/02/2026'],
    [code, 'Giao thành công', day(2)],
    [code, 'Giao thành công', day(-2)],
    [code, '', day()],
  ]);
  const {rows} = await applySheet(market, 'parcel_statuses', file, {dateOrder: null});
  expect(rows).toMatchObject(
    [
      /Không kiện nào có mã “EB000000000VN”/,
      /làm tròn/,
      /ngày\/tháng hoặc tháng\/ngày/,
      /chưa tới/,
      /trước cả đơn hàng/,
      /không có trạng thái/,
    ].map((note, at) => ({row: at + 5, outcome: 'problem', note: expect.stringMatching(note)})),
  );
  expect(await buyer.read(order)).toMatchObject({status: 'confirmed'});
});

test('a status that contradicts an ended parcel opens a case, once', async () => {
  const {order, code} = await deliveredDeal();
  expect(outcomesOf(await statuses([code, 'Đã hoàn', date()]))).toEqual(['contradicts']);
  await market.resolve((await market.casesOf(order))[0], 'noted');
  expect(outcomesOf(await statuses([code, 'Đã hoàn', date()]))).toEqual(['counted']);
  expect(await market.casesOf(order)).toEqual([]);
});

test('cash that comes short opens a case, which the rest closes', async () => {
  const {order, code} = await deliveredDeal();
  const part = [code, '200.000', date()];
  expect((await cash(part, ['Tổng cộng', '200.000', ''])).rows).toMatchObject([
    {outcome: 'short', note: expect.stringContaining('230.000')},
  ]);
  expect(await market.casesOf(order)).toMatchObject([{detail: 'short', amountVnd: 30_000}]);
  expect(outcomesOf(await cash(part, [code, 30_000, date()]))).toEqual(['counted', 'remitted']);
  expect([await owed(order), await market.casesOf(order)]).toEqual([0, []]);
});

test('doubtful cash is held back, and a person can vouch for it', async () => {
  const [half, settled, unpaid] = [
    await deliveredDeal(),
    await deliveredDeal(),
    await deliveredDeal(),
  ];
  await cash([half.code, 115_000, date()]);
  await market.advance(8 * DAY);
  await market.resolve((await market.casesOf(settled.order))[0], 'settled');
  const sheet = await cash(
    [half.code, 115_000, date()],
    [settled.code, 230_000, date()],
    [unpaid.code, 230_000, ''],
    [unpaid.code, -30_000, date()],
    [unpaid.code, '', date()],
  );
  expect(outcomesOf(sheet)).toEqual(Array(5).fill('problem'));
  expect(await Promise.all([half, settled, unpaid].map(({order}) => owed(order)))).toEqual([
    115_000, 0, 230_000,
  ]);

  await byHand(market, half.order, 'cod_remitted', {amountVnd: 115_000});
  expect(await owed(half.order)).toBe(0);
  const [entry] = (await operator.call(auditLogRoute)).items;
  expect(entry).toMatchObject({action: 'parcel_event_recorded', note: 'Đã tra'});
});

test('an operator corrects a mistyped code until it is confirmed, but not to another parcel’s', async () => {
  const [{order, buyer}, other] = [await handedInDeal(market), await handedInDeal(market)];
  const correct = async (mistyped, trackingCode) =>
    (await operator.send(correctTrackingCodeRoute, {mistyped, trackingCode, note: 'Đã tra'})).body;
  expect((await correct('NOSUCHCODE', 'GYK7ABCD')).fields).toHaveProperty('mistyped');
  const taken = await correct(order.trackingCode, other.order.trackingCode);
  expect(taken.fields).toHaveProperty('trackingCode');

  await correct(order.trackingCode, 'gyk7 abcd');
  const [entry] = (await operator.call(auditLogRoute)).items;
  expect(entry).toMatchObject({action: 'tracking_code_corrected', note: 'Đã tra'});
  await byHand(market, {trackingCode: 'GYK7ABCD'}, 'picked_up');
  expect(await buyer.read(order)).toMatchObject({status: 'shipped', trackingCode: 'GYK7ABCD'});
  expect((await correct('GYK7ABCD', 'GYK7ABCE')).code).toBe('tracking_code_fixed');
});

test('a workbook without dates, whose codes are numbers, counts once on any day', async () => {
  const {seller, order} = await handedInDeal(market);
  await seller.call(handInOrderRoute, {id: order.id, trackingCode: '1234567890123'});
  const file = await workbookOf([
    ['Số vận đơn', 'Cước', 'Tiền COD'],
    [1234567890123, 30_000, 230_000],
  ]);
  expect(outcomesOf(await applySheet(market, 'parcel_cash', file))).toEqual(['remitted']);
  await market.advance(DAY);
  expect(outcomesOf(await applySheet(market, 'parcel_cash', file))).toEqual(['counted']);
  await statuses(['1234567890123', 'Giao thành công', date()]);
  expect([await owed(order), await market.casesOf(order)]).toEqual([0, []]);
});

test('two operators who record the same cash at once count it once', async () => {
  const {order} = await deliveredDeal();
  const record = () => byHand(market, order, 'cod_remitted', {amountVnd: 230_000});
  expect(tally(await collide(market, 'carrier_events', [record, record]))).toEqual({
    ok: 1,
    event_already_counted: 1,
  });
  expect(await owed(order)).toBe(0);
});

test('cash counts once in any mix of sheets, hands and a later carrier’s webhooks', async () => {
  const ways = fc.array(fc.constantFrom('sheet', 'hand', 'webhook'), {minLength: 2, maxLength: 4});
  const property = fc.asyncProperty(ways, async told => {
    const {order, code} = await deliveredDeal();
    const disconnect = connectCarrier(market);
    const event = {
      eventId: 'r-1',
      trackingCode: code,
      code: 'cod_remitted' as const,
      amountVnd: 230_000,
    };
    const tell = {
      sheet: () => cash([code, 230_000, date()]),
      hand: () => byHand(market, order, 'cod_remitted', {amountVnd: 230_000}),
      webhook: () => new Partner(market).call(carrierWebhookRoute, {...event, at: ago(market, 0)}),
    };
    for (const way of told) {
      await tell[way]();
      expect(await owed(order)).toBe(0);
    }
    disconnect();
  });
  await fc.assert(property, {
    seed: 1,
    numRuns: 6,
    examples: [[['sheet', 'webhook', 'webhook', 'sheet']]],
  });
});
