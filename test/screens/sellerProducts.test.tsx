import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {editProductRoute} from '../../models/sellerProducts';
import {SECOND} from '../../models/time';
import {createServer, fillIn, press, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {addSeller} from './support/handlers/stores';

async function openProducts() {
  const server = createServer();
  const {user, store} = addSeller(server);
  addProduct(server, store, {title: 'Bình gốm', status: 'draft', variants: [{stock: 0}]});
  addProduct(server, store, {title: 'Chén sứ', variants: [{stock: 4}]});
  const [teapot] = addProduct(server, store, {title: 'Ấm trà', variants: [{stock: 10}]}).variants;
  const sent = () => server.callsTo(editProductRoute).map(call => call.body);
  return {server, teapot, sent, ...(await renderApp(server, {user, link: 'seller/products'}))};
}

test('the list marks short stock, and narrows by status and by name', async () => {
  await openProducts();
  expect(await screen.findByRole('button', {name: 'Sắp hết'})).toHaveTextContent(/Chén sứ/);
  await press('Bản nháp', 'tab');
  expect(await screen.findByRole('button', {name: 'Hết hàng'})).toHaveTextContent(/Bình gốm/);
  expect(screen.queryByText('Chén sứ')).toBeNull();

  await fillIn('Tìm sản phẩm của xưởng', 'Chén');
  await press('Xem tất cả sản phẩm');
  expect(await screen.findByText('Ấm trà')).toBeOnTheScreen();
});

test('the saved list is shown offline', async () => {
  const app = await openProducts();
  await wait(5 * SECOND);
  await app.setOnline(false);
  await app.reopen('seller/products');
  expect(await screen.findByText('Ấm trà')).toBeOnTheScreen();
  expect(screen.getByText('Bạn đang ngoại tuyến')).toBeOnTheScreen();
});

test('an edit sends only what changed, and the list shows it', async () => {
  const {sent} = await openProducts();
  await press(/Kho 10/);
  await fillIn('Tên sản phẩm', 'Ấm trà men lam');
  await press('Lưu');
  expect(await screen.findByText('Ấm trà men lam')).toBeOnTheScreen();
  expect(sent()).toEqual([{title: 'Ấm trà men lam'}]);
});

test('3 units sold during an edit stay sold, even after everything is fetched again', async () => {
  const {teapot, setOnline} = await openProducts();
  await press(/Kho 10/);
  await fillIn('Tồn kho', '15');
  teapot.stock -= 3;
  await setOnline(false);
  await setOnline(true);
  expect(screen.getByLabelText('Tồn kho')).toHaveDisplayValue('15');
  await press('Lưu');
  expect(await screen.findByText(/Kho 12/)).toBeOnTheScreen();
});

test('a form opened again shows the stock of that moment', async () => {
  const {teapot} = await openProducts();
  await press(/Kho 10/);
  expect(await screen.findByLabelText('Tồn kho')).toHaveDisplayValue('10');
  await press('Quay lại');
  teapot.stock = 7;
  await press(/Kho 10/);
  expect(await screen.findByLabelText('Tồn kho')).toHaveDisplayValue('7');
});

test('emptying the shelf after a sale says what is left, and works the second time', async () => {
  const {server, teapot} = await openProducts();
  await press(/Kho 10/);
  await fillIn('Tồn kho', '0');
  teapot.stock -= 3;
  await press('Lưu');
  expect(await screen.findByText('Chỉ còn 7 trong kho')).toBeOnTheScreen();
  await press('Lưu');
  expect(server.db.products[0].variants[0].stock).toBe(0);
});

test('stock is added once when the answer is lost and the form is changed before the retry', async () => {
  const {server} = await openProducts();
  await press(/Kho 10/);
  await fillIn('Tồn kho', '15');
  server.loseAnswer(editProductRoute);
  await press('Lưu');
  await fillIn('Giá bán', '120k');
  await press('Thử lại');
  expect(server.db.products[0].variants).toMatchObject([{stock: 15, price: 120_000}]);
});
