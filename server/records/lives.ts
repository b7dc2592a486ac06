import type {LiveQuery, LiveSession, Pin} from '../../models/lives';
import {empty, type Queries, type Sql, sql, type Transaction} from '../platform/database';
import {newestIdsIn} from '../platform/newestIds';

export interface LiveRow extends Omit<LiveSession, 'storeLogoUrl' | 'coverUrl' | 'streamUrl'> {
  ownerId: string;
  storeApproved: boolean;
  logoId: string | null;
  coverId: string | null;
  numberedProductIds: string[];
  shownProductId: string | null;
  deadline: string | null;
}

export type LivePlan = Pick<
  LiveRow,
  | 'title'
  | 'aiReply'
  | 'pinnedProductIds'
  | 'numberedProductIds'
  | 'shownProductId'
  | 'scheduledAt'
  | 'deadline'
>;

const viewers = sql`
  (SELECT coalesce(sum(viewers), 0) FROM live_presence WHERE live_id = l.id AND l.status = 'live')`;

const lives = sql`
  SELECT l.id, l.store_id, s.name AS store_name, s.logo_id, s.province_code AS province, s.owner_id,
    s.status = 'approved' AS store_approved, l.title, l.ai_reply, l.pinned_product_ids,
    l.numbered_product_ids, l.status, l.signal, l.scheduled_at, l.started_at, l.ended_at,
    l.ended_by, l.deadline, l.shown_product_id,
    (SELECT image_ids[1] FROM products WHERE id = ANY (l.pinned_product_ids) AND status = 'active'
      ORDER BY array_position(l.pinned_product_ids, id) LIMIT 1) AS cover_id,
    ${viewers} AS viewers
  FROM lives l JOIN stores s ON s.id = l.store_id`;

function having({status}: LiveQuery): Sql {
  return status ? sql`AND l.status = ${status}` : empty;
}

export function findLive(db: Queries, id: string): Promise<LiveRow | undefined> {
  return db.row(sql`${lives} WHERE l.id = ${id}`);
}

/** Comments and viewers can still be added meanwhile. */
export function lockLive(tx: Transaction, id: string): Promise<LiveRow | undefined> {
  return tx.row(sql`${lives} WHERE l.id = ${id} FOR NO KEY UPDATE OF l`);
}

export function readOpenLivesOf(db: Queries, storeId: string): Promise<LiveRow[]> {
  return db.rows(sql`${lives} WHERE l.store_id = ${storeId} AND l.status <> 'ended'`);
}

export function lockOpenLivesOf(tx: Transaction, storeId: string): Promise<LiveRow[]> {
  return tx.rows(sql`
    ${lives} WHERE l.store_id = ${storeId} AND l.status <> 'ended'
    ORDER BY l.id FOR NO KEY UPDATE OF l`);
}

export function readPublicLives(
  db: Queries,
  query: LiveQuery,
  skip: number,
  take: number,
): Promise<LiveRow[]> {
  const isPublic = sql`(SELECT status FROM stores WHERE id = l.store_id) = 'approved' ${having(query)}`;
  // Only the page is described, and not those before it.
  return db.rows(sql`
    ${lives} JOIN unnest(ARRAY(
      SELECT id FROM (
        SELECT id, ${viewers} AS viewers, scheduled_at FROM lives l WHERE status = 'live' AND ${isPublic}
        UNION ALL (
          SELECT id, -1, scheduled_at FROM lives l
          WHERE status = 'scheduled' AND scheduled_at IS NOT NULL AND ${isPublic}
          ORDER BY scheduled_at, id LIMIT ${skip + take})) listed
      ORDER BY viewers DESC, scheduled_at, id OFFSET ${skip} LIMIT ${take}
    )) WITH ORDINALITY AS page (id, place) ON page.id = l.id
    ORDER BY page.place`);
}

export function readLives(
  db: Queries,
  query: LiveQuery & {storeId?: string},
  before: string,
  take: number,
): Promise<LiveRow[]> {
  const {storeId, status} = query;
  const table = sql`lives`;
  const ofStore = storeId ? sql`AND store_id = ${storeId}` : empty;
  const group = status
    ? {table, key: sql`status`, value: status, also: ofStore}
    : storeId && {table, key: sql`store_id`, value: storeId};
  return db.rows(sql`
    ${lives} WHERE ${group ? sql`l.id = ANY (${newestIdsIn(group, before, take)})` : sql`l.id < ${before}`}
    ORDER BY l.id DESC LIMIT ${take}`);
}

export function insertLive(tx: Transaction, id: string, storeId: string, plan: LivePlan): void {
  tx.send(sql`
    INSERT INTO lives
      (id, store_id, title, ai_reply, pinned_product_ids, numbered_product_ids, shown_product_id,
        scheduled_at, deadline)
    VALUES (${id}, ${storeId}, ${plan.title}, ${plan.aiReply}, ${plan.pinnedProductIds},
      ${plan.numberedProductIds}, ${plan.shownProductId}, ${plan.scheduledAt}, ${plan.deadline})`);
}

export function updateLive(tx: Transaction, live: LiveRow): void {
  tx.send(sql`
    UPDATE lives
    SET title = ${live.title}, ai_reply = ${live.aiReply},
      pinned_product_ids = ${live.pinnedProductIds}, shown_product_id = ${live.shownProductId},
      numbered_product_ids = ${live.numberedProductIds}, status = ${live.status},
      signal = ${live.signal}, scheduled_at = ${live.scheduledAt}, started_at = ${live.startedAt},
      ended_at = ${live.endedAt}, ended_by = ${live.endedBy}, deadline = ${live.deadline}
    WHERE id = ${live.id}`);
}

/** Moves on the deadlines of streams whose video is arriving, and notes their audiences. */
export async function renewLives(db: Queries, ids: string[], deadline: Date): Promise<void> {
  await db.run(sql`
    UPDATE lives l SET deadline = ${deadline}, peak_viewers =
      greatest(peak_viewers, (SELECT sum(viewers) FROM live_presence WHERE live_id = l.id))
    WHERE id IN (
      SELECT id FROM lives WHERE id = ANY (${ids}) AND status = 'live'
      ORDER BY id FOR NO KEY UPDATE)`);
}

/** Those whose video has come or gone since it was last noted. */
export function readChangedSignals(
  db: Queries,
  onAir: string[],
  take: number,
): Promise<Pick<LiveRow, 'id' | 'storeId'>[]> {
  return db.rows(sql`
    SELECT id, store_id FROM lives
    WHERE (status = 'live' OR id = ANY (${onAir})) AND signal <> (id = ANY (${onAir}))
    LIMIT ${take}`);
}

export function readSilentLives(db: Queries, now: Date, take: number): Promise<{id: string}[]> {
  return db.rows(sql`
    SELECT id FROM lives WHERE deadline <= ${now} ORDER BY deadline LIMIT ${take}`);
}

/** Only those that are on sale: the one being shown, then the rest by number. */
export function readPins(
  db: Queries,
  id: string,
): Promise<(Omit<Pin, 'image'> & {imageId: string | null})[]> {
  return db.rows(sql`
    SELECT array_position(l.numbered_product_ids, p.id) AS number, p.id AS product_id, p.title,
      p.image_ids[1] AS image_id, min(v.price) AS price, min(v.member_price) AS member_price,
      sum(k.available) AS stock, p.id IS NOT DISTINCT FROM l.shown_product_id AS is_shown,
      json_agg(json_build_object(
        'id', v.id, 'productId', p.id, 'label', v.label, 'price', v.price,
        'memberPrice', v.member_price, 'stock', k.available, 'weightGrams', v.weight_grams
      ) ORDER BY v.position) AS variants
    FROM lives l JOIN stores s ON s.id = l.store_id AND s.status = 'approved'
    JOIN products p ON p.id = ANY (l.pinned_product_ids) AND p.status = 'active'
    JOIN variants v ON v.product_id = p.id AND NOT v.archived
    JOIN stock_levels k ON k.variant_id = v.id
    WHERE l.id = ${id} GROUP BY l.id, p.id ORDER BY is_shown DESC, number`);
}
