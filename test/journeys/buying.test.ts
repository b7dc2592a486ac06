import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {addListings} from '../../dev/listings/loadListings';
import {addToCartRoute, cartRoute} from '../../models/cart';
import {ordersRoute} from '../../models/orders';
import {editVariantRoute} from '../../models/sellerProducts';
import {uploadRoute} from '../../models/uploads';
import {openMarketInBrowser} from '../support/browser';
import {lineOf} from '../support/people';
import {photoFile, type ProductTerms} from '../support/samples';

const market = await openMarketInBrowser();

function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Screens beneath the top one are still in the page. */
function see(page: Page, text: string) {
  return page.getByText(text, {exact: true}).filter({visible: true}).first().waitFor();
}

async function swipe(page: Page) {
  await page.mouse.move(350, 200);
  await page.mouse.down();
  await page.mouse.move(40, 200, {steps: 10});
  await page.mouse.up();
}

async function openCart(qty: number, terms?: ProductTerms) {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list(terms);
  await buyer.call(addToCartRoute, lineOf(product, qty));
  const page = await market.openApp('cart', {as: buyer, language: 'en'});
  await see(page, product.title);
  const orders = async () => (await buyer.call(ordersRoute)).items;
  return {seller, buyer, product, page, orders};
}

test('COD checkout', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list({title: 'Tủ lạnh mini 50 lít', price: 2_450_000, stock: 5});
  const page = await market.openApp('home', {as: buyer});
  await button(page, 'Tìm sản phẩm, nhà máy').click();
  await page.locator('input:focus').pressSequentially('tu lanh mini');
  await page.waitForURL(/search\?q=tu%20lanh%20mini$/);
  await button(page, /Tủ lạnh mini/).click();
  await button(page, 'Thêm vào giỏ').click();
  await button(page, 'Giỏ hàng, 1').click();
  await button(page, 'Tăng số lượng').click();
  await button(page, 'Mua hàng').click();
  await page.getByRole('radio', {name: /Khi nhận hàng/}).click();
  await see(page, '4.930.000 ₫');
  await button(page, 'Đặt hàng').click();
  await see(page, 'Đặt hàng thành công');

  expect((await buyer.call(ordersRoute)).items).toMatchObject([
    {status: 'pending', paymentMethod: 'cod', subtotal: 4_900_000, total: 4_930_000},
  ]);
  expect(await seller.stockOf(product)).toBe(3);
  await page.goBack();
  await see(page, 'Giỏ hàng đang trống');
});

test('Offline checkout', async () => {
  const {page, orders} = await openCart(1);
  await page.context().setOffline(true);
  await button(page, 'Check out').click();
  expect(await button(page, 'Place order').isDisabled()).toBe(true);
  await see(page, 'You are offline');

  await page.context().setOffline(false);
  await button(page, 'Place order').click();
  await see(page, 'Holding your goods');
  expect(await orders()).toHaveLength(1);
});

test('an answer lost after the last unit was taken is retried, and gives one order', async () => {
  const {page, orders} = await openCart(1, {stock: 1});
  await page.route(
    `${market.url}/orders`,
    async route => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    {times: 1},
  );
  await button(page, 'Check out').click();
  await button(page, 'Place order').click();
  await button(page, 'Try again').click();
  await see(page, 'Holding your goods');
  expect(await orders()).toHaveLength(1);
});

test('a failed quote and then a changed price each stop the order until the buyer goes on', async () => {
  const {page, seller, product, orders} = await openCart(50, {price: 44_000_000, stock: 50});
  market.standIns.faults.carrier = true;
  await button(page, 'Check out').click();
  await see(page, 'Shipping unavailable for this address').finally(
    () => (market.standIns.faults.carrier = false),
  );
  expect(await button(page, 'Place order').isDisabled()).toBe(true);
  await button(page, 'Try again').click();
  await see(page, '2.200.030.000 ₫');

  await seller.call(editVariantRoute, {id: product.variants[0].id, price: 45_000_000});
  await button(page, 'Place order').click();
  await see(page, '44.000.000 ₫ → 45.000.000 ₫');
  expect(await orders()).toEqual([]);
  await button(page, 'Place order').click();
  await see(page, 'Holding your goods');
  expect(await orders()).toMatchObject([{subtotal: 2_250_000_000}]);
});

test('an address added from Checkout is the one ordered to, and the note is kept', async () => {
  const {page, orders} = await openCart(1);
  await button(page, 'Check out').click();
  await button(page, 'Add a note').click();
  await page.getByRole('textbox', {name: /Note for/}).fill('Gọi trước khi giao');
  await button(page, /Người nhận hàng/).click();
  await button(page, 'Add a delivery address').click();
  await page.getByRole('textbox', {name: 'Recipient'}).fill('Văn phòng');
  await page.getByRole('textbox', {name: /street/i}).fill('5 Phố Kim Mã');
  await button(page, /^Province/).click();
  await page.getByRole('radio', {name: /Hà Nội/}).click();
  await button(page, /^Ward/).click();
  await page.getByRole('radio', {name: /Ba Đình/}).click();
  await button(page, 'Save address').click();
  await button(page, 'Place order').click();
  await see(page, 'Holding your goods');
  expect(await orders()).toMatchObject([
    {address: {recipient: 'Văn phòng'}, note: 'Gọi trước khi giao'},
  ]);
});

test('a burst of taps on the stepper ends at the quantity shown', async () => {
  const {page, buyer} = await openCart(1, {stock: 20});
  await button(page, 'Increase quantity').click({clickCount: 8});
  await see(page, '900.000 ₫');
  await expect.poll(async () => (await buyer.call(cartRoute)).subtotal).toBe(900_000);
});

test('cancelling an order gives its stock back', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list({stock: 5});
  const {code} = await buyer.order(product, 2);
  const page = await market.openApp('orders', {as: buyer});
  await button(page, new RegExp(code)).click();
  await button(page, 'Hủy đơn').click();
  await button(page, 'Đồng ý hủy').click();
  await see(page, 'Người mua đã hủy đơn');
  expect(await seller.stockOf(product)).toBe(5);
});

test("a product's pictures are swiped through, and a tap opens the one on show", async () => {
  const seller = await market.seller();
  const upload = async () => (await seller.call(uploadRoute, {file: await photoFile()})).url;
  const {id} = await seller.list({images: [await upload(), await upload()]});
  const page = await market.openApp(`products/${id}`);
  await see(page, '1 / 2');
  await swipe(page);
  await see(page, '2 / 2');
  expect(await page.getByRole('dialog').count()).toBe(0);

  await button(page, 'Ảnh 2 / 2').click();
  await button(page, 'Ảnh trước').click();
  const viewer = page.getByRole('dialog');
  await viewer.getByText('1 / 2').waitFor();
  const lefts = () =>
    viewer.locator('img').evaluateAll(all => all.map(image => image.getBoundingClientRect().x));
  await expect.poll(lefts).toEqual([0, 390]);
  await swipe(page);
  await expect.poll(lefts).toEqual([-390, 0]);
});

test("a factory's products keep coming as the buyer scrolls", async () => {
  const seller = await market.seller();
  for (let number = 1; number <= 25; number++) {
    await seller.list({title: `Chén số ${number}`});
  }
  const page = await market.openApp(`factories/${seller.store.id}`);
  await button(page, /Chén số 25/).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return page.getByText('Chén số 1', {exact: true}).count();
    })
    .toBe(1);
});

test('the filter sheet has every filter in view on a small phone', async () => {
  const page = await market.openApp('search', {as: await market.newcomer(), width: 320});
  const chip = await button(page, 'Lọc').boundingBox();
  expect(chip.x + chip.width).toBeLessThan(320);
  await button(page, 'Lọc').click();
  await button(page, 'Áp dụng').hover();
  const footer = await button(page, 'Áp dụng').boundingBox();
  for (const name of ['Danh mục', 'Nơi gửi', 'Giá từ', 'Giá đến']) {
    const field = await page.getByRole('dialog').getByLabel(name).boundingBox();
    expect(field.y + field.height).toBeLessThan(footer.y);
  }
});

test('a long picker opens at the current choice', async () => {
  const page = await market.openApp('search', {as: await market.newcomer(), width: 320});
  await button(page, 'Lọc').click();
  const field = page.getByRole('dialog').getByLabel('Nơi gửi');
  await field.click();
  await page.getByRole('radio').last().click();
  await field.click();
  const chosen = page.getByRole('radio', {checked: true});
  await expect.poll(async () => (await chosen.boundingBox()).y).toBeLessThan(844 - 44);
  expect((await page.getByRole('radio').first().boundingBox()).y).toBeLessThan(0);
});

test('far down a list, the cards in view stay while others are added, and under a product', async () => {
  const addJars = (length: number, name: string) =>
    addListings(
      market.server.context,
      Array.from({length}, (_, at) => ({
        title: `${name} ${at}${at % 6 < 2 ? ' sành men nâu, có nắp, dùng muối dưa' : ''}`,
        price: 77_000,
        category: 'home',
      })),
    );
  await addJars(110, 'Hũ');
  const page = await market.openApp('search?minPrice=77000&maxPrice=77000&sort=newest', {
    as: await market.newcomer(),
  });
  const card = page.getByTestId('product-card').filter({visible: true}).first();
  const list = await card.evaluateHandle(part => part.closest('[tabindex="0"]:not([role])'));
  const scrollTo = (top: number) =>
    list.evaluate((scroller, to) => (scroller.scrollTop = to) && scroller.scrollTop, top);
  const inView = () =>
    list.evaluate(scroller =>
      [...scroller.querySelectorAll('[data-testid=product-card]')]
        .map(one => ({text: one.textContent, top: Math.round(one.getBoundingClientRect().top)}))
        .filter(({top}) => top > 0 && top < innerHeight)
        .sort((a, b) => a.text.localeCompare(b.text)),
    );
  await expect.poll(() => scrollTo(14_000)).toBe(14_000);
  await expect.poll(async () => (await inView()).length).toBeGreaterThanOrEqual(4);

  await page.context().setOffline(true);
  await see(page, 'Bạn đang ngoại tuyến');
  await scrollTo(4000);
  await button(page, 'Thử lại').waitFor();
  await page.context().setOffline(false);
  await expect.poll(async () => (await inView()).length).toBeGreaterThanOrEqual(4);

  const shown = await inView();
  await page.mouse.click(100, Math.min(...shown.map(({top}) => top)) + 200);
  await button(page, 'Thêm vào giỏ').waitFor();
  await addJars(4, 'Vại');
  await button(page, 'Quay lại').click();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => list.evaluate(scroller => scroller.scrollTop)).toBeGreaterThan(4400);
  await expect.poll(inView).toEqual(shown);
});
