import type {CodeSent, User} from '../../../models/accounts';
import {say} from '../../../models/language';
import {setEmail} from '../../records/users';
import type {Context} from '../context';
import {type Challenge, sendCode, spendCode} from '../steps/oneTimeCodes';

const subject = {vi: 'Xác nhận e-mail của bạn', en: 'Confirm your e-mail address'};
const letter = {
  vi: '{code} là mã xác nhận địa chỉ này với Tận Xưởng, dùng trong {minutes} phút.\n\nNếu bạn không yêu cầu, hãy bỏ qua thư này.',
  en: '{code} confirms this address with Tận Xưởng, and is good for {minutes} minutes.\n\nIf you did not ask for it, ignore this letter.',
};

function challengeFor(user: User, email: string): Challenge {
  return {holder: `e-mail of ${user.id}`, claim: email};
}

export function requestEmailCode(
  context: Context,
  user: User,
  email: string,
  client: string,
): Promise<CodeSent> {
  const {mail, language} = context;
  return sendCode(context, challengeFor(user, email), client, values =>
    mail.send({to: email, subject: subject[language], text: say(letter, language, values)}),
  );
}

export async function confirmEmail(
  context: Context,
  user: User,
  email: string,
  code: string,
): Promise<User> {
  await spendCode(context, challengeFor(user, email), code);
  return context.transaction(tx => setEmail(tx, user.id, email));
}
