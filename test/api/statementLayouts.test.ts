import {expect, test} from 'vitest';
import {uploadSheetRoute} from '../../models/operatorSheets';
import {formatDate, HOUR, later} from '../../models/time';
import {handedInDeal, setPriceList} from '../support/counter';
import {openMarket} from '../support/market';
import {csvOf, fileOf, workbookOf} from '../support/sheets';
import {previewSheet} from '../support/sheetUploads';
import {clockOf, staffAllHours} from '../support/statements';

const market = await openMarket({unconnected: true});
await setPriceList(market);
await staffAllHours(market);
const buyer = await market.buyer();
const order = await buyer.order(await (await market.seller()).list(), 1, {paymentMethod: 'bank'});
const {reference, amount} = await buyer.startPayment(order);
const now = market.standIns.clock.now();
const [day, moment] = [formatDate(now), `${formatDate(now)} ${clockOf(now)}`];
const sum = amount.toLocaleString('en');
const memo = `MBVCB.4525.${reference.replace(/^..../, '$&\n')}.CT tu 0351`;

// prettier-ignore
const layouts = {
  'a numbered first column, and vouchers beside the dates': [
    ['SAO KÊ TÀI KHOẢN\nSTATEMENT OF ACCOUNT'],
    ['Ngày thực hiện/ Date:', day],
    ['STT\nNo.', 'Ngày1/\nTNX Date/ Số CT/ Doc No', 'Ngày hiệu lực2/\nEffective date', 'Số tiền ghi nợ/\nDebit', 'Số tiền ghi có/\nCredit', 'Số dư/\nBalance', 'Nội dung chi tiết/\nTransactions in detail'],
    [1, `${day}\n5243.65937`, day, null, sum, '1,230,000', memo],
    [2, `${day} / 5243 - 65938`, day, '1,100', null, '1,228,900', 'THU PHI'],
    ['Tổng số', null, null, '1,100', sum],
    ['Postal address:', null, 'Telex: (0805) 411504'],
  ],
  'both languages with no mark between': [
    ['No', 'Ngày TNX Date/ Số CT Doc No', 'Phát sinh nợ Debit', 'Phát sinh có Credit', 'Nội dung - Details'],
    [1, `${day}\n5243.65937`, null, sum, memo],
    [2, `${day}\n5243.65938`, '1,100', null, 'THU PHI'],
  ],
  'negative debits, and a turnover row': [
    ['Ngày giao dịch\nTransaction Date', 'Diễn giải\nDetails', 'Số bút toán\nTransaction No', 'Nợ TKTT\nDebit', 'Có TKTT\nCredit', 'Số dư\nBalance'],
    [null, 'Số dư đầu kỳ/ Opening balance', null, null, null, 1000],
    [moment, memo, 'FT27011123\\BNK', null, amount, 5000],
    [moment, 'Phi', 'FT27011124', -1100, null, 3900],
    ['Cộng doanh số/ Total volume', null, null, 1100, amount],
  ],
  'English in brackets, and a row of column numbers': [
    ['STT\n(No)', 'Ngày giao dịch\n(Trans.Date)', 'Mã giao dịch\n(Trans.Code)', 'Phát sinh nợ\n(Debit amount)', 'Phát sinh có\n(Credit amount)', 'Diễn giải\n(Txn. Description)', 'Số tham chiếu\n(Reference)'],
    ['(1)', '(2)', '(3)', '(4)', '(5)', '(6)', '(7)'],
    [1, moment, 'DD', '0.00', `${sum}.00`, memo, '0831abCD-7xYz'],
    [2, moment, 'DW', '1,100.00', '0.00', 'Phi', '0831abCD-8xYz'],
  ],
  'a row for each language': [
    ['Ngày giao dịch', 'Ngày hạch toán', 'Số bút toán', 'Phát sinh nợ', 'Phát sinh có', 'Nội dung'],
    ['Transaction date', 'Accounting Date', 'Transaction No', 'Debit', 'Credit', 'Details'],
    [moment, day, 'FT270111', 0, `${sum} VND`, memo],
    [moment, day, 'FT270112', '1,100 VND', 0, 'Phi'],
  ],
  'the shortest headings': [['Ngày', 'NỢ', 'Có', 'Nội dung'], [day, null, sum, memo], [day, 1100, null, 'Phi']],
};

test.each(Object.entries(layouts))('the guessed columns read %s', async (_, rows) => {
  const dated = {value: later(now, 7 * HOUR), type: Date, format: 'dd/mm/yyyy hh:mm'};
  const withRealDates = rows.map(cells => cells.map(cell => (cell === moment ? dated : cell)));
  for (const file of [csvOf(rows, {delimiter: ';'}), await workbookOf(withRealDates)]) {
    const preview = await previewSheet(market, 'bank', file);
    expect(preview.rows.map(({outcome, amountVnd}) => [outcome, amountVnd])).toEqual([
      ['paid', amount],
      ['outgoing', 1100],
    ]);
  }
});

test('a web page named .xls is told to be saved as a workbook', async () => {
  const page = '\ufeff<html><table><tr><td>Ngày</td><td>Số tiền</td></tr></table></html>';
  const upload = {kind: 'bank', name: 'sao-ke.xls', ...fileOf(page)};
  expect((await market.operator.refusal(uploadSheetRoute, upload)).code).toBe('not_a_sheet');
});

test('cash for a parcel that is still on its way is questioned', async () => {
  const {trackingCode, total} = (await handedInDeal(market)).order;
  const file = csvOf([
    ['Mã ĐH', 'Mã ĐH KH', 'Tiền CoD'],
    [trackingCode, 'A1', total],
  ]);
  expect((await previewSheet(market, 'parcel_cash', file)).rows).toMatchObject([
    {outcome: 'remitted', note: expect.stringContaining('chưa được báo là đã giao')},
  ]);
});
