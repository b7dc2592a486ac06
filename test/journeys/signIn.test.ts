import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {meRoute} from '../../models/accounts';
import {formatPhone} from '../../models/fields';
import {HOUR} from '../../models/time';
import {openMarketInBrowser} from '../support/browser';
import {newPhone} from '../support/samples';

const market = await openMarketInBrowser();

function press(page: Page, name: string, role: 'button' | 'radio' | 'tab' = 'button') {
  return page.getByRole(role, {name, exact: true}).click();
}

async function askForCode(page: Page, phone: string) {
  await page.getByRole('textbox', {name: 'Số điện thoại'}).fill(formatPhone(phone));
  await press(page, 'Nhận mã');
  await page.getByText(`Đã gửi tới ${formatPhone(phone)}`).waitFor();
  return market.codeSentTo(phone);
}

test('a newcomer mistypes the code, signs in, and stays signed in after reopening', async () => {
  const page = await market.openApp();
  const code = await askForCode(page, newPhone());
  await page.getByLabel('Mã xác nhận').fill(code === '000000' ? '000001' : '000000');
  await page.getByText('Mã chưa đúng. Bạn còn 4 lần thử').waitFor();
  await page.getByLabel('Mã xác nhận').fill(code);

  await press(page, 'Tôi', 'tab');
  await page.waitForURL('**/app/profile');
  await page.reload();
  await press(page, 'Sửa tên');
  await page.getByLabel('Họ và tên').fill('Khách Mới');
  const saved = page.waitForResponse(response => response.request().method() === 'PATCH');
  await press(page, 'Lưu');
  expect(await (await saved).json()).toMatchObject({displayName: 'Khách Mới'});
});

test('a guest who follows a link to an order signs in and sees that order', async () => {
  const buyer = await market.buyer();
  const order = await buyer.order(await (await market.seller()).list({}), 1);
  const page = await market.openApp(`orders/${order.id}`);
  await page.getByLabel('Mã xác nhận').fill(await askForCode(page, buyer.phone));
  await page.getByRole('heading', {name: order.code}).waitFor();
  expect(page.url()).toContain(`/app/orders/${order.id}`);

  await press(page, 'Quay lại');
  await page.waitForURL('**/app/orders');
});

test('an expired access token is renewed without the user noticing', async () => {
  const buyer = await market.buyer();
  const page = await market.openApp('profile', {as: buyer});
  // Otherwise the socket may notice first, and renew the token before any call is refused.
  await page.routeWebSocket(/token=/, () => {});
  await page.reload();
  const language = async () => (await buyer.call(meRoute)).language;
  await press(page, 'English', 'radio');
  await expect.poll(language).toBe('en');

  await market.advance(HOUR);
  const refused = page.waitForResponse(response => response.status() === 401);
  await press(page, 'Tiếng Việt', 'radio');
  await refused;
  await expect.poll(language).toBe('vi');
});

test('the drawer switches to selling, and signing out there leaves nothing of the user', async () => {
  const seller = await market.seller();
  const page = await market.openApp('home', {as: seller});
  await press(page, 'Mở menu');
  await press(page, 'Bán hàng', 'radio');
  await page.waitForURL('**/app/seller/overview');
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await saved()).toContain(seller.id);

  await press(page, 'Mở menu');
  await press(page, 'Đăng xuất');
  await page.getByRole('dialog').getByRole('button', {name: 'Đăng xuất'}).click();
  await press(page, 'Xem hàng trước');
  await page.waitForURL('**/app/home');
  expect(await saved()).not.toMatch(new RegExp(`${seller.id}|refreshToken`));
});

test('the Tab key passes over the closed drawer', async () => {
  const page = await market.openApp('home', {as: await market.newcomer()});
  await page.getByRole('button', {name: 'Mở menu'}).waitFor();
  await page.keyboard.press('Tab');
  expect(await page.locator(':focus').getAttribute('aria-label')).toBe('Mở menu');
});
