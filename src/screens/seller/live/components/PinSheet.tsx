import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MOST_PINS, type Pin} from '../../../../../models/lives';
import {formatVnd, groupDigits} from '../../../../../models/money';
import type {Product} from '../../../../../models/products';
import {smallPicture} from '../../../../../models/uploads';
import {Button, Checkbox, Picture, Stack, Text} from '../../../../components';
import {ProductPicker} from '../../products/components/ProductPicker';

export type Picked = Pick<Pin, 'productId' | 'title' | 'image'>;

interface Props {
  pinned: Picked[];
  onSave: (picked: Picked[]) => unknown;
  onClose: () => void;
}

export function PinSheet({pinned, onSave, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [picked, setPicked] = useState(pinned);

  function renderRow({id, title, images, price, stock}: Product): ReactElement {
    const others = picked.filter(({productId}) => productId !== id);
    const image = images[0] ?? null;
    return (
      <Checkbox
        label={title}
        checked={others.length < picked.length}
        disabled={others.length >= MOST_PINS}
        onChange={on => setPicked(on ? [...others, {productId: id, title, image}] : others)}>
        <Picture uri={image && smallPicture(image)} size={48} />
        <Stack fill gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {formatVnd(price)} · {t('live.left', {units: groupDigits(stock)})}
          </Text>
        </Stack>
      </Checkbox>
    );
  }

  return (
    <ProductPicker
      renderRow={renderRow}
      title={t('goLive.pins.choose')}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t('goLive.pins.done', {picked: picked.length, most: MOST_PINS})}
          onPress={() => onSave(picked)}
        />
      }
    />
  );
}
