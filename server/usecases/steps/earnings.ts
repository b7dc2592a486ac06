import {returnWindowEnd} from '../../../models/orderFlow';
import type {Transaction} from '../../platform/database';
import {balanceOf, moveMoney} from '../../records/ledger';
import {type LockedOrder, updateOrder} from '../../records/orders';
import {addToPayout} from '../../records/transfers';
import type {Context} from '../context';
import {askForBankAccount} from './bankAccounts';

/** The store gets all that the order still holds. There is no fee to take. */
export async function payStore(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
): Promise<void> {
  const amount = await balanceOf(tx, ['order', order.id]);
  const payout = await addToPayout(tx, order.ownerId, amount);
  moveMoney(tx, amount, ['order', order.id], ['transfer', payout.id], 'earned');
  updateOrder(tx, order, {payoutId: payout.id});
  if (payout.isNew) {
    await askForBankAccount(context, tx, order.ownerId, amount);
  }
}

/** Due once nothing can be returned any more and the carrier owes no cash. */
export async function payStoreIfDue(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
): Promise<void> {
  if (
    order.payoutId === null &&
    order.deliveredAt !== null &&
    returnWindowEnd(order.deliveredAt, order.longestReturnDays) < tx.now &&
    (await balanceOf(tx, ['carrier', order.id])) >= 0
  ) {
    await payStore(context, tx, order);
  }
}
