import {
  type Ad,
  type AdCampaign,
  type AdQuery,
  type AdStatus,
  CREDITED_DAYS,
  VND_PER_VIEW,
} from '../../models/ads';
import {vietnamDay} from '../../models/time';
import {allOf, type Condition, has} from '../language/conditions';
import {empty, type Queries, type Sql, sql} from '../platform/database';
import {newestIdsIn} from '../platform/newestIds';

const allowedViews = sql`(c.budget / ${VND_PER_VIEW}::integer)`;

const inStock = sql`(
  SELECT bool_or(l.available > 0) FROM variants v JOIN stock_levels l ON l.variant_id = v.id
  WHERE v.product_id = c.product_id AND NOT v.archived)`;

function isRunning(now: Date): Sql {
  return sql`(c.started_at IS NOT NULL AND c.ended_at IS NULL AND c.last_day >= ${vietnamDay(now)})`;
}

function isInItsDays(now: Date): Sql {
  return sql`${isRunning(now)} AND c.first_day <= ${vietnamDay(now)}`;
}

/** Views are released evenly from the start to the end of the last day, an hour ahead. */
function isBehindPace(now: Date): Sql {
  const start = sql`greatest(c.started_at, c.first_day::timestamp AT TIME ZONE 'Asia/Ho_Chi_Minh')`;
  const end = sql`((c.last_day + 1)::timestamp AT TIME ZONE 'Asia/Ho_Chi_Minh')`;
  return sql`c.views < ${allowedViews} * least(1,
    extract(epoch FROM ${now}::timestamptz + interval '1 hour' - ${start})
    / extract(epoch FROM ${end} - ${start}))`;
}

function statusAt(now: Date): Sql {
  return sql`
    CASE WHEN c.started_at IS NULL THEN 'draft' WHEN ${isRunning(now)} THEN 'running' ELSE 'ended' END`;
}

/** Each `image` is still an id. */
function campaignsAmong(ids: Sql, storeId: string, now: Date): Sql {
  return sql`
    SELECT c.id, c.store_id, c.product_id, c.copy, c.budget AS budget_vnd, c.first_day AS starts_at,
      c.last_day AS ends_at, p.title AS product_title, p.image_ids[1] AS image, 0 AS fee_vnd,
      c.views, c.taps, credited.*, ${statusAt(now)} AS status,
      CASE WHEN NOT ${isRunning(now)} THEN NULL
        WHEN s.status <> 'approved' THEN 'suspended'
        WHEN p.status <> 'active' THEN 'off_sale'
        WHEN NOT ${inStock} THEN 'sold_out'
        WHEN c.first_day > ${vietnamDay(now)} THEN 'not_yet'
        WHEN c.views >= ${allowedViews} THEN 'used_up' END AS stopped_for
    FROM (SELECT * FROM ad_campaigns WHERE id = ANY (${ids}) OFFSET 0) c
    JOIN products p ON p.id = c.product_id JOIN stores s ON s.id = c.store_id,
    LATERAL (
      SELECT count(*) AS orders, coalesce(sum(sale.revenue), 0) AS revenue_vnd
      FROM ad_viewers w JOIN sales sale ON sale.buyer_id = w.user_id
      WHERE w.campaign_id = c.id AND w.first_tap_at IS NOT NULL AND sale.product_id = c.product_id
        AND sale.at BETWEEN w.first_tap_at AND w.last_tap_at + ${CREDITED_DAYS} * interval '24 hours'
    ) credited
    WHERE c.store_id = ${storeId}`;
}

export function findCampaign(
  db: Queries,
  storeId: string,
  id: string,
  now: Date,
): Promise<AdCampaign | undefined> {
  return db.row(campaignsAmong(sql`ARRAY[${id}::uuid]`, storeId, now));
}

export function readCampaigns(
  db: Queries,
  {storeId, status, now}: {storeId: string; status?: AdStatus; now: Date},
  before: string,
  take: number,
): Promise<AdCampaign[]> {
  const table = sql`ad_campaigns c`;
  const newest = (also = empty): Sql =>
    newestIdsIn({table, key: sql`store_id`, value: storeId, also}, before, take);
  const ids: Record<AdStatus | 'all', Sql> = {
    all: newest(),
    draft: newest(sql`AND c.started_at IS NULL`),
    ended: newest(sql`AND ${statusAt(now)} = 'ended'`),
    // They are few and have their own index, which an order would lead the planner away from.
    running: sql`ARRAY(
      SELECT id FROM ${table} WHERE store_id = ${storeId} AND ${isRunning(now)} AND id < ${before})`,
  };
  return db.rows(sql`
    ${campaignsAmong(ids[status ?? 'all'], storeId, now)} ORDER BY c.id DESC LIMIT ${take}`);
}

export function readRunning(
  db: Queries,
  storeId: string,
  now: Date,
): Promise<Pick<AdCampaign, 'productId' | 'startsAt' | 'endsAt'>[]> {
  return db.rows(sql`
    SELECT product_id, first_day AS starts_at, last_day AS ends_at
    FROM ad_campaigns c WHERE store_id = ${storeId} AND ${isRunning(now)}`);
}

export function findAudience(
  db: Queries,
  id: string,
  now: Date,
): Promise<{ownerId: string; counting: boolean} | undefined> {
  return db.row(sql`
    SELECT s.owner_id, ${isInItsDays(now)} AS counting
    FROM ad_campaigns c JOIN stores s ON s.id = c.store_id
    WHERE c.id = ${id} AND c.started_at IS NOT NULL`);
}

type Drawn = Pick<Ad, 'id' | 'copy'> & {productId: string; due: boolean};

/** So many advertised products that suit a list are soon met in any order. */
const PLENTY = 100;

/** The campaigns that are in their days, less some whose products do not meet `wanted`. */
function campaignsFor(wanted: Condition, now: Date): Sql {
  const all = sql`SELECT id, store_id FROM ad_campaigns c WHERE ${isInItsDays(now)}`;
  if (!wanted) {
    return all;
  }
  const arePlenty = sql`(SELECT count(*) = ${PLENTY} FROM suited)`;
  return sql`
    WITH suited AS (
      SELECT product_id FROM search_entries
      WHERE advertised_until IS NOT NULL AND (terms || facets) @@ (SELECT ${wanted}::tsquery)
      LIMIT ${PLENTY})
    ${all} AND ${arePlenty}
    UNION ALL ${all} AND NOT ${arePlenty} AND product_id = ANY (ARRAY(TABLE suited))`;
}

/** Shuffles the stores that have a suitable ad, and takes one ad from each. Budgets play no part. */
export function drawAds(
  db: Queries,
  {matching, category, province, minPrice, maxPrice}: AdQuery & {matching?: Condition},
  now: Date,
  take: number,
): Promise<Drawn[]> {
  const facets = Object.entries({category, province}).map(([name, value]) =>
    value ? has(`#${name}${value}`) : '',
  );
  return db.rows(sql`
    SELECT ad.* FROM (
      SELECT array_agg(id) AS ids, random() AS lot
      FROM (${campaignsFor(allOf(matching ?? '', ...facets), now)}) c
      GROUP BY store_id ORDER BY lot) store,
    LATERAL (
      SELECT c.id, c.copy, c.product_id, ${isBehindPace(now)} AS due
      FROM ad_campaigns c JOIN search_entries e ON e.product_id = c.product_id
      WHERE c.id = ANY (store.ids) AND e.on_sale AND ${inStock}
        AND int8range(${minPrice}, ${maxPrice}, '[]') @> e.price
        ${matching ? sql`AND e.terms @@ ${matching}::tsquery` : empty}
        ${category ? sql`AND e.category = ${category}` : empty}
        ${province ? sql`AND e.province_code = ${province}` : empty}
      ORDER BY due DESC, random() LIMIT 1) ad
    ORDER BY store.lot LIMIT ${take}`);
}
