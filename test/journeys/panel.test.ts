import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {quoteRoute} from '../../models/checkout';
import {DAY} from '../../models/time';
import {vi as texts} from '../../src/locales/vi';
import {openMarketInBrowser} from '../support/browser';
import {lineOf} from '../support/people';

const market = await openMarketInBrowser();
const seller = await market.seller({name: 'Xưởng mây tre'});
const product = await seller.list({title: 'Giỏ mây đan tay'});
const buyer = await market.buyer();

const appIn = (panel: Page) => panel.frameLocator('iframe');

test('a newcomer signs in with the code from the SMS inbox, and the panel signs them out', async () => {
  const panel = await market.openPage('/');
  const phoneField = appIn(panel).getByRole('textbox', {name: 'Số điện thoại'});
  await phoneField.fill('0912 000 111');
  await phoneField.press('Enter');
  const message = await panel.getByRole('article').filter({hasText: '0912 000 111'}).innerText();
  await appIn(panel).getByRole('textbox').fill(message.match(/\d{6}/)[0]);
  await appIn(panel).getByText(product.title).waitFor();

  await panel.getByRole('button', {name: 'Sign out'}).click();
  expect(await phoneField.inputValue()).toBe('');
});

test('one tap shows a new order to its seller, and the address bar keeps the screen', async () => {
  const panel = await market.openPage('/');
  const {code} = await buyer.order(product);
  await panel.getByRole('button', {name: /Xưởng mây tre.*1 new/}).click();
  await appIn(panel).getByText(code).waitFor();
  await expect.poll(() => panel.url()).toContain('/#/seller/orders');

  await panel.reload();
  await appIn(panel).getByText(code).waitFor();
});

test('the console opens already signed in as an operator', async () => {
  await market.pendingSeller({name: 'Xưởng chờ duyệt'});
  const panel = await market.openPage('/');
  const opening = panel.context().waitForEvent('page');
  await panel.getByRole('link', {name: 'Console, as operator'}).click();
  const tab = await opening;
  await tab.getByRole('button', {name: /Gian hàng.*đang chờ/}).click();
  await tab.getByText('Xưởng chờ duyệt').waitFor();
  expect(tab.url()).toContain('/console/');
});

test('airplane mode cuts the app off until it is switched back', async () => {
  const panel = await market.openPage('/');
  await panel.getByRole('switch', {name: 'Airplane mode'}).click();
  await panel.getByRole('button', {name: 'New user'}).click();
  await appIn(panel).getByText(texts.common.offline).first().waitFor();
  expect(await appIn(panel).getByText(product.title).count()).toBe(0);

  await panel.getByRole('switch', {name: 'Airplane mode'}).click();
  await appIn(panel).getByText(product.title).waitFor();
});

test("the clock and the carrier's switch act on the server", async () => {
  const panel = await market.openPage('/');
  await panel.getByRole('button', {name: '+7 days'}).click();
  await expect.poll(() => Math.round((+market.standIns.clock.now() - Date.now()) / DAY)).toBe(7);

  await panel.getByRole('switch', {name: 'Carrier down'}).click();
  await panel.getByRole('switch', {name: 'Carrier down', checked: true}).waitFor();
  const basket = {addressId: buyer.address.id, items: [lineOf(product)]};
  expect(await buyer.refusal(quoteRoute, basket)).toMatchObject({code: 'shipping_unavailable'});
});
