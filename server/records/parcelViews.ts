import type {CarrierEvent} from '../../models/webhooks';
import {type Queries, sql} from '../platform/database';

export interface TrackedParcel {
  id: string;
  orderId: string;
  orderCode: string;
  trackingCode: string;
  outcome: 'delivered' | 'returned_to_sender' | 'lost' | 'cancelled' | null;
  /** When its order or its return was made. */
  createdAt: string;
  /** The cash that the carrier has still to hand in, or a claim on it. */
  owedVnd: number;
  events: {code: CarrierEvent['code']; amountVnd: number | null; at: string}[];
}

export function readTrackedParcels(db: Queries, codes: string[]): Promise<TrackedParcel[]> {
  return db.rows(sql`
    SELECT s.id, s.order_id, o.code AS order_code, s.tracking_code, s.outcome,
      coalesce((SELECT created_at FROM returns WHERE id = s.id), o.created_at) AS created_at,
      CASE WHEN s.outcome IS NULL THEN (s.parcel ->> 'codVnd')::bigint ELSE 0 END - (
        SELECT coalesce(sum(amount), 0) FROM ledger WHERE account = 'carrier' AND subject_id = s.id
      ) AS owed_vnd,
      (SELECT coalesce(json_agg(json_build_object('code', code, 'amountVnd', amount, 'at', at)), '[]')
       FROM carrier_events WHERE shipment_id = s.id) AS events
    FROM shipments s JOIN orders o ON o.id = s.order_id WHERE s.tracking_code = ANY (${codes})`);
}
