import type {Line} from '../../models/cart';
import {placeOrderRoute, quoteRoute} from '../../models/checkout';
import type {Address} from '../../models/places';
import type {ProductDetail} from '../../models/products';
import {createProductRoute, myProductRoute} from '../../models/sellerProducts';
import type {Store} from '../../models/stores';
import {type Args, Person} from './Client';
import {productInput, type ProductTerms} from './samples';

type CheckoutTerms = Partial<Args<typeof placeOrderRoute>>;

export function lineOf(product: ProductDetail, qty = 1, variant = 0): Line {
  return {variantId: product.variants[variant].id, qty};
}

export class Buyer extends Person {
  declare address: Address;

  /** Gets a quote, and gives what the app would then send to place the order. */
  async checkoutOf(items: Line[], terms: CheckoutTerms = {}) {
    const basket = {addressId: this.address.id, items, paymentMethod: 'cod' as const, ...terms};
    const {total} = await this.call(quoteRoute, basket);
    return {expectedTotal: total, ...basket};
  }

  async checkOut(items: Line[], terms?: CheckoutTerms) {
    return this.call(placeOrderRoute, await this.checkoutOf(items, terms));
  }

  /** Orders a product's first variant. */
  async order(product: ProductDetail, qty = 1, terms?: CheckoutTerms) {
    const {orders} = await this.checkOut([lineOf(product, qty)], terms);
    return orders[0];
  }
}

export class Seller extends Person {
  declare store: Store;

  list(terms?: ProductTerms) {
    return this.call(createProductRoute, productInput(terms));
  }

  async stockOf({id}: {id: string}) {
    return (await this.call(myProductRoute, {id})).stock;
  }
}
