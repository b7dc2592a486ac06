import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatVnd} from '../../../../../models/money';
import type {Order} from '../../../../../models/orders';
import {shortProvince} from '../../../../../models/places';
import {formatMoment} from '../../../../../models/time';
import {smallPicture} from '../../../../../models/uploads';
import {
  Badge,
  Card,
  Checkbox,
  Icon,
  type IconName,
  Picture,
  Stack,
  Text,
  Touchable,
} from '../../../../components';
import type {Selection} from '../../../../hooks/useSelection';
import {layout, type Tone} from '../../../../utils/theme';
import {StatusBadge} from '../../../orders/components/OrderStatus';
import {ageOf} from '../ageOf';
import {type Task, taskOf} from '../situation';

const paymentTones = {
  cod: 'gold',
  paid: 'success',
  unpaid: 'danger',
  failed: 'danger',
  refunded: 'text',
} as const;

const taskLooks: Record<Task, {name: IconName; tone: Tone}> = {
  unpaid: {name: 'timer-sand', tone: 'muted'},
  pending: {name: 'clock-outline', tone: 'muted'},
  confirmed: {name: 'clock-outline', tone: 'muted'},
  handedOver: {name: 'truck-check-outline', tone: 'success'},
  handedIn: {name: 'truck-check-outline', tone: 'success'},
  unconfirmed: {name: 'barcode-off', tone: 'gold'},
  overdue: {name: 'clock-alert-outline', tone: 'danger'},
  restock: {name: 'package-variant', tone: 'gold'},
};

interface Props {
  order: Order;
  /** For a list that mixes statuses. */
  withStatus: boolean;
  /** For a list whose orders can be ticked. */
  selection?: Selection<Order>;
  onPress: () => void;
}

export function SellerOrderCard({order, withStatus, selection, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {code, paymentMethod, paymentStatus, deadline, trackingCode} = order;
  const payment = paymentMethod === 'cod' && paymentStatus === 'unpaid' ? 'cod' : paymentStatus;
  const task = taskOf(order);
  const heading = <Text variant="price">{code}</Text>;
  return (
    <Card style={styles.card}>
      <Stack row wrap gap={0} justify="space-between" style={styles.head}>
        {selection ? (
          <Checkbox label={t('sellerOrders.choose', {code})} {...selection.tickOf(order)}>
            {heading}
          </Checkbox>
        ) : (
          heading
        )}
        {withStatus ? (
          <StatusBadge status={order.status} />
        ) : (
          <Badge tone={paymentTones[payment]} label={t(`sellerOrders.payment.${payment}`)} />
        )}
      </Stack>
      <Touchable onPress={onPress} style={styles.body}>
        <Goods order={order} />
        {trackingCode && (
          <Fact name="barcode" tone="muted" text={t('sellerOrders.tracking', {trackingCode})} />
        )}
        {task && (
          <Fact
            {...taskLooks[task]}
            text={t(`sellerOrders.tasks.${task}`, {
              deadline: deadline ? formatMoment(deadline) : '',
            })}
          />
        )}
      </Touchable>
    </Card>
  );
}

function Goods({order}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const [first, ...others] = order.items;
  return first ? (
    <Stack row style={styles.goods}>
      <Picture uri={first.image && smallPicture(first.image)} size={60} />
      <Stack fill gap={2}>
        <Stack row gap={8} align="flex-start">
          <Text variant="strong" numberOfLines={2} style={styles.text}>
            {first.title}
          </Text>
          <Text variant="strong">× {first.qty}</Text>
        </Stack>
        {first.label ? (
          <Text variant="caption" weight={700}>
            {first.label}
          </Text>
        ) : null}
        {others.length > 0 && (
          <Text variant="caption">{t('orders.moreLines', {count: others.length})}</Text>
        )}
        <Stack row wrap gap={2}>
          <Text variant="caption" tone="muted">
            {shortProvince(order.address.province)} · {ageOf(order.createdAt, t)}
          </Text>
          <Text variant="price" style={styles.total}>
            {formatVnd(order.total)}
          </Text>
        </Stack>
      </Stack>
    </Stack>
  ) : null;
}

function Fact({name, tone, text}: {name: IconName; tone: Tone; text: string}): ReactElement {
  return (
    <Stack row gap={6}>
      <Icon name={name} size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 4, gap: 0},
  head: {minHeight: layout.target, alignContent: 'center'},
  body: {gap: 4},
  goods: {marginBottom: 4},
  text: {flex: 1},
  total: {marginLeft: 'auto'},
});
