import type {User} from '../../../models/accounts';
import type {Basket, Quote} from '../../../models/checkout';
import type {Place} from '../../../models/places';
import {found, Refusal} from '../../../models/refusals';
import {findPlaceOf} from '../../records/addresses';
import type {Context} from '../context';
import {carrierRefusal} from '../shipping/bookShipment';
import {quoteParcel} from '../shipping/quoteParcel';
import {priceBasket, type PricedShare} from './priceBasket';

export type ShippedShare = PricedShare &
  Pick<Quote['stores'][number], 'shippingFee' | 'deliveryDays'>;

async function withShipping(
  context: Context,
  share: PricedShare,
  to: Place,
  collectsCash: boolean,
): Promise<ShippedShare> {
  const quote = await quoteParcel(context, {
    from: share.pickup,
    to,
    grams: share.weightGrams,
    valueVnd: share.subtotal,
    codVnd: collectsCash ? share.subtotal : 0,
  }).catch((err: unknown) => {
    context.log.warn({err}, 'The carrier gave no quote');
    throw new Refusal('shipping_unavailable');
  });
  if ('refused' in quote) {
    throw carrierRefusal(quote, share.storeName);
  }
  return {...share, shippingFee: quote.feeVnd, deliveryDays: quote.deliveryDays};
}

/** Asks the carrier about each store's parcel, so it never runs inside a transaction. */
export async function planShipping(
  context: Context,
  buyer: User,
  basket: Basket,
): Promise<{address: Place; shares: ShippedShare[]}> {
  const {database, clock} = context;
  const address = found(await findPlaceOf(database, buyer.id, basket.addressId), 'addressId');
  const priced = await priceBasket(database, clock.now(), buyer, basket.items);
  const shares = await Promise.all(
    priced.map(share => withShipping(context, share, address, basket.paymentMethod === 'cod')),
  );
  return {address, shares};
}
