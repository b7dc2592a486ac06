import type {NoticeSwitch, Preferences} from '../../models/preferences';
import {type Queries, sql, type Transaction} from '../platform/database';

export function readPreferences(db: Queries, userId: string): Promise<Preferences> {
  return db.one(sql`
    SELECT (SELECT payment_method FROM users WHERE id = ${userId}), ARRAY(
      SELECT json_build_object('topic', topic, 'channel', channel) FROM muted_notices
      WHERE user_id = ${userId} ORDER BY topic, channel) AS muted`);
}

export function switchNotices(
  tx: Transaction,
  userId: string,
  {topic, channel, on}: NoticeSwitch & {on: boolean},
): void {
  const row = sql`(${userId}::uuid, ${topic}, ${channel})`;
  tx.send(
    on
      ? sql`DELETE FROM muted_notices WHERE (user_id, topic, channel) = ${row}`
      : sql`INSERT INTO muted_notices (user_id, topic, channel) VALUES ${row} ON CONFLICT DO NOTHING`,
  );
}
