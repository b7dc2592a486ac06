import type {User} from '../../../models/accounts';
import type {Party} from '../../../models/orderFlow';
import {found} from '../../../models/refusals';
import type {Seller} from '../context';

export function asBuyer(user: User): Party {
  return {side: 'buyer', id: user.id};
}

export function asSeller(seller: Seller): Party {
  return {side: 'seller', id: seller.storeId};
}

/** The one check of whose an order is. */
export function ownedBy<Deal extends {buyerId: string; storeId: string}>(
  {side, id}: Party,
  deal: Deal | undefined,
): Deal {
  return found((side === 'buyer' ? deal?.buyerId : deal?.storeId) === id ? deal : undefined);
}
