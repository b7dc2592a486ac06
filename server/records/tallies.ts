import {empty, lockName, sql, type Transaction} from '../platform/database';

/** Of one subject, or of all. It changes no `tally()`, only how many rows one has to read. */
export function foldTallyChanges(tx: Transaction, subjectId?: string): void {
  lockName(tx, 'tallies');
  tx.send(sql`
    WITH taken AS (
      DELETE FROM tally_changes ${subjectId ? sql`WHERE subject_id = ${subjectId}` : empty} RETURNING *)
    INSERT INTO tallies AS held
    SELECT kind, subject_id, part, sum(amount) FROM taken GROUP BY 1, 2, 3
    ON CONFLICT (subject_id, kind, part) DO UPDATE SET amount = held.amount + excluded.amount`);
}
