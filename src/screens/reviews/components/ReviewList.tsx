import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Review, ReviewPage, SellerReviewFilter} from '../../../../models/reviews';
import {Card, ChipTabs, EmptyState, PagedList} from '../../../components';
import type {PagedQuery} from '../../../components/PagedList';
import {layout} from '../../../utils/theme';
import {useReviewActions} from '../useReviewActions';
import {RatingSummary} from './RatingSummary';
import {ReviewCard} from './ReviewCard';

interface Props<Filter> {
  /** Its `data` outlasts a change of filter, so the rating stays in place. */
  query: PagedQuery<Review> & {data?: {pages: ReviewPage[]}};
  filters: readonly Filter[];
  filter: Filter;
  onFilter: (filter: Filter | 'all') => void;
  unanswered?: number;
  namesProducts?: boolean;
  renderAction?: (review: Review) => ReactNode;
}

export function ReviewList<Filter extends SellerReviewFilter>({
  query,
  filters,
  filter,
  onFilter,
  unanswered,
  namesProducts,
  renderAction,
}: Props<Filter>): ReactElement {
  const {t} = useTranslation();
  const [actions, overlays] = useReviewActions();
  const rating = query.data?.pages[0]?.rating;

  function chipOf(value: SellerReviewFilter): {label: string; count?: number} {
    if (value === 'all' || value === 'photos' || value === 'unanswered') {
      return {
        label: t(`reviews.filters.${value}`),
        count: value === 'unanswered' ? unanswered : undefined,
      };
    }
    const stars = Number(value);
    return {label: t('reviews.stars', {count: stars}), count: rating?.spread[stars - 1]};
  }

  const noMatch = (
    <EmptyState
      icon={filter === 'unanswered' ? 'comment-check-outline' : 'filter-outline'}
      title={t(filter === 'unanswered' ? 'reviews.reply.allDone' : 'reviews.noMatch')}
      action={{label: t('reviews.showAll'), onPress: () => onFilter('all')}}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        header={
          rating && (
            <>
              <Card style={styles.summary}>
                <RatingSummary rating={rating} />
              </Card>
              <ChipTabs
                options={filters.map(value => ({value, ...chipOf(value)}))}
                value={filter}
                onChange={onFilter}
              />
            </>
          )
        }
        renderItem={review => (
          <ReviewCard review={review} namesProduct={namesProducts} {...actions}>
            {renderAction?.(review)}
          </ReviewCard>
        )}
        empty={
          rating ? (
            noMatch
          ) : (
            <EmptyState
              icon="star-outline"
              title={t('reviews.none')}
              message={t('reviews.onlyBuyers')}
            />
          )
        }
      />
      {overlays}
    </>
  );
}

const styles = StyleSheet.create({summary: {margin: layout.gutter, marginBottom: 0}});
