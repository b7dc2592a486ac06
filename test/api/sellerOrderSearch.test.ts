import {expect, test} from 'vitest';
import {formatPhone} from '../../models/fields';
import {sellerOrdersRoute} from '../../models/orders';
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
