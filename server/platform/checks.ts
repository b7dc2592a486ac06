import {type Queries, type Sql, sql} from './database';

type ClaimChecks<Row> = (db: Queries, now: Date, retryAt: Date, take: number) => Promise<Row[]>;

/** Takes rows whose `check_at` has come, putting the next check off in case this one fails. */
export function claimingChecks<Row>(table: Sql, columns: Sql): ClaimChecks<Row> {
  return (db, now, retryAt, take) =>
    db.rows(sql`
      UPDATE ${table} SET check_at = ${retryAt}
      WHERE id = ANY (ARRAY(
        SELECT id FROM ${table} WHERE check_at <= ${now}
        ORDER BY check_at LIMIT ${take} FOR NO KEY UPDATE SKIP LOCKED))
      RETURNING ${columns}`);
}
