import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {counterRoute} from '../../models/priceList';
import {found, invalidField} from '../../models/refusals';
import {handInOrderRoute, handInReturnRoute} from '../../models/shipping';
import {DAY, later} from '../../models/time';
import {addUser, createServer, fillIn, press, renderApp} from './support';
import {addProduct} from './support/handlers/catalogue';
import {addOrders} from './support/handlers/checkout';
import {addReturn, moveReturn} from './support/handlers/returns';
import {addSeller} from './support/handlers/stores';

function shopWithParcels(count: number) {
  const server = createServer();
  const {user: seller, store} = addSeller(server);
  const [variant] = addProduct(server, store, {variants: [{stock: 99}]}).variants;
  const buyer = addUser(server);
  const deadline = later(new Date(), DAY).toISOString();
  const waiting = {status: 'confirmed', atCounter: true, deadline} as const;
  for (let made = 0; made < count; made += 1) {
    addOrders(server, buyer, [{variantId: variant.id, qty: 1}], waiting);
  }
  const {orders} = server.db;
  server.on(counterRoute, () => ({counter: {carrierName: 'Bưu điện', counterNote: 'Mã TX01'}}));
  server.on(handInOrderRoute, ({params, body: {trackingCode}}) => {
    if (orders.some(order => order.trackingCode === trackingCode)) {
      throw invalidField('trackingCode', 'trackingCodeTaken');
    }
    const order = found(orders.find(({id}) => id === params.id));
    return Object.assign(order, {trackingCode, handedOverAt: new Date().toISOString()});
  });
  return {server, seller, buyer, orders};
}

test('a seller scans one receipt after another, and the last one in view is not taken again', async () => {
  const {server, seller, orders} = shopWithParcels(3);
  const {phone} = await renderApp(server, {user: seller, link: 'seller/orders?tab=confirmed'});
  const show = (text: string) =>
    act(async () => phone.scanner.Viewfinder.mock.lastCall[0].onRead(text));
  await press('Chọn tất cả', 'checkbox');
  await press('Nhập mã');
  await press('Quét mã trên biên nhận');
  expect(phone.scanner.Viewfinder.mock.lastCall[0].barcodes).toBe(true);
  await show('https://market.test/origin?code=7K4M2QDXH9WB');
  await show('EB100000001VN');
  await press('Lưu mã');

  expect(await screen.findByText('Mã vận đơn · kiện 2/3')).toBeOnTheScreen();
  await show('EB100000001VN');
  expect(screen.getByLabelText('Mã vận đơn')).toHaveDisplayValue('');
  await press('Bỏ qua');
  await fillIn('Mã vận đơn', 'eb100000001vn');
  await press('Lưu mã');
  expect(await screen.findByText('Mã này đã thuộc về một kiện hàng khác')).toBeOnTheScreen();
  await fillIn('Mã vận đơn', 'eb 100 000 003 vn');
  await press('Lưu mã');
  expect(await screen.findByText('Đã bàn giao 2 đơn')).toBeOnTheScreen();
  expect(orders.map(order => order.trackingCode)).toEqual(['EB100000001VN', null, 'EB100000003VN']);
});

test('a buyer is told where to take a return, and gives its code', async () => {
  const {server, buyer, orders} = shopWithParcels(1);
  const request = moveReturn(addReturn(server, orders[0]), 'approved');
  request.counter = {takesCode: true, sendTo: {...request.pickup, recipient: 'Kho xưởng'}};
  server.on(handInReturnRoute, ({body}) => Object.assign(moveReturn(request, 'sent'), body));
  await renderApp(server, {user: buyer, link: `returns/${request.id}`});
  expect(await screen.findByText('Mang kiện đến quầy Bưu điện')).toBeOnTheScreen();
  expect(screen.getByText(/^Kho xưởng/)).toBeOnTheScreen();
  await press('Nhập mã vận đơn');
  await fillIn('Mã vận đơn', 'EB200000001VN');
  await press('Lưu mã');
  expect(await screen.findByRole('button', {name: 'Sửa mã vận đơn'})).toBeOnTheScreen();
  expect(request).toMatchObject({stage: 'on_its_way', trackingCode: 'EB200000001VN'});
});
