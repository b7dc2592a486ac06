import {formatVnd} from '../../../models/money';
import type {Transaction} from '../../platform/database';
import {newId} from '../../platform/ids';
import {readCovered} from '../../records/cases';
import {type Account, moveMoney} from '../../records/ledger';
import type {LockedOrder} from '../../records/orders';
import {readRefundableReceipts} from '../../records/receipts';
import {insertRefund, type NewRefund} from '../../records/transfers';
import type {Context} from '../context';
import {notify} from './announce';
import {askForBankAccount} from './bankAccounts';
import {orderLink} from './moveOrders';

type Refund = Pick<NewRefund, 'amount' | 'reason' | 'returnId' | 'account'> & {
  from: Account;
};

/** What came from a wallet goes back to it. The rest waits for an operator's bank transfer. */
export async function refundBuyer(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  {amount, from, ...why}: Refund,
): Promise<void> {
  const owe = (part: number, receiptId: string | null): string => {
    const id = newId();
    insertRefund(tx, {
      id,
      userId: order.buyerId,
      orderId: order.id,
      ...why,
      amount: part,
      receiptId,
    });
    moveMoney(tx, part, from, ['transfer', id], `refund: ${why.reason}`);
    return id;
  };
  await notify(context, tx, order.buyerId, {
    kind: 'refund_due',
    values: {code: order.code, amount: formatVnd(amount)},
    link: orderLink(order, 'buyer'),
  });

  let rest = amount;
  for (const receipt of await readRefundableReceipts(tx, order.checkoutId)) {
    const part = Math.min(rest, receipt.left);
    if (part > 0) {
      await context.queue.add(tx, 'refundToWallet', {refundId: owe(part, receipt.id)});
      rest -= part;
    }
  }
  if (rest > 0) {
    owe(rest, null);
    if (!why.account) {
      await askForBankAccount(context, tx, order.buyerId, rest);
    }
  }
}

export async function refundWhatWasPaid(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
): Promise<void> {
  if (order.paymentStatus === 'paid') {
    const from: Account = ['order', order.id];
    const covered = await readCovered(tx, order.id);
    moveMoney(tx, covered, from, ['operator', order.checkoutId], 'cover undone');
    await refundBuyer(context, tx, order, {
      amount: order.total - covered,
      from,
      reason: 'cancelled',
    });
  }
}
