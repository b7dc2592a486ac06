import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatVnd, sumOf} from '../../../../models/money';
import {awaitsPayment} from '../../../../models/orderFlow';
import type {Order} from '../../../../models/orders';
import {formatMoment} from '../../../../models/time';
import {Badge, Card, Divider, Skeleton, Stack, Text, Touchable} from '../../../components';
import {OrderLines} from './OrderLines';
import {StatusBadge} from './OrderStatus';

const LINES_SHOWN = 2;

interface Props {
  order: Order;
  /** Who the order is with. */
  title?: string;
  onPress: () => void;
  /** Buttons, beneath the part that opens the order. */
  children?: ReactNode;
}

export function OrderCard({
  order,
  title = order.storeName,
  onPress,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const hidden = order.items.length - LINES_SHOWN;
  return (
    <Card>
      <Touchable onPress={onPress}>
        <Stack gap={10}>
          <Stack gap={2}>
            <Stack row gap={8}>
              <Stack fill>
                <Text variant="strong" numberOfLines={1}>
                  {title}
                </Text>
              </Stack>
              {awaitsPayment(order) ? (
                <Badge label={t('pay.awaited')} tone="gold" />
              ) : (
                <StatusBadge status={order.status} />
              )}
            </Stack>
            <Text variant="caption" tone="muted">
              {order.code} · {formatMoment(order.createdAt)}
            </Text>
          </Stack>
          <OrderLines items={order.items.slice(0, LINES_SHOWN)} />
          {hidden > 0 && (
            <Text variant="caption" tone="muted">
              {t('orders.moreLines', {count: hidden})}
            </Text>
          )}
          <Divider />
          <Stack row wrap gap={4} justify="space-between">
            <Text variant="caption" tone="muted">
              {t('orders.units', {count: sumOf(order.items, line => line.qty)})} ·{' '}
              {t(`orders.method.${order.paymentMethod}`)}
            </Text>
            <Text variant="price" tone="primary">
              {formatVnd(order.total)}
            </Text>
          </Stack>
        </Stack>
      </Touchable>
      {children}
    </Card>
  );
}

export function OrderSkeleton(): ReactElement {
  return (
    <Card style={styles.skeleton}>
      <Stack row justify="space-between">
        <Skeleton width="45%" height={16} />
        <Skeleton width="25%" height={16} />
      </Stack>
      <Stack row>
        <Skeleton width={60} height={60} radius={12} />
        <Stack fill gap={10}>
          <Skeleton width="85%" />
          <Skeleton width="40%" />
        </Stack>
      </Stack>
      <Divider />
      <Skeleton height={16} />
    </Card>
  );
}

const styles = StyleSheet.create({skeleton: {flexGrow: 1}});
