import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Order} from '../../../../models/orders';
import {PayPrompt} from '../../pay/components/PayPrompt';
import {OrderCard} from './OrderCard';

export function MyOrderCard({order}: {order: Order}): ReactElement {
  const navigation = useNavigation();
  const {id, checkoutId, deadline, actions} = order;
  return (
    <OrderCard order={order} onPress={() => navigation.navigate('Order', {id})}>
      {deadline && actions.includes('pay') ? (
        <PayPrompt checkoutId={checkoutId} deadline={deadline} />
      ) : null}
    </OrderCard>
  );
}
