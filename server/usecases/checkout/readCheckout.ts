import type {User} from '../../../models/accounts';
import type {Checkout} from '../../../models/checkout';
import {sumOf} from '../../../models/money';
import {awaitsPayment, canPay} from '../../../models/orderFlow';
import {balanceOf} from '../../records/ledger';
import {hasFailedPayment, type OrderRow, readOrdersOfCheckout} from '../../records/orderViews';
import {isAwaitingStatement} from '../../records/payments';
import type {Context} from '../context';
import {asBuyer, ownedBy} from '../steps/parties';
import {showOrder} from '../steps/showOrders';

export function showCheckout(
  context: Context,
  rows: OrderRow[],
  state: Pick<Checkout, 'checkoutId' | 'receivedVnd' | 'paymentFailed' | 'awaitsStatement'>,
): Checkout {
  const now = context.clock.now();
  const payable = rows.filter(order => canPay(order, now));
  return {
    ...state,
    orders: rows.map(row => showOrder(context, row, 'buyer')),
    dueVnd: Math.max(0, sumOf(payable, order => order.total) - state.receivedVnd),
    payBy: payable[0]?.deadline ?? null,
    serverTime: now.toISOString(),
  };
}

export async function readCheckout(
  context: Context,
  buyer: User,
  checkoutId: string,
): Promise<Checkout> {
  const {database} = context;
  const [rows, receivedVnd, paymentFailed, unstated] = await Promise.all([
    readOrdersOfCheckout(database, checkoutId),
    balanceOf(database, ['checkout', checkoutId]),
    hasFailedPayment(database, checkoutId),
    isAwaitingStatement(database, checkoutId),
  ]);
  ownedBy(asBuyer(buyer), rows[0]);
  const awaitsStatement = (unstated && rows.some(awaitsPayment)) || undefined;
  return showCheckout(context, rows, {checkoutId, receivedVnd, paymentFailed, awaitsStatement});
}
