import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Cart, CartItem} from '../../../../models/cart';
import {formatVnd, sumOf} from '../../../../models/money';
import {subtotalOf} from '../../../../models/pricing';
import {Button, FloatingTotal, Notice, ScrollBody, useNarrow} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useAppDispatch} from '../../../hooks/useStore';
import {cartSaved, setCartItem} from '../../../services/cartApi';
import {BrowseInstead} from '../../product/components/BrowseInstead';
import {cartFailure} from '../cartFailure';
import {flagOf} from '../flagOf';
import {CartStore} from './CartStore';

export function CartContents({
  cart,
  onRefresh,
}: {
  cart: Cart;
  onRefresh: () => unknown;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const narrow = useNarrow();
  const dispatch = useAppDispatch();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const checkingOut = useRef(false);

  const {stores} = cart;
  const isTicked = (item: CartItem): boolean => !flagOf(item) && (ticks[item.variantId] ?? true);
  const chosen = stores.flatMap(store => store.items).filter(isTicked);
  const units = t('orders.units', {count: sumOf(chosen, item => item.qty)});
  const saving = sumOf(chosen, item => (item.price - item.unitPrice) * item.qty);

  function tick(items: CartItem[], ticked: boolean): void {
    checkingOut.current = false;
    setTicks({...ticks, ...Object.fromEntries(items.map(item => [item.variantId, ticked]))});
  }

  function setQty(store: Cart['stores'][number], item: CartItem, qty: number): void {
    checkingOut.current = false;
    dispatch(setCartItem(store, {...item, qty})).catch((error: unknown) =>
      toast.show(cartFailure(item, error)),
    );
    if (qty === 0) {
      // The server takes back only what it could sell.
      const undo = (): void => setQty(store, item, Math.min(item.qty, item.stock));
      toast.info(
        t('cart.removed'),
        item.soldOut ? undefined : {label: t('common.undo'), onPress: undo},
      );
    }
  }

  /** An edit during the wait calls it off, since `chosen` is no longer what the buyer wants. */
  async function checkOut(): Promise<void> {
    checkingOut.current = true;
    if ((await dispatch(cartSaved())) && checkingOut.current && navigation.isFocused()) {
      toast.dismiss();
      navigation.navigate('Checkout', {
        lines: chosen.map(({variantId, qty}) => ({variantId, qty})),
      });
    }
  }

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {saving > 0 && (
          <Notice
            icon="crown"
            tone="gold"
            text={t('cart.memberSaving', {amount: formatVnd(saving)})}
          />
        )}
        {stores.map(store => (
          <CartStore
            key={store.storeId}
            store={store}
            isTicked={isTicked}
            onTick={tick}
            onQty={(item, qty) => setQty(store, item, qty)}
          />
        ))}
        {stores.length === 0 && (
          <BrowseInstead
            icon="cart-outline"
            title={t('cart.empty')}
            message={t('cart.emptyHint')}
          />
        )}
      </ScrollBody>
      {stores.length > 0 && (
        <FloatingTotal
          label={narrow ? units : `${t('cart.subtotal')} · ${units}`}
          total={formatVnd(subtotalOf(chosen))}>
          <Button
            label={t('cart.checkOut')}
            iconAfter="arrow-right"
            disabled={chosen.length === 0}
            onPress={checkOut}
          />
        </FloatingTotal>
      )}
    </>
  );
}
