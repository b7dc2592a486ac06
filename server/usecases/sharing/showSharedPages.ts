import {type Product, productQuerySchema, type ProductSort} from '../../../models/products';
import {found} from '../../../models/refusals';
import {renderProductPage, renderStorePage} from '../../documents/sharedPages/goods';
import type {Download} from '../../platform/http/downloads';
import {findProductOnSale} from '../../records/productViews';
import {searchProducts} from '../catalogue/searchProducts';
import type {Context} from '../context';
import {showProduct} from '../steps/showProducts';
import {readFactory} from '../stores/readStore';

const SHELF = 6;

export async function showProductPage(context: Context, id: string): Promise<Download> {
  const product = found(await findProductOnSale(context.database, id));
  return renderProductPage(context, showProduct(context, product));
}

export async function showStorePage(context: Context, storeId: string): Promise<Download> {
  const first = async (limit: number, sort: ProductSort): Promise<Product[]> =>
    (await searchProducts(context, productQuerySchema.parse({storeId, sort, limit}))).items.map(
      item => item.read(),
    );
  const [factory, bestSellers, [cheapest]] = await Promise.all([
    readFactory(context, storeId),
    first(SHELF, 'bestSelling'),
    first(1, 'priceAsc'),
  ]);
  return renderStorePage(context, factory, {bestSellers, cheapest});
}
