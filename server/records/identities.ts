import type {LinkedIdentity} from '../../models/identities';
import type {Identity} from '../partners/identityProvider';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';

export async function findUserIdOf(
  db: Queries,
  {issuer, subject}: Identity,
): Promise<string | undefined> {
  const row = await db.row<{userId: string}>(sql`
    SELECT user_id FROM identities WHERE issuer = ${issuer} AND subject = ${subject}`);
  return row?.userId;
}

/** False when it already belongs to someone. */
export async function insertIdentity(
  tx: Transaction,
  userId: string,
  {issuer, subject, label}: Identity,
): Promise<boolean> {
  const inserted = await tx.run(sql`
    INSERT INTO identities (id, user_id, issuer, subject, label, created_at)
    VALUES (${newId()}, ${userId}, ${issuer}, ${subject}, ${label}, ${tx.now})
    ON CONFLICT DO NOTHING`);
  return inserted > 0;
}

export function readIdentities(
  db: Queries,
  userId: string,
  before: string,
  take: number,
): Promise<LinkedIdentity[]> {
  return db.rows(sql`
    SELECT id, label, created_at FROM identities
    WHERE user_id = ${userId} AND id < ${before} ORDER BY id DESC LIMIT ${take}`);
}

export function deleteIdentity(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<object | undefined> {
  return tx.row(sql`DELETE FROM identities WHERE id = ${id} AND user_id = ${userId} RETURNING id`);
}
