import {CODE_DIGITS, type CodeSent} from '../../../models/accounts';
import {Refusal} from '../../../models/refusals';
import {DAY, HOUR, later, MINUTE, SECOND} from '../../../models/time';
import {lockName, type Transaction} from '../../platform/database';
import {newId, randomCode} from '../../platform/ids';
import {sameSecretText} from '../../platform/signing';
import {
  deleteUntriedCode,
  insertCode,
  readCodesOfClient,
  readCodesOfHolder,
  recordTry,
} from '../../records/oneTimeCodes';
import type {Context} from '../context';

const LIFETIME = 5 * MINUTE;
const TRIES = 5;
const RESEND_AFTER = 30 * SECOND;
const CODES_PER_HOUR = 5;
const CODES_PER_DAY = 12;

export interface Challenge {
  /** Whose limits the code counts against. Only a holder's latest code works. */
  holder: string;
  /** What the code proves. It proves nothing else. */
  claim: string;
}

/** Apart from sign-in codes, whose limits anyone who knows the phone can use up. */
export function confirmationBy(user: {id: string}, claim: string): Challenge {
  return {holder: `confirmations of ${user.id}`, claim};
}

/** Keyed, because a plain hash of six digits is undone in a moment. */
function hashOf(context: Context, {holder, claim}: Challenge, code: string): string {
  return context.sign('one-time code', `${holder} ${claim} ${code}`);
}

async function refuseIfTooOften(
  context: Context,
  tx: Transaction,
  holder: string,
  client: string,
): Promise<void> {
  lockName(tx, `codes from ${client}`);
  lockName(tx, `codes to ${holder}`);
  const [ofHolder, ofClient] = await Promise.all([
    readCodesOfHolder(tx, holder, later(tx.now, -DAY)),
    readCodesOfClient(tx, client, later(tx.now, -HOUR)),
  ]);
  const waitUntilAged = (code: {createdAt: string} | undefined, age: number): number =>
    code ? later(code.createdAt, age).getTime() - tx.now.getTime() : 0;

  const wait = Math.max(
    ofHolder[0]?.used ? 0 : waitUntilAged(ofHolder[0], RESEND_AFTER),
    waitUntilAged(ofHolder[CODES_PER_HOUR - 1], HOUR),
    waitUntilAged(ofHolder[CODES_PER_DAY - 1], DAY),
    waitUntilAged(ofClient[context.limits.codesPerHour - 1], HOUR),
  );
  if (wait > 0) {
    const seconds = Math.ceil(wait / SECOND);
    throw new Refusal(wait <= MINUTE ? 'too_many_requests' : 'too_many_codes', {
      values: {seconds, minutes: Math.ceil(wait / MINUTE)},
      retryAfterSeconds: seconds,
    });
  }
}

export async function sendCode(
  context: Context,
  challenge: Challenge,
  client: string,
  deliver: (values: {code: string; minutes: number}) => Promise<void>,
): Promise<CodeSent> {
  const {holder} = challenge;
  const id = newId();
  const code = randomCode(CODE_DIGITS, '0123456789');
  await context.database.transaction(async tx => {
    await refuseIfTooOften(context, tx, holder, client);
    insertCode(tx, {id, holder, client, codeHash: hashOf(context, challenge, code)});
  });

  try {
    await deliver({code, minutes: LIFETIME / MINUTE});
  } catch (err) {
    context.log.error({err}, 'A code could not be sent');
    await deleteUntriedCode(context.database, id);
    throw new Refusal('code_not_sent');
  }
  return {expiresInSeconds: LIFETIME / SECOND, resendInSeconds: RESEND_AFTER / SECOND};
}

/** Spends a right code. A wrong one is refused only after its try has been committed. */
export async function spendCode(
  context: Context,
  challenge: Challenge,
  code: string,
): Promise<void> {
  const {right, tries} = await context.database.transaction(async tx => {
    lockName(tx, `codes to ${challenge.holder}`);
    const [latest] = await readCodesOfHolder(tx, challenge.holder, later(tx.now, -LIFETIME));
    if (!latest || latest.used || latest.tries >= TRIES) {
      return {right: false, tries: 0};
    }
    const matches = sameSecretText(latest.codeHash, hashOf(context, challenge, code));
    recordTry(tx, latest.id, matches);
    return {right: matches, tries: TRIES - latest.tries - 1};
  });
  if (!right) {
    throw new Refusal(tries > 0 ? 'wrong_code' : 'code_expired', {values: {tries}, field: 'code'});
  }
}
