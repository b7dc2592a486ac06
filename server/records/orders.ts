import type {Line} from '../../models/cart';
import type {OrderEventCode} from '../../models/orderEvents';
import type {OrderState, PaymentMethod} from '../../models/orderFlow';
import type {OrderLine} from '../../models/orders';
import type {Place} from '../../models/places';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';

export interface NewOrder {
  id: string;
  checkoutId: string;
  buyerId: string;
  storeId: string;
  address: Place;
  note: string;
  lines: (Omit<OrderLine, 'image'> & {imageId: string | null})[];
  weightGrams: number;
  subtotal: number;
  shippingFee: number;
  paymentMethod: PaymentMethod;
  deadline: Date;
}

/** The part of an order that changes. */
export type OrderProgress = Omit<OrderState, 'paymentMethod'> & {
  deliveredAt: string | null;
  refusedAt: string | null;
  /** Set once. Payouts that are joined change it without the checkout's lock. */
  payoutId: string | null;
  refundedVnd: number;
};

/** An order under its checkout's lock. `updateOrder` keeps it in step with its row. */
export type LockedOrder = Readonly<
  Omit<NewOrder, 'lines' | 'note' | 'deadline'> &
    OrderProgress & {
      code: string;
      firstTitle: string;
      ownerId: string;
      total: number;
      longestReturnDays: number;
      createdAt: string;
    }
>;

export interface LockedCheckout {
  readonly id: string;
  readonly buyerId: string;
  readonly paymentFailed: boolean;
  readonly orders: [LockedOrder, ...LockedOrder[]];
}

/** One order with the checkout that it belongs to. */
export interface Deal {
  checkout: LockedCheckout;
  order: LockedOrder;
}

const columns = sql`
  id, code, checkout_id, buyer_id, store_id, address, weight_grams, subtotal, shipping_fee, total,
  payment_method, payment_status, status, longest_return_days, deadline, handed_over_at,
  delivered_at, refused_at, awaits_restock, payout_id, resting_status, refunded_vnd, created_at,
  (SELECT owner_id FROM stores WHERE stores.id = store_id) AS owner_id`;

export function insertCheckout(tx: Transaction, id: string, buyerId: string): void {
  tx.send(sql`
    INSERT INTO checkouts (id, buyer_id, created_at) VALUES (${id}, ${buyerId}, ${tx.now})`);
}

export function insertOrder(tx: Transaction, order: NewOrder): Promise<LockedOrder> {
  const lines = order.lines.map((line, position) => ({...line, position}));
  const inserted = tx.one<LockedOrder>(sql`
    INSERT INTO orders (id, checkout_id, buyer_id, store_id, address, note, weight_grams, subtotal,
      shipping_fee, payment_method, longest_return_days, deadline, created_at)
    VALUES (${order.id}, ${order.checkoutId}, ${order.buyerId}, ${order.storeId}, ${order.address},
      ${order.note}, ${order.weightGrams}, ${order.subtotal}, ${order.shippingFee},
      ${order.paymentMethod}, ${Math.max(...lines.map(line => line.returnDays))},
      ${order.deadline}, ${tx.now})
    RETURNING ${columns}, ${lines[0]?.title}::text AS first_title`);
  tx.send(sql`
    INSERT INTO order_lines (order_id, variant_id, position, product_id, title, label, image_id,
      price, unit_price, qty, return_days)
    SELECT ${order.id}::uuid, * FROM json_to_recordset(${JSON.stringify(lines)}) AS given (
      "variantId" uuid, position integer, "productId" uuid, title text, label text, "imageId" uuid,
      price bigint, "unitPrice" bigint, qty integer, "returnDays" integer)`);
  return inserted;
}

export function insertOrderEvent(
  tx: Transaction,
  {orderId, code, note, at}: {orderId: string; code: OrderEventCode; note: string; at: string},
): void {
  tx.send(sql`
    INSERT INTO order_events (order_id, code, note, at) VALUES (${orderId}, ${code}, ${note}, ${at})`);
}

export function updateOrder(
  tx: Transaction,
  order: LockedOrder,
  changes: Partial<OrderProgress>,
): void {
  Object.assign(order, changes);
  tx.send(sql`
    UPDATE orders
    SET status = ${order.status}, payment_status = ${order.paymentStatus},
      deadline = ${order.deadline}, handed_over_at = ${order.handedOverAt},
      delivered_at = ${order.deliveredAt}, refused_at = ${order.refusedAt},
      awaits_restock = ${order.awaitsRestock}, payout_id = coalesce(payout_id, ${order.payoutId}),
      resting_status = ${order.restingStatus}, refunded_vnd = ${order.refundedVnd}
    WHERE id = ${order.id}`);
}

export function switchToBank(tx: Transaction, orders: LockedOrder[]): void {
  orders.forEach(order => Object.assign(order, {paymentMethod: 'bank'}));
  tx.send(
    sql`UPDATE orders SET payment_method = 'bank' WHERE id = ANY (${orders.map(({id}) => id)})`,
  );
}

export function setPaymentFailed(tx: Transaction, checkout: LockedCheckout, failed: boolean): void {
  Object.assign(checkout, {paymentFailed: failed});
  tx.send(sql`UPDATE checkouts SET payment_failed = ${failed} WHERE id = ${checkout.id}`);
}

export async function lockCheckout(
  tx: Transaction,
  id: string | Sql,
): Promise<LockedCheckout | undefined> {
  // Two statements, so that the orders are read after any wait for the lock.
  const [checkout, [first, ...others]] = await Promise.all([
    tx.row<Omit<LockedCheckout, 'orders'>>(sql`
      SELECT id, buyer_id, payment_failed FROM checkouts WHERE id = ${id} FOR NO KEY UPDATE`),
    tx.rows<LockedOrder>(sql`
      SELECT ${columns},
        (SELECT title FROM order_lines WHERE order_id = orders.id AND position = 0) AS first_title
      FROM orders WHERE checkout_id = ${id} ORDER BY id`),
  ]);
  return checkout && first && {...checkout, orders: [first, ...others]};
}

export function lockCheckoutOfCode(
  tx: Transaction,
  code: string,
): Promise<LockedCheckout | undefined> {
  return lockCheckout(tx, sql`(SELECT checkout_id FROM orders WHERE code = ${code})`);
}

export async function lockOrder(tx: Transaction, id: string): Promise<Deal | undefined> {
  const checkout = await lockCheckout(tx, sql`(SELECT checkout_id FROM orders WHERE id = ${id})`);
  const order = checkout?.orders.find(candidate => candidate.id === id);
  return checkout && order && {checkout, order};
}

/** For a transaction that needs several: they are taken in one order, so none can deadlock. */
export function lockCheckouts(tx: Transaction, ids: string[]): void {
  tx.send(sql`SELECT FROM checkouts WHERE id = ANY (${ids}) ORDER BY id FOR NO KEY UPDATE`);
}

export async function lockPendingOrders(tx: Transaction, storeId: string): Promise<Deal[]> {
  const pending = await tx.rows<{id: string}>(sql`
    SELECT id FROM orders WHERE store_id = ${storeId} AND status = 'pending' ORDER BY checkout_id`);
  const deals = await Promise.all(pending.map(({id}) => lockOrder(tx, id)));
  return deals.filter(deal => deal !== undefined).filter(({order}) => order.status === 'pending');
}

export function readLinesOf(
  db: Queries,
  orders: LockedOrder[],
): Promise<(Line & {orderId: string})[]> {
  return db.rows(sql`
    SELECT order_id, variant_id, qty FROM order_lines
    WHERE order_id = ANY (${orders.map(order => order.id)})`);
}

/** Claims units for a return (1) or gives them up (-1). False when there are not that many. */
export async function claimLines(
  tx: Transaction,
  orderId: string,
  lines: Line[],
  sign: number,
): Promise<boolean> {
  const changed = await tx.run(sql`
    UPDATE order_lines l SET claimed_qty = claimed_qty + ${sign} * given.qty
    ${matching(orderId, lines)} AND claimed_qty + ${sign} * given.qty <= l.qty`);
  return changed === lines.length;
}

export function markLinesReturned(tx: Transaction, orderId: string, lines: Line[]): void {
  tx.send(sql`
    UPDATE order_lines l SET returned_qty = returned_qty + given.qty ${matching(orderId, lines)}`);
}

export function markLinesRefused(tx: Transaction, orderId: string, lines: Line[]): void {
  tx.send(sql`
    UPDATE order_lines l SET refused_qty = refused_qty + given.qty ${matching(orderId, lines)}`);
}

function matching(orderId: string, lines: Line[]): Sql {
  return sql`
    FROM json_to_recordset(${JSON.stringify(lines)}) AS given ("variantId" uuid, qty integer)
    WHERE l.order_id = ${orderId} AND l.variant_id = given."variantId"`;
}
