import {StackActions, useNavigation} from '@react-navigation/native';
import type {Product} from '../../../models/products';
import {type Glimpse, productTapped} from '../../features/glimpsesSlice';
import {useAppDispatch} from '../../hooks/useStore';

/** Opens a product, which shows what the caller knows of it until the server answers. */
export function useOpenProduct(): (known: Product | Glimpse, variantId?: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (known, variantId) => {
    dispatch(productTapped(known));
    navigation.dispatch(StackActions.push('Product', {id: known.id, variantId}));
  };
}
