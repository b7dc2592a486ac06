import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrderDetail} from '../../../../models/orders';
import {formatMoment} from '../../../../models/time';
import {Card, Icon, Label, Stack, Text} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';
import {statusLooks} from './OrderStatus';

/** What has happened to an order, the latest first. */
export function Timeline({order}: {order: OrderDetail}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tone} = statusLooks[order.status];
  const mark = order.status === 'cancelled' ? 'close-circle' : 'check-circle';
  return (
    <Card>
      <Stack row justify="space-between">
        <Label>{t('orders.timeline')}</Label>
        {order.trackingCode ? (
          <Text selectable variant="strong">
            {order.trackingCode}
          </Text>
        ) : null}
      </Stack>
      <View role="list">
        {[...order.events].reverse().map((event, index) => {
          const latest = index === 0;
          const hasEarlier = index < order.events.length - 1;
          return (
            <Stack key={index} row role="listitem" align="stretch">
              <View style={styles.rail}>
                {latest ? <Icon name={mark} tone={tone} /> : <View style={styles.dot} />}
                {hasEarlier && <View style={styles.thread} />}
              </View>
              <Stack fill gap={0} style={hasEarlier && styles.spaced}>
                <Text variant="strong" tone={latest ? tone : 'text'}>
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
