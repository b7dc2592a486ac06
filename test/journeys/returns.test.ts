import type {Locator, Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {auditLogRoute} from '../../models/operator';
import {returnRoute, returnsRoute} from '../../models/returns';
import {approveReturnRoute, receiveReturnRoute} from '../../models/sellerReturns';
import {DAY, formatDate, later} from '../../models/time';
import {openMarketInBrowser} from '../support/browser';
import {plainPicture} from '../support/samples';
import {payTheOneDue} from '../support/transferDesk';

const market = await openMarketInBrowser();
const photo = await plainPicture(1200, 900).jpeg().toBuffer();

function press(
  on: Page | Locator,
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' = 'button',
) {
  return on.getByRole(role, {name, exact: true}).click();
}

function field(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', {name, exact: true});
}

function see(page: Page | Locator, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true}).first().waitFor();
}

async function addPhotos(page: Page, buffers: Buffer[]) {
  await press(page, /Thêm ảnh/);
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Chọn từ thư viện/);
  const files = buffers.map((buffer, at) => ({name: `${at}.jpg`, mimeType: 'image/jpeg', buffer}));
  await (await chooser).setFiles(files);
}

/** Of the 5 in stock, at 100.000 ₫ each. */
async function deliveredTeapots(qty: number) {
  const [buyer, seller] = await Promise.all([market.buyer(), market.seller()]);
  const product = await seller.list({title: 'Ấm trà', price: 100_000, stock: 5, returnDays: 10});
  return {buyer, seller, product, order: await market.delivered(buyer, seller, product, qty)};
}

test('a partial COD return goes from the request to the refund recorded as paid', async () => {
  const {buyer, seller, product, order} = await deliveredTeapots(3);
  const phone = await market.openApp(`orders/${order.id}`, {as: buyer});
  await press(phone, 'Trả hàng');
  await field(phone, /Số lượng trả/).fill('4');
  await see(phone, 'Bạn chỉ trả được tối đa 3');
  await press(phone, 'Giảm số lượng');
  await press(phone, 'Giao sai', 'radio');
  await field(phone, 'Mô tả thêm').fill('Hai ấm khác màu');
  await addPhotos(phone, [Buffer.from('not a picture')]);
  await see(phone, /Tệp này không phải ảnh/);
  await addPhotos(phone, Array(6).fill(photo));
  await see(phone, /Tối đa 5 ảnh/);
  await press(phone, 'Ngân hàng: Chọn…');
  await press(phone, /Vietcombank/, 'radio');
  await field(phone, 'Số tài khoản').fill('4567');
  await field(phone, 'Chủ tài khoản').fill('Người Mua');
  await press(phone, 'Gửi yêu cầu');
  await see(phone, 'Số tài khoản có từ 6 đến 19 chữ số');
  await field(phone, 'Số tài khoản').fill('0011 004 567');
  await press(phone, 'Gửi yêu cầu');
  await see(phone, 'Đến lượt xưởng');

  const workshop = await market.openApp('seller', {as: seller});
  await press(workshop, 'Mở menu');
  await press(workshop, 'Trả hàng, 1');
  await press(workshop, /Giao sai/);
  await see(workshop, 'Hai ấm khác màu');
  await press(workshop, 'Xem ảnh 5 cỡ lớn');
  const fullSize = workshop.getByRole('dialog').locator('img').last();
  await expect
    .poll(() => fullSize.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBe(1200);
  await press(workshop.getByRole('dialog'), 'Đóng');
  expect(await workshop.getByText(/Vietcombank/).count()).toBe(0);
  await press(workshop, 'Chấp nhận');
  await press(workshop, 'Đồng ý');

  await see(phone, 'Đến lượt bạn');
  const [request] = (await buyer.call(returnsRoute)).items;
  await see(phone, request.trackingCode!);
  await market.reportParcel(request, 'picked_up');
  await market.reportParcel(request, 'delivered');
  await see(workshop, 'Chờ kiểm hàng');
  await press(workshop, 'Đã nhận hàng');
  await press(workshop, /Hàng còn tốt/, 'radio');
  await press(workshop, 'Xác nhận');
  await see(phone, 'Chờ hoàn tiền');
  await see(phone, /Tạm giữ 24 giờ/);
  await market.advance(DAY);

  const desk = await market.openConsole('#/refunds', {as: market.operator});
  await payTheOneDue(desk, 'FT27008');

  await see(phone, 'Tiền đã được chuyển cho bạn.');
  expect(await market.transfers('paid')).toMatchObject([
    {amountVnd: 200_000, account: {number: '0011004567', holder: 'NGUOI MUA'}},
  ]);
  expect(await buyer.read(order)).toMatchObject({status: 'returned', items: [{returnedQty: 2}]});
  expect(await seller.stockOf(product)).toBe(4);
});

test('a second return on the same order is disputed, and the operator refunds a part', async () => {
  const {buyer, seller, order} = await deliveredTeapots(2);
  await buyer.saveBankAccount();
  const first = await buyer.requestReturn(order, {qty: 1});
  await seller.call(approveReturnRoute, {id: first.id});
  await seller.call(receiveReturnRoute, {id: first.id, restock: false});
  await market.payOut(buyer);

  const phone = await market.openApp(`orders/${order.id}`, {as: buyer});
  await see(phone, 'Đã trả lại 1');
  await press(phone, 'Trả hàng');
  expect(await phone.getByRole('button', {name: 'Tăng số lượng'}).isDisabled()).toBe(true);
  await press(phone, 'Hàng lỗi', 'radio');
  await phone.getByRole('radio', {name: /•••• 4567/, checked: true}).waitFor();
  await press(phone, 'Gửi yêu cầu');
  await see(phone, 'Đến lượt xưởng');

  const workshop = await market.openApp(`seller/orders/${order.id}`, {as: seller});
  await press(workshop, /Chờ xưởng trả lời/);
  await press(workshop, 'Chấp nhận');
  await press(workshop, 'Đồng ý');
  await see(workshop, 'Đến lượt người mua');
  await market.reportParcel((await buyer.call(returnsRoute)).items[0], 'delivered');
  await press(workshop, 'Khiếu nại');
  await field(workshop, 'Tình trạng hàng').fill('Thiếu nắp ấm');
  await addPhotos(workshop, [photo]);
  await press(workshop, 'Gửi');
  await see(phone, 'Thiếu nắp ấm');

  const desk = await market.openConsole('#/disputes', {as: market.operator});
  await press(desk, new RegExp(order.code));
  await desk
    .getByRole('region', {name: /^Xưởng/})
    .getByLabel('Xem ảnh 1 cỡ lớn')
    .waitFor();
  await press(desk, 'Hoàn tiền ngay');
  await field(desk, 'Căn cứ').fill('Trừ tiền nắp ấm');
  await field(desk, 'Tiền hoàn').fill('101k');
  await press(desk, 'Ra quyết định');
  await see(desk, 'Tối đa là 100.000');
  await field(desk, 'Tiền hoàn').fill('70k');
  await press(desk, 'Ra quyết định');

  await see(phone, 'Trừ tiền nắp ấm');
  await see(phone, '70.000 ₫');
  await press(phone, 'Quay lại');
  await see(phone, 'Đã trả lại 2');
  expect(await phone.getByRole('button', {name: 'Trả hàng', exact: true}).count()).toBe(0);
  expect((await buyer.read(order)).refundedVnd).toBe(170_000);
});

test('a rejected return is appealed, and the operator overturns it', async () => {
  const {buyer, seller, order} = await deliveredTeapots(1);
  const {id} = await buyer.requestReturn(order);
  const workshop = await market.openApp(`seller/returns/${id}`, {as: seller});
  await press(workshop, 'Từ chối');
  await field(workshop, 'Lý do').fill('Ấm còn nguyên khi gửi');
  await press(workshop, 'Gửi từ chối');

  const phone = await market.openApp(`returns/${id}`, {as: buyer});
  await see(phone, 'Ấm còn nguyên khi gửi');
  await press(phone, 'Nhờ Tận Xưởng phân xử');
  await field(phone, 'Lý do').fill('Hộp không có lớp chèn');
  await press(phone, 'Gửi');
  await see(phone, 'Đến lượt Tận Xưởng');

  const desk = await market.openConsole('#/disputes', {as: market.operator});
  await press(desk, new RegExp(order.code));
  await see(desk.getByRole('region', {name: /^Người mua/}), 'Hộp không có lớp chèn');
  await see(desk.getByRole('region', {name: /^Xưởng/}), 'Ấm còn nguyên khi gửi');
  await see(desk, order.trackingCode!);
  await press(desk, 'Cho trả hàng');
  await field(desk, 'Căn cứ').fill('Đóng gói chưa đạt');
  await press(desk, 'Ra quyết định');
  await see(desk.getByRole('region', {name: 'Quyết định cuối cùng'}), 'Đóng gói chưa đạt');
  expect(await desk.getByRole('button', {name: 'Bác yêu cầu'}).count()).toBe(0);

  await see(phone, (await buyer.call(returnRoute, {id})).trackingCode!);
  await see(workshop, 'Đóng gói chưa đạt');
  expect((await buyer.read(order)).status).toBe('returning');
  const [logged] = (await market.operator.call(auditLogRoute)).items;
  expect(logged).toMatchObject({action: 'ruled_return', subjectId: id});
});

test('Late return', async () => {
  const {buyer, order} = await deliveredTeapots(1);
  const phone = await market.openApp(`orders/${order.id}`, {as: buyer});
  const button = phone.getByRole('button', {name: 'Trả hàng', exact: true});
  await button.waitFor();
  await see(phone, 'Còn 10 ngày để trả hàng');

  await market.advance(11 * DAY);
  await phone.reload();
  await see(phone, 'Đã hết hạn trả hàng');
  const lastDay = formatDate(later(order.deliveredAt!, 10 * DAY));
  await see(phone, new RegExp(`^Hạn 10 ngày kể từ khi giao đã hết .* ${lastDay}`));
  expect(await button.count()).toBe(0);
});
