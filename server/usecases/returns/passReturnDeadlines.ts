import {isOverdue} from '../../../models/orderFlow';
import {moveAtDeadline} from '../../../models/returnFlow';
import {readOverdueReturns} from '../../records/overdue';
import {readShipment, type Shipment} from '../../records/shipments';
import type {Context} from '../context';
import {sweepEach} from '../steps/sweepEach';
import {lockReturn, moveReturn} from './moveReturn';

/** Not when it was never booked, or its carrier can no longer be asked. An operator then decides. */
function canTellIfSent({carrier}: Context, {atCounter, trackingCode}: Shipment): boolean {
  return atCounter || Boolean(carrier && trackingCode);
}

export function passReturnDeadlines(context: Context): Promise<void> {
  const {database} = context;
  return sweepEach(
    context,
    (now, take) => readOverdueReturns(database, now, take),
    ({id}) =>
      database.transaction(async tx => {
        const claim = await lockReturn(tx, id);
        const move = moveAtDeadline[claim.request.stage];
        if (move && isOverdue(claim.request, tx.now)) {
          const isUnclear =
            move === 'lapsed' && !canTellIfSent(context, await readShipment(tx, id));
          await moveReturn(context, tx, claim, isUnclear ? 'undelivered' : move);
        }
      }),
  );
}
