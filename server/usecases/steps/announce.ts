import type {Language} from '../../../models/language';
import {type Notice, wordNotice} from '../../../models/notices';
import type {Notification} from '../../../models/notifications';
import type {ServerMessage} from '../../../models/socket';
import type {Transaction} from '../../platform/database';
import {newIdAt} from '../../platform/ids';
import {insertNotification, type NotificationRow} from '../../records/notifications';
import type {Context} from '../context';

export function userTopic(userId: string): string {
  return `user ${userId}`;
}

export function sessionTopic(sessionId: string): string {
  return `session ${sessionId}`;
}

/** Sends to a topic's open sockets once the transaction has committed. */
export function push(
  context: Context,
  tx: Transaction,
  topic: string,
  message: (language: Language) => ServerMessage,
): void {
  tx.afterCommit(() => context.broadcast.publish(topic, {vi: message('vi'), en: message('en')}));
}

export function showNotification(
  {notice, ...row}: NotificationRow,
  language: Language,
): Notification {
  return {...row, kind: notice.kind, link: notice.link, ...wordNotice(notice, language)};
}

/** Puts a notice in a user's inbox and, as their settings allow, on their sockets and in their e-mail. */
export async function notify(
  context: Context,
  tx: Transaction,
  userId: string,
  notice: Notice,
): Promise<void> {
  const row = {id: newIdAt(tx.now), notice, read: false, createdAt: tx.now.toISOString()};
  const {app, email} = await insertNotification(tx, userId, row);
  if (app) {
    push(context, tx, userTopic(userId), language => ({
      type: 'notification',
      notification: showNotification(row, language),
    }));
  }
  if (email) {
    await context.queue.add(tx, 'mailNotice', {userId, notice});
  }
}
