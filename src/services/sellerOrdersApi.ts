import {
  acceptOrderRoute,
  declineOrderRoute,
  sellerOrderCountsRoute,
  sellerOrderRoute,
  sellerOrdersRoute,
} from '../../models/orders';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const sellerOrdersApi = api.injectEndpoints({
  endpoints: build => ({
    sellerOrders: pagedQuery(build, sellerOrdersRoute, {providesTags: ['Order']}),
    sellerOrderCounts: query(build, sellerOrderCountsRoute, {providesTags: ['Order']}),
    sellerOrder: query(build, sellerOrderRoute, {providesTags: ['Order']}),
    acceptOrder: mutation(build, acceptOrderRoute, {invalidatesTags: ['Order']}),
    declineOrder: mutation(build, declineOrderRoute, {invalidatesTags: ['Order', 'Product']}),
  }),
});

export const {
  useSellerOrdersInfiniteQuery,
  useSellerOrderCountsQuery,
  useSellerOrderQuery,
  useAcceptOrderMutation,
  useDeclineOrderMutation,
} = sellerOrdersApi;
