import type {Product} from '../../models/products';
import type {VariantTerms} from '../../models/sellerProducts';
import {type Queries, sql, type Transaction} from '../platform/database';

export type ProductRecord = Pick<
  Product,
  'id' | 'storeId' | 'title' | 'description' | 'category' | 'returnDays' | 'status'
> & {
  imageIds: string[];
  /** What the seller's own files call it. Left out, it stays as it is. */
  code?: string | null;
};

type VariantRecord = VariantTerms & {id: string; productId: string; position: number};

const columns = sql`id, store_id, title, description, category, image_ids, return_days, status`;

export function putProducts(tx: Transaction, products: ProductRecord[]): void {
  tx.send(sql`
    INSERT INTO products
      (id, store_id, title, description, category, image_ids, return_days, status, code, created_at)
    SELECT *, ${tx.now}::timestamptz FROM json_to_recordset(${JSON.stringify(products)}) AS given (
      id uuid, "storeId" uuid, title text, description text, category text, "imageIds" uuid[],
      "returnDays" integer, status text, code text)
    ON CONFLICT (id) DO UPDATE
    SET title = excluded.title, description = excluded.description, category = excluded.category,
      image_ids = excluded.image_ids, return_days = excluded.return_days, status = excluded.status,
      code = coalesce(excluded.code, products.code)`);
}

export function putVariants(tx: Transaction, variants: VariantRecord[]): void {
  tx.send(sql`
    INSERT INTO variants (id, product_id, position, label, price, member_price, weight_grams)
    SELECT * FROM json_to_recordset(${JSON.stringify(variants)}) AS given (
      id uuid, "productId" uuid, position integer, label text, price bigint, "memberPrice" bigint,
      "weightGrams" integer)
    ON CONFLICT (id) DO UPDATE
    SET position = excluded.position, label = excluded.label, price = excluded.price,
      member_price = excluded.member_price, weight_grams = excluded.weight_grams`);
}

export function putSkus(
  tx: Transaction,
  storeId: string,
  variants: {id: string; sku: string | null}[],
): void {
  tx.send(sql`
    INSERT INTO skus (variant_id, sku, store_id)
    SELECT *, ${storeId}::uuid
    FROM unnest(${variants.map(({id}) => id)}::uuid[], ${variants.map(({sku}) => sku)}::text[])
      AS given (id, sku)
    WHERE sku IS NOT NULL ON CONFLICT (variant_id) DO UPDATE SET sku = excluded.sku`);
}

export function archiveOtherVariants(tx: Transaction, productId: string, kept: string[]): void {
  tx.send(sql`
    UPDATE variants SET archived = true
    WHERE product_id = ${productId} AND NOT archived AND id <> ALL (${kept})`);
}

/** Every change to a product or its variants takes this lock. */
export function lockProductOf(
  tx: Transaction,
  storeId: string,
  id: string,
): Promise<(ProductRecord & Pick<Product, 'takenDownFor'>) | undefined> {
  return tx.row(sql`
    SELECT ${columns}, taken_down_for
    FROM products WHERE id = ${id} AND store_id = ${storeId} AND status <> 'archived'
    FOR NO KEY UPDATE`);
}

export function lockProducts(tx: Transaction, ids: string[]): void {
  tx.send(sql`SELECT FROM products WHERE id = ANY (${ids}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Gives those that it put on sale. What an operator took down stays down. */
export async function publishDrafts(tx: Transaction, ids: string[]): Promise<string[]> {
  lockProducts(tx, ids);
  const published = await tx.rows<{id: string}>(sql`
    UPDATE products SET status = 'active'
    WHERE id = ANY (${ids}) AND status = 'draft' AND taken_down_for IS NULL RETURNING id`);
  return published.map(row => row.id);
}

export async function findStoreIdOf(db: Queries, id: string): Promise<string> {
  const {storeId} = await db.one<{storeId: string}>(sql`
    SELECT store_id FROM products WHERE id = ${id}`);
  return storeId;
}

/** Leaves it a draft either way. Gives nothing if it is archived or already so. */
export function setTakenDown(
  tx: Transaction,
  id: string,
  reason: string | null,
): Promise<ProductRecord | undefined> {
  return tx.row(sql`
    UPDATE products SET status = 'draft', taken_down_for = ${reason}
    WHERE id = ${id} AND status <> 'archived' AND (taken_down_for IS NULL) = ${reason !== null}
    RETURNING ${columns}`);
}

export function countProductStars(tx: Transaction, id: string, stars: number, by: number): void {
  tx.send(sql`UPDATE products SET spread[${stars}] = spread[${stars}] + ${by} WHERE id = ${id}`);
}

export function findVariant(db: Queries, id: string): Promise<VariantRecord | undefined> {
  return db.row(sql`
    SELECT id, product_id, position, label, price, member_price, weight_grams
    FROM variants WHERE id = ${id} AND NOT archived`);
}
