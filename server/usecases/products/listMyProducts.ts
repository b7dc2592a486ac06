import type {Page} from '../../../models/paging';
import type {Product} from '../../../models/products';
import type {MyProductsQuery} from '../../../models/sellerProducts';
import {matchesAtAll} from '../../language/tiers';
import {wordsOf} from '../../language/words';
import {mapPage, newestFirst} from '../../platform/cursors';
import {readProducts} from '../../records/productViews';
import {hitsInStore} from '../../records/searchHits';
import type {Context, Seller} from '../context';
import {showProduct} from '../steps/showProducts';

export async function listMyProducts(
  context: Context,
  seller: Seller,
  query: MyProductsQuery,
): Promise<Page<Product>> {
  const words = wordsOf(query.q);
  if (query.q && words.length === 0) {
    return {items: [], nextCursor: null};
  }
  const wanted = {status: query.status, condition: query.q && matchesAtAll(words)};
  const page = await newestFirst(query, async (before, take) => {
    const hits = hitsInStore(seller.storeId, wanted, before, take);
    return (await readProducts(context.database, hits)).map(row => row.product);
  });
  return mapPage(page, row => showProduct(context, row));
}
