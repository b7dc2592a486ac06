import {type Queries, sql} from '../platform/database';

/** A store that was approved and later suspended still counts: its operator has been through this. */
export function readFirsts(db: Queries): Promise<{firstStore: boolean; firstProduct: boolean}> {
  return db.one(sql`
    SELECT EXISTS (SELECT FROM stores WHERE verified_at IS NOT NULL) AS first_store,
      EXISTS (
        SELECT FROM products p JOIN stores s ON s.id = p.store_id
        WHERE p.status = 'active' AND s.verified_at IS NOT NULL
      ) AS first_product`);
}
