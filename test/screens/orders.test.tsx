import {randomUUID} from 'node:crypto';
import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {press, renderApp, wait} from './support';
import {addOrders} from './support/handlers/checkout';
import {moveOrder} from './support/handlers/orders';
import {openShop} from './support/shop';

function ordered() {
  const {server, user, teapot} = openShop();
  const [order] = addOrders(server, user, [{variantId: teapot.id, qty: 2}]);
  return {server, user, order};
}

test('a cancelled order leaves its tab and its count', async () => {
  const {server, user, order} = ordered();
  await renderApp(server, {user, link: 'orders'});
  await press('Chờ xác nhận · 1', 'tab');
  await press(/Ấm trà/);
  await press('Hủy đơn');
  expect(order.status).toBe('pending');
  await press('Đồng ý hủy');
  expect(await screen.findByText('Người mua đã hủy đơn')).toBeOnTheScreen();

  await press('Quay lại');
  expect(screen.getByText('Không có đơn nào ở mục này')).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Chờ xác nhận'})).toBeSelected();
});

test('cancelling just after the factory accepted explains why not, and shows the new status', async () => {
  const {server, user, order} = ordered();
  await renderApp(server, {user, link: `orders/${order.id}`});
  await press('Hủy đơn');
  moveOrder(order, 'accepted');
  await press('Đồng ý hủy');
  await wait();
  expect(screen.getByText(/Đơn hàng đã đổi trạng thái/)).toBeOnTheScreen();
  expect(screen.getByText('Chờ lấy hàng')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /hủy/i})).toBeNull();
});

test("a declined order shows the factory's reason, and the factory can be called", async () => {
  const {server, user, order} = ordered();
  moveOrder(order, 'declined', 'Lò đang bảo trì');
  await renderApp(server, {user, link: `orders/${order.id}`});
  expect(screen.getByText('Lò đang bảo trì')).toBeOnTheScreen();
  await press('Gọi xưởng');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+84912345678');
});

test('a delivered order has a tracking code to copy, and is completed once the buyer agrees', async () => {
  const {server, user, order} = ordered();
  Object.assign(order, {
    status: 'delivered',
    trackingCode: 'VN82741906',
    deliveredAt: order.createdAt,
  });
  const {phone} = await renderApp(server, {user, link: `orders/${order.id}`});
  await press(/Sao chép mã vận đơn/);
  expect(phone.clipboard.copy).toHaveBeenCalledWith('VN82741906');

  await press('Đã nhận hàng');
  expect(order.status).toBe('delivered');
  await press('Đã nhận đủ');
  expect(await screen.findByText('Hoàn tất')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Trả hàng'})).toBeOnTheScreen();
});

test('a refund that waits for a bank account leads to adding one', async () => {
  const {server, user, order} = ordered();
  Object.assign(moveOrder(order, 'declined'), {paymentStatus: 'paid'});
  order.refunds.push({
    id: randomUUID(),
    reason: 'cancelled',
    amountVnd: order.total,
    status: 'due',
    waitingFor: 'account',
    createdAt: order.createdAt,
    paidAt: null,
  });
  await renderApp(server, {user, link: `orders/${order.id}`});
  expect(screen.getByText('Chờ hoàn tiền')).toBeOnTheScreen();
  expect(screen.getByText(/cần thêm tài khoản ngân hàng/)).toBeOnTheScreen();
  await press('Thêm tài khoản');
  expect(screen.getByRole('heading', {name: 'Nhận tiền'})).toBeOnTheScreen();
});
