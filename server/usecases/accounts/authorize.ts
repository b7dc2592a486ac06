import type {User} from '../../../models/accounts';
import {Refusal} from '../../../models/refusals';
import type {Access} from '../../../models/route';
import {findUserOfSession} from '../../records/users';
import type {Context, Seller} from '../context';

/** Asks the database every time, so that a sign-out or a lost role takes effect at once. */
export async function authorize(
  context: Context,
  access: Exclude<Access, 'guest' | 'partner'>,
  accessToken: string,
): Promise<User | Seller> {
  const claims = context.tokens.readAccess(accessToken);
  const caller = claims && (await findUserOfSession(context.database, claims.sid));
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
