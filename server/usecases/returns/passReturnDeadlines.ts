import {isOverdue} from '../../../models/orderFlow';
import {moveAtDeadline} from '../../../models/returnFlow';
import {readOverdueReturns} from '../../records/overdue';
import {readShipment} from '../../records/shipments';
import type {Context} from '../context';
import {sweepEach} from '../steps/sweepEach';
import {lockReturn, moveReturn} from './moveReturn';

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
          // With no booking the buyer could not have sent it, so an operator decides.
          const unbooked = move === 'lapsed' && !(await readShipment(tx, id)).trackingCode;
          await moveReturn(context, tx, claim, unbooked ? 'undelivered' : move);
        }
      }),
  );
}
