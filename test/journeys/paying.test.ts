import type {FrameLocator, Locator, Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {MINUTE} from '../../models/time';
import {openMarketInBrowser} from '../support/browser';
import {takeDown} from '../support/outages';
import {lineOf} from '../support/people';

const market = await openMarketInBrowser();

type Scope = Page | FrameLocator | Locator;

const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', {name, exact: true});
const frameIn = (scope: Scope) => scope.frameLocator('iframe');
const see = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, {exact: true}).filter({visible: true}).first().waitFor();

async function unpaid(paymentMethod: 'bank' | 'ewallet') {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list({stock: 5});
  const order = await buyer.order(product, 2, {paymentMethod});
  return {buyer, order, stock: () => seller.stockOf(product)};
}

async function expectToCopyAndSave(page: Page, scope: Scope, reference: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(scope, /Sao chép nội dung/).click();
  await see(page, /Đã sao chép/);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(reference);
  const saving = page.waitForEvent('download');
  await scope.getByRole('link', {name: 'Lưu mã QR'}).click();
  expect((await saving).suggestedFilename()).toBe(`${reference}.png`);
}

test('one bank transfer pays two factories, and the app moves on when the money comes', async () => {
  const buyer = await market.buyer();
  const lines = [];
  for (const price of [100_000, 250_000]) {
    lines.push(`${lineOf(await (await market.seller()).list({price}), 1).variantId}_1`);
  }
  const page = await market.openApp(`checkout/${lines.join('.')}`, {as: buyer});
  await page.getByRole('radio', {name: /Chuyển khoản/}).click();
  await button(page, 'Đặt hàng').click();
  await button(frameIn(page), /số tiền: 410\.000/).waitFor();
  const payment = await buyer.startPayment({checkoutId: page.url().split('/').at(-1)});
  await expectToCopyAndSave(page, frameIn(page), payment.reference);

  await market.reportPayment(payment);
  await see(page, 'Đặt hàng thành công');
  expect(await page.getByText('Chờ xác nhận', {exact: true}).count()).toBe(2);
});

test('in a plain browser the VietQR page copies and saves by itself', async () => {
  const {buyer, order} = await unpaid('bank');
  const {url, reference} = await buyer.startPayment(order);
  const page = await market.openPage(url);
  await page.waitForLoadState();
  await expectToCopyAndSave(page, page, reference);
});

test('a wallet payment that fails frees the stock, and the retry pays', async () => {
  const {buyer, order, stock} = await unpaid('ewallet');
  const page = await market.openApp('orders', {as: buyer, language: 'en'});
  await button(page, 'Pay now').click();
  await button(frameIn(page), 'Fail').click();
  await see(page, 'The payment didn’t go through');
  expect(await stock()).toBe(5);

  await button(page, 'Try again').click();
  await button(frameIn(page), 'Pay').click();
  await see(page, 'Thank you for your order');
  expect(await buyer.read(order)).toMatchObject({status: 'pending', paymentStatus: 'paid'});
  expect(await stock()).toBe(3);
});

test('with the wallet gateway down, the buyer pays the same order by transfer', async () => {
  const {buyer, order} = await unpaid('ewallet');
  const restore = takeDown(market, 'payments');
  const page = await market.openApp(`pay/${order.checkoutId}`, {
    as: buyer,
    expectedErrors: [/status of 503/],
  });
  await button(page, 'Trả bằng chuyển khoản').click();
  await frameIn(page).getByRole('img', {name: 'Mã VietQR'}).waitFor();
  restore();
  await market.reportPayment(await buyer.startPayment(order));
  await see(page, 'Đặt hàng thành công');
  expect(await buyer.read(order)).toMatchObject({paymentMethod: 'bank', paymentStatus: 'paid'});
});

test('from the panel, a newcomer fails a payment, pays half and pays the rest', async () => {
  const {buyer, order} = await unpaid('bank');
  await buyer.startPayment(order);
  const panel = await market.openPage('/');
  const app = frameIn(panel);
  const payments = panel
    .getByRole('region', {name: 'Payments'})
    .getByRole('article')
    .filter({hasText: order.code});
  await button(payments, 'buyer').click();
  await frameIn(app).getByRole('img', {name: 'Mã VietQR'}).waitFor();
  await button(payments, 'Fail').click();
  await button(app, 'Thử lại').click();
  await button(payments, 'Pay half').click();
  await see(app, /Bạn trả nốt/);
  await button(payments.filter({hasText: '115.000'}), 'Pay').click();
  await see(app, 'Đặt hàng thành công');
  expect(await buyer.read(order)).toMatchObject({paymentStatus: 'paid', refunds: []});
});

test('Unpaid bank order', async () => {
  const {buyer, order, stock} = await unpaid('bank');
  const page = await market.openApp(`orders/${order.id}`, {as: buyer});
  await button(page, 'Thanh toán').click();
  await frameIn(page).getByRole('img', {name: 'Mã VietQR'}).waitFor();
  expect(await stock()).toBe(3);

  await market.advance(31 * MINUTE);
  await see(page, 'Đã hết giờ thanh toán');
  await button(page, 'Xem đơn').click();
  await see(page, 'Đã hủy vì quá hạn thanh toán');
  expect((await buyer.read(order)).status).toBe('cancelled');
  expect(await stock()).toBe(5);
});
