import {
  applySheetRoute,
  mapSheetRoute,
  type SheetKindName,
  type SheetMapping,
  sheetRowsRoute,
  sheetUploadRoute,
  uploadSheetRoute,
} from '../../models/operatorSheets';
import type {Market} from './market';

type Desk = Pick<Market, 'operator' | 'advance'>;

async function withRows({operator}: Pick<Desk, 'operator'>, id: string) {
  const rows = await operator.everyItem(sheetRowsRoute, {id, limit: 100}, undefined);
  return {...(await operator.call(sheetUploadRoute, {id})), rows};
}

/** Uploads a file and takes the guessed columns, with dates day first unless `mapping` differs. */
export async function previewSheet(
  desk: Pick<Desk, 'operator'>,
  kind: SheetKindName,
  file: string | Buffer,
  mapping: Partial<SheetMapping> = {},
) {
  const upload = {kind, name: 'sheet.csv', file: new Blob([Buffer.from(file)])};
  const {id, mapping: guessed} = await desk.operator.call(uploadSheetRoute, upload);
  await desk.operator.call(mapSheetRoute, {id, ...guessed, dateOrder: 'dayFirst', ...mapping});
  return withRows(desk, id);
}

export async function applySheet(
  desk: Desk,
  kind: SheetKindName,
  file: string | Buffer,
  mapping?: Partial<SheetMapping>,
) {
  const {id} = await previewSheet(desk, kind, file, mapping);
  await desk.operator.call(applySheetRoute, {id});
  await desk.advance(0);
  return withRows(desk, id);
}
