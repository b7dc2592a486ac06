import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../../models/money';
import type {Order} from '../../../../../models/orders';
import {shortProvince} from '../../../../../models/places';
import {Card, KeyValue} from '../../../../components';
import {useToast} from '../../../../context/ToastContext';
import {useHandInOrderMutation} from '../../../../services/counterApi';
import {TrackingCodeSheet} from '../../../counter/TrackingCodeSheet';

interface Props {
  orders: Order[];
  onClose: () => void;
}

/** Asks for each parcel's code in turn. Each is saved at once, so stopping halfway loses nothing. */
export function HandInSheet({orders, onClose}: Props): ReactElement | null {
  const {t} = useTranslation();
  const toast = useToast();
  const [handIn] = useHandInOrderMutation();
  const [{at, saved}, setProgress] = useState({at: 0, saved: 0});
  const order = orders[at];
  if (!order) {
    return null;
  }
  const {id, code, address, trackingCode: current} = order;

  function finish(count: number): void {
    onClose();
    if (count > 0) {
      toast.success(current ? t('counter.corrected') : t('sellerOrders.handedOver', {count}));
    }
  }

  function moveOn(count: number): void {
    return at + 1 < orders.length ? setProgress({at: at + 1, saved: count}) : finish(count);
  }

  const isOneOfMany = orders.length > 1;
  return (
    <TrackingCodeSheet
      title={
        isOneOfMany
          ? t('counter.oneOfMany', {at: at + 1, all: orders.length})
          : t(current ? 'counter.correct' : 'counter.enter')
      }
      current={current}
      save={trackingCode => handIn({id, trackingCode}).unwrap()}
      onSaved={() => moveOn(saved + 1)}
      onSkip={isOneOfMany ? () => moveOn(saved) : undefined}
      onClose={() => finish(saved)}>
      <Card aria-live="polite">
        <KeyValue label={t('counter.order')} value={code} />
        <KeyValue
          label={t('counter.recipient')}
          value={`${address.recipient} · ${shortProvince(address.province)}`}
        />
        <KeyValue
          label={t('counter.toCollect')}
          value={order.paymentMethod === 'cod' ? formatVnd(order.total) : t('counter.nothing')}
        />
      </Card>
    </TrackingCodeSheet>
  );
}
