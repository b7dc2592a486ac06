import type {ReactElement} from 'react';
import type {StockItem} from '../../../../../models/stock';
import {smallPicture} from '../../../../../models/uploads';
import {Icon, Picture, Stack, Text, Touchable} from '../../../../components';

export function VariantHeading({
  item,
  onPress,
}: {
  item: StockItem;
  onPress?: () => void;
}): ReactElement {
  const detail = [item.label, item.sku].filter(Boolean).join(' · ');
  const heading = (
    <Stack row>
      <Picture uri={item.image && smallPicture(item.image)} size={48} />
      <Stack fill gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {onPress && <Icon name="chevron-right" tone="muted" />}
    </Stack>
  );
  return onPress ? <Touchable onPress={onPress}>{heading}</Touchable> : heading;
}
