import {
  adsRoute,
  campaignRoute,
  campaignsRoute,
  createCampaignRoute,
  deleteCampaignRoute,
  draftCopyRoute,
  editCampaignRoute,
  endCampaignRoute,
  seeAdAsUserRoute,
  seeAdRoute,
} from '../../models/ads';
import {discardDraft, endCampaign, saveCampaign} from '../usecases/ads/changeCampaign';
import {draftCopy} from '../usecases/ads/draftCopy';
import {listCampaigns, readCampaign} from '../usecases/ads/readCampaigns';
import {chooseAds, noteSighting} from '../usecases/ads/showAds';
import {serve} from './endpoint';

export const adEndpoints = [
  serve(adsRoute, async ({context, query}) => ({ads: await chooseAds(context, query)})),
  serve(seeAdRoute, ({context, client, params, body}) =>
    noteSighting(context, client(), {...body, campaignId: params.id}),
  ),
  serve(seeAdAsUserRoute, ({context, client, caller, params, body}) =>
    noteSighting(context, client(), {...body, campaignId: params.id, userId: caller.id}),
  ),
  serve(draftCopyRoute, ({context, caller, body}) =>
    draftCopy(context, caller.storeId, body.productId),
  ),
  serve(campaignsRoute, ({context, caller, query}) =>
    listCampaigns(context, caller.storeId, query),
  ),
  serve(campaignRoute, ({context, caller, params}) =>
    readCampaign(context, caller.storeId, params.id),
  ),
  serve(createCampaignRoute, ({context, caller, body}) =>
    saveCampaign(context, caller.storeId, body),
  ),
  serve(editCampaignRoute, ({context, caller, params, body}) =>
    saveCampaign(context, caller.storeId, body, params.id),
  ),
  serve(endCampaignRoute, ({context, caller, params}) =>
    endCampaign(context, caller.storeId, params.id),
  ),
  serve(deleteCampaignRoute, ({context, caller, params}) =>
    discardDraft(context, caller.storeId, params.id),
  ),
];
