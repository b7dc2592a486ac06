import type {CodeSent, SignIn} from '../../../models/accounts';
import {say} from '../../../models/language';
import type {Context} from '../context';
import {type Challenge, sendCode, spendCode} from '../steps/oneTimeCodes';
import {startSession} from './startSession';

// Without accents, which would cut an SMS from 160 characters to 70.
const message = {
  vi: '{code} la ma dang nhap Tan Xuong cua ban, dung trong {minutes} phut. Khong dua ma nay cho bat ky ai.',
  en: '{code} is your Tan Xuong sign-in code, good for {minutes} minutes. Never give it to anyone.',
};

function challengeFor(phone: string): Challenge {
  return {holder: phone, claim: 'sign-in'};
}

export function requestCode(context: Context, phone: string, client: string): Promise<CodeSent> {
  return sendCode(context, challengeFor(phone), client, values =>
    context.sms.send(phone, say(message, context.language, values)),
  );
}

export async function verifyCode(context: Context, phone: string, code: string): Promise<SignIn> {
  await spendCode(context, challengeFor(phone), code);
  return context.transaction(tx => startSession(context, tx, phone));
}
