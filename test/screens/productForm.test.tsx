import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {Linking} from 'react-native';
import {invalidField, Refusal} from '../../models/refusals';
import {createProductRoute} from '../../models/sellerProducts';
import type {Store} from '../../models/stores';
import {uploadRoute} from '../../models/uploads';
import {createServer, fillIn, press, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {addSeller, awaitingReview} from './support/handlers/stores';

async function openFilledForm(store?: Partial<Store>) {
  const server = createServer();
  const app = await renderApp(server, {
    user: addSeller(server, store).user,
    link: 'seller/products/edit',
  });
  await fillIn('Tên sản phẩm', 'Ấm trà');
  await press('Danh mục: Chọn…');
  await press(/Gốm sứ/, 'radio');
  await fillIn('Giá bán', '1tr2');
  await fillIn('Tồn kho', '5');
  await fillIn('Cân nặng', '800');
  return {server, products: server.db.products, ...app};
}

async function addPhoto() {
  await press(/Thêm ảnh/);
  await press(/Chọn từ thư viện/);
}

const picture = (number: number) => `https://market.test/pictures/${number}`;

test('an amount stays as typed, beside what was understood or why it was not', async () => {
  const {products} = await openFilledForm();
  expect(screen.getByLabelText('Giá bán')).toHaveDisplayValue('1tr2');
  expect(screen.getByText('= 1.200.000 ₫')).toBeOnTheScreen();
  await fillIn('Giá thành viên', '12,5');
  await press('Đăng bán');
  expect(screen.getByText(/Hãy nhập số tiền/)).toBeOnTheScreen();
  await fillIn('Giá thành viên', '2tr');
  expect(screen.getByText('Giá thành viên phải thấp hơn giá bán')).toBeOnTheScreen();

  await fillIn('Giá thành viên', '990k');
  await press('Đăng bán');
  expect(products).toMatchObject([{status: 'active', price: 1_200_000, memberPrice: 990_000}]);
});

test('a store that awaits approval saves drafts only, and is told why', async () => {
  const {products} = await openFilledForm(awaitingReview);
  expect(screen.getByRole('button', {name: 'Đăng bán'})).toBeDisabled();
  expect(screen.getByText(/Gian hàng đang chờ duyệt/)).toBeOnTheScreen();
  await press('Lưu nháp');
  expect(products).toMatchObject([{status: 'draft'}]);
});

test('options need names, start from the last price, and a removed one can be brought back', async () => {
  const {products} = await openFilledForm();
  await press('Thêm màu, cỡ, mẫu');
  await fillIn('Tên phân loại 1', 'Men lam');
  await fillIn('Tồn kho, Phân loại 2', '2');
  await press('Đăng bán');
  expect(screen.getByText(/Hãy đặt tên cho từng phân loại/)).toBeOnTheScreen();

  await fillIn('Tên phân loại 2', 'Men rạn');
  await press('Xóa phân loại 1');
  expect(screen.getByLabelText('Tồn kho')).toHaveDisplayValue('2');
  await press('Hoàn tác');
  await press('Đăng bán');
  expect(products[0].variants).toMatchObject([
    {label: 'Men lam', price: 1_200_000, stock: 5},
    {label: 'Men rạn', price: 1_200_000, stock: 2, weightGrams: 800},
  ]);
});

test('saving waits for the photos, and the one tapped becomes the cover', async () => {
  const {server, products} = await openFilledForm();
  await addPhoto();
  await addPhoto();
  const finishUpload = server.hang(uploadRoute);
  await addPhoto();
  await press('ảnh 2');
  await press('Đăng bán');
  expect(screen.getByRole('progressbar', {name: 'Đang tải lên ảnh 3'})).toBeOnTheScreen();
  expect(products).toEqual([]);

  finishUpload();
  await wait();
  expect(products[0].images).toEqual([2, 1, 3].map(picture));
});

test('a failed upload stops the save until it is retried or removed', async () => {
  const {server, products} = await openFilledForm();
  server.fail(uploadRoute);
  await addPhoto();
  await addPhoto();
  await press('Đăng bán');
  expect(products).toEqual([]);

  server.heal(uploadRoute);
  await press('Xóa ảnh 2');
  await press('Tải lại ảnh 1');
  await press('Đăng bán');
  expect(products[0].images).toEqual([picture(1)]);
});

test('a file that is no picture is taken out with the reason', async () => {
  const {server} = await openFilledForm();
  await addPhoto();
  server.fail(uploadRoute, new Refusal('not_a_picture'));
  await addPhoto();
  expect(screen.getByText(/Tệp này không phải ảnh/)).toBeOnTheScreen();
  expect(screen.getByText('Ảnh · 1 / 9')).toBeOnTheScreen();
});

test("the server's word on one picture is shown by the photos", async () => {
  const {server} = await openFilledForm();
  await addPhoto();
  server.fail(createProductRoute, invalidField('images.0', 'notYourUpload'));
  await press('Đăng bán');
  expect(screen.getByText(/Hãy tải ảnh này lên lại/)).toBeOnTheScreen();
});

test('a denied camera is explained, with a way to the settings', async () => {
  const {phone} = await openFilledForm();
  phone.photos.pick.mockResolvedValueOnce({photos: [], problem: 'denied'});
  await press(/Thêm ảnh/);
  await press(/Chụp ảnh mới/);
  await press('Mở cài đặt');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a lost answer followed by a change makes one product', async () => {
  const {server, products} = await openFilledForm();
  server.loseAnswer(createProductRoute);
  await press('Đăng bán');
  await fillIn('Tên sản phẩm', 'Ấm trà men lam');
  await press('Đăng bán');
  expect(products).toMatchObject([{title: 'Ấm trà men lam', variants: [{stock: 5}]}]);
});

test('leaving with unsaved changes asks first', async () => {
  await openFilledForm();
  await press('Quay lại');
  await press('Ở lại');
  expect(screen.getByLabelText('Tên sản phẩm')).toHaveDisplayValue('Ấm trà');
  await press('Quay lại');
  await press('Rời đi');
  expect(await screen.findByRole('tab', {name: 'Sản phẩm'})).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tên sản phẩm')).toBeNull();
});

test("another device's changes to the options are shown beside the seller's own, and both are kept", async () => {
  const server = createServer();
  const {user, store} = addSeller(server);
  const product = addProduct(server, store, {
    variants: [{label: 'Nhỏ'}, {label: 'Vừa'}, {label: 'Lớn'}],
  });
  await renderApp(server, {user, link: `seller/products/edit/${product.id}`});
  await fillIn('Tên phân loại 1', 'Bé');
  const [small, , large] = product.variants;
  product.variants = [
    {...small, price: 123_000, stock: 2},
    large,
    {...large, id: randomUUID(), label: 'Đại'},
  ];

  await press('Lưu');
  expect(await screen.findByText(/vừa được sửa ở máy khác/)).toBeOnTheScreen();
  ['Bé', '123.000', 'Đại'].forEach(value =>
    expect(screen.getByDisplayValue(value)).toBeOnTheScreen(),
  );
  await press('Lưu');
  expect(product.variants).toMatchObject([
    {id: small.id, label: 'Bé', price: 123_000, stock: 2},
    {label: 'Lớn'},
    {label: 'Đại', stock: large.stock},
  ]);
});
