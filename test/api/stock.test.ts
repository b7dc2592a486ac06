import fc from 'fast-check';
import {expect, test} from 'vitest';
import {placeOrderRoute, quoteRoute} from '../../models/checkout';
import {suspendStoreRoute} from '../../models/operator';
import {
  acceptOrderRoute,
  cancelOrderRoute,
  declineOrderRoute,
  orderRoute,
} from '../../models/orders';
import {editProductRoute} from '../../models/sellerProducts';
import {sql} from '../../server/platform/database';
import {changingNothing, unbalancedStock} from '../support/audits';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {collide, tally, times} from '../support/races';

const market = await openMarket();
const seller = await market.seller();
const buyer = await market.buyer();

/** What a form opened on `product` saves. */
function formOf({id, variants: [variant]}, stockChange = 0) {
  const {label, price, weightGrams} = variant;
  return {
    id,
    title: 'Tên mới',
    variants: [{id: variant.id, label, price, weightGrams, stockChange}],
  };
}

test('200 buyers race for 50 units', async () => {
  const product = await seller.list({stock: 50});
  const checkout = await buyer.checkoutOf([lineOf(product)]);
  // They all send the same parcel to the same place, so a busy carrier decides nothing here.
  const {seal} = await buyer.call(quoteRoute, checkout);
  const racers = await times(200, market.buyer);
  const replies = await Promise.all(
    racers.map(racer =>
      racer.send(
        placeOrderRoute,
        {...checkout, seal, addressId: racer.address.id},
        {language: 'en'},
      ),
    ),
  );

  expect(tally(replies)).toEqual({ok: 50, out_of_stock: 150});
  expect(replies.find(({status}) => status === 409).body.message).toBe('Out of stock');
  expect(await seller.stockOf(product)).toBe(0);
});

test('of two buyers who both saw the last unit, the loser gets nothing of the basket', async () => {
  const [plenty, last] = [await seller.list({stock: 9}), await seller.list({stock: 1})];
  const checkout = await buyer.checkoutOf([lineOf(plenty), lineOf(last)]);
  const places = (await times(2, market.buyer)).map(
    racer => () => racer.send(placeOrderRoute, {...checkout, addressId: racer.address.id}),
  );
  expect(tally(await collide(market, 'stock_levels', places))).toEqual({ok: 1, out_of_stock: 1});
  expect(await seller.stockOf(plenty)).toBe(8);
});

test('baskets that hold the same things in opposite order do not deadlock', async () => {
  const products = await times(30, () => seller.list({stock: 12}));
  const lines = products.map(product => lineOf(product));
  const places = await times(4, async at => {
    const racer = await market.buyer();
    const checkout = await racer.checkoutOf(at % 2 ? lines : lines.toReversed());
    return () => racer.send(placeOrderRoute, checkout);
  });
  for (let round = 0; round < 3; round++) {
    expect(tally(await collide(market, 'stock_levels', places))).toEqual({ok: 4});
  }
  expect(await seller.stockOf(products[0])).toBe(0);
  expect(market.logged.filter(({msg}) => msg.includes('deadlock'))).toEqual([]);
});

test('a form opened before 3 units sold leaves them sold', async () => {
  const opened = await seller.list({stock: 10});
  await buyer.order(opened, 3);

  expect(await seller.call(editProductRoute, formOf(opened))).toMatchObject({stock: 7, sold: 3});
  const emptied = await changingNothing(market, () =>
    seller.refusal(editProductRoute, formOf(opened, -10)),
  );
  expect(emptied.fields).toEqual({'variants.0.stockChange': 'Chỉ còn 7 trong kho'});
  expect(await seller.call(editProductRoute, formOf(opened, 5))).toMatchObject({stock: 12});
});

test.for([
  ['cancel', 'cancel'],
  ['cancel', 'decline'],
  ['decline', 'cancel'],
  ['cancel', 'suspend'],
  ['suspend', 'cancel'],
  ['cancel', 'accept'],
])('when %s meets %s, the stock comes back once', async names => {
  const owner = await market.seller();
  const product = await owner.list({stock: 5});
  const {id} = await buyer.order(product, 2);
  const acts = {
    cancel: () => buyer.send(cancelOrderRoute, {id}),
    accept: () => owner.send(acceptOrderRoute, {id}),
    decline: () => owner.send(declineOrderRoute, {id, reason: 'Hết men'}),
    suspend: () =>
      market.operator.send(suspendStoreRoute, {id: owner.store.id, reason: 'Hàng giả'}),
  };
  const replies = await collide(
    market,
    'stock_levels',
    names.map(name => acts[name]),
  );

  expect(tally(replies)).toEqual(names[1] === 'suspend' ? {ok: 2} : {ok: 1, order_moved_on: 1});
  expect(await buyer.call(orderRoute, {id})).toMatchObject({
    status: 'cancelled',
    events: [{code: 'placed'}, {}],
  });
  expect(await owner.stockOf(product)).toBe(5);
});

test('stock matches a plain count, and its ledger, after any run of changes', async () => {
  const step = fc.record({
    kind: fc.constantFrom('order', 'order', 'cancel', 'decline', 'add', 'remove'),
    amount: fc.integer({min: 1, max: 4}),
  });
  const property = fc.asyncProperty(fc.array(step, {minLength: 6, maxLength: 14}), async steps => {
    const product = await seller.list({stock: 5});
    const checkout = await buyer.checkoutOf([lineOf(product)]);
    const orders = [{...(await buyer.order(product)), held: 1}];
    let stock = 4;

    for (const {kind, amount} of steps) {
      if (kind === 'order') {
        const basket = {items: [lineOf(product, amount)], expectedTotal: amount * 100_000 + 30_000};
        const {status, body} = await buyer.send(placeOrderRoute, {...checkout, ...basket});
        expect(status).toBe(amount <= stock ? 200 : 409);
        if (status === 200) {
          orders.push({...body.orders[0], held: amount});
          stock -= amount;
        }
      } else if (kind === 'add' || kind === 'remove') {
        const change = kind === 'add' ? amount : -amount;
        await seller.send(editProductRoute, formOf(product, change));
        stock += stock + change >= 0 ? change : 0;
      } else {
        const order = orders[amount % orders.length];
        await (kind === 'cancel'
          ? buyer.send(cancelOrderRoute, {id: order.id})
          : seller.send(declineOrderRoute, {id: order.id, reason: 'Hết men'}));
        stock += order.held;
        order.held = 0;
      }
      expect(await seller.stockOf(product)).toBe(stock);
    }
    expect(await unbalancedStock(market)).toEqual([]);
  });
  await fc.assert(property, {seed: 20270108, numRuns: 12});
});

test('the database itself refuses negative stock and a rewritten ledger', async () => {
  await seller.list();
  const {run} = market.database;
  await expect(run(sql`UPDATE stock_levels SET available = -1`)).rejects.toThrow(
    'check constraint',
  );
  await expect(run(sql`DELETE FROM stock_ledger`)).rejects.toThrow('append-only');
});

test('a level changed behind the ledger is found', async () => {
  const {variantId} = lineOf(await seller.list({stock: 5}));
  const setLevel = (level: number) =>
    market.database.run(
      sql`UPDATE stock_levels SET available = ${level} WHERE variant_id = ${variantId}`,
    );
  await setLevel(6);
  expect(await unbalancedStock(market)).toEqual([{variantId}]);
  await setLevel(5);
});
