import {normalizePhone} from '../../models/fields';
import type {Membership} from '../../models/memberships';
import {
  type LooseTransfer,
  LOWEST_YEARLY_PRICE,
  type SoldMembership,
} from '../../models/operatorMemberships';
import {empty, type Queries, sql, type Transaction} from '../platform/database';

const columns = sql`
  m.id, m.user_id, m.plan, p.years, m.price AS price_vnd, m.starts_at, m.ends_at, m.referrer_id,
  CASE WHEN m.refunded_at IS NULL THEN 'paid' ELSE 'refunded' END AS payment_status, m.channel,
  m.created_at`;
const withPlans = sql`memberships m JOIN membership_plans p ON p.id = m.plan`;

/** Oldest first. */
export function readMembershipsOf(db: Queries, userId: string): Promise<Membership[]> {
  return db.rows(
    sql`SELECT ${columns} FROM ${withPlans} WHERE m.user_id = ${userId} ORDER BY m.id`,
  );
}

export async function readMemberSavings(db: Queries, userId: string): Promise<number> {
  const {saved} = await db.one<{saved: number}>(sql`SELECT tally('saved', ${userId}) AS saved`);
  return saved;
}

const sold = sql`
  SELECT ${columns}, u.phone AS user_phone, u.display_name AS user_name, m.reference,
    r.phone AS referrer_phone, c.amount AS commission_vnd, m.refunded_at
  FROM ${withPlans} JOIN users u ON u.id = m.user_id
  LEFT JOIN users r ON r.id = m.referrer_id LEFT JOIN commissions c ON c.id = m.id`;

export function findSoldMembership(db: Queries, id: string): Promise<SoldMembership | undefined> {
  return db.row(sql`${sold} WHERE m.id = ${id}`);
}

export function listSoldMemberships(
  db: Queries,
  q: string,
  before: string,
  take: number,
): Promise<SoldMembership[]> {
  // As an array, so that the planner does not walk every membership in order.
  const matches = sql`AND m.id = ANY (ARRAY(
    SELECT id FROM memberships
    WHERE user_id = (SELECT id FROM users WHERE phone = ${normalizePhone(q)} AND NOT deleted)
      OR (channel, reference) IN (('billing', ${q}), ('transfer', upper(${q})))))`;
  return db.rows(sql`
    ${sold} WHERE m.id < ${before} ${q ? matches : empty} ORDER BY m.id DESC LIMIT ${take}`);
}

/** Recorded from a statement after this transfer was made, and not yet reported by the bank. */
export function readRecordedSince(
  db: Queries,
  {amountVnd, at}: Pick<LooseTransfer, 'amountVnd' | 'at'>,
  reference: string,
): Promise<SoldMembership[]> {
  return db.rows(sql`
    ${sold} WHERE m.channel = 'transfer' AND m.receipt_id IS NULL AND m.price = ${amountVnd}
      AND (m.created_at >= ${at} OR m.reference = ${reference})
    ORDER BY m.reference = ${reference} DESC, m.id`);
}

const loose = sql`
  SELECT r.id, r.event_id AS reference, r.amount AS amount_vnd, r.memo, r.at
  FROM cases c JOIN receipts r ON r.id = c.subject_id
  WHERE c.kind = 'unmatched_payment' AND (c.closed_at IS NULL OR c.remedy = 'keep')
    AND r.channel = 'transfer' AND r.amount >= ${LOWEST_YEARLY_PRICE}
    AND NOT EXISTS (SELECT FROM memberships WHERE receipt_id = r.id)`;

/** Transfers that came for nothing we know of, and that the operator still has. */
export function listLooseTransfers(
  db: Queries,
  before: string,
  take: number,
): Promise<LooseTransfer[]> {
  return db.rows(sql`${loose} AND r.id < ${before} ORDER BY r.id DESC LIMIT ${take}`);
}

export function lockLooseTransfers(tx: Transaction, amount: number): Promise<LooseTransfer[]> {
  return tx.rows(sql`${loose} AND r.amount = ${amount} ORDER BY r.id FOR UPDATE OF c`);
}
