import type {SignedLink} from '../../../models/fields';
import {Refusal} from '../../../models/refusals';
import {SECOND} from '../../../models/time';
import {sameSecretText} from '../../platform/signing';
import type {Context} from '../context';

/** The query that opens `subject` without a token. */
export function signLink(context: Context, subject: string, until: Date): string {
  const expires = Math.floor(until.getTime() / SECOND);
  return `expires=${expires}&signature=${context.sign('link', `${subject} ${expires}`)}`;
}

export function checkLink(
  context: Context,
  subject: string,
  {expires, signature}: SignedLink,
): void {
  if (
    expires * SECOND <= context.clock.now().getTime() ||
    !sameSecretText(context.sign('link', `${subject} ${expires}`), signature)
  ) {
    throw new Refusal('not_found');
  }
}
