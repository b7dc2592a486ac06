import type {Complaint, Report, ReportDecision} from '../../models/reports';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';
import {newestIdsIn} from '../platform/newestIds';

const COMPLAINTS_SHOWN = 10;

/** Its exhibit's `pictures` are still ids. */
type Reported = Pick<Report, 'kind' | 'subject' | 'exhibit'>;

export interface Reporter {
  /** What the limit on reports is counted by. */
  key: string;
  userId?: string;
}

/** Joins the subject's open report, or opens one. The same complaint again adds nothing. */
export function addComplaint(
  tx: Transaction,
  {kind, subject, exhibit}: Reported,
  {key, userId}: Reporter,
  {reason, note}: Complaint,
): void {
  tx.send(sql`
    WITH report AS (
      INSERT INTO reports AS r (id, kind, subject, exhibit, created_at)
      VALUES (${newId()}, ${kind}, ${subject}, ${exhibit}, ${tx.now})
      ON CONFLICT (kind, subject) WHERE status = 'open' DO UPDATE SET note = r.note RETURNING id)
    INSERT INTO complaints (report_id, reporter, user_id, reason, note, at)
    SELECT id, ${key}, ${userId}, ${reason}, ${note}, ${tx.now} FROM report
    ON CONFLICT DO NOTHING`);
}

export function countComplaintsSince(db: Queries, {key}: Reporter, since: Date): Promise<number> {
  return db.run(sql`SELECT FROM complaints WHERE reporter = ${key} AND at > ${since}`);
}

export function lockReport(
  tx: Transaction,
  id: string,
): Promise<(Reported & Pick<Report, 'status'>) | undefined> {
  return tx.row(sql`
    SELECT kind, subject, exhibit, status FROM reports WHERE id = ${id} FOR NO KEY UPDATE`);
}

export function saveDecision(tx: Transaction, id: string, {outcome, reason}: ReportDecision): void {
  tx.send(sql`
    UPDATE reports SET status = ${outcome}, note = ${reason}, decided_at = ${tx.now} WHERE id = ${id}`);
}

export function readReports(
  db: Queries,
  open: boolean,
  before: string,
  take: number,
): Promise<Report[]> {
  const group = {table: sql`reports`, key: sql`(status = 'open')`, value: open};
  return db.rows(sql`
    SELECT id, kind, subject, exhibit, status, note, created_at, decided_at,
      CASE WHEN kind IN ('post', 'reply') THEN (SELECT author_id FROM posts WHERE id = subject::uuid)
        WHEN kind = 'review' THEN (SELECT buyer_id FROM reviews WHERE id = subject::uuid)
        WHEN kind = 'product' THEN (
          SELECT owner_id FROM products p JOIN stores s ON s.id = p.store_id WHERE p.id = subject::uuid)
      END AS author_id,
      (SELECT count(DISTINCT reporter) FROM complaints WHERE report_id = r.id) AS reporters,
      array_to_json(ARRAY(
        SELECT json_build_object('reason', c.reason, 'note', c.note, 'phone', u.phone)
        FROM complaints c LEFT JOIN users u ON u.id = c.user_id
        WHERE c.report_id = r.id ORDER BY c.at DESC LIMIT ${COMPLAINTS_SHOWN})) AS complaints
    FROM reports r WHERE id = ANY (${newestIdsIn(group, before, take)}) ORDER BY id DESC`);
}
