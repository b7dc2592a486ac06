import type {Page} from '../../../models/paging';
import type {Product, ProductQuery} from '../../../models/products';
import {mapPage, newestFirst} from '../../platform/cursors';
import {empty, sql} from '../../platform/database';
import {readProducts} from '../../records/productViews';
import type {Context} from '../context';
import {showProduct} from '../steps/showProducts';

export async function searchProducts(
  context: Context,
  query: ProductQuery,
): Promise<Page<Product>> {
  const page = await newestFirst(query, (before, take) =>
    readProducts(
      context.database,
      sql`
        SELECT p.id FROM products p JOIN stores s ON s.id = p.store_id
        WHERE p.status = 'active' AND s.status = 'approved' AND p.id < ${before}
          ${query.category ? sql`AND p.category = ${query.category}` : empty}
          ${query.storeId ? sql`AND p.store_id = ${query.storeId}` : empty}
        ORDER BY p.id DESC LIMIT ${take}`,
    ),
  );
  return mapPage(page, row => showProduct(context, row));
}
