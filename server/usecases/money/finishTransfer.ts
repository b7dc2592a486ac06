import {maskedAccount} from '../../../models/bankAccounts';
import {formatVnd} from '../../../models/money';
import {found} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {moveMoney} from '../../records/ledger';
import {lockCheckouts, lockOrder, updateOrder} from '../../records/orders';
import {lockTransfers, markTransferPaid} from '../../records/transfers';
import {readRefundsOf, readTransfers, type TransferRow} from '../../records/transferViews';
import type {Context} from '../context';
import {lockReturn, moveReturn} from '../returns/moveReturn';
import {notify} from '../steps/announce';
import {orderLink, recordEvent} from '../steps/moveOrders';

/** Locks transfers after the checkouts of those that are refunds, as everything else does. */
export async function takeTransfers(tx: Transaction, ids: string[]): Promise<TransferRow[]> {
  const unlocked = await readTransfers(tx, tx.now, ids);
  lockCheckouts(
    tx,
    unlocked.flatMap(transfer => transfer.checkoutId ?? []),
  );
  lockTransfers(tx, ids);
  return readTransfers(tx, tx.now, ids);
}

export function noticeValuesOf({amountVnd, account}: TransferRow): {
  amount: string;
  account: string;
} {
  return {amount: formatVnd(amountVnd), account: account ? maskedAccount(account) : ''};
}

/** Records that the money has left, by bank or by gateway. */
export async function finishTransfer(
  context: Context,
  tx: Transaction,
  transfer: TransferRow,
  note: string,
): Promise<void> {
  const {id, userId, orderId, returnId} = transfer;
  const values = noticeValuesOf(transfer);
  markTransferPaid(tx, id, note);
  moveMoney(tx, transfer.amountVnd, ['transfer', id], ['outside', id], 'sent');
  if (!orderId) {
    const earnings = transfer.storeName === null ? 'referrals' : 'payouts';
    const link = transfer.reason === 'membership' ? 'membership' : earnings;
    return notify(context, tx, userId, {kind: 'payout_paid', values, link});
  }

  const {order} = found(await lockOrder(tx, orderId));
  const refunds = await readRefundsOf(tx, tx.now, orderId, returnId ?? undefined);
  const isLast = refunds.every(refund => refund.status === 'paid');
  if (isLast && returnId) {
    await moveReturn(context, tx, await lockReturn(tx, returnId), 'refunded');
  } else if (isLast && order.status === 'cancelled') {
    updateOrder(tx, order, {paymentStatus: 'refunded'});
    recordEvent(context, tx, order, 'refunded');
  }
  return notify(context, tx, userId, {
    kind: 'refund_paid',
    values: {...values, code: order.code},
    link: orderLink(order, 'buyer'),
  });
}
