import type {Product, Variant} from '../../models/products';
import {type Queries, type Sql, sql} from '../platform/database';

/** Its `images` are still ids and its `province` a code. */
export type ProductRow = Product;
type ProductDetailRow = ProductRow & {variants: Variant[]};

const text = sql`
  p.id, p.store_id AS "storeId", s.name AS "storeName", s.province_code AS province, p.title,
  p.description, p.category, p.image_ids AS images, p.return_days AS "returnDays", p.status,
  rating_of(p.spread) AS rating, p.taken_down_for AS "takenDownFor",
  to_char(p.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt"`;

const columns = sql`${text}, t.price, t.member_price AS "memberPrice", t.stock, t.sold`;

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

/** PostgreSQL's own stamps, which change with every write to the product's row or its store's. */
const version = sql`p.xmin::text || ' ' || s.xmin::text`;

export type Figures = Pick<Product, 'price' | 'memberPrice' | 'stock' | 'sold'>;

export interface Hit {
  id: string;
  version: string;
  figures: Figures;
  rank: [tier: number, key: number, position: number];
}

type HitRow = [
  id: string,
  version: string,
  price: number,
  memberPrice: number | null,
  stock: number,
  sold: number,
  ...rank: Hit['rank'],
];

/** For a set of `search_hit` rows, in its order. */
export async function readHits(db: Queries, hits: Sql): Promise<Hit[]> {
  // One value is much cheaper for this process to read than some hundred fields.
  const {page} = await db.one<{page: HitRow[]}>(sql`
    SELECT array_to_json(ARRAY(
      SELECT json_build_array(p.id, ${version}, t.price, t.member_price, t.stock, t.sold,
        hit.tier, hit.key, hit.position)
      FROM ${hits} WITH ORDINALITY AS hit
      JOIN products p ON p.id = hit.product_id JOIN stores s ON s.id = p.store_id,
      LATERAL (SELECT ${totals} ${itsVariants}) t
      ORDER BY hit.ordinality)) AS page`);
  return page.map(([id, stamp, price, memberPrice, stock, sold, tier, key, position]) => ({
    id,
    version: stamp,
    figures: {price, memberPrice, stock, sold},
    rank: [tier, key, position],
  }));
}

export async function describeProducts(
  db: Queries,
  ids: string[],
): Promise<{version: string; product: Omit<ProductRow, keyof Figures>}[]> {
  return ids.length === 0
    ? []
    : db.rows(sql`
      SELECT ${version} AS version, to_json(product) AS product
      FROM products p JOIN stores s ON s.id = p.store_id, LATERAL (SELECT ${text}) product
      WHERE p.id = ANY ((SELECT ${ids}::uuid[])::uuid[])`);
}

export async function countProductsOnSale(db: Queries, storeId: string): Promise<number> {
  const {count} = await db.one<{count: number}>(sql`SELECT tally('on sale', ${storeId}) AS count`);
  return count;
}
