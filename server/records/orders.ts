import type {OrderEventCode} from '../../models/orderEvents';
import type {OrderState, OrderStatus, PaymentMethod} from '../../models/orderFlow';
import type {OrderLine} from '../../models/orders';
import type {Place} from '../../models/places';
import {sql, type Transaction} from '../platform/database';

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
}

/** An order that this transaction holds the lock on. */
export interface LockedOrder extends OrderState {
  id: string;
  buyerId: string;
  storeId: string;
}

export function insertCheckout(tx: Transaction, id: string, buyerId: string): void {
  tx.send(sql`
    INSERT INTO checkouts (id, buyer_id, created_at) VALUES (${id}, ${buyerId}, ${tx.now})`);
}

export function insertOrder(tx: Transaction, order: NewOrder): void {
  const lines = order.lines.map((line, position) => ({...line, position}));
  tx.send(sql`
    INSERT INTO orders (id, checkout_id, buyer_id, store_id, address, note, weight_grams, subtotal,
      shipping_fee, payment_method, created_at)
    VALUES (${order.id}, ${order.checkoutId}, ${order.buyerId}, ${order.storeId}, ${order.address},
      ${order.note}, ${order.weightGrams}, ${order.subtotal}, ${order.shippingFee},
      ${order.paymentMethod}, ${tx.now})`);
  tx.send(sql`
    INSERT INTO order_lines (order_id, variant_id, position, product_id, title, label, image_id,
      price, unit_price, qty, return_days)
    SELECT ${order.id}::uuid, * FROM json_to_recordset(${JSON.stringify(lines)}) AS given (
      "variantId" uuid, position integer, "productId" uuid, title text, label text, "imageId" uuid,
      price bigint, "unitPrice" bigint, qty integer, "returnDays" integer)`);
  addOrderEvent(tx, order.id, 'placed');
}

export function addOrderEvent(
  tx: Transaction,
  orderId: string,
  code: OrderEventCode,
  note = '',
): void {
  tx.send(sql`
    INSERT INTO order_events (order_id, code, note, at)
    VALUES (${orderId}, ${code}, ${note}, ${tx.now})`);
}

export function setOrderStatus(tx: Transaction, id: string, status: OrderStatus): void {
  tx.send(sql`UPDATE orders SET status = ${status} WHERE id = ${id}`);
}

const lockedColumns = sql`id, buyer_id, store_id, status, payment_method, payment_status`;

export function lockOrder(tx: Transaction, id: string): Promise<LockedOrder | undefined> {
  return tx.row(sql`SELECT ${lockedColumns} FROM orders WHERE id = ${id} FOR NO KEY UPDATE`);
}

export function lockPendingOrders(tx: Transaction, storeId: string): Promise<LockedOrder[]> {
  return tx.rows(sql`
    SELECT ${lockedColumns} FROM orders WHERE store_id = ${storeId} AND status = 'pending'
    ORDER BY id FOR NO KEY UPDATE`);
}
