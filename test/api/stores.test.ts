import {expect, test} from 'vitest';
import {meRoute} from '../../models/accounts';
import {placeOrderRoute} from '../../models/checkout';
import {
  approveStoreRoute,
  auditLogRoute,
  reviewedStoresRoute,
  storeCountsRoute,
  suspendStoreRoute,
} from '../../models/operator';
import {acceptOrderRoute, ordersRoute} from '../../models/orders';
import {productRoute, productsRoute} from '../../models/products';
import {createProductRoute, editProductRoute} from '../../models/sellerProducts';
import {editStoreRoute, factoryRoute, myStoreRoute, openStoreRoute} from '../../models/stores';
import {sql} from '../../server/platform/database';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {collide, tally, times} from '../support/races';
import {productInput, storeInput} from '../support/samples';
import {setScene} from './access/scene';

const market = await openMarket();
const {guest, operator} = market;

const suspend = ({store}) => operator.send(suspendStoreRoute, {id: store.id, reason: 'Hàng giả'});

test('opening a store makes a seller, and opening it twice at once makes one store', async () => {
  const person = await market.newcomer();
  const open = () => person.send(openStoreRoute, storeInput());
  expect(tally(await collide(market, 'stores', [open, open]))).toEqual({ok: 1, store_exists: 1});
  expect((await person.call(meRoute)).roles).toEqual(['buyer', 'seller']);
  expect((await person.call(myStoreRoute)).status).toBe('pending');
});

test('a pending store keeps only drafts, which nobody sees, until it is approved', async () => {
  const seller = await market.pendingSeller();
  const {id} = await seller.list({status: 'draft'});
  const notApproved = {status: 403, code: 'store_not_approved'};
  expect(await seller.refusal(createProductRoute, productInput())).toMatchObject(notApproved);
  expect(await seller.refusal(editProductRoute, {id, status: 'active'})).toMatchObject(notApproved);
  await guest.refusal(factoryRoute, {id: seller.store.id});

  await operator.call(approveStoreRoute, {id: seller.store.id});
  await guest.refusal(productRoute, {id});
  await seller.call(editProductRoute, {id, status: 'active'});
  expect((await guest.call(productsRoute, {storeId: seller.store.id})).items).toMatchObject([{id}]);
});

test('approval holds for the name that was checked, which is then fixed', async () => {
  const seller = await market.pendingSeller();
  const {id, name, regNumber} = seller.store;
  await seller.call(editStoreRoute, storeInput({name: 'Tên khác'}));
  expect(await operator.refusal(approveStoreRoute, {id, checked: {name, regNumber}})).toMatchObject(
    {code: 'store_changed'},
  );

  await operator.call(approveStoreRoute, {id, checked: {name: 'Tên khác', regNumber}});
  expect(await seller.refusal(editStoreRoute, storeInput({name}))).toMatchObject({
    code: 'store_identity_fixed',
  });
});

test('a store that was turned down reads why, and is pending again once mended', async () => {
  const seller = await market.pendingSeller();
  await suspend(seller);
  expect(await seller.call(myStoreRoute)).toMatchObject({
    status: 'suspended',
    statusReason: 'Hàng giả',
  });
  expect(await seller.call(editStoreRoute, storeInput())).toMatchObject({
    status: 'pending',
    statusReason: null,
  });
});

test('a personal number is masked for buyers, and operators can search by it', async () => {
  const regNumber = '001080012345';
  const {
    store: {id},
  } = await market.seller({regNumber});
  expect((await guest.call(factoryRoute, {id})).regNumber).toBe('•••••••••345');
  expect((await operator.call(reviewedStoresRoute, {q: regNumber})).items).toMatchObject([
    {id, regNumber},
  ]);
});

test('operators find a store by any part of its name, number or phone, behind newer stores', async () => {
  const [name, regNumber] = ['Lò Đất 09 Quỳnh', '001080054321'];
  const {store, phone} = await market.seller({name, regNumber});
  // More than a search for one store walks before it turns to its index.
  await times(11, () => market.pendingSeller());
  const found = async query =>
    (await operator.call(reviewedStoresRoute, {limit: 1, ...query})).items.map(({id}) => id);
  const localPhone = phone.replace('+84', '0');
  for (const q of [
    name,
    'at 09 qu',
    '09 quy',
    'uyn',
    'uy',
    regNumber,
    '8005 43',
    '54321',
    phone,
    localPhone,
  ]) {
    expect(await found({q}), q).toEqual([store.id]);
    expect(await found({q, status: 'pending'}), q).toEqual([]);
  }
  expect(await found({q: 'quynh dat'})).toEqual([]);
});

test('the counts of stores follow a review', async () => {
  const {store} = await market.pendingSeller();
  const {pending, approved, suspended} = await operator.call(storeCountsRoute);
  expect(await operator.everyItem(reviewedStoresRoute, {status: 'pending'})).toHaveLength(pending);
  await operator.call(approveStoreRoute, {id: store.id});
  expect(await operator.call(storeCountsRoute)).toEqual({
    pending: pending - 1,
    approved: approved + 1,
    suspended,
  });
});

test('suspension hides the goods and cancels unaccepted orders, until it is lifted', async () => {
  const {buyer, seller, product, order: accepted} = await setScene(market);
  const onSale = async () => (await guest.call(productsRoute, {storeId: seller.store.id})).items;
  await seller.call(acceptOrderRoute, {id: accepted.id});
  await buyer.order(product, 2);
  await suspend(seller);

  expect(await onSale()).toEqual([]);
  await guest.refusal(productRoute, {id: product.id});
  expect((await buyer.call(ordersRoute)).items).toMatchObject([
    {status: 'cancelled'},
    {status: 'confirmed'},
  ]);
  expect((await seller.call(editStoreRoute, storeInput())).status).toBe('suspended');

  await operator.call(approveStoreRoute, {id: seller.store.id});
  expect(await onSale()).toMatchObject([{stock: product.stock - 1}]);
});

test.for([
  ['before', ['place', 'suspend'], {ok: 2}],
  ['after', ['suspend', 'place'], {ok: 1, not_sold: 1}],
] as const)(
  'a checkout just %s a suspension leaves no pending order',
  async ([, order, outcomes]) => {
    const {buyer, seller, product} = await setScene(market);
    const checkout = await buyer.checkoutOf([lineOf(product)]);
    const acts = {
      place: () => buyer.send(placeOrderRoute, checkout),
      suspend: () => suspend(seller),
    };

    expect(
      tally(
        await collide(
          market,
          'stock_levels',
          order.map(name => acts[name]),
        ),
      ),
    ).toEqual(outcomes);
    expect((await buyer.call(ordersRoute, {tab: 'pending'})).items).toEqual([]);
    expect(await seller.stockOf(product)).toBe(product.stock);
  },
);

test('the audit log says who did what and why, and cannot be rewritten', async () => {
  const seller = await market.seller();
  await suspend(seller);

  const about = {
    operatorPhone: operator.phone,
    subjectId: seller.store.id,
    subject: seller.store.name,
  };
  expect((await operator.call(auditLogRoute, {limit: 2})).items).toMatchObject([
    {...about, action: 'store_suspended', note: 'Hàng giả'},
    {...about, action: 'store_approved'},
  ]);
  await expect(market.database.run(sql`DELETE FROM audit_log`)).rejects.toThrow('append-only');
});
