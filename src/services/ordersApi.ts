import {
  cancelOrderRoute,
  confirmReceiptRoute,
  orderCountsRoute,
  orderRoute,
  ordersRoute,
} from '../../models/orders';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useOrdersInfiniteQuery,
  useOrderCountsQuery,
  useOrderQuery,
  useCancelOrderMutation,
  useConfirmReceiptMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    orders: pagedQuery(build, ordersRoute, {providesTags: ['Order']}),
    orderCounts: query(build, orderCountsRoute, {providesTags: ['Order']}),
    order: query(build, orderRoute, {providesTags: ['Order']}),
    confirmReceipt: mutation(build, confirmReceiptRoute, {invalidatesTags: ['Order']}),
    cancelOrder: mutation(build, cancelOrderRoute, {invalidatesTags: ['Order', 'Product']}),
  }),
});
