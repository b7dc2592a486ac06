import {type Queries, sql} from '../platform/database';

// An `item` is a product's position in search_entries.

export interface NeighboursRow {
  item: number;
  items: number[];
  weights: number[];
}

/** True for only one of the servers that ask. */
export async function claimRebuild(db: Queries, now: Date, staleBefore: Date): Promise<boolean> {
  const claimed = await db.run(sql`
    UPDATE neighbours_built SET started_at = ${now} WHERE started_at <= ${staleBefore}`);
  return claimed > 0;
}

/** The next users by id, each with their items, the oldest first. */
export function readHistories(
  db: Queries,
  after: string,
  take: number,
): Promise<{id: string; items: number[]}[]> {
  return db.rows(sql`
    SELECT u.id, to_json(ARRAY(
      SELECT (SELECT position FROM search_entries WHERE product_id = h.product_id)
      FROM history_of(u.id) h ORDER BY age DESC)) AS items
    FROM users u WHERE u.id > ${after} AND NOT u.deleted ORDER BY u.id LIMIT ${take}`);
}

/** Of those items that are on sale. */
export function readAttributes(
  db: Queries,
  items: number[],
): Promise<{item: number; attributes: string[]}[]> {
  return db.rows(sql`
    SELECT position AS item, json_build_array(
      store_id, '#' || category, kind, category || '/' || split_part(name, ' ', 1),
      '^' || array_to_string((string_to_array(name, ' '))[1:3], ' ')) AS attributes
    FROM search_entries WHERE on_sale AND position = ANY (${items})`);
}

export async function saveNeighbours(
  db: Queries,
  rows: NeighboursRow[],
  builtAt: Date,
): Promise<void> {
  await db.run(sql`
    INSERT INTO product_neighbours AS was
    SELECT item, to_json(items), to_json(weights), ${builtAt}::timestamptz
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS given (item bigint, items bigint[], weights real[])
    ORDER BY item
    ON CONFLICT (item) DO UPDATE
    SET items = excluded.items, weights = excluded.weights, built_at = excluded.built_at
    WHERE was.built_at < excluded.built_at`);
}

export async function deleteNeighboursBefore(db: Queries, builtAt: Date): Promise<void> {
  await db.run(sql`DELETE FROM product_neighbours WHERE built_at < ${builtAt}`);
}
