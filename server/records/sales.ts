import type {Place} from '../../models/places';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';

export interface CustomerSums extends Pick<Place, 'recipient' | 'phone' | 'provinceCode'> {
  buyerId: string;
  orders: number;
  spent: number;
  firstAt: string;
  lastAt: string;
  lastOrderId: string;
}

export function readUnsummedStores(db: Queries, take: number): Promise<{id: string}[]> {
  return db.rows(sql`SELECT DISTINCT store_id AS id FROM unsummed_orders LIMIT ${take}`);
}

export async function hasUnsummed(db: Queries, storeId: string): Promise<boolean> {
  return (await db.run(sql`SELECT FROM unsummed_orders WHERE store_id = ${storeId} LIMIT 1`)) > 0;
}

/** An order that changed twice is there twice. */
export function takeUnsummed(
  tx: Transaction,
  storeId: string,
  most: number,
): Promise<{orderId: string; buyerId: string}[]> {
  return tx.rows(sql`
    DELETE FROM unsummed_orders WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM unsummed_orders WHERE store_id = ${storeId} LIMIT ${most}))
    RETURNING order_id, (SELECT buyer_id FROM orders WHERE id = order_id)`);
}

/** Adds the rows that `change` touches in `sales` to the sums (1), or takes them off (-1). */
function carryToSums(change: Sql, sign: number): Sql {
  return sql`
    WITH changed AS (${change} RETURNING *), by_day AS (
      INSERT INTO sales_by_day AS held
      SELECT store_id, day, ${sign} * sum(orders), ${sign} * sum(revenue) FROM changed GROUP BY 1, 2
      ON CONFLICT (store_id, day) DO UPDATE
      SET orders = held.orders + excluded.orders, revenue = held.revenue + excluded.revenue)
    INSERT INTO sales_by_product AS held
    SELECT store_id, day, product_id, ${sign} * sum(units), ${sign} * sum(revenue)
    FROM changed GROUP BY 1, 2, 3
    ON CONFLICT (store_id, day, product_id) DO UPDATE
    SET units = held.units + excluded.units, revenue = held.revenue + excluded.revenue`;
}

/** Replaces what these orders added to the sums with what they are worth now. */
export function sumOrdersAgain(tx: Transaction, ids: string[]): void {
  const asTheyAre = sql`
    INSERT INTO sales (order_id, store_id, buyer_id, at, product_id, orders, units, revenue)
    SELECT o.id, o.store_id, o.buyer_id, o.created_at, kept.* FROM orders o, LATERAL (
      SELECT product_id, (row_number() OVER () = 1)::integer,
        sum(qty - returned_qty), sum((qty - returned_qty) * unit_price)
      FROM order_lines WHERE order_id = o.id AND qty > returned_qty GROUP BY product_id) kept
    WHERE o.id = ANY (${ids}) AND o.is_sale`;
  tx.send(carryToSums(sql`DELETE FROM sales WHERE order_id = ANY (${ids})`, -1));
  tx.send(carryToSums(asTheyAre, 1));
}

/** Leaves out a buyer who has no sale left. */
export function readCustomerSums(
  db: Queries,
  storeId: string,
  buyerIds: string[],
): Promise<CustomerSums[]> {
  return db.rows(sql`
    SELECT buyer.id AS buyer_id, sums.*, place.*
    FROM unnest(${buyerIds}::uuid[]) AS buyer (id), LATERAL (
      SELECT sum(orders) AS orders, sum(revenue) AS spent, min(at) AS first_at, max(at) AS last_at,
        (array_agg(order_id ORDER BY at DESC, order_id DESC))[1] AS last_order_id
      FROM sales WHERE buyer_id = buyer.id AND store_id = ${storeId}) sums,
    jsonb_to_record((SELECT address FROM orders WHERE id = sums.last_order_id))
      AS place (recipient text, phone text, "provinceCode" text)
    WHERE sums.orders > 0`);
}

/** The same for the rows that `change` touches in `customers`. */
function carryToProvinces(change: Sql, sign: number): Sql {
  return sql`
    WITH changed AS (${change} RETURNING *)
    INSERT INTO customers_by_province AS held
    SELECT store_id, province_code, ${sign} * count(*), ${sign} * count(*) FILTER (WHERE orders > 1),
      ${sign} * sum(orders), ${sign} * sum(spent)
    FROM changed GROUP BY 1, 2
    ON CONFLICT (store_id, province_code) DO UPDATE
    SET customers = held.customers + excluded.customers, orders = held.orders + excluded.orders,
      repeat_buyers = held.repeat_buyers + excluded.repeat_buyers, spent = held.spent + excluded.spent`;
}

export function replaceCustomers(
  tx: Transaction,
  storeId: string,
  buyerIds: string[],
  customers: (CustomerSums & {words: string})[],
): void {
  const asTheyWere = sql`
    DELETE FROM customers WHERE buyer_id = ANY (${buyerIds}) AND store_id = ${storeId}`;
  const asTheyAre = sql`
    INSERT INTO customers
    SELECT ${storeId}::uuid, * FROM json_to_recordset(${JSON.stringify(customers)}) AS given (
      "buyerId" uuid, orders integer, spent bigint, "firstAt" timestamptz, "lastAt" timestamptz,
      "lastOrderId" uuid, "provinceCode" text, words text)`;
  tx.send(carryToProvinces(asTheyWere, -1));
  tx.send(carryToProvinces(asTheyAre, 1));
  tx.send(sql`
    MERGE INTO customer_words held USING (
      SELECT id, (SELECT words FROM customers WHERE buyer_id = id AND store_id = ${storeId})
      FROM unnest(${buyerIds}::uuid[]) id) fresh
    ON held.buyer_id = fresh.id AND held.store_id = ${storeId}
    WHEN MATCHED AND fresh.words IS NULL THEN DELETE
    WHEN MATCHED AND fresh.words <> held.words THEN UPDATE SET words = fresh.words
    WHEN NOT MATCHED AND fresh.words IS NOT NULL THEN INSERT VALUES (fresh.id, ${storeId}, fresh.words)`);
}
