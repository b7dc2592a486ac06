import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Line} from '../../../../models/cart';
import {Notice} from '../../../components';
import {itemsOf} from '../../../components/listRows';
import {useOrdersInfiniteQuery} from '../../../services/ordersApi';
import {ageOf} from '../../seller/orders/ageOf';

/** Names an unshipped order for the same goods, which its buyer may never have heard was placed. */
export function EarlierOrder({lines}: {lines: Line[]}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentData} = useOrdersInfiniteQuery({tab: 'all'});
  const order = itemsOf(currentData?.pages).find(
    ({status, items}) =>
      (status === 'pending' || status === 'confirmed') &&
      items.some(item => lines.some(line => line.variantId === item.variantId)),
  );
  return order ? (
    <Notice
      icon="package-variant-closed"
      tone="gold"
      text={t('checkout.earlier.text', {
        code: order.code,
        age: ageOf(order.createdAt, t).toLowerCase(),
      })}
      action={{
        label: t('checkout.earlier.open'),
        onPress: () => navigation.navigate('Order', {id: order.id}),
      }}
    />
  ) : null;
}
