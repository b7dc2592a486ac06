import {fold} from '../../language/fold';
import {lockName, type Transaction} from '../../platform/database';
import {provinces} from '../../records/places';
import {
  type CustomerSums,
  hasUnsummed,
  readCustomerSums,
  readUnsummedStores,
  replaceCustomers,
  sumOrdersAgain,
  takeUnsummed,
} from '../../records/sales';
import type {Context} from '../context';
import {sweepEach} from '../steps/sweepEach';

const BATCH = 2000;

function wordsFor({recipient, phone, provinceCode}: CustomerSums): string {
  const {name, shortName} = provinces.get(provinceCode) ?? {};
  return fold([recipient, phone, phone.replace('+84', '0'), name?.text, shortName].join(' '));
}

/** Gives whether more may be waiting. */
async function sumBatch(tx: Transaction, storeId: string): Promise<boolean> {
  lockName(tx, `sales of ${storeId}`);
  const changed = await takeUnsummed(tx, storeId, BATCH);
  const orderIds = changed.map(({orderId}) => orderId);
  const buyerIds = [...new Set(changed.map(({buyerId}) => buyerId))];
  sumOrdersAgain(tx, orderIds);
  const sums = await readCustomerSums(tx, storeId, buyerIds);
  const customers = sums.map(customer => ({...customer, words: wordsFor(customer)}));
  replaceCustomers(tx, storeId, buyerIds, customers);
  return changed.length === BATCH;
}

/** Whatever reads a store's sums calls this first, so they are never behind its orders. */
export async function sumSalesOf({database}: Context, storeId: string): Promise<void> {
  let behind = await hasUnsummed(database, storeId);
  while (behind) {
    behind = await database.transaction(tx => sumBatch(tx, storeId));
  }
}

/** Keeps what a reader has to catch up on small. */
export function sumSales(context: Context): Promise<void> {
  return sweepEach(
    context,
    (_, take) => readUnsummedStores(context.database, take),
    ({id}) => sumSalesOf(context, id),
  );
}
