import {vietnamDay} from '../../../models/time';
import type {TrackingEvent} from '../../../models/webhooks';
import type {TrackedParcel} from '../../records/parcelViews';
import {isEnding} from '../shipping/endJourney';

// A sheet's rows have no ids, so what a parcel already holds is what tells a repeat.

export interface StepNews {
  code: TrackingEvent['code'];
  at: string;
}

export interface CashNews {
  code: 'cod_remitted';
  amountVnd: number;
  /** None in a sheet without dates. */
  at?: string;
}

type StepVerdict = 'new' | 'contradicts' | 'counted' | 'too_early';
export type CashVerdict =
  'remitted' | 'short' | 'excess' | 'counted' | 'too_early' | 'same_amount' | 'nothing_owed';

function isTooEarly({createdAt}: TrackedParcel, at?: string): boolean {
  return at !== undefined && vietnamDay(at) < vietnamDay(createdAt);
}

/** A step counts once a day, since a sheet that is saved again may lose its times. */
export function judgeStep(parcel: TrackedParcel, {code, at}: StepNews): StepVerdict {
  const happensOnce = code === 'picked_up' || isEnding(code);
  const isKnown = parcel.events.some(
    known => known.code === code && (happensOnce || vietnamDay(known.at) === vietnamDay(at)),
  );
  if (isKnown || parcel.outcome === code) {
    return 'counted';
  }
  if (isTooEarly(parcel, at)) {
    return 'too_early';
  }
  const contradicts = parcel.outcome === 'cancelled' || (parcel.outcome && isEnding(code));
  return contradicts ? 'contradicts' : 'new';
}

export function judgeCash(parcel: TrackedParcel, {amountVnd, at}: CashNews): CashVerdict {
  const alike = parcel.events.filter(known => known.amountVnd === amountVnd);
  if (alike.some(known => !at || vietnamDay(known.at) === vietnamDay(at))) {
    return 'counted';
  }
  if (isTooEarly(parcel, at)) {
    return 'too_early';
  }
  if (alike.length > 0) {
    return 'same_amount';
  }
  if (parcel.owedVnd <= 0) {
    return 'nothing_owed';
  }
  return amountVnd === parcel.owedVnd
    ? 'remitted'
    : amountVnd < parcel.owedVnd
      ? 'short'
      : 'excess';
}

/** Lets a sheet's later rows be judged as if this one were applied. */
export function foresee(parcel: TrackedParcel, news: StepNews | CashNews, now: Date): void {
  const amountVnd = news.code === 'cod_remitted' ? news.amountVnd : null;
  parcel.events.push({code: news.code, amountVnd, at: news.at ?? now.toISOString()});
  parcel.owedVnd -= amountVnd ?? 0;
  parcel.outcome ??= isEnding(news.code) ? news.code : null;
}
