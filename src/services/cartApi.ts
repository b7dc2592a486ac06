import {createSelector, nanoid} from '@reduxjs/toolkit';
import {
  addToCartRoute,
  type Cart,
  type CartItem,
  cartRoute,
  setCartItemRoute,
} from '../../models/cart';
import type {Failure} from '../../models/refusals';
import type {AppThunk, RootState} from '../../store';
import {
  cartChangeEnded,
  cartChangeMade,
  cartLineSuperseded,
  type CartStore,
  withChange,
} from '../features/cartSlice';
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

const selectAnswer = cartApi.endpoints.cart.select();

/** The cart as it will be once the server has every change. */
export const selectCart = createSelector(
  [(state: RootState) => selectAnswer(state).data, (state: RootState) => state.cartChanges],
  (cart, changes) => cart && changes.reduce(withChange, cart),
);

export function selectHeld(state: RootState, variantId?: string): number {
  const items = selectCart(state)?.stores.flatMap(store => store.items);
  return items?.find(item => item.variantId === variantId)?.qty ?? 0;
}

/** Shows `item` at once. Calls leave one at a time, so the server ends on the last change made. */
function change(
  store: CartStore,
  item: CartItem,
  send: () => Promise<Cart>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, {cartTurns}) => {
    const id = nanoid();
    dispatch(cartChangeMade({id, store, item}));
    return cartTurns.take(async () => {
      // A later quantity has replaced it, or the user has signed out.
      if (!getState().cartChanges.some(waiting => waiting.id === id)) {
        return;
      }
      try {
        const value = await send();
        // A read that left before the change would bring the old cart back.
        const reading = dispatch(cartApi.util.getRunningQueryThunk('cart', undefined));
        reading?.abort();
        await reading;
        dispatch(cartApi.util.upsertQueryEntries([{endpointName: 'cart', arg: undefined, value}]));
      } finally {
        dispatch(cartChangeEnded(id));
      }
    });
  };
}

/** Adds `item.qty` to whatever the cart holds. Rejects with a `Failure` once it is rolled back. */
export function addToCart(store: CartStore, item: CartItem): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const {variantId, qty} = item;
    const call = cartApi.endpoints.addToCart.initiate({variantId, qty}, {track: false});
    // The total is shown, not the increase, which a read of the cart may already include.
    const total = selectHeld(getState(), variantId) + qty;
    return dispatch(change(store, {...item, qty: total}, () => dispatch(call).unwrap()));
  };
}

/** Sets the line to `item.qty`. Rejects with a `Failure` once it is rolled back. */
export function setCartItem(store: CartStore, item: CartItem): AppThunk<Promise<void>> {
  return dispatch => {
    const {variantId, qty} = item;
    const call = cartApi.endpoints.setCartItem.initiate({variantId, qty}, {track: false});
    dispatch(cartLineSuperseded(variantId));
    return dispatch(change(store, item, () => dispatch(call).unwrap()));
  };
}

/** Waits for the changes under way, and tells whether the server took them all. */
export function cartSaved(): AppThunk<Promise<boolean>> {
  return (_, __, {cartTurns}) => cartTurns.allSucceed();
}
