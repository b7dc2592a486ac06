import type {cart as vi} from '../vi/cart';

export const cart: typeof vi = {
  memberSaving: 'Member prices save you {{amount}}',
  choose: 'Select {{name}}',
  remove: 'Remove {{name}}',
  removed: 'Removed from your cart',
  flags: {withdrawn: 'No longer sold', soldOut: 'Out of stock', short: 'Only {{stock}} left'},
  takeRest: 'Reduce from {{qty}} to {{stock}}',
  subtotal: 'Subtotal',
  checkOut: 'Check out',
  empty: 'Your cart is empty',
  emptyHint: 'Find genuine goods at factory prices.',
};
