import type {SignIn} from '../../../models/accounts';
import {Refusal} from '../../../models/refusals';
import {DAY, later, MINUTE} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import type {RefreshClaims} from '../../platform/tokens';
import {lockSession, rotateSession, type Session} from '../../records/sessions';
import {readUser} from '../../records/users';
import type {Context} from '../context';
import {endSession} from './signOut';
import {signInOf} from './startSession';

export const LONGEST_IDLE = 90 * DAY;
const SAME_ANSWER_FOR = MINUTE;

/**
 * The previous token is still good while its successor is unused, because the answer may have
 * been lost. A late retry replaces that successor, so two holders of one token cannot both go on:
 * whoever shows a replaced token ends the session for both.
 */
async function trade(
  context: Context,
  tx: Transaction,
  shown: RefreshClaims,
): Promise<Session | undefined> {
  const session = await lockSession(tx, shown.sessionId);
  if (!session) {
    return undefined;
  }
  const isRetry = shown.generation === session.previousGeneration;
  const isReplaced = shown.generation !== session.generation && !isRetry;
  if (isReplaced || later(session.rotatedAt, LONGEST_IDLE) < tx.now) {
    endSession(context, tx, session.id);
    return undefined;
  }
  return isRetry && tx.now < later(session.rotatedAt, SAME_ANSWER_FOR)
    ? session
    : rotateSession(tx, session.id, shown.generation);
}

export async function refreshSession(context: Context, refreshToken: string): Promise<SignIn> {
  const shown = context.tokens.readRefresh(refreshToken);
  const session = shown && (await context.database.transaction(tx => trade(context, tx, shown)));
  if (!session) {
    throw new Refusal('signed_out');
  }
  return signInOf(context, await readUser(context.database, session.userId), session);
}
