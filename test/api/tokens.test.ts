import {expect, test} from 'vitest';
import {testSignInRoute} from '../../dev/contracts/logins';
import {meRoute, refreshRoute, signOutRoute} from '../../models/accounts';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {Client} from '../support/Client';
import {openMarket} from '../support/market';
import {collide} from '../support/races';
import {newPhone} from '../support/samples';

const market = await openMarket();
const {guest} = market;

const signIn = (phone = newPhone()) => guest.call(testSignInRoute, {phone});
const refresh = ({refreshToken}) => guest.call(refreshRoute, {refreshToken});
const refreshStatus = async ({refreshToken}) =>
  (await guest.send(refreshRoute, {refreshToken})).status;
const accessStatus = async ({accessToken}) =>
  (await new Client(market.url, accessToken).send(meRoute)).status;

test('an access token lasts fifteen minutes, and a refresh gives a new pair', async () => {
  const first = await signIn();
  await market.advance(13 * MINUTE);
  expect(await accessStatus(first)).toBe(200);
  await market.advance(2 * MINUTE);
  expect(await accessStatus(first)).toBe(401);

  const second = await refresh(first);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect(await accessStatus(second)).toBe(200);
});

test("reusing an old refresh token ends its family, and not the user's other phone", async () => {
  const stolen = await signIn();
  const otherPhone = await signIn(stolen.user.phone);
  const latest = await refresh(await refresh(stolen));

  expect(await refreshStatus(stolen)).toBe(401);
  expect(await refreshStatus(latest)).toBe(401);
  expect(await accessStatus(latest)).toBe(401);
  expect(await refreshStatus(otherPhone)).toBe(200);
});

test.for([
  ['at once', 0],
  ['the next day', DAY],
] as const)('a retry %s after a lost answer keeps the user signed in', async ([, wait]) => {
  const first = await signIn();
  await refresh(first);
  await market.advance(wait);
  expect(await accessStatus(await refresh(await refresh(first)))).toBe(200);
});

test('two holders of one token cannot both go on', async () => {
  const shared = await signIn();
  const owners = await refresh(shared);
  await market.advance(HOUR);
  const thiefs = await refresh(shared);

  expect(await refreshStatus(owners)).toBe(401);
  expect(await refreshStatus(thiefs)).toBe(401);
});

test('refreshes sent together get one successor, which works', async () => {
  const first = await signIn();
  const answers = await collide(
    market,
    'sessions',
    Array(3).fill(() => refresh(first)),
  );
  expect(new Set(answers.map(answer => answer.refreshToken)).size).toBe(1);
  expect(await refreshStatus(answers[0])).toBe(200);
});

test('signing out ends both tokens at once, and can be repeated', async () => {
  const session = await signIn();
  await guest.call(signOutRoute, {refreshToken: session.refreshToken});
  await guest.call(signOutRoute, {refreshToken: session.refreshToken});
  expect([await accessStatus(session), await refreshStatus(session)]).toEqual([401, 401]);
});

test('a sign-in unused for ninety days ends', async () => {
  const [used, idle] = [await signIn(), await signIn()];
  await market.advance(89 * DAY);
  const renewed = await refresh(used);
  await market.standIns.clock.advance(2 * DAY); // Without the sweeper.
  expect([await refreshStatus(renewed), await refreshStatus(idle)]).toEqual([200, 401]);
});

test('an altered token opens nothing and ends nothing', async () => {
  const [mine, theirs] = [await signIn(), await signIn()];
  const [header, , signature] = mine.accessToken.split('.');
  const claims = theirs.accessToken.split('.')[1];
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');

  for (const accessToken of [
    `${header}.${claims}.${signature}`,
    `${unsigned}.${claims}.`,
    mine.refreshToken,
  ]) {
    expect(await accessStatus({accessToken})).toBe(401);
  }
  for (const refreshToken of [theirs.refreshToken.replace('.1.', '.2.'), theirs.accessToken]) {
    expect(await refreshStatus({refreshToken})).toBe(401);
  }
  expect(await refreshStatus(theirs)).toBe(200);
});
