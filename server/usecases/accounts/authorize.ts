import type {User} from '../../../models/accounts';
import {Refusal} from '../../../models/refusals';
import type {Access} from '../../../models/route';
import type {Transact} from '../../platform/database';
import {findUserOfSession, holdAccount} from '../../records/users';
import type {Context, Seller} from '../context';

export function sessionIdOf({tokens}: Context, accessToken: string): string {
  const claims = tokens.readAccess(accessToken);
  if (!claims) {
    throw new Refusal('signed_out');
  }
  return claims.sid;
}

/** A transaction that ends before the user's deletion begins, or is refused after it. */
export function onBehalfOf(user: User, transaction: Transact): Transact {
  return work =>
    transaction(async tx => {
      const held = holdAccount(tx, user.id).then(lives => {
        if (!lives) {
          throw new Refusal('signed_out');
        }
      });
      // Sent together, to cost no round trip. Deferred, so that a throw cannot leave `held` unheard.
      const [, result] = await Promise.all([held, Promise.resolve(tx).then(work)]);
      return result;
    });
}

/** Asks the database every time, so that a sign-out or a lost role takes effect at once. */
export async function authorize(
  context: Context,
  access: Exclude<Access, 'guest' | 'partner'>,
  accessToken: string,
): Promise<User | Seller> {
  const caller = await findUserOfSession(
    context.database.lookUps,
    sessionIdOf(context, accessToken),
  );
  if (!caller) {
    throw new Refusal('signed_out');
  }
  const {storeId, ...user} = caller;
  if (access === 'operator' && !user.roles.includes('operator')) {
    throw new Refusal('operators_only');
  }
  if (access !== 'seller') {
    return user;
  }
  if (storeId === null) {
    throw new Refusal('sellers_only');
  }
  return {...user, storeId};
}
