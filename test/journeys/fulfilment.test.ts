import type {Locator, Page} from 'playwright-core';
import {readSheet} from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {DAY, MINUTE} from '../../models/time';
import {openMarketInBrowser} from '../support/browser';
import {fetchPrinted} from '../support/printer';

const market = await openMarketInBrowser();

const press = (
  within: Page | Locator,
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'tab' = 'button',
) => within.getByRole(role, {name, exact: true}).click();
const fillIn = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', {name, exact: true}).fill(text);
const openConsole = (link: string) => market.openConsole(`#/${link}`, {as: market.operator});

async function workbookFrom(page: Page, button: string) {
  await press(page, button);
  const download = page.waitForEvent('download');
  await press(page.getByRole('dialog'), button);
  return readSheet(await (await download).path());
}

test('a seller accepts three orders at once, gets their labels and hands them over', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list();
  const byBank = () => buyer.order(product, 1, {paymentMethod: 'bank'});
  const orders = [await byBank(), await buyer.order(product), await buyer.order(product)];
  await market.pay(buyer, orders[0]);
  const unpaid = await byBank();

  const page = await market.openApp('seller/orders', {as: seller});
  await press(page, 'Chọn tất cả', 'checkbox');
  const opened = page
    .context()
    .waitForEvent('request', request => request.url().includes('/labels.pdf'));
  await press(page, 'Nhận và in nhãn');
  const labels = await fetchPrinted((await opened).url());

  await press(page, 'Chờ lấy hàng · 3', 'tab');
  await press(page, 'Chọn tất cả', 'checkbox');
  await press(page, 'Bàn giao');
  await page.getByText('Đã bàn giao 3 đơn').waitFor();

  const shipped = await Promise.all(orders.map(order => seller.read(order)));
  expect(labels.map(label => label.barcode).reverse()).toEqual(
    shipped.map(order => order.trackingCode),
  );
  expect(shipped.map(order => order.events.at(-1).code)).toEqual(Array(3).fill('handed_over'));
  expect(await seller.read(unpaid)).toMatchObject({status: 'pending'});
});

test('a delivered order is held, paid out from the console, and shown to its seller as paid', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  await market.delivered(buyer, seller, await seller.list({price: 245_000}), 2, {
    paymentMethod: 'bank',
  });
  const app = await market.openApp('payouts', {as: seller});
  await app.getByText(/Giữ đến hết hạn đổi trả/).waitFor();
  await market.advance(15 * DAY);

  const desk = await openConsole('payouts');
  await desk.getByText(/Người nhận chưa có tài khoản/).waitFor();
  expect(await desk.getByRole('checkbox').isDisabled()).toBe(true);

  await press(app, /Thêm tài khoản ngân hàng/);
  await press(app, 'Ngân hàng: Chọn…');
  await app.getByRole('searchbox').fill('ngoai thuong viet');
  await press(app, /^Vietcombank/, 'radio');
  await fillIn(app, 'Số tài khoản', '0071 0012 34567');
  await fillIn(app, 'Chủ tài khoản', 'Xưởng gốm Lò Lam');
  await press(app, 'Lưu tài khoản');
  await app.getByLabel('Mã xác nhận').waitFor();
  await app.getByLabel('Mã xác nhận').fill(await market.codeSentTo(seller.phone));
  await app.getByText('Vietcombank •••• 4567').waitFor();

  await press(desk, 'Làm mới');
  await press(desk, 'Chọn 1 khoản chuyển được', 'checkbox');
  const [, ...rows] = await workbookFrom(desk, 'Tạo lô chuyển');
  expect(rows).toEqual([
    [1, '0071001234567', 'XUONG GOM LO LAM', 'Vietcombank', '970436', 490_000, expect.any(String)],
  ]);
  await press(desk, /Chọn cả lô/, 'checkbox');
  await press(desk, 'Đã chuyển xong');
  await fillIn(desk, 'Mã giao dịch của ngân hàng', 'FT27023');
  await press(desk, 'Ghi nhận');
  await press(desk, 'Đã chuyển', 'tab');
  await desk.getByText('Mã giao dịch: FT27023').waitFor();

  await app
    .getByRole('button', {name: /Đã chuyển lúc.*Phí sàn 0\s₫.*Xưởng nhận 490\.000\s₫/})
    .waitFor();
});

test('a refund cannot be sent by two operators, and is due again only after a check', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const order = await buyer.order(await seller.list(), 1, {paymentMethod: 'bank'});
  await buyer.saveBankAccount();
  await market.pay(buyer, order, {amount: order.total + 70_000});
  const [desk, other] = [await openConsole('refunds'), await openConsole('refunds')];
  await press(other, 'Chọn 1 khoản chuyển được', 'checkbox');
  await press(other, 'Tạo lô chuyển');
  await press(desk, 'Chọn 1 khoản chuyển được', 'checkbox');
  const workbook = await workbookFrom(desk, 'Tạo lô chuyển');

  await press(other.getByRole('dialog'), 'Tạo lô chuyển');
  await other.getByText(/Có khoản vừa được xử lý/).waitFor();
  await other.getByText(order.code).waitFor({state: 'detached'});

  // The operator's token has expired by the time they come back from the bank.
  await market.advance(90 * MINUTE);
  expect(await workbookFrom(desk, 'Tải lại bảng kê')).toEqual(workbook);

  await press(desk, /Chọn cả lô/, 'checkbox');
  await press(desk, 'Không thành');
  await fillIn(desk, 'Lý do ngân hàng đưa ra', 'Sai tên chủ tài khoản');
  await press(desk, 'Ghi nhận');
  await desk.getByText('Hãy xem sao kê trước, để không trả hai lần').waitFor();
  expect(await market.transfers('sending')).toHaveLength(1);
  await press(desk, /Tôi đã xem sao kê/, 'checkbox');
  await press(desk, 'Ghi nhận');
  await press(desk, 'Đến hạn', 'tab');
  await desk.getByText('Lần trước không thành: Sai tên chủ tài khoản').waitFor();
});

test('a short payment is covered, and an unmatched one is matched to its order', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list();
  const short = await buyer.order(product, 1, {paymentMethod: 'bank'});
  const unnamed = await buyer.order(product, 2, {paymentMethod: 'bank'});
  await market.pay(buyer, short, {amount: short.total - 2000});
  await market.pay(buyer, unnamed, {memo: 'tien am tra'});

  const desk = await openConsole('cases');
  await desk.getByRole('button', {name: 'Vụ việc 2'}).waitFor();
  await press(desk.getByRole('article').filter({hasText: /còn thiếu 2\.000/}), 'Xử lý');
  await fillIn(desk, 'Căn cứ', 'Lệch ít');
  await press(desk, 'Đóng vụ việc');
  await desk.getByText('Hãy chọn một cách xử lý').waitFor();
  await press(desk, /Sàn bù phần thiếu/, 'radio');
  await press(desk, 'Đóng vụ việc');

  await press(desk.getByRole('article').filter({hasText: 'tien am tra'}), 'Xử lý');
  await press(desk, /Gán cho một đơn/, 'radio');
  await fillIn(desk, 'Mã đơn hàng', unnamed.code);
  await fillIn(desk, 'Căn cứ', 'Người mua gửi biên lai');
  await press(desk, 'Đóng vụ việc');
  await desk.getByText('Không có vụ việc nào cần xử lý').waitFor();
  for (const order of [short, unnamed]) {
    expect(await buyer.read(order)).toMatchObject({paymentStatus: 'paid'});
  }

  await press(desk, 'Nhật ký vận hành');
  await desk
    .getByRole('article')
    .filter({hasText: /Xử lý vụ việc.*Lệch ít/})
    .waitFor();
});

test('as cases of different heights are closed, no card covers another', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list({stock: 5});
  const tall = async () =>
    market.reportParcel(await market.delivered(buyer, seller, product), 'lost');
  const low = async () =>
    market.pay(buyer, await buyer.order(product, 1, {paymentMethod: 'bank'}), {memo: 'mua hang'});
  for (const openCase of [tall, low, tall, tall, low]) {
    await openCase();
  }

  const desk = await openConsole('cases');
  const first = desk.getByRole('article').first();
  for (const left of [4, 3, 2]) {
    await press(first, 'Xử lý');
    await desk.getByRole('dialog').getByRole('radio').last().click();
    await fillIn(desk, 'Căn cứ', 'Đã gọi');
    await press(desk, 'Đóng vụ việc');
    await desk.getByRole('dialog').waitFor({state: 'hidden'});
    await expect.poll(() => desk.getByRole('article').count()).toBe(left);
  }
});
