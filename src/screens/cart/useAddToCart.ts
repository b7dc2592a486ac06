import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Line} from '../../../models/cart';
import {useToast} from '../../context/ToastContext';
import {useAppDispatch} from '../../hooks/useStore';
import {changeCart} from '../../services/cartApi';
import {cartFailureText} from './cartFailureText';

/** Adds a line, and says in a toast how that went. */
export function useAddToCart(): (wanted: Line) => Promise<void> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  return async wanted => {
    try {
      await dispatch(changeCart('addToCart', wanted));
      toast.success(t('catalogue.product.added'), {
        label: t('catalogue.product.viewCart'),
        onPress: () => navigation.navigate('Cart'),
      });
    } catch (error) {
      toast.error(cartFailureText(error));
    }
  };
}
