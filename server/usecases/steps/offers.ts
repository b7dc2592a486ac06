import type {User} from '../../../models/accounts';
import type {OrderLine} from '../../../models/orders';
import {unitPriceOf} from '../../../models/pricing';
import {type Problem, shortOf} from '../../../models/problems';
import {Refusal} from '../../../models/refusals';
import type {Offer} from '../../records/offers';
import type {Shortage} from '../../records/stock';

export type Wanted = Offer & {qty: number};
export type StoreShare = Pick<Offer, 'storeId' | 'storeName' | 'pickup'> & {wanted: Wanted[]};

/** The request's field for a variant's quantity. */
type FieldOf = (variantId: string) => string;

/** Stores in the order that they first appear. */
export function byStore(all: Wanted[]): StoreShare[] {
  const shares = new Map<string, StoreShare>();
  for (const offer of all) {
    const {storeId, storeName, pickup} = offer;
    const share = shares.get(storeId) ?? {storeId, storeName, pickup, wanted: []};
    share.wanted.push(offer);
    shares.set(storeId, share);
  }
  return [...shares.values()];
}

export function pricedLine(
  offer: Wanted,
  member: boolean,
): Omit<OrderLine, 'image' | 'returnDays'> & Pick<Offer, 'imageId'> {
  const {variantId, productId, title, label, imageId, price, qty} = offer;
  const unitPrice = unitPriceOf(offer, member);
  return {variantId, productId, title, label, imageId, price, unitPrice, qty};
}

export function outOfStock(shortages: Shortage[], fieldOf: FieldOf): Refusal {
  const fields = shortages.map(({variantId, stock}): [string, Problem] => [
    fieldOf(variantId),
    shortOf(stock),
  ]);
  return new Refusal('out_of_stock', {fields: Object.fromEntries(fields)});
}

export function checkBuyable(buyer: User, wanted: Wanted[], fieldOf: FieldOf): void {
  const withdrawn = wanted.find(offer => !offer.onSale);
  if (withdrawn) {
    throw new Refusal('not_sold', {fields: {[fieldOf(withdrawn.variantId)]: 'notSold'}});
  }
  if (wanted.some(offer => offer.ownerId === buyer.id)) {
    throw new Refusal('own_store');
  }
  const short = wanted.filter(offer => offer.stock < offer.qty);
  if (short.length > 0) {
    throw outOfStock(short, fieldOf);
  }
}
