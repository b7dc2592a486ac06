import type {Notice} from '../../models/notices';
import {type Channel, topicOf} from '../../models/noticeTopics';
import {MOST_UNREAD_COUNTED, type Unread} from '../../models/notifications';
import {type Queries, sql, type Transaction} from '../platform/database';
import {firstIdAt} from '../platform/ids';

export interface NotificationRow {
  id: string;
  notice: Notice;
  read: boolean;
  createdAt: string;
}

/**
 * Gives the channels on which the user takes it. One that is muted in the app is filed as read, and
 * a deleted user gets nothing.
 */
export async function insertNotification(
  tx: Transaction,
  userId: string,
  {id, notice}: NotificationRow,
): Promise<Record<Channel, boolean>> {
  const muted = sql`
    SELECT channel FROM muted_notices m WHERE m.user_id = ${userId} AND topic = ${topicOf(notice)}`;
  const taken = await tx.row<Record<Channel, boolean>>(sql`
    INSERT INTO notifications (user_id, id, notice, read, created_at)
    SELECT id, ${id}, ${notice}, 'app' IN (${muted}), ${tx.now} FROM users
    WHERE id = ${userId} AND NOT deleted FOR KEY SHARE
    RETURNING NOT read AS app, 'email' NOT IN (${muted})
      AND (SELECT email IS NOT NULL FROM users WHERE users.id = user_id) AS email`);
  return taken ?? {app: false, email: false};
}

export function countNoticesSince(
  db: Queries,
  userId: string,
  kind: Notice['kind'],
  since: Date,
): Promise<number> {
  return db.run(sql`
    SELECT FROM notifications
    WHERE user_id = ${userId} AND id >= ${firstIdAt(since)} AND created_at > ${since}
      AND notice ->> 'kind' = ${kind}`);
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
