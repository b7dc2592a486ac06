import {found} from '../../../models/refusals';
import {readReceipt} from '../../records/receipts';
import {markDueAgain} from '../../records/transfers';
import {readTransfers} from '../../records/transferViews';
import type {Context, Jobs} from '../context';
import {askForBankAccount} from '../steps/bankAccounts';
import {finishTransfer, takeTransfers} from './finishTransfer';

/**
 * Only the gateway's own "no" turns this into a bank transfer. After silence the money may have
 * gone, so the gateway is asked again for as long as it takes.
 */
export async function refundToWallet(
  context: Context,
  {refundId}: Jobs['refundToWallet'],
  isLastTry: boolean,
): Promise<void> {
  const {database, gateway, clock} = context;
  const [refund] = await readTransfers(database, clock.now(), [refundId]);
  if (refund?.waitingFor !== 'gateway') {
    return;
  }
  if (isLastTry) {
    return database.transaction(tx => context.queue.add(tx, 'refundToWallet', {refundId}));
  }
  const {paymentId, eventId} = await readReceipt(database, found(refund.receiptId));
  const answer =
    paymentId === null
      ? undefined
      : await gateway?.refund({refundId, paymentId, eventId, amountVnd: refund.amountVnd});

  return database.transaction(async tx => {
    const [locked] = await takeTransfers(tx, [refundId]);
    if (locked?.waitingFor !== 'gateway') {
      return;
    }
    if (answer?.refunded) {
      await finishTransfer(context, tx, locked, eventId);
    } else {
      markDueAgain(tx, refundId, '');
      await askForBankAccount(context, tx, locked.userId, locked.amountVnd);
    }
  });
}
