import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/orders';
import {BottomBar, Button, ConfirmSheet, useNarrow} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useToast} from '../../../context/ToastContext';
import {useCall} from '../../../hooks/useCall';
import {useCancelOrderMutation} from '../../../services/ordersApi';
import {failureText} from '../../../utils/failureText';

/** What the buyer can do with an order. */
export function OrderActions({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const call = useCall();
  const narrow = useNarrow();
  const online = useOnline();
  const [cancelOrder] = useCancelOrderMutation();
  const [asking, setAsking] = useState(false);
  const {id, code} = order;
  const cancellable = order.actions.includes('cancel');

  async function cancel(): Promise<void> {
    const {error} = await cancelOrder({id});
    if (error) {
      toast.error(failureText(error));
    } else {
      setAsking(false);
      toast.success(t('orders.cancel.done', {code}));
    }
  }

  return (
    <BottomBar>
      {cancellable && (
        <Button
          fill
          variant="dangerOutline"
          label={t('orders.cancel.action')}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      <Button
        fill
        variant="outline"
        icon={narrow ? undefined : 'phone-outline'}
        label={t('orders.callFactory')}
        onPress={() => call(order.storePhone)}
      />
      <ConfirmSheet
        danger
        visible={asking && cancellable}
        title={t('orders.cancel.title', {code})}
        message={t('orders.cancel.message')}
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        onConfirm={cancel}
        onClose={() => setAsking(false)}
      />
    </BottomBar>
  );
}
