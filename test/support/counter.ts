import {demoPriceList} from '../../dev/demo/seedPriceList';
import {type PriceList, priceListRoute, savePriceListRoute} from '../../models/priceList';
import {handInOrderRoute} from '../../models/shipping';
import type {Market} from './market';
import type {Seller} from './people';

export async function setPriceList({operator}: Market, changes?: Partial<PriceList>) {
  const {saved} = await operator.call(priceListRoute);
  const list = {...demoPriceList, ...changes};
  return operator.call(savePriceListRoute, {list, version: saved?.version ?? 0});
}

let issued = 100_000_000;

export function newTrackingCode() {
  return `EB${++issued}VN`;
}

/** Accepts a pending order and hands it in at the counter. */
export async function handIn(
  seller: Seller,
  order: {id: string},
  trackingCode = newTrackingCode(),
) {
  await seller.accept(order);
  return seller.call(handInOrderRoute, {id: order.id, trackingCode});
}
