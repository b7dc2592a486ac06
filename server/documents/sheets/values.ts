import {reportedText} from '../../../models/fields';
import type {Wording} from '../../../models/language';
import {parseAmount} from '../../../models/money';
import type {Cell} from './sheet';

const LARGEST_AMOUNT = 10 ** 12;
const excerptSchema = reportedText(60);

// prettier-ignore
const problems = {
  noDate: {vi: 'Dòng này không có ngày', en: 'This row has no date'},
  date: {vi: 'Không đọc được ngày “{value}”', en: '“{value}” cannot be read as a date'},
  dateOrder: {vi: '“{value}” có thể là ngày/tháng hoặc tháng/ngày. Hãy chọn cách ghi ngày ở phần Ghép cột', en: '“{value}” may be day/month or month/day. Choose the date order under Map columns'},
  mixedOrder: {vi: 'Không rõ “{value}” là ngày nào, vì tệp ghi lẫn ngày/tháng và tháng/ngày. Hãy tải lại tệp gốc', en: '“{value}” is unclear, since the file mixes day/month and month/day. Download it afresh'},
  future: {vi: '“{value}” là một ngày chưa tới. Hãy kiểm tra cách ghi ngày', en: '“{value}” is in the future. Check the date order'},
  time: {vi: 'Không đọc được giờ “{value}”', en: '“{value}” cannot be read as a time'},
  amount: {vi: '“{value}” không phải một số tiền rõ ràng, tính tròn đồng', en: '“{value}” is not a clear amount in whole đồng'},
};

/** Why a cell gives no value. */
export class CellProblem {
  readonly wording: Wording;

  constructor(code: keyof typeof problems, cell: Cell = '') {
    const value = (): string => excerptSchema.parse(String(cell));
    const {vi, en} = problems[code];
    this.wording = {vi: vi.replace('{value}', value), en: en.replace('{value}', value)};
  }
}

/** Without what programs add: full-width digits, unseen marks and the ways to mark a cell as text. */
export function plainText(cell: Cell): string {
  return String(cell)
    .slice(0, 200)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/^'|^="(.*)"$/, '$1')
    .trim();
}

function signedAmount(text: string): number | undefined {
  const [, before = '', figure = '', after = ''] =
    /^([-+(]?)(.*?)([-+)]|cr|dr)?$/.exec(
      text
        .toLowerCase()
        .replace(/vn[dđ]|₫|[\s'’]/g, '')
        .replace(/[−–]/g, '-'),
    ) ?? [];
  const sign = before + after;
  const amount = /^0?([.,]0+)?$|^-$/.test(figure) ? 0 : parseAmount(figure);
  if (amount === undefined || amount === 0 || ['', '+', 'cr'].includes(sign)) {
    return amount;
  }
  return ['-', '()', 'dr'].includes(sign) ? -amount : undefined;
}

/** Whole đồng, below zero for `-5.000`, `5.000-`, `(5.000)` and `5.000 DR`. A blank or a dash is 0. */
export function amountIn(cell: Cell = ''): number | CellProblem {
  const amount = typeof cell === 'number' ? cell : signedAmount(plainText(cell));
  return amount !== undefined && Number.isInteger(amount) && Math.abs(amount) <= LARGEST_AMOUNT
    ? amount
    : new CellProblem('amount', cell);
}
