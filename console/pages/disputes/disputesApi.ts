import {decideDisputeRoute, disputeRoute, disputesRoute} from '../../../models/disputes';
import {api} from '../../../src/services';
import {mutation, pagedQuery, query} from '../../../src/services/endpoints';

export const {useDisputesInfiniteQuery, useDisputeQuery, useDecideDisputeMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      disputes: pagedQuery(build, disputesRoute, {providesTags: ['Return']}),
      dispute: query(build, disputeRoute, {providesTags: ['Return']}),
      decideDispute: mutation(build, decideDisputeRoute, {invalidatesTags: ['Return', 'Money']}),
    }),
  });
