import type {Overview, Takings} from '../../models/overview';
import {startOfVietnamDay, vietnamDay} from '../../models/time';
import {type Queries, sql} from '../platform/database';

const BEST_SELLERS = 5;

/** Every day from `first` to `last`, those without a sale too. */
export function readDays(
  db: Queries,
  storeId: string,
  first: string,
  last: string,
): Promise<Overview['days']> {
  return db.rows(sql`
    SELECT ${first}::date + n AS day, coalesce(orders, 0) AS orders,
      coalesce(revenue, 0) AS revenue_vnd
    FROM generate_series(0, ${last}::date - ${first}::date) n
    LEFT JOIN sales_by_day ON store_id = ${storeId} AND day = ${first}::date + n ORDER BY n`);
}

export function readTakings(
  db: Queries,
  storeId: string,
  firstDay: string,
  until: Date,
): Promise<Takings> {
  return db.one(sql`
    SELECT coalesce(sum(orders), 0) AS orders, coalesce(sum(revenue), 0) AS revenue_vnd FROM (
      SELECT orders, revenue FROM sales_by_day
      WHERE store_id = ${storeId} AND day >= ${firstDay} AND day < ${vietnamDay(until)}
      UNION ALL SELECT orders, revenue FROM sales
      WHERE store_id = ${storeId} AND at BETWEEN ${startOfVietnamDay(until)} AND ${until}) parts`);
}

/** By revenue. Each `image` is still an id. */
export function readBestSellers(
  db: Queries,
  storeId: string,
  firstDay: string,
): Promise<Overview['bestSellers']> {
  return db.rows(sql`
    SELECT p.id, p.title, p.image_ids[1] AS image, p.status = 'archived' AS archived, units, revenue_vnd
    FROM (
      SELECT product_id, sum(units) AS units, sum(revenue) AS revenue_vnd FROM sales_by_product
      WHERE store_id = ${storeId} AND day >= ${firstDay} AND units > 0
      GROUP BY product_id ORDER BY revenue_vnd DESC, product_id LIMIT ${BEST_SELLERS}) best
    JOIN products p ON p.id = product_id ORDER BY revenue_vnd DESC, p.id`);
}

type StoreState = Pick<Overview, 'repeatBuyers' | 'oldestToAccept' | 'hasProducts'> &
  Pick<Overview['tasks'], 'toAccept' | 'toHandOver'> & {percent: number};

export function readStoreState(db: Queries, storeId: string, since: Date): Promise<StoreState> {
  return db.one(sql`
    SELECT count(*) AS to_accept, min(created_at) AS oldest_to_accept,
      (SELECT count(*) FROM orders
       WHERE store_id = ${storeId} AND status = 'confirmed' AND handed_over_at IS NULL) AS to_hand_over,
      (SELECT count(*) FROM customers
       WHERE store_id = ${storeId} AND orders > 1 AND last_at >= ${since}) AS repeat_buyers,
      EXISTS (
        SELECT FROM products WHERE store_id = ${storeId} AND status <> 'archived') AS has_products,
      (SELECT comparison_percent FROM stores WHERE id = ${storeId}) AS percent
    FROM orders WHERE store_id = ${storeId} AND status = 'pending' AND is_sale`);
}
