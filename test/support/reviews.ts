import {randomUUID} from 'node:crypto';
import type {ProductDetail} from '../../models/products';
import {type ContentKind, reportContentRoute, reportsRoute} from '../../models/reports';
import {type NewReview, writeReviewRoute} from '../../models/reviews';
import {issueOriginCode} from '../../server/records/origins';
import type {Market} from './market';
import type {Buyer, Seller} from './people';

interface Sale {
  buyer: Buyer;
  seller: Seller;
  product: ProductDetail;
}

/** Delivers the product, and gives what its buyer would send to review it. */
export async function reviewable(market: Market, {buyer, seller, product}: Sale) {
  const {id} = await market.delivered(buyer, seller, product);
  return {id, variantId: product.variants[0].id, stars: 5};
}

export async function reviewed(market: Market, sale: Sale, words: Partial<NewReview> = {}) {
  return sale.buyer.call(writeReviewRoute, {...(await reviewable(market, sale)), ...words});
}

/** Has a newcomer report it, and gives the report as the operator sees it. */
export async function reported(market: Market, kind: ContentKind, {id}: {id: string}) {
  await (await market.newcomer()).call(reportContentRoute, {kind, subject: id, reason: 'untrue'});
  return (await market.operator.everyItem(reportsRoute)).find(({subject}) => subject === id);
}

/** The code that the order's label carries, without the cost of printing it. */
export function originCodeOf({database}: Market, order: {id: string}) {
  return issueOriginCode(database, order.id, new Date());
}

export function fromNewDevice(code: string) {
  return {code, deviceId: randomUUID()};
}
