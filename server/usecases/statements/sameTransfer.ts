import {DAY, HOUR, later, MINUTE, startOfVietnamDay} from '../../../models/time';
import {bareMemo, referencesIn} from '../../language/memos';
import type {BankReceipt, Stated} from '../../records/receipts';

/** One report of a transfer, by a statement or a webhook, as it is compared with others. */
export interface Sighting {
  amount: number;
  memo: string;
  references: string[];
  /** Of the payment that it is known to name. */
  reference: string | null;
  number: string;
  byWebhook: boolean;
  at: number;
  hasTime: boolean;
}

export function sightingOf(
  report: Pick<BankReceipt, 'eventId' | 'amount' | 'memo' | 'at' | 'reference'>,
  stated: Stated | null,
): Sighting {
  return {
    amount: report.amount,
    memo: bareMemo(report.memo),
    references: [...referencesIn(report.memo), ...(report.reference ? [report.reference] : [])],
    reference: report.reference,
    // A spreadsheet drops the zeros that a number starts with.
    number: bareMemo(stated?.number ?? report.eventId).replace(/^0+/, ''),
    byWebhook: !stated,
    at: Date.parse((stated ?? report).at),
    hasTime: stated?.hasTime ?? true,
  };
}

function sameWords(one: Sighting, other: Sighting): boolean {
  if (one.reference ?? other.reference) {
    const names = (a: Sighting, b: Sighting): boolean => a.references.includes(b.reference ?? '');
    return names(one, other) || names(other, one);
  }
  return one.memo.includes(other.memo) || other.memo.includes(one.memo);
}

function dayOf({at}: Sighting): number {
  return startOfVietnamDay(new Date(at)).getTime();
}

/** A bank may date a Friday night's transfer by the Monday on which it books it. */
const LONGEST_TO_BOOK = 4 * DAY;
export const FARTHEST_APART = LONGEST_TO_BOOK + DAY;

/** With only its day to go by, a transfer is taken to have been made as soon as it could be. */
export function timePaid({hasTime, at}: Omit<Stated, 'number'>, askedAt: string): string {
  return !hasTime && new Date(at) <= later(askedAt, LONGEST_TO_BOOK) ? askedAt : at;
}

function sameTime(one: Sighting, other: Sighting): boolean {
  const apart = Math.abs(one.at - other.at);
  if (one.byWebhook || other.byWebhook) {
    const [hook, row] = one.byWebhook ? [one, other] : [other, one];
    // A webhook's clock is not the ledger's, and a bank books the evening's transfers the next day.
    return row.hasTime ? apart <= HOUR : hook.at >= row.at - DAY && hook.at < row.at + DAY + HOUR;
  }
  if (!one.hasTime || !other.hasTime) {
    return dayOf(one) === dayOf(other);
  }
  // A spreadsheet may drop the seconds.
  return apart === 0 || (apart < MINUTE && Math.min(one.at, other.at) % MINUTE === 0);
}

/** One bank has several kinds of number, and only two of a kind can tell transfers apart. */
function differInNumber(one: Sighting, other: Sighting): boolean {
  const kindOf = ({number}: Sighting): string => number.replace(/\d/g, '9').replace(/[A-Z]/g, 'A');
  return (
    !one.byWebhook &&
    !other.byWebhook &&
    one.number !== other.number &&
    kindOf(one) === kindOf(other)
  );
}

export function shareNumber(one: Sighting, other: Sighting): boolean {
  return one.number !== '' && one.number === other.number;
}

/**
 * A payment is seldom paid twice, and counting it twice would refund money that never came. So its
 * reports may differ as much as their sources can: by a clock in another zone, or by the booking day.
 */
function differOnlyBySource(one: Sighting, other: Sighting): boolean {
  if (!(one.reference ?? other.reference)) {
    return false;
  }
  if (one.hasTime === other.hasTime) {
    return one.byWebhook !== other.byWebhook && Math.abs(one.at - other.at) <= DAY;
  }
  const [timed, booked] = one.hasTime ? [one, other] : [other, one];
  return booked.at >= dayOf(timed) && booked.at <= timed.at + LONGEST_TO_BOOK;
}

/** Nothing in the two reports says that they are of different transfers. */
export function mayBeSame(one: Sighting, other: Sighting): boolean {
  if (one.amount !== other.amount || Math.abs(one.at - other.at) > FARTHEST_APART) {
    return false;
  }
  if (shareNumber(one, other)) {
    return sameWords(one, other) || sameTime(one, other);
  }
  const isNear = sameTime(one, other) || differOnlyBySource(one, other);
  return isNear && sameWords(one, other) && !differInNumber(one, other);
}
