import type {Commission, CommissionTotals} from '../../models/referrals';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';
import {newestIdsIn} from '../platform/newestIds';

interface CommissionRow {
  /** Its membership's. */
  id: string;
  referrerId: string;
  amount: number;
  payoutId: string | null;
}

export function insertCommission(
  tx: Transaction,
  {id, referrerId, amount}: Omit<CommissionRow, 'payoutId'>,
  payableAt: Date,
): void {
  tx.send(sql`
    INSERT INTO commissions (id, referrer_id, amount, payable_at)
    VALUES (${id}, ${referrerId}, ${amount}, ${payableAt})`);
}

/** Unless it has been reversed. */
export function findStandingCommission(
  db: Queries,
  id: string,
): Promise<CommissionRow | undefined> {
  return db.row(sql`
    SELECT id, referrer_id, amount, payout_id FROM commissions WHERE id = ${id} AND reversed_at IS NULL`);
}

export function readRipeCommissions(
  db: Queries,
  now: Date,
  take: number,
): Promise<{id: string; memberId: string}[]> {
  return db.rows(sql`
    SELECT id, m.user_id AS member_id FROM commissions JOIN memberships m USING (id)
    WHERE payable_at <= ${now} AND payout_id IS NULL AND reversed_at IS NULL
    ORDER BY payable_at LIMIT ${take}`);
}

export function markPayable(tx: Transaction, id: string, payoutId: string): void {
  tx.send(sql`UPDATE commissions SET payout_id = ${payoutId} WHERE id = ${id}`);
}

export function markReversed(tx: Transaction, id: string, chargedPayoutId: string | null): void {
  tx.send(sql`
    UPDATE commissions SET reversed_at = ${tx.now}, charged_payout_id = ${chargedPayoutId}
    WHERE id = ${id}`);
}

const withPayouts = sql`commissions c LEFT JOIN transfers t ON t.id = c.payout_id AND t.user_id = c.referrer_id`;

function statusAt(now: Date): Sql {
  return sql`CASE WHEN c.reversed_at IS NOT NULL THEN 'reversed' WHEN t.status = 'paid' THEN 'paid'
    WHEN c.payable_at <= ${now} THEN 'payable' ELSE 'pending' END`;
}

export function readCommissions(
  db: Queries,
  now: Date,
  referrerId: string,
  before: string,
  take: number,
): Promise<Commission[]> {
  const own = {table: sql`commissions`, key: sql`referrer_id`, value: referrerId};
  return db.rows(sql`
    SELECT page.*, m.id AS membership_id, m.created_at, right(u.phone, 3) AS member_phone_end FROM (
      SELECT c.id, c.referrer_id, c.amount AS amount_vnd, ${statusAt(now)} AS status, c.payable_at,
        t.paid_at, c.reversed_at
      FROM ${withPayouts} WHERE c.id = ANY (${newestIdsIn(own, before, take)})
    ) page JOIN memberships m USING (id) JOIN users u ON u.id = m.user_id ORDER BY page.id DESC`);
}

export function readCommissionTotals(
  db: Queries,
  now: Date,
  referrerId: string,
): Promise<CommissionTotals> {
  const totalOf = (status: Commission['status']): Sql => sql`json_build_object(
    'count', count(*) FILTER (WHERE status = ${status}),
    'amountVnd', coalesce(sum(amount) FILTER (WHERE status = ${status}), 0))`;
  // Only the unpaid are read. The paid are the rest of the tally.
  return db.one(sql`
    WITH unsent AS (SELECT id FROM transfers WHERE user_id = ${referrerId} AND status <> 'paid')
    SELECT ${totalOf('pending')} AS pending, ${totalOf('payable')} AS payable,
      json_build_object(
        'count', tally('commissions', ${referrerId}) - count(*),
        'amountVnd', tally('commission', ${referrerId}) - coalesce(sum(amount), 0)) AS paid,
      (SELECT coalesce(sum(amount), 0) FROM commissions
       WHERE charged_payout_id = ANY (ARRAY(TABLE unsent)) AND payout_id <> charged_payout_id
      ) AS deducted_vnd
    FROM (
      SELECT ${statusAt(now)} AS status, c.amount FROM ${withPayouts}
      WHERE c.id = ANY (ARRAY(
        SELECT id FROM commissions
        WHERE referrer_id = ${referrerId} AND payout_id IS NULL AND reversed_at IS NULL
        UNION ALL SELECT id FROM commissions
        WHERE payout_id = ANY (ARRAY(TABLE unsent)) AND reversed_at IS NULL))
    ) unpaid`);
}
