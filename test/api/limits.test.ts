import {expect, test} from 'vitest';
import {requestCodeRoute} from '../../models/accounts';
import {categoriesRoute} from '../../models/products';
import {HOUR} from '../../models/time';
import {openMarket} from '../support/market';
import {tally, times} from '../support/races';
import {newPhone} from '../support/samples';

const market = await openMarket({limits: {requestsPerMinute: 30, codesPerHour: 3}});
const {guest} = market;

const claimingToBe = (at: number) => ({headers: {'x-forwarded-for': `192.0.2.${at}`}});

test('one address gets few codes an hour, whatever phones and address it names', async () => {
  const ask = (at: number) => guest.send(requestCodeRoute, {phone: newPhone()}, claimingToBe(at));
  expect(tally(await times(8, ask))).toEqual({ok: 3, too_many_codes: 5});

  await market.advance(HOUR);
  expect((await ask(0)).status).toBe(200);
});

test('too many requests get 429 and how long to wait', async () => {
  const replies = await times(70, at => guest.send(categoriesRoute, {}, claimingToBe(at)));
  const {body, headers} = replies.find(({status}) => status === 429);

  expect(Object.keys(tally(replies)).sort()).toEqual(['ok', 'too_many_requests']);
  expect(headers.get('retry-after')).toBe(String(body.retryAfterSeconds));
});
