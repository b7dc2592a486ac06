import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Order} from '../../../../../models/orders';
import {BottomBar, Button} from '../../../../components';
import {useOnline} from '../../../../context/ConnectivityContext';
import type {Fulfilment} from '../useFulfilment';

interface Props {
  order: Order;
  fulfilment: Fulfilment;
  onAsk: (question: 'decline' | 'restock') => void;
}

/** The next things that the server says the factory may do with an order. */
export function OrderActions({order, fulfilment, onAsk}: Props): ReactElement {
  const {t} = useTranslation();
  const {actions, atCounter} = order;
  const main = {fill: true, disabled: !useOnline()};
  const second = {...main, variant: 'outline'} as const;
  return (
    <BottomBar>
      {actions.includes('printLabel') ? (
        <Button
          {...second}
          icon="printer-outline"
          label={t('sellerOrders.print')}
          onPress={() => fulfilment.print([order])}
        />
      ) : (
        actions.includes('decline') && (
          <Button
            {...main}
            variant="dangerOutline"
            label={t('sellerOrders.decline')}
            onPress={() => onAsk('decline')}
          />
        )
      )}
      {actions.includes('accept') && (
        <Button
          {...main}
          label={t('sellerOrders.acceptAndPrint')}
          onPress={() => fulfilment.acceptAndPrint([order])}
          style={styles.wide}
        />
      )}
      {actions.includes('handOver') && (
        <Button
          {...main}
          label={atCounter ? t('counter.enterShort') : t('sellerOrders.handOver')}
          onPress={() => fulfilment.handOver([order])}
        />
      )}
      {atCounter && order.handedOverAt && actions.includes('printLabel') && (
        <Button
          {...second}
          label={t('counter.correctShort')}
          onPress={() => fulfilment.handOver([order])}
        />
      )}
      {actions.includes('restock') && (
        <Button
          {...main}
          label={t('sellerOrders.restock.action')}
          onPress={() => onAsk('restock')}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({wide: {flex: 1.7}});
