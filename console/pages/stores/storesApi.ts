import {
  approveStoreRoute,
  reviewedStoresRoute,
  storeCountsRoute,
  suspendStoreRoute,
} from '../../../models/operator';
import {api} from '../../../src/services';
import {mutation, pagedQuery, query} from '../../../src/services/endpoints';

export const {
  useReviewedStoresInfiniteQuery,
  useStoreCountsQuery,
  useApproveStoreMutation,
  useSuspendStoreMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    reviewedStores: pagedQuery(build, reviewedStoresRoute, {providesTags: ['Store']}),
    storeCounts: query(build, storeCountsRoute, {providesTags: ['Store']}),
    approveStore: mutation(build, approveStoreRoute, {invalidatesTags: ['Store']}),
    suspendStore: mutation(build, suspendStoreRoute, {invalidatesTags: ['Store']}),
  }),
});
