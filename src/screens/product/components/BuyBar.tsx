import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Line} from '../../../../models/cart';
import type {Product} from '../../../../models/products';
import {type Action, BottomBar, Button, Stack, Text} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {useAppDispatch, useUser} from '../../../hooks/useStore';
import {useWhenSignedIn} from '../../../hooks/useWhenSignedIn';
import {changeCart} from '../../../services/cartApi';
import {useMyStoreQuery} from '../../../services/storeApi';
import {cartFailureText} from '../../cart/cartFailureText';

interface Props {
  product: Product;
  line?: Line;
}

export function BuyBar({product, line}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const toast = useToast();
  const whenSignedIn = useWhenSignedIn();
  const {currentData: myStore} = useMyStoreQuery(undefined, {
    skip: !useUser()?.roles.includes('seller'),
    refetchOnMountOrArgChange: false,
  });

  async function add(wanted: Line): Promise<void> {
    try {
      await dispatch(changeCart('addToCart', wanted));
      toast.success(t('catalogue.product.added'), {
        label: t('catalogue.product.viewCart'),
        onPress: () => navigation.navigate('Cart'),
      });
    } catch (error) {
      toast.error(cartFailureText(error));
    }
  }

  if (myStore?.id === product.storeId) {
    return (
      <NotForSale
        reason={t('catalogue.product.own')}
        label={t('catalogue.product.edit')}
        onPress={() => navigation.navigate('ProductForm', {id: product.id})}
      />
    );
  }
  if (product.stock === 0) {
    return (
      <NotForSale
        reason={t('catalogue.product.allSold')}
        label={t('catalogue.product.similar')}
        onPress={() => openTab('Search', {category: product.category})}
      />
    );
  }
  return (
    <BottomBar>
      <Button
        fill
        variant="outline"
        label={t('catalogue.product.addToCart')}
        disabled={!line}
        onPress={() => line && whenSignedIn(() => add(line))}
      />
      <Button
        fill
        label={t('catalogue.product.buyNow')}
        disabled={!line}
        onPress={() => line && navigation.navigate('Checkout', {lines: [line], buyNow: true})}
      />
    </BottomBar>
  );
}

function NotForSale({reason, ...instead}: Action & {reason: string}): ReactElement {
  return (
    <BottomBar>
      <Stack fill gap={8}>
        <Text center variant="chip" tone="muted">
          {reason}
        </Text>
        <Button variant="outline" {...instead} />
      </Stack>
    </BottomBar>
  );
}
