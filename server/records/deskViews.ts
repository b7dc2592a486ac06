import {normalizePhone} from '../../models/fields';
import type {DayFigures, Match, OrderFile} from '../../models/operatorDesk';
import {DAY, later, vietnamDay} from '../../models/time';
import {type Queries, sql} from '../platform/database';

export function readDayFigures(db: Queries, start: Date): Promise<DayFigures> {
  const made = sql`created_at >= ${start} AND created_at < ${later(start, DAY)}`;
  return db.one(sql`
    SELECT count(*) AS orders, coalesce(sum(subtotal), 0) AS sales_vnd,
      (SELECT coalesce(sum(amount), 0) FROM receipts
       WHERE (at AT TIME ZONE 'Asia/Ho_Chi_Minh')::date = ${vietnamDay(start)}) AS received_vnd,
      (SELECT count(*) FROM users WHERE ${made}) AS users,
      (SELECT count(*) FROM memberships WHERE ${made} AND refunded_at IS NULL) AS memberships,
      (SELECT count(*) FROM posts WHERE ${made} AND shown) AS posts
    FROM orders WHERE ${made} AND status <> 'cancelled'`);
}

/** The parcel of a return leads to its order too. */
export function findMatch(db: Queries, typed: string): Promise<Match | undefined> {
  const code = typed.replace(/^#?(?:TX)?[\s-]*(\d+)$/i, 'TX-$1');
  return db.row(sql`
    SELECT 'user' AS kind, id FROM users WHERE phone = ${normalizePhone(typed)} AND NOT deleted
    UNION ALL SELECT 'order', id FROM orders WHERE code = ${code}
    UNION ALL SELECT 'order', order_id FROM shipments
      WHERE tracking_code IN (${typed}, ${typed.toUpperCase()})`);
}

export async function findStoreIdOwnedBy(db: Queries, userId: string): Promise<string | undefined> {
  return (await db.row<{id: string}>(sql`SELECT id FROM stores WHERE owner_id = ${userId}`))?.id;
}

export function readPaymentHistory(
  db: Queries,
  checkoutId: string,
): Promise<OrderFile['payments']> {
  return db.rows(sql`
    SELECT id, channel, amount, reference, status, created_at,
      (SELECT coalesce(sum(amount), 0) FROM receipts r
       WHERE r.checkout_id = p.checkout_id AND r.payment_id = p.id) AS received_vnd
    FROM payments p WHERE checkout_id = ${checkoutId} ORDER BY id`);
}
