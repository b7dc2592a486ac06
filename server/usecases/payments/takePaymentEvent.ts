import type {Done} from '../../../models/fields';
import {awaitsPayment} from '../../../models/orderFlow';
import type {Payment} from '../../../models/payments';
import {notAfter} from '../../../models/time';
import type {BankEvent, GatewayEvent, MoneyEvent} from '../../../models/webhooks';
import type {Transaction} from '../../platform/database';
import {openCase} from '../../records/cases';
import {type Account, moveMoney} from '../../records/ledger';
import {lockCheckout, type LockedCheckout, setPaymentFailed} from '../../records/orders';
import {
  findPayment,
  markPaymentFailed,
  markPaymentPaid,
  type PaymentRow,
  readPaymentsNamedIn,
} from '../../records/payments';
import {insertReceipt, type Receipt} from '../../records/receipts';
import {releaseStock} from '../../records/stock';
import type {Context} from '../context';
import {matchRecordedMembership} from '../memberships/looseTransfers';
import {expireUnpaid} from '../steps/cancelOrders';
import {announceEvent, recordEvent} from '../steps/moveOrders';
import {settleCheckout} from '../steps/settleCheckout';

/** Money is judged by when it was paid, however late we hear of it or the sweeper runs. */
export async function creditCheckout(
  context: Context,
  tx: Transaction,
  checkout: LockedCheckout,
  receipt: Receipt,
  from: Account,
): Promise<void> {
  const paidAt = new Date(receipt.at);
  await expireUnpaid(context, tx, checkout, paidAt);
  moveMoney(tx, receipt.amount, from, ['checkout', checkout.id], 'received');
  await settleCheckout(context, tx, checkout, paidAt, 'late');
}

async function failPayment(
  context: Context,
  tx: Transaction,
  checkout: LockedCheckout,
): Promise<void> {
  const [first, ...others] = checkout.orders.filter(awaitsPayment);
  if (first) {
    setPaymentFailed(tx, checkout, true);
    others.forEach(order => recordEvent(context, tx, order, 'payment_failed'));
    await announceEvent(context, tx, first, 'payment_failed');
    await releaseStock(
      tx,
      [first, ...others].map(order => order.id),
    );
  }
}

function takeEvent(
  context: Context,
  channel: Payment['channel'],
  payment: PaymentRow | undefined,
  event: MoneyEvent,
  memo: string,
): Promise<Done> {
  return context.database.transaction(async tx => {
    const checkout = payment && (await lockCheckout(tx, payment.checkoutId));
    if (event.outcome === 'failed') {
      if (checkout && (await markPaymentFailed(tx, payment.id))) {
        await failPayment(context, tx, checkout);
      }
      return {};
    }

    const receipt = await insertReceipt(tx, {
      channel,
      eventId: event.eventId,
      paymentId: payment?.id ?? null,
      checkoutId: checkout?.id ?? null,
      amount: event.amountVnd,
      memo,
      at: notAfter(event.at, tx.now),
    });
    if (receipt && checkout) {
      markPaymentPaid(tx, payment.id);
      await creditCheckout(context, tx, checkout, receipt, ['outside', receipt.id]);
    } else if (receipt) {
      const {id, amount} = receipt;
      moveMoney(tx, amount, ['outside', id], ['unmatched', id], 'received');
      openCase(tx, {kind: 'unmatched_payment', subjectId: id}, {amount, detail: memo});
      await matchRecordedMembership(tx, receipt);
    }
    return {};
  });
}

/** A memo that names two checkouts matches neither. */
export async function takeBankEvent(context: Context, event: BankEvent): Promise<Done> {
  const [named, ...others] = await readPaymentsNamedIn(context.database, event.memo);
  const isClear = others.every(other => other.checkoutId === named?.checkoutId);
  return takeEvent(context, 'transfer', isClear ? named : undefined, event, event.memo);
}

export async function takeGatewayEvent(context: Context, event: GatewayEvent): Promise<Done> {
  const payment = await findPayment(context.database, event.paymentId);
  return takeEvent(context, 'gateway', payment, event, event.paymentId);
}
