import {DAY, later} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {type CaseKey, closeCase, openCase} from '../../records/cases';
import {balanceOf} from '../../records/ledger';
import {lockOrder} from '../../records/orders';
import {readOverdueCash, readShipment, setCashDue} from '../../records/shipments';
import type {Context} from '../context';
import {sweepEach} from '../steps/sweepEach';

const TIME_TO_REMIT = 7 * DAY;

/** A delivery waits for its cash, and cash for its delivery, before an operator is told. */
export function awaitCarrierBalance(
  tx: Transaction,
  shipmentId: string,
  since: Date | string,
): void {
  setCashDue(tx, shipmentId, later(since, TIME_TO_REMIT));
}

/** Whatever the carrier owes or has overpaid on a parcel goes to an operator. */
export async function reviewCarrierBalance(
  tx: Transaction,
  shipmentId: string,
  whyOwed: 'short' | 'overdue' | 'lost',
): Promise<void> {
  const key: CaseKey = {kind: 'carrier_balance', subjectId: shipmentId};
  const [{orderId}, balance] = await Promise.all([
    readShipment(tx, shipmentId),
    balanceOf(tx, ['carrier', shipmentId]),
  ]);
  setCashDue(tx, shipmentId, null);
  if (balance === 0) {
    closeCase(tx, key);
  } else {
    openCase(tx, key, {orderId, amount: -balance, detail: balance < 0 ? whyOwed : 'excess'});
  }
}

export function reportOverdueCash(context: Context): Promise<void> {
  return sweepEach(
    context,
    (now, take) => readOverdueCash(context.database, now, take),
    ({id, orderId}) =>
      context.database.transaction(async tx => {
        await lockOrder(tx, orderId);
        await reviewCarrierBalance(tx, id, 'overdue');
      }),
  );
}
