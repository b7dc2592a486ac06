import type {User} from '../../../models/accounts';
import {type Cart, MOST_LINES, MOST_QTY} from '../../../models/cart';
import {groupDigits} from '../../../models/money';
import {found, invalidField, Refusal} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {lockCart, putCartLine} from '../../records/carts';
import {findOffer, readOffersInCart} from '../../records/offers';
import type {Context} from '../context';
import {checkBuyable, type Wanted} from '../steps/offers';
import {showCart} from './readCart';

/** Asking for more is checked against what is on sale. Asking for less always works. Gives the cart's lines. */
export async function changeLine(
  tx: Transaction,
  buyer: User,
  variantId: string,
  qtyAfter: (held: number) => number,
): Promise<Wanted[]> {
  lockCart(tx, buyer.id);
  const [lines, offer] = await Promise.all([
    readOffersInCart(tx, buyer.id),
    findOffer(tx, variantId),
  ]);
  const held = lines.find(line => line.variantId === variantId)?.qty ?? 0;
  const qty = qtyAfter(held);

  if (qty > held) {
    checkBuyable(buyer, [{...found(offer), qty}], () => 'qty');
    if (qty > MOST_QTY) {
      throw invalidField('qty', {code: 'tooLarge', values: {limit: groupDigits(MOST_QTY)}});
    }
    if (held === 0 && lines.length >= MOST_LINES) {
      throw new Refusal('cart_full', {values: {limit: MOST_LINES}});
    }
  }
  putCartLine(tx, buyer.id, {variantId, qty});
  const listed = held === 0 && offer ? [{...offer, qty}, ...lines] : lines;
  return listed
    .map(line => (line.variantId === variantId ? {...line, qty} : line))
    .filter(line => line.qty > 0);
}

export function changeCart(
  context: Context,
  buyer: User,
  variantId: string,
  qtyAfter: (held: number) => number,
): Promise<Cart> {
  return context.transaction(async tx =>
    showCart(context, buyer, await changeLine(tx, buyer, variantId, qtyAfter)),
  );
}
