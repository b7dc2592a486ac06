import type {SignIn, User} from '../../../models/accounts';
import type {Transaction} from '../../platform/database';
import {insertSession, type Session} from '../../records/sessions';
import type {Context} from '../context';
import {notify} from '../steps/announce';

export const DEVICES_LINK = 'security/devices';

export function signInOf({tokens}: Context, user: User, session: Session): SignIn {
  return {
    accessToken: tokens.access(user.id, session.id),
    refreshToken: tokens.refresh({sessionId: session.id, generation: session.generation}),
    user,
  };
}

export async function startSession(
  context: Context,
  tx: Transaction,
  user: User,
  device: string,
): Promise<SignIn> {
  return signInOf(context, user, await insertSession(tx, user.id, device));
}

/** Signs in a user who has proved who they are, and says so unless the account is new. */
export async function admit(
  context: Context,
  tx: Transaction,
  user: User,
  device: string,
): Promise<SignIn> {
  if (user.createdAt !== tx.now.toISOString()) {
    await notify(context, tx, user.id, {kind: 'new_sign_in', values: {device}, link: DEVICES_LINK});
  }
  return startSession(context, tx, user, device);
}
