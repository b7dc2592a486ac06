import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, QueryView, ScrollBody} from '../../../components';
import {useCall} from '../../../hooks/useCall';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useSellerOrderQuery} from '../../../services/sellerOrdersApi';
import {CounterRow} from '../../counter/CounterRow';
import {Delivery} from '../../orders/components/Delivery';
import {OrderLines} from '../../orders/components/OrderLines';
import {Timeline} from '../../orders/components/Timeline';
import {OrderReturns} from '../../returns/components/OrderReturns';
import {DeclineSheet} from './components/DeclineSheet';
import {OrderActions} from './components/OrderActions';
import {Proceeds} from './components/Proceeds';
import {FulfilmentSheets} from './components/FulfilmentSheets';
import {RestockSheet} from './components/RestockSheet';
import {Situation} from './components/Situation';
import {useFulfilment} from './useFulfilment';

export function SellerOrderScreen({route}: ScreenProps<'SellerOrder'>): ReactElement {
  const {t} = useTranslation();
  const call = useCall();
  const query = useSellerOrderQuery({id: route.params.id});
  const fulfilment = useFulfilment();
  const [asking, setAsking] = useState<'decline' | 'restock'>();
  const close = (): void => setAsking(undefined);
  const code = query.currentData?.code;
  return (
    <AppScreen
      title={code ? t('orders.named', {code}) : t('orders.title')}
      savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {order => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <Situation order={order} />
              {order.atCounter && order.actions.includes('handOver') && (
                <Card>
                  <CounterRow />
                </Card>
              )}
              <OrderReturns order={order} side="seller" />
              <Card>
                <OrderLines items={order.items} />
              </Card>
              <Delivery order={order} />
              <Button
                small
                variant="outline"
                icon="phone-outline"
                label={t('sellerOrders.callBuyer')}
                disabled={!order.address.phone}
                onPress={() => call(order.address.phone)}
              />
              <Proceeds order={order} />
              <Timeline copyable order={order} />
              {order.actions.includes('printLabel') && (
                <Button
                  small
                  variant="dangerOutline"
                  label={t('sellerOrders.decline')}
                  onPress={() => setAsking('decline')}
                />
              )}
            </ScrollBody>
            {order.actions.length > 0 && (
              <OrderActions order={order} fulfilment={fulfilment} onAsk={setAsking} />
            )}
            {asking === 'decline' && <DeclineSheet order={order} onClose={close} />}
            {asking === 'restock' && <RestockSheet order={order} onClose={close} />}
            <FulfilmentSheets fulfilment={fulfilment} />
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}
