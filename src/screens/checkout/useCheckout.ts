import {skipToken} from '@reduxjs/toolkit/query';
import type {Basket, NewCheckout, Quote} from '../../../models/checkout';
import {useOnline} from '../../context/ConnectivityContext';
import {useQuoteQuery} from '../../services/checkoutApi';
import {type Attempt, usePlacing} from './usePlacing';

export interface CheckoutState {
  /** The prices on show. */
  quote?: Quote;
  quoting: boolean;
  quoteError?: unknown;
  requote: () => unknown;
  attempt?: Attempt;
  /** An order may exist, so nothing about it can be changed. */
  locked: boolean;
  /** Missing while no order can be placed. */
  place?: () => Promise<void>;
}

/**
 * Quotes a basket and orders it at the total on show. An unanswered order is only ever sent again
 * unchanged, so that the server knows it, and is not quoted again: it may have taken the last unit.
 */
export function useCheckout(
  basket: Basket | undefined,
  extras: Pick<NewCheckout, 'notes' | 'buyNow'>,
): CheckoutState {
  const online = useOnline();
  const {attempt, send} = usePlacing();
  const locked = !!attempt && attempt.state !== 'refused';
  const query = useQuoteQuery(basket && !locked ? basket : skipToken);
  const requote = (): unknown => query.isUninitialized || query.refetch();

  if (locked) {
    const {order, quote} = attempt;
    return {
      quote,
      quoting: false,
      requote,
      attempt,
      locked,
      place: online ? () => send(order, quote) : undefined,
    };
  }

  const quoting = query.isFetching;
  const quote = query.error ? undefined : query.currentData;
  const sameBasket =
    attempt?.order.addressId === basket?.addressId &&
    attempt?.order.paymentMethod === basket?.paymentMethod;
  return {
    quote,
    quoting,
    quoteError: quoting ? undefined : query.error,
    requote,
    attempt: sameBasket ? attempt : undefined,
    locked,
    place:
      online && basket && quote && !quoting
        ? () => send({...basket, ...extras, expectedTotal: quote.total, seal: quote.seal}, quote)
        : undefined,
  };
}
