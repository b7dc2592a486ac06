import type {User} from '../../../models/accounts';
import type {CommentInput, LiveComment, PostedComment} from '../../../models/liveComments';
import {found, Refusal} from '../../../models/refusals';
import {later, MINUTE, SECOND} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {lockViewer} from '../../records/liveAudience';
import {countCommentsSince, findComment, insertComment} from '../../records/liveComments';
import type {LiveRow} from '../../records/lives';
import type {Context} from '../context';
import {autoReply} from './autoReply';
import {fillCart} from './fillCart';
import {announceComment, forViewer, markForSeller} from './showComments';
import {visibleLive} from './showLives';

async function checkMayComment(
  {limits}: Context,
  tx: Transaction,
  user: User,
  {id, status}: LiveRow,
): Promise<void> {
  if (status !== 'live') {
    throw new Refusal(status === 'ended' ? 'live_ended' : 'live_not_started');
  }
  const since = later(tx.now, -MINUTE);
  const [{banned}, {count, firstAt}] = await Promise.all([
    lockViewer(tx, id, user.id),
    countCommentsSince(tx, user.id, since),
  ]);
  if (banned) {
    throw new Refusal('banned_from_live');
  }
  if (firstAt && count >= limits.messagesPerMinute) {
    const seconds = Math.ceil((Date.parse(firstAt) - since.getTime()) / SECOND);
    throw new Refusal('too_many_comments', {values: {seconds}, retryAfterSeconds: seconds});
  }
}

async function commentIn(tx: Transaction, live: LiveRow, id: string): Promise<LiveComment> {
  const comment = await findComment(tx, id);
  return found(comment?.liveId === live.id ? comment : undefined, 'replyToId');
}

export async function postComment(
  context: Context,
  user: User,
  liveId: string,
  {text, replyToId}: CommentInput,
): Promise<PostedComment> {
  const posted = await context.transaction(async tx => {
    const live = await visibleLive(tx, liveId, user.id);
    await checkMayComment(context, tx, user, live);
    const isSeller = user.id === live.ownerId;
    const question = replyToId && (await commentIn(tx, live, replyToId));
    if (question && isSeller) {
      await markForSeller(context, tx, question, false);
    }

    const cart = isSeller ? [] : await fillCart(context, tx, user, liveId, text);
    const added = cart.flatMap(one =>
      one.kind === 'added' ? {variantId: one.variantId, qty: one.qty} : [],
    );
    const comment = await insertComment(tx, {liveId, authorId: user.id, text, replyToId, added});
    announceComment(context, tx, comment);
    return {...(isSeller ? comment : forViewer(comment, user.id)), cart};
  });
  // The comment stands, whatever becomes of its answer.
  await autoReply(context, posted).catch(err => context.log.error({err}, 'An auto-reply failed'));
  return posted;
}
