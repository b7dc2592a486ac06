import * as ads from '../../../models/ads';
import * as customers from '../../../models/customers';
import {overviewRoute, setComparisonRoute} from '../../../models/overview';
import {adFor, advertised} from '../../support/ads';
import {linkedSample, ownedSample, queryOf, sample, type Scene} from './scene';

const anAd =
  (status: 'draft' | 'running') =>
  async ({market, seller, product}: Scene) => ({
    id: (await advertised(market, seller, product, {status})).id,
  });
const aTap = async (scene: Scene) => ({...(await anAd('running')(scene)), tapped: true});

export const workbenchSamples = [
  sample(overviewRoute),
  sample(setComparisonRoute, () => ({percent: 20})),
  sample(customers.customersRoute),
  sample(customers.customerSummaryRoute),
  ownedSample(customers.customerRoute, ({buyer}) => ({id: buyer.id})),
  ownedSample(customers.customerOrdersRoute, ({buyer}) => ({id: buyer.id})),
  sample(customers.customerSheetLinkRoute),
  linkedSample(customers.customerSheetRoute, async ({market}) => {
    const seller = await market.seller();
    return {
      id: seller.store.id,
      ...queryOf((await seller.call(customers.customerSheetLinkRoute)).url),
    };
  }),
  sample(ads.adsRoute),
  sample(ads.seeAdRoute, aTap),
  sample(ads.seeAdAsUserRoute, aTap),
  ownedSample(ads.draftCopyRoute, ({product}) => ({productId: product.id})),
  sample(ads.campaignsRoute),
  ownedSample(ads.campaignRoute, anAd('draft')),
  ownedSample(ads.createCampaignRoute, ({market, product}) =>
    adFor(market, product, {status: 'draft'}),
  ),
  ownedSample(ads.editCampaignRoute, async scene => ({
    ...adFor(scene.market, scene.product),
    ...(await anAd('draft')(scene)),
  })),
  ownedSample(ads.endCampaignRoute, anAd('running')),
  ownedSample(ads.deleteCampaignRoute, anAd('draft')),
];
