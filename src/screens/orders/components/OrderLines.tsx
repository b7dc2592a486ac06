import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatVnd} from '../../../../models/money';
import type {OrderLine} from '../../../../models/orders';
import {subtotalOf} from '../../../../models/pricing';
import {smallPicture} from '../../../../models/uploads';
import {Picture, Stack, Text, Touchable} from '../../../components';
import {layout} from '../../../utils/theme';

export type PricedLine = Omit<OrderLine, 'returnDays'>;

/** Tells a line from the same product's other variants. */
export function nameOf({title, label}: PricedLine): string {
  return label ? `${title} (${label})` : title;
}

interface Props<Line> {
  items: Line[];
  onPress?: (line: Line) => void;
  /** Drawn beneath a line's price. */
  renderNote?: (line: Line) => ReactNode;
}

export function OrderLines<Line extends PricedLine>({
  items,
  onPress,
  renderNote,
}: Props<Line>): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Stack>
      {items.map(line => (
        <Frame key={line.variantId} onPress={onPress && (() => onPress(line))} style={styles.line}>
          <Picture uri={line.image && smallPicture(line.image)} size={60} />
          <Stack fill gap={2}>
            <Text variant="strong" numberOfLines={2}>
              {line.title}
            </Text>
            <Stack row wrap gap={0} justify="space-between">
              <Text variant="caption" tone="muted" style={styles.each}>
                {line.label || formatVnd(line.unitPrice)} × {line.qty}
              </Text>
              <Text
                variant="strong"
                tone={line.unitPrice < line.price ? 'gold' : 'text'}
                style={styles.sum}>
                {formatVnd(subtotalOf([line]))}
              </Text>
            </Stack>
            {renderNote?.(line)}
          </Stack>
        </Frame>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: layout.gap},
  each: {flexShrink: 1, marginRight: 8},
  sum: {marginLeft: 'auto'},
});
