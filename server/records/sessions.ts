import type {Device} from '../../models/security';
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

export function insertSession(tx: Transaction, userId: string, device: string): Promise<Session> {
  return tx.one(sql`
    INSERT INTO sessions (id, user_id, device, rotated_at, created_at)
    VALUES (${newId()}, ${userId}, ${device}, ${tx.now}, ${tx.now}) RETURNING ${columns}`);
}

export function readDevices(
  db: Queries,
  userId: string,
  currentId: string,
  before: string,
  take: number,
): Promise<Device[]> {
  return db.rows(sql`
    SELECT id, device AS name, id = ${currentId} AS current, created_at, rotated_at AS seen_at
    FROM sessions WHERE user_id = ${userId} AND id < ${before} ORDER BY id DESC LIMIT ${take}`);
}

export async function readSessionIds(db: Queries, userId: string): Promise<string[]> {
  const rows = await db.rows<{id: string}>(sql`
    SELECT id FROM sessions WHERE user_id = ${userId} ORDER BY id`);
  return rows.map(({id}) => id);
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
