import type {User} from '../../../models/accounts';
import {Refusal} from '../../../models/refusals';
import {MINUTE} from '../../../models/time';
import type {Identity} from '../../partners/identityProvider';
import type {Transaction} from '../../platform/database';
import {sameSecretText} from '../../platform/signing';
import {findUserIdOf, insertIdentity} from '../../records/identities';
import {updateProfile} from '../../records/users';
import type {Context} from '../context';
import {notify} from '../steps/announce';

const TICKET_LIFETIME = 15 * MINUTE;

function sealed({sign}: Context, contents: string): string {
  return `${contents}.${sign('identity ticket', contents)}`;
}

/** Says, for a while, that the provider vouched for this identity. It signs nobody in. */
export function issueTicket(context: Context, identity: Identity): string {
  const until = context.clock.now().getTime() + TICKET_LIFETIME;
  return sealed(context, Buffer.from(JSON.stringify({identity, until})).toString('base64url'));
}

export function readTicket(context: Context, ticket: string): Identity {
  const [contents = ''] = ticket.split('.');
  if (sameSecretText(sealed(context, contents), ticket)) {
    const {identity, until} = JSON.parse(Buffer.from(contents, 'base64url').toString());
    if (context.clock.now().getTime() < until) {
      return identity;
    }
  }
  throw new Refusal('provider_answer_stale');
}

/** Gives the user, who takes the provider's name for them if they had none. */
export async function linkIdentity(
  context: Context,
  tx: Transaction,
  user: User,
  identity: Identity,
): Promise<User> {
  if (await insertIdentity(tx, user.id, identity)) {
    const values = {account: identity.label || new URL(identity.issuer).host};
    await notify(context, tx, user.id, {kind: 'identity_linked', values, link: 'security'});
  } else if ((await findUserIdOf(tx, identity)) !== user.id) {
    throw new Refusal('provider_answer_stale');
  }
  return user.displayName ? user : updateProfile(tx, user.id, {displayName: identity.name});
}
