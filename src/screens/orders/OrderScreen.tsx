import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, QueryView, Row, ScrollBody} from '../../components';
import {useCall} from '../../hooks/useCall';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useServerNow} from '../../hooks/useServerNow';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useOrderQuery} from '../../services/ordersApi';
import {useOpenProduct} from '../product/useOpenProduct';
import {LineStanding} from '../returns/components/LineStanding';
import {OrderReturns} from '../returns/components/OrderReturns';
import {OrderReviews} from '../reviews/components/OrderReviews';
import {AskCard} from '../support/components/AskCard';
import {Delivery} from './components/Delivery';
import {OrderActions} from './components/OrderActions';
import {OrderLines} from './components/OrderLines';
import {OrderTotals} from './components/OrderTotals';
import {Refunds} from './components/Refunds';
import {PaymentState, Standing} from './components/Standing';
import {Timeline} from './components/Timeline';

export function OrderScreen({route, navigation}: ScreenProps<'Order'>): ReactElement {
  const {t} = useTranslation();
  const openProduct = useOpenProduct();
  const query = useOrderQuery({id: route.params.id});
  const now = useServerNow(query);
  const call = useCall();
  const {code, storePhone} = query.currentData ?? {};
  useRefetchOnReturn(query);
  return (
    <AppScreen
      title={code ? t('orders.named', {code}) : t('orders.title')}
      menu={
        storePhone
          ? [
              {
                icon: 'phone-outline',
                label: t('orders.callFactory'),
                onPress: () => call(storePhone),
              },
            ]
          : []
      }
      savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {order => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <Standing order={order} now={now} />
              <Refunds refunds={order.refunds} />
              <OrderReturns order={order} side="buyer" now={now} />
              {order.deliveredAt && <OrderReviews order={order} />}
              <Timeline copyable order={order} />
              <AskCard orderId={order.id} />
              <Card>
                <Row
                  icon="factory"
                  title={order.storeName}
                  onPress={() => navigation.navigate('Factory', {id: order.storeId})}
                />
                <Divider />
                <OrderLines
                  items={order.items}
                  renderNote={line => (
                    <LineStanding line={line} deliveredAt={order.deliveredAt} now={now} />
                  )}
                  onPress={({productId, title, image}) =>
                    openProduct({id: productId, title, image})
                  }
                />
              </Card>
              {(order.deliveredAt || order.status === 'shipped') && (
                <Card>
                  <Row
                    icon="shield-check-outline"
                    title={t('origin.title')}
                    subtitle={t('origin.scanHint')}
                    onPress={() => navigation.navigate('Scan')}
                  />
                </Card>
              )}
              <OrderTotals order={order}>
                <PaymentState order={order} />
              </OrderTotals>
              <Delivery order={order} />
            </ScrollBody>
            <OrderActions order={order} now={now} />
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}
