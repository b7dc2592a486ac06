import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {paymentMethodsRoute, placeOrderRoute, quoteRoute} from '../../models/checkout';
import {Refusal} from '../../models/refusals';
import {fillIn, press, renderApp, wait} from './support';
import {putInCart} from './support/handlers/cart';
import {addProduct} from './support/handlers/catalogue';
import {openShop} from './support/shop';

const placeButton = () => screen.getByRole('button', {name: 'Đặt hàng'});

async function checkOut(qty = 2, shop = openShop()) {
  putInCart(shop.server, shop.user, shop.teapot, qty);
  const app = await renderApp(shop.server, {user: shop.user, link: 'cart'});
  await press('Mua hàng');
  await wait();
  await wait();
  return {...shop, app};
}

test('an order carries the total shown and the note, and Back does not return to Checkout', async () => {
  const {server} = await checkOut();
  await press('Thêm lời nhắn');
  await fillIn('Lời nhắn cho Xưởng gốm Lò Lam', 'Gói kỹ giúp mình');
  await press('Đặt hàng');
  expect(await screen.findByText('Đặt hàng thành công')).toBeOnTheScreen();
  expect(server.db.orders).toMatchObject([{total: 230_000, note: 'Gói kỹ giúp mình'}]);
  await press('Quay lại');
  expect(screen.getByText('Giỏ hàng đang trống')).toBeOnTheScreen();
});

test('Buy now leaves the cart alone', async () => {
  const {server, user, product, teapot} = openShop();
  putInCart(server, user, teapot, 2);
  await renderApp(server, {user, link: `products/${product.id}`});
  await press('Mua ngay');
  await screen.findAllByText('130.000 ₫');
  await press('Đặt hàng');
  expect(server.db.orders).toHaveLength(1);
  expect(server.db.cartLines).toMatchObject([{qty: 2}]);
});

test('the order goes to the address picked, and is paid the way picked', async () => {
  const shop = openShop();
  const {addresses} = shop.server.db;
  addresses.push({...addresses[0], id: randomUUID(), recipient: 'Văn phòng', isDefault: false});
  shop.server.on(paymentMethodsRoute, () => ({methods: ['bank', 'ewallet', 'cod']}));
  const {server} = await checkOut(2, shop);
  await press(/Người nhận hàng/);
  await press(/Văn phòng/, 'radio');
  await press(/Ví điện tử/, 'radio');
  await press('Đặt hàng');
  expect(server.db.orders).toMatchObject([
    {address: {recipient: 'Văn phòng'}, paymentMethod: 'ewallet'},
  ]);
});

test('a failed quote blocks the order until a retry works', async () => {
  const shop = openShop();
  shop.server.fail(quoteRoute, new Refusal('shipping_unavailable'));
  await checkOut(2, shop);
  expect(screen.getByText('Không thể giao hàng đến địa chỉ này')).toBeOnTheScreen();
  expect(screen.getByText('Ấm trà')).toBeOnTheScreen();
  expect(placeButton()).toBeDisabled();
  shop.server.heal(quoteRoute);
  await press('Thử lại');
  expect(placeButton()).toBeEnabled();
});

test('a line that sells out at the last moment is named', async () => {
  const shop = openShop();
  const [cup] = addProduct(shop.server, shop.store, {
    title: 'Chén',
    variants: [{label: 'Bộ 6'}],
  }).variants;
  putInCart(shop.server, shop.user, cup, 3);
  await checkOut(2, shop);
  cup.stock = 1;
  await press('Đặt hàng');
  await wait();
  ['Hết hàng', 'Chén (Bộ 6)', 'Chỉ còn 1 trong kho'].forEach(text =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
  expect(placeButton()).toBeDisabled();
});

test('a price that rose places nothing, shows what changed and asks again', async () => {
  const {server, teapot} = await checkOut();
  teapot.price = 120_000;
  await press('Đặt hàng');
  expect(await screen.findByText('100.000 ₫ → 120.000 ₫')).toBeOnTheScreen();
  expect(screen.getByText('230.000 ₫ → 270.000 ₫')).toBeOnTheScreen();
  expect(server.db.orders).toEqual([]);
  await press('Đặt hàng');
  expect(server.db.orders).toMatchObject([{total: 270_000}]);
});

test('a lost answer for the last units gives one order, across a reconnection and a 429', async () => {
  const {server, app} = await checkOut(5);
  server.loseAnswer(placeOrderRoute);
  await press('Đặt hàng');
  await app.setOnline(false);
  await app.setOnline(true);
  server.fail(placeOrderRoute, new Refusal('too_many_requests', {values: {seconds: 1}}));
  await press('Thử lại');
  expect(screen.getByText('Chưa rõ đơn đã được đặt chưa')).toBeOnTheScreen();
  expect(screen.queryByText('Hết hàng')).toBeNull();

  server.heal(placeOrderRoute);
  await press('Thử lại');
  expect(await screen.findByText('Đặt hàng thành công')).toBeOnTheScreen();
  expect(server.db.orders).toHaveLength(1);
});

test('a buyer who leaves while the order is on its way is told that it was placed', async () => {
  const {server} = await checkOut();
  const answer = server.hang(placeOrderRoute);
  await press('Đặt hàng');
  await press('Quay lại');
  answer();
  expect(await screen.findByText('Đã đặt hàng')).toBeOnTheScreen();
});

test('going offline disables Place Order until the network is back', async () => {
  const {app} = await checkOut();
  await app.setOnline(false);
  expect(screen.getByText('Bạn đang ngoại tuyến')).toBeOnTheScreen();
  expect(placeButton()).toBeDisabled();
  await app.setOnline(true);
  expect(placeButton()).toBeEnabled();
});

test('after a lost answer and a restart, Checkout names the order that already exists', async () => {
  const {server, app, product} = await checkOut();
  expect(screen.queryByText(/đã có món này/)).toBeNull();
  server.loseAnswer(placeOrderRoute);
  await press('Đặt hàng');

  await app.reopen(`products/${product.id}`);
  await press('Mua ngay');
  const [order] = server.db.orders;
  expect(await screen.findByText(new RegExp(`${order.code}.*đã có món này`))).toBeOnTheScreen();
  await press('Xem đơn');
  expect(await screen.findByRole('button', {name: 'Hủy đơn'})).toBeOnTheScreen();
});
