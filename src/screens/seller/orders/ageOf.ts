import type {TFunction} from 'i18next';
import {DAY, formatDate, HOUR, MINUTE} from '../../../../models/time';

const DATED_AFTER = 7 * DAY;
const units = [
  ['days', DAY],
  ['hours', HOUR],
  ['minutes', MINUTE],
] as const;

/** "3 giờ trước", or the date once that says more. */
export function ageOf(moment: string, t: TFunction): string {
  const age = Date.now() - Date.parse(moment);
  if (age >= DATED_AFTER) {
    return formatDate(moment);
  }
  for (const [unit, length] of units) {
    if (age >= length) {
      return t(`sellerOrders.age.${unit}`, {count: Math.floor(age / length)});
    }
  }
  return t('sellerOrders.age.now');
}
