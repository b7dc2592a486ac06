import type {Place} from '../../models/places';
import {type Queries, sql} from '../platform/database';

/** A variant as it can be bought right now. */
export interface Offer {
  variantId: string;
  productId: string;
  title: string;
  label: string;
  imageId: string | null;
  price: number;
  memberPrice: number | null;
  stock: number;
  weightGrams: number;
  returnDays: number;
  onSale: boolean;
  storeId: string;
  storeName: string;
  ownerId: string;
  pickup: Place;
}

const columns = sql`
  v.id AS variant_id, v.product_id, p.title, v.label, p.image_ids[1] AS image_id,
  v.price, v.member_price, l.available AS stock, v.weight_grams, p.return_days,
  NOT v.archived AND p.status = 'active' AND s.status = 'approved' AS on_sale,
  p.store_id, s.name AS store_name, s.owner_id, s.pickup`;

const tables = sql`
  variants v JOIN stock_levels l ON l.variant_id = v.id
  JOIN products p ON p.id = v.product_id JOIN stores s ON s.id = p.store_id`;

export function findOffer(db: Queries, variantId: string): Promise<Offer | undefined> {
  return db.row(sql`SELECT ${columns} FROM ${tables} WHERE v.id = ${variantId}`);
}

// Here and below, a value in a subquery is hidden from the planner, so it plans once and not per call.
export function readOffers(db: Queries, variantIds: string[]): Promise<Offer[]> {
  return db.rows(
    sql`SELECT ${columns} FROM ${tables} WHERE v.id = ANY ((SELECT ${variantIds}::uuid[])::uuid[])`,
  );
}

/** The latest added first. */
export function readOffersInCart(db: Queries, userId: string): Promise<(Offer & {qty: number})[]> {
  return db.rows(sql`
    SELECT ${columns}, c.qty FROM ${tables} JOIN cart_items c ON c.variant_id = v.id
    WHERE c.user_id = (SELECT ${userId}::uuid) ORDER BY c.position DESC`);
}
