import type {Wording} from '../../models/language';
import type {
  SheetColumn,
  SheetFinding,
  SheetKindName,
  SheetMapping,
  SheetUpload,
} from '../../models/operatorSheets';
import {type Queries, sql, type Transaction} from '../platform/database';

export interface SheetRecord extends Pick<
  SheetUpload,
  'id' | 'kind' | 'name' | 'status' | 'createdAt'
> {
  place: {sheet: number; rows: number[]};
  columns: (SheetColumn & {index: number})[];
  mapping: SheetMapping;
}

type FindingRecord = Omit<SheetFinding, 'id' | 'note'> & {note: Wording | null};
type Step = 'none' | 'due' | 'done';

export interface OutcomeSum {
  sheetId: string;
  outcome: string;
  count: number;
  due: number;
  totalVnd: number | null;
  firstAt: string | null;
  lastAt: string | null;
}

const sheetColumns = sql`id, kind, name, status, header_at AS place, columns, mapping, created_at`;

export function insertSheet(tx: Transaction, sheet: SheetRecord, bytes: Buffer): void {
  const [place, columns, mapping] = [sheet.place, sheet.columns, sheet.mapping].map(value =>
    JSON.stringify(value),
  );
  tx.send(sql`
    INSERT INTO sheet_uploads (id, kind, name, status, bytes, header_at, columns, mapping, created_at)
    VALUES (${sheet.id}, ${sheet.kind}, ${sheet.name}, ${sheet.status}, ${bytes}, ${place},
      ${columns}, ${mapping}, ${sheet.createdAt})`);
}

export function findSheet(db: Queries, id: string): Promise<SheetRecord | undefined> {
  return db.row(sql`SELECT ${sheetColumns} FROM sheet_uploads WHERE id = ${id}`);
}

export function readSheets(
  db: Queries,
  kind: SheetKindName,
  before: string,
  take: number,
): Promise<SheetRecord[]> {
  return db.rows(sql`
    SELECT ${sheetColumns} FROM sheet_uploads
    WHERE kind = ${kind} AND id < ${before} ORDER BY id DESC LIMIT ${take}`);
}

/** Nothing once it is applied. */
export async function readSheetBytes(db: Queries, id: string): Promise<Buffer | undefined> {
  const query = sql`SELECT bytes FROM sheet_uploads WHERE id = ${id} AND bytes IS NOT NULL`;
  return (await db.row<{bytes: Buffer}>(query))?.bytes;
}

/** Gives nothing unless it was in one of the states `from`. */
export function moveSheet(
  tx: Transaction,
  id: string,
  from: SheetUpload['status'][],
  to: SheetUpload['status'],
  mapping?: SheetMapping,
): Promise<SheetRecord | undefined> {
  return tx.row(sql`
    UPDATE sheet_uploads SET status = ${to}, bytes = CASE WHEN ${to} <> 'applied' THEN bytes END,
      mapping = coalesce(${JSON.stringify(mapping)}, mapping)
    WHERE id = ${id} AND status = ANY (${from}) RETURNING ${sheetColumns}`);
}

export function setWarning(tx: Transaction, id: string, warning: Wording | undefined): void {
  tx.send(sql`UPDATE sheet_uploads SET warning = ${JSON.stringify(warning)} WHERE id = ${id}`);
}

export async function readWarning(db: Queries, id: string): Promise<Wording | null> {
  const query = sql`SELECT warning FROM sheet_uploads WHERE id = ${id}`;
  return (await db.one<{warning: Wording | null}>(query)).warning;
}

export async function deleteSheetsBefore(db: Queries, moment: Date): Promise<void> {
  await db.run(sql`DELETE FROM sheet_uploads WHERE created_at < ${moment}`);
}

/** All but those that have been applied. */
export function deleteFindings(tx: Transaction, sheetId: string): void {
  tx.send(sql`DELETE FROM sheet_findings WHERE sheet_id = ${sheetId} AND step <> 'done'`);
}

/** What an applied row did stays as it is. */
export function insertFindings(
  tx: Transaction,
  sheetId: string,
  findings: (FindingRecord & {step: Step})[],
): void {
  tx.send(sql`
    INSERT INTO sheet_findings
      (sheet_id, line, outcome, subject, at, has_time, amount, detail, note, step)
    SELECT ${sheetId}, f.* FROM json_to_recordset(${JSON.stringify(findings)}) AS f (
      "row" integer, outcome text, subject text, at timestamptz, "hasTime" boolean,
      "amountVnd" bigint, detail text, note jsonb, step text)
    ON CONFLICT DO NOTHING`);
}

export async function readDueRows(db: Queries, sheetId: string): Promise<Set<number>> {
  const due = await db.rows<{line: number}>(sql`
    SELECT line FROM sheet_findings WHERE sheet_id = ${sheetId} AND step = 'due'`);
  return new Set(due.map(({line}) => line));
}

export async function markApplied(
  db: Queries,
  sheetId: string,
  row: number,
  otherOutcome?: string,
): Promise<void> {
  await db.run(sql`
    UPDATE sheet_findings SET step = 'done', outcome = coalesce(${otherOutcome}, outcome),
      note = CASE WHEN coalesce(${otherOutcome}, outcome) = outcome THEN note END
    WHERE sheet_id = ${sheetId} AND line = ${row}`);
}

export function sumFindings(db: Queries, sheetIds: string[]): Promise<OutcomeSum[]> {
  return db.rows(sql`
    SELECT sheet_id, outcome, count(*), count(*) FILTER (WHERE step = 'due') AS due,
      CASE WHEN abs(sum(amount)) < 9e15 THEN sum(amount) END AS total_vnd,
      min(at) AS first_at, max(at) AS last_at
    FROM sheet_findings WHERE sheet_id = ANY (${sheetIds}) GROUP BY sheet_id, outcome`);
}

export function readFindings(
  db: Queries,
  sheetId: string,
  outcome: string | undefined,
  afterRow: number,
  take: number,
): Promise<FindingRecord[]> {
  return db.rows(sql`
    SELECT line AS "row", outcome, subject, at, has_time, amount AS amount_vnd, detail, note
    FROM sheet_findings
    WHERE sheet_id = ${sheetId} AND line > ${afterRow} AND outcome = coalesce(${outcome}, outcome)
    ORDER BY line LIMIT ${take}`);
}

export async function findMapping(
  db: Queries,
  kind: SheetKindName,
  signature: string,
): Promise<SheetMapping | undefined> {
  const saved = await db.row<{mapping: SheetMapping}>(sql`
    SELECT mapping FROM sheet_mappings WHERE kind = ${kind} AND signature = ${signature}`);
  return saved?.mapping;
}

export function rememberMapping(
  tx: Transaction,
  kind: SheetKindName,
  signature: string,
  mapping: SheetMapping,
): void {
  tx.send(sql`
    INSERT INTO sheet_mappings (kind, signature, mapping)
    VALUES (${kind}, ${signature}, ${JSON.stringify(mapping)})
    ON CONFLICT (kind, signature) DO UPDATE SET mapping = excluded.mapping`);
}
