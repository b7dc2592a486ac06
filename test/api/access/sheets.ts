import * as sheets from '../../../models/operatorSheets';
import {previewSheet} from '../../support/sheetUploads';
import {sample, type Scene} from './scene';

const statement = 'Ngày,Số tiền,Nội dung\n13/01/2020,-5.000,Phi quan ly\n';

async function aPreview({market}: Scene) {
  return {id: (await previewSheet(market, 'bank', statement)).id};
}

export const sheetSamples = [
  sample(sheets.uploadSheetRoute, () => ({
    kind: 'bank',
    name: 'a.csv',
    file: new Blob([statement]),
  })),
  sample(sheets.sheetUploadsRoute, () => ({kind: 'bank'})),
  sample(sheets.sheetUploadRoute, aPreview),
  sample(sheets.sheetRowsRoute, aPreview),
  sample(sheets.mapSheetRoute, async scene => ({
    ...(await aPreview(scene)),
    columns: {date: 'ngay', amount: 'sotien', memo: 'noidung'},
  })),
  sample(sheets.applySheetRoute, aPreview),
];
