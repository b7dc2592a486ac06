import {
  approveReturnRoute,
  disputeReturnRoute,
  receiveReturnRoute,
  rejectReturnRoute,
  restockReturnRoute,
  returnRatesRoute,
  sellerReturnCountsRoute,
  sellerReturnRoute,
  sellerReturnsRoute,
} from '../../models/sellerReturns';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useSellerReturnsInfiniteQuery,
  useSellerReturnCountsQuery,
  useSellerReturnQuery,
  useReturnRatesInfiniteQuery,
  useApproveReturnMutation,
  useRejectReturnMutation,
  useReceiveReturnMutation,
  useRestockReturnMutation,
  useDisputeReturnMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sellerReturns: pagedQuery(build, sellerReturnsRoute, {providesTags: ['Return']}),
    sellerReturnCounts: query(build, sellerReturnCountsRoute, {providesTags: ['Return']}),
    sellerReturn: query(build, sellerReturnRoute, {providesTags: ['Return']}),
    returnRates: pagedQuery(build, returnRatesRoute, {providesTags: ['Return']}),
    approveReturn: mutation(build, approveReturnRoute, {invalidatesTags: ['Return', 'Order']}),
    rejectReturn: mutation(build, rejectReturnRoute, {invalidatesTags: ['Return', 'Order']}),
    receiveReturn: mutation(build, receiveReturnRoute, {
      invalidatesTags: ['Return', 'Order', 'Product', 'Money'],
    }),
    restockReturn: mutation(build, restockReturnRoute, {invalidatesTags: ['Return', 'Product']}),
    disputeReturn: mutation(build, disputeReturnRoute, {invalidatesTags: ['Return', 'Order']}),
  }),
});
