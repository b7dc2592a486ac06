import type {FrameLocator, Page} from 'playwright-core';
import {expect, onTestFinished, test} from 'vitest';
import {casesRoute} from '../../models/operatorMoney';
import {membershipMemo} from '../../models/operatorMemberships';
import {commissionsRoute} from '../../models/referrals';
import {sql} from '../../server/platform/database';
import {openMarketInBrowser} from '../support/browser';
import {bankReports, codeOf, lastDayOf} from '../support/members';

const market = await openMarketInBrowser();

const press = (page: Page | FrameLocator, name: string | RegExp) =>
  page.getByRole('button', {name}).last().click();
const see = (page: Page | FrameLocator, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();
const timesBilled = ({id}: {id: string}) =>
  market.database.run(sql`SELECT FROM dev.purchases WHERE user_id = ${id}`);

test('Member pricing', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  await seller.list({title: 'Mật ong hoa cà phê', price: 155_000, memberPrice: 129_000});
  const page = await market.openApp('home', {as: buyer});
  await press(page, /Mật ong hoa cà phê\s*129\.000/);
  await press(page, /^Thành viên 129\.000/);
  await press(page, /^Mua thẻ/);
  await press(page, /^Thanh toán 360\.000/);
  await see(page, 'Hạn dùng');

  await press(page, 'Quay lại');
  await press(page, 'Thêm vào giỏ');
  await press(page, /^Giỏ hàng, 1/);
  await see(page, /Giá thành viên giúp bạn bớt 26\.000/);
  expect(
    await page
      .getByText(/^129\.000/)
      .filter({visible: true})
      .count(),
  ).toBe(2);
});

test('Referral commission', async () => {
  const [referrer, friend] = [await market.newcomer(), await market.newcomer()];
  const earnings = await market.openApp('referrals', {as: referrer, language: 'en'});
  await earnings.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(earnings, 'Share');
  await press(earnings, 'Copy the link');
  const link = await earnings.evaluate(() => navigator.clipboard.readText());
  await earnings.keyboard.press('Escape');

  const invitation = await market.openPage(link);
  const inApp = await invitation.locator('#open').getAttribute('href');
  const page = await market.openApp(inApp.split('/app/')[1], {as: friend, language: 'en'});
  await press(page, /^Join/);
  expect(await page.getByLabel('Referral code').inputValue()).toBe(await codeOf(referrer));
  await press(page, /^Pay 360\.000/);

  expect(await earnings.getByRole('article').textContent()).toMatch(/36\.000\s₫Pending/);
});

test('Self-referral', async () => {
  const person = await market.newcomer();
  const page = await market.openApp('membership', {
    as: person,
    language: 'en',
    expectedErrors: [/400/],
  });
  await press(page, /^Join/);
  await page.getByLabel('Referral code').fill((await codeOf(person)).toLowerCase());
  await press(page, /^Pay/);
  await see(page, 'Cannot use your own code');
  expect(await timesBilled(person)).toBe(0);
});

test('a purchase that the panel interrupts is there after a restart', async () => {
  const person = await market.newcomer();
  const panel = await market.openApp('membership', {as: person});
  await see(panel, 'Mã giới thiệu của bạn');
  await panel.goto(`${market.url}/#/membership`);
  onTestFinished(() => {
    market.standIns.billing.outcome = 'paid';
  });
  await panel.getByRole('switch', {name: 'Interrupt purchases'}).click();
  await expect.poll(() => market.standIns.billing.outcome).toBe('interrupted');
  const app = panel.frameLocator('iframe');
  await press(app, /^Mua thẻ/);
  await press(app, /^Thanh toán/);
  await panel.waitForFunction(() => JSON.stringify(localStorage).includes('localBilling'));
  expect(await lastDayOf(person)).toBe(null);

  await press(panel, 'Restart the app');
  await see(app, 'Hạn dùng');
  expect(await timesBilled(person)).toBe(1);
});

test('the operator turns an unmatched transfer into a membership, and refunds it', async () => {
  const [person, referrer] = [await market.newcomer(), await market.newcomer()];
  await bankReports(market, membershipMemo(person.phone, await codeOf(referrer)));
  const page = await market.openConsole('#/cases', {as: market.operator});
  await press(page, 'Ghi nhận tiền mua thẻ');
  await page.getByRole('radio', {name: /TV 0/}).click();
  await press(page, 'Kích hoạt thẻ');
  await see(page, 'Đã ghi nhận thẻ của');
  expect(await lastDayOf(person)).not.toBe(null);
  expect(await market.operator.everyItem(casesRoute)).toEqual([]);

  await page.getByRole('article').filter({hasText: 'Chuyển khoản'}).getByRole('button').click();
  await page.getByLabel('Lý do').fill('Khách đổi ý');
  await press(page, 'Hoàn tiền');
  await see(page, 'Đã thu hồi thẻ');
  expect(await lastDayOf(person)).toBe(null);
  expect(await referrer.everyItem(commissionsRoute)).toMatchObject([{status: 'reversed'}]);
});

test('the operator adds a plan, but not under 360,000 ₫ a year, and a buyer chooses it', async () => {
  const desk = await market.openConsole('#/memberships/plans', {as: market.operator});
  await press(desk, 'Gói 2 năm');
  await desk.getByLabel('Giá cả gói').fill('700k');
  await press(desk, 'Lưu gói');
  await see(desk, 'cho mỗi năm');
  await desk.getByLabel('Giá cả gói').fill('750k');
  await press(desk, 'Lưu gói');
  await see(desk, /750\.000/);

  const page = await market.openApp('membership', {as: await market.newcomer()});
  await press(page, /^Mua thẻ/);
  await page.getByRole('radio', {name: 'Gói 2 năm'}).click();
  await press(page, /^Thanh toán 750\.000/);
  await see(page, 'Các lần mua thẻ');
  await see(page, /^Gói 2 năm$/);
});
