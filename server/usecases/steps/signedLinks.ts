import type {SignedLink} from '../../../models/fields';
import {Refusal} from '../../../models/refusals';
import {later, SECOND} from '../../../models/time';
import {sameSecretText} from '../../platform/signing';
import type {Context} from '../context';

/** The query that opens `subject` without a token until its lifetime ends. */
export function signLink(context: Context, subject: string, lifetime: number): string {
  const expires = Math.floor(later(context.clock.now(), lifetime).getTime() / SECOND);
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
