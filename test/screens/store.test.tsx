import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {openStoreRoute, type Store} from '../../models/stores';
import {addUser, createServer, fillIn, press, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {notify} from './support/handlers/notifications';
import {addSeller, awaitingReview} from './support/handlers/stores';

async function openStore(fields: Partial<Store>) {
  const server = createServer();
  const {user, store} = addSeller(server, fields);
  addProduct(server, store);
  await renderApp(server, {user, link: 'seller/store'});
  return {server, user, store};
}

test('a wrong registration number never leaves the phone, and a right one opens the store', async () => {
  const server = createServer();
  await renderApp(server, {user: addUser(server, {displayName: 'Chủ xưởng'}), link: 'seller'});
  await fillIn('Tên xưởng', 'Xưởng mộc');
  await fillIn('Mã số đăng ký kinh doanh', '0312345678');
  await press('Tỉnh, thành phố: Chọn…');
  await press(/Hà Nội/, 'radio');
  await press('Phường, xã: Chọn…');
  await press(/Ba Đình/, 'radio');
  await fillIn('Số nhà, tên đường', '8 Đội Cấn');
  await press('Gửi hồ sơ');
  expect(screen.getByText(/Hãy kiểm tra lại: mã số thuế/)).toBeOnTheScreen();
  expect(server.callsTo(openStoreRoute)).toEqual([]);

  await fillIn('Mã số đăng ký kinh doanh', '0312345673');
  await press('Gửi hồ sơ');
  expect(await screen.findByText('Hồ sơ đang chờ duyệt')).toBeOnTheScreen();
});

test('a waiting store notices its approval', async () => {
  const {server, user, store} = await openStore(awaitingReview);
  expect(await screen.findByText('Các bước tiếp theo')).toBeOnTheScreen();
  store.status = 'approved';
  notify(server, user, {kind: 'store_approved', link: 'seller/products'});
  await wait(300);
  expect(await screen.findByText('Gian hàng đã được duyệt')).toBeOnTheScreen();
});

test('a turned-down store shows why, and waits again once mended', async () => {
  await openStore({status: 'suspended', statusReason: 'Tên không khớp', verifiedAt: null});
  expect(await screen.findByText('Tên không khớp')).toBeOnTheScreen();
  await press('Sửa và gửi lại');
  await fillIn('Tên xưởng', 'Gốm Lò Lam');
  await press('Gửi lại hồ sơ');
  expect(await screen.findByText('Hồ sơ đang chờ duyệt')).toBeOnTheScreen();
  expect(screen.getByText('Gốm Lò Lam')).toBeOnTheScreen();
});

test('a suspended store shows why, and that its products are hidden', async () => {
  await openStore({status: 'suspended', statusReason: 'Hàng không đúng mô tả'});
  expect(await screen.findByText('Hàng không đúng mô tả')).toBeOnTheScreen();
  await press('Quay lại');
  await press('Sản phẩm', 'tab');
  expect(await screen.findByText('Đang bị ẩn')).toBeOnTheScreen();
});

test('a verified store edits everything but its name and number', async () => {
  await openStore({});
  await press(/Sửa thông tin/);
  await fillIn('Giới thiệu', 'Gốm vẽ tay');
  expect(screen.queryByLabelText('Tên xưởng')).toBeNull();
  await press('Lưu');
  expect(await screen.findByText('Gốm vẽ tay')).toBeOnTheScreen();
});
