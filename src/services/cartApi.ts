import {cartRoute} from '../../models/cart';
import {api} from '.';
import {query} from './endpoints';

export const cartApi = api.injectEndpoints({
  endpoints: build => ({
    cart: query(build, cartRoute, {providesTags: ['Cart']}),
  }),
});

export const {useCartQuery} = cartApi;
