import type {ChatMessage, ChatMode, ChatThread} from '../../models/chat';
import {later, MINUTE} from '../../models/time';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newId, randomCode} from '../platform/ids';

export interface ThreadRow extends ChatThread {
  code: string;
  lastPosition: number;
  modePosition: number;
  operatorId: string | null;
  memory: unknown;
}

type Column = 'id' | 'threadId' | 'position' | 'author' | 'clientId' | 'text' | 'createdAt';

export interface MessageRow extends Pick<ChatMessage, Column> {
  details: Partial<Omit<ChatMessage, Column | 'products' | 'orders'>> & {
    productIds?: string[];
    orderIds?: string[];
  };
}

export interface NewMessage extends Pick<MessageRow, 'author' | 'text' | 'details'> {
  clientId?: string;
  replyTo?: string;
  operatorId?: string;
}

const threadColumns = sql`id, user_id, mode, last_message_at, operator_id IS NOT NULL AS attended,
  reply_unseen, code, last_position, mode_position, operator_id, memory`;
const messageColumns = sql`id, thread_id, position, author, client_id, text, details, created_at`;

export function findThreadOf(db: Queries, userId: string): Promise<ThreadRow | undefined> {
  return db.row(sql`SELECT ${threadColumns} FROM chat_threads WHERE user_id = ${userId}`);
}

/** Starts the thread if the user has none. */
export function lockThreadOf(tx: Transaction, userId: string): Promise<ThreadRow> {
  return tx.one(sql`
    INSERT INTO chat_threads (id, user_id, code, last_message_at, minute_began_at)
    VALUES (${newId()}, ${userId}, ${`HT-${randomCode(6)}`}, ${tx.now}, ${tx.now})
    ON CONFLICT (user_id) DO UPDATE SET code = chat_threads.code RETURNING ${threadColumns}`);
}

/** Only a thread in which a person has been asked for. */
export function lockHandoff(tx: Transaction, id: string): Promise<ThreadRow | undefined> {
  return tx.row(sql`
    SELECT ${threadColumns} FROM chat_threads WHERE id = ${id} AND mode_position > 0 FOR UPDATE`);
}

/** Counts one more sending. A minute begins with the first one after the last minute ended. */
export function countSending(
  tx: Transaction,
  id: string,
): Promise<{sentInMinute: number; minuteBeganAt: string}> {
  const sameMinute = sql`minute_began_at > ${later(tx.now, -MINUTE)}`;
  return tx.one(sql`
    UPDATE chat_threads SET
      sent_in_minute = CASE WHEN ${sameMinute} THEN sent_in_minute + 1 ELSE 1 END,
      minute_began_at = CASE WHEN ${sameMinute} THEN minute_began_at ELSE ${tx.now} END
    WHERE id = ${id} RETURNING sent_in_minute, minute_began_at`);
}

export function insertMessage(
  tx: Transaction,
  threadId: string,
  {author, operatorId, clientId, replyTo, text, details}: NewMessage,
): Promise<MessageRow> {
  return tx.one(sql`
    WITH thread AS (
      UPDATE chat_threads SET last_position = last_position + 1, last_message_at = ${tx.now}
      WHERE id = ${threadId} RETURNING last_position)
    INSERT INTO chat_messages
      (id, thread_id, position, author, operator_id, client_id, reply_to, text, details, created_at)
    VALUES (${newId()}, ${threadId}, (TABLE thread), ${author}, ${operatorId}, ${clientId},
      ${replyTo}, ${text}, ${details}, ${tx.now})
    RETURNING ${messageColumns}`);
}

export function saveMode(tx: Transaction, id: string, mode: ChatMode): Promise<ThreadRow> {
  return tx.one(sql`
    UPDATE chat_threads SET mode = ${mode}, mode_position = last_position, mode_at = ${tx.now},
      operator_id = NULL, waiting_since = ${mode === 'human' ? tx.now : null}, memory = NULL
    WHERE id = ${id} RETURNING ${threadColumns}`);
}

export function saveMemory(tx: Transaction, id: string, memory: unknown): void {
  tx.send(sql`UPDATE chat_threads SET memory = ${JSON.stringify(memory)} WHERE id = ${id}`);
}

export function markWaiting(tx: Transaction, id: string): void {
  tx.send(sql`
    UPDATE chat_threads SET waiting_since = coalesce(waiting_since, ${tx.now}) WHERE id = ${id}`);
}

/** A run of unseen replies is notified once. */
export function markAnswered(
  tx: Transaction,
  id: string,
  operatorId: string,
  notifyAt: Date,
): void {
  tx.send(sql`
    UPDATE chat_threads SET waiting_since = NULL, operator_id = ${operatorId}, reply_unseen = true,
      notify_at = CASE WHEN reply_unseen THEN notify_at ELSE ${notifyAt} END
    WHERE id = ${id}`);
}

export function markSeen(tx: Transaction, userId: string, position: number): void {
  // Locked first, so that the update sees a reply that was being written.
  tx.send(sql`SELECT FROM chat_threads WHERE user_id = ${userId} FOR UPDATE`);
  tx.send(sql`
    UPDATE chat_threads t SET reply_unseen = false, notify_at = NULL
    WHERE user_id = ${userId} AND NOT EXISTS (
      SELECT FROM chat_messages
      WHERE thread_id = t.id AND position > ${position} AND author = 'operator')`);
}

/** The users who are now to be told of a reply. Each is given once. */
export function takeUnseenReplies(tx: Transaction): Promise<{userId: string}[]> {
  return tx.rows(sql`
    UPDATE chat_threads SET notify_at = NULL WHERE notify_at <= ${tx.now} RETURNING user_id`);
}

export function findSent(
  db: Queries,
  threadId: string,
  clientId: string,
): Promise<MessageRow | undefined> {
  return db.row(sql`
    SELECT ${messageColumns} FROM chat_messages
    WHERE thread_id = ${threadId} AND client_id = ${clientId}`);
}

export function findReplyTo(db: Queries, questionId: string): Promise<MessageRow | undefined> {
  return db.row(sql`SELECT ${messageColumns} FROM chat_messages WHERE reply_to = ${questionId}`);
}

/** Newest first. */
export function readMessages(
  db: Queries,
  threadId: string,
  before: number,
  take: number,
): Promise<MessageRow[]> {
  return db.rows(sql`
    SELECT ${messageColumns} FROM chat_messages
    WHERE thread_id = ${threadId} AND position < ${before} ORDER BY position DESC LIMIT ${take}`);
}
