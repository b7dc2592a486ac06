import type {CarrierEvent} from '../../models/webhooks';
import type {Parcel} from '../partners/carrier';
import {claimingChecks} from '../platform/checks';
import {type Queries, sql, type Transaction} from '../platform/database';

export type Outcome = 'delivered' | 'returned_to_sender' | 'lost' | 'cancelled';

export interface Shipment {
  id: string;
  orderId: string;
  parcel: Parcel;
  trackingCode: string | null;
  feeVnd: number;
  outcome: Outcome | null;
  atCounter: boolean;
}

const columns = sql`id, order_id, parcel, tracking_code, fee_vnd, outcome, at_counter`;

/** The parcel may change until it is booked. */
export function putShipment(
  tx: Transaction,
  {id, orderId, parcel}: Pick<Shipment, 'id' | 'orderId' | 'parcel'>,
): Promise<Shipment> {
  return tx.one(sql`
    INSERT INTO shipments AS s (id, order_id, parcel) VALUES (${id}, ${orderId}, ${parcel})
    ON CONFLICT (id) DO UPDATE
    SET parcel = CASE WHEN s.tracking_code IS NULL THEN excluded.parcel ELSE s.parcel END
    RETURNING ${columns}`);
}

export function readShipment(db: Queries, id: string): Promise<Shipment> {
  return db.one(sql`SELECT ${columns} FROM shipments WHERE id = ${id}`);
}

export function findShipmentByCode(db: Queries, code: string): Promise<Shipment | undefined> {
  return db.row(sql`SELECT ${columns} FROM shipments WHERE tracking_code = ${code}`);
}

export function saveBooking(
  tx: Transaction,
  id: string,
  {trackingCode, feeVnd}: Pick<Shipment, 'trackingCode' | 'feeVnd'>,
): Promise<Shipment> {
  return tx.one(sql`
    UPDATE shipments SET tracking_code = ${trackingCode}, fee_vnd = ${feeVnd}
    WHERE id = ${id} RETURNING ${columns}`);
}

export async function sendFromCounter(db: Queries, id: string, feeVnd: number): Promise<void> {
  await db.run(sql`
    UPDATE shipments SET at_counter = true, fee_vnd = ${feeVnd}
    WHERE id = ${id} AND tracking_code IS NULL`);
}

export function setOutcome(tx: Transaction, id: string, outcome: Outcome): void {
  tx.send(sql`UPDATE shipments SET outcome = ${outcome} WHERE id = ${id}`);
}

/** Gives those that had not ended, which the carrier must be told of. */
export function cancelShipments(tx: Transaction, ids: string[]): Promise<{id: string}[]> {
  return tx.rows(sql`
    UPDATE shipments SET outcome = 'cancelled', check_at = NULL
    WHERE id = ANY (${ids}) AND outcome IS NULL RETURNING id`);
}

export function setCashDue(tx: Transaction, id: string, at: Date | null): void {
  tx.send(sql`UPDATE shipments SET cash_due_at = ${at} WHERE id = ${id}`);
}

export function readOverdueCash(db: Queries, now: Date, take: number): Promise<Shipment[]> {
  return db.rows(sql`
    SELECT ${columns} FROM shipments WHERE cash_due_at < ${now} ORDER BY cash_due_at LIMIT ${take}`);
}

export type EventSource = 'carrier' | 'recorded';

/**
 * False for an event that has been seen before, or whose code the parcel has just lost. The carrier's
 * report of cash that an operator has recorded takes that event over.
 */
export async function insertCarrierEvent(
  tx: Transaction,
  shipmentId: string,
  event: CarrierEvent,
  source: EventSource,
): Promise<boolean> {
  const amount = event.code === 'cod_remitted' ? event.amountVnd : null;
  const inserted = await tx.run(sql`
    WITH taken_over AS (
      UPDATE carrier_events SET event_id = ${event.eventId}, recorded = false
      WHERE shipment_id = ${shipmentId} AND ${source === 'carrier'} AND event_id = (
        SELECT min(event_id) FILTER (WHERE recorded AND amount = ${amount}) FROM carrier_events
        WHERE shipment_id = ${shipmentId} HAVING NOT bool_or(event_id = ${event.eventId}))
      RETURNING event_id)
    INSERT INTO carrier_events (shipment_id, event_id, code, amount, at, recorded)
    SELECT id, ${event.eventId}, ${event.code}, ${amount}, ${new Date(event.at)}, ${source === 'recorded'}
    FROM shipments
    WHERE id = ${shipmentId} AND tracking_code = ${event.trackingCode} AND NOT EXISTS (TABLE taken_over)
    ON CONFLICT DO NOTHING`);
  return inserted > 0;
}

export async function hasCarrierEvents(db: Queries, id: string): Promise<boolean> {
  return (await db.run(sql`SELECT FROM carrier_events WHERE shipment_id = ${id}`)) > 0;
}

export async function wasPickedUp(db: Queries, id: string): Promise<boolean> {
  const signs = await db.run(sql`
    SELECT FROM carrier_events
    WHERE shipment_id = ${id} AND code NOT IN ('delivery_failed', 'cod_remitted')
    UNION ALL SELECT FROM shipments WHERE id = ${id} AND at_counter AND tracking_code IS NOT NULL`);
  return signs > 0;
}

export function scheduleCheck(tx: Transaction, id: string, at: Date): void {
  tx.send(sql`UPDATE shipments SET check_at = ${at} WHERE id = ${id} AND NOT at_counter`);
}

export const claimShipmentsToCheck = claimingChecks<Shipment>(sql`shipments`, columns);

/** Checks go on until the parcel and its cash have arrived, and one falls on its deadline. */
export async function recordShipmentCheck(
  db: Queries,
  id: string,
  askedAt: Date,
  nextAt: Date,
): Promise<void> {
  await db.run(sql`
    UPDATE shipments s SET checked_at = ${askedAt},
      check_at = CASE WHEN at_counter THEN NULL WHEN outcome IS NULL OR cash_due_at IS NOT NULL OR EXISTS (
        SELECT FROM cases WHERE subject_id = s.id AND closed_at IS NULL AND amount > 0
      ) THEN least(
        ${nextAt},
        (SELECT deadline FROM orders WHERE id = s.id AND deadline > ${askedAt}),
        (SELECT deadline FROM returns WHERE id = s.id AND deadline > ${askedAt})) END
    WHERE id = ${id}`);
}
