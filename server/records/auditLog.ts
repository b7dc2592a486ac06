import type {AuditEntry} from '../../models/operator';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newIdAt} from '../platform/ids';

/** `operator` is null for a command run on the server. */
export function audit(
  tx: Transaction,
  operator: {id: string} | null,
  {action, subjectId, subject, note}: Pick<AuditEntry, 'action' | 'subjectId' | 'subject' | 'note'>,
): void {
  tx.send(sql`
    INSERT INTO audit_log (id, operator_id, action, subject_id, subject, note, at)
    VALUES (${newIdAt(tx.now)}, ${operator?.id}, ${action}, ${subjectId}, ${subject}, ${note}, ${tx.now})`);
}

export async function wasAuditedSince(
  db: Queries,
  operator: {id: string},
  {action, subjectId}: Pick<AuditEntry, 'action' | 'subjectId'>,
  since: Date,
): Promise<boolean> {
  const entries = await db.run(sql`
    SELECT FROM audit_log
    WHERE subject_id = ${subjectId} AND operator_id = ${operator.id} AND action = ${action}
      AND at > ${since}`);
  return entries > 0;
}

export function readAuditLog(db: Queries, before: string, take: number): Promise<AuditEntry[]> {
  return db.rows(sql`
    SELECT a.id, u.phone AS operator_phone, a.action, a.subject_id, a.subject, a.note, a.at
    FROM audit_log a LEFT JOIN users u ON u.id = a.operator_id
    WHERE a.id < ${before} ORDER BY a.id DESC LIMIT ${take}`);
}
