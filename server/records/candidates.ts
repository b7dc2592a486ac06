import type {Act} from '../../models/suggestions';
import {type Queries, raw, type Sql, sql} from '../platform/database';

/** A product that others are suggested from: its row of the model, if any, and its lookalikes. */
export interface Source {
  item: number;
  items: number[];
  weights: number[];
  category: string;
  name: string;
  price: number;
  /** Those of its category whose names share the longest start with its own, and at least a word. */
  namesakes: [item: number, name: string, price: number, sold: number][];
  /** The best sellers first, as is `sameCategory`. */
  sameKind: number[];
  sameCategory: number[];
}

export interface Candidate {
  item: number;
  id: string;
  storeId: string;
}

const REACH_FOR_ONE = 60;
const REACH_ELSEWHERE = 3;
const REACH_IN_HISTORY = 8;

const candidate = sql`e.position AS item, e.product_id AS id, e.store_id AS "storeId"`;
const buyable = sql`e.on_sale AND e.in_stock`;

function bestSellers(condition: Sql): Sql {
  return sql`to_json(ARRAY(
    SELECT position FROM search_entries
    WHERE on_sale AND in_stock AND category = e.category AND ${condition}
    ORDER BY sold DESC, position DESC LIMIT 16))`;
}

/** Up to `reach` on each side of `e` in the order of names, so the work is the same in any catalogue. */
function namesakes(condition: Sql, reach: number): Sql {
  const shelf = sql`
    SELECT json_build_array(position, name, price, sold) FROM search_entries
    WHERE on_sale AND in_stock AND ${condition} AND e.name <> ''`;
  // A space ends the first word, and `!` is the character after it.
  const firstWord = sql`split_part(e.name, ' ', 1)`;
  // With a parameter here, PostgreSQL would plan the statement again for each request.
  const limit = raw(`LIMIT ${reach}`);
  return sql`to_json(ARRAY(
    (${shelf} AND (name, position) < (e.name, e.position) AND name >= ${firstWord} || ' '
      ORDER BY name DESC, position DESC ${limit})
    UNION ALL
    (${shelf} AND (name, position) > (e.name, e.position) AND name < ${firstWord} || '!'
      ORDER BY name, position ${limit})))`;
}

/** The columns of a `Source` for the entry `e` and its row `n`. Lookalikes are read if `wanted`. */
function source(wanted: Sql, reach: number): Sql {
  return sql`
    e.position AS item, e.category, e.name, e.price,
    ${namesakes(sql`category = e.category AND ${wanted}`, reach)} AS namesakes,
    coalesce(n.items, '[]') AS items, coalesce(n.weights, '[]') AS weights,
    ${bestSellers(sql`kind = e.kind AND ${wanted}`)} AS same_kind,
    ${bestSellers(wanted)} AS same_category`;
}

export function findSource(db: Queries, productId: string): Promise<Source | undefined> {
  return db.row(sql`
    SELECT ${source(sql`true`, REACH_FOR_ONE)} FROM search_entries e
    LEFT JOIN product_neighbours n ON n.item = e.position
    WHERE product_id = ${productId} AND on_sale`);
}

export async function readNamesakesElsewhere(
  db: Queries,
  {item}: Source,
): Promise<Source['namesakes']> {
  const shelves = await db.rows<Pick<Source, 'namesakes'>>(sql`
    SELECT ${namesakes(sql`category = c.id`, REACH_ELSEWHERE)} AS namesakes
    FROM search_entries e, categories c
    WHERE e.on_sale AND e.position = ${item} AND c.id <> e.category`);
  return shelves.flatMap(shelf => shelf.namesakes);
}

/** A user's history, the latest first. Only the `recent` ones come with their lists. */
export function readSources(
  db: Queries,
  userId: string,
  recent: number,
): Promise<(Source & {act: Act; title: string})[]> {
  return db.rows(sql`
    SELECT h.act, (SELECT title FROM products WHERE id = h.product_id),
      ${source(sql`h.age <= ${recent}`, REACH_IN_HISTORY)}
    FROM (SELECT ${userId}::uuid AS id OFFSET 0) me, history_of(me.id) h
    JOIN search_entries e USING (product_id)
    LEFT JOIN LATERAL (
      SELECT * FROM product_neighbours WHERE item = e.position AND h.age <= ${recent} LIMIT 1
    ) n ON true
    ORDER BY h.age`);
}

function offeredTo(userId: string): Sql {
  return sql`${buyable}
    AND e.store_id IS DISTINCT FROM (SELECT id FROM stores WHERE owner_id = ${userId})`;
}

function among(items: number[], condition: Sql): Sql {
  return sql`
    SELECT ${candidate} FROM search_entries e
    WHERE position = ANY ((SELECT ${items}::bigint[])::bigint[]) AND ${condition}`;
}

interface FactoryDraw {
  since: Date;
  categories: string[];
  draw: string;
}

/**
 * One product each from a few factories approved since then, those in `categories` first. Which
 * factories they are depends on `draw`, so that all of them are shown to somebody.
 */
function fromNewFactories(userId: string, {since, categories, draw}: FactoryDraw): Sql {
  return sql`
    SELECT best.item, best.id, best."storeId" FROM (
      SELECT id, md5(id || ${draw}::text) AS lot FROM stores
      WHERE status = 'approved' AND verified_at > (SELECT ${since}::timestamptz)
      ORDER BY lot LIMIT 12
    ) s, LATERAL (
      SELECT * FROM (
        SELECT ${candidate}, e.category = ANY (${categories}) AS fits FROM search_entries e
        WHERE e.store_id = s.id AND ${offeredTo(userId)} ORDER BY position DESC LIMIT 20) latest
      ORDER BY fits DESC, item DESC LIMIT 1
    ) best
    ORDER BY fits DESC, lot`;
}

function listOf(rows: Sql): Sql {
  return sql`array_to_json(ARRAY(SELECT listed FROM (${rows}) listed))`;
}

export function readBuyable(db: Queries, items: number[]): Promise<Candidate[]> {
  return db.rows(among(items, buyable));
}

export function readInCategory(
  db: Queries,
  items: number[],
  category: string,
): Promise<Candidate[]> {
  // An equality would tempt the planner to read the whole category.
  return db.rows(among(items, sql`${buyable} AND e.category IS NOT DISTINCT FROM ${category}`));
}

/** What this user can buy: of these items, and from new factories. */
export function readCandidates(
  db: Queries,
  userId: string,
  items: number[],
  factories: FactoryDraw,
): Promise<Record<'offered' | 'fromNewFactories', Candidate[]>> {
  return db.one(sql`
    SELECT ${listOf(among(items, offeredTo(userId)))} AS offered,
      ${listOf(fromNewFactories(userId, factories))} AS from_new_factories`);
}

export function readNewest(db: Queries, userId: string): Promise<Candidate[]> {
  return db.rows(sql`
    SELECT ${candidate} FROM search_entries e WHERE ${offeredTo(userId)}
    ORDER BY position DESC LIMIT 60`);
}
