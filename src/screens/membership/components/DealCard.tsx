import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MemberDeal} from '../../../../models/memberships';
import {formatVnd} from '../../../../models/money';
import {smallPicture} from '../../../../models/uploads';
import {Badge, Card, Picture, Stack, Text} from '../../../components';
import {usePriceOf} from '../../../hooks/usePriceOf';
import {useOpenProduct} from '../../product/useOpenProduct';

/** `compact` is for a row that scrolls sideways. */
function PlainDealCard({deal, compact}: {deal: MemberDeal; compact?: boolean}): ReactElement {
  const {t} = useTranslation();
  const open = useOpenProduct();
  const priceOf = usePriceOf();
  const {variantId, image, label, price, memberPrice} = deal;
  return (
    <Card
      style={[styles.card, compact && styles.compact]}
      onPress={() => open({...deal, unitPrice: priceOf(deal)}, variantId)}>
      <Picture uri={image && smallPicture(image)} size={compact ? 60 : 96} />
      <Stack fill gap={2}>
        <Text variant="strong" numberOfLines={compact ? 1 : 2}>
          {deal.title}
        </Text>
        {!compact && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {[label, deal.storeName].filter(Boolean).join(' · ')}
          </Text>
        )}
        <Stack row wrap gap={0} align="baseline">
          <Text variant="price" tone="gold" style={styles.price}>
            {formatVnd(memberPrice)}
          </Text>
          <Text struck variant="caption" tone="muted">
            {formatVnd(price)}
          </Text>
        </Stack>
        {!compact && (
          <Badge
            sentence
            icon="crown"
            tone="gold"
            label={t('membership.deals.saving', {amount: formatVnd(price - memberPrice)})}
          />
        )}
      </Stack>
    </Card>
  );
}

export const DealCard = memo(PlainDealCard);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 10, gap: 12},
  compact: {width: 272, padding: 8, gap: 10, borderRadius: 16},
  price: {marginRight: 6},
});
