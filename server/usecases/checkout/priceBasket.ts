import type {User} from '../../../models/accounts';
import type {Line} from '../../../models/cart';
import {MOST_STORES} from '../../../models/checkout';
import {sumOf} from '../../../models/money';
import {isMember, subtotalOf} from '../../../models/pricing';
import {found, Refusal} from '../../../models/refusals';
import type {Queries} from '../../platform/database';
import {readOffers} from '../../records/offers';
import type {NewOrder} from '../../records/orders';
import {byStore, checkBuyable, pricedLine, type StoreShare} from '../steps/offers';

/** What one store would send. */
export type PricedShare = Omit<StoreShare, 'wanted'> &
  Pick<NewOrder, 'lines' | 'subtotal' | 'weightGrams'>;

export function qtyFieldIn(items: Line[]): (variantId: string) => string {
  return variantId => `items.${items.findIndex(item => item.variantId === variantId)}.qty`;
}

/** Prices the lines as they are on sale now, or refuses them. */
export async function priceBasket(
  db: Queries,
  now: Date,
  buyer: User,
  items: Line[],
): Promise<PricedShare[]> {
  const offers = await readOffers(
    db,
    items.map(item => item.variantId),
  );
  const all = items.map(({variantId, qty}, index) => {
    const offer = offers.find(candidate => candidate.variantId === variantId);
    return {...found(offer, `items.${index}.variantId`), qty};
  });
  checkBuyable(buyer, all, qtyFieldIn(items));

  const shares = byStore(all);
  if (shares.length > MOST_STORES) {
    throw new Refusal('too_many_stores', {values: {limit: MOST_STORES}, field: 'items'});
  }
  const member = isMember(buyer, now);
  return shares.map(({wanted, ...store}) => {
    const lines = wanted.map(offer => ({
      ...pricedLine(offer, member),
      returnDays: offer.returnDays,
    }));
    const weightGrams = sumOf(wanted, offer => offer.weightGrams * offer.qty);
    return {...store, lines, subtotal: subtotalOf(lines), weightGrams};
  });
}
