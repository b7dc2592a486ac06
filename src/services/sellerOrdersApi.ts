import {
  declineOrderRoute,
  sellerOrderCountsRoute,
  sellerOrderRoute,
  sellerOrdersRoute,
} from '../../models/orders';
import {
  acceptOrdersRoute,
  handOverOrdersRoute,
  labelLinkRoute,
  restockOrderRoute,
} from '../../models/shipping';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

const sellerOrdersApi = api.injectEndpoints({
  endpoints: build => ({
    sellerOrders: pagedQuery(build, sellerOrdersRoute, {providesTags: ['Order']}),
    sellerOrderCounts: query(build, sellerOrderCountsRoute, {providesTags: ['Order']}),
    sellerOrder: query(build, sellerOrderRoute, {providesTags: ['Order']}),
    acceptOrders: mutation(build, acceptOrdersRoute, {invalidatesTags: ['Order']}),
    // Asking for labels books any parcel that has no tracking code yet.
    labelLink: mutation(build, labelLinkRoute, {invalidatesTags: ['Order']}),
    handOverOrders: mutation(build, handOverOrdersRoute, {invalidatesTags: ['Order']}),
    declineOrder: mutation(build, declineOrderRoute, {
      invalidatesTags: ['Order', 'Product', 'Money'],
    }),
    restockOrder: mutation(build, restockOrderRoute, {invalidatesTags: ['Order', 'Product']}),
  }),
});

export const {
  useSellerOrdersInfiniteQuery,
  useSellerOrderCountsQuery,
  useSellerOrderQuery,
  useAcceptOrdersMutation,
  useLabelLinkMutation,
  useHandOverOrdersMutation,
  useDeclineOrderMutation,
  useRestockOrderMutation,
} = sellerOrdersApi;
