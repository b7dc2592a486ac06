import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type ReviewFilter, reviewFilters} from '../../../models/reviews';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {
  useFactoryReviewsInfiniteQuery,
  useProductReviewsInfiniteQuery,
} from '../../services/reviewsApi';
import {ReviewList} from './components/ReviewList';

export function ReviewsScreen({
  route,
}: Pick<ScreenProps<'ProductReviews' | 'FactoryReviews'>, 'route'>): ReactElement {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const ofFactory = route.name === 'FactoryReviews';
  const wanted = {id: route.params.id, filter};
  const productReviews = useProductReviewsInfiniteQuery(wanted, {skip: ofFactory});
  const factoryReviews = useFactoryReviewsInfiniteQuery(wanted, {skip: !ofFactory});
  const query = ofFactory ? factoryReviews : productReviews;
  return (
    <AppScreen title={t('reviews.title')} savedAt={query.fulfilledTimeStamp}>
      <ReviewList
        query={query}
        filters={reviewFilters}
        filter={filter}
        onFilter={setFilter}
        namesProducts={ofFactory}
      />
    </AppScreen>
  );
}
