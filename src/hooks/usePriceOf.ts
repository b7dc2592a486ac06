import {isMember, unitPriceOf} from '../../models/pricing';
import type {Variant} from '../../models/products';
import {useUser} from './useStore';

/** What this user pays for one. */
export function usePriceOf(): (goods: Pick<Variant, 'price' | 'memberPrice'>) => number {
  const user = useUser();
  return goods => unitPriceOf(goods, !!user && isMember(user, new Date()));
}
