import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Cart, type CartItem, cartOf} from '../../models/cart';
import {signedOut} from './sessionSlice';

export type CartStore = Omit<Cart['stores'][number], 'items'>;

/** A line as it will be once the server has the change. A quantity of 0 removes it. */
interface CartChange {
  id: string;
  store: CartStore;
  item: CartItem;
}

/** Changes that the server has not answered yet, oldest first. They are never saved. */
export const cartSlice = createSlice({
  name: 'cartChanges',
  initialState: [] as CartChange[],
  reducers: {
    cartChangeMade: (changes, {payload}: PayloadAction<CartChange>) => [...changes, payload],
    cartChangeEnded: (changes, {payload}: PayloadAction<string>) =>
      changes.filter(({id}) => id !== payload),
    cartLineSuperseded: (changes, {payload}: PayloadAction<string>) =>
      changes.filter(({item}) => item.variantId !== payload),
  },
  extraReducers: builder => builder.addCase(signedOut, () => []),
});

export const {cartChangeMade, cartChangeEnded, cartLineSuperseded} = cartSlice.actions;

/** A new line leads its store, and that store leads the cart, as on the server. */
export function withChange(cart: Cart, {store, item}: CartChange): Cart {
  const isChanged = ({variantId}: CartItem): boolean => variantId === item.variantId;
  const own = cart.stores.find(({storeId}) => storeId === store.storeId) ?? {...store, items: []};
  const stores = own.items.some(isChanged)
    ? cart.stores
    : [{...own, items: [item, ...own.items]}, ...cart.stores.filter(other => other !== own)];
  return cartOf(
    stores.map(({items, ...rest}) => ({
      ...rest,
      items: items
        .map(held => (isChanged(held) ? {...held, qty: item.qty} : held))
        .filter(({qty}) => qty > 0),
    })),
  );
}
