import {
  checkoutRoute,
  paymentMethodsRoute,
  placeOrderRoute,
  quoteRoute,
} from '../../models/checkout';
import {api} from '.';
import {mutation, query} from './endpoints';

export const checkoutApi = api.injectEndpoints({
  endpoints: build => ({
    paymentMethods: query(build, paymentMethodsRoute),
    quote: query(build, quoteRoute, {providesTags: ['Quote'], keepUnusedDataFor: 0}),
    checkout: query(build, checkoutRoute, {providesTags: ['Order']}),
    placeOrder: mutation(build, placeOrderRoute, {
      // With no answer the network is likely down, and saved lists are all that the buyer has.
      invalidatesTags: (_, error) =>
        !error || error.kind === 'refused' ? ['Cart', 'Order', 'Product'] : [],
    }),
  }),
});

export const {usePaymentMethodsQuery, useQuoteQuery, useCheckoutQuery, usePlaceOrderMutation} =
  checkoutApi;
