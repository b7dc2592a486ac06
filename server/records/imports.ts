import type {Fault} from '../../models/importFaults';
import type {ImportChoices, ImportPreview, SheetProduct} from '../../models/imports';
import {type Queries, sql, type Transaction} from '../platform/database';

const FAULTS_AT_ONCE = 2000;

type Step = 'applying' | 'publishing';

interface Batch {
  start: number;
  size: number;
  /** Null once it is applied. */
  products: SheetProduct[] | null;
  productIds: string[];
}

export interface BatchResult {
  productIds: string[];
  added: number;
  updated: number;
}

export interface RunningImport extends Omit<BatchResult, 'productIds'> {
  id: string;
  storeId: string;
  ownerId: string;
  status: Step;
  choices: ImportChoices;
  /** The next one, unless the step has been through them all. */
  batch?: Batch;
}

export function insertImport(
  tx: Transaction,
  id: string,
  storeId: string,
  preview: ImportPreview,
): void {
  tx.send(sql`
    INSERT INTO imports (id, store_id, preview, created_at)
    VALUES (${id}, ${storeId}, ${JSON.stringify(preview)}, ${tx.now})`);
}

export async function insertBatch(
  tx: Transaction,
  importId: string,
  start: number,
  products: SheetProduct[],
): Promise<void> {
  await tx.run(sql`
    INSERT INTO import_batches (import_id, start, size, products)
    VALUES (${importId}, ${start}, ${products.length}, ${JSON.stringify(products)})`);
}

export async function insertFaults(
  tx: Transaction,
  importId: string,
  faults: Fault[],
): Promise<void> {
  for (let at = 0; at < faults.length; at += FAULTS_AT_ONCE) {
    await tx.run(sql`
      INSERT INTO import_problems (import_id, line, fault)
      SELECT ${importId}, (fault ->> 'row')::integer, fault
      FROM json_array_elements(${JSON.stringify(faults.slice(at, at + FAULTS_AT_ONCE))}) fault`);
  }
}

export function startStep(tx: Transaction, id: string, step: Step, choices: ImportChoices): void {
  tx.send(sql`
    UPDATE imports
    SET status = ${step}, choices = ${JSON.stringify(choices)}, progress = 0, due_at = ${tx.now}
    WHERE id = ${id}`);
}

export function readDueImports(db: Queries, now: Date): Promise<{id: string; storeId: string}[]> {
  return db.rows(sql`SELECT id, store_id FROM imports WHERE due_at <= ${now}`);
}

/** Gives nothing while another server is working on it. */
export async function lockRunningImport(
  tx: Transaction,
  id: string,
): Promise<RunningImport | undefined> {
  const running = await tx.row<RunningImport & {progress: number}>(sql`
    SELECT id, store_id, status, choices, progress, added, updated,
      (SELECT owner_id FROM stores WHERE id = store_id)
    FROM imports WHERE id = ${id} AND due_at IS NOT NULL FOR NO KEY UPDATE SKIP LOCKED`);
  return (
    running && {
      ...running,
      batch: await tx.row(sql`
        SELECT start, size, products, product_ids FROM import_batches
        WHERE import_id = ${id} AND start = ${running.progress}`),
    }
  );
}

export function finishBatch(tx: Transaction, id: string, batch: Batch, result: BatchResult): void {
  tx.send(sql`
    UPDATE import_batches SET products = NULL, product_ids = ${result.productIds}
    WHERE import_id = ${id} AND start = ${batch.start} AND products IS NOT NULL`);
  tx.send(sql`
    UPDATE imports SET progress = ${batch.start + batch.size}, failures = 0,
      added = added + ${result.added}, updated = updated + ${result.updated}
    WHERE id = ${id}`);
}

export function finishStep(tx: Transaction, id: string): void {
  tx.send(sql`UPDATE imports SET status = 'done', due_at = NULL WHERE id = ${id}`);
}

export async function postponeImport(
  db: Queries,
  id: string,
  until: Date,
  mostFailures: number,
): Promise<void> {
  await db.run(sql`
    UPDATE imports SET failures = failures + 1,
      status = CASE WHEN failures + 1 < ${mostFailures} THEN status ELSE 'failed' END,
      due_at = CASE WHEN failures + 1 < ${mostFailures} THEN ${until}::timestamptz END
    WHERE id = ${id} AND due_at IS NOT NULL`);
}

export function deleteOlderPreviews(tx: Transaction, storeId: string, kept: number): void {
  tx.send(sql`
    DELETE FROM imports WHERE status = 'previewed' AND id IN (
      SELECT id FROM imports WHERE store_id = ${storeId} AND status = 'previewed'
      ORDER BY id DESC OFFSET ${kept})`);
}

export async function deleteImportsBefore(
  db: Queries,
  previews: Date,
  others: Date,
): Promise<void> {
  await db.run(sql`
    DELETE FROM imports
    WHERE created_at < ${others} OR (status = 'previewed' AND created_at < ${previews})`);
}
