import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {requestCodeRoute, verifyCodeRoute} from '../../models/accounts';
import {Refusal} from '../../models/refusals';
import {createServer, fillIn, press, renderApp, wait} from './support';

async function askForCode(phone = '0912 345 678') {
  await fillIn('Số điện thoại', phone);
  await press('Nhận mã');
}

test('a new user signs in with a code, and is still signed in after a restart', async () => {
  const server = createServer();
  const app = await renderApp(server);
  await askForCode();
  expect(screen.getByText('Đã gửi tới 0912 345 678')).toBeOnTheScreen();
  await fillIn('Mã xác nhận', server.db.codes[0].code);
  expect(await screen.findByRole('tab', {name: 'Trang chủ'})).toBeSelected();

  await app.reopen('profile');
  expect(screen.getAllByText('0912 345 678')[0]).toBeOnTheScreen();
});

test('the refresh token is only in the secret store, and the access token is saved nowhere', async () => {
  const server = createServer();
  const {phone} = await renderApp(server);
  await askForCode();
  await fillIn('Mã xác nhận', server.db.codes[0].code);
  await wait(5000);

  const [refreshToken] = server.refreshTokens.keys();
  const saved = [...phone.storage.values.values()].join();
  expect([...phone.secrets.values.values()]).toEqual([refreshToken]);
  expect(saved).toContain('+84912345678');
  expect(saved).not.toContain(refreshToken);
  expect(saved).not.toContain('.signature');
});

test.each(['0912 345', '024 3825 1234', '+1 202 555 0143'])(
  '%s is refused before any call',
  async typed => {
    const server = createServer();
    await renderApp(server);
    await askForCode(typed);
    expect(screen.getByText('Hãy nhập số di động Việt Nam gồm 10 chữ số')).toBeOnTheScreen();
    expect(screen.getByLabelText('Số điện thoại')).toHaveDisplayValue(typed);
    expect(server.callsTo(requestCodeRoute)).toHaveLength(0);
  },
);

test('a refusal shows the server’s message, and a failure offers a retry', async () => {
  const server = createServer();
  await renderApp(server);
  server.fail(requestCodeRoute, new Refusal('too_many_codes', {values: {minutes: 9}}));
  await askForCode();
  expect(screen.getByText(/Hãy thử lại sau 9 phút/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Thử lại'})).toBeNull();

  server.fail(requestCodeRoute);
  await press('Nhận mã');
  server.heal(requestCodeRoute);
  await press('Thử lại');
  expect(screen.getByLabelText('Mã xác nhận')).toBeOnTheScreen();
});

test('a wrong code counts the tries, and a spent one is replaced after the countdown', async () => {
  const server = createServer();
  await renderApp(server);
  await askForCode();
  await fillIn('Mã xác nhận', '000000');
  expect(screen.getByText('Mã chưa đúng. Bạn còn 4 lần thử')).toBeOnTheScreen();

  server.db.codes[0].triesLeft = 0;
  await fillIn('Mã xác nhận', '000001');
  expect(screen.getByText(/Hãy lấy mã mới/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Gửi lại mã'})).toBeNull();

  await wait(31_000);
  await press('Gửi lại mã');
  expect(screen.getByLabelText('Mã xác nhận')).toHaveDisplayValue('');
  await fillIn('Mã xác nhận', server.db.codes[0].code);
  expect(await screen.findByRole('tab', {name: 'Trang chủ'})).toBeSelected();
  expect(server.callsTo(verifyCodeRoute)).toHaveLength(3);
});

test('the number can be changed, and keeping it sends no second code', async () => {
  const server = createServer();
  await renderApp(server);
  await askForCode();
  await press('Đổi số');
  expect(screen.getByLabelText('Số điện thoại')).toHaveDisplayValue('0912 345 678');
  await press('Nhận mã');
  await press('Đổi số');
  await askForCode('0987654321');
  expect(server.db.codes.map(sent => sent.phone)).toEqual(['+84987654321', '+84912345678']);
});

test('Welcome shows once, in either language, with its terms', async () => {
  const app = await renderApp(createServer());
  await askForCode('12');
  await press('English');
  expect(screen.getByText('Enter a Vietnamese mobile number of 10 digits')).toBeOnTheScreen();
  await press('Privacy Policy', 'link');
  expect(screen.getByText('What we keep')).toBeOnTheScreen();
  await press('Close');
  await press('Browse first');

  await app.reopen();
  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test('a guest who signs in from Orders comes back to Orders', async () => {
  const server = createServer();
  await renderApp(server, {link: 'orders'});
  await press('Xem hàng trước');
  expect(screen.getByText('Đơn hàng của bạn ở đây')).toBeOnTheScreen();
  await press('Đăng nhập');
  await askForCode();
  await fillIn('Mã xác nhận', server.db.codes[0].code);
  expect(await screen.findByRole('tab', {name: 'Đơn hàng'})).toBeSelected();
  expect(screen.queryByText('Đơn hàng của bạn ở đây')).toBeNull();
});
