import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import type {OrderDetail} from '../../models/orders';
import {acceptOrdersRoute, labelLinkRoute, restockOrderRoute} from '../../models/shipping';
import {formatMoment, HOUR, later} from '../../models/time';
import {addUser, createServer, fillIn, press, pressInSheet, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {addOrders} from './support/handlers/checkout';
import {moveOrder} from './support/handlers/orders';
import {labelsOf} from './support/handlers/sellerOrders';
import {addSeller} from './support/handlers/stores';

function shopWith(...fields: Partial<OrderDetail>[]) {
  const server = createServer();
  const {user, store} = addSeller(server);
  const [variant] = addProduct(server, store, {variants: [{stock: 999}]}).variants;
  const buyer = addUser(server);
  fields.forEach(() => addOrders(server, buyer, [{variantId: variant.id, qty: 2}]));
  const orders = server.db.orders.map((order, at) => Object.assign(order, fields[at]));
  return {
    server,
    orders,
    order: orders[0],
    openList: () => renderApp(server, {user, link: 'seller/orders'}),
    openOrder: () => renderApp(server, {user, link: `seller/orders/${orders[0].id}`}),
  };
}

test('a ticked order is accepted, its label opens, and the counts follow', async () => {
  const deadline = later(new Date(), 69 * HOUR).toISOString();
  const {order, openList} = shopWith(
    {createdAt: later(new Date(), -3 * HOUR).toISOString(), deadline},
    {},
  );
  await openList();
  expect(await screen.findByText('Hà Nội · 3 giờ trước')).toBeOnTheScreen();
  expect(screen.getByText(`Xác nhận trước ${formatMoment(deadline)}`)).toBeOnTheScreen();
  await press(`Chọn đơn ${order.code}`, 'checkbox');
  await press('Nhận và in nhãn');
  expect(await screen.findByText('Đã nhận 1 đơn')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenLastCalledWith(labelsOf([order.id]));
  expect(screen.getByRole('tab', {name: 'Chờ lấy hàng · 1'})).toBeOnTheScreen();
  expect(screen.queryByText('Đã chọn')).toBeNull();
});

test('an order cancelled meanwhile is named, and the others still get their labels', async () => {
  const {orders, openList} = shopWith({}, {}, {});
  await openList();
  await press('Chọn tất cả', 'checkbox');
  moveOrder(orders[1], 'cancelled_by_buyer');
  await press('Nhận và in nhãn');
  expect(await screen.findByText('Đã nhận 2 đơn')).toBeOnTheScreen();
  expect(screen.getByText(`${orders[1].code} chưa xác nhận được`)).toBeOnTheScreen();
  await press('Mở 2 nhãn');
  expect(Linking.openURL).toHaveBeenLastCalledWith(labelsOf([orders[0].id, orders[2].id]));
});

test('no more are chosen than the server takes, and a failed call keeps them ticked', async () => {
  const {server, openList} = shopWith(...Array(51).fill({}));
  await openList();
  server.fail(acceptOrdersRoute);
  await press('Chọn 50 đơn đầu', 'checkbox');
  await press('Nhận và in nhãn');
  expect(server.callsTo(acceptOrdersRoute)).toHaveLength(1);
  expect(screen.getByText('50 đơn')).toBeOnTheScreen();
});

test('a label that failed is printed again from its order, which is then handed over', async () => {
  const {server, order, openOrder} = shopWith({});
  await openOrder();
  server.fail(labelLinkRoute);
  await press('Nhận và in nhãn');
  expect(await screen.findByText(`${order.code} chưa có nhãn`)).toBeOnTheScreen();
  await press('Đã hiểu');
  server.heal(labelLinkRoute);
  await press('In nhãn');
  expect(Linking.openURL).toHaveBeenLastCalledWith(labelsOf([order.id]));
  await press('Bàn giao');
  expect(await screen.findByText(/Bạn đã bàn giao/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Bàn giao'})).toBeNull();
});

test('an unpaid order cannot be ticked and says why; nothing is accepted offline', async () => {
  const {order, openList} = shopWith({paymentMethod: 'bank'}, {});
  const {setOnline} = await openList();
  await press('Chọn tất cả', 'checkbox');
  expect(screen.getByText('Chờ người mua thanh toán')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: `Chọn đơn ${order.code}`})).toBeDisabled();
  expect(screen.getByText('1 đơn')).toBeOnTheScreen();
  await setOnline(false);
  expect(screen.getByRole('button', {name: 'Nhận và in nhãn'})).toBeDisabled();
});

test('a search looks through every status', async () => {
  const {orders, openList} = shopWith({status: 'shipped'}, {});
  await openList();
  await press('Tìm đơn');
  await fillIn(/Mã đơn/, orders[0].code);
  await wait(500);
  expect(await screen.findByText(orders[0].code)).toBeOnTheScreen();
  expect(screen.queryByText(orders[1].code)).toBeNull();
});

test('the factory receives the price of the goods less refunds, and can call the buyer', async () => {
  const {order, openOrder} = shopWith({status: 'returned', refundedVnd: 50_000});
  await openOrder();
  await press('Gọi người mua');
  expect(screen.root).toHaveTextContent(/Phí sàn0\s₫.*Xưởng nhận150\.000\s₫/);
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${order.address.phone}`);
});

test('declining needs a reason, which the timeline then shows', async () => {
  await shopWith({}).openList();
  await press(/Ấm trà/);
  await press('Từ chối');
  await pressInSheet('Từ chối đơn');
  expect(screen.getByText('Vui lòng điền mục này')).toBeOnTheScreen();
  await fillIn('Lý do', 'Lò đang sửa');
  await pressInSheet('Từ chối đơn');
  expect(await screen.findByText('Lò đang sửa')).toBeOnTheScreen();
  expect(screen.queryByText('Xưởng nhận')).toBeNull();
});

test('a parcel that came back asks once whether it goes into stock', async () => {
  const {server, order, openOrder} = shopWith({status: 'shipped', awaitsRestock: true});
  moveOrder(order, 'returned_to_sender');
  await openOrder();
  await press('Kiểm hàng hoàn');
  await press('Bị hỏng hoặc thiếu', 'radio');
  await press('Xác nhận');
  expect(await screen.findByText(/Xưởng không phải trả phí vận chuyển/)).toBeOnTheScreen();
  expect(server.callsTo(restockOrderRoute)).toMatchObject([{body: {restock: false}}]);
  expect(screen.queryByText('Kiểm hàng hoàn')).toBeNull();
});

test('a lost parcel is cancelled, and still paid for', async () => {
  const {order, openOrder} = shopWith({status: 'shipped'});
  moveOrder(order, 'lost');
  await openOrder();
  expect(await screen.findByText(/Xưởng vẫn nhận đủ tiền hàng/)).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Xưởng nhận200\.000\s₫/);
});
