import type {Payment} from '../../models/payments';
import {type Queries, sql, type Transaction} from '../platform/database';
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

const columns = sql`id, channel, event_id, payment_id, checkout_id, amount, memo, at`;

/** Gives nothing for an event that has been counted before. */
export function insertReceipt(
  tx: Transaction,
  {channel, eventId, paymentId, checkoutId, amount, memo, at}: Omit<Receipt, 'id'>,
): Promise<Receipt | undefined> {
  return tx.row(sql`
    INSERT INTO receipts (${columns})
    VALUES (${newId()}, ${channel}, ${eventId}, ${paymentId}, ${checkoutId}, ${amount}, ${memo}, ${at})
    ON CONFLICT (channel, event_id) DO NOTHING RETURNING ${columns}`);
}

export function readReceipt(db: Queries, id: string): Promise<Receipt> {
  return db.one(sql`SELECT ${columns} FROM receipts WHERE id = ${id}`);
}

export function matchReceipt(tx: Transaction, id: string, checkoutId: string): Promise<Receipt> {
  return tx.one(sql`
    UPDATE receipts SET checkout_id = ${checkoutId} WHERE id = ${id} RETURNING ${columns}`);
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
