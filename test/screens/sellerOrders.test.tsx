import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import type {OrderDetail} from '../../models/orders';
import {HOUR, later} from '../../models/time';
import {addUser, createServer, fillIn, press, pressInSheet, renderApp} from './support';
import {addProduct} from './support/handlers/catalogue';
import {addOrders} from './support/handlers/checkout';
import {moveOrder} from './support/handlers/orders';
import {addSeller} from './support/handlers/stores';

async function openOrders(fields: Partial<OrderDetail> = {}) {
  const server = createServer();
  const {user, store} = addSeller(server);
  const [variant] = addProduct(server, store).variants;
  addOrders(server, addUser(server), [{variantId: variant.id, qty: 2}]);
  const order = Object.assign(server.db.orders[0], fields);
  return {order, ...(await renderApp(server, {user, link: 'seller/orders'}))};
}

test('an order is accepted from its card, and the counts follow', async () => {
  const {order} = await openOrders({createdAt: later(new Date(), -3 * HOUR).toISOString()});
  expect(await screen.findByRole('button', {name: '3 giờ trước'})).toHaveTextContent(/Hà Nội/);
  expect(screen.getByText('Thu khi giao')).toBeOnTheScreen();
  await press(`Nhận đơn ${order.code}`);
  expect(await screen.findByText('Không có đơn nào chờ xác nhận')).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Chờ lấy hàng · 1'})).toBeOnTheScreen();
});

test('the factory receives the whole price of the goods, and can call the buyer', async () => {
  const {order} = await openOrders();
  await press(/Ấm trà/);
  expect(screen.root).toHaveTextContent(/Phí sàn0\s₫.*Xưởng nhận200\.000\s₫/);
  await press('Gọi người mua');
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${order.address.phone}`);
});

test('declining needs a reason, which the timeline then shows', async () => {
  const {order} = await openOrders();
  await press(/Ấm trà/);
  await press(`Từ chối ${order.code}`);
  await pressInSheet('Từ chối đơn');
  expect(screen.getByText('Vui lòng điền mục này')).toBeOnTheScreen();
  await fillIn('Lý do', 'Lò đang sửa');
  await pressInSheet('Từ chối đơn');
  expect(await screen.findByText('Lò đang sửa')).toBeOnTheScreen();
  expect(screen.queryByText('Xưởng nhận')).toBeNull();
});

test('accepting an order that was just cancelled says so and drops it from the list', async () => {
  const {order} = await openOrders();
  await screen.findByText(order.code);
  moveOrder(order, 'cancelled_by_buyer');
  await press(`Nhận đơn ${order.code}`);
  expect(screen.getByText(/Đơn hàng đã đổi trạng thái/)).toBeOnTheScreen();
  expect(await screen.findByText('Không có đơn nào chờ xác nhận')).toBeOnTheScreen();
});

test('an unpaid transfer can only be declined, and not while offline', async () => {
  const {order, setOnline} = await openOrders({paymentMethod: 'bank'});
  expect(await screen.findByText('Chưa thanh toán')).toBeOnTheScreen();
  expect(screen.queryByText('Nhận đơn')).toBeNull();
  await setOnline(false);
  expect(screen.getByRole('button', {name: `Từ chối ${order.code}`})).toBeDisabled();
});
