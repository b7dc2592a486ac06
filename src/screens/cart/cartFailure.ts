import type {CartItem} from '../../../models/cart';
import type {ToastMessage} from '../../context/ToastContext';
import {failureText} from '../../utils/failureText';
import {refusalOf} from '../../utils/refusalOf';
import {nameOf} from '../orders/components/OrderLines';

/** Names the line, since the buyer may have gone on to another line or screen. */
export function cartFailure(item: CartItem, error: unknown): ToastMessage {
  // "Only 3 left in stock" tells more than the refusal's own "Out of stock".
  const text = refusalOf(error)?.fields?.qty ?? failureText(error);
  return {kind: 'error', title: nameOf(item), text};
}
