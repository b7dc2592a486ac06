import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrderDetail, OrderEvent} from '../../../../models/orders';
import {formatMoment} from '../../../../models/time';
import {Card, Icon, type IconName, Label, Stack, Text} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';
import type {Accent} from '../../../utils/theme';
import {CopyButton} from './CopyButton';
import {statusLooks} from './OrderStatus';

export function Timeline({
  order,
  copyable,
}: {
  order: OrderDetail;
  copyable?: boolean;
}): ReactElement {
  const {events, trackingCode, status} = order;
  return (
    <EventList
      events={events}
      trackingCode={trackingCode}
      tone={statusLooks[status].tone}
      copyable={copyable}
    />
  );
}

interface Props {
  events: Omit<OrderEvent, 'orderId'>[];
  trackingCode: string | null;
  /** Of the latest event. */
  tone: Accent;
  /** Gives the tracking code a copy button, which needs the app's clipboard. */
  copyable?: boolean;
}

/** A failed attempt leaves the status as it was, and must not look like progress. */
function markOf(code: string | undefined, tone: Accent): {name: IconName; tone: Accent} {
  if (code === 'payment_failed' || code === 'delivery_failed') {
    return {name: 'alert-circle', tone: 'gold'};
  }
  if (code === 'refunded') {
    return {name: 'check-circle', tone: 'success'};
  }
  return {name: tone === 'danger' ? 'close-circle' : 'check-circle', tone};
}

/** What has happened to an order or a return, the latest first. */
export function EventList({events, trackingCode, tone, copyable}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const mark = markOf(events.at(-1)?.code, tone);
  return (
    <Card>
      <Stack row justify="space-between">
        <Label>{t('orders.timeline')}</Label>
        {trackingCode && copyable ? (
          <CopyButton text={trackingCode} label={t('orders.trackingCode')} />
        ) : (
          <Text selectable variant="strong">
            {trackingCode}
          </Text>
        )}
      </Stack>
      <View role="list">
        {[...events].reverse().map((event, index) => {
          const latest = index === 0;
          const hasEarlier = index < events.length - 1;
          return (
            <Stack key={index} row role="listitem" align="stretch">
              <View style={styles.rail}>
                {latest ? <Icon {...mark} /> : <View style={styles.dot} />}
                {hasEarlier && <View style={styles.thread} />}
              </View>
              <Stack fill gap={0} style={hasEarlier && styles.spaced}>
                <Text variant="strong" tone={latest ? mark.tone : 'text'}>
                  {event.description}
                </Text>
                {event.note ? <Text>{event.note}</Text> : null}
                <Text variant="caption" tone="muted">
                  {formatMoment(event.at)}
                </Text>
              </Stack>
            </Stack>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  rail: {width: 20, alignItems: 'center', gap: 2},
  dot: {width: 8, height: 8, marginVertical: 6, borderRadius: 4, backgroundColor: colors.muted},
  thread: {flex: 1, width: 2, backgroundColor: colors.skeleton},
  spaced: {paddingBottom: 12},
}));
