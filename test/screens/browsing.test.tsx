import {expect, test} from '@jest/globals';
import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {categoriesRoute, productsRoute} from '../../models/products';
import {searchHintsRoute} from '../../models/searchHints';
import {addUser, createServer, fillIn, press, renderApp, wait} from './support';
import {addProduct, addStore} from './support/handlers/catalogue';
import {openShop} from './support/shop';

const BOX = 'Tìm sản phẩm, nhà máy';

test('Home shows categories in an empty market, and no error', async () => {
  const server = createServer();
  await renderApp(server, {user: addUser(server)});
  expect(screen.getByRole('button', {name: 'Gốm sứ, thủ công'})).toBeOnTheScreen();
  expect(screen.getByText('Chưa có sản phẩm nào')).toBeOnTheScreen();
  expect(screen.queryByText('Thử lại')).toBeNull();
});

test('Home offers a retry after a failure, and shows what it saved when reopened offline', async () => {
  const {server, user} = openShop();
  server.fail(productsRoute);
  const app = await renderApp(server, {user});
  server.heal(productsRoute);
  await press('Thử lại');
  await wait(5000);

  await app.setOnline(false);
  await app.reopen();
  expect(screen.getByText('Bạn đang ngoại tuyến')).toBeOnTheScreen();
  expect(screen.getByText('Ấm trà')).toBeOnTheScreen();
});

test('pulling Home refreshes its categories too', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user});
  const items = [{id: 'pets', name: 'Thú cưng', icon: 'paw'}];
  server.on(categoriesRoute, () => ({items, nextCursor: null}));
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await wait();
  expect(screen.getByRole('button', {name: 'Thú cưng'})).toBeOnTheScreen();
});

test('a category on Home opens Search on it, without the words of an earlier search', async () => {
  const {server, user, store} = openShop();
  addProduct(server, store, {title: 'Mật ong', category: 'food'});
  await renderApp(server, {user, link: 'search?q=trà'});
  await press('Trang chủ', 'tab');
  await press('Thực phẩm, đồ uống');
  await wait(500);
  expect(screen.getByLabelText(BOX)).toHaveDisplayValue('');
  expect(screen.getByText('Mật ong')).toBeOnTheScreen();
  expect(screen.queryByText('Ấm trà')).toBeNull();
});

test('Search asks once for a burst of typing, and leaves the text as typed', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user, link: 'search'});
  for (const typed of ['t', 'tr', 'trà', 'trà ']) {
    await fillIn(BOX, typed);
  }
  await wait(500);
  await wait();
  expect(server.callsTo(productsRoute).flatMap(call => call.query.q ?? [])).toEqual(['trà']);
  expect(screen.getByLabelText(BOX).props.value).toBe('trà ');
});

test('a slow answer to an earlier search does not replace a later one', async () => {
  const {server, user, store} = openShop();
  addProduct(server, store, {title: 'Mật ong'});
  const answerAtLast = server.hang(productsRoute);
  await renderApp(server, {user, link: 'search?q=trà'});
  server.heal(productsRoute);
  await fillIn(BOX, 'ong');
  await screen.findByText('Mật ong');
  answerAtLast();
  await wait();
  expect(screen.getByText('Mật ong')).toBeOnTheScreen();
  expect(screen.queryByText('Ấm trà')).toBeNull();
});

test('a price range is read as people type it, and one that cannot be is explained', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user, link: 'search'});
  await press('Giá');
  await fillIn('Giá từ', '150k');
  await fillIn('Giá đến', '90.000');
  await press('Áp dụng');
  expect(screen.getByText('Giá cao nhất phải từ 150.000 ₫ trở lên')).toBeOnTheScreen();
  await fillIn('Giá đến', 'rẻ');
  expect(screen.getByText(/Hãy nhập số tiền/)).toBeOnTheScreen();

  await fillIn('Giá đến', '1tr2');
  await press('Áp dụng');
  expect(server.callsTo(productsRoute).at(-1)?.query).toEqual({
    minPrice: '150000',
    maxPrice: '1200000',
    discreet: 'true',
    excerpt: '160',
  });
});

test('the filter sheet sets several filters in one search, and clears them but not the order', async () => {
  const {server, user} = openShop();
  const queries = () => server.callsTo(productsRoute).map(call => call.query);
  await renderApp(server, {user, link: 'search?province=79&sort=priceAsc'});
  const before = queries().length;
  await press('Lọc · 1');
  await press(/^Danh mục.*Tất cả/);
  await press('Thực phẩm, đồ uống', 'radio');
  await press('Tối đa 100K');
  await press('Áp dụng');
  expect(queries().slice(before)).toEqual([
    {category: 'food', maxPrice: '100000', province: '79', sort: 'priceAsc', excerpt: '160'},
  ]);
  await press('Lọc · 3');
  await press('Bỏ lọc');
  expect(queries().at(-1)).toEqual({sort: 'priceAsc', discreet: 'true', excerpt: '160'});
});

test('one press takes off a filter or a picked range, and leaves the rest of the search', async () => {
  const {server, user} = openShop();
  const lastQuery = () => server.callsTo(productsRoute).at(-1)?.query;
  await renderApp(server, {user, link: 'search?q=tra&category=food&maxPrice=100000'});
  await press('Bỏ lọc Thực phẩm, đồ uống');
  expect(lastQuery()).toEqual({q: 'tra', maxPrice: '100000', excerpt: '160'});
  await press('Lọc · 1');
  fireEvent.press(screen.getAllByText('Tối đa 100K')[0]);
  await press('Áp dụng');
  expect(lastQuery()).toEqual({q: 'tra', excerpt: '160'});
});

test('a sort hides accessories and says so, until all are asked for or the words change', async () => {
  const {server, user, product} = openShop();
  server.on(productsRoute, ({query}) =>
    query.match === 'thing'
      ? {items: [product], nextCursor: null, narrowed: true as const}
      : {items: [{...product, title: 'Nắp ấm'}], nextCursor: null},
  );
  await renderApp(server, {user, link: 'search?q=am&sort=priceAsc'});
  expect(screen.getByText('Ấm trà')).toBeOnTheScreen();
  await press('Xem tất cả');
  expect(screen.getByText('Nắp ấm')).toBeOnTheScreen();
  expect(screen.queryByText(/Đã ẩn phụ kiện/)).toBeNull();
  await fillIn(BOX, 'am tra');
  expect(await screen.findByText(/Đã ẩn phụ kiện/)).toBeOnTheScreen();
});

test("a factory's name gives its goods, and is not corrected to other words", async () => {
  const {server, user, store, product} = openShop();
  const factory = {id: store.id, name: 'Lò Lam', logoUrl: store.logoUrl, province: 'Hà Nội'};
  server.on(searchHintsRoute, () => ({completions: [], factories: [factory]}));
  server.on(productsRoute, ({query}) =>
    query.storeId === store.id
      ? {items: [product], nextCursor: null}
      : {items: [{...product, title: 'Lọ lem'}], nextCursor: null, correctedQuery: 'lo lem'},
  );
  await renderApp(server, {user, link: 'search?q=lo%20lam'});
  expect(await screen.findByText('Ấm trà')).toBeOnTheScreen();
  expect(screen.getByText('Hàng của Lò Lam')).toBeOnTheScreen();
  expect(screen.queryByText(/lem/)).toBeNull();
});

test('a search with no results can be reset', async () => {
  const {server, user} = openShop();
  await renderApp(server, {user, link: 'search?q=xe&category=food&minPrice=900000&province=79'});
  expect(screen.getByText('Không tìm thấy sản phẩm')).toBeOnTheScreen();
  await press('Đặt lại tìm kiếm');
  expect(await screen.findByText('Ấm trà')).toBeOnTheScreen();
  expect(screen.getByLabelText(BOX)).toHaveDisplayValue('');
});

test('Search says when the spelling was corrected, and can keep it as typed', async () => {
  const {server, user, product} = openShop();
  server.on(productsRoute, ({query}) => ({
    nextCursor: null,
    ...(query.asTyped ? {items: []} : {items: [product], correctedQuery: 'ấm trà'}),
  }));
  await renderApp(server, {user, link: 'search?q=amm%20tra'});
  expect(screen.getByText('Đang hiện kết quả cho “ấm trà”')).toBeOnTheScreen();
  await press('Tìm đúng như đã gõ');
  expect(await screen.findByText('Không tìm thấy sản phẩm')).toBeOnTheScreen();

  await fillIn(BOX, 'am traa');
  expect(await screen.findByText('Đang hiện kết quả cho “ấm trà”')).toBeOnTheScreen();
});

test('raw Telex is completed and remembered as what it was read as', async () => {
  const {server, user, product} = openShop();
  server.on(productsRoute, ({query}) => ({
    items: [product],
    nextCursor: null,
    correctedQuery: query.q ? 'ấm' : undefined,
  }));
  server.on(searchHintsRoute, ({query}) => ({
    completions: query.q === 'ấm' ? ['ấm tích'] : [],
    factories: [],
  }));
  await renderApp(server, {user, link: 'search'});
  await fillIn(BOX, 'aams');
  expect(await screen.findByText('ấm tích')).toBeOnTheScreen();
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await press('Xóa nội dung tìm kiếm');
  expect(await screen.findByText('ấm')).toBeOnTheScreen();
  expect(screen.queryByText('aams')).toBeNull();
});

test("a factory's page shows who it is and only what it makes", async () => {
  const {server, store} = openShop();
  addProduct(server, addStore(server, {name: 'Trại ong'}), {title: 'Mật ong'});
  await renderApp(server, {link: `factories/${store.id}`});
  expect(screen.getByText('0312345673')).toBeOnTheScreen();
  expect(screen.getByText('Ấm trà')).toBeOnTheScreen();
  expect(screen.queryByText('Mật ong')).toBeNull();
});
