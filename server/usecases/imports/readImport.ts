import {type Fault, sayFault} from '../../../models/importFaults';
import {
  type Import,
  IMPORT_SAMPLE,
  type ImportDetail,
  type ImportProblem,
} from '../../../models/imports';
import type {Page, PageQuery} from '../../../models/paging';
import {found} from '../../../models/refusals';
import {byOffset, mapPage, newestFirst} from '../../platform/cursors';
import type {Queries} from '../../platform/database';
import {
  countOutstanding,
  findImportOf,
  type ImportRow,
  readFaults,
  readImportsOf,
} from '../../records/importViews';
import type {Context, Seller} from '../context';

export function showFault(
  {language}: Context,
  {id, fault}: {id: number; fault: Fault},
): ImportProblem {
  const message = sayFault(fault, language);
  return {id: String(id), row: fault.row, column: fault.column ?? null, message};
}

function showImport({preview, ...row}: ImportRow): Import {
  return {...preview, ...row};
}

async function readProblems(
  context: Context,
  db: Queries,
  id: string,
  skip: number,
  take: number,
): Promise<ImportProblem[]> {
  const faults = await readFaults(db, id, skip, take);
  return faults.map(({fault}, at) => showFault(context, {id: skip + at, fault}));
}

export async function readImport(
  context: Context,
  db: Queries,
  seller: Seller,
  id: string,
): Promise<ImportDetail> {
  const row = found(await findImportOf(db, seller.storeId, id));
  return {
    ...showImport(row),
    ...(await countOutstanding(db, id, row.status === 'done')),
    problems: await readProblems(context, db, id, 0, IMPORT_SAMPLE),
  };
}

export async function listImports(
  {database}: Context,
  seller: Seller,
  query: PageQuery,
): Promise<Page<Import>> {
  const page = await newestFirst(query, (before, take) =>
    readImportsOf(database, seller.storeId, before, take),
  );
  return mapPage(page, showImport);
}

export async function listProblems(
  context: Context,
  seller: Seller,
  id: string,
  query: PageQuery,
): Promise<Page<ImportProblem>> {
  found(await findImportOf(context.database, seller.storeId, id));
  return byOffset(query, (skip, take) => readProblems(context, context.database, id, skip, take));
}
