import type {LiveReminders} from '../../models/lives';
import {type Queries, sql, type Transaction} from '../platform/database';

export async function addViewer(
  db: Queries,
  liveId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await db.run(sql`
    INSERT INTO live_viewers (live_id, user_id, joined_at) VALUES (${liveId}, ${userId}, ${now})
    ON CONFLICT DO NOTHING`);
}

/** Whoever comments is a viewer, with or without a socket. */
export async function lockViewer(
  tx: Transaction,
  liveId: string,
  userId: string,
): Promise<{banned: boolean}> {
  const [, viewer] = await Promise.all([
    addViewer(tx, liveId, userId, tx.now),
    tx.one<{banned: boolean}>(sql`
      SELECT banned FROM live_viewers WHERE live_id = ${liveId} AND user_id = ${userId} FOR UPDATE`),
  ]);
  return viewer;
}

export function markBanned(tx: Transaction, liveId: string, userId: string): void {
  tx.send(
    sql`UPDATE live_viewers SET banned = true WHERE live_id = ${liveId} AND user_id = ${userId}`,
  );
}

/** `counts` has the viewers of each of a process's rooms. */
export async function savePresence(
  db: Queries,
  processId: string,
  counts: Map<string, number>,
  until: Date,
): Promise<void> {
  await db.run(sql`
    INSERT INTO live_presence (live_id, viewers, process_id, counts_until)
    SELECT *, ${processId}::uuid, ${until}::timestamptz
    FROM unnest(${[...counts.keys()]}::uuid[], ${[...counts.values()]}::integer[])
    ON CONFLICT (live_id, process_id)
    DO UPDATE SET viewers = excluded.viewers, counts_until = excluded.counts_until`);
}

export async function forgetOldPresence(db: Queries, now: Date): Promise<void> {
  await db.run(sql`DELETE FROM live_presence WHERE counts_until < ${now}`);
}

/** The lock keeps a stream from starting unnoticed by a reminder that is being added. */
export function putReminder(tx: Transaction, liveId: string, userId: string, on: boolean): void {
  tx.send(
    on
      ? sql`
        INSERT INTO live_reminders
        SELECT id, ${userId}, status <> 'scheduled' FROM lives WHERE id = ${liveId} FOR SHARE
        ON CONFLICT DO NOTHING`
      : sql`DELETE FROM live_reminders WHERE live_id = ${liveId} AND user_id = ${userId}`,
  );
}

export function readReminders(db: Queries, userId: string): Promise<LiveReminders> {
  return db.one(sql`
    SELECT ARRAY(SELECT live_id FROM live_reminders WHERE user_id = ${userId}) AS live_ids`);
}

/** Reminders of streams that have started or were called off. `id` is the user's. */
export function readDueReminders(
  db: Queries,
  take: number,
): Promise<{id: string; liveId: string}[]> {
  return db.rows(sql`SELECT user_id AS id, live_id FROM live_reminders WHERE due LIMIT ${take}`);
}

/** False if another process has taken it. */
export async function takeReminder(
  tx: Transaction,
  liveId: string,
  userId: string,
): Promise<boolean> {
  return (
    (await tx.run(
      sql`DELETE FROM live_reminders WHERE live_id = ${liveId} AND user_id = ${userId}`,
    )) > 0
  );
}
