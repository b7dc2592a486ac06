import {formatVnd, sumOf} from '../../../models/money';
import {awaitsPayment, canPay, TIME_TO_ACCEPT} from '../../../models/orderFlow';
import {Refusal} from '../../../models/refusals';
import {later} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {type CaseKey, closeCase, openCase} from '../../records/cases';
import {type Account, balanceOf, moveMoney} from '../../records/ledger';
import {
  type LockedCheckout,
  type LockedOrder,
  readLinesOf,
  setPaymentFailed,
  updateOrder,
} from '../../records/orders';
import {replaceOpenPayment} from '../../records/payments';
import {lockLevels, reserveStock} from '../../records/stock';
import type {Context} from '../context';
import {notify} from './announce';
import {announceEvent, announceNewOrder, moveOrder, orderLink} from './moveOrders';
import {refundBuyer} from './refunds';

/** After a failed payment, before more money is asked for: all of the stock, or a refusal. */
export async function reserveAgain(tx: Transaction, checkout: LockedCheckout): Promise<void> {
  if (checkout.paymentFailed) {
    setPaymentFailed(tx, checkout, false);
    const lines = await readLinesOf(tx, checkout.orders.filter(awaitsPayment));
    if ((await reserveStock(tx, lines)).length > 0) {
      throw new Refusal('out_of_stock');
    }
  }
}

/** After a failed payment, when the money came anyway: reserves each order or cancels it. */
async function reserveOrCancel(
  context: Context,
  tx: Transaction,
  orders: LockedOrder[],
): Promise<void> {
  const lines = await readLinesOf(tx, orders);
  const stock = new Map((await lockLevels(tx, lines)).map(level => [level.variantId, level.stock]));
  const soldOut = new Set(
    lines.filter(line => line.qty > (stock.get(line.variantId) ?? 0)).map(line => line.orderId),
  );
  await reserveStock(
    tx,
    lines.filter(line => !soldOut.has(line.orderId)),
  );
  for (const order of orders.filter(({id}) => soldOut.has(id))) {
    await moveOrder(context, tx, order, 'sold_out', {deadline: null});
  }
}

async function markPaid(context: Context, tx: Transaction, order: LockedOrder): Promise<void> {
  const deadline = later(order.createdAt, TIME_TO_ACCEPT).toISOString();
  moveMoney(tx, order.total, ['checkout', order.checkoutId], ['order', order.id], 'paid');
  updateOrder(tx, order, {paymentStatus: 'paid', deadline});
  await Promise.all([
    announceEvent(context, tx, order, 'paid'),
    announceNewOrder(context, tx, order),
  ]);
}

/** Shown first against the orders that it came too late or too short for. */
async function refundLeftover(
  context: Context,
  tx: Transaction,
  checkout: LockedCheckout,
  leftover: number,
  reasons: {unspent: 'short' | 'late'; rest: 'excess' | 'double'},
): Promise<void> {
  const from: Account = ['checkout', checkout.id];
  let rest = leftover;
  for (const order of checkout.orders.filter(({paymentStatus}) => paymentStatus === 'unpaid')) {
    const amount = Math.min(rest, order.total);
    if (amount > 0) {
      await refundBuyer(context, tx, order, {amount, from, reason: reasons.unspent});
      rest -= amount;
    }
  }
  if (rest > 0) {
    await refundBuyer(context, tx, checkout.orders[0], {amount: rest, from, reason: reasons.rest});
  }
}

/**
 * Runs whenever what a checkout has received, or what it owes, has changed. Enough money pays all
 * of its orders and the rest is refunded; too little waits, and an operator is told.
 */
export async function settleCheckout(
  context: Context,
  tx: Transaction,
  checkout: LockedCheckout,
  paidAt: Date,
  unspent: 'short' | 'late',
): Promise<void> {
  replaceOpenPayment(tx, checkout.id);
  const received = await balanceOf(tx, ['checkout', checkout.id]);
  if (received === 0) {
    return;
  }
  const shortfall: CaseKey = {kind: 'short_payment', subjectId: checkout.id};
  const payable = checkout.orders.filter(order => canPay(order, paidAt));
  const missing = sumOf(payable, order => order.total) - received;

  if (payable[0] && missing > 0) {
    openCase(tx, shortfall, {orderId: payable[0].id, amount: missing});
    await notify(context, tx, checkout.buyerId, {
      kind: 'payment_short',
      values: {code: payable[0].code, amount: formatVnd(missing)},
      link: orderLink(payable[0], 'buyer'),
    });
    return;
  }

  closeCase(tx, shortfall);
  if (checkout.paymentFailed && payable.length > 0) {
    setPaymentFailed(tx, checkout, false);
    await reserveOrCancel(context, tx, payable);
  }
  const paid = payable.filter(order => order.status === 'pending');
  for (const order of paid) {
    await markPaid(context, tx, order);
  }
  const leftover = received - sumOf(paid, order => order.total);
  const rest = payable.length > 0 ? 'excess' : 'double';
  await refundLeftover(context, tx, checkout, leftover, {unspent, rest});
}
