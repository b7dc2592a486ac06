import {type Queries, sql, type Transaction} from '../platform/database';

type Visibility = 'unused' | 'private' | 'public' | 'discarded';

export function insertUpload(tx: Transaction, id: string, ownerId: string): void {
  tx.send(sql`
    INSERT INTO uploads (id, owner_id, created_at) VALUES (${id}, ${ownerId}, ${tx.now})`);
}

export async function findVisibility(db: Queries, id: string): Promise<Visibility | undefined> {
  const row = await db.row<{visibility: Visibility}>(sql`
    SELECT visibility FROM uploads WHERE id = ${id} AND visibility <> 'discarded'`);
  return row?.visibility;
}

export async function countUnusedSince(db: Queries, ownerId: string, since: Date): Promise<number> {
  const {count} = await db.one<{count: number}>(sql`
    SELECT count(*) FROM uploads
    WHERE owner_id = ${ownerId} AND visibility = 'unused' AND created_at > ${since}`);
  return count;
}

/** Gives the ids that were the owner's to attach. What is public stays so. */
export async function attachUploads(
  tx: Transaction,
  ownerId: string,
  ids: string[],
  visibility: 'private' | 'public',
): Promise<string[]> {
  const rows = await tx.rows<{id: string}>(sql`
    UPDATE uploads SET visibility = CASE visibility WHEN 'public' THEN 'public' ELSE ${visibility} END
    WHERE id IN (
      SELECT id FROM uploads WHERE id = ANY (${ids}) AND owner_id = ${ownerId}
        AND visibility <> 'discarded'
      ORDER BY id FOR NO KEY UPDATE)
    RETURNING id`);
  return rows.map(row => row.id);
}

/** Makes private those that their owner shows nowhere else. */
export async function unpublishUploads(tx: Transaction, ids: string[]): Promise<void> {
  await tx.run(sql`
    UPDATE uploads u SET visibility = 'private'
    WHERE id = ANY (${ids})
      AND NOT EXISTS (
        SELECT FROM reviews WHERE buyer_id = u.owner_id AND shown AND u.id = ANY (photo_ids))
      AND NOT EXISTS (
        SELECT FROM stores s LEFT JOIN products p ON p.store_id = s.id AND p.status <> 'archived'
        WHERE s.owner_id = u.owner_id AND (u.id = s.logo_id OR u.id = ANY (p.image_ids)))`);
}

export function discardUnusedBefore(
  db: Queries,
  moment: Date,
  take: number,
): Promise<{id: string}[]> {
  return db.rows(sql`
    UPDATE uploads SET visibility = 'discarded'
    WHERE id = ANY (ARRAY(
      SELECT id FROM uploads
      WHERE visibility = 'discarded' OR (visibility = 'unused' AND created_at < ${moment})
      LIMIT ${take} FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING id`);
}

export async function deleteUpload(db: Queries, id: string): Promise<void> {
  await db.run(sql`DELETE FROM uploads WHERE id = ${id}`);
}

/** Those that can still be shown, in the order of their ids. */
export function listUploadsAfter(
  db: Queries,
  id: string,
  take: number,
): Promise<{id: string; visibility: Visibility}[]> {
  return db.rows(sql`
    SELECT id, visibility FROM uploads WHERE id > ${id} AND visibility <> 'discarded'
    ORDER BY id LIMIT ${take}`);
}
