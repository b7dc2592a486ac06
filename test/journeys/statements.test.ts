import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {ordersRoute} from '../../models/orders';
import {DAY, formatDate, HOUR, later, MINUTE, startOfVietnamDay} from '../../models/time';
import {expectBooksToAgree} from '../support/audits';
import {openMarketInBrowser} from '../support/browser';
import {handedInDeal, setPriceList, statusSheet} from '../support/counter';
import {press, sees} from '../support/gestures';
import {lineOf} from '../support/people';
import {workbookOf} from '../support/sheets';
import {staffAllHours, statementRows} from '../support/statements';
import {payTheOneDue} from '../support/transferDesk';

const market = await openMarketInBrowser({unconnected: true});

const now = () => market.standIns.clock.now();
const fillIn = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', {name, exact: true}).fill(text);

async function upload(desk: Page, name: string, buffer: Buffer) {
  const choosing = desk.waitForEvent('filechooser');
  await press(desk, /^Chọn tệp/);
  await (await choosing).setFiles({name, mimeType: 'application/octet-stream', buffer});
}

async function map(desk: Page) {
  await press(desk, 'Cách ghi ngày: Chọn…');
  await press(desk, 'Ngày/tháng/năm', 'radio');
  await press(desk, 'Xem trước');
}

async function apply(desk: Page) {
  await press(desk, 'Áp dụng');
  await press(desk.getByRole('dialog'), 'Áp dụng');
  await sees(desk, 'Đang áp dụng');
  await market.advance(0);
  await sees(desk, 'Đã áp dụng');
}

/** To seven in the morning of a Monday. */
function startTheWeek() {
  const today = startOfVietnamDay(now());
  const daysToMonday = 7 - today.getUTCDay();
  return market.advance(later(today, daysToMonday * DAY + 7 * HOUR).getTime() - now().getTime());
}

test('with nothing connected, a bank order goes from checkout to its payout by uploaded sheets', async () => {
  await startTheWeek();
  await setPriceList(market);
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  await seller.saveBankAccount();
  const {variantId} = lineOf(await seller.list({price: 245_000}), 2);

  const desk = await market.openConsole('#/bank', {as: market.operator});
  await sees(desk, 'Chưa có giờ trực');
  await press(desk, 'Đặt giờ trực');
  await press(desk, 'Lưu giờ trực');
  await sees(desk, 'Đang ngoài giờ trực');

  const shop = await market.openApp(`checkout/${variantId}_2`, {as: buyer, theme: 'light'});
  await sees(shop, `Dùng lại được từ 08:00 ngày ${formatDate(now())}`);
  expect(await shop.getByRole('radio').count()).toBe(1);
  await market.advance(2 * HOUR);
  await shop.reload();
  await press(shop, /Chuyển khoản/, 'radio');
  await press(shop, 'Đặt hàng');
  const memo = shop.frameLocator('iframe').getByRole('button', {name: /Sao chép nội dung/});
  const reference = (await memo.innerText()).trim();
  const [order] = (await buyer.call(ordersRoute)).items;
  const transfer = {
    at: later(now(), MINUTE),
    amount: order.total,
    number: 'FT27018001',
    memo: `MBVCB.327.${reference.toLowerCase().replace(/^..../, '$& ')}.CT tu 0011`,
  };

  await market.advance(HOUR);
  await sees(shop, 'Đang chờ đối chiếu sao kê');
  await press(desk, /^Đơn chờ sao kê/, 'tab');
  await sees(desk, reference);
  await press(desk, 'Tải sao kê lên');
  const fee = {at: now(), amount: -1100, memo: 'Phi SMS', number: 'FT27018002'};
  const statement = await workbookOf([
    ['NGÂN HÀNG TMCP VÍ DỤ'],
    ['Số tài khoản', '0011002233'],
    ...statementRows([fee, transfer]),
    ['Tổng cộng', null, 1100, order.total],
  ]);
  await upload(desk, 'sao-ke.xlsx', statement);
  await map(desk);
  await sees(desk, order.code);
  await apply(desk);
  await sees(shop, 'Đặt hàng thành công');

  await press(desk, 'Quay lại');
  await upload(desk, 'sao-ke (1).xlsx', statement);
  await sees(desk, 'Đã ghi nhận trước đó');

  const factory = await market.openApp(`seller/orders/${order.id}`, {as: seller});
  await press(factory, 'Nhận và in nhãn');
  await press(factory, 'Nhập mã');
  await fillIn(factory, 'Mã vận đơn', 'SM20270082');
  await press(factory, 'Lưu mã');
  await factory.getByRole('button', {name: 'Sửa mã'}).waitFor();

  await desk.goto('/console/#/shipping/statuses');
  await upload(
    desk,
    'hanh-trinh.csv',
    Buffer.from(statusSheet([['SM20270082', 'Phát thành công', formatDate(now())]])),
  );
  await map(desk);
  await press(desk, 'Gán nghĩa');
  await press(desk, 'phát thành công: Chọn…');
  await press(desk, /^Đã giao/, 'radio');
  await press(desk, 'Ghi nhớ');
  await sees(desk, 'Tin mới');
  await apply(desk);
  expect(await buyer.read(order)).toMatchObject({
    status: 'delivered',
    paymentStatus: 'paid',
    refunds: [],
  });
  await market.advance(11 * DAY);

  await desk.goto('/console/#/payouts');
  await payTheOneDue(desk, 'FT27029');

  await factory.goto('/app/payouts');
  await factory.getByRole('button', {name: /Đã chuyển lúc.*Xưởng nhận 490\.000\s₫/}).waitFor();
  await expectBooksToAgree(market);
});

test('an operator cancels a waiting order that the bank does not show', async () => {
  await staffAllHours(market);
  await setPriceList(market);
  const buyer = await market.buyer();
  const order = await buyer.order(await (await market.seller()).list(), 1, {paymentMethod: 'bank'});
  await buyer.startPayment(order);
  await market.advance(HOUR);

  const desk = await market.openConsole('#/bank/awaited', {as: market.operator, language: 'en'});
  await press(desk, 'Cancel as unpaid');
  await press(desk.getByRole('dialog'), 'Cancel as unpaid');
  await sees(desk, 'No order is waiting for a statement');
  expect(await buyer.read(order)).toMatchObject({status: 'cancelled'});
});

test('an operator corrects a tracking code', async () => {
  await setPriceList(market);
  const {buyer, order} = await handedInDeal(market);
  const desk = await market.openConsole('#/shipping/statuses', {as: market.operator});
  await press(desk, 'Sửa mã vận đơn');
  await fillIn(desk, 'Mã người gửi đã nhập', order.trackingCode);
  await fillIn(desk, 'Mã đúng', 'GYK7ABCD');
  await fillIn(desk, 'Căn cứ', 'Xem ảnh biên nhận');
  await press(desk, 'Lưu mã');
  await sees(desk, 'Đã sửa mã');
  expect((await buyer.read(order)).trackingCode).toBe('GYK7ABCD');
});
