import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, QueryView, Row, ScrollBody} from '../../components';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useOrderQuery} from '../../services/ordersApi';
import {Delivery} from './components/Delivery';
import {OrderActions} from './components/OrderActions';
import {OrderLines} from './components/OrderLines';
import {StatusCard} from './components/OrderStatus';
import {OrderTotals} from './components/OrderTotals';
import {Timeline} from './components/Timeline';

export function OrderScreen({route, navigation}: ScreenProps<'Order'>): ReactElement {
  const {t} = useTranslation();
  const query = useOrderQuery({id: route.params.id});
  const code = query.currentData?.code;
  useRefetchOnReturn(query);
  return (
    <AppScreen
      title={code ? t('orders.named', {code}) : t('orders.title')}
      savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {order => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <StatusCard status={order.status} meaning={t(`orders.meaning.${order.status}`)} />
              <Timeline order={order} />
              <Card>
                <Row
                  icon="factory"
                  title={order.storeName}
                  onPress={() => navigation.navigate('Factory', {id: order.storeId})}
                />
                <Divider />
                <OrderLines
                  items={order.items}
                  onPress={line => navigation.navigate('Product', {id: line.productId})}
                />
              </Card>
              <OrderTotals order={order} />
              <Delivery order={order} />
            </ScrollBody>
            <OrderActions order={order} />
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}
