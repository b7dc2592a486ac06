import type {User} from '../../../models/accounts';
import type {LiveComment} from '../../../models/liveComments';
import type {Page, PageQuery} from '../../../models/paging';
import {hidePhones} from '../../language/live/phones';
import {mapPage, newestFirst} from '../../platform/cursors';
import type {Transaction} from '../../platform/database';
import {newIdAt} from '../../platform/ids';
import {readComments, setNeedsSeller} from '../../records/liveComments';
import type {Context} from '../context';
import {push, userTopic} from '../steps/announce';
import {ROOMS_TOPIC} from '../steps/lives';
import {visibleLive} from './showLives';

/** Carries what only the seller in a room is told. */
export function studioTopic(liveId: string): string {
  return `studio ${liveId}`;
}

/** A comment as anyone but its author and the seller sees it. */
export function forOthers<Comment extends LiveComment>(comment: Comment): Comment {
  const {text, authorName, replyTo, byAi} = comment;
  return {
    ...comment,
    authorId: null,
    authorName: hidePhones(authorName),
    // An auto-reply quotes no viewer, and its sizes and counts could pass for a phone number.
    text: byAi ? text : hidePhones(text),
    replyTo: replyTo && {...replyTo, authorName: hidePhones(replyTo.authorName)},
  };
}

/** Its author sees their own words whole, and no more of anyone else's. */
export function forViewer<Comment extends LiveComment>(comment: Comment, userId: string): Comment {
  const shown = forOthers(comment);
  return comment.authorId === userId ? {...comment, replyTo: shown.replyTo} : shown;
}

export async function listComments(
  {database}: Context,
  user: User,
  liveId: string,
  query: PageQuery,
): Promise<Page<LiveComment>> {
  const {ownerId} = await visibleLive(database, liveId, user.id);
  const page = await newestFirst(query, (before, take) =>
    readComments(database, liveId, before, take),
  );
  return user.id === ownerId ? page : mapPage(page, comment => forViewer(comment, user.id));
}

export function announceComment(context: Context, tx: Transaction, comment: LiveComment): void {
  push(context, tx, ROOMS_TOPIC, () => ({type: 'live.comment', ...comment}));
}

export function tellAsker(
  context: Context,
  tx: Transaction,
  {id, liveId, authorId, authorName, authorNumber}: LiveComment,
  answer: Pick<LiveComment, 'authorName' | 'text'>,
): void {
  const reply: LiveComment = {
    ...answer,
    id: newIdAt(tx.now),
    liveId,
    authorId: null,
    authorNumber: 0,
    byAi: true,
    bySeller: true,
    replyTo: {id, authorName, authorNumber},
    needsSeller: false,
    createdAt: tx.now.toISOString(),
  };
  if (authorId) {
    push(context, tx, userTopic(authorId), () => ({type: 'live.answer', ...reply}));
  }
}

export async function markForSeller(
  context: Context,
  tx: Transaction,
  comment: LiveComment,
  needsSeller: boolean,
): Promise<void> {
  if (await setNeedsSeller(tx, comment.id, needsSeller)) {
    push(context, tx, studioTopic(comment.liveId), () => ({
      type: 'live.comment',
      ...comment,
      needsSeller,
    }));
  }
}
