import fc from 'fast-check';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import * as customers from '../../models/customers';
import {sumOf} from '../../models/money';
import {cancelOrderRoute, type Order, sellerOrdersRoute} from '../../models/orders';
import {overviewRoute, setComparisonRoute} from '../../models/overview';
import {addAddressRoute} from '../../models/places';
import {receiveReturnRoute} from '../../models/sellerReturns';
import {DAY, HOUR, later, startOfVietnamDay} from '../../models/time';
import {lockName, sql} from '../../server/platform/database';
import {erasePersonalData} from '../../server/records/personalData';
import {openMarket} from '../support/market';
import {atInstant} from '../support/moments';
import {lineOf, type Seller} from '../support/people';
import {times} from '../support/races';
import {takeReturnTo} from '../support/returnStages';
import {inHanoi, inSaigon} from '../support/samples';

const market = await openMarket();
const {customersRoute, customerSummaryRoute} = customers;

async function buyerAt(place: Partial<typeof inHanoi>) {
  const buyer = await market.buyer();
  buyer.address = await buyer.call(addAddressRoute, {...inSaigon, ...place});
  return buyer;
}

async function openShop() {
  const seller = await market.seller();
  return {seller, product: await seller.list({stock: 500})};
}

const calendar = new Intl.DateTimeFormat('sv', {timeZone: 'Asia/Ho_Chi_Minh'});
const dayOf = (moment: string | number) => calendar.format(new Date(moment));
const worth = (orders: Order[]) => sumOf(orders, order => order.subtotal - order.refundedVnd);
const takings = (orders: Order[]) => ({orders: orders.length, revenueVnd: worth(orders)});

/** Works everything out again from the seller's own list of orders. */
async function expectFiguresToMatchOrders(seller: Seller) {
  const now = +market.standIns.clock.now();
  const sales = (await seller.everyItem(sellerOrdersRoute)).filter(
    order =>
      order.status !== 'cancelled' &&
      (order.paymentMethod === 'cod' || order.paymentStatus !== 'unpaid') &&
      worth([order]) > 0,
  );
  const salesTo = (id: string) => sales.filter(order => order.buyerId === id);
  const buyersOf = (orders: Order[]) => [...new Set(orders.map(order => order.buyerId))];
  const repeatersOf = (orders: Order[]) => buyersOf(orders).filter(id => salesTo(id).length > 1);

  for (const [period, days] of [
    ['today', 1],
    ['week', 7],
    ['month', 30],
  ] as const) {
    const ending = (end: number) =>
      sales.filter(
        ({createdAt}) => Date.parse(createdAt) <= end && dayOf(createdAt) > dayOf(end - days * DAY),
      );
    const overview = await seller.call(overviewRoute, {period});
    expect(overview, period).toMatchObject({
      current: takings(ending(now)),
      previous: takings(ending(now - days * DAY)),
      repeatBuyers: repeatersOf(ending(now)).length,
      days: Array.from({length: Math.max(days, 7)}, (_, back) => dayOf(now - back * DAY))
        .map(day => ({day, ...takings(sales.filter(order => dayOf(order.createdAt) === day))}))
        .reverse(),
    });
    const sold: Record<string, number> = {};
    for (const line of ending(now).flatMap(order => order.items)) {
      sold[line.productId] =
        (sold[line.productId] ?? 0) + (line.qty - line.returnedQty) * line.unitPrice;
    }
    expect(overview.bestSellers.map(best => [best.id, best.revenueVnd])).toEqual(
      Object.entries(sold)
        .filter(([, amount]) => amount > 0)
        .sort(([, a], [, b]) => b - a),
    );
  }

  const listed = await seller.everyItem(customersRoute, {limit: 2});
  expect(listed.map(one => [one.id, one.orders, one.spentVnd]).sort()).toEqual(
    buyersOf(sales)
      .map(id => [id, salesTo(id).length, worth(salesTo(id))])
      .sort(),
  );
  const {provinces, ...all} = await seller.call(customerSummaryRoute);
  for (const {code, ...tally} of [{code: '', ...all}, ...provinces]) {
    const there = sales.filter(order => order.address.provinceCode.startsWith(code));
    expect(tally).toMatchObject({
      customers: buyersOf(there).length,
      repeatBuyers: repeatersOf(there).length,
      orders: there.length,
      spentVnd: worth(there),
    });
  }
}

test('Overview and Customers match the orders through two months, across midnight in Vietnam', async () => {
  const {seller, product} = await openShop();
  const cups = await seller.list({
    price: 37_001,
    stock: 500,
    variants: [{label: 'Đỏ'}, {label: 'Lam'}],
  });
  const other = await openShop();
  const buyers = await Promise.all([inHanoi, inHanoi, {}, {}, {}].map(buyerAt));
  const midnight = startOfVietnamDay(later(market.standIns.clock.now(), 2 * DAY));
  const moments = [0, 1, 7, 8, 30, 31, 60].flatMap(day =>
    [-1, 0, 9 * HOUR].map(ms => day * DAY + ms),
  );
  const fates = ['cod', 'paid', 'partly', 'unpaid', 'cancelled', 'wholly', 'paidThenCancelled'];
  const dice = fc.sample(fc.tuple(fc.nat(4), fc.integer({min: 1, max: 4})), {
    seed: 8,
    numRuns: moments.length,
  });
  let sequel = async (): Promise<unknown> => {};

  for (const [step, [who, qty]] of dice.entries()) {
    await atInstant(market, midnight, moments[step], async () => {
      // What becomes of an order happens after it has been summed, and often on another day.
      await sequel();
      const [buyer, fate] = [buyers[who], fates[step % fates.length]];
      const lines = [
        lineOf(product, qty),
        lineOf(cups, 2),
        lineOf(cups, 1, 1),
        lineOf(other.product),
      ];
      const {orders} = await buyer.checkOut(lines, {
        paymentMethod: /paid/.test(fate) ? 'bank' : 'cod',
      });
      const order = orders.find(one => one.storeId === seller.store.id);
      sequel = async () => {};
      if (fate.startsWith('paid')) {
        await market.pay(buyer, order);
      }
      if (/cancelled/i.test(fate)) {
        await seller.call(overviewRoute);
        await buyer.call(cancelOrderRoute, {id: order.id});
      } else if (fate.endsWith('ly')) {
        await market.deliver(seller, order);
        const request = await buyer.requestReturn(order, {qty: fate === 'partly' ? 1 : undefined});
        await takeReturnTo(market, {buyer, seller, request}, 'on_its_way');
        sequel = () => seller.call(receiveReturnRoute, {id: request.id, restock: true});
      }
      await expectFiguresToMatchOrders(seller);
    });
  }
});

test('checkout does not wait for the sums, and readers racing it count each order once', async () => {
  const {seller, product} = await openShop();
  const buyer = await market.buyer();
  await market.database.transaction(async tx => {
    lockName(tx, `sales of ${seller.store.id}`);
    await tx.run(sql`LOCK sales, sales_by_day, sales_by_product, customers, ad_campaigns`);
    await buyer.order(product);
  });
  await times(6, () => Promise.all([buyer.order(product), seller.call(overviewRoute)]));
  expect((await seller.call(overviewRoute)).current).toEqual({orders: 7, revenueVnd: 700_000});
});

test('Overview lists what needs doing, and compares at the rate that the seller sets', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  expect(await seller.call(overviewRoute)).toMatchObject({
    hasProducts: false,
    oldestToAccept: null,
  });
  const product = await seller.list({price: 99_999, stock: 6});
  await buyer.order(product, 1, {paymentMethod: 'bank'});
  const waiting = await buyer.order(product);
  await seller.accept(await buyer.order(product));
  await buyer.requestReturn(await market.delivered(buyer, seller, product));
  await seller.call(setComparisonRoute, {percent: 23});
  expect(await seller.call(overviewRoute)).toMatchObject({
    tasks: {toAccept: 1, toHandOver: 1, returns: 1, lowStock: 1, reviews: 0},
    oldestToAccept: waiting.createdAt,
    comparison: {percent: 23, keptVnd: 68_999},
  });
});

test("customers are searched and sorted, and show only this store's orders", async () => {
  const {seller, product} = await openShop();
  const regular = await buyerAt({...inHanoi, recipient: 'Quán Đồi Chè'});
  const big = await buyerAt({recipient: 'Nhà hàng Sông'});
  const own = [await regular.order(product), await regular.order(product)];
  await regular.order((await openShop()).product);
  await big.order(product, 9);
  for (const [query, expected] of [
    [{}, [big, regular]],
    [{sort: 'orders'}, [regular, big]],
    [{sort: 'recent'}, [big, regular]],
    [{who: 'repeat'}, [regular]],
    [{q: 'che doi'}, [regular]],
    [{q: 'Hà Nội'}, [regular]],
    [{q: '0987 654'}, [big]],
    [{q: '+84 987.654.321'}, [big]],
    [{q: '%'}, []],
  ] as const) {
    const {items} = await seller.call(customersRoute, query);
    expect(
      items.map(({id}) => id),
      JSON.stringify(query),
    ).toEqual(expected.map(({id}) => id));
  }
  const orders = await seller.everyItem(customers.customerOrdersRoute, {id: regular.id, limit: 1});
  expect(orders.map(({id}) => id)).toEqual([own[1].id, own[0].id]);
});

test('a customer is found by any part of their latest details, and not by earlier ones', async () => {
  const {seller, product} = await openShop();
  const buyer = await buyerAt({recipient: 'Tiệm Xưa'});
  await buyer.order(product);
  const count = async (q: string) => (await seller.call(customersRoute, {q})).items.length;
  expect(await count('xua')).toBe(1);
  const recipient = 'Quầy B12x 3456 咖啡馆';
  buyer.address = await buyer.call(addAddressRoute, {...inSaigon, recipient});
  await buyer.order(product);
  expect(await count('xua')).toBe(0);
  for (const length of [2, 3, 4, 9]) {
    for (let at = 0; at + length <= recipient.length; at++) {
      expect(await count(recipient.slice(at, at + length)), `${length} from ${at}`).toBe(1);
    }
  }
});

async function sheetOf(seller: Seller) {
  const reply = await fetch((await seller.call(customers.customerSheetLinkRoute)).url);
  return Buffer.from(await reply.arrayBuffer()).toString();
}

test('the CSV keeps accents and first zeros, and no cell is a formula', async () => {
  const {seller, product} = await openShop();
  const names = ['=SUM(1,2)', '+1 "Chè"', '-2;=3', '@Đồi'];
  for (const [at, recipient] of names.entries()) {
    await (await buyerAt({recipient})).order(product, 9 - at);
  }
  const text = await sheetOf(seller);
  expect(text).toMatch(/^\ufeff"Khách hàng",/);
  const [, ...rows] = Papa.parse<string[]>(text).data;
  expect(rows.map(([name]) => name)).toEqual(names.map(name => `'${name}`));
  expect(rows[0].slice(1, 5)).toEqual(['0987 654 321', 'TP.HCM', '1', '900000']);
});

test('a deleted account keeps its totals and shows nothing personal', async () => {
  const {seller, product} = await openShop();
  const buyer = await buyerAt({recipient: 'Quán Riêng Tư'});
  await buyer.order(product);
  expect((await seller.call(customersRoute, {q: 'rieng'})).items).toHaveLength(1);
  await market.database.transaction(async tx => erasePersonalData(tx, buyer.id));
  expect((await seller.call(customersRoute)).items).toMatchObject([
    {name: '', phone: '', deleted: true, spentVnd: 100_000},
  ]);
  expect((await seller.call(customersRoute, {q: 'rieng'})).items).toEqual([]);
  expect(await sheetOf(seller)).toContain('"Tài khoản đã xóa","",');
});
