import {type Queries, sql, type Transaction} from '../platform/database';

export type Visibility = 'unused' | 'public';

export function insertUpload(tx: Transaction, id: string, ownerId: string): void {
  tx.send(sql`
    INSERT INTO uploads (id, owner_id, created_at) VALUES (${id}, ${ownerId}, ${tx.now})`);
}

export async function findVisibility(db: Queries, id: string): Promise<Visibility | undefined> {
  const row = await db.row<{visibility: Visibility}>(sql`
    SELECT visibility FROM uploads WHERE id = ${id}`);
  return row?.visibility;
}

export async function countUnusedSince(db: Queries, ownerId: string, since: Date): Promise<number> {
  const {count} = await db.one<{count: number}>(sql`
    SELECT count(*) FROM uploads
    WHERE owner_id = ${ownerId} AND visibility = 'unused' AND created_at > ${since}`);
  return count;
}

/** Gives the ids that were the owner's to publish. */
export async function publishUploads(
  tx: Transaction,
  ownerId: string,
  ids: string[],
): Promise<string[]> {
  const rows = await tx.rows<{id: string}>(sql`
    UPDATE uploads SET visibility = 'public'
    WHERE id IN (
      SELECT id FROM uploads WHERE id = ANY (${ids}) AND owner_id = ${ownerId}
      ORDER BY id FOR NO KEY UPDATE)
    RETURNING id`);
  return rows.map(row => row.id);
}
