import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatVnd, groupDigits} from '../../../../models/money';
import type {Product, Variant} from '../../../../models/products';
import {Badge, Stack, Text, Touchable} from '../../../components';
import {usePriceOf} from '../../../hooks/usePriceOf';
import {layout} from '../../../utils/theme';
import {RatingLink} from '../../reviews/components/RatingLink';

const FEW_LEFT = 5;

export function ProductSummary({
  product,
  variant,
}: {
  product: Product;
  variant?: Variant;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offer = variant ?? product;
  const unitPrice = usePriceOf()(offer);
  const reduced = unitPrice < offer.price;
  return (
    <Stack gap={6}>
      <Stack row wrap gap={8}>
        <Text variant="display" tone={reduced ? 'gold' : 'primary'}>
          {formatVnd(unitPrice)}
        </Text>
        {reduced && (
          <Text struck tone="muted">
            {formatVnd(offer.price)}
          </Text>
        )}
        {offer.memberPrice !== null && (
          <Touchable style={styles.toMembership} onPress={() => navigation.navigate('Membership')}>
            <Badge
              sentence
              icon="crown"
              tone="gold"
              label={
                reduced
                  ? t('catalogue.product.yourMemberPrice')
                  : t('catalogue.product.memberPrice', {amount: formatVnd(offer.memberPrice)})
              }
            />
          </Touchable>
        )}
      </Stack>
      <Text selectable role="heading" variant="heading">
        {product.title}
      </Text>
      <Stack row wrap justify="space-between">
        <Stack row wrap gap={4}>
          <RatingLink product={product} />
          <Text tone="muted">
            {product.sold > 0
              ? t('catalogue.product.sold', {units: groupDigits(product.sold)})
              : t('catalogue.product.noneSold')}
          </Text>
        </Stack>
        {offer.stock > 0 ? (
          <Badge
            tone={offer.stock > FEW_LEFT ? 'success' : 'gold'}
            label={t('catalogue.product.left', {units: groupDigits(offer.stock)})}
          />
        ) : (
          <Badge tone="danger" label={t('catalogue.product.soldOut')} />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  toMembership: {minHeight: layout.target, justifyContent: 'center'},
});
