import {expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {refreshRoute} from '../../models/accounts';
import {orderRoute} from '../../models/orders';
import {SOCKET_SIGNED_OUT} from '../../models/socket';
import {MINUTE, SECOND} from '../../models/time';
import {press, renderApp, wait} from './support';
import {addOrders} from './support/handlers/checkout';
import {pushOrderEvent} from './support/handlers/notifications';
import {moveOrder} from './support/handlers/orders';
import {openShop} from './support/shop';

async function watchParcel() {
  const {server, user, teapot} = openShop();
  const [order] = addOrders(server, user, [{variantId: teapot.id, qty: 1}]);
  moveOrder(moveOrder(order, 'accepted'), 'picked_up');
  const app = await renderApp(server, {user, link: `orders/${order.id}`});
  await wait(300);
  return {server, sockets: server.sockets, user, order, app};
}

const delivery = () => screen.queryByText('Giao thành công');

async function enter(state: AppStateStatus) {
  const listeners = [...jest.mocked(AppState.addEventListener).mock.calls];
  act(() => listeners.forEach(([, listener]) => listener(state)));
  await wait(300);
}

test('a delivered event moves the timeline, and fifty events cause one refetch', async () => {
  const {server, order} = await watchParcel();
  const before = server.callsTo(orderRoute).length;
  expect(delivery()).toBeNull();
  moveOrder(order, 'delivered');
  for (let sent = 0; sent < 50; sent++) {
    setTimeout(() => pushOrderEvent(server, order), sent * 20);
  }
  await wait(1500);
  expect(delivery()).toBeOnTheScreen();
  expect(server.callsTo(orderRoute)).toHaveLength(before + 1);
});

test('a batch is read past a message that this version does not know', async () => {
  const {sockets, user, order} = await watchParcel();
  moveOrder(order, 'delivered');
  sockets.push(user.id, [{type: 'newer'} as never, {type: 'ready'}]);
  await wait(300);
  expect(delivery()).toBeOnTheScreen();
});

test('an event that overtakes an answer is not lost', async () => {
  const {server, order} = await watchParcel();
  const release = server.hang(orderRoute);
  pushOrderEvent(server, order);
  await wait(300);
  pushOrderEvent(server, moveOrder(order, 'delivered'));
  await wait(300);
  server.heal(orderRoute);
  release();
  await wait(300);
  expect(delivery()).toBeOnTheScreen();
});

test('it reconnects after growing pauses, and fetches what it missed', async () => {
  const {sockets, order} = await watchParcel();
  sockets.state = 'down';
  sockets.drop();
  moveOrder(order, 'delivered');
  await wait(2 * MINUTE);
  const tries = sockets.attempts.slice(1).map(({at}) => at);
  [2, 4, 8, 16, 30, 30].forEach((seconds, at) => {
    expect(tries[at + 1] - tries[at]).toBeGreaterThanOrEqual((seconds * SECOND) / 2);
    expect(tries[at + 1] - tries[at]).toBeLessThanOrEqual(seconds * SECOND + 1);
  });
  expect(delivery()).toBeNull();

  sockets.state = 'up';
  await wait(31 * SECOND);
  expect(delivery()).toBeOnTheScreen();
  expect(sockets.connections).toBe(1);
});

test('a quiet connection is kept, and a dead one is replaced', async () => {
  const {server, sockets, order} = await watchParcel();
  await wait(51 * SECOND);
  expect(sockets.attempts).toHaveLength(1);

  sockets.state = 'silent';
  pushOrderEvent(server, moveOrder(order, 'delivered'));
  await wait(30 * SECOND);
  sockets.state = 'up';
  await wait(7 * SECOND);
  expect(sockets.attempts).toHaveLength(2);
  expect(delivery()).toBeOnTheScreen();
});

test('a refused token is renewed, and a sign-in that has ended leaves for good', async () => {
  const {server, sockets, order} = await watchParcel();
  const before = server.callsTo(refreshRoute).length;
  server.expireAccessTokens();
  sockets.drop(SOCKET_SIGNED_OUT);
  moveOrder(order, 'delivered');
  await wait(2 * SECOND);
  expect(delivery()).toBeOnTheScreen();
  expect(server.callsTo(refreshRoute)).toHaveLength(before + 1);

  server.refreshTokens.clear();
  sockets.drop(SOCKET_SIGNED_OUT);
  await wait(10 * SECOND);
  expect(screen.getByText(/Phiên đăng nhập đã kết thúc/)).toBeOnTheScreen();
  expect(sockets.attempts).toHaveLength(2);
});

test('it is connected only while online and in the foreground', async () => {
  const {sockets, app} = await watchParcel();
  const connections = [];
  for (const change of [
    () => app.setOnline(false),
    () => app.setOnline(true),
    () => enter('background'),
    () => enter('active'),
  ]) {
    await change();
    connections.push(sockets.connections);
  }
  expect(connections).toEqual([0, 1, 0, 1]);
});

test('an order that is not on show can still be read offline after an event', async () => {
  const {server, order, app} = await watchParcel();
  await press('Quay lại');
  pushOrderEvent(server, order);
  await wait(5 * SECOND);
  await app.setOnline(false);
  await app.reopen(`orders/${order.id}`);
  expect(screen.getByText('Đã lấy hàng tại xưởng')).toBeOnTheScreen();
});
