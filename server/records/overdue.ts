import {TIME_TO_ACCEPT} from '../../models/orderFlow';
import {moveAtDeadline} from '../../models/returnFlow';
import {later} from '../../models/time';
import {type Queries, raw, type Sql, sql} from '../platform/database';

// Nothing is ended for a payment or pickup that we may simply not have heard of. The partner must
// have answered since the deadline, or have failed to long after it. Our own downtime is no failure.
const awaitsGateway = sql`EXISTS (
  SELECT FROM payments WHERE checkout_id = due.checkout_id AND check_at IS NOT NULL
    AND (unanswered_at > due.deadline + interval '45 minutes') IS NOT TRUE)`;

// With no webhook, only a statement can tell. No seller could accept the order after this long.
const awaitsStatement = (now: Date): Sql => sql`due.created_at >= ${later(now, -TIME_TO_ACCEPT)}
  AND EXISTS (SELECT FROM payments WHERE checkout_id = due.checkout_id AND awaits_statement)`;

const awaitsCarrier = sql`EXISTS (
  SELECT FROM shipments WHERE id = due.id AND tracking_code IS NOT NULL AND check_at IS NOT NULL
    AND (checked_at >= due.deadline OR unanswered_at > due.deadline + interval '24 hours') IS NOT TRUE)`;

export async function recordNoAnswer(
  db: Queries,
  table: 'payments' | 'shipments',
  id: string,
  askedAt: Date,
): Promise<void> {
  await db.run(sql`UPDATE ${raw(table)} SET unanswered_at = ${askedAt} WHERE id = ${id}`);
}

export function readOverdueOrders(db: Queries, now: Date, take: number): Promise<{id: string}[]> {
  return db.rows(sql`
    SELECT id FROM orders due
    WHERE deadline < ${now} AND NOT CASE
      WHEN status = 'pending' AND payment_status = 'unpaid' THEN ${awaitsGateway} OR ${awaitsStatement(now)}
      WHEN status = 'confirmed' THEN ${awaitsCarrier}
      ELSE false END
    ORDER BY deadline, id LIMIT ${take}`);
}

export function readOverdueReturns(db: Queries, now: Date, take: number): Promise<{id: string}[]> {
  return db.rows(sql`
    SELECT id FROM returns due
    WHERE deadline < ${now} AND stage = ANY (${Object.keys(moveAtDeadline)})
      AND NOT (stage = 'to_send' AND ${awaitsCarrier})
    ORDER BY deadline LIMIT ${take}`);
}
