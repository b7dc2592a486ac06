import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatVnd, sumOf} from '../../../models/money';
import {awaitsPayment} from '../../../models/orderFlow';
import type {Order} from '../../../models/orders';
import {
  BottomBar,
  Button,
  IconTile,
  Label,
  QueryView,
  ScrollBody,
  Stack,
  Text,
} from '../../components';
import {useOpenTab} from '../../hooks/useOpenTab';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useCheckoutQuery} from '../../services/checkoutApi';
import {MyOrderCard} from '../orders/components/MyOrderCard';

const FRESH_SECONDS = 5;

export function OrderPlacedScreen({route}: ScreenProps<'OrderPlaced'>): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const query = useCheckoutQuery(
    {id: route.params.checkoutId},
    {refetchOnMountOrArgChange: FRESH_SECONDS},
  );
  return (
    <AppScreen
      title={t('checkout.placed.title')}
      savedAt={query.fulfilledTimeStamp}
      footer={
        <BottomBar>
          <Button
            fill
            variant="outline"
            label={t('checkout.myOrders')}
            onPress={() => openTab('Orders', {tab: 'all'})}
          />
          <Button fill label={t('checkout.placed.keepShopping')} onPress={() => openTab('Home')} />
        </BottomBar>
      }>
      <QueryView query={query}>
        {({orders}) => (
          <ScrollBody onRefresh={query.refetch}>
            <Thanks
              orders={orders.filter(order => order.status !== 'cancelled' && !awaitsPayment(order))}
            />
            {orders.map(order => (
              <MyOrderCard key={order.id} order={order} />
            ))}
          </ScrollBody>
        )}
      </QueryView>
    </AppScreen>
  );
}

function Thanks({orders}: {orders: Order[]}): ReactElement | null {
  const {t} = useTranslation();
  const cashDue = sumOf(orders, order => (order.paymentStatus === 'unpaid' ? order.total : 0));
  return orders.length > 0 ? (
    <Stack align="center" style={styles.thanks}>
      <IconTile name="check-bold" tone="success" size={72} />
      <Stack gap={2}>
        <Text center role="heading" variant="title">
          {t('checkout.placed.heading')}
        </Text>
        <Text center tone="muted">
          {orders.length > 1
            ? t('checkout.placed.manyParcels', {stores: orders.length})
            : t('checkout.placed.oneParcel')}
        </Text>
      </Stack>
      <Stack align="center" gap={0}>
        <Label>{t(cashDue > 0 ? 'checkout.placed.cashDue' : 'checkout.placed.paid')}</Label>
        <Text center variant="display">
          {formatVnd(cashDue || sumOf(orders, order => order.total))}
        </Text>
      </Stack>
    </Stack>
  ) : null;
}

const styles = StyleSheet.create({thanks: {paddingVertical: 12}});
