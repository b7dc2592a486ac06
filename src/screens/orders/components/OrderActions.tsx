import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import {canPay} from '../../../../models/orderFlow';
import type {Order} from '../../../../models/orders';
import {BottomBar, Button, ConfirmSheet, useNarrow} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useToast} from '../../../context/ToastContext';
import {useCall} from '../../../hooks/useCall';
import {useCancelOrderMutation, useConfirmReceiptMutation} from '../../../services/ordersApi';
import {failureText} from '../../../utils/failureText';
import {PayButton} from '../../pay/components/PayPrompt';
import {ReturnButton} from '../../returns/components/ReturnButton';
import {canReturn} from '../../returns/returnWindow';

type Question = 'cancel' | 'receipt';

/** What the buyer can do with an order: at most two buttons. The ⋮ menu can always call. */
export function OrderActions({order, now}: {order: Order; now: Date}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const call = useCall();
  const narrow = useNarrow();
  const online = useOnline();
  const [cancel] = useCancelOrderMutation();
  const [confirmReceipt] = useConfirmReceiptMutation();
  const [asking, setAsking] = useState<Question>();
  const {id, code} = order;
  const cancellable = order.actions.includes('cancel');
  const receivable = order.actions.includes('confirmReceipt');
  const payable = canPay(order, now);
  const isFull = payable || (receivable && canReturn(order, now));
  const refund =
    order.paymentStatus === 'paid'
      ? t('orders.cancel.refund', {amount: formatVnd(order.total)})
      : '';
  const close = (): void => setAsking(undefined);

  async function agree(question: Question): Promise<void> {
    const {error} = await (question === 'cancel' ? cancel({id}) : confirmReceipt({id}));
    if (error) {
      toast.error(failureText(error));
    } else {
      close();
      toast.success(t(`orders.${question}.done`, {code}));
    }
  }

  return (
    <BottomBar>
      <ReturnButton order={order} now={now} />
      {cancellable && (
        <Button
          fill
          variant="dangerOutline"
          label={t('orders.cancel.action')}
          disabled={!online}
          onPress={() => setAsking('cancel')}
        />
      )}
      {!isFull && (
        <Button
          fill
          variant="outline"
          icon={narrow ? undefined : 'phone-outline'}
          label={t('orders.callFactory')}
          disabled={!order.storePhone}
          onPress={() => call(order.storePhone)}
        />
      )}
      {payable && <PayButton checkoutId={order.checkoutId} />}
      {receivable && (
        <Button
          fill
          label={t('orders.receipt.action')}
          disabled={!online}
          onPress={() => setAsking('receipt')}
        />
      )}
      <ConfirmSheet
        danger
        visible={asking === 'cancel' && cancellable}
        title={t('orders.cancel.title', {code})}
        message={`${t('orders.cancel.message')} ${refund}`.trim()}
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        onConfirm={() => agree('cancel')}
        onClose={close}
      />
      <ConfirmSheet
        visible={asking === 'receipt' && receivable}
        title={t('orders.receipt.title', {code})}
        message={t('orders.receipt.message')}
        confirmLabel={t('orders.receipt.confirm')}
        cancelLabel={t('orders.receipt.notYet')}
        onConfirm={() => agree('receipt')}
        onClose={close}
      />
    </BottomBar>
  );
}
