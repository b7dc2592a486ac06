import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {productRoute} from '../../models/products';
import {fillIn, press, renderApp, wait} from './support';
import {putInCart} from './support/handlers/cart';
import {addProduct} from './support/handlers/catalogue';
import {openShop} from './support/shop';

test('a product shows at once from the list, and can be bought when its variants arrive', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user});
  const answer = server.hang(productRoute);
  await press(/Ấm trà/);
  expect(screen.getByText('Đổi trả trong 10 ngày')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Mua ngay'})).toBeDisabled();
  answer();
  await wait();
  expect(screen.getByRole('button', {name: 'Mua ngay'})).toBeEnabled();
  expect(screen.queryByText('Phân loại')).toBeNull();
});

test('the chosen variant sets the price, limits the quantity and goes into the cart', async () => {
  const {server, user, store} = openShop();
  const {id, variants} = addProduct(server, store, {
    variants: [
      {label: 'Men ngọc', stock: 0},
      {label: 'Men hồng'},
      {label: 'Men rạn', price: 260_000, stock: 2},
    ],
  });
  await renderApp(server, {user, link: `products/${id}`});
  expect(screen.getByRole('radio', {name: 'Men ngọc'})).toBeDisabled();
  expect(screen.getByRole('radio', {name: 'Men hồng'})).toBeChecked();
  await fillIn('Số lượng', '4');
  await press('Men rạn', 'radio');
  expect(screen.getByText('260.000 ₫')).toBeOnTheScreen();
  expect(screen.getByLabelText('Số lượng')).toHaveDisplayValue('2');

  await press('Thêm vào giỏ');
  expect(screen.getByText('Đã thêm vào giỏ')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Giỏ hàng, 1'})).toBeOnTheScreen();
  expect(server.db.cartLines).toMatchObject([{variantId: variants[2].id, qty: 2}]);
});

test('a guest who adds to the cart signs in, and the product is added', async () => {
  const {server, product} = openShop();
  await renderApp(server, {link: `products/${product.id}`});
  await press('Thêm vào giỏ');
  await fillIn('Số điện thoại', '0987654321');
  await press('Nhận mã');
  await fillIn('Mã xác nhận', server.db.codes[0].code);
  expect(await screen.findByRole('button', {name: 'Giỏ hàng, 1'})).toBeOnTheScreen();
});

test('adding more than is left says how many there are', async () => {
  const {server, user, product, teapot} = openShop();
  putInCart(server, user, teapot, 5);
  await renderApp(server, {user, link: `products/${product.id}`});
  expect(screen.getByText('Trong giỏ đã có 5')).toBeOnTheScreen();
  await press('Thêm vào giỏ');
  expect(screen.getByText('Chỉ còn 5 trong kho')).toBeOnTheScreen();
});

type Shop = ReturnType<typeof openShop>;

test.each<[string, (shop: Shop) => unknown, string]>([
  ['sold out', ({teapot}) => (teapot.stock = 0), 'Xưởng đã bán hết sản phẩm này'],
  ['gone', ({product}) => (product.status = 'archived'), 'Sản phẩm này không còn bán'],
  [
    "the buyer's own",
    ({store, user}) => (store.ownerId = user.id),
    'Đây là sản phẩm của xưởng bạn',
  ],
])('a listed product that is %s says so, and cannot be bought', async (_, change, message) => {
  const shop = openShop({roles: ['buyer', 'seller']});
  await renderApp(shop.server, {user: shop.user, link: 'home'});
  change(shop);
  await press(/Ấm trà/);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Mua ngay'})).toBeNull();
});
