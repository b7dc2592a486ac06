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
  const page = sql`OFFSET ${skip} LIMIT ${take}`;
  return db.rows(
    tab === 'open'
      ? sql`${handoffs} AND t.mode = 'human' ORDER BY t.waiting_since, m.id DESC ${page}`
      : sql`
        ${handoffs} AND t.id = ANY (ARRAY(
          SELECT id FROM chat_threads WHERE mode = 'bot' AND mode_position > 0
          ORDER BY mode_at DESC, id DESC ${page}))
        ORDER BY t.mode_at DESC, t.id DESC`,
  );
}

export function readOperators(db: Queries): Promise<{id: string}[]> {
  return db.rows(sql`SELECT id FROM users WHERE 'operator' = ANY (roles)`);
}
