import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd, groupDigits} from '../../../../../models/money';
import type {Product} from '../../../../../models/products';
import {LOW_STOCK_BELOW} from '../../../../../models/stock';
import {smallPicture} from '../../../../../models/uploads';
import {Badge, Picture, Stack, Text, useNarrow} from '../../../../components';

const tones = {active: 'success', draft: 'text', hidden: 'danger'} as const;

export function ProductSummary({
  product,
  suspended,
}: {
  product: Product;
  suspended: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const narrow = useNarrow();
  const [cover] = product.images;
  const whenActive = suspended ? 'hidden' : 'active';
  const status = product.status === 'active' ? whenActive : 'draft';
  return (
    <Stack row align="flex-start">
      <Picture uri={cover && smallPicture(cover)} size={narrow ? 64 : 88} />
      <Stack fill gap={3}>
        <Text variant="strong" numberOfLines={2}>
          {product.title}
        </Text>
        <Text variant="price" tone="primary">
          {formatVnd(product.price)}
        </Text>
        <Text variant="caption" tone="muted">
          {t('sellerProducts.counts', {
            stock: groupDigits(product.stock),
            sold: groupDigits(product.sold),
          })}
        </Text>
        <Stack row wrap gap={6}>
          {product.takenDownFor ? (
            <Badge tone="danger" label={t('reports.takenDown')} />
          ) : (
            <Badge tone={tones[status]} label={t(`sellerProducts.status.${status}`)} />
          )}
          {product.stock === 0 && <Badge tone="danger" label={t('sellerProducts.soldOut')} />}
          {product.stock > 0 && product.stock < LOW_STOCK_BELOW && (
            <Badge tone="gold" label={t('sellerProducts.lowStock')} />
          )}
        </Stack>
      </Stack>
    </Stack>
  );
}
