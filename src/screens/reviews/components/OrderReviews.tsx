import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/orders';
import type {Review} from '../../../../models/reviews';
import {smallPicture} from '../../../../models/uploads';
import {
  Badge,
  Card,
  CardSkeleton,
  ErrorNotice,
  Icon,
  Picture,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import {useOrderReviewsQuery} from '../../../services/reviewsApi';
import {Stars} from './Stars';

/** Each product of a delivered order, with the buyer's review of it or the way to write one. */
export function OrderReviews({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentData, error, refetch} = useOrderReviewsQuery({id: order.id});
  if (!currentData) {
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <CardSkeleton />;
  }
  const products = new Map(order.items.map(line => [line.productId, line]));
  return (
    <Card label={t('reviews.mine')}>
      {[...products.values()].map(({productId, title, image}) => (
        <Touchable
          key={productId}
          onPress={() => navigation.navigate('Review', {orderId: order.id, productId})}>
          <Stack row>
            <Picture uri={image && smallPicture(image)} size={44} />
            <Stack fill gap={2}>
              <Text variant="strong" numberOfLines={1}>
                {title}
              </Text>
              <Verdict
                review={currentData.reviews.find(review => review.productId === productId)}
              />
            </Stack>
            <Icon name="chevron-right" tone="muted" />
          </Stack>
        </Touchable>
      ))}
    </Card>
  );
}

function Verdict({review}: {review?: Review}): ReactElement {
  const {t} = useTranslation();
  if (!review) {
    return <Badge sentence icon="star-outline" label={t('reviews.write')} />;
  }
  if (!review.shown) {
    return <Badge tone="danger" label={t('reviews.takenDown')} />;
  }
  return (
    <Stack row wrap gap={4}>
      <Stars stars={review.stars} />
      {review.reply ? (
        <Text variant="caption" tone="primary">
          {t('reviews.answered')}
        </Text>
      ) : null}
    </Stack>
  );
}
