import type {Page} from '../../../models/paging';
import type {Product} from '../../../models/products';
import type {MyProductsQuery} from '../../../models/sellerProducts';
import {matchesAtAll} from '../../language/tiers';
import {wordsOf} from '../../language/words';
import {mapPage, newestFirst} from '../../platform/cursors';
import {Written} from '../../platform/Written';
import {hitsInStore} from '../../records/searchHits';
import type {Context, Seller} from '../context';
import {listProducts} from '../steps/listProducts';

export async function listMyProducts(
  context: Context,
  seller: Seller,
  query: MyProductsQuery,
): Promise<Written<Page<Product>>> {
  const words = wordsOf(query.q);
  if (query.q && words.length === 0) {
    return Written.of({items: [], nextCursor: null});
  }
  const wanted = {status: query.status, condition: query.q && matchesAtAll(words)};
  const page = await newestFirst(query, (before, take) =>
    listProducts(context, hitsInStore(seller.storeId, wanted, before, take)),
  );
  return Written.page(mapPage(page, ({product}) => product));
}
