import {expect, test} from 'vitest';
import {placeOrderRoute} from '../../models/checkout';
import {notificationsRoute} from '../../models/notifications';
import {cancelOrderRoute} from '../../models/orders';
import {editProductRoute, MOST_STOCK} from '../../models/sellerProducts';
import {
  restockVariantRoute,
  stockCountsRoute,
  stockMovesRoute,
  stockRoute,
} from '../../models/stock';
import {MINUTE} from '../../models/time';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {collide, tally} from '../support/races';
import {importSheet, KIOTVIET_TITLES, kiotVietRows} from '../support/sheets';

const market = await openMarket();
const buyer = await market.buyer();

test('the low list and its count hold what is on sale and short, fewest first', async () => {
  const seller = await market.seller();
  await importSheet(market, seller, kiotVietRows, {publish: true});
  await seller.list({title: 'Bản nháp', stock: 0, status: 'draft'});
  await seller.list({title: 'Vừa đủ', stock: 5});
  await buyer.order(await seller.list({title: 'Chén sứ', stock: 2}), 2);
  const list = async query => (await seller.call(stockRoute, query)).items;

  expect(await list({tab: 'low'})).toMatchObject([
    {title: 'Chén sứ', stock: 0, unshipped: 2},
    {label: 'Đỏ, L', sku: 'SP000002', stock: 3, unshipped: 0},
  ]);
  expect(await seller.call(stockCountsRoute)).toEqual({low: 2});
  expect(await seller.everyItem(stockRoute, {limit: 3})).toHaveLength(7);
  expect(await seller.everyItem(stockRoute, {limit: 1})).toEqual(await list({}));
  expect(await list({q: 'ban nhap'})).toMatchObject([{title: 'Bản nháp'}]);
  expect(await list({q: 'sp000003'})).toMatchObject([{title: KIOTVIET_TITLES[1]}]);
  expect(await list({q: 'ao thun', tab: 'low'})).toMatchObject([{sku: 'SP000002'}]);
});

test('a product that is withdrawn while its stock moves is not counted, until it is back', async () => {
  const seller = await market.seller();
  const product = await seller.list({stock: 5});
  const setStatus = status => seller.call(editProductRoute, {id: product.id, status});
  const order = await buyer.order(product, 3);
  await collide(market, 'stock_levels', [
    () => setStatus('draft'),
    () => seller.call(restockVariantRoute, {id: product.variants[0].id, direction: 'out', qty: 1}),
  ]);
  expect(await seller.call(stockCountsRoute)).toEqual({low: 0});
  await setStatus('active');
  expect((await seller.call(stockRoute, {tab: 'low'})).items).toMatchObject([{stock: 1}]);
  await buyer.call(cancelOrderRoute, {id: order.id});
  expect((await seller.call(stockRoute, {tab: 'low'})).items).toMatchObject([{stock: 4}]);
});

test('a seller is told once when sales leave little, once when none, and anew after restocking', async () => {
  const seller = await market.seller();
  const product = await seller.list({stock: 7});
  const [{id}] = product.variants;
  let told = 0;
  async function newsAfter(action: Promise<unknown>) {
    await action;
    await market.advance(MINUTE);
    const all = (await seller.everyItem(notificationsRoute)).filter(({kind}) =>
      kind.startsWith('stock_'),
    );
    const news = all.slice(0, all.length - told);
    told = all.length;
    return news;
  }

  expect(await newsAfter(buyer.order(product, 2))).toEqual([]);
  expect(await newsAfter(buyer.order(product))).toMatchObject([
    {body: '“Ấm trà men lam” chỉ còn 4.', link: `seller/stock/${id}`},
  ]);
  expect(await newsAfter(buyer.order(product))).toEqual([]);
  expect(await newsAfter(buyer.order(product, 3))).toMatchObject([{kind: 'stock_out'}]);
  expect(await newsAfter(market.advance(0))).toEqual([]);
  await seller.call(restockVariantRoute, {id, direction: 'in', qty: 10});
  expect(await newsAfter(buyer.order(product, 8))).toMatchObject([{kind: 'stock_low'}]);

  const pair = await seller.list({variants: [{label: 'To'}, {label: 'Nhỏ'}]});
  expect(await newsAfter(buyer.checkOut([lineOf(pair), lineOf(pair, 2, 1)]))).toMatchObject([
    {title: '2 mẫu sắp hết hoặc đã hết hàng', link: 'seller/stock'},
  ]);
});

test('the history gives each movement with the stock after it, across pages', async () => {
  const seller = await market.seller();
  const product = await seller.list({stock: 5});
  const [{id}] = product.variants;
  const order = await buyer.order(product, 2);
  await seller.call(restockVariantRoute, {id, direction: 'in', qty: 20}, {key: 'twice'});
  await seller.call(restockVariantRoute, {id, direction: 'in', qty: 20}, {key: 'twice'});
  await buyer.call(cancelOrderRoute, {id: order.id});
  await seller.call(restockVariantRoute, {id, direction: 'out', qty: 1});
  await importSheet(market, seller, `Tên hàng,Giá,Tồn kho\n${product.title},100000,30`);

  const moves = await seller.everyItem(stockMovesRoute, {id, limit: 4});
  expect(moves.map(move => [move.reason, move.change, move.stockAfter, move.orderCode])).toEqual([
    ['imported', 6, 30, null],
    ['adjusted', -1, 24, null],
    ['released', 2, 25, order.code],
    ['restocked', 20, 23, null],
    ['reserved', -2, 3, order.code],
    ['listed', 5, 5, null],
  ]);
});

test('stock stays within its bounds, also when the last units are sold and taken out at once', async () => {
  const seller = await market.seller();
  const product = await seller.list({stock: 3});
  const [{id}] = product.variants;
  const refused = async (direction, qty) =>
    (await seller.refusal(restockVariantRoute, {id, direction, qty})).fields;
  expect(await refused('out', 4)).toEqual({qty: 'Chỉ còn 3 trong kho'});
  expect(await refused('in', MOST_STOCK)).toEqual({qty: 'Tối đa là 9.999.997'});

  const checkout = await buyer.checkoutOf([lineOf(product, 2)]);
  const replies = await collide(market, 'stock_levels', [
    () => buyer.send(placeOrderRoute, checkout),
    () => seller.send(restockVariantRoute, {id, direction: 'out', qty: 2}),
  ]);
  expect([tally(replies).ok, await seller.stockOf(product)]).toEqual([1, 1]);
});
