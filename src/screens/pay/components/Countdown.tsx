import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Checkout} from '../../../../models/checkout';
import {formatVnd} from '../../../../models/money';
import {awaitsPayment} from '../../../../models/orderFlow';
import {MINUTE, SECOND} from '../../../../models/time';
import {EventCard, Text, useNarrow} from '../../../components';

const URGENT = 5 * MINUTE;

/** `28:41`, and its colour. */
export function countdownTo(deadline: string, now: Date): {time: string; tone: 'gold' | 'danger'} {
  const left = Math.max(0, Date.parse(deadline) - now.getTime());
  const seconds = Math.ceil(left / SECOND);
  const parts = [Math.floor(seconds / 60), seconds % 60];
  return {
    time: parts.map(part => String(part).padStart(2, '0')).join(':'),
    tone: left < URGENT ? 'danger' : 'gold',
  };
}

interface Props {
  deadline: string;
  now: Date;
  /** Explains an amount that is not the order's own total. */
  checkout?: Checkout;
  title?: string;
}

export function CountdownCard({deadline, now, checkout, title}: Props): ReactElement {
  const {t} = useTranslation();
  const narrow = useNarrow();
  const {time, tone} = countdownTo(deadline, now);
  const {orders = [], receivedVnd = 0, dueVnd = 0, paymentFailed} = checkout ?? {};
  const together = orders.filter(awaitsPayment).length;
  return (
    <EventCard
      icon={narrow ? undefined : 'timer-outline'}
      tone={tone}
      title={title ?? t(paymentFailed ? 'pay.awaited' : 'pay.holding')}
      subtitle={t('pay.orCancelled')}
      trailing={
        <Text role="timer" variant="total" tone={tone} style={styles.time}>
          {time}
        </Text>
      }>
      {together > 1 && <Text variant="caption">{t('pay.together', {together})}</Text>}
      {receivedVnd > 0 && (
        <Text role="alert" variant="chip">
          {t('pay.short', {received: formatVnd(receivedVnd), due: formatVnd(dueVnd)})}
        </Text>
      )}
    </EventCard>
  );
}

// Wide enough for any digits, so that the words beside them hold still.
const styles = StyleSheet.create({time: {minWidth: 72, textAlign: 'right'}});
