import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {deleteAddressRoute, provincesRoute} from '../../models/places';
import {addUser, createServer, fillIn, press, pressInSheet, renderApp, wait} from './support';
import {addProduct, addStore, inHanoi} from './support/handlers/catalogue';

async function openAddresses({saved}: {saved: boolean}) {
  const server = createServer();
  const user = addUser(server, {displayName: 'Khách Một'});
  if (saved) {
    server.db.addresses.push({...inHanoi, id: randomUUID(), userId: user.id, isDefault: true});
  }
  return {server, user, ...(await renderApp(server, {user, link: 'addresses'}))};
}

test('a first address starts from the account, and its places are found by former names', async () => {
  await openAddresses({saved: false});
  await press('Thêm địa chỉ');
  await press('Tỉnh, thành phố: Chọn…');
  await fillIn('Tìm theo tên mới hoặc tên cũ', 'Bình Dương');
  await wait(400);
  await press(/Trước đây: Tỉnh Bình Dương/, 'radio');
  await press('Phường, xã: Chọn…');
  await fillIn('Tên phường, xã hoặc quận cũ', 'Quận 1');
  await wait(400);
  await press(/Trước đây: Phường Bến Nghé/, 'radio');
  await fillIn('Số nhà, tên đường', '12 Lê Lợi');
  await press('Lưu địa chỉ');

  expect(
    await screen.findByText('0912 000 001 12 Lê Lợi, Phường Sài Gòn, Hồ Chí Minh'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Khách Một')).toBeOnTheScreen();
  expect(screen.getByText('Mặc định')).toBeOnTheScreen();
});

test('provinces that failed to load can be retried, and another one asks for its own ward', async () => {
  const {server} = await openAddresses({saved: true});
  server.fail(provincesRoute);
  await press('Sửa 8 Phố Đội Cấn');
  await press('Tỉnh, thành phố: Hà Nội');
  server.heal(provincesRoute);
  await press('Thử lại');
  await press(/Hồ Chí Minh/, 'radio');
  await press('Lưu địa chỉ');
  expect(screen.getByText('Vui lòng chọn mục này')).toBeOnTheScreen();

  await press('Phường, xã: Chọn…');
  await press(/Vũng Tàu/, 'radio');
  await press('Lưu địa chỉ');
  expect(await screen.findByText(/8 Phố Đội Cấn, Phường Vũng Tàu, Hồ Chí Minh/)).toBeOnTheScreen();
});

test('deleting asks first, and says so when it fails', async () => {
  const {server} = await openAddresses({saved: true});
  await press('Xóa 8 Phố Đội Cấn');
  expect(server.db.addresses).toHaveLength(1);

  server.fail(deleteAddressRoute);
  await pressInSheet('Xóa');
  expect(screen.getByText(/Hệ thống đang gặp sự cố/)).toBeOnTheScreen();
  server.heal(deleteAddressRoute);
  await pressInSheet('Xóa');
  expect(await screen.findByText('Bạn chưa lưu địa chỉ nào')).toBeOnTheScreen();
});

test('an address added from checkout is the one chosen on return', async () => {
  const {server, reopen} = await openAddresses({saved: true});
  const [variant] = addProduct(server, addStore(server)).variants;
  await reopen(`checkout/${variant.id}_1`);
  await press(/8 Phố Đội Cấn/);
  await press(/Thêm địa chỉ/);
  await press('Tỉnh, thành phố: Chọn…');
  await press(/Hồ Chí Minh/, 'radio');
  await press('Phường, xã: Chọn…');
  await press(/Vũng Tàu/, 'radio');
  await fillIn('Số nhà, tên đường', '2 Thùy Vân');
  await press('Lưu địa chỉ');
  expect(await screen.findByRole('button', {name: /2 Thùy Vân/})).toBeOnTheScreen();
  expect(screen.queryByText(/8 Phố Đội Cấn/)).toBeNull();
});
