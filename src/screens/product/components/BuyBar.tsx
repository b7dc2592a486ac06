import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Line} from '../../../../models/cart';
import type {Product, Variant} from '../../../../models/products';
import {type Action, BottomBar, Button, Stack, Text} from '../../../components';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {useUser} from '../../../hooks/useStore';
import {useWhenSignedIn} from '../../../hooks/useWhenSignedIn';
import {useMyStoreQuery} from '../../../services/storeApi';
import {useAddToCart} from '../../cart/useAddToCart';

interface Props {
  product: Product;
  variants?: Variant[];
  line?: Line;
}

export function BuyBar({product, variants = [], line}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const add = useAddToCart();
  const whenSignedIn = useWhenSignedIn();
  const {currentData: myStore} = useMyStoreQuery(undefined, {
    skip: !useUser()?.roles.includes('seller'),
    refetchOnMountOrArgChange: false,
  });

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
        onPress={() => line && whenSignedIn(() => add({...product, variants}, line))}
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
