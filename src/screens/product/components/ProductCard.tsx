import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Advertised} from '../../../../models/adPlaces';
import {formatVnd} from '../../../../models/money';
import type {Reason} from '../../../../models/suggestions';
import {smallPicture} from '../../../../models/uploads';
import {Badge, Card, Icon, Picture, Skeleton, Stack, Text} from '../../../components';
import {shortVnd} from '../../../utils/shortVnd';
import {Average} from '../../reviews/components/Average';
import {ReasonStrip} from '../../suggestions/ReasonStrip';
import {useOpenProduct} from '../useOpenProduct';
import {AdFace} from './AdFace';

interface Props {
  product: Advertised & {reason?: Reason};
  onTapAd?: (adId: string) => void;
}

function PlainProductCard({product, onTapAd}: Props): ReactElement {
  const {t} = useTranslation();
  const openProduct = useOpenProduct();
  const {
    ad,
    memberPrice,
    images: [cover],
  } = product;
  const picture = cover && smallPicture(cover);

  function open(): void {
    if (ad) {
      onTapAd?.(ad.id);
    }
    openProduct(product);
  }

  return (
    <Card grid testID="product-card" style={styles.card} onPress={open}>
      {ad ? (
        <AdFace picture={picture} title={product.title} copy={ad.copy} />
      ) : (
        <Picture uri={picture} style={product.stock === 0 && styles.faded} />
      )}
      <Stack gap={4} style={[styles.texts, ad && styles.underAd]}>
        {!ad && (
          <Text variant="chip" weight={700} numberOfLines={2}>
            {product.title}
          </Text>
        )}
        <Stack row wrap gap={0} justify="space-between" style={styles.prices}>
          <Text variant="price" tone="primary" style={styles.price}>
            {formatVnd(product.price)}
          </Text>
          {memberPrice !== null && (
            <Stack
              row
              gap={2}
              aria-label={t('catalogue.product.memberPrice', {amount: formatVnd(memberPrice)})}>
              <Icon name="crown" size={12} tone="gold" />
              <Text variant="caption" weight={800} tone="gold">
                {shortVnd(memberPrice)}
              </Text>
            </Stack>
          )}
        </Stack>
        <Stack gap={0}>
          <Stack row gap={4}>
            <Icon name="check-decagram" size={13} tone="success" />
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.origin}>
              {product.storeName}
            </Text>
          </Stack>
          <Stack row gap={4}>
            <Icon name="map-marker-outline" size={13} tone="muted" />
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.origin}>
              {product.province}
            </Text>
            {product.rating && <Average rating={product.rating} variant="caption" />}
          </Stack>
        </Stack>
      </Stack>
      {product.reason && <ReasonStrip reason={product.reason} />}
      {ad && (
        <View style={styles.flag}>
          <Badge tone="onFill" icon="bullhorn-outline" label={t('ads.label')} />
        </View>
      )}
      {product.stock === 0 && (
        <View style={styles.flag}>
          <Badge tone="onFill" label={t('catalogue.product.soldOut')} />
        </View>
      )}
    </Card>
  );
}

/** A list draws again whenever its query stirs, and its cards are most of that work. */
export const ProductCard = memo(PlainProductCard);

export function ProductCardSkeleton(): ReactElement {
  return (
    <Card grid style={styles.card}>
      <Skeleton square />
      <Stack gap={8} style={styles.texts}>
        <Skeleton />
        <Skeleton width="70%" />
        <Skeleton width="50%" height={16} />
        <Skeleton width="80%" />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  faded: {opacity: 0.5},
  flag: {position: 'absolute', top: 8, left: 8},
  texts: {flexGrow: 1, padding: 10},
  underAd: {flexGrow: 0, paddingTop: 4},
  prices: {marginTop: 'auto'},
  price: {marginRight: 4},
  origin: {flex: 1},
});
