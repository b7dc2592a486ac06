import type {Party} from '../../models/orderFlow';
import type {Place} from '../../models/places';
import type {ReturnEventCode} from '../../models/returnEvents';
import {type ReturnStage, stagesWith} from '../../models/returnFlow';
import type {ReturnDetail, ReturnRequest} from '../../models/returns';
import type {ReturnRate} from '../../models/sellerReturns';
import {empty, type Queries, type Sql, sql} from '../platform/database';
import {forEachValue} from '../platform/eachValue';

type WithImageId<Shown> = Omit<Shown, 'image'> & {imageId: string | null};

export type ReturnRow = Omit<
  ReturnRequest,
  'items' | 'photos' | 'status' | 'waitsFor' | 'overdue' | 'actions'
> & {
  lines: WithImageId<ReturnRequest['items'][number]>[];
  photoIds: string[];
  lacksAccount: boolean;
};

type ReturnDetailRow = ReturnRow &
  Pick<ReturnDetail, 'pickup' | 'refundAccount'> & {
    sellerPhotoIds: string[];
    sendTo: Place | null;
    isTracked: boolean;
  };

function select(moreColumns: Sql = empty): Sql {
  return sql`
    SELECT r.id, r.order_id, o.code AS order_code, r.buyer_id, r.store_id, s.name AS store_name,
      r.reason, r.reason_code, r.note, r.photo_ids, r.refund_vnd, r.stage, r.deadline, r.created_at,
      r.awaits_restock,
      EXISTS (SELECT FROM transfers t LEFT JOIN bank_accounts b USING (user_id)
        WHERE t.order_id = r.order_id AND t.return_id = r.id AND t.status = 'due'
          AND t.receipt_id IS NULL AND coalesce(t.account, b.account) IS NULL) AS lacks_account,
      (SELECT tracking_code FROM shipments
       WHERE id = r.id AND outcome IS DISTINCT FROM 'cancelled') AS tracking_code,
      (SELECT json_agg(json_build_object(
         'variantId', l.variant_id, 'productId', l.product_id, 'title', l.title, 'label', l.label,
         'imageId', l.image_id, 'price', l.price, 'unitPrice', l.unit_price, 'qty', back.qty
       ) ORDER BY l.position)
       FROM return_lines back JOIN order_lines l USING (variant_id)
       WHERE back.return_id = r.id AND l.order_id = r.order_id) AS lines ${moreColumns}
    FROM returns r JOIN orders o ON o.id = r.order_id JOIN stores s ON s.id = r.store_id`;
}

export function findReturn(db: Queries, id: string): Promise<ReturnDetailRow | undefined> {
  return db.row(sql`
    ${select(sql`, r.seller_photo_ids, r.refund_account, o.address AS pickup,
      (SELECT parcel -> 'to' FROM shipments WHERE id = r.id AND at_counter) AS send_to,
      EXISTS (SELECT FROM carrier_events WHERE shipment_id = r.id) AS is_tracked`)} WHERE r.id = ${id}`);
}

/** An operator sees those that have been disputed. */
function seenBy(viewer: Party | 'operator'): Sql {
  if (viewer === 'operator') {
    return sql`was_disputed`;
  }
  return viewer.side === 'buyer' ? sql`buyer_id = ${viewer.id}` : sql`store_id = ${viewer.id}`;
}

function atStages(viewer: Party | 'operator', stages: ReturnStage[], columns: Sql): Sql {
  return forEachValue(
    stages,
    sql`SELECT ${columns} FROM returns WHERE ${seenBy(viewer)} AND stage = wanted`,
  );
}

export function readReturnsOf(
  db: Queries,
  viewer: Party | 'operator',
  stages: ReturnStage[],
  before: string,
  take: number,
): Promise<ReturnRow[]> {
  return db.rows(sql`
    ${select()} WHERE r.id = ANY (ARRAY(
      SELECT newest.id FROM unnest(${stages}::text[]) AS wanted, LATERAL (
        SELECT id FROM returns WHERE ${seenBy(viewer)} AND stage = wanted AND id < ${before}
        ORDER BY id DESC LIMIT ${take}) newest
      ORDER BY newest.id DESC LIMIT ${take}))
    ORDER BY r.id DESC`);
}

export function readReturnsByDeadline(
  db: Queries,
  viewer: Party | 'operator',
  stages: ReturnStage[],
  after: {deadline: string; id: string} | undefined,
  take: number,
): Promise<ReturnRow[]> {
  return db.rows(sql`
    ${select()} WHERE r.id = ANY (ARRAY(
      SELECT id FROM (${atStages(viewer, stages, sql`id, deadline`)}) waiting
        ${after ? sql`WHERE (deadline, id) > (${after.deadline}, ${after.id})` : empty}
      ORDER BY deadline, id LIMIT ${take}))
    ORDER BY r.deadline, r.id`);
}

export async function countReturnsOf(
  db: Queries,
  party: Party,
  stages: ReturnStage[],
): Promise<number> {
  const {count} = await db.one<{count: number}>(sql`
    SELECT count(*) FROM (${atStages(party, stages, sql`id`)}) counted`);
  return count;
}

export function readReturnsOfOrder(
  db: Queries,
  orderId: string,
): Promise<Pick<ReturnRequest, 'id' | 'stage' | 'refundVnd' | 'createdAt'>[]> {
  return db.rows(sql`
    SELECT id, stage, refund_vnd, created_at FROM returns WHERE order_id = ${orderId} ORDER BY id`);
}

export function readReturnEvents(
  db: Queries,
  returnId: string,
): Promise<{code: ReturnEventCode; note: string; at: string}[]> {
  return db.rows(sql`
    SELECT code, note, at FROM return_events WHERE return_id = ${returnId} ORDER BY at, position`);
}

/** Fold the store's tallies first: they give the order. */
export function readReturnRates(
  db: Queries,
  storeId: string,
  skip: number,
  take: number,
): Promise<WithImageId<ReturnRate>[]> {
  return db.rows(sql`
    SELECT p.id AS product_id, p.title, p.image_ids[1] AS image_id, t.returned, t.reasons,
      (SELECT sum(sold) FROM variants JOIN stock_levels ON variant_id = id
       WHERE product_id = p.id) AS sold
    FROM (
      SELECT part, amount FROM tallies WHERE subject_id = ${storeId} AND kind = 'asked back'
      ORDER BY amount DESC, part OFFSET ${skip} LIMIT ${take}
    ) most JOIN products p ON p.id = most.part::uuid, LATERAL (
      SELECT coalesce(sum(returned), 0) AS returned,
        json_agg(json_build_object('code', reason_code, 'qty', asked)
          ORDER BY asked DESC, reason_code) AS reasons
      FROM (
        SELECT reason_code, sum(kept.amount) AS asked,
          sum(kept.amount) FILTER (WHERE stage = ANY (${stagesWith('received', 'refunded')})) AS returned
        FROM (TABLE tallies UNION ALL TABLE tally_changes) kept,
          split_part(kept.part, ' ', 1) AS reason_code, split_part(kept.part, ' ', 2) AS stage
        WHERE subject_id = p.id AND kind = 'in returns' GROUP BY 1
      ) by_reason
    ) t
    ORDER BY most.amount DESC, p.id`);
}
