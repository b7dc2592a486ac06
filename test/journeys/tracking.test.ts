import {expect, test} from 'vitest';
import {HOUR} from '../../models/time';
import {expectBooksToAgree} from '../support/audits';
import {openMarketInBrowser} from '../support/browser';

const market = await openMarketInBrowser();
const seller = await market.seller();
const product = await seller.list({price: 100_000, stock: 20});
const exact = {exact: true};

async function panelOnParcel() {
  const buyer = await market.buyer();
  const order = await seller.accept(await buyer.order(product));
  const panel = await market.openPage('/');
  const app = panel.frameLocator('iframe[title=App]');
  const parcel = panel.getByRole('article', {name: order.trackingCode});
  const press = (name: string | RegExp) => parcel.getByRole('button', {name}).click();
  await press('buyer');
  await app.getByText('Xưởng đã xác nhận', exact).waitFor();
  return {buyer, order, panel, app, parcel, press};
}

test('Tracking', async () => {
  const buyer = await market.buyer();
  const order = await seller.accept(await buyer.order(product));
  await market.reportParcel(order, 'picked_up');
  const page = await market.openApp(`orders/${order.id}`, {as: buyer});
  await page.getByText('Đã lấy hàng tại xưởng', exact).waitFor();

  await market.reportParcel(order, 'in_transit', {note: 'Đã đến kho Thủ Đức'});
  await page.getByText('Đã đến kho Thủ Đức').waitFor();
  await market.advance(HOUR); // The socket's token expires.
  await market.reportParcel(order, 'delivered');
  await page.getByText('Giao thành công', exact).waitFor();
  await page
    .getByText(/^Đã giao( hàng)?$/)
    .filter({visible: true})
    .waitFor();
  expect((await buyer.read(order)).status).toBe('delivered');

  await page.getByRole('button', {name: 'Quay lại'}).click();
  await page.getByRole('button', {name: 'Thông báo, 3'}).click();
  await page.getByRole('button', {name: /Giao thành công/}).click();
  await page.waitForURL(`**/app/orders/${order.id}`);
});

test('from the panel, a newcomer delivers a parcel and remits its cash, short and then in full', async () => {
  const {order, app, parcel, press} = await panelOnParcel();
  for (const step of ['Picked up', 'In transit', 'Out for delivery', 'Delivered', 'Remit half']) {
    await press(step);
  }
  await app.getByText('Giao thành công', exact).waitFor();
  await expect.poll(() => market.casesOf(order)).toHaveLength(1);
  await press(/Remit 65\.000/);
  await parcel.getByText(/130\.000\s₫ remitted/).waitFor();
  await expect.poll(() => market.casesOf(order)).toHaveLength(0);
  await expectBooksToAgree(market);
});

test('a parcel is lost along with its webhook, and its buyer learns of it in the app and by e-mail', async () => {
  const {buyer, order, panel, app, parcel, press} = await panelOnParcel();
  const mail = panel.getByRole('region', {name: 'Mail inbox'});
  await panel.getByRole('button', {name: 'Fire a test notification'}).click();
  await app.getByRole('button', {name: /A test notification/}).click();
  await expect.poll(() => panel.url()).toMatch(/#\/orders$/);

  await app.getByRole('button', {name: 'Thông báo, 1'}).click();
  await app.getByRole('button', {name: 'E-mail nhận thông báo'}).click();
  await app.getByRole('textbox', {name: 'Địa chỉ e-mail'}).fill('khach@market.test');
  await app.getByRole('button', {name: 'Nhận mã'}).click();
  const code = await mail.locator('strong').innerText();
  await app.getByRole('textbox', {name: 'Mã xác nhận'}).fill(code);
  await app.getByRole('dialog').waitFor({state: 'detached'});

  await press('Picked up');
  await expect.poll(() => buyer.read(order)).toMatchObject({status: 'shipped'});
  await panel.getByRole('switch', {name: /Lose the carrier's webhooks/}).check();
  await press('Lost');
  await parcel.locator('.badge', {hasText: 'Lost'}).waitFor();
  expect((await buyer.read(order)).status).toBe('shipped');
  await market.advance(6 * HOUR);
  await app.getByText('Kiện hàng bị thất lạc', exact).waitFor();
  await mail.getByText('Kiện hàng bị thất lạc').waitFor();
});
