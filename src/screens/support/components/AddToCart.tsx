import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/products';
import {IconTile, Touchable} from '../../../components';
import {usePending} from '../../../components/usePending';
import {useAttempt} from '../../../hooks/useAttempt';
import {useLazyProductQuery} from '../../../services/catalogueApi';
import {layout} from '../../../utils/theme';
import {useAddToCart} from '../../cart/useAddToCart';
import {useOpenProduct} from '../../product/useOpenProduct';

/** Adds one, or opens the product when there is an option to choose first. */
export function AddToCart({product: {id, title, stock}}: {product: Product}): ReactElement | null {
  const {t} = useTranslation();
  const open = useOpenProduct();
  const attempt = useAttempt();
  const add = useAddToCart();
  const [fetchProduct] = useLazyProductQuery();
  const [busy, press] = usePending(() =>
    attempt(async () => {
      const detail = await fetchProduct({id}).unwrap();
      const [only, another] = detail.variants;
      return only && !another ? add(detail, {variantId: only.id, qty: 1}) : open(detail);
    }),
  );
  return stock > 0 ? (
    <Touchable
      aria-label={t('support.addToCart', {title})}
      aria-busy={busy}
      disabled={busy}
      onPress={press}>
      <IconTile name="cart-plus" size={layout.target} tone={busy ? 'muted' : 'primary'} />
    </Touchable>
  ) : null;
}
