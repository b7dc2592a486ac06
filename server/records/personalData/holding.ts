import {type Sql, sql} from '../../platform/database';

/** What one table holds about a user, and what becomes of it. `not` gives the reason. */
export interface Holding {
  table: string;
  /** Picks the user's rows. It can use the names that `withOwnRows` defines. */
  where: Sql;
  exported: {as: string; without?: string[]} | {not: string};
  erased: 'rows' | {set: Sql} | {not: string};
}

export const me = sql`(TABLE me)`;
export const mine = sql`user_id = ${me}`;
export const keptInBooks = {not: 'The books need it, and it names nobody'};

/** Starts a statement, and names the ids of what is the user's. */
export function withOwnRows(userId: string): Sql {
  return sql`
    WITH me AS (SELECT ${userId}::uuid),
      my_store AS (SELECT id FROM stores WHERE owner_id = ${me}),
      my_products AS (SELECT id FROM products WHERE store_id = (TABLE my_store)),
      my_purchases AS (SELECT id FROM orders WHERE buyer_id = ${me}),
      my_checkouts AS (SELECT checkout_id FROM orders WHERE buyer_id = ${me}),
      my_sales AS (SELECT id FROM orders WHERE store_id = (TABLE my_store)),
      my_orders AS (TABLE my_purchases UNION ALL TABLE my_sales),
      my_returns AS (SELECT id FROM returns WHERE order_id IN (TABLE my_orders)),
      my_reviews AS (SELECT id FROM reviews WHERE buyer_id = ${me}),
      my_counterparts AS (
        SELECT unnest(ARRAY[o.buyer_id, s.owner_id])
        FROM orders o JOIN stores s ON s.id = o.store_id WHERE o.id IN (TABLE my_orders)
        UNION SELECT id FROM users WHERE 'operator' = ANY (roles))`;
}

/** An address with only its province left. */
export function blankPlace(place: Sql): Sql {
  return sql`(${place}) ||
    '{"recipient": "", "phone": "", "line": "", "district": "", "ward": "", "wardCode": ""}'::jsonb`;
}
