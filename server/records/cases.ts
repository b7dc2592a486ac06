import type {Case, CaseKind, Queues, Remedy} from '../../models/operatorMoney';
import {disputedStages} from '../../models/returnFlow';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';

/** The subject is a checkout, a receipt or an order, as the kind has it. */
export interface CaseKey {
  kind: CaseKind;
  subjectId: string;
}

export type CaseRow = CaseKey & {orderId: string | null; amount: number; closedAt: string | null};

/** A subject has one open case of a kind, which this brings up to date. */
export function openCase(
  tx: Transaction,
  {kind, subjectId}: CaseKey,
  {orderId, amount = 0, detail = ''}: {orderId?: string; amount?: number; detail?: string},
): void {
  tx.send(sql`
    INSERT INTO cases (id, kind, subject_id, order_id, amount, detail, created_at)
    VALUES (${newId()}, ${kind}, ${subjectId}, ${orderId}, ${amount}, ${detail}, ${tx.now})
    ON CONFLICT (subject_id, kind) WHERE closed_at IS NULL
    DO UPDATE SET order_id = excluded.order_id, amount = excluded.amount, detail = excluded.detail`);
}

export function closeCase(
  tx: Transaction,
  {kind, subjectId}: CaseKey,
  remedy: Remedy | null = null,
  note = '',
): void {
  tx.send(sql`
    UPDATE cases SET closed_at = ${tx.now}, remedy = ${remedy}, note = ${note}
    WHERE subject_id = ${subjectId} AND kind = ${kind} AND closed_at IS NULL`);
}

/** The part of an order's total that the operator paid in its buyer's place. */
export async function readCovered(db: Queries, orderId: string): Promise<number> {
  const {covered} = await db.one<{covered: number}>(sql`
    SELECT coalesce(sum(amount), 0) AS covered FROM cases
    WHERE order_id = ${orderId} AND kind = 'short_payment' AND remedy = 'cover'`);
  return covered;
}

const rowColumns = sql`kind, subject_id, order_id, amount, closed_at`;

export function findCase(db: Queries, id: string): Promise<CaseRow | undefined> {
  return db.row(sql`SELECT ${rowColumns} FROM cases WHERE id = ${id}`);
}

export function lockCase(tx: Transaction, id: string): Promise<CaseRow> {
  return tx.one(sql`SELECT ${rowColumns} FROM cases WHERE id = ${id} FOR UPDATE`);
}

const shownCases = sql`
  SELECT c.id, c.kind, c.order_id, o.code AS order_code, p.tracking_code, u.phone AS buyer_phone,
    s.name AS store_name, c.amount AS amount_vnd, c.detail, c.remedy, c.note, c.created_at, c.closed_at
  FROM cases c LEFT JOIN orders o ON o.id = c.order_id LEFT JOIN shipments p ON p.id = c.subject_id
  LEFT JOIN users u ON u.id = o.buyer_id LEFT JOIN stores s ON s.id = o.store_id`;

export function showCase(db: Queries, id: string): Promise<Case> {
  return db.one(sql`${shownCases} WHERE c.id = ${id}`);
}

export function listCases(
  db: Queries,
  open: boolean,
  before: string,
  take: number,
): Promise<Case[]> {
  return db.rows(sql`
    ${shownCases} WHERE c.closed_at IS ${open ? sql`NULL` : sql`NOT NULL`} AND c.id < ${before}
    ORDER BY c.id DESC LIMIT ${take}`);
}

export function countQueues(db: Queries): Promise<Queues> {
  const unpaid = sql`SELECT count(*) FROM transfers WHERE status IN ('due', 'sending') AND amount > 0`;
  return db.one(sql`
    SELECT (SELECT count(*) FROM stores WHERE status = 'pending') AS stores,
      (${unpaid} AND is_payout) AS payouts, (${unpaid} AND NOT is_payout) AS refunds,
      (SELECT count(DISTINCT checkout_id) FROM payments p WHERE awaits_statement AND 0 < (
        SELECT count(*) FROM orders
        WHERE checkout_id = p.checkout_id AND status = 'pending' AND payment_status = 'unpaid')
      ) AS awaited_transfers,
      (SELECT count(*) FROM cases WHERE closed_at IS NULL) AS cases,
      (SELECT count(*) FROM chat_threads WHERE waiting_since IS NOT NULL) AS chats,
      (SELECT count(*) FROM reports WHERE status = 'open') AS reports,
      (SELECT count(*) FROM support_requests WHERE status = 'open') AS support,
      (SELECT count(*) FROM returns WHERE was_disputed AND stage = ANY (${disputedStages})) AS disputes`);
}
