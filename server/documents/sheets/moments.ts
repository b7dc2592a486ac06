import type {DateOrder} from '../../../models/operatorSheets';
import {DAY, SECOND, vietnamDay} from '../../../models/time';
import type {Cell} from './sheet';
import {CellProblem, plainText} from './values';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
// A workbook's own dates are written as UTC, but are what the clock on the wall said.
const WORKBOOK_MOMENT = /^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3}Z$/;
const TIME =
  /t?(?<![\d:])(\d\d?)[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(am|pm|sa|ch)?\s*(z|utc|[+-]\d\d:?\d\d$)?/;

export interface SheetMoment {
  /** In Vietnam. */
  day: string;
  /** The start of the day where no time is given. */
  at: string;
  hasTime: boolean;
}

interface Written {
  year: number;
  /** The day and the month, in an order that only `order` may tell. */
  pair: [number, number];
  order?: DateOrder;
}

function writtenDate(text: string): Written | undefined {
  const dated = (year = '', first = '', second = '', order?: DateOrder): Written => ({
    year: Number(year.padStart(4, '20')),
    pair: [Number(first), Number(second)],
    order,
  });
  const iso = /^(20\d\d)([-/.]?)(\d\d?)\2(\d\d?)$/.exec(text);
  if (iso && (iso[2] || text.length === 8)) {
    return dated(iso[1], iso[4], iso[3], 'dayFirst');
  }
  const digits = /^(\d\d?) ?([-/.]) ?(\d\d?) ?\2 ?(\d{4}|\d\d)$/.exec(text);
  if (digits) {
    return dated(digits[4], digits[1], digits[3]);
  }
  const spelled = text
    .replace(/^([a-z]{3,9})\.? (\d\d?)\b/, '$2 $1')
    .replace(/[a-z]{3,9}/, name =>
      MONTHS.includes(name.slice(0, 3)) ? `tháng ${MONTHS.indexOf(name.slice(0, 3)) + 1}` : name,
    );
  const words = /^(?:ngày )?(\d\d?)[- /](?:tháng|thg) ?(\d\d?)[-,. /]+(?:năm )?(\d{4}|\d\d)$/.exec(
    spelled,
  );
  return words ? dated(words[3], words[1], words[2], 'dayFirst') : undefined;
}

function partsOf(cell: Cell): {date?: Written; time?: RegExpExecArray} {
  const text = plainText(cell);
  if (WORKBOOK_MOMENT.test(text)) {
    const rounded = new Date(Math.round(Date.parse(text) / SECOND) * SECOND);
    return partsOf(rounded.toJSON()?.slice(0, 19) ?? '');
  }
  const lower = text.toLowerCase();
  // Some banks put a voucher's number on a second line, or after a slash.
  const [date = ''] = lower
    .replace(TIME, '')
    .replace(/^[\s,-]+/, '')
    .split(/\n|(?<=\d{4}) \/ /);
  return {date: writtenDate(date.replace(/[\s,-]+$/, '')), time: TIME.exec(lower) ?? undefined};
}

/** A date that has lost its format is a spreadsheet's count of days, here from 2009 to 2036. */
function withFormat(cell: Cell = ''): Cell {
  const days = /^4\d{4}([.,]\d+)?$/.test(`${cell}`)
    ? Number(`${cell}`.replace(',', '.'))
    : undefined;
  return days ? new Date(Date.UTC(1899, 11, 30) + days * DAY).toJSON() : cell;
}

export function looksLikeDate(cell: Cell): boolean {
  return partsOf(cell).date !== undefined;
}

/** The order that a date's own numbers leave no doubt of. */
function orderShownBy({pair: [first, second]}: Written): DateOrder | undefined {
  if (first > 12 === second > 12) {
    return undefined;
  }
  return first > 12 ? 'dayFirst' : 'monthFirst';
}

function twoDigits(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** `09:05:00+07:00`. */
function clockOf([, hour, minute, second = '00', half, zone = '+07:00']: RegExpExecArray): string {
  const afternoon = half === 'pm' || half === 'ch' ? 12 : 0;
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + afternoon : Number(hour);
  const offset = /^[+-]/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(-2)}` : 'Z';
  return `${twoDigits(hours)}:${minute}:${second}${offset}`;
}

/** A time may also be the fraction of a day that a spreadsheet keeps, or `093015`. */
function timeIn(cell: Cell): RegExpExecArray | undefined {
  const isFraction = typeof cell === 'number' && cell >= 0 && cell < 1;
  return partsOf(
    isFraction
      ? new Date(cell * DAY).toJSON()
      : plainText(cell).replace(/^(\d\d?)(\d\d)(\d\d)$/, '$1:$2:$3'),
  ).time;
}

type MomentReader = (date: Cell | undefined, time?: Cell) => SheetMoment | CellProblem;

/**
 * Reads one column of dates, in Vietnam's time unless they name a zone. `13/01` anywhere in the
 * column settles how `01/02` is read. Failing that `chosen` does, and nothing is guessed.
 */
export function momentReader(
  column: (Cell | undefined)[],
  chosen: DateOrder | null,
  now: Date,
): MomentReader {
  const shown = new Set(
    [...new Set(column)].flatMap(cell => {
      const {date} = partsOf(cell ?? '');
      return (date && !date.order && orderShownBy(date)) || [];
    }),
  );
  const usual = shown.size > 1 ? undefined : ([...shown][0] ?? chosen);
  const today = vietnamDay(now);

  return (cell, timeCell) => {
    const {date, time: ownTime} = partsOf(withFormat(cell));
    if (!date) {
      return new CellProblem(cell === undefined ? 'noDate' : 'date', cell);
    }
    const [first, second] = date.pair;
    const order = date.order ?? orderShownBy(date) ?? usual;
    if (!order && first !== second) {
      return new CellProblem(shown.size > 1 ? 'mixedOrder' : 'dateOrder', cell);
    }
    const [dayOfMonth, month] = order === 'monthFirst' ? [second, first] : [first, second];
    const day = `${date.year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;
    if (day < '2000' || !new Date(day).toJSON()?.startsWith(day)) {
      return new CellProblem('date', cell);
    }
    const time = timeCell === undefined ? ownTime : timeIn(timeCell);
    const at = new Date(`${day}T${time ? clockOf(time) : '00:00:00+07:00'}`).toJSON();
    if (!at || (timeCell !== undefined && !time)) {
      return new CellProblem('time', timeCell ?? cell);
    }
    // A bank that keeps no times writes midnight in every row.
    const hasTime = time !== undefined && clockOf(time) !== '00:00:00+07:00';
    const moment = {day: vietnamDay(at), at, hasTime};
    return moment.day > today ? new CellProblem('future', cell) : moment;
  };
}
