import type {Customer, CustomerQuery, CustomerSort, CustomerTally} from '../../models/customers';
import {empty, type Queries, type Sql, sql} from '../platform/database';
import {firstMatches, hasRuns} from '../platform/rareMatches';

const sortedBy: Record<CustomerSort, Sql> = {
  spent: sql`spent`,
  orders: sql`orders`,
  recent: sql`last_at`,
};

/** Each `province` is still a code. */
function shown(chosen: Sql): Sql {
  return sql`
    SELECT c.buyer_id AS id, o.address ->> 'recipient' AS name, o.address ->> 'phone' AS phone,
      c.province_code AS province, u.deleted, c.orders, c.spent AS spent_vnd,
      c.first_at AS first_order_at, c.last_at AS last_order_at
    FROM (${chosen}) c
    JOIN orders o ON o.id = c.last_order_id JOIN users u ON u.id = c.buyer_id`;
}

interface Wanted extends Pick<CustomerQuery, 'sort' | 'who'> {
  /** Folded, so none holds a sign that LIKE would read. */
  words: string[];
}

/** All of them, without `take`. */
export function readCustomers(
  db: Queries,
  storeId: string,
  {words, sort, who}: Wanted,
  skip = 0,
  take = Number.MAX_SAFE_INTEGER,
): Promise<Customer[]> {
  const order = sql`${sortedBy[sort]} DESC, buyer_id DESC`;
  const all = sql`
    SELECT buyer_id, ${sortedBy[sort]}, words FROM customers
    WHERE store_id = ${storeId} ${who === 'repeat' ? sql`AND orders > 1` : empty}`;
  const typed = words.join(' ');
  const candidates = sql`
    SELECT one.* FROM customer_words w, LATERAL (${all} AND buyer_id = w.buyer_id OFFSET 0) one
    WHERE text_runs(w.words, w.store_id) @> (SELECT text_runs(${typed}, ${storeId}))`;
  const chosen = typed
    ? firstMatches({
        all,
        order,
        candidates: hasRuns(typed) ? candidates : undefined,
        condition: sql`words LIKE ALL (${words.map(word => `%${word}%`)})`,
        take: skip + take,
        patience: 100,
      })
    : all;
  // The page is picked from an index alone, and only then are its rows read.
  const page = sql`
    SELECT c.* FROM (SELECT buyer_id FROM (${chosen}) c ORDER BY ${order} OFFSET ${skip} LIMIT ${take}) picked,
      LATERAL (SELECT * FROM customers WHERE buyer_id = picked.buyer_id AND store_id = ${storeId} OFFSET 0) c`;
  return db.rows(sql`${shown(page)} ORDER BY c.${sortedBy[sort]} DESC, c.buyer_id DESC`);
}

export function findCustomer(
  db: Queries,
  storeId: string,
  id: string,
): Promise<Customer | undefined> {
  return db.row(
    shown(sql`SELECT * FROM customers WHERE store_id = ${storeId} AND buyer_id = ${id}`),
  );
}

export function tallyProvinces(
  db: Queries,
  storeId: string,
): Promise<(CustomerTally & {code: string})[]> {
  return db.rows(sql`
    SELECT province_code AS code, customers, orders, repeat_buyers, spent AS spent_vnd
    FROM customers_by_province WHERE store_id = ${storeId} AND customers > 0
    ORDER BY customers DESC, spent DESC, code`);
}
