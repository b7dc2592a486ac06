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
  serve(uploadSheetRoute, ({context, caller, body, query}) =>
    uploadSheet(context, caller, body, query),
  ),
  serve(sheetUploadsRoute, ({context, query}) => listSheets(context, query)),
  serve(sheetUploadRoute, ({context, params}) => readSheet(context, params.id)),
  serve(mapSheetRoute, ({context, caller, params, body}) =>
    mapSheet(context, caller, params.id, body),
  ),
  serve(sheetRowsRoute, ({context, params, query}) => listFindings(context, params.id, query)),
  serve(applySheetRoute, ({context, caller, params}) => startSheet(context, caller, params.id)),
];
