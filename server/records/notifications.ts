import type {Notice} from '../../models/notices';
import {MOST_UNREAD_COUNTED, type Unread} from '../../models/notifications';
import {type Queries, sql, type Transaction} from '../platform/database';

export interface NotificationRow {
  id: string;
  notice: Notice;
  read: boolean;
  createdAt: string;
}

/** Also says whether the user takes a copy by e-mail. */
export function insertNotification(
  tx: Transaction,
  userId: string,
  {id, notice}: NotificationRow,
): Promise<{byEmail: boolean}> {
  return tx.one(sql`
    INSERT INTO notifications (user_id, id, notice, created_at)
    VALUES (${userId}, ${id}, ${notice}, ${tx.now})
    RETURNING (SELECT email IS NOT NULL FROM users WHERE users.id = user_id) AS by_email`);
}

export function readNotifications(
  db: Queries,
  userId: string,
  before: string,
  take: number,
): Promise<NotificationRow[]> {
  return db.rows(sql`
    SELECT id, notice, read, created_at FROM notifications
    WHERE user_id = ${userId} AND id < ${before} ORDER BY id DESC LIMIT ${take}`);
}

export function countUnread(db: Queries, userId: string): Promise<Unread> {
  return db.one(sql`
    SELECT count(*) AS unread
    FROM (SELECT FROM notifications WHERE user_id = ${userId} AND NOT read
          LIMIT ${MOST_UNREAD_COUNTED}) capped`);
}

export function markRead(tx: Transaction, userId: string, id: string): Promise<object | undefined> {
  return tx.row(sql`
    UPDATE notifications SET read = true WHERE user_id = ${userId} AND id = ${id} RETURNING id`);
}

export function markAllRead(tx: Transaction, userId: string): void {
  tx.send(sql`UPDATE notifications SET read = true WHERE user_id = ${userId} AND NOT read`);
}
