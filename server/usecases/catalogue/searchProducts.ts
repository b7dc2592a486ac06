import {z} from 'zod';
import {
  LONGEST_QUERY,
  type Product,
  type ProductPage,
  type ProductQuery,
  type ProductSort,
  productSorts,
} from '../../../models/products';
import {invalidField} from '../../../models/refusals';
import type {Condition} from '../../language/conditions';
import {nameIn} from '../../language/names';
import {isTheThing, matchesAtAll, matchesWholeWords, relevanceTiers} from '../../language/tiers';
import {isTrusted} from '../../language/trust';
import {type Word, wordsOf} from '../../language/words';
import {mapPage, pageFrom, readCursor} from '../../platform/cursors';
import type {Written} from '../../platform/Written';
import {hitsOf, isMet, readFactoriesNamed} from '../../records/searchHits';
import type {Context} from '../context';
import {listProducts} from '../steps/listProducts';
import {correctSpelling} from './correctSpelling';
import {dropFillers} from './dropFillers';
import {namesGoods} from './namesGoods';
import {readTelex} from './readTelex';

type Found = Omit<ProductPage, 'items'> & {items: Written<Product>[]};

const NOTHING: Found = {items: [], nextCursor: null};

/** Its usual products, then its strays. */
const RANKS_IN_A_TIER = 2;

const cursorSchema = z.object({
  sort: z.enum(productSorts),
  // Later pages keep to the first one's correction, whatever has been listed since.
  correctedQuery: z
    .string()
    .max(2 * LONGEST_QUERY)
    .refine(q => wordsOf(q).length > 0)
    .optional(),
  narrowed: z.literal(true).optional(),
  after: z.tuple([z.int32().min(0), z.int().min(0), z.int().min(0)]),
});

/** How a list reads its query, and how far it has come. */
type Reading = Partial<Omit<z.output<typeof cursorSchema>, 'sort'>>;

function tiersFor(words: Word[], sort: ProductSort, {narrowed}: Reading): Condition[] {
  if (words.length === 0) {
    return [];
  }
  if (sort === 'relevance') {
    return relevanceTiers(words);
  }
  return narrowed ? [isTheThing(words)] : [matchesWholeWords(words), matchesAtAll(words)];
}

/** `isStrong` when the page itself shows that the words were not matched by accident. */
async function readPage(
  context: Context,
  asked: ProductQuery,
  reading: Reading,
): Promise<{page: Found; isStrong: boolean}> {
  const {correctedQuery, narrowed, after} = reading;
  const query = {...asked, q: correctedQuery ?? asked.q};
  const {q, category, sort, limit} = query;
  const words = wordsOf(q);
  const name = (sort === 'relevance' || narrowed) && !category ? nameIn(words) : undefined;
  const search = {...query, tiers: tiersFor(words, sort, reading), name, after, take: limit + 1};
  const rows = await listProducts(context, hitsOf(search), query.excerpt);
  // A list by price must not start over, so it takes "mũi" for "mũ" only when there is no "mũ".
  const [firstRank = Infinity] = after ?? rows[0]?.rank ?? [];
  const listed = sort === 'relevance' ? rows : rows.filter(({rank}) => rank[0] === firstRank);
  const ranked = pageFrom(listed, query, ({rank}) => ({...reading, sort, after: rank}));
  const page = mapPage(ranked, ({product}) => product);
  const tiers = rows.map(({rank}) => Math.ceil(rank[0] / RANKS_IN_A_TIER));
  return {
    page: listed.length > 0 ? {...page, correctedQuery, narrowed} : page,
    isStrong: sort === 'relevance' && isTrusted(words, tiers),
  };
}

/** Words that only the filters kept from matching are not misspelled. */
async function findsAnything({database}: Context, query: ProductQuery): Promise<boolean> {
  const {q, category, province, storeId, minPrice, maxPrice} = query;
  const isFiltered = (category ?? province ?? storeId ?? minPrice ?? maxPrice) !== undefined;
  return isFiltered && isMet(database, matchesAtAll(wordsOf(q)));
}

async function readFirstPage(context: Context, query: ProductQuery): Promise<Found> {
  if (query.asTyped) {
    return (await readPage(context, query, {})).page;
  }
  const {database} = context;
  const unlessFactory = async (correction?: string): Promise<string | undefined> =>
    correction && (await readFactoriesNamed(database, query.q)).length === 0
      ? correction
      : undefined;

  const name = await dropFillers(database, query.q);
  const reading = await unlessFactory((await readTelex(database, name ?? query.q)) ?? name);
  const {page, isStrong} = await readPage(context, query, {correctedQuery: reading});
  if (isStrong) {
    return page;
  }
  const q = reading ?? query.q;
  const isFound = page.items.length > 0 || (await findsAnything(context, {...query, q}));
  const correctedQuery = await unlessFactory(await correctSpelling(database, q, isFound));
  const corrected = correctedQuery ? await readPage(context, query, {correctedQuery}) : undefined;
  return corrected?.page.items.length ? corrected.page : page;
}

/** Only the thing itself, unless that is none of these matches or all of them. */
async function narrow(context: Context, query: ProductQuery, all: Found): Promise<Found> {
  const {correctedQuery} = all;
  const words = wordsOf(correctedQuery ?? query.q);
  if (all.items.length === 0 || !(await namesGoods(context.database, words))) {
    return all;
  }
  const {page} = await readPage(context, query, {correctedQuery, narrowed: true});
  const isAll = all.nextCursor === null && page.items.length === all.items.length;
  return page.items.length === 0 || isAll ? all : page;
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
  if (cursor || !q) {
    return (await readPage(context, query, cursor ?? {})).page;
  }
  const page = await readFirstPage(context, query);
  return query.match === 'thing' && query.sort !== 'relevance'
    ? narrow(context, query, page)
    : page;
}
