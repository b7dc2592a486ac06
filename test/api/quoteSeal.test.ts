import {afterEach, expect, test} from 'vitest';
import {advanceClockRoute, setFaultsRoute} from '../../dev/contracts/controls';
import {placeOrderRoute, quoteRoute} from '../../models/checkout';
import {addAddressRoute} from '../../models/places';
import {editVariantRoute} from '../../models/sellerProducts';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {inSaigon} from '../support/samples';

const market = await openMarket();
const [seller, buyer] = [await market.seller(), await market.buyer()];

afterEach(() => market.guest.call(setFaultsRoute, {carrier: false}));

/** With the carrier down afterwards, only a seal that holds can place the order. */
async function quotedOrder() {
  const items = [lineOf(await seller.list())];
  const basket = {addressId: buyer.address.id, items, paymentMethod: 'cod'};
  const {total, seal} = await buyer.call(quoteRoute, basket);
  await market.guest.call(setFaultsRoute, {carrier: true});
  return {...basket, expectedTotal: total, seal};
}

test('a sealed fee holds without asking the carrier again', async () => {
  const {orders} = await buyer.call(placeOrderRoute, await quotedOrder());
  expect(orders).toMatchObject([{shippingFee: 30_000, total: 130_000}]);
});

const changes = {
  'a lower fee': order => ({seal: order.seal.replace('.30000.', '.1.'), expectedTotal: 100_001}),
  'a later end': order => ({seal: `9${order.seal}`}),
  nonsense: () => ({seal: '..NaN'}),
  'more units': ({items}) => ({items: [{...items[0], qty: 2}], expectedTotal: 230_000}),
  'another way to pay': () => ({paymentMethod: 'bank'}),
  'another address': async () => ({
    addressId: (await buyer.call(addAddressRoute, {...inSaigon, line: '9 Hẻm Sâu'})).id,
  }),
  'a heavier product': async ({items}) => {
    await seller.call(editVariantRoute, {id: items[0].variantId, weightGrams: 20_000});
  },
  'ten minutes later': async () => {
    await market.guest.call(advanceClockRoute, {advanceMinutes: 10});
  },
};

test.for(Object.keys(changes))('a seal does not cover %s', async change => {
  const order = await quotedOrder();
  const changed = {...order, ...(await changes[change](order))};
  const refusal = await changingNothing(market, () => buyer.refusal(placeOrderRoute, changed));
  expect(refusal.code).toBe('shipping_unavailable');
});
