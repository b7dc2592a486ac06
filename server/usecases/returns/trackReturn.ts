import {
  aboutStage,
  type ReturnMove,
  type ReturnStage,
  stageAfter,
} from '../../../models/returnFlow';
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

function contradicts(stage: ReturnStage, ended: Ending | undefined, code: string): boolean {
  if (ended) {
    return isEnding(code) && code !== ended;
  }
  const {status} = aboutStage(stage);
  const neverArrives = code === 'lost' || code === 'returned_to_sender';
  return status === 'rejected' || status === 'requested' || (neverArrives && status !== 'approved');
}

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

  const ended = outcome && isEnding(outcome) ? outcome : undefined;
  if (!ended && isEnding(code)) {
    setOutcome(tx, id, code);
  }

  if (contradicts(request.stage, ended, code)) {
    openCase(tx, {kind: 'contradicting_event', subjectId: id}, {orderId: order.id, detail: code});
  } else if (isEnding(code)) {
    // The return may have moved ahead of the carrier's word, which then only joins its timeline.
    const record = stageAfter(request.stage, moveOfEnding[code]) ? moveReturn : announceReturnEvent;
    if (!ended) {
      await record(context, tx, claim, moveOfEnding[code], event);
    }
  } else if (request.stage === 'to_send' && code !== 'delivery_failed') {
    await moveReturn(context, tx, claim, 'sent', event);
  } else if (code !== 'picked_up') {
    await announceReturnEvent(context, tx, claim, code, event);
  }
}
