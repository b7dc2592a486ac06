import type {Done} from '../../../models/fields';
import {awaitsPayment} from '../../../models/orderFlow';
import type {Payment} from '../../../models/payments';
import {notAfter} from '../../../models/time';
import type {BankEvent, GatewayEvent, MoneyEvent} from '../../../models/webhooks';
import {referencesIn} from '../../language/memos';
import type {Transaction} from '../../platform/database';
import {openCase} from '../../records/cases';
import {type Account, moveMoney} from '../../records/ledger';
import {lockCheckout, type LockedCheckout, setPaymentFailed} from '../../records/orders';
import {
  findPayment,
  markPaymentFailed,
  markPaymentPaid,
  type PaymentRow,
  readNamedPayments,
} from '../../records/payments';
import {insertReceipt, type Receipt, type Stated} from '../../records/receipts';
import {releaseStock} from '../../records/stock';
import type {Context} from '../context';
import {matchRecordedMembership} from '../memberships/looseTransfers';
import {wasOnAStatement} from '../statements/countOnce';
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

/** Money that came, from whichever source told of it. Nothing for an event counted before. */
export async function takeMoney(
  context: Context,
  tx: Transaction,
  payment: PaymentRow | undefined,
  money: Pick<Receipt, 'channel' | 'eventId' | 'amount' | 'memo' | 'at'>,
  stated?: Stated,
): Promise<Receipt | undefined> {
  const checkout = payment && (await lockCheckout(tx, payment.checkoutId));
  const named = {paymentId: payment?.id ?? null, checkoutId: checkout?.id ?? null};
  const at = notAfter(money.at, tx.now);
  const receipt = await insertReceipt(tx, {...money, ...named, at}, stated);
  if (receipt && checkout) {
    markPaymentPaid(tx, payment.id);
    await creditCheckout(context, tx, checkout, receipt, ['outside', receipt.id]);
  } else if (receipt) {
    const {id, amount, memo} = receipt;
    moveMoney(tx, amount, ['outside', id], ['unmatched', id], 'received');
    openCase(tx, {kind: 'unmatched_payment', subjectId: id}, {amount, detail: memo});
    await matchRecordedMembership(tx, receipt);
  }
  return receipt;
}

function takeEvent(
  context: Context,
  channel: Payment['channel'],
  payment: PaymentRow | undefined,
  event: MoneyEvent,
  memo: string,
): Promise<Done> {
  return context.database.transaction(async tx => {
    if (event.outcome === 'failed') {
      const checkout = payment && (await lockCheckout(tx, payment.checkoutId));
      if (checkout && (await markPaymentFailed(tx, payment.id))) {
        await failPayment(context, tx, checkout);
      }
      return {};
    }
    const money = {channel, eventId: event.eventId, amount: event.amountVnd, memo, at: event.at};
    if (channel === 'gateway' || !(await wasOnAStatement(tx, money))) {
      await takeMoney(context, tx, payment, money);
    }
    return {};
  });
}

/** A memo that names two checkouts matches neither. */
export function clearlyNamed<P extends PaymentRow>([named, ...others]: P[]): P | undefined {
  return others.every(other => other.checkoutId === named?.checkoutId) ? named : undefined;
}

export async function takeBankEvent(context: Context, event: BankEvent): Promise<Done> {
  const named = await readNamedPayments(context.database, referencesIn(event.memo));
  return takeEvent(context, 'transfer', clearlyNamed(named), event, event.memo);
}

export async function takeGatewayEvent(context: Context, event: GatewayEvent): Promise<Done> {
  const payment = await findPayment(context.database, event.paymentId);
  return takeEvent(context, 'gateway', payment, event, event.paymentId);
}
