import {found, Refusal} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {lockProductOf, type ProductRecord, putProducts} from '../../records/products';
import {indexProducts} from '../../records/searchEntries';
import {holdStores} from '../../records/stores';
import type {Seller} from '../context';

/** The one way that a product or its variants change: under its lock, and only for its owner. */
export async function changeProduct(
  tx: Transaction,
  seller: Seller,
  id: string,
  change: (product: ProductRecord) => Promise<ProductRecord>,
): Promise<void> {
  holdStores(tx, [seller.storeId]);
  const product = found(await lockProductOf(tx, seller.storeId, id));
  const changed = await change(product);
  if (product.takenDownFor !== null && changed.status === 'active') {
    throw new Refusal('product_taken_down', {values: {reason: product.takenDownFor}});
  }
  putProducts(tx, [changed]);
  indexProducts(tx, [changed]);
}
