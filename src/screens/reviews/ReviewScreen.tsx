import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderDetail} from '../../../models/orders';
import {Card, EmptyState, Notice, QueryView, ScrollBody} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useOrderQuery} from '../../services/ordersApi';
import {useOrderReviewsQuery} from '../../services/reviewsApi';
import {OrderLines} from '../orders/components/OrderLines';
import {useOpenProduct} from '../product/useOpenProduct';
import {ReviewCard} from './components/ReviewCard';
import {ReviewForm} from './components/ReviewForm';
import {useReviewActions} from './useReviewActions';

/** The buyer's own review of a product: the form, and once it is sent, the review and its reply. */
export function ReviewScreen({route, navigation}: ScreenProps<'Review'>): ReactElement {
  const {t} = useTranslation();
  const openProduct = useOpenProduct();
  const {orderId, productId} = route.params;
  const order = useOrderQuery({id: orderId});
  const written = useOrderReviewsQuery({id: orderId});
  const [{onOpenPhoto}, overlays] = useReviewActions();
  const review = written.currentData?.reviews.find(one => one.productId === productId);

  function body({items, deliveredAt}: OrderDetail): ReactElement {
    const line = items.find(item => item.productId === productId);
    if (!line || !deliveredAt) {
      const back = {label: t('common.back'), onPress: () => navigation.goBack()};
      return <EmptyState icon="star-outline" title={t('reviews.notReceived')} action={back} />;
    }
    if (!review) {
      return <ReviewForm orderId={orderId} line={line} />;
    }
    return (
      <ScrollBody onRefresh={written.refetch}>
        {!review.shown && (
          <Notice icon="eye-off-outline" tone="danger" text={t('reviews.takenDownHint')} />
        )}
        <Card>
          <OrderLines
            items={[line]}
            onPress={({title, image}) => openProduct({id: productId, title, image})}
          />
        </Card>
        <ReviewCard review={review} onOpenPhoto={onOpenPhoto} />
      </ScrollBody>
    );
  }

  return (
    <AppScreen title={t('reviews.mine')} savedAt={written.fulfilledTimeStamp}>
      <QueryView query={written}>{() => <QueryView query={order}>{body}</QueryView>}</QueryView>
      {overlays}
    </AppScreen>
  );
}
