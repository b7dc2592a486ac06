import type {Act} from '../../models/suggestions';
import {type Queries, raw, type Sql, sql} from '../platform/database';

export type Namesake = [item: number, name: string, price: number, sold: number];

/** A product that others are suggested from: its row of the model, if any, and its lookalikes. */
export interface Source {
  item: number;
  items: number[];
  weights: number[];
  storeId: string;
  category: string;
  title: string;
  name: string;
  price: number;
  /** Those of its category whose names share the longest start with its own, and at least a word. */
  namesakes: Namesake[];
  /** The best sellers first, as is `sameCategory`. */
  sameKind: number[];
  sameCategory: number[];
}

export interface Candidate {
  item: number;
  id: string;
  storeId: string;
}

export interface Titled extends Candidate {
  title: string;
}

export interface Offered extends Titled {
  category: string;
  sold: number;
}

/** How many names are read on each side: in a product's category, and on a `Shelf`. */
export const REACH = {
  forOne: {own: 60, shelf: 40},
  inHistory: {own: 8, shelf: 6},
};

const candidate = sql`e.position AS item, e.product_id AS id, e.store_id AS "storeId"`;
const buyable = sql`e.on_sale AND e.in_stock`;
const title = sql`(SELECT title FROM products WHERE id = e.product_id)`;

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

/** The columns of a `Source` for the entry `e` and its row `n`. Its lists are read if wanted. */
function source(wanted: Sql, wantsCategory: Sql, reach: number): Sql {
  return sql`
    e.position AS item, e.store_id, e.category, e.name, e.price, ${title},
    ${namesakes(sql`category = e.category AND ${wanted}`, reach)} AS namesakes,
    coalesce(n.items, '[]') AS items, coalesce(n.weights, '[]') AS weights,
    ${bestSellers(sql`kind = e.kind AND ${wanted}`)} AS same_kind,
    ${bestSellers(wantsCategory)} AS same_category`;
}

export function findSource(db: Queries, productId: string): Promise<Source | undefined> {
  return db.row(sql`
    SELECT ${source(sql`true`, sql`true`, REACH.forOne.own)} FROM search_entries e
    LEFT JOIN product_neighbours n ON n.item = e.position
    WHERE product_id = ${productId} AND on_sale`);
}

/** A place among names: in a product's category, or else in each other one with a name that `starts` so. */
export interface Shelf {
  item: number;
  category: string;
  name: string;
  /** Whole words, so it ends in a space. */
  starts?: string;
}

/** The namesakes on each of these shelves, in their order. */
export async function readShelves(
  db: Queries,
  shelves: Shelf[],
  reach: number,
): Promise<Namesake[][]> {
  if (shelves.length === 0) {
    return [];
  }
  const found = await db.rows<{place: number; namesakes: Namesake[]}>(sql`
    SELECT e.place, ${namesakes(sql`category = c.id`, reach)} AS namesakes
    FROM ROWS FROM (json_to_recordset((SELECT ${JSON.stringify(shelves)}::json))
      AS (item bigint, category text, name text, starts text))
      WITH ORDINALITY AS e (position, category, name, starts, place),
    LATERAL (
      SELECT e.category AS id WHERE e.starts IS NULL
      UNION ALL
      SELECT id FROM categories other WHERE e.starts IS NOT NULL AND id <> e.category AND (
        SELECT true FROM search_entries
        WHERE on_sale AND in_stock AND category = other.id
          AND name >= e.starts AND name < rtrim(e.starts) || '!' ORDER BY name LIMIT 1)
    ) c`);
  return shelves.map((_, at) => found.flatMap(row => (row.place === at + 1 ? row.namesakes : [])));
}

/**
 * A user's history, the latest first. Only the `recent` ones come with lookalikes, and
 * only the latest six with their category's best sellers, which are filler.
 */
export function readSources(
  db: Queries,
  userId: string,
  recent: number,
): Promise<(Source & {act: Act})[]> {
  return db.rows(sql`
    SELECT h.act, ${source(sql`h.age <= ${recent}`, sql`h.age <= 6`, REACH.inHistory.own)}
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
    SELECT ${candidate}, e.category, e.sold, ${title} FROM search_entries e
    WHERE position = ANY ((SELECT ${items}::bigint[])::bigint[]) AND ${condition}`;
}

interface FactoryDraw {
  since: Date;
  categories: string[];
  draw: string;
}

/**
 * Three products each from a few factories approved since then, those in `categories` first. Which
 * factories they are depends on `draw`, so that all of them are shown to somebody.
 */
function fromNewFactories(userId: string, {since, categories, draw}: FactoryDraw): Sql {
  return sql`
    SELECT ${candidate}, ${title} FROM (
      SELECT id, md5(id || ${draw}::text) AS lot FROM stores
      WHERE status = 'approved' AND verified_at > (SELECT ${since}::timestamptz)
      ORDER BY lot LIMIT 12
    ) s, LATERAL (
      SELECT * FROM (
        SELECT position, product_id, store_id, category = ANY (${categories}) AS fits
        FROM search_entries e
        WHERE e.store_id = s.id AND ${offeredTo(userId)} ORDER BY position DESC LIMIT 20) latest
      ORDER BY fits DESC, position DESC LIMIT 3
    ) e
    ORDER BY fits DESC, lot, position DESC`;
}

function listOf(rows: Sql): Sql {
  return sql`array_to_json(ARRAY(SELECT listed FROM (${rows}) listed))`;
}

export function readBuyable(db: Queries, items: number[]): Promise<Offered[]> {
  return db.rows(among(items, buyable));
}

/** What this user can buy: of these items, and from new factories. */
export function readCandidates(
  db: Queries,
  userId: string,
  items: number[],
  factories: FactoryDraw,
): Promise<{offered: Offered[]; fromNewFactories: Titled[]}> {
  return db.one(sql`
    SELECT ${listOf(among(items, offeredTo(userId)))} AS offered,
      ${listOf(fromNewFactories(userId, factories))} AS from_new_factories`);
}

export function readNewest(db: Queries, userId: string): Promise<Titled[]> {
  return db.rows(sql`
    SELECT ${candidate}, ${title} FROM search_entries e WHERE ${offeredTo(userId)}
    ORDER BY position DESC LIMIT 60`);
}
