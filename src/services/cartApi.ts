import {addToCartRoute, type Cart, cartRoute, type Line, setCartItemRoute} from '../../models/cart';
import type {Failure} from '../../models/refusals';
import type {AppDispatch} from '../../store';
import {api} from '.';
import {mutation, query} from './endpoints';

/** A change answers with the whole cart. A refusal means that the stock on show is out of date. */
function staleAfter(cart?: Cart, error?: Failure): ('Cart' | 'Product')[] {
  if (cart) {
    return [];
  }
  return error?.kind === 'refused' ? ['Cart', 'Product'] : ['Cart'];
}

export const cartApi = api.injectEndpoints({
  endpoints: build => ({
    cart: query(build, cartRoute, {providesTags: ['Cart']}),
    addToCart: mutation(build, addToCartRoute, {invalidatesTags: staleAfter}),
    setCartItem: mutation(build, setCartItemRoute, {invalidatesTags: staleAfter}),
  }),
});

export const {useCartQuery} = cartApi;

/** Settles once every screen shows the changed cart, or rejects with a `Failure`. */
export function changeCart(
  how: 'addToCart' | 'setCartItem',
  line: Line,
): (dispatch: AppDispatch) => Promise<void> {
  return async dispatch => {
    const value = await dispatch(cartApi.endpoints[how].initiate(line, {track: false})).unwrap();
    // A read that left before the change would bring the old cart back.
    const reading = dispatch(cartApi.util.getRunningQueryThunk('cart', undefined));
    reading?.abort();
    await reading;
    dispatch(cartApi.util.upsertQueryEntries([{endpointName: 'cart', arg: undefined, value}]));
  };
}
