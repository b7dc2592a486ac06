import {
  checkoutRoute,
  paymentMethodsRoute,
  placeOrderRoute,
  quoteRoute,
} from '../../models/checkout';
import {startPaymentRoute} from '../../models/payments';
import {api} from '.';
import {mutation, query} from './endpoints';

export const checkoutApi = api.injectEndpoints({
  endpoints: build => ({
    paymentMethods: query(build, paymentMethodsRoute, {providesTags: ['Order', 'Preferences']}),
    quote: query(build, quoteRoute, {providesTags: ['Quote'], keepUnusedDataFor: 0}),
    checkout: query(build, checkoutRoute, {providesTags: ['Order']}),
    placeOrder: mutation(build, placeOrderRoute, {invalidatesTags: ['Cart', 'Order', 'Product']}),
    // Not a query: fetched again unasked after a failure, it would count as the buyer's retry.
    startPayment: mutation(build, startPaymentRoute),
    retryPayment: mutation(build, startPaymentRoute, {invalidatesTags: ['Order', 'Product']}),
  }),
});

export const {
  usePaymentMethodsQuery,
  useQuoteQuery,
  useCheckoutQuery,
  usePlaceOrderMutation,
  useStartPaymentMutation,
  useRetryPaymentMutation,
} = checkoutApi;
