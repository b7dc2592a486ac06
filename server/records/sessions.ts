import {type Queries, sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';

export interface Session {
  id: string;
  userId: string;
  generation: number;
  /** The generation that was traded for the current one. */
  previousGeneration: number | null;
  rotatedAt: string;
}

const columns = sql`id, user_id, generation, previous_generation, rotated_at`;

export function insertSession(tx: Transaction, userId: string): Promise<Session> {
  return tx.one(sql`
    INSERT INTO sessions (id, user_id, rotated_at, created_at)
    VALUES (${newId()}, ${userId}, ${tx.now}, ${tx.now}) RETURNING ${columns}`);
}

export function lockSession(tx: Transaction, id: string): Promise<Session | undefined> {
  return tx.row(sql`SELECT ${columns} FROM sessions WHERE id = ${id} FOR UPDATE`);
}

export function rotateSession(tx: Transaction, id: string, traded: number): Promise<Session> {
  return tx.one(sql`
    UPDATE sessions
    SET generation = generation + 1, previous_generation = ${traded}, rotated_at = ${tx.now}
    WHERE id = ${id} RETURNING ${columns}`);
}

export function deleteSession(tx: Transaction, id: string): void {
  tx.send(sql`DELETE FROM sessions WHERE id = ${id}`);
}

export async function deleteSessionsIdleSince(db: Queries, moment: Date): Promise<void> {
  await db.run(sql`DELETE FROM sessions WHERE rotated_at < ${moment}`);
}
