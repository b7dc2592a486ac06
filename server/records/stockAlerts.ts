import {LOW_STOCK_BELOW} from '../../models/stock';
import {sql, type Transaction} from '../platform/database';

/** How many of a seller's variants have just run low, and the lowest of them. */
export interface StockAlert {
  ownerId: string;
  count: number;
  variantId: string;
  goods: string;
  stock: number;
}

/**
 * Variants that recent sales left low or sold out. Each is given once, and again only after its
 * stock has been above that mark. A sale is dated before it commits, so this looks a little back.
 */
export async function claimStockAlerts(tx: Transaction): Promise<StockAlert[]> {
  const {since} = await tx.one<{since: string}>(sql`
    SELECT until - interval '2 minutes' AS since FROM stock_watched FOR UPDATE`);
  tx.send(sql`UPDATE stock_watched SET until = ${tx.now}`);
  return tx.rows(sql`
    WITH low AS (
      SELECT l.variant_id, l.available AS stock, p.store_id,
        concat_ws(' · ', p.title, nullif(v.label, '')) AS goods
      FROM stock_levels l JOIN variants v ON v.id = l.variant_id
      JOIN products p ON p.id = v.product_id LEFT JOIN stock_alerts told USING (variant_id)
      WHERE l.variant_id = ANY (ARRAY(
          SELECT DISTINCT variant_id FROM stock_ledger WHERE at >= ${since} AND reason = 'reserved'))
        AND l.available < ${LOW_STOCK_BELOW} AND NOT v.archived AND p.status = 'active'
        AND (told.stock IS NULL OR told.stock + (
          SELECT greatest(max(risen), 0) FROM (
            SELECT sum(change) OVER (ORDER BY position) AS risen FROM stock_ledger
            WHERE variant_id = l.variant_id AND position > told.position) moves
        ) >= CASE l.available WHEN 0 THEN 1 ELSE ${LOW_STOCK_BELOW} END)
    ), noted AS (
      INSERT INTO stock_alerts (variant_id, stock, position)
      SELECT variant_id, stock,
        (SELECT max(position) FROM stock_ledger WHERE variant_id = low.variant_id)
      FROM low
      ON CONFLICT (variant_id) DO UPDATE SET stock = excluded.stock, position = excluded.position)
    SELECT DISTINCT ON (store_id) s.owner_id, count(*) OVER (PARTITION BY store_id), variant_id,
      goods, stock
    FROM low JOIN stores s ON s.id = store_id ORDER BY store_id, stock, variant_id`);
}
