import type {CartItem} from '../../../models/cart';

/** Why a line cannot be ordered as it stands, if it cannot. */
export function flagOf(item: CartItem): 'withdrawn' | 'soldOut' | 'short' | undefined {
  if (item.soldOut) {
    return item.withdrawn ? 'withdrawn' : 'soldOut';
  }
  return item.qty > item.stock ? 'short' : undefined;
}
