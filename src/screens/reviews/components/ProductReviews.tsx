import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/products';
import {Card, CardSkeleton, ErrorNotice, Row, SectionHeading} from '../../../components';
import {useProductReviewsInfiniteQuery} from '../../../services/reviewsApi';
import {useReviewActions} from '../useReviewActions';
import {RatingSummary} from './RatingSummary';
import {ReviewCard} from './ReviewCard';

const LATEST_SHOWN = 2;

/** Product Detail's section. A product without reviews costs no request. */
export function ProductReviews({product: {id, rating}}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('ProductReviews', {id}),
  };
  return (
    <>
      <SectionHeading title={t('reviews.title')} action={rating ? seeAll : undefined} />
      <Card>
        {rating ? (
          <RatingSummary rating={rating} />
        ) : (
          <Row icon="star-outline" title={t('reviews.none')} subtitle={t('reviews.onlyBuyers')} />
        )}
      </Card>
      {rating && <Latest key={rating.count} id={id} />}
    </>
  );
}

function Latest({id}: {id: string}): ReactElement {
  const {currentData, error, refetch} = useProductReviewsInfiniteQuery({id, limit: LATEST_SHOWN});
  const [actions, overlays] = useReviewActions();
  if (!currentData) {
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <CardSkeleton />;
  }
  return (
    <>
      {currentData.pages[0]?.items.map(review => (
        <ReviewCard key={review.id} review={review} {...actions} />
      ))}
      {overlays}
    </>
  );
}
