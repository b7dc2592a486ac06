import {expect, test} from 'vitest';
import {editMeRoute} from '../../models/accounts';
import {setCartItemRoute} from '../../models/cart';
import {placeOrderRoute} from '../../models/checkout';
import {orderRoute, ordersRoute} from '../../models/orders';
import {addAddressRoute} from '../../models/places';
import {productsRoute} from '../../models/products';
import {createProductRoute, editVariantRoute} from '../../models/sellerProducts';
import {openStoreRoute} from '../../models/stores';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {inHanoi, inSaigon, productInput, storeInput} from '../support/samples';
import {rightfulCaller, setScene} from './access/scene';

const market = await openMarket();
const scene = await setScene(market);
const {buyer, seller, product} = scene;
const line = lineOf(product);
const checkout = await buyer.checkoutOf([line]);

test.for([
  ['title', createProductRoute, productInput({title: '   '})],
  ['title', createProductRoute, productInput({title: 'a'.repeat(201)})],
  ['description', createProductRoute, productInput({description: 'a\u0000b'})],
  ['category', createProductRoute, productInput({category: 'spaceships'})],
  ['returnDays', createProductRoute, productInput({returnDays: 6})],
  ['returnDays', createProductRoute, productInput({returnDays: 15})],
  ['variants', createProductRoute, productInput({variants: []})],
  ['variants.0.price', createProductRoute, productInput({price: 99_999.5})],
  ['variants.0.price', createProductRoute, productInput({price: '100000'})],
  ['variants.0.memberPrice', createProductRoute, productInput({memberPrice: 100_000})],
  ['variants.0.stock', createProductRoute, productInput({stock: -1})],
  [
    'variants.1.label',
    createProductRoute,
    productInput({variants: [{label: 'Đỏ'}, {label: 'đỏ'}]}),
  ],
  ['stock', editVariantRoute, {id: line.variantId, stock: 99}],
  ['memberPrice', editVariantRoute, {id: line.variantId, memberPrice: 200_000}],
  ['regNumber', openStoreRoute, storeInput({regNumber: '0312345678'})],
  ['pickup.wardCode', openStoreRoute, storeInput({pickup: {...inHanoi, provinceCode: '79'}})],
  ['phone', addAddressRoute, {...inSaigon, phone: '028 3822 1234'}],
  ['provinceCode', addAddressRoute, {...inSaigon, provinceCode: '74'}],
  ['qty', setCartItemRoute, {...line, qty: -1}],
  ['items', placeOrderRoute, {...checkout, items: []}],
  ['items.0.qty', placeOrderRoute, {...checkout, items: [{...line, qty: 0}]}],
  ['items.1.variantId', placeOrderRoute, {...checkout, items: [line, line]}],
  ['expectedTotal', placeOrderRoute, {...checkout, expectedTotal: undefined}],
  ['paymentMethod', placeOrderRoute, {...checkout, paymentMethod: 'gold'}],
  ['limit', productsRoute, {limit: 101}],
  ['cursor', ordersRoute, {cursor: 'nonsense'}],
])('a bad %s is named and changes nothing (%#)', async ([field, route, args]) => {
  const refusal = await changingNothing(market, () =>
    rightfulCaller(scene, route).refusal(route, args),
  );
  expect(refusal).toMatchObject({status: 400, code: 'invalid_input'});
  expect(Object.keys(refusal.fields)).toEqual([field]);
});

test.for([
  ['cut short', '{"displayName": "Lan', 400],
  ['with a raw NUL', '{"displayName": "L\u0000n"}', 400],
  ['that is a list', '[]', 400],
  ['that sets a prototype', '{"__proto__": {"displayName": "Lan"}}', 400],
  ['100,000 levels deep', `{"displayName": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
  ['over 256 KB', JSON.stringify({displayName: 'a'.repeat(270_000)}), 413],
] as const)('a body %s is refused', async ([, rawBody, status]) => {
  const refusal = await changingNothing(market, () => buyer.refusal(editMeRoute, {}, {rawBody}));
  expect(refusal.status).toBe(status);
});

test('a body that is not JSON is refused', async () => {
  const asForm = {rawBody: 'displayName=Lan', headers: {'content-type': 'text/plain'}};
  expect(await buyer.refusal(editMeRoute, {}, asForm)).toMatchObject({code: 'unreadable_request'});
});

test('a field that is not for users to set has no effect', async () => {
  const user = await buyer.call(editMeRoute, {roles: ['operator'], memberUntil: '2099-01-01'});
  expect(user).toMatchObject({roles: ['buyer'], memberUntil: null});
});

test('text is kept as typed, in NFC', async () => {
  const title = `Ấm "trà" <b>50%</b> & O'Long \\ {store} $1`;
  expect((await seller.list({title: title.normalize('NFD')})).title).toBe(title);
});

test('a refusal is in Vietnamese unless English is preferred', async () => {
  const messageIn = async (language: string) =>
    (await buyer.refusal(orderRoute, {id: '12'}, {headers: {'accept-language': language}})).message;
  expect(await messageIn('fr')).toBe('Không tìm thấy nội dung này');
  expect(await messageIn('en-US,en;q=0.9,vi;q=0.5')).toBe('This could not be found');
});
