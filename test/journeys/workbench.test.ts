import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {campaignsRoute} from '../../models/ads';
import {formatVnd} from '../../models/money';
import {ordersRoute} from '../../models/orders';
import {myProductRoute, myProductsRoute} from '../../models/sellerProducts';
import {openMarketInBrowser} from '../support/browser';
import {importAndPublish} from '../support/importing';

const market = await openMarketInBrowser();

function press(page: Page, name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
  return page.getByRole(role, {name}).first().click();
}

test('an imported product is advertised and ordered, and the campaign, Overview and Customers show the order', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const factory = await market.openApp('seller/import', {as: seller});
  await importAndPublish(factory);
  const {items} = await seller.call(myProductsRoute, {status: 'active'});
  const imported = await Promise.all(items.map(({id}) => seller.call(myProductRoute, {id})));
  const {title, price} = imported.find(one => one.variants.length === 1 && one.stock > 0);

  await factory.goto('/app/seller');
  await press(factory, 'Mở menu');
  await press(factory, 'Quảng cáo');
  await press(factory, 'Tạo quảng cáo');
  await press(factory, 'Sản phẩm: Chọn…');
  await press(factory, title, 'radio');
  await press(factory, 'Nhờ AI viết giúp');
  await press(factory, 'gửi thẳng từ', 'radio');
  await press(factory, 'Bắt đầu');
  await factory.getByLabel('Lượt xem: 0').waitFor();

  const phone = await market.openApp('home', {as: buyer});
  const card = phone.getByRole('button', {name: /gửi thẳng từ.*Quảng cáo/i});
  await card.scrollIntoViewIfNeeded();
  await expect
    .poll(async () => (await seller.call(campaignsRoute)).items)
    .toMatchObject([{views: 1, taps: 0}]);
  await card.click();
  await press(phone, 'Mua ngay');
  await press(phone, 'Khi nhận hàng', 'radio');
  await press(phone, /^Đặt hàng$/i);
  await phone.waitForURL(/placed/);

  await factory.getByLabel('Đơn hàng: 1').waitFor();
  await factory.getByLabel('Lượt bấm: 1').waitFor();
  await press(factory, 'Quay lại');
  await factory.getByText('1 đơn chờ xác nhận').waitFor();
  await factory.getByRole('button', {name: title}).getByText(formatVnd(price)).waitFor();
  await press(factory, 'Khách hàng', 'tab');
  await factory
    .getByRole('button', {name: buyer.address.recipient})
    .getByText(formatVnd(price))
    .click();
  const [order] = (await buyer.call(ordersRoute)).items;
  await factory.getByText(order.code, {exact: true}).waitFor();
});
