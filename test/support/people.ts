import {
  bankAccountRoute,
  redirectsMoney,
  requestBankCodeRoute,
  saveBankAccountRoute,
} from '../../models/bankAccounts';
import type {Line} from '../../models/cart';
import {placeOrderRoute, quoteRoute} from '../../models/checkout';
import {acceptOrderRoute, type Order, orderRoute, sellerOrderRoute} from '../../models/orders';
import {startPaymentRoute} from '../../models/payments';
import type {Address} from '../../models/places';
import type {ProductDetail} from '../../models/products';
import {requestReturnRoute} from '../../models/returns';
import {createProductRoute, myProductRoute} from '../../models/sellerProducts';
import type {Store} from '../../models/stores';
import {type Args, Person} from './Client';
import {bankAccount, productInput, type ProductTerms} from './samples';

export type CheckoutTerms = Partial<Args<typeof placeOrderRoute>>;
type ReturnTerms = Partial<Args<typeof requestReturnRoute>> & {qty?: number};

export function lineOf(product: ProductDetail, qty = 1, variant = 0): Line {
  return {variantId: product.variants[variant].id, qty};
}

/** By default, of the whole order. */
export function returnOf({id, items, paymentMethod}: Order, terms: ReturnTerms = {}) {
  const {qty, ...given} = terms;
  return {
    id,
    items: items.map(line => ({variantId: line.variantId, qty: qty ?? line.qty})),
    reason: 'Ấm bị nứt quai',
    refundAccount: paymentMethod === 'cod' ? bankAccount : undefined,
    ...given,
  };
}

class Trader extends Person {
  /** With a code, unless it is the saved one. */
  async saveBankAccount(terms?: Partial<typeof bankAccount>) {
    const next = {...bankAccount, ...terms};
    const {account} = await this.call(bankAccountRoute);
    if (!redirectsMoney(account, next)) {
      return this.call(saveBankAccountRoute, next);
    }
    await this.call(requestBankCodeRoute, next);
    return this.call(saveBankAccountRoute, {...next, code: await this.codeSentTo(this.phone)});
  }
}

export class Buyer extends Trader {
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

  read({id}: {id: string}) {
    return this.call(orderRoute, {id});
  }

  startPayment({checkoutId}: {checkoutId: string}) {
    return this.call(startPaymentRoute, {checkoutId});
  }

  requestReturn(order: Order, terms?: ReturnTerms) {
    return this.call(requestReturnRoute, returnOf(order, terms));
  }
}

export class Seller extends Trader {
  declare store: Store;

  list(terms?: ProductTerms) {
    return this.call(createProductRoute, productInput(terms));
  }

  read({id}: {id: string}) {
    return this.call(sellerOrderRoute, {id});
  }

  accept({id}: {id: string}) {
    return this.call(acceptOrderRoute, {id});
  }

  async stockOf({id}: {id: string}) {
    return (await this.call(myProductRoute, {id})).stock;
  }
}
