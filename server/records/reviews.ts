import type {Rating, Review, SellerReviewFilter} from '../../models/reviews';
import {empty, type Queries, type Sql, sql, type Transaction} from '../platform/database';
import {forEachValue} from '../platform/eachValue';
import {newId} from '../platform/ids';
import {newestIdsIn} from '../platform/newestIds';

/** Its `author` is still the whole name and its `photos` are ids. */
export type ReviewRow = Review & {buyerId: string; storeId: string; orderId: string};
export type Reviewed = {productId: string} | {storeId: string};

const reviews = sql`
  SELECT r.id, r.product_id, r.store_id, r.buyer_id, r.order_id, l.title, l.label,
    u.display_name AS author, r.stars, r.text, r.photo_ids AS photos, r.reply, r.replied_at,
    r.shown, r.created_at
  FROM reviews r JOIN order_lines l USING (order_id, variant_id) JOIN users u ON u.id = r.buyer_id`;

export function findReview(db: Queries, id: string): Promise<ReviewRow | undefined> {
  return db.row(sql`${reviews} WHERE r.id = ${id}`);
}

export function lockReview(tx: Transaction, id: string): Promise<ReviewRow | undefined> {
  return tx.row(sql`${reviews} WHERE r.id = ${id} FOR NO KEY UPDATE OF r`);
}

const conditions: Partial<Record<SellerReviewFilter, Sql>> = {
  all: empty,
  photos: sql`AND r.photo_ids <> '{}'`,
  unanswered: sql`AND r.reply IS NULL`,
};

export function readReviews(
  db: Queries,
  of: Reviewed,
  filter: SellerReviewFilter,
  before: string,
  take: number,
): Promise<ReviewRow[]> {
  const table = sql`reviews r`;
  const [key, value] =
    'productId' in of ? [sql`product_id`, of.productId] : [sql`store_id`, of.storeId];
  const condition = conditions[filter];
  const group = condition
    ? {table, key, value, also: sql`AND shown ${condition}`}
    : {table, key: sql`stars`, value: filter, also: sql`AND shown AND ${key} = ${value}`};
  return db.rows(sql`
    ${reviews} WHERE r.id = ANY (${newestIdsIn(group, before, take)}) ORDER BY r.id DESC`);
}

export function findRating(
  db: Queries,
  of: Reviewed,
): Promise<{rating: Rating | null; isPublic: boolean} | undefined> {
  return db.row(
    'productId' in of
      ? sql`
        SELECT rating_of(p.spread) AS rating, p.status = 'active' AND s.status = 'approved' AS is_public
        FROM products p JOIN stores s ON s.id = p.store_id WHERE p.id = ${of.productId}`
      : sql`
        SELECT rating_of(spread) AS rating, status = 'approved' AS is_public
        FROM stores WHERE id = ${of.storeId}`,
  );
}

export function readReviewsBy(
  db: Queries,
  buyerId: string,
  productIds: string[],
): Promise<ReviewRow[]> {
  const own = sql`SELECT id FROM reviews WHERE buyer_id = ${buyerId} AND product_id = wanted::uuid`;
  return db.rows(sql`${reviews} WHERE r.id = ANY (ARRAY(${forEachValue(productIds, own)}))`);
}

export function countUnanswered(db: Queries, storeId: string): Promise<{unanswered: number}> {
  return db.one(sql`SELECT tally('unanswered', ${storeId}) AS unanswered`);
}

/** Gives nothing when the buyer has reviewed the product before. */
export function insertReview(
  tx: Transaction,
  review: Pick<ReviewRow, 'orderId' | 'stars' | 'text' | 'photos'> & {variantId: string},
): Promise<{id: string} | undefined> {
  return tx.row(sql`
    INSERT INTO reviews
      (id, order_id, variant_id, product_id, store_id, buyer_id, stars, text, photo_ids, created_at)
    SELECT ${newId()}, o.id, l.variant_id, l.product_id, o.store_id, o.buyer_id,
      ${review.stars}, ${review.text}, ${review.photos}, ${tx.now}
    FROM orders o JOIN order_lines l ON l.order_id = o.id
    WHERE o.id = ${review.orderId} AND l.variant_id = ${review.variantId}
    ON CONFLICT (buyer_id, product_id) DO NOTHING RETURNING id`);
}

export function updateReview(tx: Transaction, {id, reply, repliedAt, shown}: ReviewRow): void {
  tx.send(sql`
    UPDATE reviews SET reply = ${reply}, replied_at = ${repliedAt}, shown = ${shown} WHERE id = ${id}`);
}
