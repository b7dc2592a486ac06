import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, StyleSheet} from 'react-native';
import type {Product} from '../../../../../models/products';
import {Card, type MenuAction, MoreMenu, Touchable} from '../../../../components';
import {SwipeRow} from '../../../../components/SwipeRow';
import {useToast} from '../../../../context/ToastContext';
import {useShareActions} from '../../../../hooks/useShare';
import {useEditProductMutation} from '../../../../services/sellerProductsApi';
import {failureText} from '../../../../utils/failureText';
import {useOpenProduct} from '../../../product/useOpenProduct';
import type {Listing} from '../listing';
import {ProductSummary} from './ProductSummary';

const LEAST_SWIPE = 16;

interface Props {
  product: Product;
  /** Buyers see nothing of a suspended store, whatever a product's own status. */
  suspended: boolean;
  onDelete: () => void;
}

export function ProductRow({product, suspended, onDelete}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  const toast = useToast();
  const share = useShareActions();
  const [editProduct] = useEditProductMutation();
  const pressedAt = useRef<number>(undefined);
  const {id, title} = product;

  async function setStatus(status: Listing['status']): Promise<void> {
    const {error} = await editProduct({id, status});
    if (error) {
      toast.error(failureText(error));
    } else {
      toast.success(t(status === 'active' ? 'sellerProducts.published' : 'sellerProducts.drafted'));
    }
  }

  const {edit, remove, publish, unpublish, view} = {
    edit: {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ProductForm', {id}),
    },
    remove: {label: t('common.delete'), icon: 'trash-can-outline', danger: true, onPress: onDelete},
    publish: {
      label: t('sellerProducts.publish'),
      icon: 'storefront-outline',
      onPress: () => setStatus('active'),
    },
    unpublish: {
      label: t('sellerProducts.unpublish'),
      icon: 'eye-off-outline',
      onPress: () => setStatus('draft'),
    },
    view: {
      label: t('store.viewAsBuyer'),
      icon: 'eye-outline',
      onPress: () => openProduct(product),
    },
  } satisfies Record<string, MenuAction>;
  const whileActive = suspended ? [unpublish] : [view, share.product(product), unpublish];
  const whileDraft = product.takenDownFor ? [] : [publish];

  // The row follows the pointer, so a swipe ends on it and would count as a tap too.
  function editUnlessSwiped(event: GestureResponderEvent): void {
    const from = pressedAt.current;
    const swiped = from !== undefined && Math.abs(event.nativeEvent.pageX - from) >= LEAST_SWIPE;
    pressedAt.current = undefined;
    if (!swiped) {
      edit.onPress();
    }
  }

  return (
    // The key keeps a row that is swiped open from being reused for another product.
    <SwipeRow key={id} actions={[edit, remove]}>
      <Card style={styles.card}>
        <Touchable
          onPressIn={event => (pressedAt.current = event.nativeEvent.pageX)}
          onPress={editUnlessSwiped}
          style={styles.summary}>
          <ProductSummary product={product} suspended={suspended} />
        </Touchable>
        <MoreMenu
          label={t('sellerProducts.actionsFor', {title})}
          actions={[edit, ...(product.status === 'active' ? whileActive : whileDraft), remove]}
        />
      </Card>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 0, padding: 0},
  summary: {flex: 1, padding: 12, paddingRight: 0},
});
