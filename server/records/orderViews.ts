import {MAX} from 'uuid';
import type {OrderEventCode} from '../../models/orderEvents';
import type {OrderStatus, Party} from '../../models/orderFlow';
import type {Order, OrderCounts, OrderEvent} from '../../models/orders';
import {empty, join, type Queries, raw, type Sql, sql} from '../platform/database';
import {forEachValue} from '../platform/eachValue';
import {newestIdsIn} from '../platform/newestIds';

/** Its lines' `image`s are still ids, and its `actions` are not yet worked out. */
export type OrderRow = Order;

function belongsTo({side, id}: Party): Sql {
  return side === 'buyer' ? sql`o.buyer_id = ${id}` : sql`o.store_id = ${id}`;
}

const columns = sql`
  o.id, o.code, o.checkout_id, o.buyer_id, o.store_id, s.name AS store_name,
  s.pickup ->> 'phone' AS store_phone, o.address, o.note, o.subtotal, o.shipping_fee, o.total,
  o.payment_method, o.payment_status, o.status, o.deadline, o.handed_over_at, o.delivered_at,
  o.awaits_restock, o.refunded_vnd, o.created_at,
  (SELECT tracking_code FROM shipments WHERE id = o.id) AS tracking_code,
  EXISTS (SELECT FROM shipments WHERE id = o.id AND at_counter) AS at_counter,
  (SELECT json_agg(json_build_object(
     'variantId', l.variant_id, 'productId', l.product_id, 'title', l.title, 'label', l.label,
     'image', l.image_id, 'price', l.price, 'unitPrice', l.unit_price, 'qty', l.qty,
     'returnDays', l.return_days, 'claimedQty', l.claimed_qty, 'returnedQty', l.returned_qty,
     'refusedQty', l.refused_qty
   ) ORDER BY l.position)
   FROM order_lines l WHERE l.order_id = o.id) AS items,
  '[]'::json AS actions`;

function readWhere(db: Queries, condition: Sql): Promise<OrderRow[]> {
  return db.rows(sql`
    SELECT ${columns} FROM orders o JOIN stores s ON s.id = o.store_id
    WHERE ${condition} ORDER BY o.id`);
}

export async function findOrder(db: Queries, id: string): Promise<OrderRow | undefined> {
  return (await readWhere(db, sql`o.id = ${id}`))[0];
}

export function readOrdersOfCheckout(db: Queries, checkoutId: string): Promise<OrderRow[]> {
  return readWhere(db, sql`o.checkout_id = ${checkoutId}`);
}

const searched = sql`replace(o.code, '-', '') || ' 0' || substr(o.address ->> 'phone', 4)`;
/** What `finished_orders_by_digits` and `moving_orders_by_digits` hold: all but the pending. */
const INDEXED_BY_DIGITS: OrderStatus[][] = [
  ['completed', 'cancelled', 'returned'],
  ['confirmed', 'shipped', 'delivered', 'returning'],
];

interface Wanted {
  party: Party;
  statuses: readonly OrderStatus[];
  before: string;
  take: number;
}

/** Takes a page from each status's part of the index, so a long history costs nothing. */
function newestIds({party, statuses, before, take}: Wanted, condition = empty): Sql {
  return sql`
    SELECT newest.id FROM unnest(${statuses}::text[]) AS wanted (status), LATERAL (
      SELECT o.id FROM orders o
      WHERE ${belongsTo(party)} AND o.status = wanted.status AND o.id < ${before} ${condition}
      ORDER BY o.id DESC LIMIT ${take}) newest`;
}

/** By a whole tracking code, or any part of the order's code or phone. */
function matchingIds(wanted: Wanted, typed: string): Sql {
  const {party, statuses, before} = wanted;
  const part = typed
    .replace(/[\s.-]/g, '')
    .replace(/^\+84/, '0')
    .toUpperCase();
  const hasPart = sql`AND strpos(${searched}, ${part}) > 0`;
  // OFFSET keeps the planner on the candidates' index, and off the store's.
  const among = (candidates: Sql, condition = empty): Sql => sql`
    SELECT id FROM (SELECT * FROM orders o WHERE ${candidates} OFFSET 0) o
    WHERE ${belongsTo(party)} AND status = ANY (${statuses}) AND id < ${before} ${condition}`;

  const tracked = among(sql`id = ANY (ARRAY(
    SELECT id FROM shipments WHERE tracking_code IN (${typed}, ${typed.toUpperCase()})))`);
  if (!/^T?X?\d*$/.test(part)) {
    return tracked;
  }
  // Fewer digits are in so many orders that a page fills at once.
  if (party.side === 'buyer' || !/\d{4}/.test(part)) {
    return sql`${tracked} UNION ${newestIds(wanted, hasPart)}`;
  }
  const indexed = INDEXED_BY_DIGITS.map(held =>
    among(
      sql`status IN (${raw(`'${held.join("', '")}'`)})
        AND digit_runs(store_id, ${searched}) @> (SELECT digit_runs(${party.id}, ${part}))`,
      hasPart,
    ),
  );
  const rest = statuses.filter(status => !INDEXED_BY_DIGITS.flat().includes(status));
  return join([tracked, newestIds({...wanted, statuses: rest}, hasPart), ...indexed], ' UNION ');
}

export function readOrdersOf(
  db: Queries,
  party: Party,
  statuses: readonly OrderStatus[],
  before: string,
  take: number,
  typed = '',
): Promise<OrderRow[]> {
  const wanted = {party, statuses, before, take};
  return db.rows(sql`
    SELECT ${columns} FROM orders o JOIN stores s ON s.id = o.store_id
    WHERE o.id = ANY (ARRAY(
      ${typed ? matchingIds(wanted, typed) : newestIds(wanted)} ORDER BY id DESC LIMIT ${take}))
    ORDER BY o.id DESC`);
}

type Pair = Pick<Order, 'storeId' | 'buyerId'>;

/** The pending are in no index of pairs. OFFSET keeps the planner on the buyer's, and off the store's. */
function newestBetween({storeId, buyerId}: Pair, before: string, take: number): Sql {
  const own = sql`AND buyer_id = ${buyerId} AND status <> 'pending'`;
  const pair = {table: sql`orders`, key: sql`store_id`, value: storeId, also: own};
  return sql`
    SELECT unnest(${newestIdsIn(pair, before, take)}) AS id
    UNION ALL SELECT id FROM (
      SELECT id, store_id FROM orders WHERE buyer_id = ${buyerId} AND status = 'pending' OFFSET 0) waiting
    WHERE store_id = ${storeId} AND id < ${before}
    ORDER BY id DESC LIMIT ${take}`;
}

export async function hasOrderBetween(db: Queries, pair: Pair): Promise<boolean> {
  return (await db.run(newestBetween(pair, MAX, 1))) > 0;
}

export async function readOrdersBetween(
  db: Queries,
  pair: Pair,
  before: string,
  take: number,
): Promise<OrderRow[]> {
  const newest = newestBetween(pair, before, take);
  return (await readWhere(db, sql`o.id = ANY (ARRAY(${newest}))`)).reverse();
}

export function countOrdersOf(db: Queries, party: Party): Promise<OrderCounts> {
  const open = forEachValue(
    ['pending', 'confirmed', 'shipped'],
    sql`SELECT status FROM orders o WHERE ${belongsTo(party)} AND status = wanted`,
  );
  return db.one(sql`
    SELECT count(*) FILTER (WHERE status = 'pending') AS pending,
      count(*) FILTER (WHERE status = 'confirmed') AS confirmed,
      count(*) FILTER (WHERE status = 'shipped') AS shipped
    FROM (${open}) open`);
}

export function readOrderEvents(
  db: Queries,
  orderId: string,
): Promise<(Omit<OrderEvent, 'description'> & {code: OrderEventCode})[]> {
  return db.rows(sql`
    SELECT order_id, code, note, at FROM order_events
    WHERE order_id = ${orderId} ORDER BY at, position`);
}

export async function countOwnOrders(db: Queries, party: Party, ids: string[]): Promise<number> {
  return db.run(sql`SELECT FROM orders o WHERE o.id = ANY (${ids}) AND ${belongsTo(party)}`);
}

export async function hasFailedPayment(db: Queries, checkoutId: string): Promise<boolean> {
  return (await db.run(sql`SELECT FROM checkouts WHERE id = ${checkoutId} AND payment_failed`)) > 0;
}
