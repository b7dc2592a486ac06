import {type Queries, sql} from '../platform/database';

/** How long a cancellation waits for a partner that does not answer. */
export interface Patience {
  gatewaySince: Date;
  carrierSince: Date;
}

/** Leaves out those whose payment or pickup may have happened without our hearing of it. */
export function readOverdueOrders(
  db: Queries,
  now: Date,
  {gatewaySince, carrierSince}: Patience,
  take: number,
): Promise<{id: string}[]> {
  return db.rows(sql`
    SELECT id FROM orders o
    WHERE deadline < ${now} AND NOT CASE
      WHEN status = 'pending' AND payment_status = 'unpaid' AND deadline > ${gatewaySince}
        THEN EXISTS (
          SELECT FROM payments WHERE checkout_id = o.checkout_id AND check_at IS NOT NULL)
      WHEN status = 'confirmed' AND deadline > ${carrierSince}
        THEN EXISTS (
          SELECT FROM shipments
          WHERE id = o.id AND tracking_code IS NOT NULL AND (checked_at >= o.deadline) IS NOT TRUE)
      ELSE false END
    ORDER BY deadline, id LIMIT ${take}`);
}
