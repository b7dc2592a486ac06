import {expect, test} from '@jest/globals';
import {screen, within} from '@testing-library/react-native';
import {setCartItemRoute} from '../../models/cart';
import {quoteRoute} from '../../models/checkout';
import {ToastHost} from '../../src/components/ToastHost';
import {fillIn, press, renderApp, wait} from './support';
import {putInCart} from './support/handlers/cart';
import {openShop} from './support/shop';

async function openCart() {
  const shop = openShop();
  putInCart(shop.server, shop.user, shop.teapot, 1);
  await renderApp(shop.server, {user: shop.user, link: 'cart'});
  return shop;
}

test('a typed quantity that is refused leaves its field, and the toast names the line', async () => {
  const {teapot} = await openCart();
  teapot.stock = 2;
  await fillIn('Số lượng', '3');
  expect(screen.getByLabelText('Số lượng')).toHaveDisplayValue('1');
  const toast = within(screen.UNSAFE_getByType(ToastHost));
  expect(toast.getByText('Ấm trà')).toBeOnTheScreen();
  expect(toast.getByText('Chỉ còn 2 trong kho')).toBeOnTheScreen();
});

test('an edit while checking out waits is not left out of the order', async () => {
  const {server} = await openCart();
  const answer = server.hang(setCartItemRoute);
  await press('Tăng số lượng');
  await press('Mua hàng');
  await press('Tăng số lượng');
  server.heal(setCartItemRoute);
  answer();
  await wait();
  await wait();
  expect(server.callsTo(quoteRoute)).toHaveLength(0);

  await press('Mua hàng');
  await wait();
  expect(server.callsTo(quoteRoute).map(({body}) => body.items)).toMatchObject([[{qty: 3}]]);
});
