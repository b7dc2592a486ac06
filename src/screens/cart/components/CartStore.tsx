import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Cart, CartItem} from '../../../../models/cart';
import {Card, Checkbox, Divider, Stack, Text, Touchable} from '../../../components';
import {layout} from '../../../utils/theme';
import {flagOf} from '../flagOf';
import {CartLine} from './CartLine';

interface Props {
  store: Cart['stores'][number];
  isTicked: (item: CartItem) => boolean;
  onTick: (items: CartItem[], ticked: boolean) => void;
  onQty: (item: CartItem, qty: number) => void;
}

export function CartStore({store, isTicked, onTick, onQty}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const orderable = store.items.filter(item => !flagOf(item));
  return (
    <Card>
      <Stack row gap={10} style={styles.head}>
        <Checkbox
          label={t('cart.choose', {name: store.storeName})}
          checked={orderable.length > 0 && orderable.every(isTicked)}
          disabled={orderable.length === 0}
          onChange={ticked => onTick(orderable, ticked)}
        />
        <Touchable
          role="link"
          style={styles.store}
          onPress={() => navigation.navigate('Factory', {id: store.storeId})}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {store.storeName}
          </Text>
          <Text variant="caption" tone="muted">
            {store.province}
          </Text>
        </Touchable>
      </Stack>
      {store.items.map(item => (
        <Fragment key={item.variantId}>
          <Divider />
          <CartLine
            item={item}
            ticked={isTicked(item)}
            onTick={ticked => onTick([item], ticked)}
            onQty={qty => onQty(item, qty)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {marginVertical: -8},
  store: {flex: 1, minHeight: layout.target, flexDirection: 'row', alignItems: 'center', gap: 8},
  name: {flex: 1},
});
