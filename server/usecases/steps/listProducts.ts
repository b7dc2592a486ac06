import type {Product} from '../../../models/products';
import {found} from '../../../models/refusals';
import type {Sql} from '../../platform/database';
import {Written} from '../../platform/Written';
import {describeProducts, type Hit, readHits} from '../../records/productViews';
import type {Context} from '../context';
import type {ProductText} from './productTexts';
import {showProduct} from './showProducts';

interface Listed extends Hit {
  product: Written<Product>;
}

function cut(description: string, length = Infinity): string {
  // An emoji that the cut would halve is left out.
  const start = description.slice(0, length).replace(/\p{Cs}$/u, '');
  return start === description ? start : `${start.trimEnd()}…`;
}

/**
 * The products of a set of `search_hit` rows, in its order, as they are now. Prices and stock are
 * read every time, and the text whenever its rows have changed: building it costs the database
 * twice as much as finding the product. `excerpt` cuts descriptions to that many characters.
 */
export async function listProducts(
  context: Context,
  query: Sql,
  excerpt?: number,
): Promise<Listed[]> {
  const {database, productTexts} = context;
  // Joined, since a template would keep its parts alive beside the whole.
  const keyOf = (id: string, version: string): string => [id, version, excerpt].join();
  const hits = await readHits(database, query);
  const known = hits.map(({id, version}) => productTexts.get(keyOf(id, version)));

  const missing = hits.filter((_, at) => !known[at]).map(({id}) => id);
  const fresh = new Map<string, ProductText>();
  for (const {version, product} of await describeProducts(database, missing)) {
    const description = cut(product.description, excerpt);
    const text = Written.of(showProduct(context, {...product, description}));
    productTexts.set(keyOf(product.id, version), text);
    fresh.set(product.id, text);
  }

  return hits.map(({id, version, figures, rank}, at) => {
    const product = found(known[at] ?? fresh.get(id)).with(figures);
    return {id, version, figures, rank, product};
  });
}
