import {expect, test} from 'vitest';
import {productsRoute} from '../../models/products';
import {similarProductsRoute} from '../../models/suggestions';
import {openMarket} from '../support/market';

const market = await openMarket();
const seller = await market.seller();
const long = await seller.list({title: 'Ấm trà lớn', description: 'Men lam 🍵 vẽ tay'});
const short = await seller.list({title: 'Ấm trà nhỏ', description: 'Men trắng'});

test('a list cuts long descriptions only when asked, and never halves an emoji', async () => {
  const descriptions = async (excerpt?: number) =>
    (await seller.call(productsRoute, {excerpt})).items.map(item => item.description).sort();
  expect(await descriptions()).toEqual([long.description, short.description]);
  expect(await descriptions(9)).toEqual(['Men lam…', short.description]);
  expect(
    (await seller.call(similarProductsRoute, {id: short.id, excerpt: 10})).items,
  ).toMatchObject([{description: 'Men lam 🍵…'}]);
});
