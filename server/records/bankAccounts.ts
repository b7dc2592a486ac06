import type {BankAccount, MyBankAccount} from '../../models/bankAccounts';
import {lockName, type Queries, sql, type Transaction} from '../platform/database';

export async function readBankAccount(
  db: Queries,
  now: Date,
  userId: string,
): Promise<MyBankAccount> {
  const saved = await db.row<MyBankAccount>(sql`
    SELECT account, CASE WHEN held_until > ${now} THEN held_until END AS held_until
    FROM bank_accounts WHERE user_id = ${userId}`);
  return saved ?? {account: null, heldUntil: null};
}

export function lockBankAccount(tx: Transaction, userId: string): Promise<MyBankAccount> {
  lockName(tx, `bank account ${userId}`);
  return readBankAccount(tx, tx.now, userId);
}

export function putBankAccount(
  tx: Transaction,
  userId: string,
  account: BankAccount,
  heldUntil: string | null,
): void {
  tx.send(sql`
    INSERT INTO bank_accounts (user_id, account, held_until) VALUES (${userId}, ${account}, ${heldUntil})
    ON CONFLICT (user_id) DO UPDATE SET account = excluded.account, held_until = excluded.held_until`);
}
