import type {SignIn} from '../../../models/accounts';
import {Refusal} from '../../../models/refusals';
import {later} from '../../../models/time';
import {lockName} from '../../platform/database';
import {sameSecretText} from '../../platform/signing';
import {readCodesOfPhone, recordTry} from '../../records/signInCodes';
import type {Context} from '../context';
import {CODE_LIFETIME, CODE_TRIES, hashCode} from './signInCodes';
import {startSession} from './startSession';

export async function verifyCode(context: Context, phone: string, code: string): Promise<SignIn> {
  // A refusal is thrown only after the commit, so that the wrong try is counted.
  const outcome = await context.database.transaction(async tx => {
    lockName(tx, `codes to ${phone}`);
    const [latest] = await readCodesOfPhone(tx, phone, later(tx.now, -CODE_LIFETIME));
    if (!latest || latest.used || latest.tries >= CODE_TRIES) {
      return {triesLeft: 0};
    }
    const right = sameSecretText(latest.codeHash, hashCode(context, phone, code));
    recordTry(tx, latest.id, right);
    return right ? startSession(context, tx, phone) : {triesLeft: CODE_TRIES - latest.tries - 1};
  });

  if ('triesLeft' in outcome) {
    const tries = outcome.triesLeft;
    throw new Refusal(tries > 0 ? 'wrong_code' : 'code_expired', {values: {tries}, field: 'code'});
  }
  return outcome;
}
