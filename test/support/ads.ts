import {createCampaignRoute} from '../../models/ads';
import {addDays, vietnamDay} from '../../models/time';
import type {Args} from './Client';
import type {Market} from './market';
import type {Seller} from './people';

export type AdTerms = Partial<Args<typeof createCampaignRoute>>;

/** By default, a week from today on the least budget. */
export function adFor({standIns}: Market, product: {id: string}, terms: AdTerms = {}) {
  const startsAt = vietnamDay(standIns.clock.now());
  return {
    productId: product.id,
    copy: 'Vẽ tay từng chiếc',
    budgetVnd: 50_000,
    startsAt,
    endsAt: addDays(startsAt, 6),
    status: 'running' as const,
    ...terms,
  };
}

export function advertised(market: Market, seller: Seller, product: {id: string}, terms?: AdTerms) {
  return seller.call(createCampaignRoute, adFor(market, product, terms));
}
