import {found} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {type CaseKey, closeCase, openCase} from '../../records/cases';
import {balanceOf} from '../../records/ledger';
import {type LockedOrder, lockOrder} from '../../records/orders';
import {readOverdueCash, setCashDue} from '../../records/shipments';
import type {Context} from '../context';
import {finishIfDue} from '../steps/earnings';
import {sweepEach} from '../steps/sweepEach';

/** Whatever the carrier owes or has overpaid on a parcel goes to an operator. */
export async function reviewCarrierBalance(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  whyOwed: 'short' | 'overdue' | 'lost',
): Promise<void> {
  const key: CaseKey = {kind: 'carrier_balance', subjectId: order.id};
  const balance = await balanceOf(tx, ['carrier', order.id]);
  setCashDue(tx, order.id, null);
  if (balance === 0) {
    closeCase(tx, key);
  } else {
    openCase(tx, key, {
      orderId: order.id,
      amount: -balance,
      detail: balance < 0 ? whyOwed : 'excess',
    });
  }
  await finishIfDue(context, tx, order);
}

export function reportOverdueCash(context: Context): Promise<void> {
  return sweepEach(
    context,
    (now, take) => readOverdueCash(context.database, now, take),
    ({orderId}) =>
      context.database.transaction(async tx =>
        reviewCarrierBalance(context, tx, found(await lockOrder(tx, orderId)).order, 'overdue'),
      ),
  );
}
