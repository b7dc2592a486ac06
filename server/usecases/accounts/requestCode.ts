import {CODE_DIGITS, type requestCodeRoute} from '../../../models/accounts';
import {say} from '../../../models/language';
import {Refusal} from '../../../models/refusals';
import type {AnswerOf} from '../../../models/route';
import {DAY, HOUR, later, MINUTE, SECOND} from '../../../models/time';
import {lockName, type Transaction} from '../../platform/database';
import {newId, randomCode} from '../../platform/ids';
import {
  deleteUntriedCode,
  insertCode,
  readCodesOfClient,
  readCodesOfPhone,
} from '../../records/signInCodes';
import type {Context} from '../context';
import {CODE_LIFETIME, hashCode} from './signInCodes';

const RESEND_AFTER = 30 * SECOND;
const PHONE_CODES_PER_HOUR = 5;
const PHONE_CODES_PER_DAY = 12;

// Without accents, which would cut an SMS from 160 characters to 70.
const message = {
  vi: '{code} la ma dang nhap Tan Xuong cua ban, dung trong {minutes} phut. Khong dua ma nay cho bat ky ai.',
  en: '{code} is your Tan Xuong sign-in code, good for {minutes} minutes. Never give it to anyone.',
};

async function refuseIfTooOften(
  context: Context,
  tx: Transaction,
  phone: string,
  client: string,
): Promise<void> {
  lockName(tx, `codes from ${client}`);
  lockName(tx, `codes to ${phone}`);
  const [ofPhone, ofClient] = await Promise.all([
    readCodesOfPhone(tx, phone, later(tx.now, -DAY)),
    readCodesOfClient(tx, client, later(tx.now, -HOUR)),
  ]);
  const waitUntilAged = (code: {createdAt: string} | undefined, age: number): number =>
    code ? later(code.createdAt, age).getTime() - tx.now.getTime() : 0;

  const wait = Math.max(
    ofPhone[0]?.used ? 0 : waitUntilAged(ofPhone[0], RESEND_AFTER),
    waitUntilAged(ofPhone[PHONE_CODES_PER_HOUR - 1], HOUR),
    waitUntilAged(ofPhone[PHONE_CODES_PER_DAY - 1], DAY),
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

export async function requestCode(
  context: Context,
  phone: string,
  client: string,
): Promise<AnswerOf<typeof requestCodeRoute>> {
  const id = newId();
  const code = randomCode(CODE_DIGITS, '0123456789');
  await context.database.transaction(async tx => {
    await refuseIfTooOften(context, tx, phone, client);
    insertCode(tx, {id, phone, client, codeHash: hashCode(context, phone, code)});
  });

  try {
    const minutes = CODE_LIFETIME / MINUTE;
    await context.sms.send(phone, say(message, context.language, {code, minutes}));
  } catch (err) {
    context.log.error({err}, 'A sign-in code could not be sent');
    await deleteUntriedCode(context.database, id);
    throw new Refusal('code_not_sent');
  }
  return {expiresInSeconds: CODE_LIFETIME / SECOND, resendInSeconds: RESEND_AFTER / SECOND};
}
