import {expect, test} from 'vitest';
import {addToCartRoute, cartRoute, setCartItemRoute} from '../../models/cart';
import {placeOrderRoute} from '../../models/checkout';
import {suspendStoreRoute} from '../../models/operator';
import {addAddressRoute} from '../../models/places';
import {deleteProductRoute, editProductRoute} from '../../models/sellerProducts';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {collide} from '../support/races';
import {inSaigon} from '../support/samples';

const market = await openMarket();
const seller = await market.seller();

const withdrawals = {
  'its variant is deleted': (owner, {id}) =>
    owner.call(editProductRoute, {id, variants: [{label: 'Mới', price: 5000, weightGrams: 1}]}),
  'its product is deleted': (owner, {id}) => owner.call(deleteProductRoute, {id}),
  'its product becomes a draft': (owner, {id}) =>
    owner.call(editProductRoute, {id, status: 'draft'}),
  'its store is suspended': owner =>
    market.operator.call(suspendStoreRoute, {id: owner.store.id, reason: 'Hàng giả'}),
};

test.for(Object.entries(withdrawals))('a line is flagged when %s', async ([, withdraw]) => {
  const [buyer, owner] = [await market.buyer(), await market.seller()];
  const [kept, gone] = [await seller.list({price: 70_000}), await owner.list()];
  await buyer.call(setCartItemRoute, lineOf(kept));
  await buyer.call(setCartItemRoute, lineOf(gone));
  const checkout = await buyer.checkoutOf([lineOf(gone)]);
  await withdraw(owner, gone);

  expect(await buyer.call(cartRoute)).toMatchObject({
    subtotal: 70_000,
    stores: [
      {storeId: owner.store.id, items: [{soldOut: true, withdrawn: true}]},
      {storeId: seller.store.id, items: [{soldOut: false}]},
    ],
  });
  expect(await buyer.refusal(placeOrderRoute, checkout)).toMatchObject({code: 'not_sold'});
  expect((await buyer.call(setCartItemRoute, lineOf(gone, 0))).stores).toHaveLength(1);
});

test('a line that others bought up is flagged, and can shrink but not grow', async () => {
  const [buyer, product] = [await market.buyer(), await seller.list({stock: 3})];
  await buyer.call(setCartItemRoute, lineOf(product, 2));
  await (await market.buyer()).order(product, 3);

  expect(await buyer.refusal(addToCartRoute, lineOf(product))).toMatchObject({
    code: 'out_of_stock',
  });
  const {stores} = await buyer.call(setCartItemRoute, lineOf(product, 1));
  expect(stores[0].items).toMatchObject([{qty: 1, soldOut: true, withdrawn: false}]);
});

test('only a member gets member prices, and only where there is one', async () => {
  const product = await seller.list({
    variants: [{label: 'Lam', memberPrice: 80_000}, {label: 'Ngọc'}],
  });
  const subtotalFor = async person => {
    await person.call(addToCartRoute, lineOf(product, 1, 0));
    return (await person.call(addToCartRoute, lineOf(product, 1, 1))).subtotal;
  };
  expect(await subtotalFor(await market.member())).toBe(180_000);
  expect(await subtotalFor(await market.buyer())).toBe(200_000);
});

test('adds from two phones at once both count', async () => {
  const [buyer, product] = [await market.buyer(), await seller.list()];
  const add = () => buyer.call(addToCartRoute, lineOf(product, 2));
  await collide(market, 'cart_items', [add, add]);
  expect((await buyer.call(cartRoute)).stores[0].items).toMatchObject([{qty: 4}]);
});

test('nobody buys from their own store', async () => {
  const line = lineOf(await seller.list());
  const {id: addressId} = await seller.call(addAddressRoute, inSaigon);
  const checkout = {addressId, items: [line], paymentMethod: 'cod', expectedTotal: 130_000};
  expect(await seller.refusal(addToCartRoute, line)).toMatchObject({code: 'own_store'});
  expect(await seller.refusal(placeOrderRoute, checkout)).toMatchObject({code: 'own_store'});
});
