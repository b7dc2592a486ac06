import type {PaymentMethod} from '../../models/orderFlow';
import type {Market} from './market';
import {lineOf} from './people';

/** A new buyer's order of two teapots of a new store's five: 200,000 ₫ and 30,000 ₫ of shipping. */
export async function placedDeal(market: Market, paymentMethod: PaymentMethod = 'cod') {
  const [buyer, seller] = await Promise.all([market.buyer(), market.seller()]);
  const product = await seller.list();
  return {buyer, seller, product, order: await buyer.order(product, 2, {paymentMethod})};
}

export async function acceptedDeal(market: Market, paymentMethod: PaymentMethod = 'cod') {
  const deal = await placedDeal(market, paymentMethod);
  if (paymentMethod !== 'cod') {
    await market.pay(deal.buyer, deal.order);
  }
  return {...deal, order: await deal.seller.accept(deal.order)};
}

/** It can be returned for 10 days. */
export async function deliveredDeal(market: Market, paymentMethod: PaymentMethod = 'cod') {
  const deal = await acceptedDeal(market, paymentMethod);
  await market.reportParcel(deal.order, 'delivered');
  return {...deal, order: await deal.buyer.read(deal.order)};
}

/** One of the two teapots is asked back. */
export async function claimedDeal(market: Market, paymentMethod: PaymentMethod = 'cod') {
  const deal = await deliveredDeal(market, paymentMethod);
  return {...deal, request: await deal.buyer.requestReturn(deal.order, {qty: 1})};
}

/** One checkout from two stores: 130,000 ₫ for `first` and 330,000 ₫ for `second`. */
export async function twoStoreDeal(market: Market, paymentMethod: PaymentMethod) {
  const [buyer, ...sellers] = await Promise.all([market.buyer(), market.seller(), market.seller()]);
  const products = [await sellers[0].list(), await sellers[1].list({price: 300_000, stock: 1})];
  const lines = products.map(product => lineOf(product));
  const checkout = await buyer.checkOut(lines, {paymentMethod});
  const [first, second] = sellers.map((seller, at) => ({
    seller,
    product: products[at],
    order: checkout.orders.find(({storeId}) => storeId === seller.store.id),
  }));
  return {buyer, checkout, first, second};
}

export function codesOf({events}: {events: {code: string}[]}) {
  return events.map(({code}) => code);
}
