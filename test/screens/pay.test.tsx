import {expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {paymentMethodsRoute} from '../../models/checkout';
import {startPaymentRoute} from '../../models/payments';
import {DAY, MINUTE, SECOND} from '../../models/time';
import type {WebPageProps} from '../../src/device/paying';
import {press, renderApp, wait} from './support';
import {notify, pushOrderEvent} from './support/handlers/notifications';
import {record} from './support/handlers/orders';
import {openShop} from './support/shop';

const PAGE = 'Trang thanh toán';
const PNG = 'data:image/png;base64,AAAA';
const page = () => screen.getByLabelText(PAGE).props as WebPageProps;

async function placeBy(method: RegExp, shop = openShop()) {
  const {server, user, teapot} = shop;
  server.on(paymentMethodsRoute, () => ({methods: ['bank', 'ewallet', 'cod']}));
  const app = await renderApp(server, {user, link: `checkout/${teapot.id}_2`});
  await press(method, 'radio');
  await press('Đặt hàng');
  await wait();
  const [order] = server.db.orders;

  async function hear(code: 'paid' | 'payment_failed') {
    order.paymentStatus = code === 'paid' ? 'paid' : 'unpaid';
    server.db.payments[0].failed = code === 'payment_failed';
    record(order, code);
    pushOrderEvent(server, order);
    await wait(300);
  }
  return {...shop, ...app, order, hear};
}

test("a bank order opens its page, counts down by the server's clock and confirms when money comes", async () => {
  const shop = openShop();
  shop.server.db.clock.lead = -2 * DAY;
  const {server, hear} = await placeBy(/Chuyển khoản/, shop);
  expect(page().url).toBe(server.db.payments[0].url);
  await wait(5 * SECOND);
  expect(screen.getByRole('timer')).toHaveTextContent('29:55');

  await hear('paid');
  expect(await screen.findByText('Đặt hàng thành công')).toBeOnTheScreen();
  expect(screen.getByText('Đã thanh toán')).toBeOnTheScreen();
});

test('while paying, only news of other things raises a toast', async () => {
  const {server, user, order} = await placeBy(/Chuyển khoản/);
  notify(server, user, {kind: 'payment_failed', link: `orders/${order.id}`});
  await wait(300);
  expect(screen.queryByRole('button', {name: 'Xem'})).toBeNull();
  notify(server, user, {kind: 'delivered', link: 'orders'});
  expect(await screen.findByRole('button', {name: 'Xem'})).toBeOnTheScreen();
});

test('the return link proves nothing, and asking finds a payment that the socket missed', async () => {
  const {order} = await placeBy(/Ví điện tử/);
  await act(async () => page().mayLoad(`tanxuong://pay/${order.checkoutId}?status=paid`));
  await wait();
  expect(screen.getByText('Đang chờ ví xác nhận')).toBeOnTheScreen();

  order.paymentStatus = 'paid';
  await wait(11 * SECOND);
  expect(await screen.findByText('Đặt hàng thành công')).toBeOnTheScreen();
});

test('a wallet link opens the wallet, and an unknown scheme opens nothing', async () => {
  await placeBy(/Ví điện tử/);
  const openURL = jest.mocked(Linking.openURL).mockClear().mockResolvedValue(true);
  const wallets = ['momo://app?action=pay', 'ZaloPay://pay/1'];
  const others = [
    'intent://pay#Intent;end',
    'sms:8099',
    'tel:1900',
    'momox://a',
    'tanxuong://cart',
  ];
  expect([...wallets, ...others].filter(page().mayLoad)).toEqual([]);
  expect(page().mayLoad('https://bank.test/confirm')).toBe(true);
  expect(page().mayLoad('http://bank.test/confirm')).toBe(false);
  expect(openURL.mock.calls.flat()).toEqual(wallets);

  openURL.mockRejectedValueOnce(new Error('No app'));
  page().mayLoad(wallets[0]);
  expect(await screen.findByText(/Không mở được MoMo/)).toBeOnTheScreen();
});

test('our page can copy and save, and nothing else that is posted is obeyed', async () => {
  const {phone} = await placeBy(/Chuyển khoản/);
  const {url, onMessage} = page();
  onMessage(JSON.stringify({type: 'copy', text: '666'}), 'https://market.test.other.test/');
  onMessage(JSON.stringify({type: 'save', image: 'https://other.test/qr.png'}), url);
  onMessage('{', url);
  onMessage(JSON.stringify({type: 'copy', text: '230000'}), url);
  onMessage(JSON.stringify({type: 'save', image: PNG}), 'https://market.test');
  expect(await screen.findByText('Đã sao chép 230000')).toBeOnTheScreen();
  expect(phone.clipboard.copy.mock.calls).toEqual([['230000']]);
  expect(phone.images.save.mock.calls).toEqual([[PNG, 'TX7K4M2QD']]);
});

test("a gateway's page cannot reach the clipboard", async () => {
  const {phone} = await placeBy(/Ví điện tử/);
  page().onMessage(JSON.stringify({type: 'copy', text: '666'}), page().url);
  expect(phone.clipboard.copy).not.toHaveBeenCalled();
});

test('after a failure only the buyer retries, and is told if the stock has gone', async () => {
  const {server, teapot, hear} = await placeBy(/Ví điện tử/);
  await hear('payment_failed');
  expect(screen.getByText('Thanh toán chưa thành công')).toBeOnTheScreen();
  expect(server.callsTo(startPaymentRoute)).toHaveLength(1);

  teapot.stock = 0;
  await press('Thử lại');
  expect(screen.getByText('Hết hàng')).toBeOnTheScreen();

  teapot.stock = 5;
  await press('Thử lại');
  await screen.findByLabelText(PAGE);
  expect(server.db.payments.map(({url}) => url === page().url)).toEqual([true, false]);
});

test('a short payment asks for the rest on a new page', async () => {
  const {server} = await placeBy(/Chuyển khoản/);
  server.db.payments[0].receivedVnd = 200_000;
  await wait(11 * SECOND);
  await screen.findByLabelText(PAGE);
  expect(screen.getByText(/Đã nhận 200\.000.+trả nốt 30\.000/)).toBeOnTheScreen();
  expect(server.db.payments[0]).toMatchObject({amount: 30_000, url: page().url});
});

test('a gateway that is down, or a page that does not load, can be tried again', async () => {
  const shop = openShop();
  shop.server.fail(startPaymentRoute);
  await placeBy(/Ví điện tử/, shop);
  expect(screen.getByText('Chưa mở được trang thanh toán')).toBeOnTheScreen();
  shop.server.heal(startPaymentRoute);
  await press('Thử lại');
  act(() => page().onFail());
  expect(screen.queryByLabelText(PAGE)).toBeNull();
  await press('Thử lại');
  expect(screen.getByLabelText(PAGE)).toBeOnTheScreen();
});

test('the page is put away while offline, and for good when time runs out', async () => {
  const {server, setOnline} = await placeBy(/Chuyển khoản/);
  await setOnline(false);
  expect(screen.getByText('Cần có mạng để thanh toán')).toBeOnTheScreen();
  expect(screen.queryByLabelText(PAGE)).toBeNull();
  await setOnline(true);
  expect(screen.getByLabelText(PAGE)).toBeOnTheScreen();
  expect(server.callsTo(startPaymentRoute)).toHaveLength(1);

  jest.setSystemTime(Date.now() + 30 * MINUTE);
  await wait(SECOND);
  expect(screen.getByText('Đã hết giờ thanh toán')).toBeOnTheScreen();
  expect(screen.queryByLabelText(PAGE)).toBeNull();
});

test('a buyer who must pay in advance is told why there is no COD', async () => {
  const {server, user, teapot} = openShop();
  server.on(paymentMethodsRoute, () => ({methods: ['bank', 'ewallet']}));
  await renderApp(server, {user, link: `checkout/${teapot.id}_1`});
  expect(screen.getByText(/hai kiện của bạn bị hoàn/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
