import {placeOrderRoute, quoteRoute} from '../../models/checkout';
import {api} from '.';
import {mutation, query} from './endpoints';

export const checkoutApi = api.injectEndpoints({
  endpoints: build => ({
    quote: query(build, quoteRoute, {providesTags: ['Quote'], keepUnusedDataFor: 0}),
    placeOrder: mutation(build, placeOrderRoute, {invalidatesTags: ['Cart', 'Order', 'Product']}),
  }),
});

export const {useQuoteQuery, usePlaceOrderMutation} = checkoutApi;
