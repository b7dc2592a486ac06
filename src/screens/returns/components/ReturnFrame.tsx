import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Side} from '../../../../models/orderFlow';
import type {ReturnDetail} from '../../../../models/returns';
import {Card, Divider, type MenuAction, QueryView, Row, ScrollBody} from '../../../components';
import type {Query} from '../../../components/QueryView';
import {useCall} from '../../../hooks/useCall';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {AppScreen} from '../../../navigations/AppScreen';
import {OrderLines} from '../../orders/components/OrderLines';
import {Refunds} from '../../orders/components/Refunds';
import {CounterGuide} from './CounterGuide';
import {Exchange} from './Exchange';
import {ParcelGuide} from './ParcelGuide';
import {RefundSummary} from './RefundSummary';
import {ReturnTimeline} from './ReturnTimeline';
import {TurnCard} from './TurnCard';

interface Props {
  side: Side;
  query: Query<ReturnDetail> & {isUninitialized: boolean; fulfilledTimeStamp?: number};
  /** What this side can do about it. */
  children: (request: ReturnDetail) => ReactNode;
}

/** A return's screen, for its buyer or its seller. */
export function ReturnFrame({side, query, children: actions}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isBuyer = side === 'buyer';
  const call = useCall();
  const phone = isBuyer ? undefined : query.currentData?.pickup.phone;
  const menu: MenuAction[] = phone
    ? [{icon: 'phone-outline', label: t('sellerOrders.callBuyer'), onPress: () => call(phone)}]
    : [];
  useRefetchOnReturn(query);
  return (
    <AppScreen menu={menu} title={t('returns.one')} savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {request => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <TurnCard request={request} side={side} query={query} />
              {isBuyer && request.stage === 'to_send' && !request.counter && (
                <ParcelGuide request={request} />
              )}
              {isBuyer && request.counter?.takesCode && (
                <CounterGuide request={request} sendTo={request.counter.sendTo} />
              )}
              <Refunds refunds={request.refunds ?? []} />
              <Exchange request={request} />
              <Card>
                <Row
                  icon="package-variant-closed"
                  title={t('orders.named', {code: request.orderCode})}
                  subtitle={isBuyer ? request.storeName : request.pickup.recipient}
                  onPress={() =>
                    navigation.navigate(
                      isBuyer ? 'Order' : 'SellerOrder',
                      {id: request.orderId},
                      {pop: true},
                    )
                  }
                />
                <Divider />
                <OrderLines items={request.items} />
                <Divider />
                <RefundSummary request={request} />
              </Card>
              <ReturnTimeline copyable request={request} />
            </ScrollBody>
            {actions(request)}
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}
