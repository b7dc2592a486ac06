import {type Queries, sql} from '../../server/platform/database';

/** Makes a member without a purchase. */
export async function setMemberUntil(db: Queries, userId: string, day: string): Promise<void> {
  await db.run(sql`UPDATE users SET member_until = ${day} WHERE id = ${userId}`);
}
