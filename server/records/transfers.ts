import type {BankAccount} from '../../models/bankAccounts';
import type {RefundReason} from '../../models/transfers';
import {sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';

export interface NewRefund {
  id: string;
  userId: string;
  orderId: string | null;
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

/**
 * A payout that the bank did not make is its user's next one again. It takes in the one started
 * since, and with that any refund that must come off it. Gives the one taken in.
 */
export async function collectAgain(
  tx: Transaction,
  id: string,
  userId: string,
): Promise<{id: string; amount: number}> {
  const newer = await addToPayout(tx, userId, 0);
  tx.send(sql`UPDATE orders SET payout_id = ${id} WHERE payout_id = ${newer.id}`);
  tx.send(sql`UPDATE returns SET charged_payout_id = ${id} WHERE charged_payout_id = ${newer.id}`);
  tx.send(sql`UPDATE commissions SET payout_id = ${id} WHERE payout_id = ${newer.id}`);
  tx.send(sql`
    UPDATE commissions SET charged_payout_id = ${id} WHERE charged_payout_id = ${newer.id}`);
  const {amount} = await tx.one<{amount: number}>(sql`
    DELETE FROM transfers WHERE id = ${newer.id} RETURNING amount`);
  tx.send(
    sql`UPDATE transfers SET amount = amount + ${amount}, collecting = true WHERE id = ${id}`,
  );
  return {id: newer.id, amount};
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
