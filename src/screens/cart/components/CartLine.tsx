import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type CartItem, MOST_QTY} from '../../../../models/cart';
import {formatVnd} from '../../../../models/money';
import {smallPicture} from '../../../../models/uploads';
import {
  Badge,
  Button,
  Checkbox,
  IconButton,
  Picture,
  Stack,
  Stepper,
  Text,
  Touchable,
  useNarrow,
} from '../../../components';
import {layout} from '../../../utils/theme';
import {nameOf} from '../../orders/components/OrderLines';
import {useOpenProduct} from '../../product/useOpenProduct';
import {flagOf} from '../flagOf';

interface Props {
  item: CartItem;
  ticked: boolean;
  onTick: (ticked: boolean) => void;
  /** 0 removes the line. */
  onQty: (qty: number) => void;
}

export function CartLine({item, ticked, onTick, onQty}: Props): ReactElement {
  const {t} = useTranslation();
  const openProduct = useOpenProduct();
  const pictureSize = useNarrow() ? 56 : 64;
  const flag = flagOf(item);
  const {stock} = item;
  const name = nameOf(item);
  const open = (): void => openProduct({...item, id: item.productId}, item.variantId);
  return (
    <Stack row gap={10} align="flex-start">
      <Stack row gap={10}>
        <Checkbox
          label={t('cart.choose', {name})}
          checked={ticked}
          disabled={!!flag}
          onChange={onTick}
        />
        <Touchable aria-hidden tabIndex={-1} onPress={open}>
          <Picture
            uri={item.image && smallPicture(item.image)}
            size={pictureSize}
            style={item.soldOut && styles.faded}
          />
        </Touchable>
      </Stack>
      <Stack fill gap={0}>
        <Stack row gap={0} align="flex-start">
          <Touchable role="link" onPress={open} style={styles.texts}>
            <Text variant="strong" tone={item.soldOut ? 'muted' : 'text'} numberOfLines={2}>
              {item.title}
            </Text>
            {item.label ? (
              <Text variant="caption" tone="muted">
                {item.label}
              </Text>
            ) : null}
          </Touchable>
          <View style={styles.remove}>
            <IconButton
              icon="trash-can-outline"
              size={20}
              tone="muted"
              label={t('cart.remove', {name})}
              onPress={() => onQty(0)}
            />
          </View>
        </Stack>
        <Stack row wrap gap={4} justify="space-between">
          <UnitPrice item={item} />
          {flag ? (
            <Badge tone="danger" label={t(`cart.flags.${flag}`, {stock})} />
          ) : (
            <Stepper value={item.qty} max={Math.min(stock, MOST_QTY)} onChange={onQty} />
          )}
        </Stack>
        {flag === 'short' && (
          <Button
            small
            variant="link"
            label={t('cart.takeRest', {qty: item.qty, stock})}
            style={styles.takeRest}
            onPress={() => onQty(stock)}
          />
        )}
      </Stack>
    </Stack>
  );
}

function UnitPrice({item}: {item: CartItem}): ReactElement {
  const reduced = item.unitPrice < item.price;
  const tone = reduced ? 'gold' : 'primary';
  return (
    <View>
      <Text variant="strong" weight={900} tone={item.soldOut ? 'muted' : tone}>
        {formatVnd(item.unitPrice)}
      </Text>
      {reduced && (
        <Text struck variant="caption" tone="muted">
          {formatVnd(item.price)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  faded: {opacity: 0.45},
  texts: {flex: 1, minHeight: layout.target, paddingBottom: 4},
  remove: {marginTop: -10, marginRight: -10},
  takeRest: {alignSelf: 'flex-start'},
});
