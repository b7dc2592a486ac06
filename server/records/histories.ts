import type {HistoryChanges, HistoryChoices} from '../../models/suggestions';
import {type Queries, sql, type Transaction} from '../platform/database';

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
