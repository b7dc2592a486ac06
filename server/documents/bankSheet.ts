import type {Language, Wording} from '../../models/language';
import {type OperatorTransfer, transferSheetRoute} from '../../models/operatorMoney';
import type {Download} from '../platform/http/downloads';

interface Column extends Wording {
  width: number;
  value(transfer: OperatorTransfer, index: number): string | number | undefined;
}

const columns: Column[] = [
  {vi: 'STT', en: 'No.', width: 6, value: (_, index) => index + 1},
  {vi: 'Số tài khoản', en: 'Account number', width: 22, value: ({account}) => account?.number},
  {vi: 'Tên người hưởng', en: 'Account holder', width: 34, value: ({account}) => account?.holder},
  {vi: 'Ngân hàng', en: 'Bank', width: 22, value: ({account}) => account?.bankName},
  {vi: 'Mã BIN', en: 'BIN', width: 10, value: ({account}) => account?.bankBin},
  {vi: 'Số tiền', en: 'Amount', width: 18, value: ({amountVnd}) => amountVnd},
  {vi: 'Nội dung', en: 'Memo', width: 22, value: ({memo}) => memo},
];

/** A workbook's text cells keep an account's leading zeros and are never run as formulas. */
export async function renderBankSheet(
  transfers: OperatorTransfer[],
  language: Language,
): Promise<Download> {
  const {default: writeWorkbook} = await import('write-excel-file/node');
  const header = columns.map(column => ({value: column[language], fontWeight: 'bold' as const}));
  const rows = transfers.map((transfer, index) =>
    columns.map(column => {
      const value = column.value(transfer, index);
      return typeof value === 'number'
        ? {type: Number, value, format: '0'}
        : {type: String, value, format: '@'};
    }),
  );
  const widths = columns.map(({width}) => ({width}));
  return {
    content: await writeWorkbook([header, ...rows], {columns: widths}).toBuffer(),
    mediaType: transferSheetRoute.download,
  };
}
