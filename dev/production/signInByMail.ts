import {request} from 'undici';
import {requestCodeRoute, type SignIn, verifyCodeRoute} from '../../models/accounts';
import {normalizePhone} from '../../models/fields';
import type {SmtpServer} from '../standIns/smtpServer';

/** The nth shopper's own address, for `X-Forwarded-For`. The range is reserved for benchmarks. */
export function clientAddress(n: number): string {
  return `198.${18 + (Math.floor(n / 2 ** 16) % 2)}.${Math.floor(n / 256) % 256}.${n % 256}`;
}

/** Signs in as a person does, with the code that the server mailed to the SMS gateway. */
export async function signInByMail(
  {letters}: SmtpServer,
  url: string,
  phone: string,
  address: string,
): Promise<SignIn> {
  async function post(path: string, body: object): Promise<unknown> {
    const response = await request(url + path, {
      method: 'POST',
      headers: {'content-type': 'application/json', 'x-forwarded-for': address},
      body: JSON.stringify(body),
    });
    const answer = await response.body.text();
    if (response.statusCode >= 300) {
      throw new Error(`POST ${path} was answered with ${answer}`);
    }
    return JSON.parse(answer);
  }

  await post(requestCodeRoute.path, {phone});
  const mailbox = `${normalizePhone(phone)?.slice(1)}@`;
  const letter = letters.findLast(({to}) => to.some(name => name.startsWith(mailbox)));
  const code = letter?.source.match(/^\d{6}/m)?.[0];
  return verifyCodeRoute.answer.parse(await post(verifyCodeRoute.path, {phone, code}));
}
