import {moveAtDeadline} from '../../models/returnFlow';
import {DAY, later, MINUTE} from '../../models/time';
import {type Queries, type Sql, sql} from '../platform/database';

// Nothing is ended for a payment or pickup that we may simply not have heard of. The partner is
// asked first, and one that does not answer is waited for this long.
const WAIT_FOR_GATEWAY = 45 * MINUTE;
const WAIT_FOR_CARRIER = DAY;

function awaitsGateway(now: Date): Sql {
  return sql`due.deadline > ${later(now, -WAIT_FOR_GATEWAY)} AND EXISTS (
    SELECT FROM payments WHERE checkout_id = due.checkout_id AND check_at IS NOT NULL)`;
}

function awaitsCarrier(now: Date): Sql {
  return sql`due.deadline > ${later(now, -WAIT_FOR_CARRIER)} AND EXISTS (
    SELECT FROM shipments
    WHERE id = due.id AND tracking_code IS NOT NULL AND (checked_at >= due.deadline) IS NOT TRUE)`;
}

export function readOverdueOrders(db: Queries, now: Date, take: number): Promise<{id: string}[]> {
  return db.rows(sql`
    SELECT id FROM orders due
    WHERE deadline < ${now} AND NOT CASE
      WHEN status = 'pending' AND payment_status = 'unpaid' THEN ${awaitsGateway(now)}
      WHEN status = 'confirmed' THEN ${awaitsCarrier(now)}
      ELSE false END
    ORDER BY deadline, id LIMIT ${take}`);
}

export function readOverdueReturns(db: Queries, now: Date, take: number): Promise<{id: string}[]> {
  return db.rows(sql`
    SELECT id FROM returns due
    WHERE deadline < ${now} AND stage = ANY (${Object.keys(moveAtDeadline)})
      AND NOT (stage = 'to_send' AND ${awaitsCarrier(now)})
    ORDER BY deadline LIMIT ${take}`);
}
