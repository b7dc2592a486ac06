import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {refreshRoute} from '../../models/accounts';
import {ordersRoute} from '../../models/orders';
import {addUser, createServer, fillIn, press, pressInSheet, renderApp, wait} from './support';
import {addProduct, addStore} from './support/handlers/catalogue';
import {addOrders} from './support/handlers/checkout';

function marketWithOrder() {
  const server = createServer();
  const user = addUser(server);
  const [variant] = addProduct(server, addStore(server)).variants;
  addOrders(server, user, [{variantId: variant.id, qty: 1}]);
  const code = new RegExp(server.db.orders[0].code);
  return {server, user, code, openOrders: () => renderApp(server, {user, link: 'orders'})};
}

test('reopened offline, a list shows as saved under the banner, and is fetched on reconnecting', async () => {
  const {server, code, openOrders} = marketWithOrder();
  const app = await openOrders();
  await wait(3000);
  await app.setOnline(false);
  await app.reopen('orders');
  expect(screen.getByText('Bạn đang ngoại tuyến')).toBeOnTheScreen();
  expect(screen.getByText(code)).toBeOnTheScreen();

  server.db.orders.length = 0;
  await app.setOnline(true);
  expect(screen.queryByText('Bạn đang ngoại tuyến')).toBeNull();
  expect(screen.queryByText(code)).toBeNull();
});

test('closed while a list is loading, the app loads it after reopening', async () => {
  const {server, code, openOrders} = marketWithOrder();
  server.hang(ordersRoute);
  const app = await openOrders();
  await wait(3000);
  expect(screen.queryByText(code)).toBeNull();

  server.heal(ordersRoute);
  await app.reopen('orders');
  expect(await screen.findByText(code)).toBeOnTheScreen();
});

test('a refresh that times out offers a retry, and the user is still signed in', async () => {
  const {server, code, openOrders} = marketWithOrder();
  server.hang(refreshRoute);
  await openOrders();
  await wait(15_000);
  server.heal(refreshRoute);
  await press('Thử lại');
  expect(await screen.findByText(code)).toBeOnTheScreen();
});

test('after one user signs out and another signs in, nothing of the first remains', async () => {
  const {server, user, code, openOrders} = marketWithOrder();
  const {phone} = await openOrders();
  const saved = () => [...phone.storage.values.values()].join();
  await wait(3000);
  expect(saved()).toMatch(code);
  await press('Tôi', 'tab');
  await press('Đăng xuất');
  await pressInSheet('Đăng xuất');

  server.hang(ordersRoute);
  await fillIn('Số điện thoại', '0987654321');
  await press('Nhận mã');
  await fillIn('Mã xác nhận', server.db.codes[0].code);
  await press('Đơn hàng', 'tab');
  await wait(3000);
  expect(screen.queryByText(code, {includeHiddenElements: true})).toBeNull();
  expect(saved()).not.toMatch(code);
  expect(saved()).not.toContain(user.id);
});
