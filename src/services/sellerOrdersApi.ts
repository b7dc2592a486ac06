import {sellerOrderCountsRoute, sellerOrdersRoute} from '../../models/orders';
import {api} from '.';
import {pagedQuery, query} from './endpoints';

export const sellerOrdersApi = api.injectEndpoints({
  endpoints: build => ({
    sellerOrders: pagedQuery(build, sellerOrdersRoute, {providesTags: ['Order']}),
    sellerOrderCounts: query(build, sellerOrderCountsRoute, {providesTags: ['Order']}),
  }),
});

export const {useSellerOrdersInfiniteQuery, useSellerOrderCountsQuery} = sellerOrdersApi;
