import type {Membership, Term} from '../../models/memberships';
import {sql, type Transaction} from '../platform/database';

/** False for a payment that has been counted before. */
export async function insertMembership(
  tx: Transaction,
  bought: Membership,
  reference: string,
): Promise<boolean> {
  const added = await tx.run(sql`
    INSERT INTO memberships (id, user_id, plan, price, starts_at, ends_at, referrer_id, channel,
      reference, created_at)
    VALUES (${bought.id}, ${bought.userId}, ${bought.plan}, ${bought.priceVnd}, ${bought.startsAt},
      ${bought.endsAt}, ${bought.referrerId}, ${bought.channel}, ${reference}, ${bought.createdAt})
    ON CONFLICT (channel, reference) DO NOTHING`);
  return added > 0;
}

export function setTerm(tx: Transaction, id: string, {startsAt, endsAt}: Term): void {
  tx.send(
    sql`UPDATE memberships SET starts_at = ${startsAt}, ends_at = ${endsAt} WHERE id = ${id}`,
  );
}

export function setReceipt(tx: Transaction, id: string, receiptId: string): void {
  tx.send(sql`UPDATE memberships SET receipt_id = ${receiptId} WHERE id = ${id}`);
}

export function markRefunded(tx: Transaction, id: string, refundId: string | null): void {
  tx.send(sql`
    UPDATE memberships SET refunded_at = ${tx.now}, refund_id = ${refundId} WHERE id = ${id}`);
}
