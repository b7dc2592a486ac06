import type {TFunction} from 'i18next';
import {returnableQty, returnWindowEnd} from '../../../models/orderFlow';
import type {Order} from '../../../models/orders';
import {DAY, formatDate, formatTime} from '../../../models/time';
import type {IconName} from '../../components';
import {timeLeft} from './timeLeft';

export type BoughtLine = Order['items'][number];

export function timeAndDate(moment: Date | string): {time: string; date: string} {
  return {time: formatTime(moment), date: formatDate(moment)};
}

/** The server's word, until the last window ends while its answer is still on show. */
export function canReturn(order: Order, now: Date): boolean {
  return (
    order.actions.includes('requestReturn') &&
    order.items.some(line => returnableQty(order.deliveredAt, line, now) > 0)
  );
}

interface ReturnWindow {
  /** How much of it is left, from 1 to 0. Missing once nothing can be returned. */
  share?: number;
  icon: IconName;
  title: string;
  subtitle: string;
}

/** How long is left until the next of these lines' windows ends, or why none can be returned. */
export function describeWindow(
  t: TFunction,
  {deliveredAt, items}: Pick<Order, 'deliveredAt' | 'items'>,
  now: Date,
): ReturnWindow {
  const unclaimed = items.filter(line => line.claimedQty < line.qty);
  if (!deliveredAt || unclaimed.length === 0) {
    const why = deliveredAt ? 'allClaimed' : 'notDelivered';
    const [title, subtitle] = [t(`returns.window.${why}`), t(`returns.window.${why}Hint`)];
    return {icon: 'package-variant-closed', title, subtitle};
  }
  const windows = unclaimed.map(line => line.returnDays);
  const longest = Math.max(...windows);
  const days = Math.min(
    longest,
    ...windows.filter(each => now <= returnWindowEnd(deliveredAt, each)),
  );
  const last = formatDate(returnWindowEnd(deliveredAt, longest));
  const end = returnWindowEnd(deliveredAt, days);
  return now > end
    ? {
        icon: 'calendar-remove-outline',
        title: t('returns.window.ended'),
        subtitle: t('returns.window.endedAt', {days, ...timeAndDate(end)}),
      }
    : {
        share: (end.getTime() - now.getTime()) / (days * DAY),
        icon: 'calendar-clock-outline',
        title: t('returns.window.open', {left: timeLeft(t, end, now)}),
        subtitle:
          days < longest
            ? t('returns.window.someUntil', {...timeAndDate(end), last})
            : t('returns.window.until', timeAndDate(end)),
      };
}
