import type {Payment} from '../../models/payments';
import {claimingChecks} from '../platform/checks';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newId, randomCode} from '../platform/ids';

export type PaymentRow = Omit<Payment, 'url'> & {status: 'open' | 'paid' | 'failed' | 'replaced'};
export type NamedPayment = PaymentRow & {createdAt: string};

const columns = sql`id, checkout_id, channel, reference, amount, status, expires_at`;

export async function insertPayment(
  tx: Transaction,
  payment: Pick<Payment, 'checkoutId' | 'channel' | 'amount' | 'expiresAt'>,
  checkAt: Date | null,
  awaitsStatement = false,
): Promise<PaymentRow> {
  const inserted = await tx.row<PaymentRow>(sql`
    INSERT INTO payments (id, checkout_id, channel, reference, amount, expires_at, check_at,
      awaits_statement, created_at, buyer_id)
    VALUES (${newId()}, ${payment.checkoutId}, ${payment.channel}, ${`TX${randomCode(7)}`},
      ${payment.amount}, ${payment.expiresAt}, ${checkAt}, ${awaitsStatement}, ${tx.now},
      (SELECT buyer_id FROM checkouts WHERE id = ${payment.checkoutId}))
    ON CONFLICT (reference) DO NOTHING RETURNING ${columns}`);
  return inserted ?? insertPayment(tx, payment, checkAt, awaitsStatement);
}

export function findPayment(db: Queries, id: string): Promise<PaymentRow | undefined> {
  return db.row(sql`SELECT ${columns} FROM payments WHERE id = ${id}`);
}

export function findOpenPayment(db: Queries, checkoutId: string): Promise<PaymentRow | undefined> {
  return db.row(sql`
    SELECT ${columns} FROM payments WHERE checkout_id = ${checkoutId} AND status = 'open'`);
}

/** Not a deleted buyer's, who has no account left to refund to: that money goes to an operator. */
export function readNamedPayments(db: Queries, references: string[]): Promise<NamedPayment[]> {
  return db.rows(sql`
    SELECT ${columns}, created_at FROM payments WHERE reference = ANY (${references})
      AND NOT (SELECT deleted FROM users WHERE id = buyer_id)`);
}

export function markPaymentPaid(tx: Transaction, id: string): void {
  tx.send(sql`UPDATE payments SET status = 'paid' WHERE id = ${id}`);
}

/** False when the payment had already ended some other way. */
export async function markPaymentFailed(tx: Transaction, id: string): Promise<boolean> {
  const changed = await tx.run(sql`
    UPDATE payments SET status = 'failed' WHERE id = ${id} AND status = 'open'`);
  return changed > 0;
}

export function replaceOpenPayment(tx: Transaction, checkoutId: string): void {
  tx.send(sql`
    UPDATE payments SET status = 'replaced' WHERE checkout_id = ${checkoutId} AND status = 'open'`);
}

export const claimPaymentsToCheck = claimingChecks<PaymentRow>(sql`payments`, columns);

/** A check made after the payment expired is its last. */
export async function recordPaymentCheck(
  db: Queries,
  id: string,
  askedAt: Date,
  nextAt: Date,
): Promise<void> {
  await db.run(sql`
    UPDATE payments SET check_at = CASE
      WHEN expires_at <= ${askedAt} THEN NULL
      WHEN status = 'paid' THEN expires_at
      ELSE least(expires_at, ${nextAt}) END
    WHERE id = ${id}`);
}

/** A statement has shown all that came between the two moments. */
export function markPaymentsStated(
  tx: Transaction,
  from: Date,
  until: Date,
  exceptCheckoutIds: string[],
): void {
  tx.send(sql`
    UPDATE payments SET awaits_statement = false WHERE id IN (
      SELECT id FROM payments WHERE awaits_statement AND created_at >= ${from} AND expires_at < ${until}
        AND checkout_id <> ALL (${exceptCheckoutIds})
      FOR UPDATE SKIP LOCKED)`);
}

export async function isAwaitingStatement(db: Queries, checkoutId: string): Promise<boolean> {
  return (
    (await db.run(
      sql`SELECT FROM payments WHERE checkout_id = ${checkoutId} AND awaits_statement`,
    )) > 0
  );
}

/** False if it awaited none. */
export async function stopAwaitingStatement(tx: Transaction, checkoutId: string): Promise<boolean> {
  const changed = await tx.run(sql`
    UPDATE payments SET awaits_statement = false WHERE checkout_id = ${checkoutId} AND awaits_statement`);
  return changed > 0;
}
