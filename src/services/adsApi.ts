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
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useAdsQuery,
  useSeeAdMutation,
  useSeeAdAsUserMutation,
  useDraftCopyMutation,
  useCampaignsInfiniteQuery,
  useCampaignQuery,
  useCreateCampaignMutation,
  useEditCampaignMutation,
  useEndCampaignMutation,
  useDeleteCampaignMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    // Each answer is a new draw, so a kept one would only be shown and then swapped.
    ads: query(build, adsRoute, {keepUnusedDataFor: 0}),
    seeAd: mutation(build, seeAdRoute),
    seeAdAsUser: mutation(build, seeAdAsUserRoute),
    draftCopy: mutation(build, draftCopyRoute),
    campaigns: pagedQuery(build, campaignsRoute, {providesTags: ['Ad', 'Order', 'Product']}),
    // A form must not open on an earlier version of its draft.
    campaign: query(build, campaignRoute, {keepUnusedDataFor: 0}),
    createCampaign: mutation(build, createCampaignRoute, {invalidatesTags: ['Ad']}),
    editCampaign: mutation(build, editCampaignRoute, {invalidatesTags: ['Ad']}),
    endCampaign: mutation(build, endCampaignRoute, {invalidatesTags: ['Ad']}),
    deleteCampaign: mutation(build, deleteCampaignRoute, {invalidatesTags: ['Ad']}),
  }),
});
