import {type Queries, sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';

/** A balance above zero is held for, or owed to, whoever the account stands for. */
type AccountKind =
  /** The world beyond the operator's bank and gateway. Below zero by what has come in. */
  | 'outside'
  /** A receipt that names no payment. */
  | 'unmatched'
  /** Received, and not yet enough to pay a checkout's orders. */
  | 'checkout'
  /** Held until it goes to the store or back to the buyer. */
  | 'order'
  /** The carrier's fees for an order. */
  | 'shipping'
  /** Below zero by the cash or claim that the carrier owes on an order. */
  | 'carrier'
  /** Below zero by what the operator has borne. */
  | 'operator'
  /** What the operator has earned from a membership. */
  | 'membership'
  /** Held for a referrer until it is payable. */
  | 'commission'
  /** A payout or refund that has not been paid. */
  | 'transfer';

export type Account = [kind: AccountKind, subjectId: string];

export function moveMoney(
  tx: Transaction,
  amount: number,
  from: Account,
  to: Account,
  reason: string,
): void {
  if (amount !== 0) {
    const id = newId();
    tx.send(sql`
      INSERT INTO ledger (movement_id, account, subject_id, amount, reason, at) VALUES
        (${id}, ${from[0]}, ${from[1]}, ${-amount}, ${reason}, ${tx.now}),
        (${id}, ${to[0]}, ${to[1]}, ${amount}, ${reason}, ${tx.now})`);
  }
}

export async function balanceOf(db: Queries, [kind, subjectId]: Account): Promise<number> {
  const {balance} = await db.one<{balance: number}>(sql`
    SELECT coalesce(sum(amount), 0) AS balance FROM ledger
    WHERE subject_id = ${subjectId} AND account = ${kind}`);
  return balance;
}
