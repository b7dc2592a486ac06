import {useTranslation} from 'react-i18next';
import {groupDigits} from '../../../models/money';

/** Words a number of reviews: `1.260 đánh giá`. */
export function useReviewCount(): (count: number) => string {
  const {t} = useTranslation();
  return count => t('reviews.count', {count, units: groupDigits(count)});
}
