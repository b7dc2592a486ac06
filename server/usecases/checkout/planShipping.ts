import type {User} from '../../../models/accounts';
import type {Basket, Quote} from '../../../models/checkout';
import type {Place} from '../../../models/places';
import {found, Refusal} from '../../../models/refusals';
import type {Parcel} from '../../partners/carrier';
import {findPlaceOf} from '../../records/addresses';
import type {Context} from '../context';
import {carrierRefusal} from '../shipping/bookShipment';
import {quoteParcel} from '../shipping/quoteParcel';
import {priceBasket, type PricedShare} from './priceBasket';

type Shipping = Pick<Quote['stores'][number], 'shippingFee' | 'deliveryDays'>;

/** What each store would send, and where. */
export interface ShippingPlan {
  address: Place;
  shipments: {share: PricedShare; parcel: Parcel}[];
}

export async function planShipping(
  {database, clock}: Context,
  buyer: User,
  basket: Basket,
): Promise<ShippingPlan> {
  const [address, shares] = await Promise.all([
    findPlaceOf(database.lookUps, buyer.id, basket.addressId).then(to => found(to, 'addressId')),
    priceBasket(database.lookUps, clock.now(), buyer, basket.items),
  ]);
  const shipments = shares.map(share => ({
    share,
    parcel: {
      from: share.pickup,
      to: address,
      grams: share.weightGrams,
      valueVnd: share.subtotal,
      codVnd: basket.paymentMethod === 'cod' ? share.subtotal : 0,
    },
  }));
  return {address, shipments};
}

export function parcelsOf({shipments}: ShippingPlan): Parcel[] {
  return shipments.map(({parcel}) => parcel);
}

/** Asks the carrier about each store's parcel, so it never runs inside a transaction. */
export function quoteShipping(
  context: Context,
  {shipments}: ShippingPlan,
): Promise<(Shipping & {share: PricedShare})[]> {
  return Promise.all(
    shipments.map(async ({share, parcel}) => {
      const quote = await quoteParcel(context, parcel).catch((err: unknown) => {
        context.log.warn({err}, 'The carrier gave no quote');
        throw new Refusal('shipping_unavailable');
      });
      if ('refused' in quote) {
        throw carrierRefusal(quote, share.storeName);
      }
      return {share, shippingFee: quote.feeVnd, deliveryDays: quote.deliveryDays};
    }),
  );
}
