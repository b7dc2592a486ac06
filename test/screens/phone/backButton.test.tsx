import {openPhone} from './openPhone';
import {expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Modal} from 'react-native';
import {WebView} from 'react-native-webview';
import {MINUTE} from '../../../models/time';
import {LockScreen} from '../../../src/screens/lock/LockScreen';
import {fillIn, press, wait} from '../support';
import {passwords} from './nativeModules';

const handlers = new Set<() => unknown>();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler: () => unknown) => {
  handlers.add(handler);
  return {remove: () => handlers.delete(handler)};
});
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

/** As Android does it: a dialog takes the press, or else the newest handler that wants it. */
async function pressBack() {
  const dialog = screen.UNSAFE_queryByType(Modal);
  act(() => {
    if (dialog) {
      dialog.props.onRequestClose();
    } else if (![...handlers].reverse().some(handler => handler())) {
      BackHandler.exitApp();
    }
  });
  await wait(1000);
}

const isOpen = (name: string) =>
  screen.UNSAFE_root.findAll(node => node.props.route?.name === name).length > 0;

test('Back closes a screen, then the drawer, then the app', async () => {
  await openPhone(() => 'addresses');
  expect(isOpen('Addresses')).toBe(true);
  await pressBack();
  expect(isOpen('Addresses')).toBe(false);
  await press('Mở menu');
  await pressBack();
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalled();
});

test('Back asks before a form is lost, and Back again keeps it', async () => {
  await openPhone(() => 'seller/products/edit');
  await fillIn(/^Tên sản phẩm/, 'Bình hoa');
  await pressBack();
  expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();
  await pressBack();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByDisplayValue('Bình hoa')).toBeOnTheScreen();
});

test("Back steps through a gateway's pages before it leaves", async () => {
  await openPhone(({unpaid}) => `pay/${unpaid.checkoutId}`);
  const arrive = (canGoBack: boolean) =>
    act(() => screen.UNSAFE_getByType(WebView).props.onNavigationStateChange({canGoBack}));
  arrive(true);
  await pressBack();
  expect(isOpen('Pay')).toBe(true);
  arrive(false);
  await pressBack();
  expect(isOpen('Pay')).toBe(false);
});

test('Back leaves a live room, but asks before it ends a stream', async () => {
  await openPhone(({live}) => `lives/${live.id}`);
  await pressBack();
  expect(isOpen('LiveRoom')).toBe(false);
  screen.unmount();

  await openPhone(({live}) => `seller/lives/${live.id}`);
  await press('Phát tiếp');
  await pressBack();
  expect(isOpen('Studio')).toBe(true);
  expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();
});

test('Back on the lock leaves the app, and nothing moves beneath', async () => {
  await openPhone(() => 'security');
  await press(/Khóa/, 'switch');
  const listeners = [...jest.mocked(AppState.addEventListener).mock.calls];
  const become = (state: 'active' | 'background') =>
    act(() => listeners.forEach(([, listener]) => listener(state)));
  passwords.delete('lock');
  become('background');
  jest.setSystemTime(Date.now() + 2 * MINUTE);
  become('active');
  await wait();
  expect(screen.UNSAFE_getByType(LockScreen)).toBeDefined();
  await pressBack();
  expect(exitApp).toHaveBeenCalled();
  expect(isOpen('Security')).toBe(true);
});
