import {request} from 'undici';
import {expect, test} from 'vitest';
import {advanceClockRoute, setFaultsRoute} from '../../dev/contracts/controls';
import {testSignInRoute} from '../../dev/contracts/logins';
import {stageIn, userWith} from '../../dev/demo/stage';
import {requestCodeRoute} from '../../models/accounts';
import {storeInputSchema} from '../../models/stores';
import {DAY} from '../../models/time';
import {sql} from '../../server/platform/database';
import {openStore} from '../../server/usecases/stores/openStore';
import {uploadPicture} from '../../server/usecases/uploads/uploadPicture';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {newPhone, plainPicture, storeInput} from '../support/samples';

const market = await openMarket();
const {guest} = market;

test('it listens on loopback only', () => {
  expect(market.server.http.addresses()).toMatchObject([{address: '127.0.0.1'}]);
});

test.for([
  ['its own page', 200, {origin: market.url}],
  ['another origin', 404, {origin: 'https://elsewhere.example'}],
  ['a sandboxed page', 404, {origin: 'null'}],
  ['another host name', 404, {host: 'localhost.example'}],
] as const)('a test sign-in from %s gets %i', async ([, status, headers]) => {
  const {statusCode, body} = await request(market.url + testSignInRoute.path, {
    method: 'POST',
    headers: {'content-type': 'application/json', ...headers},
    body: JSON.stringify({phone: newPhone()}),
  });
  await body.dump();
  expect(statusCode).toBe(status);
});

test('moving the clock runs what has become due, and it never moves back', async () => {
  await guest.call(requestCodeRoute, {phone: newPhone()});
  await market.advance(2 * DAY);
  expect(await market.database.rows(sql`SELECT FROM one_time_codes`)).toEqual([]);

  const {fields} = await guest.refusal(advanceClockRoute, {advanceMinutes: -1});
  expect(Object.keys(fields)).toEqual(['advanceMinutes']);
});

test('faults are set one at a time, and a misspelt one is refused', async () => {
  await guest.call(setFaultsRoute, {ai: true});
  expect(await guest.call(setFaultsRoute, {payments: true})).toEqual({
    ai: true,
    carrier: false,
    identity: false,
    payments: true,
  });
  expect(Object.keys((await guest.refusal(setFaultsRoute, {carier: true})).fields)).toEqual([
    'carier',
  ]);
});

test('a seed that stops halfway leaves nothing behind', async () => {
  const interrupted = () =>
    market.database.transaction(async tx => {
      const context = stageIn(tx, market.server.context)(DAY);
      const owner = await userWith(context, newPhone());
      const {url} = await uploadPicture(context, owner, await plainPicture().png().toBuffer());
      await openStore(context, owner, storeInputSchema.parse(storeInput({logoUrl: url})));
      throw new Error('Interrupted');
    });
  await changingNothing(market, () => expect(interrupted()).rejects.toThrow('Interrupted'));
});
