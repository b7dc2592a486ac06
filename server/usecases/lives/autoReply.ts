import type {LiveComment} from '../../../models/liveComments';
import {found} from '../../../models/refusals';
import {later, MINUTE} from '../../../models/time';
import {questionIn} from '../../language/live/clauses';
import {findComment, insertComment, wasAnswered} from '../../records/liveComments';
import {findLive} from '../../records/lives';
import type {Context} from '../context';
import {answerInPublic} from './answerInPublic';
import {announceComment, markForSeller, tellAsker} from './showComments';
import {showPins} from './showLives';

/** By then the answer has scrolled away, and most who watch have come since. */
const ANSWER_STANDS_FOR = 5 * MINUTE;

export async function autoReply(context: Context, comment: LiveComment): Promise<void> {
  const {database} = context;
  const {id, liveId, text, bySeller} = comment;
  const live = !bySeller && questionIn(text, []) ? await findLive(database, liveId) : undefined;
  if (!live?.aiReply) {
    return;
  }
  const pins = await showPins(context, database, liveId);
  // What seemed to ask may be part of a name: "chén không quai".
  const question = questionIn(text, pins);
  if (!question) {
    return;
  }
  const answer = await answerInPublic(context, question, pins);
  await database.transaction(async tx => {
    if (!answer) {
      await markForSeller(context, tx, found(await findComment(tx, id)), true);
    } else if (await wasAnswered(tx, liveId, answer.gist, later(tx.now, -ANSWER_STANDS_FOR))) {
      tellAsker(context, tx, comment, {authorName: live.storeName, text: answer.text});
    } else {
      announceComment(context, tx, await insertComment(tx, {liveId, replyToId: id, ...answer}));
    }
  });
}
