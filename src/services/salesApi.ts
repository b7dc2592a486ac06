import {
  customerOrdersRoute,
  customerRoute,
  customerSheetLinkRoute,
  customersRoute,
  customerSummaryRoute,
} from '../../models/customers';
import {overviewRoute, setComparisonRoute} from '../../models/overview';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useOverviewQuery,
  useSetComparisonMutation,
  useCustomersInfiniteQuery,
  useCustomerSummaryQuery,
  useCustomerQuery,
  useCustomerOrdersInfiniteQuery,
  useCustomerSheetLinkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    overview: query(build, overviewRoute, {
      providesTags: ['Order', 'Return', 'Review', 'Product', 'Store'],
    }),
    setComparison: mutation(build, setComparisonRoute, {invalidatesTags: ['Store']}),
    customers: pagedQuery(build, customersRoute, {providesTags: ['Order']}),
    customerSummary: query(build, customerSummaryRoute, {providesTags: ['Order']}),
    customer: query(build, customerRoute, {providesTags: ['Order']}),
    customerOrders: pagedQuery(build, customerOrdersRoute, {providesTags: ['Order']}),
    customerSheetLink: mutation(build, customerSheetLinkRoute),
  }),
});
