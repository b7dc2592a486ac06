import {HOLD_AFTER_CHANGE} from '../../models/bankAccounts';
import type {OperatorTransfer} from '../../models/operatorMoney';
import {later} from '../../models/time';
import type {Transfer, TransferStatus} from '../../models/transfers';
import {empty, type Queries, type Sql, sql} from '../platform/database';
import {newestIdsIn} from '../platform/newestIds';

export type TransferRow = OperatorTransfer & {
  userId: string;
  checkoutId: string | null;
  receiptId: string | null;
  returnId: string | null;
};

const forOperator = sql`,
  t.memo, u.phone AS user_phone, CASE WHEN t.is_payout THEN s.name END AS store_name,
  t.order_id, o.code AS order_code, t.batch_id, t.note,
  CASE WHEN t.receipt_id IS NULL THEN coalesce(t.sent_to, t.account, b.account) END AS account`;

/** An account given with a return took no code, so it waits as a change of the saved one does. */
const toUnsavedAccount = sql`
  t.account IS NOT NULL AND t.account - '{holder,bankName}'::text[]
    IS DISTINCT FROM b.account - '{holder,bankName}'::text[]`;

function select(now: Date, moreColumns: Sql = empty): Sql {
  return sql`
    SELECT t.id, t.reason, t.amount AS amount_vnd, t.status, t.created_at, t.paid_at,
      CASE
        WHEN t.status <> 'due' THEN NULL
        WHEN t.receipt_id IS NOT NULL THEN 'gateway'
        WHEN t.amount <= 0 THEN 'balance'
        WHEN t.is_payout AND s.status = 'suspended' AND s.verified_at IS NOT NULL THEN 'suspension'
        WHEN ${toUnsavedAccount} THEN (
          SELECT 'account_change' FROM returns r
          WHERE r.id = t.return_id AND r.created_at > ${later(now, -HOLD_AFTER_CHANGE)})
        WHEN b.account IS NULL THEN 'account'
        WHEN b.held_until > ${now} THEN 'account_change'
      END AS waiting_for ${moreColumns}
    FROM transfers t
    LEFT JOIN users u ON u.id = t.user_id LEFT JOIN stores s ON s.owner_id = t.user_id
    LEFT JOIN bank_accounts b ON b.user_id = t.user_id LEFT JOIN orders o ON o.id = t.order_id`;
}

export function readTransfers(db: Queries, now: Date, ids: string[]): Promise<TransferRow[]> {
  return db.rows(sql`
    ${select(now, sql`${forOperator}, t.user_id, o.checkout_id, t.receipt_id, t.return_id`)}
    WHERE t.id = ANY (${ids}) ORDER BY t.id`);
}

export function showTransfers(db: Queries, now: Date, ids: string[]): Promise<OperatorTransfer[]> {
  return db.rows(sql`${select(now, forOperator)} WHERE t.id = ANY (${ids}) ORDER BY t.id`);
}

export function readBatch(db: Queries, now: Date, batchId: string): Promise<OperatorTransfer[]> {
  return db.rows(sql`
    ${select(now, forOperator)}
    WHERE t.batch_id = ${batchId} AND t.status = 'sending' ORDER BY t.id`);
}

export function listTransfers(
  db: Queries,
  now: Date,
  {isPayout, status}: {isPayout: boolean; status?: TransferStatus},
  before: string,
  take: number,
): Promise<OperatorTransfer[]> {
  const table = sql`transfers`;
  const group = status
    ? {table, key: sql`status`, value: status, also: sql`AND is_payout = ${isPayout}`}
    : {table, key: sql`is_payout`, value: isPayout};
  return db.rows(sql`
    ${select(now, forOperator)} WHERE t.id = ANY (${newestIdsIn(group, before, take)})
    ORDER BY t.id DESC`);
}

export function readPayoutsOf(
  db: Queries,
  now: Date,
  userId: string,
  before: string,
  take: number,
): Promise<Transfer[]> {
  return db.rows(sql`
    ${select(now)} WHERE t.user_id = ${userId} AND t.is_payout AND t.id < ${before}
    ORDER BY t.id DESC LIMIT ${take}`);
}

export function readRefundsOf(
  db: Queries,
  now: Date,
  orderId: string,
  returnId?: string,
): Promise<Transfer[]> {
  return db.rows(sql`
    ${select(now)} WHERE t.order_id = ${orderId}
    ${returnId ? sql`AND t.return_id = ${returnId}` : empty} ORDER BY t.id`);
}

export function readMembershipRefunds(db: Queries, now: Date, userId: string): Promise<Transfer[]> {
  return db.rows(sql`
    ${select(now)} WHERE t.user_id = ${userId} AND t.reason = 'membership' ORDER BY t.id`);
}

export function readLatestRefundsTo(
  db: Queries,
  now: Date,
  userId: string,
  take: number,
): Promise<(Transfer & {orderCode: string | null})[]> {
  return db.rows(sql`
    ${select(now, sql`, o.code AS order_code`)} WHERE t.user_id = ${userId} AND NOT t.is_payout
    ORDER BY t.id DESC LIMIT ${take}`);
}
