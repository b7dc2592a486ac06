import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {addToCartRoute} from '../../models/cart';
import {ordersRoute} from '../../models/orders';
import {DAY, formatDate} from '../../models/time';
import {expectBooksToAgree} from '../support/audits';
import {openMarketInBrowser} from '../support/browser';
import {cashSheet, statusSheet} from '../support/counter';
import {press, sees} from '../support/gestures';
import {lineOf} from '../support/people';
import {payTheOneDue} from '../support/transferDesk';

const market = await openMarketInBrowser({unconnected: true});

const fillIn = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', {name, exact: true}).fill(text);
const today = () => formatDate(market.standIns.clock.now());

async function preview(desk: Page, tab: string, sheet: string) {
  await press(desk, tab, 'tab');
  const choosing = desk.waitForEvent('filechooser');
  await press(desk, /^Chọn tệp/);
  await (
    await choosing
  ).setFiles({name: 'bang.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet)});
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

async function enterPriceList(desk: Page) {
  const zones = {'Nội tỉnh': '16000', 'Nội miền': '24000', 'Liên miền': '35000'};
  await fillIn(desk, 'Tên đơn vị', 'Bưu cục Sao Mai');
  await fillIn(desk, 'Thu hộ tối đa mỗi kiện', '20000000');
  await press(desk, 'Thêm nấc');
  for (const [zone, fee] of Object.entries(zones)) {
    await fillIn(desk, `Nấc 1: ${zone}`, '15000');
    await fillIn(desk, `Nấc 2: ${zone}`, fee);
    await fillIn(desk, `Sớm nhất: ${zone}`, '2');
    await fillIn(desk, `Muộn nhất: ${zone}`, '4');
  }
  await press(desk, 'Cà Mau');
  await press(desk, /^Không phục vụ/, 'radio');
  await desk.reload();
  await desk.getByRole('group', {name: 'Không phục vụ'}).getByText('Cà Mau').waitFor();
  await press(desk, 'Lưu bảng giá');
  await sees(desk, 'Phí giao đang tính theo bảng giá');
}

test('with nothing connected, a COD order goes from checkout to its payout by price list and sheets', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  await seller.saveBankAccount();
  await buyer.call(
    addToCartRoute,
    lineOf(await seller.list({price: 245_000, weightGrams: 400}), 2),
  );

  const shop = await market.openApp('cart', {as: buyer});
  await press(shop, 'Mua hàng');
  await sees(shop, 'Không thể giao hàng đến địa chỉ này');
  const desk = await market.openConsole('#/shipping', {as: market.operator});
  await sees(desk, 'Chưa ai đặt hàng được');
  await enterPriceList(desk);

  await shop.goto('/app/cart');
  await press(shop, 'Mua hàng');
  await press(shop, /Khi nhận hàng/, 'radio');
  await sees(shop, '525.000 ₫');
  await press(shop, 'Đặt hàng');
  await sees(shop, 'Đặt hàng thành công');
  const [order] = (await buyer.call(ordersRoute)).items;

  const factory = await market.openApp(`seller/orders/${order.id}`, {as: seller});
  await press(factory, 'Nhận và in nhãn');
  await sees(factory, 'Mang kiện đến quầy Bưu cục Sao Mai');
  await press(factory, 'Nhập mã');
  await fillIn(factory, 'Mã vận đơn', 'sm 2027 0018');
  await press(factory, 'Lưu mã');
  await press(factory, 'Sửa mã');
  await fillIn(factory, 'Mã vận đơn', 'SM20270081');
  await press(factory, 'Lưu mã');
  await sees(factory, 'Đã sửa mã vận đơn');

  await press(desk, 'Bảng trạng thái', 'tab');
  await press(desk, 'Cập nhật thủ công');
  await fillIn(desk, 'Mã vận đơn', 'SM20270081');
  await press(desk, 'Trạng thái: Chọn…');
  await press(desk, 'Đã nhận kiện', 'radio');
  await fillIn(desk, 'Căn cứ', 'Đã xem biên nhận');
  await press(desk, 'Ghi nhận');
  await sees(factory, 'Kiện hàng đang');

  const rows = ['SM20270081', 'SM20270099'].map(code => [code, 'Phát thành công', today()]);
  await preview(desk, 'Bảng trạng thái', statusSheet(rows));
  await sees(desk, 'Không kiện nào có mã “SM20270099”');
  await press(desk, 'Gán nghĩa');
  await press(desk, 'phát thành công: Chọn…');
  await press(desk, /^Đã giao/, 'radio');
  await press(desk, 'Ghi nhớ');
  await sees(desk, 'Tin mới');
  await apply(desk);
  expect(await buyer.read(order)).toMatchObject({status: 'delivered'});

  await preview(desk, 'Bảng tiền thu hộ', cashSheet([['SM20270081', '525.000', today()]]));
  await sees(desk, 'Nộp đủ');
  await apply(desk);
  await market.advance(11 * DAY);

  await desk.goto('/console/#/payouts');
  await payTheOneDue(desk, 'FT27023');

  await factory.goto('/app/payouts');
  await factory.getByRole('button', {name: /Đã chuyển lúc.*Xưởng nhận 490\.000\s₫/}).waitFor();
  expect(await market.casesOf(order)).toEqual([]);
  await expectBooksToAgree(market);
});
