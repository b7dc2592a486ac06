import type {LiveSummary} from '../../models/lives';
import {orderStatuses} from '../../models/orderFlow';
import {later, SECOND} from '../../models/time';
import {empty, type Queries, sql} from '../platform/database';
import {forEachValue} from '../platform/eachValue';
import {firstIdAt} from '../platform/ids';

const LATEST_ORDERS = 20;
const standing = orderStatuses.filter(status => status !== 'cancelled');

type Audience = Pick<LiveSummary, 'viewers' | 'peakViewers' | 'comments'>;
type Sale = LiveSummary['latestOrders'][number] & Pick<LiveSummary, 'orders' | 'revenueVnd'>;

function readAudience(db: Queries, liveId: string): Promise<Audience> {
  // Two servers can count one viewer, as when the first has just died.
  return db.one(sql`
    SELECT least(l.peak_viewers, came.viewers) AS peak_viewers, came.viewers,
      (SELECT count(*) FROM live_comments WHERE live_id = l.id AND NOT hidden) AS comments
    FROM lives l JOIN stores s ON s.id = l.store_id,
    LATERAL (
      SELECT count(*) AS viewers FROM live_viewers WHERE live_id = l.id AND user_id <> s.owner_id) came
    WHERE l.id = ${liveId}`);
}

/**
 * A viewer's orders with a product of the stream, until half an hour after it or the store's next
 * one. They are worked out here so that a checkout has nothing to write.
 */
async function readSales(db: Queries, liveId: string, startedAt: string): Promise<Sale[]> {
  const {until} = await db.one<{until: string | null}>(sql`
    SELECT least(l.ended_at + interval '30 minutes', (
      SELECT min(started_at) FROM lives WHERE store_id = l.store_id AND started_at > l.started_at
    )) AS until FROM lives l WHERE l.id = ${liveId}`);
  const meanwhile = sql`
    SELECT * FROM orders
    WHERE store_id = l.store_id AND status = wanted AND id >= ${firstIdAt(new Date(startedAt))}
      ${until ? sql`AND id < ${firstIdAt(later(until, SECOND))} AND created_at < ${until}` : empty}`;
  // Subqueries, because a join that expects few viewers reads all the orders for each of them.
  return db.rows(sql`
    SELECT o.id, o.code, o.address ->> 'recipient' AS buyer_name, o.subtotal, o.created_at,
      count(*) OVER () AS orders, sum(o.subtotal) OVER () AS revenue_vnd
    FROM lives l, LATERAL (${forEachValue(standing, meanwhile)}) o
    WHERE l.id = ${liveId} AND o.created_at >= (
        SELECT greatest(l.started_at, joined_at) FROM live_viewers
        WHERE live_id = l.id AND user_id = o.buyer_id)
      AND ARRAY(SELECT product_id FROM order_lines WHERE order_id = o.id) && l.numbered_product_ids
    ORDER BY o.id DESC LIMIT ${LATEST_ORDERS}`);
}

export async function readLiveSummary(
  db: Queries,
  {id: liveId, startedAt}: {id: string; startedAt: string | null},
): Promise<LiveSummary> {
  const [audience, sales] = await Promise.all([
    readAudience(db, liveId),
    startedAt ? readSales(db, liveId, startedAt) : [],
  ]);
  return {
    ...audience,
    orders: sales[0]?.orders ?? 0,
    revenueVnd: sales[0]?.revenueVnd ?? 0,
    latestOrders: sales.map(({id, code, buyerName, subtotal, createdAt}) => ({
      id,
      code,
      buyerName,
      subtotal,
      createdAt,
    })),
  };
}
