import {expect, jest, test} from '@jest/globals';
import {findFocusedRoute, getPathFromState} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {Linking} from 'react-native';
import {linksUnder} from '../../src/navigations/links';
import {addUser, createServer, fillIn, press, renderApp, wait} from './support';

const id = randomUUID();

function openAsSeller(link?: string) {
  const server = createServer();
  return renderApp(server, {user: addUser(server, {roles: ['buyer', 'seller']}), link});
}

async function follow(link: string) {
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => onLink({url: `tanxuong://${link}`}));
  await wait();
}

/** The tab bar's, which comes after any tabs inside the screen. */
function selectedTab() {
  return screen.getAllByRole('tab', {selected: true}).at(-1);
}

test.each(
  [
    [`products/${id}`, 'Product', {id}],
    ['search?q=g%E1%BB%91m&minPrice=5000', 'Search', {q: 'gốm', minPrice: 5000}],
    [
      `checkout/${id}_2.${id}_1?buyNow=true`,
      'Checkout',
      {lines: [2, 1].map(qty => ({variantId: id, qty})), buyNow: true},
    ],
    ['seller/orders?tab=pending', 'SellerOrders', {tab: 'pending'}],
    [`seller/products/edit/${id}`, 'ProductForm', {id}],
  ].map(([link, name, params]) => ({link, name, params})),
)('a link opens $name, and is written back the same', ({link, name, params}) => {
  const {getStateFromPath, config} = linksUnder('app');
  const state = getStateFromPath!(`/app/${link}`)!;
  expect(findFocusedRoute(state)).toMatchObject({name, params});
  expect(getPathFromState(state, config)).toBe(`/app/${link}`);
});

test('what makes no sense in a link is left out', () => {
  const paramsOf = (link: string) =>
    findFocusedRoute(linksUnder().getStateFromPath!(link)!)?.params;
  expect(paramsOf('search?q=am&minPrice=cheap&sort=luck')).toEqual({q: 'am'});
  expect(paramsOf(`checkout/${id}_0.nonsense`)).toEqual({lines: []});
});

test.each([
  ['products', 'Trang chủ'],
  ['orders', 'Đơn hàng'],
  ['seller/orders', 'Đơn hàng'],
  ['seller/stock', 'Sản phẩm'],
  ['seller/customers', 'Khách hàng'],
  ['seller/returns', 'Tổng quan'],
])('Back from a link to one of %s leads to its own tab', async (link, tab) => {
  await openAsSeller(`${link}/${id}`);
  await press('Quay lại');
  expect(selectedTab()).toHaveAccessibleName(tab);
});

test('a link to what does not exist offers the way back, not a retry', async () => {
  await openAsSeller(`orders/${id}`);
  expect(screen.getByText('Không tìm thấy nội dung này')).toBeOnTheScreen();
  expect(screen.queryByText('Thử lại')).toBeNull();
  await press('Về trang trước');
  expect(selectedTab()).toHaveAccessibleName('Đơn hàng');
});

test('a seller link that arrives while buying opens seller mode', async () => {
  await openAsSeller('home');
  await follow('seller/customers');
  expect(selectedTab()).toHaveAccessibleName('Khách hàng');
});

test('the app reopens in the mode that it was left in', async () => {
  const app = await openAsSeller('profile');
  await press(/Chuyển sang bán hàng/);
  await app.reopen();
  expect(selectedTab()).toHaveAccessibleName('Tổng quan');
});

test.each(['cart', 'seller/products'])(
  'a guest who declines to sign in for %s goes to Home',
  async link => {
    await renderApp(createServer(), {link});
    await press('Xem hàng trước');
    expect(selectedTab()).toHaveAccessibleName('Trang chủ');
  },
);

test('the sign-in link takes someone who is signed in to Home', async () => {
  await openAsSeller('sign-in');
  expect(selectedTab()).toHaveAccessibleName('Trang chủ');
});

test('a seller link without a store opens Store Setup, and leaving it half filled asks first', async () => {
  const server = createServer();
  await renderApp(server, {user: addUser(server), link: 'seller/orders'});
  await fillIn('Tên xưởng', 'Xưởng mới');
  await follow('home');
  await press('Ở lại');
  expect(screen.getByLabelText('Tên xưởng')).toHaveDisplayValue('Xưởng mới');

  await follow('home');
  await press('Rời đi');
  expect(selectedTab()).toHaveAccessibleName('Trang chủ');
});
