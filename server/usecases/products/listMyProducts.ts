import type {Page} from '../../../models/paging';
import type {Product} from '../../../models/products';
import type {MyProductsQuery} from '../../../models/sellerProducts';
import {mapPage, newestFirst} from '../../platform/cursors';
import {empty, sql} from '../../platform/database';
import {readProducts} from '../../records/productViews';
import type {Context, Seller} from '../context';
import {showProduct} from '../steps/showProducts';

export async function listMyProducts(
  context: Context,
  seller: Seller,
  query: MyProductsQuery,
): Promise<Page<Product>> {
  const page = await newestFirst(query, (before, take) =>
    readProducts(
      context.database,
      sql`
        SELECT id FROM products
        WHERE store_id = ${seller.storeId} AND status <> 'archived' AND id < ${before}
          ${query.status ? sql`AND status = ${query.status}` : empty}
        ORDER BY id DESC LIMIT ${take}`,
    ),
  );
  return mapPage(page, row => showProduct(context, row));
}
