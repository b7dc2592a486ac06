import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import {awaitsPayment} from '../../../../models/orderFlow';
import {
  BottomBar,
  Button,
  Card,
  Divider,
  KeyValue,
  QueryView,
  ScrollBody,
} from '../../../components';
import {useCall} from '../../../hooks/useCall';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useSellerOrderQuery} from '../../../services/sellerOrdersApi';
import {Delivery} from '../../orders/components/Delivery';
import {OrderLines} from '../../orders/components/OrderLines';
import {StatusCard} from '../../orders/components/OrderStatus';
import {OrderTotals} from '../../orders/components/OrderTotals';
import {Timeline} from '../../orders/components/Timeline';
import {DeclineSheet} from './components/DeclineSheet';
import {OrderActions} from './components/OrderActions';

export function SellerOrderScreen({route}: ScreenProps<'SellerOrder'>): ReactElement {
  const {t} = useTranslation();
  const call = useCall();
  const query = useSellerOrderQuery({id: route.params.id});
  const [declining, setDeclining] = useState(false);
  const code = query.currentData?.code;
  return (
    <AppScreen
      title={code ? t('orders.named', {code}) : t('orders.title')}
      savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {order => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <StatusCard
                status={order.status}
                meaning={t(
                  `sellerOrders.meaning.${awaitsPayment(order) ? 'unpaid' : order.status}`,
                )}
              />
              <Card>
                <OrderLines items={order.items} />
              </Card>
              <Delivery order={order} />
              <Button
                small
                variant="outline"
                icon="phone-outline"
                label={t('sellerOrders.callBuyer')}
                onPress={() => call(order.address.phone)}
              />
              <OrderTotals order={order}>
                {order.status !== 'cancelled' && (
                  <>
                    <Divider />
                    <KeyValue
                      strong
                      tone="success"
                      label={t('sellerOrders.receives')}
                      value={formatVnd(order.total - order.shippingFee)}
                    />
                  </>
                )}
              </OrderTotals>
              <Timeline order={order} />
            </ScrollBody>
            {order.actions.length > 0 && (
              <BottomBar>
                <OrderActions order={order} onDecline={() => setDeclining(true)} />
              </BottomBar>
            )}
            {declining && <DeclineSheet order={order} onClose={() => setDeclining(false)} />}
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}
