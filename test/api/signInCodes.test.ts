import {expect, test, vi} from 'vitest';
import {meRoute, requestCodeRoute, verifyCodeRoute} from '../../models/accounts';
import {HOUR, MINUTE, SECOND} from '../../models/time';
import {sql} from '../../server/platform/database';
import {Client} from '../support/Client';
import {openMarket} from '../support/market';
import {collide, tally, times} from '../support/races';
import {newPhone} from '../support/samples';

const market = await openMarket({connections: 7});
const {guest} = market;

async function askForCode(phone = newPhone()) {
  await guest.call(requestCodeRoute, {phone});
  const code = await market.codeSentTo(phone);
  return {right: {phone, code}, wrong: {phone, code: code === '000000' ? '000001' : '000000'}};
}

test('a code signs a new user in, once', async () => {
  const {right} = await askForCode();
  const {accessToken, user} = await guest.call(verifyCodeRoute, right);

  expect(user).toMatchObject({phone: right.phone, roles: ['buyer'], memberUntil: null});
  expect(await new Client(market.url, accessToken).call(meRoute)).toEqual(user);
  expect(await guest.refusal(verifyCodeRoute, right)).toMatchObject({code: 'code_expired'});
});

test('a code sent twice at once signs in once', async () => {
  const {right} = await askForCode();
  const verify = () => guest.send(verifyCodeRoute, right);
  expect(tally(await collide(market, 'one_time_codes', [verify, verify]))).toEqual({
    ok: 1,
    code_expired: 1,
  });
});

test('every spelling of a number is one user', async () => {
  const ids = new Set();
  for (const phone of ['0912 345 678', '+84912345678', '84912345678', '091.234.5678']) {
    ids.add((await guest.call(verifyCodeRoute, (await askForCode(phone)).right)).user.id);
  }
  expect(ids.size).toBe(1);
});

test('codes vary in every digit, and only their hashes are stored', async () => {
  const codes = await times(20, async () => (await askForCode()).right.code);
  for (let digit = 0; digit < 6; digit++) {
    expect(new Set(codes.map(code => code[digit])).size).toBeGreaterThan(2);
  }
  const stored = JSON.stringify(await market.database.rows(sql`SELECT * FROM one_time_codes`));
  expect(stored).not.toMatch(new RegExp(`\\b(${codes.join('|')})\\b`));
});

test('a code lasts five minutes', async () => {
  const [early, late] = await times(2, () => askForCode());
  await market.advance(4 * MINUTE);
  await guest.call(verifyCodeRoute, early.right);
  await market.advance(MINUTE);
  expect(await guest.refusal(verifyCodeRoute, late.right)).toMatchObject({code: 'code_expired'});
});

test('the fifth try may still be right', async () => {
  const {right, wrong} = await askForCode();
  await times(3, () => guest.refusal(verifyCodeRoute, wrong));
  const {fields} = await guest.refusal(verifyCodeRoute, wrong, {language: 'en'});
  expect(fields.code).toContain('Tries left: 1');
  expect((await guest.call(verifyCodeRoute, right)).user.phone).toBe(right.phone);
});

test('five wrong tries end a code, also when they are sent at once', async () => {
  const {right, wrong} = await askForCode();
  const tries = Array(5).fill(() => guest.send(verifyCodeRoute, wrong));
  expect(tally(await collide(market, 'one_time_codes', tries))).toEqual({
    wrong_code: 4,
    code_expired: 1,
  });
  expect(await guest.refusal(verifyCodeRoute, right)).toMatchObject({code: 'code_expired'});
});

test("one phone's code does not open another's account", async () => {
  const {right} = await askForCode();
  expect(await guest.refusal(verifyCodeRoute, {...right, phone: newPhone()})).toMatchObject({
    code: 'code_expired',
  });
});

test('requests at once send one text, and the rest are told how long to wait', async () => {
  const phone = newPhone();
  const asks = Array(3).fill(() => guest.send(requestCodeRoute, {phone}));
  const replies = await collide(market, 'one_time_codes', asks);

  expect(tally(replies)).toEqual({ok: 1, too_many_requests: 2});
  expect(Number(replies[2].headers.get('retry-after'))).toBeGreaterThan(0);
  expect(market.standIns.sms.read(phone)).toHaveLength(1);
});

test.for([
  ['five codes an hour', 5, 31 * SECOND],
  ['twelve codes a day', 12, HOUR],
] as const)('a phone gets %s', async ([, most, gap]) => {
  const phone = newPhone();
  for (let sent = 0; sent < most; sent++) {
    await askForCode(phone);
    await market.advance(gap);
  }
  const refusal = await guest.refusal(requestCodeRoute, {phone});
  expect(refusal).toMatchObject({status: 429, code: 'too_many_codes'});

  await market.advance(refusal.retryAfterSeconds * SECOND);
  await askForCode(phone);
  expect(market.standIns.sms.read(phone)).toHaveLength(most + 1);
});

test('a text that could not be sent is reported and costs no wait', async () => {
  const phone = newPhone();
  const logged = vi.spyOn(market.server.context.log, 'error').mockReturnValueOnce();
  vi.spyOn(market.standIns.sms, 'send').mockRejectedValueOnce(new Error('No signal'));

  expect(await guest.send(requestCodeRoute, {phone})).toMatchObject({
    status: 503,
    body: {code: 'code_not_sent'},
  });
  expect(logged).toHaveBeenCalledOnce();
  expect(await guest.send(requestCodeRoute, {phone})).toMatchObject({status: 200});
});
