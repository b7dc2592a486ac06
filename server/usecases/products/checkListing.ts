import {invalidField, Refusal} from '../../../models/refusals';
import type {ProductChanges} from '../../../models/sellerProducts';
import type {Transaction} from '../../platform/database';
import {categoryExists} from '../../records/categories';
import {findStore} from '../../records/stores';
import type {Seller} from '../context';

/** The rules of a listing that its schema cannot know. */
export async function checkListing(
  tx: Transaction,
  seller: Seller,
  {category, status}: Pick<ProductChanges, 'category' | 'status'>,
): Promise<void> {
  if (status === 'active' && (await findStore(tx, seller.storeId))?.status !== 'approved') {
    throw new Refusal('store_not_approved', {field: 'status'});
  }
  if (category !== undefined && !(await categoryExists(tx, category))) {
    throw invalidField('category', 'unknown');
  }
}
