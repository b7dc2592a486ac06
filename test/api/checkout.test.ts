import {expect, test} from 'vitest';
import {cartRoute, setCartItemRoute} from '../../models/cart';
import {checkoutRoute, placeOrderRoute, quoteRoute} from '../../models/checkout';
import {cancelOrderRoute, orderRoute, ordersRoute, sellerOrderRoute} from '../../models/orders';
import {deleteAddressRoute} from '../../models/places';
import {deleteProductRoute, editProductRoute, editVariantRoute} from '../../models/sellerProducts';
import {DAY, HOUR, later, vietnamDay} from '../../models/time';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';

const market = await openMarket();
const [seller, otherSeller] = [await market.seller(), await market.seller()];

test('two units by COD are pending, cost the subtotal plus 30,000, and leave the stock', async () => {
  const [buyer, product] = [await market.buyer(), await seller.list({price: 100_000, stock: 5})];
  expect(await buyer.order(product, 2)).toMatchObject({
    status: 'pending',
    paymentMethod: 'cod',
    paymentStatus: 'unpaid',
    subtotal: 200_000,
    shippingFee: 30_000,
    total: 230_000,
  });
  expect(await seller.stockOf(product)).toBe(3);
});

test('each store gets its own order and note, and cancelling one leaves the other', async () => {
  const buyer = await market.buyer();
  const products = [await seller.list(), await otherSeller.list(), await seller.list()];
  const notes = {[otherSeller.store.id]: 'Gói kỹ'};
  const {checkoutId, orders} = await buyer.checkOut(
    products.map(product => lineOf(product)),
    {notes},
  );
  await buyer.call(cancelOrderRoute, {id: orders[0].id});

  expect((await buyer.call(checkoutRoute, {id: checkoutId})).orders).toMatchObject([
    {storeId: seller.store.id, total: 230_000, note: '', status: 'cancelled'},
    {storeId: otherSeller.store.id, total: 130_000, note: 'Gói kỹ', status: 'pending'},
  ]);
});

test("one store's shortage places nothing, and names the line", async () => {
  const buyer = await market.buyer();
  const [plenty, scarce] = [await seller.list(), await otherSeller.list({stock: 2})];
  const checkout = await buyer.checkoutOf([lineOf(plenty), lineOf(scarce, 2)]);
  await buyer.order(scarce);

  const refusal = await changingNothing(market, () => buyer.refusal(placeOrderRoute, checkout));
  expect(refusal).toMatchObject({
    code: 'out_of_stock',
    fields: {'items.1.qty': 'Chỉ còn 1 trong kho'},
  });

  await buyer.order(scarce);
  const {fields} = await buyer.refusal(placeOrderRoute, checkout);
  expect(fields).toEqual({'items.1.qty': 'Trong kho đã hết hàng'});
});

test.for([
  [120_000, '150.000'],
  [90_000, '120.000'],
] as const)(
  'a price changed to %i places nothing and shows the new total',
  async ([price, total]) => {
    const [buyer, line] = [await market.buyer(), lineOf(await seller.list({price: 100_000}))];
    const checkout = await buyer.checkoutOf([line]);
    await seller.call(editVariantRoute, {id: line.variantId, price});

    const refusal = await changingNothing(market, () => buyer.refusal(placeOrderRoute, checkout));
    expect(refusal).toMatchObject({code: 'total_changed', message: expect.stringContaining(total)});
  },
);

test('a member pays the member price at 23:30 on the last day in Vietnam, and not at 00:30', async () => {
  const now = market.standIns.clock.now();
  const lastDay = vietnamDay(later(now, DAY));
  const member = await market.member(lastDay);
  const product = await seller.list({price: 100_000, memberPrice: 80_000});
  await member.call(setCartItemRoute, lineOf(product));

  await market.advance(Date.parse(`${lastDay}T23:30:00+07:00`) - now.getTime());
  const checkout = await member.checkoutOf([lineOf(product)], {buyNow: true});
  expect((await member.call(cartRoute)).subtotal).toBe(80_000);
  expect((await member.call(placeOrderRoute, checkout)).orders[0].subtotal).toBe(80_000);

  await market.advance(HOUR);
  expect((await member.call(cartRoute)).subtotal).toBe(100_000);
  expect(await member.refusal(placeOrderRoute, checkout)).toMatchObject({code: 'total_changed'});
  expect((await member.order(product)).subtotal).toBe(100_000);
});

test('50 × 45,000,000 ₫ is 2,250,000,000 everywhere', async () => {
  const buyer = await market.buyer();
  const product = await seller.list({price: 45_000_000, stock: 50});
  const cart = await buyer.call(setCartItemRoute, lineOf(product, 50));
  const quote = await buyer.call(quoteRoute, {
    addressId: buyer.address.id,
    items: [lineOf(product, 50)],
  });
  const order = await buyer.order(product, 50);
  const [listed] = (await buyer.call(ordersRoute)).items;

  expect(cart.subtotal).toBe(2_250_000_000);
  for (const shown of [quote, order, listed, await seller.call(sellerOrderRoute, {id: order.id})]) {
    expect(shown).toMatchObject({subtotal: 2_250_000_000, total: 2_250_030_000});
  }
});

test('a checkout takes what it ordered out of the cart, and Buy now takes nothing', async () => {
  const [buyer, product] = [await market.buyer(), await seller.list({stock: 9})];
  await buyer.call(setCartItemRoute, lineOf(product, 3));
  await buyer.order(product, 2, {buyNow: true});
  await buyer.order(product, 1);
  expect((await buyer.call(cartRoute)).stores[0].items).toMatchObject([{qty: 2}]);

  await buyer.order(product, 2);
  expect(await buyer.call(cartRoute)).toEqual({stores: [], subtotal: 0});
});

test('an order stays whole when its product and address change or go', async () => {
  const [buyer, product] = [await market.buyer(), await seller.list()];
  const order = await buyer.order(product);
  await seller.call(editVariantRoute, {id: product.variants[0].id, price: 999_000, label: 'Mới'});
  await seller.call(editProductRoute, {id: product.id, title: 'Tên mới', returnDays: 7});
  await seller.call(deleteProductRoute, {id: product.id});
  await buyer.call(deleteAddressRoute, {id: buyer.address.id});

  expect(await buyer.call(orderRoute, {id: order.id})).toMatchObject(order);
});
