import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {
  applyImportRoute,
  type ImportDetail,
  importRoute,
  importsRoute,
  previewImportRoute,
} from '../../models/imports';
import {Refusal} from '../../models/refusals';
import {restockVariantRoute, stockRoute} from '../../models/stock';
import {SECOND} from '../../models/time';
import {createServer, fillIn, press, renderApp, wait} from './support';
import {addSeller} from './support/handlers/stores';

const CHOOSE = /^Chọn tệp Excel hoặc CSV/;

async function openImport(terms: Partial<ImportDetail> = {}) {
  const server = createServer();
  const run: ImportDetail = {
    id: randomUUID(),
    status: 'previewed',
    format: 'plain',
    productCount: 2000,
    variantCount: 2000,
    newCount: 2000,
    needs: ['weightGrams'],
    products: [{title: 'Ấm trà', variants: [{row: 2, label: '', price: 150_000, stock: 4}]}],
    problems: [{id: '0', row: 7, column: 'Giá bán', message: 'Ô này đang trống'}],
    problemCount: 1,
    progress: 0,
    added: 0,
    updated: 0,
    awaitingPictures: 0,
    drafts: 0,
    createdAt: new Date().toISOString(),
    ...terms,
  };
  server.on(importsRoute, () => ({items: [], nextCursor: null}));
  server.on(previewImportRoute, () => run);
  server.on(importRoute, () => run);
  server.on(applyImportRoute, () => Object.assign(run, {status: 'applying', progress: 500}));
  const app = await renderApp(server, {user: addSeller(server).user, link: 'seller/import'});
  return {server, run, ...app};
}

test('a preview names problems and asks only for what is lacking, then follows the work', async () => {
  const {server, run} = await openImport();
  await press(CHOOSE);
  expect(await screen.findByText('Dòng 7')).toBeOnTheScreen();
  expect(screen.queryByText('Danh mục')).toBeNull();
  await press('Nhập 2.000 sản phẩm');
  expect(await screen.findByText('Vui lòng điền mục này')).toBeOnTheScreen();

  await fillIn('Cân nặng mỗi món', '300');
  await press('Nhập 2.000 sản phẩm');
  expect(await screen.findByText('25%')).toBeOnTheScreen();
  expect(server.callsTo(applyImportRoute).map(call => call.body)).toEqual([{weightGrams: 300}]);

  Object.assign(run, {status: 'done', added: 2000, drafts: 2000});
  await wait(2 * SECOND);
  expect(await screen.findByRole('button', {name: 'Đăng bán tất cả'})).toBeOnTheScreen();
  const asked = server.callsTo(importRoute).length;
  await wait(5 * SECOND);
  expect(server.callsTo(importRoute)).toHaveLength(asked);
});

test('a file too large is not sent, a refusal says why, and a failure can be tried again', async () => {
  const {server, phone} = await openImport({productCount: 0, newCount: 0, needs: [], products: []});
  phone.documents.pickSheet.mockResolvedValueOnce({name: 'to.csv', size: 21e6, file: new Blob()});
  await press(CHOOSE);
  expect(await screen.findByText(/lớn hơn 20 MB/)).toBeOnTheScreen();
  expect(server.callsTo(previewImportRoute)).toEqual([]);

  server.fail(previewImportRoute, new Refusal('columns_missing', {values: {columns: '“Giá bán”'}}));
  await press(CHOOSE);
  expect(await screen.findByText(/Không tìm thấy cột “Giá bán”/)).toBeOnTheScreen();

  server.fail(previewImportRoute);
  await press(CHOOSE);
  await screen.findByRole('button', {name: 'Thử lại'});
  server.heal(previewImportRoute);
  await press('Thử lại');
  expect(await screen.findByRole('button', {name: 'Chọn tệp khác'})).toBeOnTheScreen();
});

test('the stock sheet sends a difference, and keeps it after a refusal', async () => {
  const server = createServer();
  const ids = {id: randomUUID(), productId: randomUUID()};
  const item = {...ids, title: 'Chén', label: 'To', sku: null, image: null, stock: 3, unshipped: 0};
  server.on(stockRoute, () => ({items: [item], nextCursor: null}));
  server.on(restockVariantRoute, ({body}) => Object.assign(item, {stock: 1 + body.qty}));
  await renderApp(server, {user: addSeller(server).user, link: 'seller/stock'});
  const fields = {qty: {code: 'onlyLeft', values: {stock: 1}}} as const;
  server.fail(restockVariantRoute, new Refusal('invalid_input', {fields}));

  await press('Nhập thêm Chén To');
  await press('Bớt đi', 'radio');
  await fillIn('Số lượng', '3');
  await press('Lưu');
  expect(await screen.findByText('Chỉ còn 1 trong kho')).toBeOnTheScreen();

  server.heal(restockVariantRoute);
  await press('Nhập thêm', 'radio');
  await press('Lưu');
  expect(await screen.findByText('Còn 4')).toBeOnTheScreen();
  expect(server.callsTo(restockVariantRoute).map(call => call.body)).toEqual([
    {direction: 'out', qty: 3},
    {direction: 'in', qty: 3},
  ]);
});
