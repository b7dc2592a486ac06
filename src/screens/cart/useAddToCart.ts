import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {CartItem, Line} from '../../../models/cart';
import type {Variant} from '../../../models/products';
import {useToast} from '../../context/ToastContext';
import type {CartStore} from '../../features/cartSlice';
import {usePriceOf} from '../../hooks/usePriceOf';
import {useAppDispatch} from '../../hooks/useStore';
import {addToCart} from '../../services/cartApi';
import {cartFailure} from './cartFailure';

/** Enough of a product to draw its line before the server has. */
type Goods = CartStore & {title: string; images: string[]; variants: Variant[]};

/** Adds a line at once and says so. If the server will not have it, another toast says why. */
export function useAddToCart(): (goods: Goods, wanted: Line) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const priceOf = usePriceOf();
  return ({storeId, storeName, province, title, images, variants}, wanted) => {
    const variant = variants.find(({id}) => id === wanted.variantId);
    if (!variant) {
      return;
    }
    const {productId, label, price, stock} = variant;
    const item: CartItem = {
      ...wanted,
      ...{productId, title, label, price, stock},
      image: images[0] ?? null,
      unitPrice: priceOf(variant),
      soldOut: false,
      withdrawn: false,
    };
    toast.success(t('catalogue.product.added'), {
      label: t('catalogue.product.viewCart'),
      onPress: () => navigation.navigate('Cart'),
    });
    dispatch(addToCart({storeId, storeName, province}, item)).catch((error: unknown) =>
      toast.show(cartFailure(item, error)),
    );
  };
}
