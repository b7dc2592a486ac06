import type {SignIn, User} from '../../../models/accounts';
import type {Transaction} from '../../platform/database';
import {insertSession, type Session} from '../../records/sessions';
import {findOrCreateUser} from '../../records/users';
import type {Context} from '../context';

export function signInOf({tokens}: Context, user: User, session: Session): SignIn {
  return {
    accessToken: tokens.access(user.id, session.id),
    refreshToken: tokens.refresh({sessionId: session.id, generation: session.generation}),
    user,
  };
}

/** Signs in the holder of a phone that has been proved. */
export async function startSession(
  context: Context,
  tx: Transaction,
  phone: string,
): Promise<SignIn> {
  const user = await findOrCreateUser(tx, phone, context.language);
  return signInOf(context, user, await insertSession(tx, user.id));
}
