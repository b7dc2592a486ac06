import type {Page, PageQuery} from '../../../models/paging';
import type {Product} from '../../../models/products';
import {found, Refusal} from '../../../models/refusals';
import type {Suggestion} from '../../../models/suggestions';
import {byOffset, pageOfAll} from '../../platform/cursors';
import {findSource, readInCategory} from '../../records/candidates';
import {readProducts} from '../../records/productViews';
import {hitsAmong} from '../../records/searchHits';
import type {Context} from '../context';
import {showProduct} from '../steps/showProducts';
import {mixStores} from './mixStores';
import {inOrderOf, rankFrom} from './recommend';

/** The index learns of a last sale within a minute, so stock is checked again here. */
async function showPage<Entry extends {id: string}>(
  context: Context,
  {items, nextCursor}: Page<Entry>,
): Promise<Page<Product & Entry>> {
  const rows = await readProducts(context.database, hitsAmong(items.map(({id}) => id)));
  return {
    items: items.flatMap(entry => {
      const row = rows.find(({product}) => product.id === entry.id && product.stock > 0);
      return row ? {...showProduct(context, row.product), ...entry} : [];
    }),
    nextCursor,
  };
}

export async function listSuggestions(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Suggestion>> {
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
  return showPage(context, page);
}

export async function listSimilar(
  context: Context,
  productId: string,
  query: PageQuery,
): Promise<Page<Product>> {
  const source = found(await findSource(context.database, productId));
  const ranked = rankFrom([source]);
  const items = ranked.map(({item}) => item);
  const offered = await readInCategory(context.database, items, source.category);
  const alike = inOrderOf(ranked, offered).map(([candidate]) => candidate);
  const entries = mixStores(alike).map(({id}) => ({id}));
  return showPage(context, pageOfAll(entries, query));
}
