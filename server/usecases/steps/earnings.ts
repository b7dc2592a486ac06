import {returnWindowEnd} from '../../../models/orderFlow';
import {undecidedStages} from '../../../models/returnFlow';
import type {Transaction} from '../../platform/database';
import {balanceOf, moveMoney} from '../../records/ledger';
import {type LockedOrder, updateOrder} from '../../records/orders';
import {hasReturnIn} from '../../records/returns';
import {addToPayout} from '../../records/transfers';
import type {Context} from '../context';
import {askForBankAccount} from './bankAccounts';
import {moveOrder} from './moveOrders';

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

/**
 * Once nothing can be returned and no return is undecided, the order is complete. Its store is
 * paid then, or as soon as the carrier owes no cash on it.
 */
export async function finishIfDue(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
): Promise<void> {
  if (
    order.deliveredAt === null ||
    tx.now <= returnWindowEnd(order.deliveredAt, order.longestReturnDays) ||
    (await hasReturnIn(tx, order.id, undecidedStages))
  ) {
    return;
  }
  if (order.status === 'delivered') {
    await moveOrder(context, tx, order, 'completed');
  }
  const isOwed = order.payoutId === null && order.refundedVnd < order.subtotal;
  if (isOwed && (await balanceOf(tx, ['carrier', order.id])) >= 0) {
    await payStore(context, tx, order);
  }
}
