import {carrierWordOf} from '../../../models/operatorShipping';
import {orderEvents} from '../../../models/orderEvents';
import {notAfter} from '../../../models/time';
import {trackingCodes} from '../../../models/webhooks';
import {momentReader} from '../../documents/sheets/moments';
import {CellProblem, plainText} from '../../documents/sheets/values';
import {readCarrierWords} from '../../records/carrierWords';
import type {TrackedParcel} from '../../records/parcelViews';
import type {Context} from '../context';
import {type Finding, problemAt, type SheetKind} from '../sheets/kind';
import {foresee, judgeStep, type StepNews} from './judgeNews';
import {
  parcelProblems,
  parcelsOfRows,
  sharedOutcomes,
  subjectOf,
  trackingCodeField,
} from './parcelRows';
import {endOfDay, lockParcel, recordNews} from './recordNews';

type Field = 'trackingCode' | 'status' | 'date' | 'time';
type Outcome = 'unknown_status' | 'new' | 'contradicts' | keyof typeof sharedOutcomes;

interface Step {
  parcel: TrackedParcel;
  news: StepNews;
  shown: Omit<Finding, 'outcome' | 'act'>;
}

const noStatus = {vi: 'Dòng này không có trạng thái', en: 'This row has no status'};
const noMeaning = {vi: 'Trạng thái này chưa được gán nghĩa', en: 'This status has no meaning yet'};

/** Sheets often list the newest first, and one with no times gives a day's steps one moment. */
function inTravelOrder({news: one}: Step, {news: other}: Step): number {
  return (
    Date.parse(one.at) - Date.parse(other.at) ||
    trackingCodes.indexOf(one.code) - trackingCodes.indexOf(other.code)
  );
}

function findingOf(context: Context, {parcel, news, shown}: Step): Finding<Outcome> {
  const outcome = judgeStep(parcel, news);
  if (outcome === 'too_early') {
    return {...shown, outcome: 'problem', note: parcelProblems.too_early};
  }
  const finding = {...shown, outcome, note: orderEvents[news.code]};
  if (outcome === 'counted') {
    return finding;
  }
  foresee(parcel, news, context.clock.now());
  const act = (): Promise<Outcome> =>
    context.database.transaction(async tx => {
      const locked = await lockParcel(tx, parcel);
      const verdict = locked && judgeStep(locked, news);
      if (!locked || (verdict !== 'new' && verdict !== 'contradicts')) {
        return verdict === 'counted' ? verdict : 'passed_over';
      }
      await recordNews(context, tx, locked, news);
      return verdict;
    });
  return {...finding, act};
}

export const statusSheet: SheetKind<Field, Outcome> = {
  // prettier-ignore
  fields: {
    trackingCode: trackingCodeField,
    status: {label: {vi: 'Trạng thái', en: 'Status'}, headings: ['Trạng thái', 'Trạng thái đơn hàng', 'Trạng thái vận đơn', 'Tình trạng', 'Status']},
    date: {label: {vi: 'Ngày của trạng thái', en: 'Date of the status'}, headings: ['Ngày cập nhật', 'Thời gian cập nhật', 'Ngày chuyển trạng thái', 'Ngày trạng thái', 'Cập nhật lần cuối', 'Last updated', 'Updated', 'Ngày giao/trả', 'Thời gian', 'Ngày', 'Date']},
    time: {label: {vi: 'Giờ', en: 'Time'}, headings: ['Giờ cập nhật', 'Giờ', 'Time']},
  },
  required: [['trackingCode'], ['status'], ['date']],
  outcomes: {
    unknown_status: {title: {vi: 'Trạng thái lạ', en: 'Unknown status'}, tone: 'danger'},
    new: {title: {vi: 'Tin mới', en: 'New'}, tone: 'success'},
    contradicts: {
      title: {vi: 'Trái với đơn, sẽ mở vụ việc', en: 'Contradicts its order'},
      tone: 'gold',
    },
    ...sharedOutcomes,
  },

  async plan(context, rows, dateOrder) {
    const now = context.clock.now();
    const parcelOf = await parcelsOfRows(context, rows);
    const words = await readCarrierWords(context.database);
    const meanings = new Map(words.map(({word, step}) => [word, step]));
    const momentIn = momentReader(
      rows.map(({cells}) => cells.date),
      dateOrder,
      now,
    );

    const read = rows.map((row): Step | Finding<Outcome> => {
      const parcel = parcelOf(row);
      if ('row' in parcel) {
        return parcel;
      }
      const detail = carrierWordOf(plainText(row.cells.status ?? ''));
      const shown = {row: row.shownAt, subject: subjectOf(parcel), detail};
      const code = meanings.get(detail);
      if (!detail) {
        return {...shown, ...problemAt(row, noStatus)};
      }
      if (!code) {
        return code === null
          ? {...shown, outcome: 'passed_over'}
          : {...shown, outcome: 'unknown_status', note: noMeaning};
      }
      const moment = momentIn(row.cells.date, row.cells.time);
      if (moment instanceof CellProblem) {
        return {...shown, ...problemAt(row, moment)};
      }
      const {day, hasTime} = moment;
      const at = hasTime ? notAfter(moment.at, now) : endOfDay(day, now);
      return {parcel, news: {code, at}, shown: {...shown, at, hasTime}};
    });

    const steps = read.filter(each => 'news' in each).sort(inTravelOrder);
    const others = read.filter(each => 'row' in each);
    return {findings: [...steps.map(step => findingOf(context, step)), ...others]};
  },
};
