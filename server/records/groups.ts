import type {Group} from '../../models/community';
import type {Language} from '../../models/language';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';

function groups(userId: string, language: Language): Sql {
  return sql`
    SELECT id, subject, name ->> ${language}::text AS name, about ->> ${language}::text AS about,
      tally('members', id) AS members,
      EXISTS (SELECT FROM group_members WHERE group_id = g.id AND user_id = ${userId}) AS joined
    FROM groups g`;
}

export function readGroups(db: Queries, userId: string, language: Language): Promise<Group[]> {
  return db.rows(sql`${groups(userId, language)} ORDER BY position`);
}

export function findGroup(
  db: Queries,
  userId: string,
  language: Language,
  id: string,
): Promise<Group | undefined> {
  return db.row(sql`${groups(userId, language)} WHERE id = ${id}`);
}

export function setJoined(tx: Transaction, userId: string, id: string, joined: boolean): void {
  tx.send(
    joined
      ? sql`
        INSERT INTO group_members (group_id, user_id) SELECT id, ${userId} FROM groups WHERE id = ${id}
        ON CONFLICT DO NOTHING`
      : sql`DELETE FROM group_members WHERE group_id = ${id} AND user_id = ${userId}`,
  );
}
