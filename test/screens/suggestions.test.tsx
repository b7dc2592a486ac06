import {expect, test} from '@jest/globals';
import {fireEvent, screen} from '@testing-library/react-native';
import {adsRoute} from '../../models/ads';
import {categoriesRoute, productsRoute} from '../../models/products';
import {noteViewRoute, suggestionsRoute} from '../../models/suggestions';
import {fillIn, press, renderApp, wait} from './support';
import {openShop} from './support/shop';

const QUESTION = 'Gợi ý theo hàng bạn xem?';

test('Home keeps its suggestions offline, and shows the newest when they fail', async () => {
  const {server, user, product} = openShop();
  const reason = {kind: 'viewed' as const, title: 'Khay tre'};
  const items = [{...product, title: 'Chén ngọc', reason}];
  server.on(suggestionsRoute, () => ({items, nextCursor: null}));
  const app = await renderApp(server, {user});
  await wait(5000);
  await app.setOnline(false);
  await app.reopen();
  expect(screen.getByText('Vì bạn đã xem')).toBeOnTheScreen();
  expect(screen.getByText('Khay tre')).toBeOnTheScreen();
  expect(screen.queryByText('Danh mục phổ biến')).toBeNull();

  server.fail(suggestionsRoute);
  await app.setOnline(true);
  await wait();
  expect(screen.getByText('Ấm trà')).toBeOnTheScreen();
  expect(screen.getByText('Danh mục phổ biến')).toBeOnTheScreen();
  expect(screen.queryByText('Chén ngọc')).toBeNull();
  expect(screen.queryByText('Thử lại')).toBeNull();
  expect(server.callsTo(productsRoute).at(-1)?.query).toMatchObject({discreet: 'true'});
});

test.each(['home', 'search'])('%s reads on when its first pages are empty', async link => {
  const {server, user, product} = openShop();
  server.on(productsRoute, ({query: {cursor = ''}}) =>
    cursor === 'xx' ? {items: [product], nextCursor: null} : {items: [], nextCursor: `${cursor}x`},
  );
  await renderApp(server, {user, link});
  expect(await screen.findByText('Ấm trà')).toBeOnTheScreen();
});

test('a best seller names its category', async () => {
  const {server, user, product} = openShop();
  const reason = {kind: 'popular' as const, category: 'health'};
  const category = {id: 'health', name: 'Sức khỏe', icon: 'heart'};
  server.on(categoriesRoute, () => ({items: [category], nextCursor: null}));
  server.on(suggestionsRoute, () => ({items: [{...product, reason}], nextCursor: null}));
  await renderApp(server, {user});
  await wait();
  expect(screen.getByText('Bán chạy trong')).toBeOnTheScreen();
  expect(screen.getByText('Sức khỏe')).toBeOnTheScreen();
});

test.each([
  ['Không cần', 0],
  ['Cho phép', 1],
])('after "%s" the question is gone, and %i view is sent', async (answer, views) => {
  const {server, user} = openShop();
  await renderApp(server, {user});
  await wait();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  await press(answer);
  expect(screen.queryByText(QUESTION)).toBeNull();
  await press(/Ấm trà/);
  await wait();
  expect(server.callsTo(noteViewRoute)).toHaveLength(views);
});

test.each(['Ấm trà, gửi thẳng từ xưởng.', 'Vẽ tay từng chiếc.'])(
  'the ad "%s" names its product once',
  async copy => {
    const {server, user, product} = openShop();
    server.on(adsRoute, () => ({ads: [{id: product.id, slot: 0, copy, product}]}));
    await renderApp(server, {user});
    expect(await screen.findByText(copy)).toBeOnTheScreen();
    expect(screen.getAllByText(/Ấm trà/)).toHaveLength(1);
  },
);

test('recent searches outlast a restart, each once, until they are cleared', async () => {
  const {server, user} = openShop();
  const app = await renderApp(server, {user, link: 'search'});
  for (const query of ['Gốm', 'mật ong', 'gốm ']) {
    await fillIn('Tìm sản phẩm, nhà máy', query);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  }
  await wait(10_000);
  await app.reopen('search');
  expect(screen.getAllByText(/^(gốm|mật ong)$/i).map(chip => chip.props.children)).toEqual([
    'gốm',
    'mật ong',
  ]);
  await press('Xóa hết');
  expect(screen.queryByText('Tìm gần đây')).toBeNull();
});

test('turning personal suggestions off forgets the recent searches', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user, link: 'search'});
  await fillIn('Tìm sản phẩm, nhà máy', 'gốm');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await fillIn('Tìm sản phẩm, nhà máy', '');
  expect(await screen.findByText('Tìm gần đây')).toBeOnTheScreen();
  await press('Tôi', 'tab');
  await press(/Gợi ý riêng cho tôi/, 'switch');
  await press('Tìm kiếm', 'tab');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  expect(screen.queryByText('Tìm gần đây')).toBeNull();
});
