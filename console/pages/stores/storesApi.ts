import {
  approveStoreRoute,
  reviewedStoresRoute,
  storeCountsRoute,
  suspendStoreRoute,
} from '../../../models/operator';
import {statementLinkRoute, statementMonthsRoute} from '../../../models/storeStatements';
import {api} from '../../../src/services';
import {mutation, pagedQuery, query} from '../../../src/services/endpoints';

export const {
  useReviewedStoresInfiniteQuery,
  useStoreCountsQuery,
  useApproveStoreMutation,
  useSuspendStoreMutation,
  useStoreStatementMonthsQuery,
  useStoreStatementLinkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    reviewedStores: pagedQuery(build, reviewedStoresRoute, {providesTags: ['Store']}),
    storeCounts: query(build, storeCountsRoute, {providesTags: ['Store']}),
    storeStatementMonths: query(build, statementMonthsRoute),
    storeStatementLink: mutation(build, statementLinkRoute),
    approveStore: mutation(build, approveStoreRoute, {invalidatesTags: ['Store']}),
    suspendStore: mutation(build, suspendStoreRoute, {invalidatesTags: ['Store']}),
  }),
});
