import {formatVnd} from '../../../models/money';
import {i18n} from '../../locales';
import type {SearchFilters} from '../../navigations/routes';
import {shortVnd} from '../../utils/shortVnd';

export type PriceRange = Pick<SearchFilters, 'minPrice' | 'maxPrice'>;

/** Nothing when the range is open at both ends. */
export function rangeText({minPrice, maxPrice}: PriceRange): string | undefined {
  if (maxPrice === undefined) {
    return minPrice === undefined
      ? undefined
      : i18n.t('catalogue.search.from', {amount: shortVnd(minPrice)});
  }
  return minPrice === undefined
    ? i18n.t('catalogue.search.upTo', {amount: shortVnd(maxPrice)})
    : `${shortVnd(minPrice)} – ${shortVnd(maxPrice)}`;
}

/** Why no price can lie in the range, if none can. */
export function rangeProblem({minPrice = 0, maxPrice = Infinity}: PriceRange): string | undefined {
  return minPrice > maxPrice
    ? i18n.t('catalogue.search.reversed', {amount: formatVnd(minPrice)})
    : undefined;
}
