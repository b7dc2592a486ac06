import {expect, test} from 'vitest';
import {productRoute} from '../../models/products';
import {
  deleteProductRoute,
  editProductRoute,
  editVariantRoute,
  myProductsRoute,
  savedTermsOf,
} from '../../models/sellerProducts';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {collide, tally} from '../support/races';

const market = await openMarket();
const seller = await market.seller();

const small = {label: 'Nhỏ', price: 90_000, weightGrams: 300};
const large = {label: 'Lớn', price: 150_000, memberPrice: 85_000, weightGrams: 600};

test('a product shows the lowest prices and the summed stock of the variants it still has', async () => {
  const {id, variants} = await seller.list({
    variants: [
      {...large, stock: 2},
      {...small, stock: 3},
    ],
  });
  expect(await market.guest.call(productRoute, {id})).toMatchObject({
    price: 90_000,
    memberPrice: 85_000,
    stock: 5,
  });

  const replaced = [
    {...small, label: 'Vừa', price: 120_000, stockChange: 7},
    {...large, id: variants[0].id},
  ];
  expect(await seller.call(editProductRoute, {id, variants: replaced})).toMatchObject({
    price: 120_000,
    stock: 9,
    variants: [{label: 'Vừa'}, variants[0]],
  });
});

test("another store's variant cannot be pulled into my product", async () => {
  const theirs = await (await market.seller()).list();
  const changes = {id: (await seller.list()).id, variants: [{...small, id: theirs.variants[0].id}]};
  expect(
    await changingNothing(market, () => seller.refusal(editProductRoute, changes)),
  ).toMatchObject({status: 404});
});

test('two edits at once cannot leave the member price above the price', async () => {
  const [{id}] = (await seller.list({price: 100_000, memberPrice: 50_000})).variants;
  const edits = [{price: 60_000}, {memberPrice: 90_000}].map(
    change => () => seller.send(editVariantRoute, {id, ...change}),
  );
  expect(tally(await collide(market, 'variants', edits))).toEqual({ok: 1, invalid_input: 1});
});

test('a deleted product is gone for buyers and its seller, and cannot be revived', async () => {
  const owner = await market.seller();
  const [{id}, draft] = [await owner.list(), await owner.list({status: 'draft'})];
  await owner.call(deleteProductRoute, {id});

  expect((await owner.call(myProductsRoute)).items).toMatchObject([{id: draft.id}]);
  expect((await market.guest.send(productRoute, {id})).status).toBe(404);
  expect((await owner.send(editProductRoute, {id, status: 'active'})).status).toBe(404);
});

test("a form opened before another device's change cannot undo it, though a sale is no change", async () => {
  const product = await seller.list({price: 100_000});
  const expectedVariants = savedTermsOf(product.variants);
  const changeTo = (price: number) => ({
    id: product.id,
    expectedVariants,
    variants: [{...expectedVariants[0], price}],
  });
  await (await market.buyer()).order(product, 1);
  expect(await seller.call(editProductRoute, changeTo(120_000))).toMatchObject({price: 120_000});
  expect(
    await changingNothing(market, () => seller.refusal(editProductRoute, changeTo(90_000))),
  ).toMatchObject({status: 409, code: 'variants_changed'});
});
