import type {HistoryChanges, HistoryChoices} from '../../models/suggestions';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';

const LONGEST = sql`100`;

/**
 * What suggestions may know of a user: their latest products, each once, with `age` 1 for the last.
 * It reads the orders, the cart and the views themselves, so it is never behind them.
 */
export function historyOf(user: Sql): Sql {
  return sql`
    SELECT product_id, (ARRAY['ordered', 'carted', 'viewed'])[min(act)] AS act,
      row_number() OVER (ORDER BY max(at) DESC, product_id) AS age
    FROM (
      SELECT l.product_id, 1 AS act, o.created_at AS at FROM (
        SELECT id, created_at FROM orders WHERE buyer_id = ${user} AND status <> 'cancelled'
        ORDER BY created_at DESC LIMIT ${LONGEST}) o,
        LATERAL (SELECT product_id FROM order_lines WHERE order_id = o.id LIMIT ${LONGEST}) l
      UNION ALL
      SELECT (SELECT product_id FROM variants WHERE id = variant_id), 2, added_at
      FROM cart_items WHERE user_id = ${user}
      UNION ALL (
        SELECT product_id, 3, at FROM viewed_products WHERE user_id = ${user}
        ORDER BY at DESC LIMIT ${LONGEST})
    ) acts
    WHERE NOT EXISTS (
      SELECT FROM history_choices WHERE user_id = ${user} AND (NOT personal OR at <= cleared_at))
    GROUP BY product_id ORDER BY age LIMIT ${LONGEST}`;
}

export async function readChoices(db: Queries, userId: string): Promise<HistoryChoices> {
  const made = await db.row<HistoryChoices>(sql`
    SELECT personal, views FROM history_choices WHERE user_id = ${userId}`);
  return made ?? {personal: true, views: null};
}

export function saveChoices(
  tx: Transaction,
  userId: string,
  {personal, views, clearedAt}: HistoryChanges & {clearedAt?: Date},
): Promise<HistoryChoices> {
  return tx.one(sql`
    INSERT INTO history_choices AS was (user_id, personal, views, cleared_at, changed_at)
    VALUES (${userId}, coalesce(${personal}, true), ${views}, ${clearedAt}, ${tx.now})
    ON CONFLICT (user_id) DO UPDATE
    SET personal = coalesce(${personal}, was.personal), views = coalesce(excluded.views, was.views),
      cleared_at = coalesce(excluded.cleared_at, was.cleared_at), changed_at = excluded.changed_at
    RETURNING personal, views`);
}

/** The lock keeps a view from slipping in behind a consent that is being withdrawn. */
export function noteView(tx: Transaction, userId: string, productId: string): void {
  tx.send(sql`
    INSERT INTO viewed_products (user_id, product_id, at)
    SELECT user_id, ${productId}, ${tx.now} FROM history_choices
    WHERE user_id = ${userId} AND personal AND views FOR SHARE
    ON CONFLICT (user_id, product_id) DO UPDATE SET at = excluded.at`);
}

export function deleteViews(tx: Transaction, userId: string): void {
  tx.send(sql`DELETE FROM viewed_products WHERE user_id = ${userId}`);
}

export async function deleteViewsBefore(db: Queries, moment: Date): Promise<void> {
  await db.run(sql`DELETE FROM viewed_products WHERE at < ${moment}`);
}
