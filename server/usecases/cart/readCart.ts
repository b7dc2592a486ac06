import type {User} from '../../../models/accounts';
import {type Cart, cartOf} from '../../../models/cart';
import {isMember} from '../../../models/pricing';
import type {Queries} from '../../platform/database';
import {readOffersInCart} from '../../records/offers';
import {shortProvinceName} from '../../records/places';
import type {Context} from '../context';
import {byStore, pricedLine, type Wanted} from '../steps/offers';
import {withPicture} from '../steps/pictures';

export function showCart(context: Context, buyer: User, inCart: Wanted[]): Cart {
  const member = isMember(buyer, context.clock.now());
  return cartOf(
    byStore(inCart).map(({storeId, storeName, pickup, wanted}) => ({
      storeId,
      storeName,
      province: shortProvinceName(pickup.provinceCode),
      items: wanted.map(offer => ({
        ...withPicture(context, pricedLine(offer, member)),
        stock: offer.onSale ? offer.stock : 0,
        soldOut: !offer.onSale || offer.stock === 0,
        withdrawn: !offer.onSale,
      })),
    })),
  );
}

export async function readCart(context: Context, db: Queries, buyer: User): Promise<Cart> {
  return showCart(context, buyer, await readOffersInCart(db, buyer.id));
}
