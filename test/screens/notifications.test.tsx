import {expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {requestEmailCodeRoute} from '../../models/accounts';
import {notificationsRoute} from '../../models/notifications';
import type {PushService} from '../../src/device/push';
import {fillIn, press, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {addOrders} from './support/handlers/checkout';
import {notify} from './support/handlers/notifications';
import {addSeller} from './support/handlers/stores';
import {openShop} from './support/shop';

function ordered() {
  const {server, user} = openShop();
  const {user: seller, store} = addSeller(server);
  const [{id: variantId}] = addProduct(server, store).variants;
  const [order] = addOrders(server, user, [{variantId, qty: 1}]);
  const heading = () => screen.queryByRole('heading', {name: new RegExp(order.code)});
  return {server, user, seller, link: `orders/${order.id}`, heading};
}

const unreadMarks = () => screen.queryAllByLabelText('Chưa đọc');

test('the bell leads to the inbox, where a tap reads one and opens it, and the rest are read at once', async () => {
  const {server, user, link, heading} = ordered();
  notify(server, user, {title: 'Xưởng đã xác nhận', kind: 'newer', link: 'newer/screen'});
  notify(server, user, {title: 'Đã lấy hàng'});
  notify(server, user, {link});
  await renderApp(server, {user, link: 'home'});
  await press('Thông báo, 3');
  await press(/Giao thành công/);
  expect(heading()).toBeOnTheScreen();
  await press('Quay lại');
  await press(/Xưởng đã xác nhận/);
  expect(unreadMarks()).toHaveLength(1);

  await press('Đánh dấu đã đọc');
  expect(unreadMarks()).toHaveLength(0);
  await press('Quay lại');
  expect(screen.getByRole('button', {name: 'Thông báo'})).toBeOnTheScreen();
});

test("a store's notification changes to selling, and Back leads through the inbox", async () => {
  const {server, seller, link, heading} = ordered();
  notify(server, seller, {link: `seller/${link}`});
  await renderApp(server, {user: seller, link: 'notifications'});
  await press(/Giao thành công/);
  expect(heading()).toBeOnTheScreen();
  await press('Quay lại');
  expect(screen.getByText('Bạn đã đọc hết')).toBeOnTheScreen();
  await press('Quay lại');
  expect(screen.getByRole('tab', {name: /Sản phẩm/})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Thông báo'})).toBeOnTheScreen();
});

test('the inbox can be retried, says when it is empty, and fills by itself without a toast', async () => {
  const {server, user} = openShop();
  server.fail(notificationsRoute);
  await renderApp(server, {user, link: 'notifications'});
  await wait(300);
  server.heal(notificationsRoute);
  await press('Thử lại');
  expect(screen.getByText('Chưa có thông báo nào')).toBeOnTheScreen();
  notify(server, user);
  await wait(300);
  expect(await screen.findByText('1 chưa đọc')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Xem'})).toBeNull();
});

test('a toast opens its screen, where further news of it raises none', async () => {
  const {server, user, link, heading} = ordered();
  await renderApp(server, {user, link: 'profile'});
  notify(server, user, {link});
  await press('Xem');
  expect(heading()).toBeOnTheScreen();
  expect(server.db.notifications[0].read).toBe(true);
  notify(server, user, {link});
  await wait(300);
  expect(screen.queryByRole('button', {name: 'Xem'})).toBeNull();
});

test('over a sheet, a toast tells the news and leads nowhere', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user, link: 'profile'});
  await press(/E-mail nhận thông báo/);
  notify(server, user);
  expect(await screen.findByText('Giao thành công')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Xem'})).toBeNull();
});

test('a burst is one toast, which opens the inbox', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user, link: 'profile'});
  Array.from({length: 5}, () => notify(server, user));
  expect(await screen.findByText('Bạn có 5 thông báo mới')).toBeOnTheScreen();
  await press('Xem');
  expect(await screen.findByText('5 chưa đọc')).toBeOnTheScreen();
});

test('the app registers for push, and opens a notification only when it is pressed', async () => {
  const {server, user, link, heading} = ordered();
  const push = {
    register: jest.fn(async () => {}),
    onMessage: jest.fn<PushService['onMessage']>(() => () => {}),
  };
  await renderApp(server, {user, link: 'profile', push});
  expect(push.register).toHaveBeenCalledTimes(1);
  const [[deliver]] = push.onMessage.mock.calls;
  act(() => deliver({link, pressed: false}));
  await wait();
  expect(heading()).toBeNull();
  act(() => deliver({link, pressed: true}));
  await wait();
  expect(heading()).toBeOnTheScreen();
});

test('an e-mail address is checked, confirmed after the sheet was closed meanwhile, and removed', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user, link: 'profile'});
  await press(/E-mail nhận thông báo/);
  await fillIn('Địa chỉ e-mail', 'khach@');
  await press('Nhận mã');
  expect(screen.getByText('Hãy nhập một địa chỉ e-mail')).toBeOnTheScreen();
  expect(server.callsTo(requestEmailCodeRoute)).toEqual([]);

  await fillIn('Địa chỉ e-mail', 'Khach@Market.test ');
  await press('Nhận mã');
  await press('Đóng');
  await press(/Chưa có địa chỉ/);
  await fillIn('Mã xác nhận', '000000');
  expect(screen.getByText(/4 lần/)).toBeOnTheScreen();
  await fillIn('Mã xác nhận', server.db.codes[0].code);
  expect(user.email).toBe('khach@market.test');

  await press(/khach@market.test/);
  await press('Xóa địa chỉ');
  expect(user.email).toBeNull();
  expect(screen.getByText('Chưa có địa chỉ')).toBeOnTheScreen();
});
