import {reportedText} from '../../../models/fields';
import type {Wording} from '../../../models/language';
import type {DateOrder} from '../../../models/operatorSheets';
import {momentReader, type SheetMoment} from '../../documents/sheets/moments';
import type {TableRow} from '../../documents/sheets/readTable';
import type {Cell} from '../../documents/sheets/sheet';
import {amountIn, CellProblem, plainText} from '../../documents/sheets/values';
import {fold} from '../../language/fold';
import {referencesIn} from '../../language/memos';
import {type Finding, problemAt, worded} from '../sheets/kind';
import type {StatementField} from './columns';

const memoSchema = reportedText(1000);
const numberSchema = reportedText(100);
const CREDIT = /^(\+|c|cr|co|ghi co|credit|thu|vao|tien vao|in)$/;
const DEBIT = /^(-|d|dr|n|no|ghi no|debit|chi|ra|tien ra|out)$/;
// A spreadsheet keeps 15 digits of a number, so a longer one may no longer be the bank's.
const ROUNDED = /^\d([.,]\d+)?e\+\d+$|^\d{15,}0$/i;

// prettier-ignore
const problems = {
  bothWays: {vi: 'Dòng này có cả tiền vào lẫn tiền ra', en: 'This row has money both in and out'},
  reversal: {vi: 'Tiền vào là số âm. Có thể ngân hàng đã hủy một giao dịch: hãy hỏi lại họ', en: 'The money in is below zero. The bank may have reversed a transfer: ask it'},
  direction: {vi: 'Không rõ “{value}” là ghi nợ hay ghi có', en: 'It is unclear whether “{value}” is a debit or a credit'},
  noAmount: {vi: 'Dòng này không có số tiền', en: 'This row has no amount'},
};

export interface StatementLine extends SheetMoment {
  row: number;
  /** Below zero for money that went out. */
  amount: number;
  memo: string;
  number: string;
}

type Cells = TableRow<StatementField>['cells'];

function directed(amount: number, mark: Cell): number | Wording {
  const word = fold(plainText(mark)) || plainText(mark);
  if (DEBIT.test(word)) {
    return -Math.abs(amount);
  }
  return CREDIT.test(word) && amount >= 0
    ? amount
    : worded(problems.direction, {value: numberSchema.parse(String(mark))});
}

function amountOf(cells: Cells, hasMarks: boolean): number | Wording {
  const [credit, debit, amount] = [
    amountIn(cells.credit),
    amountIn(cells.debit),
    amountIn(cells.amount),
  ];
  if (credit instanceof CellProblem) {
    return credit.wording;
  }
  if (debit instanceof CellProblem) {
    return debit.wording;
  }
  if (credit < 0 || (credit !== 0 && debit !== 0)) {
    return credit < 0 ? problems.reversal : problems.bothWays;
  }
  if (credit !== 0 || debit !== 0) {
    return credit - Math.abs(debit);
  }
  if (amount instanceof CellProblem) {
    return amount.wording;
  }
  return hasMarks && amount !== 0 ? directed(amount, cells.direction ?? '') : amount;
}

/** The movements of a statement, oldest first, and the rows that cannot be read. */
export function readStatement(
  rows: TableRow<StatementField>[],
  dateOrder: DateOrder | null,
  now: Date,
): {lines: StatementLine[]; problems: Finding<never>[]} {
  const momentIn = momentReader(
    rows.map(({cells}) => cells.date),
    dateOrder,
    now,
  );
  const hasMarks = rows.some(({cells}) => cells.direction !== undefined);
  const lines: StatementLine[] = [];
  const unread: Finding<never>[] = [];

  for (const row of rows) {
    const {cells} = row;
    const amount = amountOf(cells, hasMarks);
    const moment = momentIn(cells.date, cells.time);
    const memo = memoSchema.parse(String(cells.memo ?? ''));
    const refuse = (problem: CellProblem | Wording): unknown =>
      unread.push({...problemAt(row, problem), detail: memo});
    if (typeof amount !== 'number') {
      refuse(amount);
    } else if (amount === 0) {
      // A balance brought forward moves nothing, but a row that names a payment should.
      if (referencesIn(memo).length > 0) {
        refuse(problems.noAmount);
      }
    } else if (moment instanceof CellProblem) {
      refuse(moment);
    } else {
      const number = numberSchema.parse(plainText(cells.number ?? ''));
      const isUseless = ROUNDED.test(number) || !/[1-9]/.test(number);
      lines.push({...moment, row: row.shownAt, amount, memo, number: isUseless ? '' : number});
    }
  }
  const isNewestFirst = (lines[0]?.at ?? '') > (lines.at(-1)?.at ?? '');
  lines.sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at) || (a.row - b.row) * (isNewestFirst ? -1 : 1),
  );
  return {lines, problems: unread};
}
