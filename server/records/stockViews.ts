import type {StockItem, StockMove} from '../../models/stock';
import type {Condition} from '../language/conditions';
import {empty, type Queries, type Sql, sql} from '../platform/database';
import {newestIdsIn} from '../platform/newestIds';

type StockRow = Omit<StockItem, 'image'> & {imageId: string | null};

function itemsOf(storeId: string): Sql {
  return sql`
    WITH waiting AS MATERIALIZED (SELECT * FROM unshipped_units(${storeId}))
    SELECT v.id, v.product_id, p.title, v.label, k.sku, p.image_ids[1] AS image_id,
      l.available AS stock,
      coalesce((SELECT units FROM waiting WHERE variant_id = v.id), 0) AS unshipped
    FROM products p JOIN variants v ON v.product_id = p.id AND NOT v.archived
    JOIN stock_levels l ON l.variant_id = v.id LEFT JOIN skus k ON k.variant_id = v.id
    WHERE p.store_id = ${storeId} AND p.status <> 'archived'`;
}

/** Variants on sale that are low or sold out. */
export async function countLowStock(db: Queries, storeId: string): Promise<number> {
  const {count} = await db.one<{count: number}>(sql`
    SELECT count(*) FROM low_stock WHERE store_id = ${storeId}`);
  return count;
}

interface StockSearch {
  /** Empty when nothing is sought. */
  sku: string;
  condition: Condition | null;
}

/** For a row with this product and variant. */
function meeting(storeId: string, {sku, condition}: StockSearch, product: Sql, variant: Sql): Sql {
  const bySku = sql`
    SELECT variant_id FROM skus WHERE store_id = ${storeId} AND lower(sku) = lower(${sku})`;
  const matches = sql`
    AND ${product} = ANY (ARRAY(
      SELECT unnest(search_in_store(${storeId}, ${condition}))
      UNION SELECT product_id FROM variants WHERE id IN (${bySku})))
    AND (${variant} IN (${bySku})
      OR (SELECT terms @@ ${condition}::tsquery FROM search_entries WHERE product_id = ${product}))`;
  return sku ? matches : empty;
}

export function readLowStockItems(
  db: Queries,
  storeId: string,
  search: StockSearch,
  skip: number,
  take: number,
): Promise<StockRow[]> {
  return db.rows(sql`
    ${itemsOf(storeId)} AND v.id = ANY (ARRAY(
      SELECT variant_id FROM low_stock low
      WHERE store_id = ${storeId} ${meeting(storeId, search, sql`low.product_id`, sql`low.variant_id`)}
      ORDER BY available, product_id DESC, position OFFSET ${skip} LIMIT ${take}))
    ORDER BY l.available, p.id DESC, v.position`);
}

/** Those that follow the variant `last`, or the first if there is no such variant. */
export function readStockItems(
  db: Queries,
  storeId: string,
  search: StockSearch,
  last: string,
  take: number,
): Promise<StockRow[]> {
  const itsProduct = sql`coalesce((SELECT product_id FROM variants WHERE id = ${last}), ${last})`;
  const own = {
    table: sql`products`,
    key: sql`store_id`,
    value: storeId,
    also: sql`AND status <> 'archived'`,
  };
  // Each product has a variant, so a page needs no more products than it has rows.
  const among = search.sku
    ? meeting(storeId, search, sql`p.id`, sql`v.id`)
    : sql`AND p.id = ANY (${newestIdsIn(own, itsProduct, take)} || ${itsProduct})`;
  return db.rows(sql`
    ${itemsOf(storeId)} ${among} AND p.id <= ${itsProduct}
      AND (p.id < ${itsProduct} OR v.position > (SELECT position FROM variants WHERE id = ${last}))
    ORDER BY p.id DESC, v.position LIMIT ${take}`);
}

export function findStockItem(
  db: Queries,
  storeId: string,
  id: string,
): Promise<StockRow | undefined> {
  return db.row(sql`${itemsOf(storeId)} AND v.id = ${id}`);
}

export async function readUnshipped(db: Queries, storeId: string): Promise<Map<string, number>> {
  const rows = await db.rows<{variantId: string; units: number}>(sql`
    SELECT * FROM unshipped_units(${storeId})`);
  return new Map(rows.map(({variantId, units}) => [variantId, units]));
}

/** Balances are counted back from the present level, so the first page reads only its own rows. */
export function readStockMoves(
  db: Queries,
  variantId: string,
  before: number,
  take: number,
): Promise<StockMove[]> {
  return db.rows(sql`
    SELECT position::text AS id, change, reason, order_id, at,
      (SELECT code FROM orders WHERE id = order_id) AS order_code,
      (SELECT available FROM stock_levels WHERE variant_id = ${variantId}) - since + change
        AS stock_after
    FROM (
      SELECT *, sum(change) OVER (ORDER BY position DESC) AS since
      FROM stock_ledger WHERE variant_id = ${variantId}) moves
    WHERE position < ${before} ORDER BY position DESC LIMIT ${take}`);
}
