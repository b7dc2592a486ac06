import type {TFunction} from 'i18next';
import {DAY, HOUR, MINUTE} from '../../../models/time';

/** "8 days left", in the largest unit that fits. */
export function timeLeft(t: TFunction, end: Date | string, now: Date): string {
  const left = new Date(end).getTime() - now.getTime();
  if (left >= DAY) {
    return t('returns.left.days', {count: Math.round(left / DAY)});
  }
  if (left >= HOUR) {
    return t('returns.left.hours', {count: Math.floor(left / HOUR)});
  }
  return left < 0
    ? t('returns.left.none')
    : t('returns.left.minutes', {count: Math.max(1, Math.floor(left / MINUTE))});
}
