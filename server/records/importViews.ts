import type {Fault} from '../../models/importFaults';
import type {Import, ImportDetail, ImportPreview} from '../../models/imports';
import {type Queries, sql} from '../platform/database';

export type ImportRow = Omit<Import, keyof ImportPreview> & {preview: ImportPreview};

const imports = sql`SELECT id, status, preview, progress, added, updated, created_at FROM imports`;

export function findImportOf(
  db: Queries,
  storeId: string,
  id: string,
): Promise<ImportRow | undefined> {
  return db.row(sql`${imports} WHERE id = ${id} AND store_id = ${storeId}`);
}

export function readImportsOf(
  db: Queries,
  storeId: string,
  before: string,
  take: number,
): Promise<ImportRow[]> {
  return db.rows(sql`
    ${imports} WHERE store_id = ${storeId} AND id < ${before} ORDER BY id DESC LIMIT ${take}`);
}

export async function hasRunningImport(db: Queries, storeId: string): Promise<boolean> {
  const running = await db.run(sql`
    SELECT FROM imports WHERE store_id = ${storeId} AND due_at IS NOT NULL`);
  return running > 0;
}

export function readFaults(
  db: Queries,
  id: string,
  skip: number,
  take: number,
): Promise<{fault: Fault}[]> {
  return db.rows(sql`
    SELECT fault FROM import_problems WHERE import_id = ${id}
    ORDER BY line, id OFFSET ${skip} LIMIT ${take}`);
}

export function countOutstanding(
  db: Queries,
  id: string,
  withDrafts: boolean,
): Promise<Pick<ImportDetail, 'problemCount' | 'awaitingPictures' | 'drafts'>> {
  return db.one(sql`
    SELECT (SELECT count(*) FROM import_problems WHERE import_id = ${id}) AS problem_count,
      (SELECT count(*) FROM import_pictures WHERE import_id = ${id}) AS awaiting_pictures,
      (SELECT count(*) FROM products
        WHERE ${withDrafts} AND status = 'draft' AND taken_down_for IS NULL
          AND id IN (SELECT unnest(product_ids) FROM import_batches WHERE import_id = ${id})
      ) AS drafts`);
}
