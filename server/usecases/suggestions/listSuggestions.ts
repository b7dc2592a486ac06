import type {Page} from '../../../models/paging';
import type {Product, ProductPageQuery} from '../../../models/products';
import {found, Refusal} from '../../../models/refusals';
import type {Suggestion} from '../../../models/suggestions';
import {byOffset, pageOfAll} from '../../platform/cursors';
import {Written} from '../../platform/Written';
import {findSource} from '../../records/candidates';
import {hitsAmong} from '../../records/searchHits';
import type {Context} from '../context';
import {listProducts} from '../steps/listProducts';
import {mixStores} from './mixStores';
import {similarTo} from './similarTo';

/** The index learns of a last sale within a minute, so stock is checked again here. */
async function showPage<Entry extends {id: string}, Item extends object>(
  context: Context,
  {items: entries, nextCursor}: Page<Entry>,
  {excerpt}: ProductPageQuery,
  show: (product: Written<Product>, entry: Entry) => Written<Item>,
): Promise<Written<Page<Item>>> {
  const listed = await listProducts(context, hitsAmong(entries.map(({id}) => id)), excerpt);
  const items = entries.flatMap(entry => {
    const inStock = listed.find(({id, figures}) => id === entry.id && figures.stock > 0);
    return inStock ? show(inStock.product, entry) : [];
  });
  return Written.page({items, nextCursor});
}

export async function listSuggestions(
  context: Context,
  userId: string,
  query: ProductPageQuery,
): Promise<Written<Page<Suggestion>>> {
  const {recommender, database, clock, log} = context;
  const page = await byOffset(query, async (skip, take) => {
    const list = await recommender(database, userId, clock.now(), skip + take).catch(
      (err: unknown) => {
        log.warn({err}, 'No suggestions could be made');
        throw new Refusal('suggestions_unavailable');
      },
    );
    return list.slice(skip, skip + take).map(({id, reason}) => ({id, reason}));
  });
  return showPage(context, page, query, (product, {reason}) => product.with({reason}));
}

export async function listSimilar(
  context: Context,
  productId: string,
  query: ProductPageQuery,
): Promise<Written<Page<Product>>> {
  const source = found(await findSource(context.database, productId));
  const similar = mixStores(await similarTo(context.database, source));
  return showPage(context, pageOfAll(similar, query), query, product => product);
}
