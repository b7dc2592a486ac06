import type {Payment} from '../../models/payments';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';

export interface Receipt {
  id: string;
  channel: Payment['channel'];
  eventId: string;
  paymentId: string | null;
  checkoutId: string | null;
  amount: number;
  memo: string;
  at: string;
}

/** A transfer as a statement gave it. */
export interface Stated {
  /** The bank's own number for it, or empty. */
  number: string;
  at: string;
  hasTime: boolean;
}

export interface BankReceipt extends Pick<Receipt, 'id' | 'eventId' | 'amount' | 'memo' | 'at'> {
  /** Of the payment that it named. */
  reference: string | null;
  /** Null where a webhook brought it. */
  stated: Stated | null;
  /** The webhook that reported it after a statement had. */
  reportedAs: string | null;
}

export interface Period {
  from: Date;
  until: Date;
}

const columns = sql`id, channel, event_id, payment_id, checkout_id, amount, memo, at`;

/** Gives nothing for an event that has been counted before. */
export function insertReceipt(
  tx: Transaction,
  {channel, eventId, paymentId, checkoutId, amount, memo, at}: Omit<Receipt, 'id'>,
  stated?: Stated,
): Promise<Receipt | undefined> {
  return tx.row(sql`
    INSERT INTO receipts (${columns}, stated)
    VALUES (${newId()}, ${channel}, ${eventId}, ${paymentId}, ${checkoutId}, ${amount}, ${memo}, ${at},
      ${JSON.stringify(stated)})
    ON CONFLICT (channel, event_id) DO NOTHING RETURNING ${columns}`);
}

export function readReceipt(db: Queries, id: string): Promise<Receipt> {
  return db.one(sql`SELECT ${columns} FROM receipts WHERE id = ${id}`);
}

export function matchReceipt(
  tx: Transaction,
  id: string,
  checkoutId: string,
): Promise<Receipt & Pick<BankReceipt, 'stated'>> {
  return tx.one(sql`
    UPDATE receipts SET checkout_id = ${checkoutId} WHERE id = ${id} RETURNING ${columns}, stated`);
}

/** A checkout's wallet payments, with how much of each has not been refunded. */
export function readRefundableReceipts(
  db: Queries,
  checkoutId: string,
): Promise<{id: string; left: number}[]> {
  return db.rows(sql`
    SELECT id, amount - (SELECT coalesce(sum(amount), 0) FROM transfers WHERE receipt_id = r.id) AS left
    FROM receipts r WHERE checkout_id = ${checkoutId} AND channel = 'gateway' ORDER BY id DESC`);
}

function transfersOf(amounts: number[], {from, until}: Period): Sql {
  return sql`
    FROM receipts r
    WHERE channel = 'transfer' AND amount = ANY (${amounts}) AND at BETWEEN ${from} AND ${until}`;
}

const bankColumns = sql`id, event_id, amount, memo, at, stated, reported_as,
  (SELECT reference FROM payments WHERE id = r.payment_id)`;

export function readBankReceipts(
  db: Queries,
  amounts: number[],
  period: Period,
): Promise<BankReceipt[]> {
  return db.rows(sql`SELECT ${bankColumns} ${transfersOf(amounts, period)}`);
}

export async function countBankReceipts(
  db: Queries,
  amount: number,
  period: Period,
): Promise<number> {
  const query = sql`SELECT count(*) ${transfersOf([amount], period)}`;
  return (await db.one<{count: number}>(query)).count;
}

/** Those that statements brought, and the one that this event did. */
export function lockStatedReceipts(
  tx: Transaction,
  {eventId, amount}: Pick<Receipt, 'eventId' | 'amount'>,
  period: Period,
): Promise<BankReceipt[]> {
  return tx.rows(sql`
    SELECT ${bankColumns} FROM receipts r WHERE id IN (
      SELECT id ${transfersOf([amount], period)} AND stated IS NOT NULL
      UNION ALL SELECT id FROM receipts WHERE channel = 'transfer' AND event_id = ${eventId})
    ORDER BY id FOR NO KEY UPDATE`);
}

export function markReported(tx: Transaction, id: string, eventId: string): void {
  tx.send(sql`UPDATE receipts SET reported_as = ${eventId} WHERE id = ${id}`);
}
