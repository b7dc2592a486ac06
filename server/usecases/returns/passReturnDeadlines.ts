import {isOverdue} from '../../../models/orderFlow';
import {moveAtDeadline} from '../../../models/returnFlow';
import {readOverdueReturns} from '../../records/overdue';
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
          await moveReturn(context, tx, claim, move);
        }
      }),
  );
}
