import type {ReceivedRequest, SupportInput, SupportRequest} from '../../models/supportRequests';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';
import {newestIdsIn} from '../platform/newestIds';

const table = sql`support_requests`;
const columns = sql`
  r.id, r.code, r.user_id, r.kind, r.note, r.status, r.answer, r.answered_at, r.created_at`;

export function insertRequest(
  tx: Transaction,
  userId: string,
  {kind, note}: SupportInput,
): Promise<SupportRequest> {
  return tx.one(sql`
    INSERT INTO support_requests AS r (id, user_id, kind, note, created_at)
    VALUES (${newId()}, ${userId}, ${kind}, ${note}, ${tx.now}) RETURNING ${columns}`);
}

export function countOpenRequests(db: Queries, userId: string): Promise<number> {
  return db.run(sql`SELECT FROM support_requests WHERE user_id = ${userId} AND status = 'open'`);
}

export function lockRequest(tx: Transaction, id: string): Promise<SupportRequest | undefined> {
  return tx.row(sql`SELECT ${columns} FROM support_requests r WHERE id = ${id} FOR NO KEY UPDATE`);
}

export function saveAnswer(tx: Transaction, id: string, answer: string): void {
  tx.send(
    sql`UPDATE support_requests SET answer = ${answer}, answered_at = ${tx.now} WHERE id = ${id}`,
  );
}

export function readRequestsOf(
  db: Queries,
  userId: string,
  before: string,
  take: number,
): Promise<SupportRequest[]> {
  const ids = newestIdsIn({table, key: sql`user_id`, value: userId}, before, take);
  return db.rows(
    sql`SELECT ${columns} FROM support_requests r WHERE id = ANY (${ids}) ORDER BY id DESC`,
  );
}

export function readReceivedRequests(
  db: Queries,
  status: SupportRequest['status'],
  before: string,
  take: number,
): Promise<ReceivedRequest[]> {
  const ids = newestIdsIn({table, key: sql`status`, value: status}, before, take);
  return db.rows(sql`
    SELECT ${columns}, u.phone, coalesce(s.name, u.display_name) AS name
    FROM support_requests r JOIN users u ON u.id = r.user_id LEFT JOIN stores s ON s.owner_id = u.id
    WHERE r.id = ANY (${ids}) ORDER BY r.id DESC`);
}
