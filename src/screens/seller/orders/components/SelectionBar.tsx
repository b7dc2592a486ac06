import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Order} from '../../../../../models/orders';
import {Button, FloatingTotal, Stack, useNarrow} from '../../../../components';
import {useOnline} from '../../../../context/ConnectivityContext';
import type {Fulfilment} from '../useFulfilment';

interface Props {
  /** All pending, or all waiting for pickup. */
  orders: Order[];
  fulfilment: Fulfilment;
}

export function SelectionBar({orders, fulfilment}: Props): ReactElement {
  const {t} = useTranslation();
  const shared = {disabled: !useOnline(), small: useNarrow(), style: styles.button};
  return (
    <FloatingTotal
      label={t('sellerOrders.chosen')}
      total={t('sellerOrders.orders', {count: orders.length})}>
      {orders[0]?.status === 'pending' ? (
        <Button
          {...shared}
          icon="printer-outline"
          label={t('sellerOrders.acceptAndPrint')}
          onPress={() => fulfilment.acceptAndPrint(orders)}
        />
      ) : (
        <Stack row gap={6}>
          <Button
            {...shared}
            variant="outline"
            label={t('sellerOrders.print')}
            onPress={() => fulfilment.print(orders)}
          />
          <Button
            {...shared}
            label={t(
              orders.every(({atCounter}) => atCounter)
                ? 'counter.enterShort'
                : 'sellerOrders.handOver',
            )}
            onPress={() => fulfilment.handOver(orders)}
          />
        </Stack>
      )}
    </FloatingTotal>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, paddingHorizontal: 8}});
