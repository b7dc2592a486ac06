import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Pin} from '../../../../models/lives';
import {formatVnd, groupDigits} from '../../../../models/money';
import {smallPicture} from '../../../../models/uploads';
import {Card, Picture, Stack, Text, Touchable, useNarrow, useStrip} from '../../../components';
import {usePriceOf} from '../../../hooks/usePriceOf';
import {layout} from '../../../utils/theme';

const GAP = 8;
const PEEK = 14;

export interface PinControls {
  renderAction?: (pin: Pin) => ReactNode;
  onOpen?: (pin: Pin) => void;
}

export function numbered({number, title}: Pick<Pin, 'number' | 'title'>): string {
  return `${number} · ${title}`;
}

export function PinCard({
  pin,
  width,
  renderAction,
  onOpen,
}: PinControls & {pin: Pin; width?: number}): ReactElement {
  const {t} = useTranslation();
  const strip = useStrip('danger');
  const price = usePriceOf()(pin);
  const Frame = onOpen ? Touchable : View;
  return (
    <Card style={[pin.isShown && strip, styles.card, {width}]}>
      <Frame onPress={onOpen && (() => onOpen(pin))} style={styles.product}>
        <Picture uri={pin.image && smallPicture(pin.image)} size={useNarrow() ? 48 : 60} />
        <Stack fill gap={0}>
          {pin.isShown && (
            <Text variant="tab" weight={700} tone="danger">
              {t('live.shown')}
            </Text>
          )}
          <Text variant="strong" numberOfLines={width ? 1 : 2}>
            {numbered(pin)}
          </Text>
          <View style={styles.terms}>
            <Text variant="price" tone={price < pin.price ? 'gold' : 'primary'}>
              {formatVnd(price)}
            </Text>
            <Text variant="caption" tone={pin.stock > 0 ? 'muted' : 'danger'}>
              {pin.stock > 0
                ? t('live.left', {units: groupDigits(pin.stock)})
                : t('catalogue.product.soldOut')}
            </Text>
          </View>
        </Stack>
      </Frame>
      {renderAction?.(pin)}
    </Card>
  );
}

/** One pinned product at a time, with the edge of the next in view. */
export function Pins({pins, ...controls}: PinControls & {pins: Pin[]}): ReactElement | null {
  const width = useWindowDimensions().width - 2 * layout.gutter - (pins.length > 1 ? PEEK : 0);
  return pins.length > 0 ? (
    <ScrollView
      // It starts afresh, at the product being shown, when that changes.
      key={pins.find(({isShown}) => isShown)?.productId}
      horizontal
      snapToInterval={width + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {pins.map(pin => (
        <PinCard key={pin.productId} pin={pin} width={width} {...controls} />
      ))}
    </ScrollView>
  ) : null;
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, marginHorizontal: -layout.gutter},
  row: {paddingHorizontal: layout.gutter, gap: GAP},
  card: {padding: 10, flexDirection: 'row', alignItems: 'center', gap: GAP},
  product: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  terms: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6},
});
