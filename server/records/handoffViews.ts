import type {Handoff, InboxTab} from '../../models/operatorChats';
import {type Queries, sql} from '../platform/database';

// What a user tells the assistant after a handoff has ended is not for operators.
const handoffs = sql`
  SELECT t.id, t.user_id, t.mode, t.code, t.waiting_since, u.display_name, u.phone,
    o.phone AS operator_phone, m.position AS last_position, m.created_at AS last_message_at,
    coalesce((
      SELECT left(text, 200) FROM chat_messages
      WHERE thread_id = t.id AND position <= m.position AND author = 'user'
      ORDER BY position DESC LIMIT 1), '') AS preview
  FROM chat_threads t JOIN users u ON u.id = t.user_id LEFT JOIN users o ON o.id = t.operator_id
  JOIN chat_messages m ON m.thread_id = t.id
    AND m.position = CASE t.mode WHEN 'human' THEN t.last_position ELSE t.mode_position END
  WHERE t.mode_position > 0`;

export function findHandoff(db: Queries, id: string): Promise<Handoff | undefined> {
  return db.row(sql`${handoffs} AND t.id = ${id}`);
}

export function readHandoffs(
  db: Queries,
  tab: InboxTab,
  skip: number,
  take: number,
): Promise<Handoff[]> {
  // Those that wait longest are first, and then those that an operator has taken, by their last message.
  const lastMessage = sql`
    SELECT id FROM chat_messages WHERE thread_id = t.id AND position = t.last_position`;
  const [mode, order] =
    tab === 'open'
      ? [
          sql`'human'`,
          sql`t.waiting_since, CASE WHEN t.waiting_since IS NULL THEN (${lastMessage}) ELSE t.id END DESC`,
        ]
      : [sql`'bot'`, sql`t.mode_at DESC, t.id DESC`];
  return db.rows(sql`
    ${handoffs} AND t.id = ANY (ARRAY(
      SELECT id FROM chat_threads t WHERE mode = ${mode} AND mode_position > 0
      ORDER BY ${order} OFFSET ${skip} LIMIT ${take}))
    ORDER BY ${order}`);
}

export function readOperators(db: Queries): Promise<{id: string}[]> {
  return db.rows(sql`SELECT id FROM users WHERE 'operator' = ANY (roles)`);
}
