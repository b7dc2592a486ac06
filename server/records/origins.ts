import type {OrderStatus} from '../../models/orderFlow';
import type {Origin} from '../../models/origin';
import {ORIGIN_CODE_LENGTH} from '../../models/origin';
import {type Queries, sql} from '../platform/database';
import {randomCode} from '../platform/ids';

const MOST_SCANS_KEPT = 1000;

export interface OriginRow {
  code: string;
  packedAt: string;
  storeId: string;
  buyerId: string;
  status: OrderStatus;
  deliveredAt: string | null;
  goods: {title: string; label: string; qty: number; imageId: string | null}[];
}

export interface Viewer {
  deviceId?: string;
  userId?: string;
}

type ScanHistory = Pick<Origin, 'earlierScans' | 'firstScannedAt'>;

/** An order keeps its first code, however often its label is printed. */
export async function issueOriginCode(db: Queries, orderId: string, now: Date): Promise<string> {
  const {code} = await db.one<{code: string}>(sql`
    INSERT INTO origin_codes AS c VALUES (${randomCode(ORIGIN_CODE_LENGTH)}, ${orderId}, ${now})
    ON CONFLICT (order_id) DO UPDATE SET packed_at = c.packed_at RETURNING code`);
  return code;
}

export function findOrigin(db: Queries, code: string): Promise<OriginRow | undefined> {
  return db.row(sql`
    SELECT c.code, c.packed_at, o.store_id, o.buyer_id, o.status, o.delivered_at, (
      SELECT json_agg(
        json_build_object('title', title, 'label', label, 'qty', qty, 'imageId', image_id)
        ORDER BY position)
      FROM order_lines WHERE order_id = o.id) AS goods
    FROM origin_codes c JOIN orders o ON o.id = c.order_id WHERE c.code = ${code}`);
}

/** Scans before and after delivery are capped apart, so that the first cannot crowd out the second. */
export async function noteScan(
  db: Queries,
  {code, deliveredAt}: OriginRow,
  {deviceId, userId, byStaff}: Viewer & {byStaff: boolean},
  now: Date,
): Promise<void> {
  await db.run(sql`
    INSERT INTO origin_scans AS s (code, device_id, user_id, by_staff, at)
    SELECT ${code}, ${deviceId}, ${userId}, ${byStaff}, ${now}
    WHERE ${MOST_SCANS_KEPT} > (
      SELECT count(*) FROM origin_scans
      WHERE code = ${code} AND by_staff = ${byStaff} AND (at < ${deliveredAt}) IS NOT TRUE)
    ON CONFLICT (code, device_id) DO UPDATE
    SET user_id = excluded.user_id, by_staff = excluded.by_staff
    WHERE s.user_id IS NULL AND excluded.user_id IS NOT NULL`);
}

/** Others' scans from the delivery until the viewer's own first. Before delivery there are none. */
export function readScansBefore(
  db: Queries,
  {code, deliveredAt}: OriginRow,
  {deviceId, userId}: Viewer,
): Promise<ScanHistory> {
  return db.one(sql`
    SELECT count(*) AS earlier_scans, min(at) AS first_scanned_at FROM origin_scans
    WHERE code = ${code} AND NOT by_staff AND at >= ${deliveredAt} AND position < ALL (
      SELECT position FROM origin_scans
      WHERE code = ${code} AND (device_id = ${deviceId} OR user_id = ${userId}))`);
}
