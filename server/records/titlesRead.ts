import {NIL} from 'uuid';
import {sql, type Transaction} from '../platform/database';

/**
 * The product after which titles have yet to be read by this edition's rules. Nothing when all have
 * been, when another server is at it, or when a newer edition has taken over.
 */
export async function claimUnreadTitles(
  tx: Transaction,
  edition: number,
): Promise<string | undefined> {
  const progress = await tx.row<{after: string}>(sql`
    SELECT CASE WHEN edition = ${edition} THEN after ELSE ${NIL} END AS after FROM titles_read
    WHERE edition < ${edition} OR (edition = ${edition} AND after IS NOT NULL)
    FOR UPDATE SKIP LOCKED`);
  return progress?.after;
}

export function markTitlesRead(tx: Transaction, edition: number, after: string | undefined): void {
  tx.send(sql`UPDATE titles_read SET edition = ${edition}, after = ${after}`);
}
