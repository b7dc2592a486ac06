import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ChatOrder} from '../../../../models/chat';
import {formatVnd} from '../../../../models/money';
import type {Product} from '../../../../models/products';
import {formatMoment} from '../../../../models/time';
import {smallPicture} from '../../../../models/uploads';
import {Icon, IconTile, Picture, Stack, Text, Touchable, useNarrow} from '../../../components';
import {layout} from '../../../utils/theme';
import {statusLooks} from '../../orders/components/OrderStatus';

interface ProductProps {
  product: Product;
  onPress?: () => void;
  action?: ReactNode;
}

export function ProductRow({product, onPress, action}: ProductProps): ReactElement {
  const {t} = useTranslation();
  const narrow = useNarrow();
  const [cover] = product.images;
  const Frame = onPress ? Touchable : View;
  return (
    <Stack row gap={6}>
      <Frame onPress={onPress} style={[styles.row, styles.fill]}>
        <Picture uri={cover && smallPicture(cover)} size={narrow ? 48 : 60} />
        <Stack fill gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {product.title}
          </Text>
          <Text variant="price" tone="primary">
            {formatVnd(product.price)}
          </Text>
          {product.memberPrice !== null && (
            <Text variant="caption" weight={600} tone="gold">
              {t('catalogue.product.memberPrice', {amount: formatVnd(product.memberPrice)})}
            </Text>
          )}
          {product.stock === 0 && (
            <Text variant="caption" tone="danger">
              {t('catalogue.product.soldOut')}
            </Text>
          )}
        </Stack>
      </Frame>
      {action}
    </Stack>
  );
}

export function OrderRow({order, onPress}: {order: ChatOrder; onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const {icon, tone} = statusLooks[order.status];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <Stack fill gap={0}>
        <Text variant="strong">{t(`orders.status.${order.status}`)}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.roomForAccents}>
          {order.code} · {order.title}
        </Text>
        <Text variant="caption" tone="muted">
          {formatMoment(order.updatedAt)}
        </Text>
      </Stack>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: layout.target, flexDirection: 'row', alignItems: 'center', gap: 10},
  fill: {flex: 1},
  roomForAccents: {paddingTop: 2},
});
