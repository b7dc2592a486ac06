import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../../models/money';
import type {Order} from '../../../../../models/orders';
import {Badge, Card, Divider, Stack, Text, Touchable} from '../../../../components';
import {OrderLines} from '../../../orders/components/OrderLines';
import {StatusBadge} from '../../../orders/components/OrderStatus';
import {ageOf} from '../ageOf';
import {OrderActions} from './OrderActions';

const LINES_SHOWN = 3;
const paymentTones = {
  cod: 'gold',
  paid: 'success',
  unpaid: 'danger',
  failed: 'danger',
  refunded: 'text',
} as const;

interface Props {
  order: Order;
  /** For a list that mixes statuses. */
  withStatus: boolean;
  onPress: () => void;
  onDecline: () => void;
}

export function SellerOrderCard({order, withStatus, onPress, onDecline}: Props): ReactElement {
  const {t} = useTranslation();
  const {items, paymentMethod, paymentStatus} = order;
  const payment = paymentMethod === 'cod' && paymentStatus === 'unpaid' ? 'cod' : paymentStatus;
  return (
    <Card>
      <Touchable onPress={onPress}>
        <Stack gap={10}>
          <Stack row wrap gap={6} justify="space-between">
            <Text variant="price">{order.code}</Text>
            <Stack row gap={6}>
              {withStatus && <StatusBadge status={order.status} />}
              <Badge tone={paymentTones[payment]} label={t(`sellerOrders.payment.${payment}`)} />
            </Stack>
          </Stack>
          <OrderLines items={items.slice(0, LINES_SHOWN)} />
          {items.length > LINES_SHOWN && (
            <Text variant="caption" tone="muted">
              {t('orders.moreLines', {count: items.length - LINES_SHOWN})}
            </Text>
          )}
          <Divider />
          <Stack row gap={8}>
            <Stack fill gap={0}>
              <Text variant="caption" weight={600}>
                {order.address.province}
              </Text>
              <Text variant="caption" tone="muted">
                {ageOf(order.createdAt, t)}
              </Text>
            </Stack>
            <Text variant="price" tone="primary">
              {formatVnd(order.total)}
            </Text>
          </Stack>
        </Stack>
      </Touchable>
      {order.actions.length > 0 && (
        // The key keeps a busy button from being reused for another order.
        <Stack key={order.id} row gap={8}>
          <OrderActions small order={order} onDecline={onDecline} />
        </Stack>
      )}
    </Card>
  );
}
