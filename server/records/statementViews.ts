import {NIL} from 'uuid';
import type {AwaitedTransfer} from '../../models/operatorBank';
import {type Queries, sql} from '../platform/database';

export interface CheckoutStanding {
  id: string;
  codes: string;
  /** Of the orders that await payment. */
  total: number;
  deadline: string | null;
  /** What came before and was too little. */
  received: number;
  wasPaid: boolean;
}

const unpaid = sql`o.status = 'pending' AND o.payment_method <> 'cod' AND o.payment_status = 'unpaid'`;

const received = sql`(
  SELECT coalesce(sum(amount), 0) FROM ledger WHERE subject_id = o.checkout_id AND account = 'checkout')`;

export function readCheckoutStandings(db: Queries, ids: string[]): Promise<CheckoutStanding[]> {
  return db.rows(sql`
    SELECT o.checkout_id AS id, string_agg(o.code, ', ' ORDER BY o.id) AS codes,
      coalesce(sum(o.total) FILTER (WHERE ${unpaid}), 0) AS total,
      min(o.deadline) FILTER (WHERE ${unpaid}) AS deadline,
      bool_or(o.payment_status <> 'unpaid') AS was_paid,
      ${received} AS received
    FROM orders o WHERE o.checkout_id = ANY (${ids}) GROUP BY o.checkout_id`);
}

/** When the first account was made. */
export async function readOpening(db: Queries): Promise<string> {
  return (await db.one<{at: string}>(sql`SELECT min(created_at) AS at FROM users`)).at;
}

/** All of them, unless a page is asked for. */
export function readAwaitedTransfers(
  db: Queries,
  now: Date,
  after: string = NIL,
  take: number | null = null,
): Promise<AwaitedTransfer[]> {
  const awaited = sql`
    SELECT o.checkout_id AS id, string_agg(o.code, ', ' ORDER BY o.id) AS order_codes,
      u.phone AS buyer_phone, sum(o.total) - ${received} AS due_vnd, min(o.created_at) AS created_at,
      min(o.deadline) AS deadline, min(o.deadline) < ${now} AS overdue,
      ARRAY(SELECT reference FROM payments WHERE checkout_id = o.checkout_id ORDER BY id) AS "references"
    FROM orders o JOIN users u ON u.id = o.buyer_id
    WHERE ${unpaid} AND o.checkout_id = ANY (ARRAY(
      SELECT checkout_id FROM payments WHERE awaits_statement AND checkout_id > ${after}))
    GROUP BY o.checkout_id, u.phone ORDER BY o.checkout_id LIMIT ${take}`;
  return db.rows(sql`
    SELECT *, EXISTS (
      SELECT FROM receipts r JOIN cases c ON c.subject_id = r.id
      WHERE channel = 'transfer' AND r.amount = due_vnd::bigint AND r.at > awaited.created_at - interval '1 day'
        AND c.kind = 'unmatched_payment' AND c.closed_at IS NULL) AS may_be_paid
    FROM (${awaited}) awaited ORDER BY id`);
}
