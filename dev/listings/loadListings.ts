import {hash} from 'node:crypto';
import {LONGEST_TITLE} from '../../models/sellerProducts';
import {SECOND} from '../../models/time';
import {sql, type Transaction} from '../../server/platform/database';
import {newId} from '../../server/platform/ids';
import {addPopularity} from '../../server/records/categories';
import {holdStores} from '../../server/records/stores';
import {rereadTitles} from '../../server/usecases/catalogue/reindex';
import type {Context} from '../../server/usecases/context';
import {addProducts, type ProductToAdd} from '../../server/usecases/steps/addProducts';
import {openListingStores} from './listingStores';
import {type Listing, readListings} from './readListings';

const BATCH = 2000;
const AT_ONCE = 3;
const STOCK = 1000;

/** Names that stay the same from one load to the next. A repeated line is a listing of its own. */
function withSeedNames(listings: Listing[]): (Listing & {seed: string})[] {
  const seen = new Map<string, number>();
  return listings.map(listing => {
    const digest = hash('md5', `${listing.title} ${listing.price} ${listing.category}`, 'base64');
    seen.set(digest, (seen.get(digest) ?? 0) + 1);
    return {...listing, seed: `${digest}${seen.get(digest)}`};
  });
}

function shortened(title: string): string {
  return title.length > LONGEST_TITLE
    ? title.slice(0, LONGEST_TITLE + 1).replace(/ \S*$|.$/u, '')
    : title;
}

function productOf({title, price, category, sold}: Listing, storeId: string): ProductToAdd {
  return {
    id: newId(),
    storeId,
    title: shortened(title),
    description: title,
    category,
    imageIds: [],
    returnDays: 7,
    status: 'active',
    sold: sold ?? 0,
    variants: [{label: '', price, stock: STOCK, weightGrams: 300}],
  };
}

/** Sales made elsewhere count towards ranking, but they moved none of this stock. */
async function countPastSales(tx: Transaction, products: ProductToAdd[]): Promise<void> {
  const sales = products.map(({id, category, sold}) => ({id, category, sold}));
  const gains = await tx.rows<{category: string; units: number}>(sql`
    WITH sales AS (
      SELECT *, (SELECT id FROM variants WHERE product_id = given.id) AS variant_id
      FROM json_to_recordset(${JSON.stringify(sales)}) AS given (id uuid, category text, sold bigint)
    ), counted AS (
      UPDATE stock_levels l SET sold = sales.sold FROM sales WHERE l.variant_id = sales.variant_id)
    SELECT category, sum(sold) AS units FROM sales GROUP BY category`);
  addPopularity(tx, gains);
}

function showProgress(text: string): void {
  process.stderr.write(process.stderr.isTTY ? `\r${text}` : `${text}\n`);
}

/** Adds those of the listings that no earlier load has added, and says how many they were. */
export async function addListings(context: Context, listings: Listing[]): Promise<number> {
  const {database} = context;
  const started = performance.now();
  // A new database must note that its titles are current, or the sweep would read all these again.
  await rereadTitles(context);
  const storeIds = await openListingStores(context);
  const waiting = withSeedNames(listings);
  let [done, added] = [0, 0];

  async function addBatch(tx: Transaction, batch: typeof waiting): Promise<void> {
    holdStores(tx, storeIds);
    const claimed = await tx.rows<{name: string}>(sql`
      INSERT INTO dev.seeds SELECT unnest(${batch.map(listing => listing.seed)}::text[])
      ON CONFLICT DO NOTHING RETURNING name`);
    const fresh = new Set(claimed.map(seed => seed.name));
    const products = batch
      .filter(listing => fresh.has(listing.seed))
      .map(listing => productOf(listing, storeIds[added++ % storeIds.length] ?? ''));
    addProducts(tx, products);
    await countPastSales(tx, products);
  }

  async function addWaiting(): Promise<void> {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, BATCH);
      await database.transaction(tx => addBatch(tx, batch));
      done += batch.length;
      if (process.stderr.isTTY || done % (10 * BATCH) === 0) {
        showProgress(`Loading listings: ${done} of ${listings.length}`);
      }
    }
  }

  await Promise.all(Array.from({length: AT_ONCE}, addWaiting));
  await database.run(sql`
    VACUUM (ANALYZE) stores, products, variants, stock_levels, stock_ledger, search_entries, search_words`);
  const seconds = ((performance.now() - started) / SECOND).toFixed(1);
  showProgress(`Added ${added} of ${listings.length} listings in ${seconds} s`);
  process.stderr.write(process.stderr.isTTY ? '\n' : '');
  return added;
}

export async function loadListings(context: Context, file: string): Promise<number> {
  return addListings(context, await readListings(file));
}
