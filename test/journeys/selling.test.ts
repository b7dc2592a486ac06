import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {approveStoreRoute} from '../../models/operator';
import {orderRoute} from '../../models/orders';
import {addressesRoute} from '../../models/places';
import {myProductsRoute} from '../../models/sellerProducts';
import {myStoreRoute} from '../../models/stores';
import {LARGEST_UPLOAD_BYTES} from '../../models/uploads';
import {openMarketInBrowser} from '../support/browser';
import {plainPicture} from '../support/samples';

const market = await openMarketInBrowser();
const photo = await plainPicture(1200, 900).jpeg().toBuffer();

function press(page: Page, name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
  return page.getByRole(role, {name, exact: true}).click();
}

function field(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

async function addPhoto(page: Page, buffer: Buffer) {
  await press(page, /Thêm ảnh/);
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Chọn từ thư viện/);
  await (await chooser).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}

async function chooseArea(page: Page, picker: string, typed: string, shown: RegExp) {
  await press(page, `${picker}: Chọn…`);
  await page.getByRole('dialog').getByRole('searchbox').fill(typed);
  await press(page, shown, 'radio');
}

test('Approved store', async () => {
  const seller = await market.seller();
  const page = await market.openApp('seller/products', {as: seller});
  await press(page, 'Tạo sản phẩm đầu tiên');
  await addPhoto(page, photo);
  await field(page, 'Tên sản phẩm').fill('Bình gốm nung củi');
  await press(page, 'Danh mục: Chọn…');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await field(page, 'Giá bán').pressSequentially('100k');
  await field(page, 'Tồn kho').fill('5');
  await field(page, 'Cân nặng').fill('800');
  await field(page, 'Số ngày đổi trả').fill('10');
  await press(page, 'Đăng bán');
  await page.getByText('Kho 5 · Đã bán 0').waitFor();

  await press(page, 'Mở menu');
  await press(page, 'Mua hàng', 'radio');
  await press(page, 'Tìm kiếm', 'tab');
  await page.getByRole('searchbox').fill('binh gom');
  await page.keyboard.press('Enter');
  await page.waitForURL(/q=binh/);
  const card = page.getByRole('button', {name: /Bình gốm nung củi/});
  await card.getByText('100.000 ₫').waitFor();
  await expect
    .poll(() => card.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  expect((await seller.call(myProductsRoute)).items).toMatchObject([
    {price: 100_000, stock: 5, returnDays: 10, status: 'active'},
  ]);
});

test('a newcomer opens a store, waits, and sees its approval without refreshing', async () => {
  const owner = await market.newcomer();
  const page = await market.openApp('seller', {as: owner});
  await field(page, 'Tên xưởng').fill('Xưởng mộc Ba Gian');
  await field(page, 'Mã số đăng ký kinh doanh').fill('0312 345 673');
  await addPhoto(page, photo);
  await field(page, 'Người liên hệ').fill('Kho xưởng mộc');
  await chooseArea(
    page,
    'Tỉnh, thành phố',
    'binh duong',
    /Hồ Chí Minh.*Trước đây: Tỉnh Bình Dương/,
  );
  await chooseArea(page, 'Phường, xã', 'Quận 1', /Phường Sài Gòn.*Trước đây: .*Quận 1/);
  await field(page, 'Số nhà, tên đường').fill('3 Đường Lê Duẩn');
  await press(page, 'Gửi hồ sơ');
  await page.getByText('Hồ sơ đang chờ duyệt').waitFor();

  const store = await owner.call(myStoreRoute);
  expect(store).toMatchObject({logoUrl: expect.any(String), pickup: {ward: 'Phường Sài Gòn'}});
  await market.operator.call(approveStoreRoute, {id: store.id});
  await page.getByText('Hồ sơ đang chờ duyệt').waitFor({state: 'hidden'});
  // A toast may say the same.
  await page.getByText('Gian hàng đã được duyệt').first().waitFor();
});

test('a form opened before 3 units sold leaves them sold', async () => {
  const seller = await market.seller();
  const product = await seller.list({stock: 10});
  const page = await market.openApp(`seller/products/edit/${product.id}`, {as: seller});
  await field(page, 'Tồn kho').fill('15');
  await (await market.buyer()).order(product, 3);
  await press(page, 'Lưu');
  await page.getByRole('tab', {name: 'Sản phẩm'}).click();
  await page.getByText(/Kho 12 ·/).waitFor();
  expect(await seller.stockOf(product)).toBe(12);
});

test('a draft is published from its menu, and deleted with a swipe after a question', async () => {
  const seller = await market.seller();
  await seller.list({title: 'Lọ hoa', status: 'draft'});
  const page = await market.openApp('seller/products', {as: seller});
  const row = page.getByRole('button', {name: /Lọ hoa.*Kho 5/});
  await press(page, 'Thao tác với Lọ hoa');
  await page.getByRole('menuitem', {name: 'Đăng bán'}).click();
  await row.getByText('Đang bán').waitFor();

  await row.hover({position: {x: 250, y: 40}});
  await page.mouse.down();
  await page.mouse.move(40, (await row.boundingBox()).y + 40, {steps: 10});
  await page.mouse.up();
  await page.getByText('Xóa', {exact: true}).click();
  await page.getByText('Xóa sản phẩm này?').waitFor();
  await page.getByRole('dialog').getByRole('button', {name: 'Xóa'}).click();
  await page.getByText('Xưởng chưa có sản phẩm nào').waitFor();
  expect((await seller.call(myProductsRoute)).items).toEqual([]);
});

test('a file that is too large or no picture is explained, and the form is kept', async () => {
  const page = await market.openApp('seller/products/edit', {as: await market.seller()});
  await field(page, 'Tên sản phẩm').fill('Chén trà');
  await addPhoto(page, Buffer.from('a price list'));
  await page.getByText(/không phải ảnh/).waitFor();
  await addPhoto(page, Buffer.alloc(2 * LARGEST_UPLOAD_BYTES));
  await page.getByText(/vượt quá 10 MB/).waitFor();
  await page.getByText('Ảnh · 0 / 9').waitFor();
  expect(await field(page, 'Tên sản phẩm').inputValue()).toBe('Chén trà');
});

test('a missing category is scrolled back into view', async () => {
  const page = await market.openApp('seller/products/edit', {
    as: await market.seller(),
    width: 320,
    height: 568,
  });
  await field(page, 'Tên sản phẩm').fill('Chén trà');
  await field(page, 'Số ngày đổi trả').fill('14');
  const top = async () => (await page.getByRole('button', {name: 'Danh mục'}).boundingBox()).y;
  expect(await top()).toBeLessThan(0);
  await press(page, 'Đăng bán');
  await expect.poll(top).toBeGreaterThan(60);
});

test('a factory accepts one order and declines another, whose stock comes back', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list({stock: 5});
  const [kept, dropped] = [await buyer.order(product, 1), await buyer.order(product, 2)];
  const page = await market.openApp('seller/orders', {as: seller});
  await page.getByRole('checkbox', {name: kept.code}).click();
  await press(page, 'Nhận và in nhãn');
  await page.getByRole('tab', {name: 'Chờ lấy hàng · 1'}).waitFor();

  await press(page, /× 2/);
  await page.getByText('Xưởng nhận').waitFor();
  await press(page, 'Từ chối');
  await press(page, 'Không kịp giao', 'radio');
  await press(page, 'Từ chối đơn');
  await page.getByText('Xưởng đã từ chối đơn').waitFor();

  expect((await buyer.call(orderRoute, {id: kept.id})).status).toBe('confirmed');
  const {events} = await buyer.call(orderRoute, {id: dropped.id});
  expect(events.at(-1)).toMatchObject({code: 'declined', note: 'Không kịp giao'});
  expect(await seller.stockOf(product)).toBe(4);
});

test("an address can be in a ward at the far end of its province's list", async () => {
  const buyer = await market.newcomer();
  const page = await market.openApp('addresses', {as: buyer});
  await press(page, 'Thêm địa chỉ');
  await field(page, 'Người nhận').fill('Người nhận hàng');
  await chooseArea(page, 'Tỉnh, thành phố', '', /Hồ Chí Minh/);
  await chooseArea(page, 'Phường, xã', '', /Xã Xuyên Mộc/);
  await field(page, 'Số nhà, tên đường').fill('5 Quốc lộ 55');
  await press(page, 'Lưu địa chỉ');
  await page.getByText('5 Quốc lộ 55, Xã Xuyên Mộc').waitFor();
  expect((await buyer.call(addressesRoute)).items).toMatchObject([
    {phone: buyer.phone, isDefault: true},
  ]);
});
