import {addPopularity} from '../../records/categories';
import {markSalesCounted, readProductsToRecount} from '../../records/salesCounted';
import {rescoreProducts} from '../../records/searchEntries';
import type {Context} from '../context';

const BATCH = 500;

/** Carries recent sales and cancellations into the order of products and of categories. */
export async function countSales({database, clock}: Context): Promise<void> {
  const started = clock.now();
  const ids = await readProductsToRecount(database);
  for (let at = 0; at < ids.length; at += BATCH) {
    await database.transaction(async tx =>
      addPopularity(tx, await rescoreProducts(tx, ids.slice(at, at + BATCH))),
    );
  }
  await markSalesCounted(database, started);
}
