import {z} from 'zod';
import {
  type Product,
  type ProductPage,
  type ProductQuery,
  productSorts,
} from '../../../models/products';
import {invalidField} from '../../../models/refusals';
import type {Condition} from '../../language/conditions';
import {nameIn} from '../../language/names';
import {matchesAtAll, matchesWholeWords, relevanceTiers} from '../../language/tiers';
import {wordsOf} from '../../language/words';
import {mapPage, pageFrom, readCursor} from '../../platform/cursors';
import type {Written} from '../../platform/Written';
import {hitsOf, isMet, type Rank, readFactoriesNamed} from '../../records/searchHits';
import type {Context} from '../context';
import {listProducts} from '../steps/listProducts';
import {correctSpelling} from './correctSpelling';

type Found = Omit<ProductPage, 'items'> & {items: Written<Product>[]};

const NOTHING: Found = {items: [], nextCursor: null};

const cursorSchema = z.object({
  sort: z.enum(productSorts),
  corrected: z.boolean(),
  after: z.tuple([z.int32().min(0), z.int().min(0), z.int().min(0)]),
});

function tiersFor({q, sort}: ProductQuery): Condition[] {
  const words = wordsOf(q);
  if (words.length === 0) {
    return [];
  }
  return sort === 'relevance'
    ? relevanceTiers(words)
    : [matchesWholeWords(words), matchesAtAll(words)];
}

async function readPage(
  context: Context,
  query: ProductQuery,
  corrected: boolean,
  after?: Rank,
): Promise<Found> {
  const {q, category, sort, limit} = query;
  const name = sort === 'relevance' && !category ? nameIn(wordsOf(q)) : undefined;
  const hits = hitsOf({...query, tiers: tiersFor(query), name, after, take: limit + 1});
  const rows = await listProducts(context, hits, query.excerpt);
  // A list by price must not start over, so it takes "mũi" for "mũ" only when there is no "mũ".
  const [firstTier] = after ?? rows[0]?.rank ?? [];
  const listed = sort === 'relevance' ? rows : rows.filter(({rank}) => rank[0] === firstTier);
  const page = pageFrom(listed, query, ({rank}) => ({sort, corrected, after: rank}));
  return mapPage(page, ({product}) => product);
}

async function readCorrectedPage(
  context: Context,
  query: ProductQuery,
  after?: Rank,
): Promise<Found> {
  const q = await correctSpelling(context.database, query.q);
  const page = q ? await readPage(context, {...query, q}, true, after) : NOTHING;
  return page.items.length > 0 ? {...page, correctedQuery: q} : NOTHING;
}

/** A factory's name is not misspelled, nor are words that only the filters kept from matching. */
async function isMeantAsTyped({database}: Context, query: ProductQuery): Promise<boolean> {
  const {q, category, province, storeId, minPrice, maxPrice} = query;
  const isFiltered = (category ?? province ?? storeId ?? minPrice ?? maxPrice) !== undefined;
  return (
    (isFiltered && (await isMet(database, matchesAtAll(wordsOf(q))))) ||
    (await readFactoriesNamed(database, q)).length > 0
  );
}

export async function searchProducts(context: Context, asked: ProductQuery): Promise<Found> {
  const query: ProductQuery =
    !asked.q && asked.sort === 'relevance' ? {...asked, sort: 'newest'} : asked;
  const cursor = readCursor(query, cursorSchema);
  if (cursor && cursor.sort !== query.sort) {
    throw invalidField('cursor', 'invalid');
  }
  const {q, minPrice = 0, maxPrice = Infinity} = query;
  if ((q && wordsOf(q).length === 0) || minPrice > maxPrice) {
    return NOTHING;
  }
  if (cursor?.corrected) {
    return readCorrectedPage(context, query, cursor.after);
  }
  const page = await readPage(context, query, false, cursor?.after);
  const stands = page.items.length > 0 || cursor || !q;
  return stands || (await isMeantAsTyped(context, query))
    ? page
    : readCorrectedPage(context, query);
}
