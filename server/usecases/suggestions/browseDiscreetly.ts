import type {ProductQuery} from '../../../models/products';
import {searchProducts} from '../catalogue/searchProducts';
import type {Context} from '../context';
import {isIntimate} from './intimateGoods';

const MOST_PAGES_SKIPPED = 25;

/** The same pages less their intimate goods. One that has no others, as after an import, is skipped. */
export async function browseDiscreetly(
  context: Context,
  query: ProductQuery,
  skipped = 0,
): ReturnType<typeof searchProducts> {
  const {items: listed, nextCursor} = await searchProducts(context, query);
  const items = listed.filter(product => !isIntimate(product.read()));
  return items.length === 0 && nextCursor && skipped < MOST_PAGES_SKIPPED
    ? browseDiscreetly(context, {...query, cursor: nextCursor}, skipped + 1)
    : {items, nextCursor};
}
