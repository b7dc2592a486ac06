import type {Locator, Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {formatPhone} from '../../models/fields';
import {orderRoute} from '../../models/orders';
import {editStoreRoute, myStoreRoute} from '../../models/stores';
import {openMarketInBrowser, screenshot} from '../support/browser';
import {newPhone, storeInput} from '../support/samples';

const market = await openMarketInBrowser();

const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', {name, exact: true}).click();
const cardOf = (page: Page, {store}) => page.getByRole('article', {name: store.name});
const openAsOperator = (link = '#/stores', visit = {}) =>
  market.openConsole(link, {as: market.operator, ...visit});

async function signInWithCode(phone: string) {
  const page = await market.openPage('/console/');
  await page.getByLabel('Số điện thoại').fill(formatPhone(phone));
  await screenshot(page, 'console sign-in');
  await press(page, 'Nhận mã');
  await page.getByLabel('Mã xác nhận').waitFor();
  await page.getByLabel('Mã xác nhận').fill(await market.codeSentTo(phone));
  return page;
}

test('an operator signs in, approves a store, finds it in the audit log and signs out', async () => {
  const seller = await market.pendingSeller({name: 'Xưởng mây tre Phú Vinh'});
  const page = await signInWithCode(market.operator.phone);
  await page.getByRole('button', {name: /Gian hàng.*1 đang chờ/}).click();
  const card = cardOf(page, seller);
  for (const fact of [
    seller.store.regNumber,
    formatPhone(seller.phone),
    seller.store.pickup.line,
  ]) {
    expect(await card.innerText()).toContain(fact);
  }

  await press(card, 'Duyệt');
  await press(page.getByRole('dialog'), 'Duyệt');
  await card.waitFor({state: 'detached'});
  expect(await seller.call(myStoreRoute)).toMatchObject({status: 'approved'});

  await press(page, 'Nhật ký vận hành');
  await page.reload();
  const entry = await page.getByRole('article').filter({hasText: seller.store.name}).textContent();
  await screenshot(page, 'console audit log');
  expect(entry).toContain('Duyệt gian hàng');
  expect(entry).toContain(formatPhone(market.operator.phone));
  expect(await page.evaluate(() => localStorage.length)).toBe(0);

  const saved = () => page.evaluate(() => JSON.stringify(sessionStorage));
  expect(await saved()).toContain('refreshToken');
  await press(page, 'Đăng xuất');
  await page.getByLabel('Số điện thoại').waitFor();
  await expect.poll(saved).not.toMatch(/refreshToken|Phú Vinh/);
});

test('someone who is no operator is told so, and sees no page', async () => {
  const page = await signInWithCode(newPhone());
  await page.getByText('Tài khoản này không có quyền vận hành').waitFor();
  expect(await page.getByRole('navigation').or(page.getByRole('main')).count()).toBe(0);
  await screenshot(page, 'console refusal');
  await press(page, 'Dùng số khác');
  expect(await page.getByLabel('Số điện thoại').inputValue()).toBe('');
});

test('suspending needs a reason, cancels unaccepted orders, and can be lifted', async () => {
  const seller = await market.seller({name: 'Trại ong Đất Đỏ'});
  const buyer = await market.buyer();
  const {id} = await buyer.order(await seller.list());
  const page = await openAsOperator('#/stores/all');
  const card = cardOf(page, seller);
  const dialog = page.getByRole('dialog');

  await press(card, 'Đình chỉ');
  await press(dialog, 'Đình chỉ');
  await dialog.getByText('Vui lòng điền mục này').waitFor();
  await screenshot(page, 'console suspension');
  await dialog.getByLabel('Lý do').fill('Bán hàng không tự sản xuất');
  await press(dialog, 'Đóng');
  expect(await seller.call(myStoreRoute)).toMatchObject({status: 'approved'});

  await press(card, 'Đình chỉ');
  await press(dialog, 'Đình chỉ');
  await card.getByText('Lý do: Bán hàng không tự sản xuất').waitFor();
  await screenshot(page, 'console stores');
  expect(await buyer.call(orderRoute, {id})).toMatchObject({status: 'cancelled'});

  await press(card, 'Gỡ đình chỉ');
  await press(dialog, 'Gỡ đình chỉ');
  await card.getByText('Đang bán').waitFor();
  expect(await seller.call(myStoreRoute)).toMatchObject({status: 'approved'});
});

test('a store that changes its name while being reviewed is not approved', async () => {
  const seller = await market.pendingSeller({name: 'Xưởng lụa Vạn Phúc'});
  const page = await openAsOperator();
  await press(cardOf(page, seller), 'Duyệt');
  await seller.call(editStoreRoute, storeInput({name: 'Xưởng lụa đổi tên'}));
  await press(page.getByRole('dialog'), 'Duyệt');
  await page.getByText('Gian hàng vừa sửa thông tin').waitFor();
  expect(await seller.call(myStoreRoute)).toMatchObject({status: 'pending'});
});

test('on a small phone, an operator changes language, searches and turns a store down', async () => {
  const seller = await market.pendingSeller({name: 'Xưởng nón Làng Chuông'});
  await market.pendingSeller({name: 'Lò rèn Đa Sỹ'});
  const page = await openAsOperator('#/stores', {width: 320, height: 640, theme: 'light'});
  await press(page, 'Mở menu');
  await page.getByRole('radio', {name: 'English'}).click();
  await screenshot(page, 'console phone menu');
  await press(page, 'Close');

  await page.getByRole('searchbox').fill('lang chuong');
  await expect
    .poll(() => page.getByRole('article').getByRole('heading').allTextContents())
    .toEqual([seller.store.name]);
  await screenshot(page, 'console phone stores');
  await press(cardOf(page, seller), 'Turn down');
  await page.getByLabel('Reason').fill('The tax code belongs to another company');
  await press(page.getByRole('dialog'), 'Turn down');
  await page.getByRole('tab', {name: 'Suspended'}).click();
  await cardOf(page, seller).getByText('Turned down').waitFor();
  expect(await seller.call(myStoreRoute)).toMatchObject({status: 'suspended', verifiedAt: null});
});
