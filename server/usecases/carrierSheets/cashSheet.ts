import {formatVnd} from '../../../models/money';
import {notAfter} from '../../../models/time';
import {momentReader} from '../../documents/sheets/moments';
import {amountIn, CellProblem} from '../../documents/sheets/values';
import type {TrackedParcel} from '../../records/parcelViews';
import type {Context} from '../context';
import {type Finding, problemAt, type SheetKind, worded} from '../sheets/kind';
import {type CashNews, type CashVerdict, foresee, judgeCash} from './judgeNews';
import {
  parcelProblems,
  parcelsOfRows,
  sharedOutcomes,
  subjectOf,
  trackingCodeField,
} from './parcelRows';
import {lockParcel, recordNews} from './recordNews';

type Field = 'trackingCode' | 'amount' | 'date';
type Taken = 'remitted' | 'short' | 'excess';
type Outcome = Taken | keyof typeof sharedOutcomes;

// prettier-ignore
const problems = {
  too_early: parcelProblems.too_early,
  no_amount: {vi: 'Dòng này không có số tiền, trong khi kiện còn tiền phải nộp', en: 'This row has no amount, though cash is due on its parcel'},
  negative: {vi: 'Số tiền âm không phải là tiền thu hộ', en: 'A negative amount is not cash on delivery'},
  same_amount: {vi: 'Kiện này đã được nộp đúng số tiền đó vào ngày khác. Nếu thật sự có lần nộp thứ hai, hãy ghi tay', en: 'This amount was counted for this parcel on another day. If it really came twice, record it by hand'},
  nothing_owed: {vi: 'Bên vận chuyển không nợ gì cho kiện này. Nếu tiền thật sự đã về, hãy ghi tay', en: 'The carrier owes nothing on this parcel. If the money really came, record it by hand'},
};
const undeliveredNote = {
  vi: 'Kiện này chưa được báo là đã giao. Hãy chắc rằng tiền đã về tài khoản',
  en: 'This parcel has not been reported delivered. Make sure that the money is in your account',
};
const owedNote = {vi: 'Số phải nộp là {owed}', en: '{owed} is due'};

function isTaken(verdict?: CashVerdict): verdict is Taken {
  return verdict === 'remitted' || verdict === 'short' || verdict === 'excess';
}

function findingOf(
  context: Context,
  parcel: TrackedParcel,
  news: CashNews,
): Omit<Finding<Outcome>, 'row'> {
  const outcome = judgeCash(parcel, news);
  if (!isTaken(outcome)) {
    return outcome === 'counted' ? {outcome} : {outcome: 'problem', note: problems[outcome]};
  }
  const doubt = parcel.outcome ? undefined : undeliveredNote;
  const note = outcome === 'remitted' ? doubt : worded(owedNote, {owed: formatVnd(parcel.owedVnd)});
  foresee(parcel, news, context.clock.now());
  const act = (): Promise<Outcome> =>
    context.database.transaction(async tx => {
      const locked = await lockParcel(tx, parcel);
      const verdict = locked && judgeCash(locked, news);
      if (!locked || !isTaken(verdict)) {
        return verdict === 'counted' ? verdict : 'passed_over';
      }
      await recordNews(context, tx, locked, news);
      return verdict;
    });
  return {outcome, note, act};
}

export const cashSheet: SheetKind<Field, Outcome> = {
  // prettier-ignore
  fields: {
    trackingCode: trackingCodeField,
    amount: {label: {vi: 'Tiền thu hộ, chưa trừ cước', en: 'Cash collected, before fees'}, headings: ['Tiền thu hộ', 'Tiền COD', 'Số tiền COD', 'Số tiền thu hộ', 'COD', 'Thu hộ', 'COD amount', 'Cash collected', 'Số tiền', 'Amount']},
    date: {label: {vi: 'Ngày trả tiền', en: 'Date paid'}, headings: ['Ngày thanh toán', 'Ngày trả tiền', 'Ngày chuyển tiền', 'Ngày đối soát', 'Date paid', 'Ngày', 'Date']},
  },
  required: [['trackingCode'], ['amount']],
  outcomes: {
    remitted: {title: {vi: 'Nộp đủ', en: 'Paid in full'}, tone: 'success'},
    short: {title: {vi: 'Nộp thiếu', en: 'Paid short'}, tone: 'gold'},
    excess: {title: {vi: 'Nộp thừa', en: 'Paid too much'}, tone: 'gold'},
    ...sharedOutcomes,
  },

  async plan(context, rows, dateOrder) {
    const now = context.clock.now();
    const parcelOf = await parcelsOfRows(context, rows);
    const dates = rows.map(({cells}) => cells.date);
    // Where other rows have a date, one without may not have been paid yet.
    const momentIn = dates.some(Boolean) ? momentReader(dates, dateOrder, now) : undefined;

    const findings = rows.map((row): Finding<Outcome> => {
      const parcel = parcelOf(row);
      if ('row' in parcel) {
        return parcel;
      }
      const shown = {row: row.shownAt, subject: subjectOf(parcel)};
      const amountVnd = amountIn(row.cells.amount);
      if (amountVnd === 0) {
        return parcel.owedVnd > 0
          ? {...shown, ...problemAt(row, problems.no_amount)}
          : {...shown, outcome: 'passed_over'};
      }
      if (amountVnd instanceof CellProblem || amountVnd < 0) {
        return {
          ...shown,
          ...problemAt(row, amountVnd instanceof CellProblem ? amountVnd : problems.negative),
        };
      }
      const moment = momentIn?.(row.cells.date);
      if (moment instanceof CellProblem) {
        return {...shown, ...problemAt(row, moment)};
      }
      const at = moment && notAfter(moment.at, now);
      const judged = findingOf(context, parcel, {code: 'cod_remitted', amountVnd, at});
      return {...shown, at, hasTime: moment?.hasTime, amountVnd, ...judged};
    });
    return {findings};
  },
};
