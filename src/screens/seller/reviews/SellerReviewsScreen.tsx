import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Review,
  type SellerReviewFilter,
  sellerReviewFilters,
} from '../../../../models/reviews';
import {Button} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import {
  useSellerReviewCountsQuery,
  useSellerReviewsInfiniteQuery,
} from '../../../services/reviewsApi';
import {ReviewList} from '../../reviews/components/ReviewList';
import {ReplySheet} from './ReplySheet';

export function SellerReviewsScreen(): ReactElement {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<SellerReviewFilter>('unanswered');
  const [replying, setReplying] = useState<{review: Review; visible: boolean}>();
  const list = useSellerReviewsInfiniteQuery({filter});
  const counts = useSellerReviewCountsQuery();
  return (
    <AppScreen title={t('reviews.title')} savedAt={list.fulfilledTimeStamp}>
      <ReviewList
        namesProducts
        query={{...list, refetch: () => Promise.all([list.refetch(), counts.refetch()])}}
        filters={sellerReviewFilters}
        filter={filter}
        onFilter={setFilter}
        unanswered={counts.data?.unanswered}
        renderAction={review =>
          review.reply === null && (
            <Button
              small
              variant="outline"
              icon="reply-outline"
              label={t('reviews.reply.action')}
              onPress={() => setReplying({review, visible: true})}
            />
          )
        }
      />
      {replying && (
        <ReplySheet
          key={replying.review.id}
          {...replying}
          onClose={() => setReplying({...replying, visible: false})}
        />
      )}
    </AppScreen>
  );
}
