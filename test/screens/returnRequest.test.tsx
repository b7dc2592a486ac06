import {expect, test} from '@jest/globals';
import {screen, within} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {bankAccountRoute} from '../../models/bankAccounts';
import {actionsOf, type PaymentMethod} from '../../models/orderFlow';
import {orderRoute} from '../../models/orders';
import {Refusal} from '../../models/refusals';
import {requestReturnRoute} from '../../models/returns';
import {DAY, later, SECOND} from '../../models/time';
import {uploadRoute} from '../../models/uploads';
import {fillIn, press, pressInSheet, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {addOrders} from './support/handlers/checkout';
import {pushOrderEvent} from './support/handlers/notifications';
import {openShop} from './support/shop';

/** Two teapots with 7 days to return them, and a vase with 14. The server's clock can run `ahead`. */
function delivered(age: number, paymentMethod: PaymentMethod = 'ewallet') {
  const {server, user, store, teapot} = openShop();
  const [vase] = addProduct(server, store, {title: 'Bình', variants: [{price: 50_000}]}).variants;
  const lines = [
    {variantId: teapot.id, qty: 2},
    {variantId: vase.id, qty: 1},
  ];
  const deliveredAt = later(new Date(), -age).toISOString();
  const [order] = addOrders(server, user, lines, {status: 'delivered', deliveredAt, paymentMethod});
  order.items.forEach(line => (line.returnDays = line.variantId === vase.id ? 14 : 7));
  const clock = {ahead: 0};
  server.on(orderRoute, () => {
    const now = later(new Date(), clock.ahead);
    return {...order, actions: actionsOf(order, 'buyer', now), serverTime: now.toISOString()};
  });
  return {server, user, order, clock, link: `orders/${order.id}/return`};
}

async function fillInRequest() {
  await fillIn('Số lượng trả: Ấm trà', '2');
  await press('Hàng lỗi', 'radio');
  await fillIn('Mô tả thêm', 'Vòi bị rỉ');
  await press(/Thêm ảnh/);
  await press(/Chụp ảnh mới/);
}

test('the days left follow the server’s clock, line by line', async () => {
  const {server, user, order, clock} = delivered(0);
  clock.ahead = 8 * DAY;
  await renderApp(server, {user, link: `orders/${order.id}`});
  // The list of orders is mounted beneath, and names the goods too.
  const line = (name: RegExp) => screen.getAllByRole('button', {name}).at(-1);
  expect(line(/Ấm trà/)).toHaveTextContent(/Hết hạn trả/);
  expect(line(/Bình/)).toHaveTextContent(/Còn 6 ngày/);

  await press('Trả hàng');
  expect(within(screen.getByLabelText('Ấm trà')).getByText(/Hết hạn trả/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Số lượng trả: Ấm trà')).toBeNull();
  expect(screen.getByLabelText('Số lượng trả: Bình')).toBeOnTheScreen();
});

test('with mixed windows, the countdown is that of the first to end', async () => {
  const {server, user, order} = delivered(5 * DAY);
  await renderApp(server, {user, link: `orders/${order.id}`});
  expect(screen.getByText('Còn 2 ngày để trả hàng')).toBeOnTheScreen();
  expect(screen.getByText(/Có món trả được đến/)).toBeOnTheScreen();
});

test('the Return button goes when the window ends on an open screen', async () => {
  const {server, user, order} = delivered(14 * DAY - 5 * SECOND);
  await renderApp(server, {user, link: `orders/${order.id}`});
  expect(screen.getByRole('button', {name: 'Trả hàng'})).toBeOnTheScreen();
  await wait(7 * SECOND);
  expect(screen.queryByRole('button', {name: 'Trả hàng'})).toBeNull();
  expect(screen.getByText('Đã hết hạn trả hàng')).toBeOnTheScreen();
});

test('an empty request says all that is missing, and "other" needs words', async () => {
  const {server, user, link} = delivered(DAY, 'cod');
  server.on(bankAccountRoute, () => ({account: null, heldUntil: null}));
  await renderApp(server, {user, link});
  await screen.findByLabelText('Số tài khoản');
  await press('Gửi yêu cầu');
  expect(screen.getByText('Hãy chọn ít nhất một món để trả')).toBeOnTheScreen();
  expect(screen.getByText('Hãy chọn một lý do')).toBeOnTheScreen();
  expect(screen.getByText('Vui lòng chọn mục này')).toBeOnTheScreen();
  expect(screen.getAllByText('Vui lòng điền mục này')).toHaveLength(2);

  await press('Khác', 'radio');
  await press('Gửi yêu cầu');
  expect(screen.getAllByText('Vui lòng điền mục này')).toHaveLength(3);
  expect(server.callsTo(requestReturnRoute)).toHaveLength(0);
});

test('a refused quantity and a failed photo leave the form as it was', async () => {
  const {server, user, link} = delivered(DAY);
  await renderApp(server, {user, link});
  server.fail(uploadRoute);
  await fillInRequest();
  server.heal(uploadRoute);
  await press('Tải lại ảnh 1');
  const tooMany = new Refusal('too_many_to_return', {values: {left: 1}, field: 'items.0.qty'});
  server.fail(requestReturnRoute, tooMany);
  await press('Gửi yêu cầu');

  expect(screen.getByText('Bạn chỉ còn trả được 1 sản phẩm này')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mô tả thêm')).toHaveDisplayValue('Vòi bị rỉ');
  expect(screen.getByText('Ảnh · 1 / 5')).toBeOnTheScreen();
});

test.each([/Chụp ảnh mới/, /Chọn từ thư viện/])(
  'a denied %s leads to the settings and leaves the form as it was',
  async source => {
    const {server, user, link} = delivered(DAY);
    const {phone} = await renderApp(server, {user, link});
    await fillInRequest();
    phone.photos.pick.mockResolvedValueOnce({photos: [], problem: 'denied'});
    await press(/Thêm ảnh/);
    await press(source);
    await press('Mở cài đặt');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Mô tả thêm')).toHaveDisplayValue('Vòi bị rỉ');
    expect(screen.getByText('Ảnh · 1 / 5')).toBeOnTheScreen();
  },
);

test('a draft survives closing the app, and is gone once sent', async () => {
  const {server, user, link} = delivered(DAY);
  const app = await renderApp(server, {user, link});
  await fillInRequest();
  await wait(5 * SECOND);
  await app.reopen(link);
  await press('Làm lại');
  expect(screen.getByText('0 ₫')).toBeOnTheScreen();
  await press('Hoàn tác');
  expect(screen.getByText('200.000 ₫')).toBeOnTheScreen();
  await press('Gửi yêu cầu');
  expect(await screen.findByText('Đến lượt xưởng')).toBeOnTheScreen();
  expect(server.db.returns).toMatchObject([
    {
      reasonCode: 'faulty',
      note: 'Vòi bị rỉ',
      items: [{qty: 2}],
      photos: [expect.stringContaining('/pictures/')],
    },
  ]);

  await app.reopen(link);
  expect(screen.getByLabelText('Mô tả thêm')).toHaveDisplayValue('');
});

test('an old draft keeps its words, and asks again for photos that have expired', async () => {
  const {server, user, link, clock} = delivered(DAY);
  const app = await renderApp(server, {user, link});
  await fillInRequest();
  await wait(5 * SECOND);
  clock.ahead = 4 * DAY;
  await app.reopen(link);
  expect(screen.getByText(/1 ảnh trong bản nháp đã quá hạn/)).toBeOnTheScreen();
  await press('Gửi yêu cầu');
  expect(server.db.returns).toMatchObject([{note: 'Vòi bị rỉ', photos: []}]);
});

test('signing out erases a draft from the phone', async () => {
  const {server, user, link} = delivered(DAY);
  const app = await renderApp(server, {user, link});
  const saved = () => [...app.phone.storage.values.values()].join();
  await fillIn('Mô tả thêm', 'Vòi bị rỉ');
  await wait(5 * SECOND);
  await app.reopen('profile');
  expect(saved()).toContain('Vòi bị rỉ');
  await press('Đăng xuất');
  await pressInSheet('Đăng xuất');
  expect(saved()).not.toContain('Vòi bị rỉ');
});

test('a request whose answer was lost is followed, not sent again', async () => {
  const {server, user, order, link} = delivered(DAY);
  await renderApp(server, {user, link});
  await fillInRequest();
  server.loseAnswer(requestReturnRoute);
  await press('Gửi yêu cầu');
  await wait(20 * SECOND);
  pushOrderEvent(server, order);
  await wait(500);
  expect(await screen.findByText('Đến lượt xưởng')).toBeOnTheScreen();
  expect(server.db.returns).toHaveLength(1);
});
