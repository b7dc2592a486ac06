import type {User} from '../../../models/accounts';
import type {Basket, Quote} from '../../../models/checkout';
import {sumOf} from '../../../models/money';
import type {Context} from '../context';
import {withPicture} from '../steps/pictures';
import {parcelsOf, planShipping, quoteShipping} from './planShipping';
import {sealFees} from './quoteSeal';

export async function quoteBasket(context: Context, buyer: User, basket: Basket): Promise<Quote> {
  const plan = await planShipping(context, buyer, basket);
  const stores = (await quoteShipping(context, plan)).map(({share, shippingFee, deliveryDays}) => ({
    storeId: share.storeId,
    storeName: share.storeName,
    items: share.lines.map(line => withPicture(context, line)),
    subtotal: share.subtotal,
    shippingFee,
    deliveryDays,
  }));
  const subtotal = sumOf(stores, store => store.subtotal);
  const shippingFee = sumOf(stores, store => store.shippingFee);
  const fees = stores.map(store => store.shippingFee);
  const seal = sealFees(context, parcelsOf(plan), fees);
  return {stores, subtotal, shippingFee, total: subtotal + shippingFee, seal};
}
