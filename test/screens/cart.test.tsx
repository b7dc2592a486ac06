import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {addToCartRoute, cartRoute, setCartItemRoute} from '../../models/cart';
import {quoteRoute} from '../../models/checkout';
import {productRoute} from '../../models/products';
import {press, renderApp, wait} from './support';
import {putInCart} from './support/handlers/cart';
import {addProduct, addStore} from './support/handlers/catalogue';
import {openShop} from './support/shop';

const quantity = () => screen.getByLabelText('Số lượng');

async function openCart(qty = 1) {
  const shop = openShop();
  putInCart(shop.server, shop.user, shop.teapot, qty);
  return {...shop, app: await renderApp(shop.server, {user: shop.user, link: 'cart'})};
}

test('quick taps show at once, and the server ends on the last of them', async () => {
  const {server} = await openCart();
  const answer = server.hang(setCartItemRoute);
  for (const step of ['Tăng', 'Tăng', 'Tăng', 'Giảm']) {
    await press(`${step} số lượng`);
  }
  expect(screen.getByText('300.000 ₫')).toBeOnTheScreen();

  server.heal(setCartItemRoute);
  answer();
  await wait();
  expect(server.callsTo(setCartItemRoute).map(call => call.body.qty)).toEqual([2, 3]);
  expect(quantity()).toHaveDisplayValue('3');
});

test('a slow read of the cart does not undo a change made after it', async () => {
  const {server, app} = await openCart();
  await wait(5000);
  const answerAtLast = server.hang(cartRoute);
  await app.reopen('cart');
  await press('Tăng số lượng');
  answerAtLast();
  await wait();
  expect(quantity()).toHaveDisplayValue('2');
  expect(screen.queryByText('Thử lại')).toBeNull();
});

test("a refused change is rolled back with the server's words, and is not checked out", async () => {
  const {server, teapot} = await openCart(2);
  teapot.stock = 2;
  const answer = server.hang(setCartItemRoute);
  await press('Tăng số lượng');
  await press('Mua hàng');
  answer();
  await wait();
  expect(screen.getByText('Chỉ còn 2 trong kho')).toBeOnTheScreen();
  expect(quantity()).toHaveDisplayValue('2');
  expect(server.callsTo(quoteRoute)).toHaveLength(0);
});

test('adding shows in the badge and the cart before any answer, and ends on the right quantity', async () => {
  const {server, user, product} = openShop();
  await renderApp(server, {user, link: `products/${product.id}`});
  const answer = server.hang(addToCartRoute);
  await press('Thêm vào giỏ');
  await press('Thêm vào giỏ');
  expect(screen.getByText('Trong giỏ đã có 2')).toBeOnTheScreen();

  // Opening the cart reads it, and that answer already counts the first of the two.
  await press('Giỏ hàng, 1');
  expect(quantity()).toHaveDisplayValue('2');
  await press('Tăng số lượng');
  expect(quantity()).toHaveDisplayValue('3');

  server.heal(addToCartRoute);
  answer();
  await wait();
  expect(server.db.cartLines).toMatchObject([{qty: 3}]);
  expect(quantity()).toHaveDisplayValue('3');
});

test('a refused add leaves the badge again, and says why', async () => {
  const {server, user, product, teapot} = openShop();
  await renderApp(server, {user, link: `products/${product.id}`});
  await press('Tăng số lượng');
  teapot.stock = 1;
  const answer = server.hang(addToCartRoute);
  await press('Thêm vào giỏ');
  expect(screen.getByRole('button', {name: 'Giỏ hàng, 1'})).toBeOnTheScreen();
  answer();
  await wait();
  expect(screen.getByText('Chỉ còn 1 trong kho')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Giỏ hàng'})).toBeOnTheScreen();
});

test('a removal and its undoing show before any answer, and outlast leaving the cart', async () => {
  const {server} = await openCart(3);
  const answer = server.hang(setCartItemRoute);
  await press('Xóa Ấm trà');
  expect(screen.getByText('Giỏ hàng đang trống')).toBeOnTheScreen();
  answer();
  await wait();
  await press('Hoàn tác');
  expect(quantity()).toHaveDisplayValue('3');
  await press('Xóa Ấm trà');
  await press('Quay lại');
  expect(screen.getByRole('button', {name: 'Giỏ hàng'})).toBeOnTheScreen();

  server.heal(setCartItemRoute);
  answer();
  await wait();
  expect(server.db.cartLines).toEqual([]);
});

test("a line's product shows its title and price before the server answers", async () => {
  const {server} = await openCart();
  server.hang(productRoute);
  await press('Ấm trà', 'link');
  expect(screen.getByRole('heading', {name: 'Ấm trà'})).toBeOnTheScreen();
  expect(screen.getByText('100.000 ₫')).toBeOnTheScreen();
});

test('a removed line comes back with Undo', async () => {
  const {server} = await openCart(3);
  await press('Xóa Ấm trà');
  expect(screen.getByText('Giỏ hàng đang trống')).toBeOnTheScreen();
  expect(server.db.cartLines).toEqual([]);
  await press('Hoàn tác');
  expect(quantity()).toHaveDisplayValue('3');
});

test('lines that cannot be bought are flagged, and left out with the unticked ones', async () => {
  const {server, user, store, teapot} = openShop();
  putInCart(server, user, teapot, 2);
  [
    addProduct(server, store, {title: 'Chén', variants: [{stock: 0}]}),
    addProduct(server, store, {title: 'Đĩa', status: 'archived'}),
    addProduct(server, store, {title: 'Tô', variants: [{stock: 1}]}),
    addProduct(server, addStore(server, {name: 'Trại ong'}), {title: 'Mật ong'}),
  ].forEach(product => putInCart(server, user, product.variants[0], 3));
  await renderApp(server, {user, link: 'cart'});
  ['Hết hàng', 'Ngừng bán', 'Chỉ còn 1'].forEach(flag =>
    expect(screen.getByText(flag)).toBeOnTheScreen(),
  );
  await press('Chọn Trại ong', 'checkbox');
  expect(screen.getByText('200.000 ₫')).toBeOnTheScreen();

  await press('Giảm từ 3 xuống 1');
  await press('Mua hàng');
  await screen.findAllByText('330.000 ₫');
  expect(server.callsTo(quoteRoute)[0].body.items).toMatchObject([{qty: 2}, {qty: 1}]);
});

test('a member is told what member prices save', async () => {
  const {server, user, teapot} = openShop({memberUntil: '2999-01-01'});
  teapot.memberPrice = 87_000;
  putInCart(server, user, teapot, 2);
  await renderApp(server, {user, link: 'cart'});
  expect(screen.getByText('Giá thành viên giúp bạn bớt 26.000 ₫')).toBeOnTheScreen();
  expect(screen.getByText('174.000 ₫')).toBeOnTheScreen();
});
