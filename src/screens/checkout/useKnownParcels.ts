import type {Line} from '../../../models/cart';
import {isMember, unitPriceOf} from '../../../models/pricing';
import type {ProductDetail} from '../../../models/products';
import {useAppSelector, useUser} from '../../hooks/useStore';
import {cartApi} from '../../services/cartApi';
import {selectOpened} from '../../services/catalogueApi';
import type {PricedLine} from '../orders/components/OrderLines';

/** What one store would send. */
export interface Parcel {
  storeId: string;
  storeName: string;
  items: PricedLine[];
}

function parcelOf(product: ProductDetail, member: boolean): Parcel {
  const {storeId, storeName, title, images} = product;
  const items = product.variants.map(variant => ({
    ...variant,
    variantId: variant.id,
    title,
    image: images[0] ?? null,
    unitPrice: unitPriceOf(variant, member),
    qty: 1,
  }));
  return {storeId, storeName, items};
}

/** The lines as the cart or the product's page showed them, for while there is no quote. */
export function useKnownParcels(lines: Line[], buyNow: boolean): Parcel[] {
  const user = useUser();
  const {data: cart} = cartApi.endpoints.cart.useQueryState();
  const product = useAppSelector(state =>
    buyNow ? selectOpened(state, lines[0]?.variantId) : undefined,
  );
  const known: Parcel[] = product
    ? [parcelOf(product, !!user && isMember(user, new Date()))]
    : (cart?.stores ?? []);
  return known
    .map(parcel => ({
      ...parcel,
      items: parcel.items.flatMap(item => {
        const line = lines.find(({variantId}) => variantId === item.variantId);
        return line ? {...item, ...line} : [];
      }),
    }))
    .filter(parcel => parcel.items.length > 0);
}
