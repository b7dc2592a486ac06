import {aboutStage, type ReturnMove, stageAfter} from '../../../models/returnFlow';
import type {TrackingEvent} from '../../../models/webhooks';
import type {Transaction} from '../../platform/database';
import {openCase} from '../../records/cases';
import {type Account, balanceOf, moveMoney} from '../../records/ledger';
import {readShipment, setOutcome} from '../../records/shipments';
import type {Context} from '../context';
import {type Ending, isEnding} from '../shipping/endJourney';
import {announceReturnEvent, lockReturn, moveReturn} from './moveReturn';

const moveOfEnding: Record<Ending, ReturnMove> = {
  delivered: 'arrived',
  returned_to_sender: 'undelivered',
  lost: 'lost',
};

export async function trackReturn(
  context: Context,
  tx: Transaction,
  id: string,
  event: TrackingEvent,
): Promise<void> {
  const {code} = event;
  const fees: Account = ['shipping', id];
  const [claim, {outcome, feeVnd}, charged] = await Promise.all([
    lockReturn(tx, id),
    readShipment(tx, id),
    balanceOf(tx, fees),
  ]);
  const {order, request} = claim;
  // The way back is the operator's cost, once the parcel has moved at all.
  moveMoney(tx, feeVnd - charged, ['operator', id], fees, 'way back');

  const endsTwice = outcome !== null && isEnding(outcome) && isEnding(code);
  if (endsTwice || aboutStage(request.stage).status === 'rejected') {
    openCase(tx, {kind: 'contradicting_event', subjectId: id}, {orderId: order.id, detail: code});
  } else if (isEnding(code)) {
    setOutcome(tx, id, code);
    // The seller or an operator may have settled it ahead of the carrier's word.
    if (stageAfter(request.stage, moveOfEnding[code])) {
      await moveReturn(context, tx, claim, moveOfEnding[code], event);
    }
  } else if (request.stage === 'to_send' && code !== 'delivery_failed') {
    await moveReturn(context, tx, claim, 'sent', event);
  } else if (code !== 'picked_up') {
    await announceReturnEvent(context, tx, claim, code, event);
  }
}
