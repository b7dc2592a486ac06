import {LONGEST_QUERY, type ProductQuery, type ProductSort} from '../../models/products';
import type {MyProductsQuery} from '../../models/sellerProducts';
import {allOf, type Condition, has} from '../language/conditions';
import {fold} from '../language/fold';
import type {Name} from '../language/names';
import {empty, type Queries, raw, type Sql, sql} from '../platform/database';

/** Where a product stands in a list. */
export type Rank = [tier: number, key: number, position: number];

interface Search extends Pick<
  ProductQuery,
  'category' | 'province' | 'storeId' | 'minPrice' | 'maxPrice' | 'sort'
> {
  /** None when there are no words to search for. */
  tiers: Condition[];
  /** The words may be the name of a kind of goods, whose usual examples should come first. */
  name?: Name;
  after?: Rank;
  take: number;
}

const SCALES: Record<ProductSort, string> = {
  relevance: 'score',
  newest: 'position',
  priceAsc: 'price',
  priceDesc: 'price',
  bestSelling: 'sold',
};

/** Whether one B-tree holds exactly these products in this order. */
function isShelved({
  tiers,
  sort,
  category,
  province,
  storeId,
  minPrice,
  maxPrice,
}: Search): boolean {
  return (
    tiers.length === 0 &&
    !province &&
    (!storeId || (sort === 'newest' && !category)) &&
    ((minPrice ?? maxPrice) === undefined || SCALES[sort] === 'price')
  );
}

// Values sit in subqueries, where the planner cannot see them, so it plans once and not per call.
function fromShelf({sort, category, storeId, minPrice, maxPrice, after, take}: Search): Sql {
  const key = raw(SCALES[sort]);
  const [order, beyond] = sort === 'priceAsc' ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
  const follows = ([, lastKey, lastPosition]: Rank): Sql =>
    sort === 'newest'
      ? sql`AND position < (SELECT ${lastPosition}::bigint)`
      : sql`AND (${key}, position) ${beyond} ((SELECT ${lastKey}::bigint), ${lastPosition})`;
  return sql`
    SELECT 1 AS tier, ${key} AS key, position, product_id FROM search_entries
    WHERE on_sale ${after ? follows(after) : empty}
      ${category ? sql`AND category = (SELECT ${category}::text)` : empty}
      ${storeId ? sql`AND store_id = (SELECT ${storeId}::uuid)` : empty}
      ${minPrice === undefined ? empty : sql`AND price >= (SELECT ${minPrice}::bigint)`}
      ${maxPrice === undefined ? empty : sql`AND price <= (SELECT ${maxPrice}::bigint)`}
    ORDER BY ${key} ${order}, position ${order} LIMIT (SELECT ${take}::integer)`;
}

function fromTerms({tiers, sort, minPrice, maxPrice, after, take, ...search}: Search): Sql {
  const facets = {province: search.province, store: search.storeId};
  const filters = allOf(
    ...Object.entries(facets).map(([name, value]) => (value ? has(`#${name}${value}`) : '')),
  );
  const [tier, key, position] = after ?? [];
  return sql`
    search_hits(${tiers}::tsquery[], ${filters || null}::tsquery, ${search.category},
      int8range(${minPrice}, ${maxPrice}, '[]'), ${SCALES[sort]}, ${sort === 'priceAsc' ? -1 : 1},
      (${tier}, ${key}, ${position}, NULL)::search_hit, ${take},
      ${search.name?.respelled}, ${search.name?.imitations})`;
}

function hitsIn(query: Sql): Sql {
  return sql`unnest(ARRAY(SELECT hit::search_hit FROM (${query}) hit))`;
}

/** The next products on sale, for `listProducts`. */
export function hitsOf(search: Search): Sql {
  return isShelved(search) ? hitsIn(fromShelf(search)) : fromTerms(search);
}

/** Those of these products that are on sale, for `listProducts`. */
export function hitsAmong(ids: string[]): Sql {
  return hitsIn(sql`
    SELECT 1, 0::bigint, position, product_id FROM search_entries
    WHERE product_id = ANY ((SELECT ${ids}::uuid[])::uuid[]) AND on_sale`);
}

/** Typical titles on sale, from the best tiers. The cost does not grow with how many match. */
export async function readExampleTitles(
  db: Queries,
  tiers: Condition[],
  take: number,
): Promise<string[]> {
  const rows = await db.rows<{title: string}>(sql`
    SELECT (SELECT title FROM products WHERE id = hit.product_id)
    FROM search_examples(${tiers}::tsquery[], ${take}) AS hit`);
  return rows.map(({title}) => title);
}

/** The approved stores whose name has all of these words, the last perhaps unfinished. */
export async function readFactoriesNamed(
  db: Queries,
  typed: string,
): Promise<{id: string; name: string; logoId: string | null; provinceCode: string}[]> {
  const words = fold(typed);
  const wanted = `${words.split(' ').map(has).join('&')}:*`;
  return words.length < 2 || words.length > LONGEST_QUERY
    ? []
    : db.rows(sql`
      SELECT id, name, logo_id, province_code FROM stores
      WHERE status = 'approved'
        AND array_to_tsvector(array_remove(string_to_array(folded_name, ' '), '')) @@ ${wanted}::tsquery
      ORDER BY strpos(folded_name, ${words}) = 0, length(folded_name), id LIMIT 3`);
}

/** A store's own products, drafts too, by descending id, for `listProducts`. */
export function hitsInStore(
  storeId: string,
  {status, condition}: Pick<MyProductsQuery, 'status'> & {condition?: Condition},
  before: string,
  take: number,
): Sql {
  // Written out, so that a prepared plan can use the index of drafts.
  const hasStatus = status === 'draft' ? sql`AND status = 'draft'` : sql`AND status = ${status}`;
  const listed = sql`status <> 'archived' AND id < ${before} ${status ? hasStatus : empty}`;
  return hitsIn(
    condition
      ? sql`
        SELECT 1, 0::bigint, 0::bigint, met.id FROM (
          SELECT unnest(search_in_store(${storeId}, ${condition})) AS id ORDER BY 1 DESC) met,
          LATERAL (SELECT FROM products WHERE id = met.id AND ${listed} OFFSET 0) p
        ORDER BY met.id DESC LIMIT ${take}`
      : sql`
        SELECT 1, 0::bigint, 0::bigint, id FROM products WHERE store_id = ${storeId} AND ${listed}
        ORDER BY id DESC LIMIT ${take}`,
  );
}

export async function isMet(db: Queries, condition: Condition): Promise<boolean> {
  const {met} = await db.one<{met: boolean}>(sql`SELECT search_finds(${condition}) AS met`);
  return met;
}

/** How many products on sale meet each condition, counted up to 100. */
export async function readCounts(db: Queries, conditions: Condition[]): Promise<number[]> {
  const rows = await db.rows<{count: number}>(sql`
    SELECT count FROM search_counts(${conditions}::tsquery[]) ORDER BY place`);
  return rows.map(({count}) => count);
}

export interface Met<Candidate> {
  candidate: Candidate;
  title: string;
  count: number;
}

/** The candidates whose condition some product on sale meets, the most often met first. */
export async function readMet<Candidate>(
  db: Queries,
  candidates: Candidate[],
  conditionOf: (candidate: Candidate) => Condition,
): Promise<Met<Candidate>[]> {
  if (candidates.length === 0) {
    return [];
  }
  const met = await db.rows<{place: number; title: string; count: number}>(sql`
    SELECT place, count, (SELECT title FROM products WHERE id = example) AS title
    FROM search_counts(${candidates.map(conditionOf)}::tsquery[])
    WHERE count > 0 ORDER BY count DESC, place`);
  return met.map(({place, ...found}) => ({
    candidate: candidates[place - 1] as Candidate,
    ...found,
  }));
}
