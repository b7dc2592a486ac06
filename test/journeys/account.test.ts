import {json} from 'node:stream/consumers';
import type {Locator, Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {formatPhone} from '../../models/fields';
import {cancelOrderRoute, ordersRoute} from '../../models/orders';
import {openMarketInBrowser} from '../support/browser';
import {placedDeal} from '../support/deals';
import {signInByCode} from '../support/identity';
import {newPhone} from '../support/samples';

const market = await openMarketInBrowser();

const press = (within: Page | Locator, name: string) => within.getByRole('button', {name}).click();

async function confirmPhone(page: Page, phone: string) {
  await page.getByRole('textbox', {name: 'Số điện thoại'}).fill(formatPhone(phone));
  await press(page, 'Nhận mã');
  await page.getByLabel('Mã xác nhận').waitFor();
  await page.getByLabel('Mã xác nhận').fill(await market.codeSentTo(phone));
}

test('a buyer cannot leave with an order open, then takes their data and deletes the account', async () => {
  const {buyer, seller, order} = await placedDeal(market);
  const page = await market.openApp('profile', {as: buyer});
  await press(page, 'Bảo mật và dữ liệu');
  await press(page, 'Xóa vĩnh viễn dữ liệu');
  await page.getByText('Bạn còn đơn mua chưa xong').waitFor();
  expect(await page.getByRole('button', {name: 'Nhận mã để xóa'}).isDisabled()).toBe(true);

  await buyer.call(cancelOrderRoute, {id: order.id});
  await page.getByText('Không thể hoàn tác').waitFor();
  await press(page, 'Tải dữ liệu của tôi');
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Tải về')]);
  expect(await json(await file.createReadStream())).toMatchObject({
    account: [{phone: buyer.phone}],
    purchases: [{code: order.code}],
  });

  await press(page, 'Nhận mã để xóa');
  await page.getByLabel('Mã xác nhận').waitFor();
  await page.getByLabel('Mã xác nhận').fill(await market.codeSentTo(buyer.phone));
  await press(page.getByRole('dialog'), 'Xóa vĩnh viễn');
  await page.getByText('Tài khoản của bạn đã được xóa').waitFor();
  await page.getByRole('textbox', {name: 'Số điện thoại'}).waitFor();

  expect((await seller.read(order)).address).toMatchObject({recipient: '', phone: '', line: ''});
  expect(await (await signInByCode(market, {phone: buyer.phone})).everyItem(ordersRoute)).toEqual(
    [],
  );
});

test('an owner hears of a new sign-in and signs that device out', async () => {
  const owner = await market.newcomer();
  const own = await market.openApp('home', {as: owner});
  const other = await market.openApp();
  await confirmPhone(other, owner.phone);
  await other.getByRole('tab', {name: 'Tôi'}).waitFor();

  await own.goto('/app/notifications');
  await press(own, 'Có đăng nhập mới');
  await press(own, 'Đăng xuất Chrom');
  await press(own.getByRole('dialog'), 'Đăng xuất');
  await other.getByText('Phiên đăng nhập đã kết thúc').waitFor();
  await expect.poll(() => own.getByRole('button', {name: 'Đăng xuất Chrom'}).count()).toBe(0);
});

test('the identity provider is refused, then linked to a phone, then enough by itself', async () => {
  const phone = newPhone();
  const page = await market.openApp();
  await press(page, 'Tiếp tục với Local ID');
  await press(page, 'Refuse');
  await page.getByText('Việc đăng nhập đã bị hủy').waitFor();

  await press(page, 'Tiếp tục với Local ID');
  await press(page, 'Continue');
  await page.getByText('Hãy xác nhận số điện thoại một lần').waitFor();
  await confirmPhone(page, phone);
  await page.getByRole('tab', {name: 'Tôi'}).click();
  await press(page, 'Đăng xuất');
  await press(page.getByRole('dialog'), 'Đăng xuất');

  await press(page, 'Tiếp tục với Local ID');
  await press(page, 'Continue');
  await page.getByRole('tab', {name: 'Tôi'}).click();
  await page.getByText(formatPhone(phone)).waitFor();
  expect(page.url()).not.toContain('code=');
});
