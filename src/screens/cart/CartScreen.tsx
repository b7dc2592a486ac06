import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useAppSelector} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import {selectCart, useCartQuery} from '../../services/cartApi';
import {CartContents} from './components/CartContents';

export function CartScreen(): ReactElement {
  const {t} = useTranslation();
  const {dismiss} = useToast();
  const query = useCartQuery();
  const currentData = useAppSelector(selectCart);
  useRefetchOnReturn(query);
  // "Added to your cart" would cover the first line.
  useEffect(dismiss, [dismiss]);
  return (
    <AppScreen title={t('navigation.cart')} savedAt={query.fulfilledTimeStamp}>
      <QueryView query={{...query, currentData}}>
        {cart => <CartContents cart={cart} onRefresh={query.refetch} />}
      </QueryView>
    </AppScreen>
  );
}
