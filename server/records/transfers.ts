import type {BankAccount} from '../../models/bankAccounts';
import type {RefundReason} from '../../models/transfers';
import {sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';

export interface NewRefund {
  id: string;
  userId: string;
  orderId: string;
  reason: RefundReason;
  amount: number;
  receiptId: string | null;
  returnId?: string;
  account?: BankAccount | null;
}

export function insertRefund(tx: Transaction, refund: NewRefund): void {
  tx.send(sql`
    INSERT INTO transfers (id, user_id, order_id, reason, amount, receipt_id, return_id, account,
      created_at)
    VALUES (${refund.id}, ${refund.userId}, ${refund.orderId}, ${refund.reason}, ${refund.amount},
      ${refund.receiptId}, ${refund.returnId}, ${refund.account}, ${tx.now})`);
}

/** Adds to the payout that is collecting a user's earnings, starting one if there is none. */
export async function addToPayout(
  tx: Transaction,
  userId: string,
  amount: number,
): Promise<{id: string; isNew: boolean}> {
  const fresh = newId();
  const {id} = await tx.one<{id: string}>(sql`
    INSERT INTO transfers AS t (id, user_id, reason, amount, collecting, created_at)
    VALUES (${fresh}, ${userId}, 'earnings', ${amount}, true, ${tx.now})
    ON CONFLICT (user_id) WHERE collecting DO UPDATE SET amount = t.amount + excluded.amount
    RETURNING id`);
  return {id, isNew: id === fresh};
}

export function lockTransfers(tx: Transaction, ids: string[]): void {
  tx.send(sql`SELECT FROM transfers WHERE id = ANY (${ids}) ORDER BY id FOR NO KEY UPDATE`);
}

export function markSending(
  tx: Transaction,
  id: string,
  batchId: string,
  account: BankAccount | null,
): void {
  tx.send(sql`
    UPDATE transfers
    SET status = 'sending', collecting = false, batch_id = ${batchId}, sent_to = ${account}, note = ''
    WHERE id = ${id}`);
}

export function markTransferPaid(tx: Transaction, id: string, note: string): void {
  tx.send(sql`
    UPDATE transfers SET status = 'paid', paid_at = ${tx.now}, note = ${note} WHERE id = ${id}`);
}

/** Back in the queue, for the user's saved account, whichever way it was going. */
export function markDueAgain(tx: Transaction, id: string, note: string): void {
  tx.send(sql`
    UPDATE transfers
    SET status = 'due', receipt_id = NULL, account = NULL,
      batch_id = NULL, sent_to = NULL, note = ${note}
    WHERE id = ${id}`);
}
