import {idSchema} from '../../models/fields';
import type {Language} from '../../models/language';
import type {Product, Variant} from '../../models/products';
import {empty, type Queries, sql} from '../platform/database';

export type KeyedVariant = Omit<Variant, 'productId' | 'stock'> & {sku: string | null};

/** A product with what its seller's files call it and its variants. */
export interface KeyedProduct extends Pick<
  Product,
  'id' | 'storeId' | 'title' | 'description' | 'category' | 'returnDays' | 'status'
> {
  code: string | null;
  imageIds: string[];
  variants: KeyedVariant[];
}

export interface ProductKeys {
  codes: string[];
  skus: string[];
  /** A name finds no product that has a code, or SKUs, where the one sought has its own. */
  titles: {title: string; hasCode: boolean; hasSku: boolean}[];
}

/**
 * The store's products that have any of these, in any case. An export's code may be a product's id.
 * An import outgrows the tables' statistics, so the cast, `IS TRUE` and `OFFSET 0` leave the
 * planner only the index that fits each look-up.
 */
export async function findProductsByKeys(
  db: Queries,
  storeId: string,
  {codes, skus, titles}: ProductKeys,
): Promise<string[]> {
  const ids = codes.filter(
    code => code.length === storeId.length && idSchema.safeParse(code).success,
  );
  const rows = await db.rows<{id: string}>(sql`
    SELECT id FROM products WHERE id = ANY (${ids}) AND store_id::text = ${storeId}
    UNION SELECT id FROM unnest(${codes}::text[]) AS key, LATERAL (
      SELECT id FROM products
      WHERE store_id = ${storeId} AND lower(code) = lower(key) AND code IS NOT NULL OFFSET 0) p
    UNION SELECT id FROM (
      SELECT DISTINCT * FROM json_to_recordset(${JSON.stringify(titles)})
        AS given (title text, "hasCode" boolean, "hasSku" boolean)) sought, LATERAL (
      SELECT id FROM products p
      WHERE store_id = ${storeId} AND lower(title) = lower(sought.title)
        AND status IN ('draft', 'active') IS TRUE AND NOT ("hasCode" AND code IS NOT NULL)
        AND NOT ("hasSku" AND 0 < (
          SELECT count((SELECT sku FROM skus WHERE variant_id = v.id))
          FROM variants v WHERE product_id = p.id AND NOT archived))
      LIMIT 2) p
    UNION SELECT id FROM unnest(${skus}::text[]) AS key, LATERAL (
      SELECT (SELECT product_id FROM variants WHERE id = variant_id) AS id FROM skus
      WHERE store_id = ${storeId} AND lower(sku) = lower(key) OFFSET 0) k`);
  return rows.map(row => row.id);
}

export function readKeyedProducts(db: Queries, ids: string[]): Promise<KeyedProduct[]> {
  return db.rows(sql`
    SELECT id, store_id, title, description, category, return_days, status, code, image_ids, (
      SELECT json_agg(json_build_object(
        'id', v.id, 'sku', (SELECT sku FROM skus WHERE variant_id = v.id), 'label', label,
        'price', price, 'memberPrice', member_price, 'weightGrams', weight_grams) ORDER BY position)
      FROM variants v WHERE product_id = p.id AND NOT archived) AS variants
    FROM products p WHERE id = ANY (${ids}) AND status <> 'archived'`);
}

export interface CatalogueLine extends Pick<
  KeyedVariant,
  'label' | 'sku' | 'price' | 'memberPrice'
> {
  productId: string;
  code: string;
  title: string;
  /** What is on the shelf. */
  stock: number;
  grams: number;
  category: string | null;
  returnDays: number | null;
  description: string | null;
  imageIds: string[];
}

/** A line for each variant of the next `take` products. Only a product's first has its terms. */
export function readCatalogueLines(
  db: Queries,
  storeId: string,
  language: Language,
  after: string | undefined,
  take: number,
): Promise<CatalogueLine[]> {
  return db.rows(sql`
    SELECT p.id AS product_id, coalesce(p.code, p.id::text) AS code, p.title, v.label, v.price,
      v.member_price, v.weight_grams AS grams, terms.category, terms.return_days, terms.description,
      coalesce(terms.image_ids, '{}') AS image_ids,
      (SELECT sku FROM skus WHERE variant_id = v.id),
      (SELECT available FROM stock_levels WHERE variant_id = v.id) + coalesce(w.units, 0) AS stock
    FROM (
      SELECT * FROM products
      WHERE store_id = ${storeId} AND status <> 'archived' ${after ? sql`AND id > ${after}` : empty}
      ORDER BY id LIMIT ${take}) p
    CROSS JOIN LATERAL (
      SELECT *, row_number() OVER (ORDER BY position) AS place
      FROM variants WHERE product_id = p.id AND NOT archived) v
    LEFT JOIN LATERAL (
      SELECT to_jsonb(c) ->> ${language}::text AS category, p.return_days, p.description, p.image_ids
      FROM categories c WHERE c.id = p.category AND v.place = 1) terms ON true
    LEFT JOIN unshipped_units(${storeId}) w ON w.variant_id = v.id
    ORDER BY p.id, v.place`);
}
