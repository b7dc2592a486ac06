import {type Author, type Post, publicName} from '../../../models/community';
import {found} from '../../../models/refusals';
import type {Queries} from '../../platform/database';
import {type AuthorColumns, findPost, type PostRow} from '../../records/posts';
import type {Context} from '../context';
import {pictureUrl} from './pictures';

const LONG_POST = /^(.{60}).{2,}$/u;

/** The first words of a post, which a notice calls it by. */
export function openingOf({body}: Pick<Post, 'body'>): string {
  return body.replace(/\s+/g, ' ').replace(LONG_POST, '$1…');
}

export function authorNameOf({storeName, displayName}: AuthorColumns): string {
  return storeName ?? publicName(displayName);
}

export function authorOf(context: Context, row: AuthorColumns): Author {
  const {storeId, logoId} = row;
  return {name: authorNameOf(row), storeId, logoUrl: logoId && pictureUrl(context, logoId)};
}

export function showPost(context: Context, row: PostRow): Post {
  const {id, groupId, parentId, authorId, mine, body, replies, createdAt} = row;
  const author = authorOf(context, row);
  return {id, groupId, parentId, authorId, author, mine, body, replies, createdAt};
}

/** A post that this reader can see, and that is not itself a reply. */
export async function readOpeningPost(db: Queries, readerId: string, id: string): Promise<PostRow> {
  const row = await findPost(db, readerId, id);
  return found(row?.parentId ? undefined : row);
}
