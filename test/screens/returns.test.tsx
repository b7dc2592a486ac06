import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {
  receiveReturnRoute,
  rejectReturnRoute,
  restockReturnRoute,
  returnRatesRoute,
} from '../../models/sellerReturns';
import {fillIn, press, renderApp, wait} from './support';
import {addOrders} from './support/handlers/checkout';
import {addReturn, moveReturn} from './support/handlers/returns';
import {openShop} from './support/shop';

function requested() {
  const {server, user, product, teapot} = openShop({roles: ['buyer', 'seller']});
  const [order] = addOrders(server, user, [{variantId: teapot.id, qty: 2}], {
    status: 'delivered',
    deliveredAt: new Date().toISOString(),
  });
  return {server, user, product, request: addReturn(server, order)};
}

test('a buyer sees whose turn it is, and withdraws after confirming', async () => {
  const {server, user, request} = requested();
  await renderApp(server, {user, link: 'returns'});
  await press(/Đến lượt xưởng/);
  expect(await screen.findByText('Còn 2 ngày')).toBeOnTheScreen();
  await press('Rút yêu cầu');
  expect(request.stage).toBe('with_seller');
  await press('Đồng ý rút');
  expect(await screen.findByText('Đã đóng')).toBeOnTheScreen();
  expect(screen.getByText('0 ₫')).toBeOnTheScreen();
  expect(screen.queryByText(/Đến lượt/)).toBeNull();
});

test('approving a return that was just withdrawn says why not', async () => {
  const {server, user, request} = requested();
  await renderApp(server, {user, link: `seller/returns/${request.id}`});
  await press('Chấp nhận');
  moveReturn(request, 'withdrawn');
  await press('Đồng ý');
  await wait();
  expect(screen.getByText(/đã đổi trạng thái/)).toBeOnTheScreen();
  expect(screen.getByText('Đã đóng')).toBeOnTheScreen();
});

test('a rejection needs a reason, which outlasts a failure and a closed sheet', async () => {
  const {server, user, request} = requested();
  await renderApp(server, {user, link: `seller/returns/${request.id}`});
  await press('Từ chối');
  await press('Gửi từ chối');
  expect(screen.getByText('Vui lòng điền mục này')).toBeOnTheScreen();
  await fillIn('Lý do', 'Hàng đã dùng');
  server.fail(rejectReturnRoute);
  await press('Gửi từ chối');
  await press('Để sau');

  server.heal(rejectReturnRoute);
  await press('Từ chối');
  await press('Gửi từ chối');
  expect(request.events).toMatchObject([{code: 'rejected', note: 'Hàng đã dùng'}]);
});

test('goods are not received until the seller says whether to restock', async () => {
  const {server, user, request} = requested();
  moveReturn(moveReturn(request, 'approved'), 'arrived');
  await renderApp(server, {user, link: 'seller/returns'});
  await press(/Đến lượt bạn/);
  await press('Đã nhận hàng');
  await press('Xác nhận');
  expect(screen.getByText('Hãy chọn có nhập lại kho hay không')).toBeOnTheScreen();
  await press(/Không nhập kho/, 'radio');
  await press('Xác nhận');
  expect(server.callsTo(receiveReturnRoute)).toMatchObject([{body: {restock: false}}]);
});

test('goods that counted as received can still be restocked', async () => {
  const {server, user, request} = requested();
  moveReturn(moveReturn(moveReturn(request, 'approved'), 'arrived'), 'undisputed');
  request.awaitsRestock = true;
  await renderApp(server, {user, link: `seller/returns/${request.id}`});
  await press('Kiểm hàng trả về');
  await press(/Hàng còn tốt/, 'radio');
  await press('Xác nhận');
  await wait();
  expect(server.callsTo(restockReturnRoute)).toMatchObject([{body: {restock: true}}]);
  expect(screen.queryByRole('button', {name: 'Kiểm hàng trả về'})).toBeNull();
});

test('a product’s return rate counts what came back, and its reasons every request', async () => {
  const {server, user, product} = requested();
  const reasons = [{code: 'damaged' as const, qty: 4}];
  const rate = {
    productId: product.id,
    title: 'Ấm trà',
    image: null,
    sold: 40,
    returned: 3,
    reasons,
  };
  server.on(returnRatesRoute, () => ({items: [rate], nextCursor: null}));
  await renderApp(server, {user, link: 'seller/return-rates'});
  expect(screen.getByLabelText('Ấm trà')).toHaveTextContent(/7,5%.*Vỡ, hư hỏng4 món/);
});
