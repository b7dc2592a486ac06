import type {User} from '../../../models/accounts';
import type {Basket, Quote} from '../../../models/checkout';
import {sumOf} from '../../../models/money';
import type {Context} from '../context';
import {withPicture} from '../steps/pictures';
import {planShipping} from './planShipping';

export async function quoteBasket(context: Context, buyer: User, basket: Basket): Promise<Quote> {
  const {shares} = await planShipping(context, buyer, basket);
  const stores = shares.map(({storeId, storeName, lines, subtotal, shippingFee, deliveryDays}) => ({
    storeId,
    storeName,
    items: lines.map(line => withPicture(context, line)),
    subtotal,
    shippingFee,
    deliveryDays,
  }));
  const subtotal = sumOf(stores, store => store.subtotal);
  const shippingFee = sumOf(stores, store => store.shippingFee);
  return {stores, subtotal, shippingFee, total: subtotal + shippingFee};
}
