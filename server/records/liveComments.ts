import type {Line} from '../../models/cart';
import type {LiveComment} from '../../models/liveComments';
import {lockName, type Queries, type Sql, sql, type Transaction} from '../platform/database';
import {newIdAt} from '../platform/ids';

function numberOf(authorId: Sql): Sql {
  return sql`100 + ('x' || left(md5(concat(l.id, ${authorId})), 6))::bit(24)::integer % 900`;
}

const comments = sql`
  SELECT c.id, c.live_id, c.author_id, c.text, c.needs_seller, c.created_at,
    c.author_id IS NULL AS by_ai, u.id IS NULL AS by_seller,
    coalesce(u.display_name, s.name) AS author_name, ${numberOf(sql`c.author_id`)} AS author_number,
    (SELECT json_build_object('id', q.id, 'authorName', coalesce(asker.display_name, s.name),
        'authorNumber', ${numberOf(sql`q.author_id`)})
      FROM live_comments q LEFT JOIN users asker ON asker.id = nullif(q.author_id, s.owner_id)
      WHERE q.id = c.reply_to AND NOT q.hidden) AS reply_to
  FROM live_comments c JOIN lives l ON l.id = c.live_id JOIN stores s ON s.id = l.store_id
  LEFT JOIN users u ON u.id = nullif(c.author_id, s.owner_id)`;

export function findComment(db: Queries, id: string): Promise<LiveComment | undefined> {
  return db.row(sql`${comments} WHERE c.id = ${id}`);
}

export function readComments(
  db: Queries,
  liveId: string,
  before: string,
  take: number,
): Promise<LiveComment[]> {
  return db.rows(sql`
    ${comments} WHERE c.live_id = ${liveId} AND NOT c.hidden AND c.id < ${before}
    ORDER BY c.id DESC LIMIT ${take}`);
}

interface NewComment {
  liveId: string;
  text: string;
  authorId?: string;
  replyToId?: string;
  added?: Line[];
  gist?: string;
}

export function insertComment(
  tx: Transaction,
  {liveId, text, authorId, replyToId, added = [], gist}: NewComment,
): Promise<LiveComment> {
  const id = newIdAt(tx.now);
  tx.send(sql`
    INSERT INTO live_comments (id, live_id, author_id, text, reply_to, gist, added, created_at)
    VALUES (${id}, ${liveId}, ${authorId}, ${text}, ${replyToId}, md5(${gist}::text),
      ${JSON.stringify(added)}, ${tx.now})`);
  return tx.one(sql`${comments} WHERE c.id = ${id}`);
}

export function countCommentsSince(
  db: Queries,
  authorId: string,
  since: Date,
): Promise<{count: number; firstAt: string | null}> {
  return db.one(sql`
    SELECT count(*), min(created_at) AS first_at FROM live_comments
    WHERE author_id = ${authorId} AND created_at > ${since}`);
}

/** Others who ask the same wait until this transaction ends. */
export async function wasAnswered(
  tx: Transaction,
  liveId: string,
  gist: string,
  since: Date,
): Promise<boolean> {
  lockName(tx, `answer ${liveId} ${gist}`);
  const answers = await tx.run(sql`
    SELECT FROM live_comments
    WHERE live_id = ${liveId} AND gist = md5(${gist}::text) AND created_at > ${since}`);
  return answers > 0;
}

/** False if that changes nothing. */
export async function setNeedsSeller(
  tx: Transaction,
  id: string,
  needs: boolean,
): Promise<boolean> {
  const changed = await tx.run(sql`
    UPDATE live_comments SET needs_seller = ${needs}
    WHERE id = ${id} AND needs_seller <> ${needs} AND NOT hidden`);
  return changed > 0;
}

/** Hides a comment and, if an author is given, all of theirs in that stream. Gives their ids. */
export async function markHidden(
  tx: Transaction,
  {id, liveId}: LiveComment,
  authorId?: string,
): Promise<string[]> {
  const hidden = await tx.rows<{id: string}>(sql`
    UPDATE live_comments SET hidden = true
    WHERE live_id = ${liveId} AND NOT hidden AND (id = ${id} OR author_id = ${authorId})
    RETURNING id`);
  return hidden.map(row => row.id);
}

/** What a comment added to its author's cart. From then on it has added nothing. */
export async function takeAdded(
  tx: Transaction,
  id: string,
  authorId: string,
): Promise<Line[] | undefined> {
  const own = sql`id = ${id} AND author_id = ${authorId}`;
  const comment = await tx.row<{added: Line[]}>(
    sql`SELECT added FROM live_comments WHERE ${own} FOR NO KEY UPDATE`,
  );
  tx.send(sql`UPDATE live_comments SET added = '[]' WHERE ${own}`);
  return comment?.added;
}
