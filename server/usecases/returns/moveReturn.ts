import type {Side} from '../../../models/orderFlow';
import {found, Refusal} from '../../../models/refusals';
import {type ReturnEventCode, returnEvents} from '../../../models/returnEvents';
import {
  aboutStage,
  disputedStages,
  type ReturnMove,
  type ReturnStage,
  type ReturnState,
  stageAfter,
} from '../../../models/returnFlow';
import {later} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {claimLines, type LockedOrder, lockOrder, markLinesRefused} from '../../records/orders';
import {
  findOrderIdOfReturn,
  insertReturnEvent,
  type LockedReturn,
  readLockedReturn,
  updateReturn,
} from '../../records/returns';
import {readReturnEvents} from '../../records/returnViews';
import {scheduleCheck, wasPickedUp} from '../../records/shipments';
import type {Context} from '../context';
import {notify, push, userTopic} from '../steps/announce';
import {cancelBookings} from '../steps/cancelOrders';
import {type EventDetails, userOn} from '../steps/moveOrders';
import {grantRefund} from './grantRefund';
import {reflectInOrder} from './reflectInOrder';

/** A return with the order that it belongs to, both under the lock. */
export interface Claim {
  order: LockedOrder;
  request: LockedReturn;
}

export async function lockReturn(tx: Transaction, id: string): Promise<Claim> {
  const orderId = found(await findOrderIdOfReturn(tx, id));
  const [deal, request] = await Promise.all([lockOrder(tx, orderId), readLockedReturn(tx, id)]);
  return {order: found(deal).order, request};
}

export function enterStage(stage: ReturnStage, now: Date): ReturnState {
  const {within} = aboutStage(stage);
  return {stage, deadline: within ? later(now, within).toISOString() : null};
}

export async function announceReturnEvent(
  context: Context,
  tx: Transaction,
  {order, request: {id}}: Claim,
  code: ReturnEventCode,
  {note = '', at = tx.now.toISOString()}: EventDetails,
): Promise<void> {
  insertReturnEvent(tx, id, {code, note, at});
  for (const side of ['buyer', 'seller'] satisfies Side[]) {
    const userId = userOn(order, side);
    push(context, tx, userTopic(userId), () => ({
      type: 'return.event',
      returnId: id,
      orderId: order.id,
      code,
    }));
    if (returnEvents[code].tells.includes(side)) {
      const link = side === 'buyer' ? `returns/${id}` : `seller/returns/${id}`;
      await notify(context, tx, userId, {
        kind: `return.${code}`,
        values: {code: order.code, goods: order.firstTitle, note},
        link,
      });
    }
  }
}

async function reachedFactory(tx: Transaction, id: string): Promise<boolean> {
  return (await readReturnEvents(tx, id)).some(
    ({code}) => code === 'arrived' || code === 'disputed',
  );
}

/** The only way that a return moves. All that follows from its new stage is done here. */
export async function moveReturn(
  context: Context,
  tx: Transaction,
  claim: Claim,
  move: ReturnMove,
  details: EventDetails = {},
): Promise<void> {
  const {order, request} = claim;
  const before = request.stage;
  const stage = stageAfter(before, move);
  if (!stage) {
    throw new Refusal('return_moved_on');
  }
  const wasDisputed = request.wasDisputed || disputedStages.includes(stage);
  updateReturn(tx, request, {...enterStage(stage, tx.now), wasDisputed});
  await announceReturnEvent(context, tx, claim, move, details);

  const [from, to] = [aboutStage(before).status, aboutStage(stage).status];
  const claims = Number(to !== 'rejected') - Number(from !== 'rejected');
  if (move === 'ruled_out') {
    markLinesRefused(tx, order.id, request.lines);
  } else if (claims !== 0 && !(await claimLines(tx, order.id, request.lines, claims))) {
    throw new Refusal('already_returned');
  }
  if (stage === 'to_send') {
    scheduleCheck(tx, request.id, tx.now);
  } else if (
    (stage === 'closed' || stage === 'refund_due') &&
    !(await wasPickedUp(tx, request.id))
  ) {
    await cancelBookings(context, tx, [request.id]);
  }
  if (stage === 'refund_due') {
    await grantRefund(context, tx, order, request, move);
    if (move !== 'received' && (await reachedFactory(tx, request.id))) {
      updateReturn(tx, request, {awaitsRestock: true});
    }
  }
  if (from !== to) {
    await reflectInOrder(context, tx, order, to);
  }
}
