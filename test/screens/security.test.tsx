import {describe, expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus, Linking} from 'react-native';
import {paymentMethodsRoute} from '../../models/checkout';
import {finishProviderSignInRoute, startProviderSignInRoute} from '../../models/identities';
import {
  type Preferences,
  preferencesRoute,
  preferPaymentRoute,
  switchNoticesRoute,
} from '../../models/preferences';
import {aboutRoute} from '../../models/system';
import {HOUR, MINUTE, SECOND} from '../../models/time';
import {addUser, createServer, fillIn, press, pressInSheet, renderApp, wait} from './support';
import {notify} from './support/handlers/notifications';

describe('the lock', () => {
  const lockScreen = () => screen.queryByRole('button', {name: 'Mở khóa'});

  async function openWithLock() {
    const server = createServer();
    const app = await renderApp(server, {
      user: addUser(server, {displayName: 'Khách Một'}),
      link: 'security',
    });
    await press(/Khóa bằng vân tay/, 'switch');
    return {...app, recognise: app.phone.biometrics.recognise};
  }

  async function leaveFor(milliseconds: number) {
    const enter = (state: AppStateStatus) =>
      act(() =>
        [...jest.mocked(AppState.addEventListener).mock.calls].forEach(([, listener]) =>
          listener(state),
        ),
      );
    enter('background');
    jest.setSystemTime(Date.now() + milliseconds);
    enter('active');
    await wait();
  }

  test('hides the app at start until a known finger is shown', async () => {
    const {reopen, recognise} = await openWithLock();
    recognise.mockResolvedValueOnce(false);
    await reopen('profile');
    expect(screen.getByText(/Chưa nhận ra bạn/)).toBeOnTheScreen();
    expect(screen.queryAllByText('Khách Một')).toEqual([]);
    await press('Mở khóa');
    expect(screen.getByText('Khách Một')).toBeOnTheScreen();
  });

  test.each([MINUTE, -HOUR])(
    'returns after %d ms away, over a sheet whose text is kept',
    async absence => {
      const {reopen, recognise} = await openWithLock();
      await reopen('profile');
      await press('Sửa tên');
      await fillIn('Họ và tên', 'Đang gõ');
      recognise.mockResolvedValueOnce(false);
      await leaveFor(MINUTE - SECOND);
      expect(lockScreen()).toBeNull();
      await leaveFor(absence);
      expect(screen.queryByLabelText('Họ và tên', {includeHiddenElements: true})).toBeNull();
      await press('Mở khóa');
      expect(screen.getByLabelText('Họ và tên')).toHaveDisplayValue('Đang gõ');
    },
  );

  test('is not turned off by a stranger, whose only way on is to sign out', async () => {
    const {reopen, recognise, phone} = await openWithLock();
    recognise.mockResolvedValue(false);
    await press(/Khóa bằng vân tay/, 'switch');
    await reopen();
    await press('Đăng xuất');
    await pressInSheet('Đăng xuất');
    expect(screen.getByLabelText('Số điện thoại')).toBeOnTheScreen();
    expect([lockScreen(), phone.secrets.values.size]).toEqual([null, 0]);
  });

  test('is not offered on a device without biometrics', async () => {
    const server = createServer();
    const {phone} = await renderApp(server, {user: addUser(server), link: 'profile'});
    phone.biometrics.kind.mockResolvedValue(null);
    await press(/Bảo mật và dữ liệu/);
    expect(screen.getByText('Thiết bị đã đăng nhập')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('the identity provider', () => {
  const RETURN = 'sign-in/provider?code=c&state=s';
  const contact = {name: 'Vận Hành', address: 'Hà Nội', phone: '1900 0000', email: 'a@b.example'};

  function serverWith(identityProvider: string | null) {
    const server = createServer();
    server.on(aboutRoute, () => ({contact, identityProvider, live: true}));
    server.on(startProviderSignInRoute, () => ({
      url: 'https://id.example',
      verifier: 'v'.repeat(43),
    }));
    server.on(finishProviderSignInRoute, () => server.issueTokens(addUser(server)));
    return server;
  }

  test('is not on Welcome when the server has none', async () => {
    await renderApp(serverWith(null));
    expect(screen.getByRole('button', {name: 'Nhận mã'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Tiếp tục với/})).toBeNull();
  });

  test('brings a guest back to where they were, signed in', async () => {
    const {phone} = await renderApp(serverWith('VietID'), {link: 'profile'});
    await press('Xem hàng trước');
    await press('Đăng nhập');
    await press('Tiếp tục với VietID');
    expect(phone.openBrowser).toHaveBeenCalledWith('https://id.example');
    const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    act(() => onLink({url: `tanxuong://${RETURN}`}));
    await wait();
    expect(await screen.findByRole('button', {name: 'Sửa tên'})).toBeOnTheScreen();
    expect([...phone.secrets.values.keys()]).toEqual(['refreshToken']);
  });

  test('signs nobody in by a link that this app did not ask for', async () => {
    const server = serverWith('VietID');
    await renderApp(server, {link: RETURN});
    expect(screen.getByRole('button', {name: 'Nhận mã'})).toBeOnTheScreen();
    expect(server.callsTo(finishProviderSignInRoute)).toEqual([]);
  });
});

test('a notification setting shows only what the server has saved', async () => {
  const server = createServer();
  const saved: Preferences = {paymentMethod: null, muted: []};
  server.on(preferencesRoute, () => saved);
  server.on(switchNoticesRoute, ({body: {topic, channel}}) =>
    Object.assign(saved, {muted: [{topic, channel}]}),
  );
  await renderApp(server, {user: addUser(server), link: 'notifications/settings'});
  const box = (name: string) => screen.getByRole('checkbox', {name});
  expect(box('Đơn mua, E-mail')).toBeDisabled();

  server.fail(switchNoticesRoute);
  await press('Đơn mua, App', 'checkbox');
  expect(screen.getByText(/sự cố/)).toBeOnTheScreen();
  expect(box('Đơn mua, App')).toBeChecked();
  server.heal(switchNoticesRoute);
  await press('Đơn mua, App', 'checkbox');
  expect(box('Đơn mua, App')).not.toBeChecked();
});

test('a preferred payment method is saved and shown on Profile', async () => {
  const server = createServer();
  server.on(paymentMethodsRoute, () => ({methods: ['bank', 'cod']}));
  server.on(preferPaymentRoute, ({body: {paymentMethod}}) => {
    server.on(paymentMethodsRoute, () => ({methods: [paymentMethod, 'bank']}));
    return {paymentMethod, muted: []};
  });
  await renderApp(server, {user: addUser(server), link: 'profile'});
  await press(/Cách thanh toán ưu tiên/);
  await press(/Khi nhận hàng/, 'radio');
  expect(screen.getByRole('button', {name: /ưu tiên/})).toHaveTextContent(/Khi nhận hàng/);
});

test('a notice about the screen just left raises no alarm, and a later one does', async () => {
  const server = createServer();
  const user = addUser(server);
  await renderApp(server, {user, link: 'security'});
  await press('Quay lại');
  for (const expected of [0, 1]) {
    notify(server, user, {title: 'Vừa đổi', link: 'security'});
    await wait(SECOND);
    expect(screen.queryAllByText(/Vừa đổi/)).toHaveLength(expected);
  }
});
