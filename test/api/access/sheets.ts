import * as bank from '../../../models/operatorBank';
import * as sheets from '../../../models/operatorSheets';
import {sql} from '../../../server/platform/database';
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

  sample(bank.bankDeskRoute),
  sample(bank.saveStaffedHoursRoute, () => ({week: Array(7).fill({from: '08:00', to: '17:00'})})),
  sample(bank.awaitedTransfersRoute),
  sample(bank.giveUpTransfersRoute, async ({market: {database}, buyer, product}) => {
    const {checkoutId} = await buyer.order(product, 1, {paymentMethod: 'bank'});
    await buyer.startPayment({checkoutId});
    await database.run(
      sql`UPDATE payments SET awaits_statement = true WHERE checkout_id = ${checkoutId}`,
    );
    await database.run(
      sql`UPDATE orders SET deadline = created_at - interval '1 s' WHERE checkout_id = ${checkoutId}`,
    );
    return {ids: [checkoutId]};
  }),
];
