import type {ProductDetail} from '../../../models/products';
import {found} from '../../../models/refusals';
import type {Queries} from '../../platform/database';
import {findProductOf} from '../../records/productViews';
import type {Context, Seller} from '../context';
import {showProduct} from '../steps/showProducts';

export async function readMyProduct(
  context: Context,
  db: Queries,
  seller: Seller,
  id: string,
): Promise<ProductDetail> {
  return showProduct(context, found(await findProductOf(db, seller.storeId, id)));
}
