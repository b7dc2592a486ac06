import type {Language, Wording} from '../../models/language';
import {type OperatorTransfer, transferSheetRoute} from '../../models/operatorMoney';
import type {Download} from '../platform/http/downloads';
import {type WorkbookColumn, writeWorkbook} from './sheets/writeWorkbook';

interface Column extends Wording, Omit<WorkbookColumn, 'heading'> {
  value(transfer: OperatorTransfer, index: number): string | number | undefined;
}

// prettier-ignore
const columns: Column[] = [
  {vi: 'STT', en: 'No.', width: 6, holds: 'number', value: (_, index) => index + 1},
  {vi: 'Số tài khoản', en: 'Account number', width: 22, holds: 'text', value: ({account}) => account?.number},
  {vi: 'Tên người hưởng', en: 'Account holder', width: 34, holds: 'text', value: ({account}) => account?.holder},
  {vi: 'Ngân hàng', en: 'Bank', width: 22, holds: 'text', value: ({account}) => account?.bankName},
  {vi: 'Mã BIN', en: 'BIN', width: 10, holds: 'text', value: ({account}) => account?.bankBin},
  {vi: 'Số tiền', en: 'Amount', width: 18, holds: 'number', value: ({amountVnd}) => amountVnd},
  {vi: 'Nội dung', en: 'Memo', width: 22, holds: 'text', value: ({memo}) => memo},
];

/** A workbook's text cells keep an account's leading zeros and are never run as formulas. */
export async function renderBankSheet(
  transfers: OperatorTransfer[],
  language: Language,
): Promise<Download> {
  const headed = columns.map(column => ({...column, heading: column[language]}));
  const rows = transfers.map((transfer, index) =>
    columns.map(({value}) => value(transfer, index) ?? null),
  );
  return {content: await writeWorkbook(headed, [rows]), mediaType: transferSheetRoute.download};
}
