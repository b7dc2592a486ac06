import type {User} from '../../../models/accounts';
import type {Group, Post, Thread} from '../../../models/community';
import type {Page, PageQuery} from '../../../models/paging';
import {found} from '../../../models/refusals';
import {mapPage, newestFirst, oldestFirst} from '../../platform/cursors';
import {findGroup} from '../../records/groups';
import {readPosts, readReplies} from '../../records/posts';
import type {Context} from '../context';
import {readOpeningPost, showPost} from '../steps/posts';

export async function readGroup(
  {database, language}: Context,
  reader: User,
  id: string,
): Promise<Group> {
  return found(await findGroup(database, reader.id, language, id));
}

export async function listPosts(
  context: Context,
  reader: User,
  groupId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const page = await newestFirst(query, (before, take) =>
    readPosts(context.database, reader.id, groupId, before, take),
  );
  if (page.items.length === 0) {
    await readGroup(context, reader, groupId); // Refuses a group that does not exist.
  }
  return mapPage(page, row => showPost(context, row));
}

export async function readThread(context: Context, reader: User, id: string): Promise<Thread> {
  const row = await readOpeningPost(context.database, reader.id, id);
  return {...showPost(context, row), group: await readGroup(context, reader, row.groupId)};
}

export async function listReplies(
  context: Context,
  reader: User,
  postId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await readOpeningPost(context.database, reader.id, postId);
  const page = await oldestFirst(query, (after, take) =>
    readReplies(context.database, reader.id, postId, after, take),
  );
  return mapPage(page, row => showPost(context, row));
}
