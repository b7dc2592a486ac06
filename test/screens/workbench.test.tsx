import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import * as ads from '../../models/ads';
import * as customers from '../../models/customers';
import {overviewRoute, setComparisonRoute} from '../../models/overview';
import {addDays, vietnamDay} from '../../models/time';
import {createServer, fillIn, press, pressInSheet, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {addSeller} from './support/handlers/stores';
import {quietWeek} from './support/handlers/workbench';

const id = randomUUID();

function openShop() {
  const server = createServer();
  const {user, store} = addSeller(server);
  const product = addProduct(server, store, {title: 'Ấm trà'});
  return {server, product, open: (link: string) => renderApp(server, {user, link})};
}

test('Overview compares periods, takes a new rate, and opens what needs doing', async () => {
  const {server, open} = openShop();
  const current = {orders: 3, revenueVnd: 1_120_000};
  let percent = 15;
  server.on(setComparisonRoute, ({body}) => ({percent} = body));
  server.on(overviewRoute, () => ({
    ...quietWeek,
    current,
    previous: {orders: 4, revenueVnd: 1_000_000},
    days: [...quietWeek.days.slice(0, 6), {day: '2027-01-08', ...current}],
    tasks: {...quietWeek.tasks, toAccept: 2},
    comparison: {percent, keptVnd: 11_200 * percent},
  }));
  await open('seller');
  expect(await screen.findByText('+12%')).toBeOnTheScreen();
  expect(screen.getByText('−25%')).toBeOnTheScreen();
  expect(screen.getByLabelText(/08\/01\/2027: 1\.120\.000/)).toBeOnTheScreen();
  await press('30 ngày', 'radio');
  expect(server.callsTo(overviewRoute).at(-1)?.query).toEqual({period: 'month'});

  await press(/Phí sàn/);
  await fillIn('Mức phí so sánh', '20');
  await press('Lưu');
  expect(await screen.findByText(/Giữ thêm 224\.000.*20%/)).toBeOnTheScreen();
  await press(/2 đơn chờ xác nhận/);
  expect(screen.getByRole('tab', {name: /Chờ xác nhận/, selected: true})).toBeOnTheScreen();
});

test('Customers are sorted, searched and exported, and a deleted one cannot be called', async () => {
  const {server, open} = openShop();
  const at = new Date().toISOString();
  const tally = {customers: 1, repeatBuyers: 1, orders: 2, spentVnd: 500_000};
  const gone = {
    ...tally,
    id,
    name: '',
    phone: '',
    province: 'Huế',
    deleted: true,
    firstOrderAt: at,
    lastOrderAt: at,
  };
  server.on(customers.customerSummaryRoute, () => ({
    ...tally,
    provinces: [{...tally, code: '46', name: 'Huế'}],
  }));
  server.on(customers.customersRoute, () => ({items: [gone], nextCursor: null}));
  server.on(customers.customerRoute, () => gone);
  server.on(customers.customerSheetLinkRoute, () => ({url: 'https://market.test/c.csv'}));
  const {phone} = await open('seller/customers');
  expect(await screen.findByText('100%')).toBeOnTheScreen();
  await press('Xuất tệp CSV');
  expect(phone.openBrowser).toHaveBeenCalledWith('https://market.test/c.csv');

  await press('Chi nhiều nhất');
  await press('Mua gần đây', 'radio');
  await press('Mua lại');
  await fillIn('Tên, số điện thoại, tỉnh', 'hue');
  await wait(400);
  expect(server.callsTo(customers.customersRoute).at(-1)?.query).toEqual({
    q: 'hue',
    sort: 'recent',
    who: 'repeat',
  });
  await press(/Tài khoản đã xóa/);
  expect(await screen.findByText('250.000 ₫')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Gọi cho khách'})).toBeNull();
});

test('an ad is drafted after the AI recovers, checked, started and ended', async () => {
  const {server, product, open} = openShop();
  const items: ads.AdCampaign[] = [];
  const fresh = {
    id,
    storeId: product.storeId,
    productTitle: product.title,
    image: null,
    stoppedFor: null,
    feeVnd: 0,
    views: 0,
    taps: 0,
    orders: 0,
    revenueVnd: 0,
  } as const;
  server.on(ads.campaignsRoute, () => ({items, nextCursor: null}));
  server.on(ads.createCampaignRoute, ({body}) => (items[0] = {...fresh, ...body}));
  server.on(ads.endCampaignRoute, () => (items[0] = {...items[0]!, status: 'ended'}));
  server.on(ads.draftCopyRoute, () => ({drafts: ['Lời một', 'Lời hai', 'Lời ba']}));
  server.fail(ads.draftCopyRoute);
  const {phone} = await open('seller/ads');
  await press('Tạo quảng cáo');
  await press('Sản phẩm: Chọn…');
  await press(/Ấm trà/, 'radio');
  await press('Nhờ AI viết giúp');
  expect(screen.getByText(/thử lại hoặc tự viết/)).toBeOnTheScreen();
  server.heal(ads.draftCopyRoute);
  await press('Nhờ AI viết giúp');
  await press('Lời hai', 'radio');

  await fillIn('Ngân sách', '49k');
  await press('Bắt đầu');
  expect(screen.getByText('Tối thiểu là 50.000')).toBeOnTheScreen();
  await fillIn('Ngân sách', '200k');
  await press(/Đến hết ngày/);
  const endsAt = addDays(vietnamDay(new Date()), 20);
  await act(async () => phone.DayPicker.mock.lastCall![0].onPick(endsAt));
  await press('Bắt đầu');
  expect(items).toMatchObject([{copy: 'Lời hai', budgetVnd: 200_000, endsAt, status: 'running'}]);

  await press('Kết thúc');
  await pressInSheet('Kết thúc');
  expect(await screen.findByRole('button', {name: 'Chạy lại'})).toBeOnTheScreen();
});

test('a search shows its ad once and labelled, reports the tap, and has none when sorted by price', async () => {
  const {server, product, open} = openShop();
  server.on(ads.adsRoute, () => ({ads: [{id, slot: 0, copy: 'Vẽ tay', product}]}));
  server.on(ads.seeAdAsUserRoute, () => ({}));
  const app = await open('search?maxPrice=900000');
  expect(await screen.findAllByRole('button', {name: /Ấm trà/})).toHaveLength(1);
  expect(server.callsTo(ads.adsRoute).at(-1)?.query).toEqual({maxPrice: '900000'});
  await press(/Quảng cáo/);
  expect(server.callsTo(ads.seeAdAsUserRoute).at(-1)?.body).toEqual({tapped: true});

  await app.reopen('search?maxPrice=900000&sort=priceAsc');
  expect(await screen.findByText('Ấm trà')).toBeOnTheScreen();
  expect(screen.queryByText('Quảng cáo')).toBeNull();
});

test("a guest's tap on Home becomes their account's once they sign in to buy", async () => {
  const {server, product} = openShop();
  server.on(ads.adsRoute, () => ({ads: [{id, slot: 0, copy: 'Vẽ tay', product}]}));
  server.on(ads.seeAdRoute, () => ({}));
  server.on(ads.seeAdAsUserRoute, () => ({}));
  await renderApp(server);
  await press('Xem hàng trước');
  await press(/Quảng cáo/);
  expect(server.callsTo(ads.seeAdRoute).at(-1)?.body).toEqual({tapped: true});
  await press('Thêm vào giỏ');
  await fillIn('Số điện thoại', '0933 222 111');
  await press('Nhận mã');
  await fillIn('Mã xác nhận', server.db.codes[0].code);
  expect(server.callsTo(ads.seeAdAsUserRoute).map(({body}) => body)).toEqual([{tapped: true}]);
});
