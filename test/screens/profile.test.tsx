import {expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {editMeRoute} from '../../models/accounts';
import {invalidField} from '../../models/refusals';
import {addUser, createServer, fillIn, press, pressInSheet, renderApp, wait} from './support';

async function openProfile() {
  const server = createServer();
  const user = addUser(server, {displayName: 'Khách Một'});
  return {server, user, ...(await renderApp(server, {user, link: 'profile'}))};
}

async function returnToForeground() {
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
  await wait();
}

test('a name is kept through a refusal and a failure, and saved by the retry', async () => {
  const {server, user} = await openProfile();
  await press('Sửa tên');
  await fillIn('Họ và tên', ' ');
  await press('Lưu');
  expect(screen.getByText('Vui lòng điền mục này')).toBeOnTheScreen();

  await fillIn('Họ và tên', 'Tên  Mới');
  server.fail(editMeRoute, invalidField('displayName', 'unreadableText'));
  await press('Lưu');
  expect(screen.getByText('Có ký tự không đọc được')).toBeOnTheScreen();
  server.fail(editMeRoute);
  await press('Lưu');
  expect(screen.getByLabelText('Họ và tên')).toHaveDisplayValue('Tên  Mới');

  server.heal(editMeRoute);
  await press('Thử lại');
  expect(user.displayName).toBe('Tên Mới');
  expect(screen.getByText('Tên Mới')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Họ và tên')).toBeNull();
});

test('a slow call gives up after 15 seconds and offers a retry', async () => {
  const {server} = await openProfile();
  server.hang(editMeRoute);
  await press('Sửa tên');
  await press('Lưu');
  await wait(14_800);
  expect(screen.getByRole('button', {name: 'Lưu'})).toBeBusy();
  await wait(200);
  expect(screen.getByRole('button', {name: 'Thử lại'})).toBeOnTheScreen();
});

test('language and theme survive a restart, and a language chosen offline reaches the server later', async () => {
  const {user, setOnline, reopen} = await openProfile();
  await setOnline(false);
  await press('Sáng', 'radio');
  await press('English', 'radio');
  await reopen('profile');
  expect(screen.getByRole('radio', {name: 'Light'})).toBeChecked();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(user.language).toBe('vi');

  await setOnline(true);
  expect(user.language).toBe('en');
});

test('coming back to the app fetches what changed meanwhile', async () => {
  const {user} = await openProfile();
  user.memberUntil = '2999-01-01';
  await returnToForeground();
  expect(screen.getByText('Thành viên')).toBeOnTheScreen();
});

test('signing out asks first, then ends the sign-in on the phone and on the server', async () => {
  const {server, user, phone} = await openProfile();
  await press('Đăng xuất');
  await press('Hủy');
  const refreshToken = await phone.secrets.getItem('refreshToken');
  expect(server.refreshTokens.has(refreshToken!)).toBe(true);

  await press('Đăng xuất');
  await pressInSheet('Đăng xuất');
  expect(screen.getByLabelText('Số điện thoại')).toBeOnTheScreen();
  expect(server.refreshTokens.has(refreshToken!)).toBe(false);
  expect(phone.secrets.values.size).toBe(0);
  expect([...phone.storage.values.values()].join()).not.toContain(user.id);
});

test('a sign-in that the server ended leads to Welcome, which says so', async () => {
  const {server} = await openProfile();
  server.expireAccessTokens();
  server.refreshTokens.clear();
  await returnToForeground();
  expect(screen.getByText(/Phiên đăng nhập đã kết thúc/)).toBeOnTheScreen();
  await press('Xem hàng trước');
  expect(screen.getByRole('tab', {name: 'Trang chủ'})).toBeSelected();
});
