import {type Block, MANY_REPLIES, type Post, type PostKind} from '../../models/community';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';
import {newId} from '../platform/ids';

export interface AuthorColumns {
  displayName: string;
  storeId: string | null;
  storeName: string | null;
  logoId: string | null;
}
export type PostRow = Omit<Post, 'author'> & AuthorColumns;
export type Written = Pick<PostRow, 'groupId' | 'parentId' | 'authorId' | 'body'>;

const authorColumns = sql`u.display_name, s.id AS store_id, s.name AS store_name, s.logo_id`;

function joinAuthor(id: Sql): Sql {
  return sql`
    JOIN users u ON u.id = ${id} LEFT JOIN stores s ON s.owner_id = u.id AND s.status = 'approved'`;
}

/** The page is picked first, so that only its rows are joined. A null reader has blocked nobody. */
function seenBy(readerId: string | null, pick: Sql): Sql {
  const visible = sql`
    shown AND author_id NOT IN (SELECT blocked_id FROM blocks WHERE user_id = ${readerId})`;
  return sql`
    SELECT p.id, p.group_id, p.parent_id, p.author_id, p.body, p.created_at, ${authorColumns},
      p.author_id IS NOT DISTINCT FROM ${readerId} AS mine,
      (SELECT count(*) FROM (
        SELECT FROM posts WHERE parent_id = p.id AND ${visible} ORDER BY parent_id, id
        LIMIT ${MANY_REPLIES}) counted) AS replies
    FROM (SELECT * FROM posts WHERE ${visible} AND ${pick}) p ${joinAuthor(sql`p.author_id`)}`;
}

export function findPost(
  db: Queries,
  readerId: string | null,
  id: string,
): Promise<PostRow | undefined> {
  return db.row(seenBy(readerId, sql`id = ${id}`));
}

export function readPosts(
  db: Queries,
  readerId: string,
  groupId: string,
  before: string,
  take: number,
): Promise<PostRow[]> {
  const page = sql`
    group_id = ${groupId} AND parent_id IS NULL AND id < ${before} ORDER BY id DESC LIMIT ${take}`;
  return db.rows(sql`${seenBy(readerId, page)} ORDER BY p.id DESC`);
}

export function readReplies(
  db: Queries,
  readerId: string,
  postId: string,
  after: string,
  take: number,
): Promise<PostRow[]> {
  const page = sql`parent_id = ${postId} AND id > ${after} ORDER BY id LIMIT ${take}`;
  return db.rows(sql`${seenBy(readerId, page)} ORDER BY p.id`);
}

/** Deleted ones count too. */
export function countWrittenSince(
  db: Queries,
  authorId: string,
  kind: PostKind,
  since: Date,
): Promise<{count: number; firstAt: string | null}> {
  return db.one(sql`
    SELECT count(*), min(created_at) AS first_at FROM posts
    WHERE author_id = ${authorId} AND created_at > ${since} AND (parent_id IS NULL) = ${kind === 'post'}`);
}

export function insertPost(tx: Transaction, {groupId, parentId, authorId, body}: Written): string {
  const id = newId();
  tx.send(sql`
    INSERT INTO posts (id, group_id, parent_id, author_id, body, created_at)
    VALUES (${id}, ${groupId}, ${parentId}, ${authorId}, ${body}, ${tx.now})`);
  return id;
}

export function erasePost(
  tx: Transaction,
  authorId: string,
  id: string,
): Promise<{id: string} | undefined> {
  return tx.row(
    sql`UPDATE posts SET body = '' WHERE id = ${id} AND author_id = ${authorId} RETURNING id`,
  );
}

/** Gives nothing if it was so already, or if its author has deleted it. */
export function setPostTakenDown(
  tx: Transaction,
  id: string,
  takenDown: boolean,
): Promise<Written | undefined> {
  return tx.row(sql`
    UPDATE posts SET taken_down = ${takenDown}
    WHERE id = ${id} AND taken_down <> ${takenDown} AND body <> ''
    RETURNING group_id, parent_id, author_id, body`);
}

export function insertBlock(tx: Transaction, userId: string, blockedId: string): void {
  tx.send(sql`
    INSERT INTO blocks (id, user_id, blocked_id, created_at)
    VALUES (${newId()}, ${userId}, ${blockedId}, ${tx.now}) ON CONFLICT DO NOTHING`);
}

export function deleteBlock(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<{id: string} | undefined> {
  return tx.row(sql`DELETE FROM blocks WHERE id = ${id} AND user_id = ${userId} RETURNING id`);
}

export function readBlocks(
  db: Queries,
  userId: string,
  before: string,
  take: number,
): Promise<(Omit<Block, 'author'> & AuthorColumns)[]> {
  return db.rows(sql`
    SELECT b.id, b.created_at, ${authorColumns} FROM blocks b ${joinAuthor(sql`b.blocked_id`)}
    WHERE b.user_id = ${userId} AND b.id < ${before} ORDER BY b.id DESC LIMIT ${take}`);
}

export function findAuthorOf(db: Queries, id: string): Promise<{authorId: string} | undefined> {
  return db.row(sql`SELECT author_id FROM posts WHERE id = ${id}`);
}
