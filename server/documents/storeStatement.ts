import type {Language} from '../../models/language';
import {WORKBOOK_TYPE} from '../../models/sheets';
import {
  formatMonth,
  type Movement,
  type MovementKind,
  spanOfMonth,
} from '../../models/storeStatements';
import {formatDate, formatTime, later} from '../../models/time';
import type {Download} from '../platform/http/downloads';
import type {Cell} from './sheets/sheet';
import {writeWorkbook} from './sheets/writeWorkbook';

const vi = {
  file: 'sao-ke',
  headings: ['Thời gian', 'Nội dung', 'Chứng từ', 'Tăng (₫)', 'Giảm (₫)', 'Số dư (₫)', 'Ghi chú'],
  title: 'Sao kê tháng',
  opening: 'Số dư đầu kỳ',
  closing: 'Số dư cuối kỳ',
  soFar: 'Số dư hiện tại (tháng chưa kết thúc)',
  total: 'Cộng',
  kinds: {
    sale: 'Bán hàng, khách trả trước',
    cashSale: 'Bán hàng, thu hộ khi giao',
    shipping: 'Cước khách trả cho vận chuyển',
    cancellation: 'Hoàn tiền đơn hủy',
    return: 'Hoàn tiền hàng trả lại',
    claim: 'Bồi thường hàng thất lạc',
    commission: 'Hoa hồng giới thiệu',
    commissionReversed: 'Thu hồi hoa hồng',
    payout: 'Chuyển tiền cho xưởng',
    other: 'Điều chỉnh khác',
  } satisfies Record<MovementKind, string>,
};

const en: typeof vi = {
  file: 'statement',
  headings: ['Time', 'Entry', 'Reference', 'In (₫)', 'Out (₫)', 'Balance (₫)', 'Note'],
  title: 'Statement for',
  opening: 'Opening balance',
  closing: 'Closing balance',
  soFar: 'Balance so far (the month has not ended)',
  total: 'Total',
  kinds: {
    sale: 'Sale, paid in advance',
    cashSale: 'Sale, cash on delivery',
    shipping: 'Buyer’s shipping, to the carrier',
    cancellation: 'Refund of a cancelled order',
    return: 'Refund of a return',
    claim: 'Claim for a lost parcel',
    commission: 'Referral commission',
    commissionReversed: 'Commission taken back',
    payout: 'Payout',
    other: 'Other adjustment',
  },
};

const WIDTHS = [17, 40, 19, 15, 15, 17, 40];
const AMOUNT_COLUMNS = [3, 4, 5];
/** What Excel opens, less room for the rows around the movements. */
export const MOST_MOVEMENTS = 1_048_000;

interface Statement {
  store: {name: string; regNumber: string};
  month: string;
  now: Date;
  opening: number;
  movements: AsyncIterable<Movement[]>;
}

type Row = (Cell | null)[];

function inOrOut(amount: number): Row {
  return amount > 0 ? [amount, null] : [null, -amount];
}

async function* rowsOf(statement: Statement, text: typeof vi): AsyncGenerator<Row[]> {
  const {store, month, now, opening, movements} = statement;
  const {from, until} = spanOfMonth(month);
  const totals = new Map<string, number>();
  let balance = opening;
  const balanceRow = (at: Date, name: string): Row => {
    return [`${formatDate(at)} ${formatTime(at)}`, name, null, null, null, balance];
  };

  const title = `${text.title} ${formatMonth(month)}`;
  yield [
    [null, title, store.regNumber, null, null, null, store.name],
    balanceRow(from, text.opening),
  ];
  for await (const page of movements) {
    yield page.map(({moment, kind, reference, note, amount}) => {
      balance += amount;
      totals.set(kind, (totals.get(kind) ?? 0) + amount);
      return [moment, text.kinds[kind], reference, ...inOrOut(amount), balance, note];
    });
  }
  yield [
    now < until ? balanceRow(now, text.soFar) : balanceRow(later(until, -1), text.closing),
    [],
    ...Object.entries(text.kinds).flatMap(([kind, name]) => {
      const total = totals.get(kind);
      return total ? [[text.total, name, null, ...inOrOut(total)]] : [];
    }),
  ];
}

export async function renderStoreStatement(
  statement: Statement,
  language: Language,
): Promise<Download> {
  const text = {vi, en}[language];
  const columns = text.headings.map((heading, at) => ({
    heading,
    width: WIDTHS[at] ?? 0,
    holds: AMOUNT_COLUMNS.includes(at) ? ('number' as const) : ('text' as const),
  }));
  const name = `${text.file}-${statement.store.regNumber}-${statement.month}.xlsx`;
  return {
    content: await writeWorkbook(columns, rowsOf(statement, text)),
    mediaType: WORKBOOK_TYPE,
    headers: {'content-disposition': `attachment; filename="${name}"`},
  };
}
