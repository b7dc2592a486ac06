import {expect, test} from 'vitest';
import {formatPhone} from '../../models/fields';
import {cancelOrderRoute, sellerOrdersRoute} from '../../models/orders';
import {openMarket} from '../support/market';

const market = await openMarket();

test('a seller finds its own order by its code, its tracking code or the phone', async () => {
  const [seller, rival, buyer] = [
    await market.seller(),
    await market.seller(),
    await market.buyer(),
  ];
  const product = await seller.list();
  const order = await seller.accept(await buyer.order(product));
  const other = await buyer.order(product);
  const found = async (q: string, by = seller) =>
    (await by.call(sellerOrdersRoute, {q})).items.map(({id}) => id);

  for (const q of [
    order.code,
    order.code.replace('TX-', 'tx '),
    order.trackingCode.toLowerCase(),
  ]) {
    expect(await found(q)).toEqual([order.id]);
    expect(await found(q, rival)).toEqual([]);
  }
  for (const q of [order.address.phone, formatPhone(order.address.phone)]) {
    expect(await found(q)).toEqual([other.id, order.id]);
  }
  expect(await found('%')).toEqual([]);
});

test('a finished order is found by the same parts as an open one', async () => {
  const [seller, rival, buyer] = [
    await market.seller(),
    await market.seller(),
    await market.buyer(),
  ];
  const product = await seller.list();
  const [finished, open] = [await buyer.order(product), await buyer.order(product)];
  await buyer.call(cancelOrderRoute, {id: finished.id});
  const found = async (query, by = seller) =>
    (await by.call(sellerOrdersRoute, query)).items.map(({id}) => id);

  const phone = finished.address.phone.replace('+84', '0');
  for (const q of [phone, phone.slice(0, 4), phone.slice(2, 8), phone.slice(-4), phone.slice(-3)]) {
    expect(await found({q})).toEqual([open.id, finished.id]);
    expect(await found({q, tab: 'cancelled'})).toEqual([finished.id]);
    expect(await found({q, tab: 'pending'})).toEqual([open.id]);
    expect(await found({q}, rival)).toEqual([]);
  }
  expect(await found({q: finished.code})).toEqual([finished.id]);
  expect(await found({q: `${phone}0`})).toEqual([]);
});
