import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {reportContentRoute} from '../../models/reports';
import {productReviewsRoute, writeReviewRoute} from '../../models/reviews';
import {fillIn, press, renderApp, wait} from './support';
import {addOrders} from './support/handlers/checkout';
import {addReview} from './support/handlers/reviews';
import {openShop} from './support/shop';

test('a review needs stars, survives a failure, and then shows on the order', async () => {
  const {server, user, teapot} = openShop({displayName: 'Trần Thị Mai'});
  const [order] = addOrders(server, user, [{variantId: teapot.id, qty: 1}]);
  Object.assign(order, {status: 'delivered', deliveredAt: new Date().toISOString()});
  await renderApp(server, {user, link: `orders/${order.id}`});
  await press(/Viết đánh giá/);
  expect(await screen.findByText(/với tên “Mai T.”/)).toBeOnTheScreen();
  await fillIn(/Nhận xét/, 'Nắp hơi lỏng');
  await press('Gửi đánh giá');
  expect(screen.getByText('Hãy chọn số sao')).toBeOnTheScreen();

  server.fail(writeReviewRoute);
  await press('4 sao', 'radio');
  await press('Gửi đánh giá');
  server.heal(writeReviewRoute);
  await press('Thử lại');
  await wait();
  expect(server.db.reviews).toMatchObject([{stars: 4, text: 'Nắp hơi lỏng'}]);
  expect(await screen.findByLabelText('4 trên 5 sao')).toBeOnTheScreen();
  expect(screen.queryByText('Viết đánh giá')).toBeNull();
});

test('a product without reviews says so and asks for none', async () => {
  const {server, product} = openShop();
  await renderApp(server, {link: `products/${product.id}`});
  expect(screen.getByText('Chưa có đánh giá nào')).toBeOnTheScreen();
  expect(server.callsTo(productReviewsRoute)).toEqual([]);
});

test('reviews are filtered by stars, and one is reported with a reason', async () => {
  const {server, user, product} = openShop();
  product.rating = {average: 3.5, count: 2, spread: [0, 1, 0, 0, 1]};
  const poor = addReview(server, product, {stars: 2, text: 'Mua chỗ khác rẻ hơn'});
  addReview(server, product, {text: 'Rất đẹp'});
  await renderApp(server, {user, link: `products/${product.id}/reviews`});
  expect(await screen.findByLabelText('3,5 trên 5 sao')).toBeOnTheScreen();
  await press('2 sao · 1', 'tab');
  expect(screen.queryByText('Rất đẹp')).toBeNull();

  await press('Báo cáo đánh giá');
  await press('Gửi báo cáo');
  expect(screen.getByText('Hãy chọn một lý do')).toBeOnTheScreen();
  await press('Quảng cáo, không liên quan', 'radio');
  await press('Gửi báo cáo');
  expect(server.callsTo(reportContentRoute)).toMatchObject([
    {body: {kind: 'review', subject: poor.id, reason: 'spam'}},
  ]);
});
