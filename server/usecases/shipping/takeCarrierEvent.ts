import type {Done} from '../../../models/fields';
import {found} from '../../../models/refusals';
import {DAY, HOUR, later} from '../../../models/time';
import type {CarrierEvent, TrackingEvent} from '../../../models/webhooks';
import type {Transaction} from '../../platform/database';
import {closeCase, openCase} from '../../records/cases';
import {moveMoney} from '../../records/ledger';
import {type LockedOrder, lockOrder, updateOrder} from '../../records/orders';
import {
  type EventSource,
  findShipmentByCode,
  insertCarrierEvent,
  readShipment,
  type Shipment,
} from '../../records/shipments';
import type {Context} from '../context';
import {trackReturn} from '../returns/trackReturn';
import {finishIfDue} from '../steps/earnings';
import {announceEvent, moveOrder, recordEvent} from '../steps/moveOrders';
import {awaitCarrierBalance, reviewCarrierBalance} from './carrierBalance';
import {endJourney, isEnding} from './endJourney';

const LONGEST_SILENCE = 10 * DAY;
const FURTHEST_AHEAD = 12 * HOUR;

/** A carrier's clock may run ahead of ours and still put its events in the right order. */
function timeOf({at}: TrackingEvent, now: Date): string {
  const own = new Date(at);
  return (own > later(now, FURTHEST_AHEAD) ? now : own).toISOString();
}

export function watchForSilence(tx: Transaction, order: LockedOrder): void {
  if (order.status === 'shipped') {
    updateOrder(tx, order, {deadline: later(tx.now, LONGEST_SILENCE).toISOString()});
  }
}

function isUnderWay({status}: LockedOrder): boolean {
  return status === 'confirmed' || status === 'shipped';
}

/** A closed order stays as it is. A late step joins its timeline; anything else needs a person. */
async function trackClosed(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  event: TrackingEvent,
): Promise<void> {
  const {outcome} = await readShipment(tx, order.id);
  if (outcome && isEnding(outcome) && !isEnding(event.code)) {
    recordEvent(context, tx, order, event.code, event);
  } else if (event.code !== outcome) {
    const details = {orderId: order.id, detail: event.code};
    openCase(tx, {kind: 'contradicting_event', subjectId: order.id}, details);
  }
}

async function track(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  event: TrackingEvent,
): Promise<void> {
  const {code} = event;
  closeCase(tx, {kind: 'silent_parcel', subjectId: order.id});
  if (order.status === 'confirmed' && code !== 'delivery_failed') {
    closeCase(tx, {kind: 'unscanned_parcel', subjectId: order.id});
  }
  if (isEnding(code)) {
    return endJourney(context, tx, order, code, event);
  }
  if (order.status === 'confirmed' && code !== 'delivery_failed') {
    await moveOrder(context, tx, order, code, {}, event);
  } else {
    await announceEvent(context, tx, order, code, event);
  }
  return watchForSilence(tx, order);
}

/** Events come twice, late and out of order: by webhook, by asking, and from operators. Each counts once. */
export async function countCarrierEvent(
  context: Context,
  tx: Transaction,
  {id, orderId}: Pick<Shipment, 'id' | 'orderId'>,
  event: CarrierEvent,
  source: EventSource,
): Promise<void> {
  const [deal, isNew] = await Promise.all([
    lockOrder(tx, orderId),
    insertCarrierEvent(tx, id, event, source),
  ]);
  const {order} = found(deal);
  if (!isNew) {
    return;
  }
  if (event.code !== 'cod_remitted') {
    const timed = {...event, at: timeOf(event, tx.now)};
    await (id === orderId
      ? (isUnderWay(order) ? track : trackClosed)(context, tx, order, timed)
      : trackReturn(context, tx, id, timed));
    return;
  }
  moveMoney(tx, event.amountVnd, ['outside', id], ['carrier', id], 'cash remitted');
  if (isUnderWay(order)) {
    awaitCarrierBalance(tx, id, tx.now);
  } else {
    await reviewCarrierBalance(tx, id, 'short');
    await finishIfDue(context, tx, order);
  }
}

export async function takeCarrierEvent(context: Context, event: CarrierEvent): Promise<Done> {
  const {database} = context;
  const shipment = found(await findShipmentByCode(database, event.trackingCode), 'trackingCode');
  await database.transaction(tx => countCarrierEvent(context, tx, shipment, event, 'carrier'));
  return {};
}
