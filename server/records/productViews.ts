import type {Product, Variant} from '../../models/products';
import {type Queries, type Sql, sql} from '../platform/database';

/** Its `images` are still ids and its `province` a code. */
export type ProductRow = Product;
export type ProductDetailRow = ProductRow & {variants: Variant[]};

const columns = sql`
  p.id, p.store_id AS "storeId", s.name AS "storeName", s.province_code AS province, p.title,
  p.description, p.category, p.image_ids AS images, t.price, t.member_price AS "memberPrice",
  t.stock, t.sold, p.return_days AS "returnDays", p.status,
  rating_of(p.spread) AS rating, p.taken_down_for AS "takenDownFor",
  to_char(p.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt"`;

const totals = sql`
  min(v.price) FILTER (WHERE NOT v.archived) AS price,
  min(v.member_price) FILTER (WHERE NOT v.archived) AS member_price,
  sum(l.available) FILTER (WHERE NOT v.archived) AS stock,
  sum(l.sold) AS sold`;

const itsVariants = sql`
  FROM variants v JOIN stock_levels l ON l.variant_id = v.id WHERE v.product_id = p.id`;

function findDetail(db: Queries, condition: Sql): Promise<ProductDetailRow | undefined> {
  return db.row(sql`
    SELECT ${columns}, t.variants
    FROM products p JOIN stores s ON s.id = p.store_id,
    LATERAL (
      SELECT ${totals},
        json_agg(json_build_object(
          'id', v.id, 'productId', v.product_id, 'label', v.label, 'price', v.price,
          'memberPrice', v.member_price, 'stock', l.available, 'weightGrams', v.weight_grams
        ) ORDER BY v.position) FILTER (WHERE NOT v.archived) AS variants
      ${itsVariants}) t
    WHERE ${condition}`);
}

export function findProductOnSale(db: Queries, id: string): Promise<ProductDetailRow | undefined> {
  return findDetail(db, sql`p.id = ${id} AND p.status = 'active' AND s.status = 'approved'`);
}

export function readProductsOnSale(db: Queries, ids: string[]): Promise<ProductRow[]> {
  return db.rows(sql`
    SELECT ${columns} FROM products p JOIN stores s ON s.id = p.store_id,
    LATERAL (SELECT ${totals} ${itsVariants}) t
    WHERE p.id = ANY (${ids}) AND p.status = 'active' AND s.status = 'approved'`);
}

export function findProductOf(
  db: Queries,
  storeId: string,
  id: string,
): Promise<ProductDetailRow | undefined> {
  return findDetail(db, sql`p.id = ${id} AND p.store_id = ${storeId} AND p.status <> 'archived'`);
}

interface RankedProduct {
  product: ProductRow;
  rank: [tier: number, key: number, position: number];
}

/** The products of a set of `search_hit` rows, in its order, as they are now. */
export async function readProducts(db: Queries, hits: Sql): Promise<RankedProduct[]> {
  // One JSON value is much cheaper for this process to read than some hundred fields.
  const {page} = await db.one<{page: RankedProduct[]}>(sql`
    SELECT array_to_json(ARRAY(
      SELECT ranked FROM ${hits} WITH ORDINALITY AS hit
      JOIN products p ON p.id = hit.product_id JOIN stores s ON s.id = p.store_id,
      LATERAL (SELECT ${totals} ${itsVariants}) t,
      LATERAL (SELECT ${columns}) product,
      LATERAL (SELECT product, ARRAY[hit.tier, hit.key, hit.position] AS rank) ranked
      ORDER BY hit.ordinality)) AS page`);
  return page;
}

export async function countProductsOnSale(db: Queries, storeId: string): Promise<number> {
  const {count} = await db.one<{count: number}>(sql`SELECT tally('on sale', ${storeId}) AS count`);
  return count;
}
