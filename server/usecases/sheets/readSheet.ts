import {z} from 'zod';
import {sumOf} from '../../../models/money';
import type {
  SheetDetail,
  SheetFinding,
  SheetKindName,
  SheetUpload,
} from '../../../models/operatorSheets';
import type {Page, PageQuery} from '../../../models/paging';
import {found} from '../../../models/refusals';
import {mapPage, newestFirst, pageFrom, readCursor} from '../../platform/cursors';
import type {Queries} from '../../platform/database';
import {
  findSheet,
  type OutcomeSum,
  readFindings,
  readSheets,
  readWarning,
  type SheetRecord,
  sumFindings,
} from '../../records/sheetUploads';
import type {Context} from '../context';
import {sheetKinds} from './kinds';

const problem = {title: {vi: 'Có lỗi', en: 'Problems'}, tone: 'danger'} as const;

function summarize({language}: Context, sheet: SheetRecord, all: OutcomeSum[]): SheetUpload {
  const {id, kind, name, status, createdAt} = sheet;
  const sums = all.filter(({sheetId}) => sheetId === id);
  const moments = sums.flatMap(({firstAt, lastAt}) => (firstAt && lastAt ? [firstAt, lastAt] : []));
  moments.sort();
  const outcomes = Object.entries({problem, ...sheetKinds[kind].outcomes}).flatMap(
    ([outcome, {title, tone}]) =>
      sums
        .filter(sum => sum.outcome === outcome)
        .map(({count, totalVnd}) => ({
          name: outcome,
          title: title[language],
          tone,
          count,
          totalVnd,
        })),
  );
  const span = {firstAt: moments[0] ?? null, lastAt: moments.at(-1) ?? null};
  return {
    id,
    kind,
    name,
    status,
    createdAt,
    outcomes,
    toApply: sumOf(sums, ({due}) => due),
    ...span,
  };
}

export async function showSheet(
  context: Context,
  db: Queries,
  sheet: SheetRecord,
): Promise<SheetDetail> {
  const {fields, required} = sheetKinds[sheet.kind];
  const [sums, warning] = await Promise.all([
    sumFindings(db, [sheet.id]),
    readWarning(db, sheet.id),
  ]);
  return {
    ...summarize(context, sheet, sums),
    warning: warning?.[context.language] ?? null,
    fields: Object.entries(fields).map(([name, {label}]) => ({
      name,
      label: label[context.language],
      required: required.some(either => either.includes(name)),
    })),
    columns: sheet.columns.map(({key, letter, heading, samples}) => ({
      key,
      letter,
      heading,
      samples,
    })),
    mapping: sheet.mapping,
  };
}

export async function readSheet(context: Context, id: string): Promise<SheetDetail> {
  return showSheet(context, context.database, found(await findSheet(context.database, id)));
}

export async function listSheets(
  context: Context,
  query: PageQuery & {kind: SheetKindName},
): Promise<Page<SheetUpload>> {
  const {database} = context;
  const page = await newestFirst(query, (before, take) =>
    readSheets(database, query.kind, before, take),
  );
  const sums = await sumFindings(
    database,
    page.items.map(({id}) => id),
  );
  return mapPage(page, sheet => summarize(context, sheet, sums));
}

export async function listFindings(
  {database, language}: Context,
  id: string,
  query: PageQuery & {outcome?: string},
): Promise<Page<SheetFinding>> {
  found(await findSheet(database, id));
  const after = readCursor(query, z.int32()) ?? 0;
  const findings = await readFindings(database, id, query.outcome, after, query.limit + 1);
  return mapPage(
    pageFrom(findings, query, ({row}) => row),
    finding => ({...finding, id: `${finding.row}`, note: finding.note?.[language] ?? ''}),
  );
}
