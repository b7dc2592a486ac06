import {
  applySheetRoute,
  mapSheetRoute,
  sheetRowsRoute,
  sheetUploadRoute,
  sheetUploadsRoute,
  uploadSheetRoute,
} from '../../models/operatorSheets';
import {startSheet} from '../usecases/sheets/applySheet';
import {mapSheet, uploadSheet} from '../usecases/sheets/previewSheet';
import {listFindings, listSheets, readSheet} from '../usecases/sheets/readSheet';
import {serve} from './endpoint';

export const operatorSheetEndpoints = [
  serve(uploadSheetRoute, ({context, body, query}) => uploadSheet(context, body, query)),
  serve(sheetUploadsRoute, ({context, query}) => listSheets(context, query)),
  serve(sheetUploadRoute, ({context, params}) => readSheet(context, params.id)),
  serve(mapSheetRoute, ({context, params, body}) => mapSheet(context, params.id, body)),
  serve(sheetRowsRoute, ({context, params, query}) => listFindings(context, params.id, query)),
  serve(applySheetRoute, ({context, caller, params}) => startSheet(context, caller, params.id)),
];
