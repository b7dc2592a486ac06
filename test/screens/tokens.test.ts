import {expect, jest, test} from '@jest/globals';
import {meRoute, refreshRoute} from '../../models/accounts';
import {Refusal} from '../../models/refusals';
import {MINUTE} from '../../models/time';
import {callTo} from '../../src/services/calls';
import type {ApiClient} from '../../src/services/client';
import {addUser} from './support/handlers/accounts';
import {openStore} from './support/openStore';

function getMe(client: ApiClient) {
  return client.send(callTo(meRoute, undefined), 'query');
}

test('five calls that get 401 together share one refresh, and the user stays signed in', async () => {
  const {server, client, store, user, phone} = await openStore();
  await getMe(client);
  const earlierToken = await phone.secrets.getItem('refreshToken');
  server.expireAccessTokens();

  const outcomes = await Promise.all([1, 2, 3, 4, 5].map(() => getMe(client)));

  expect(outcomes).toEqual(Array(5).fill({data: user}));
  expect(server.callsTo(meRoute)).toHaveLength(1 + 5 + 5);
  expect(server.callsTo(refreshRoute).slice(1)).toMatchObject([
    {body: {refreshToken: earlierToken}},
  ]);
  expect(await phone.secrets.getItem('refreshToken')).not.toBe(earlierToken);
  expect(store.getState().session.user).toEqual(user);
});

test('a token is renewed just before its lifetime ends, whatever the phone’s clock says', async () => {
  const {server, client} = await openStore();
  await getMe(client);
  jest.advanceTimersByTime(13 * MINUTE);
  await getMe(client);
  expect(server.callsTo(refreshRoute)).toHaveLength(1);

  jest.advanceTimersByTime(MINUTE);
  await getMe(client);
  expect(server.callsTo(refreshRoute)).toHaveLength(2);
  expect(server.callsTo(meRoute)).toHaveLength(3);
});

test.each(['timeout', 'server', 'network', 'refused'] as const)(
  'a refresh that fails as "%s" without refusing the token signs nobody out',
  async kind => {
    const {server, client, user} = await openStore();
    const faults = {
      timeout: () => server.hang(refreshRoute),
      server: () => server.fail(refreshRoute),
      network: () => server.loseAnswer(refreshRoute),
      refused: () => server.fail(refreshRoute, new Refusal('too_many_requests')),
    };
    faults[kind]();
    const outcome = getMe(client);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toMatchObject({error: {kind}});

    server.heal(refreshRoute);
    expect(await getMe(client)).toEqual({data: user});
  },
);

test('a refused refresh token signs out after one attempt', async () => {
  const {server, client, store, phone} = await openStore();
  server.refreshTokens.clear();
  await Promise.all([getMe(client), getMe(client)]);
  expect(store.getState().session).toMatchObject({user: null, expired: true});
  expect(phone.secrets.values.size).toBe(0);
  expect(server.callsTo(refreshRoute)).toHaveLength(1);
});

test('a route that keeps answering 401 is tried twice, and no more', async () => {
  const {server, client} = await openStore();
  server.fail(meRoute, new Refusal('signed_out'));
  expect(await getMe(client)).toMatchObject({error: {status: 401}});
  expect(server.callsTo(meRoute)).toHaveLength(2);
});

test.each([meRoute, refreshRoute])(
  'a late answer from $path does not reach the next user',
  async route => {
    const {server, client, store} = await openStore();
    const release = server.hang(route);
    const late = getMe(client);
    await jest.advanceTimersByTimeAsync(10);
    server.heal(route);

    const next = addUser(server);
    await client.signOut();
    await client.signIn(server.issueTokens(next));
    release();

    expect(await late).toMatchObject({error: {code: 'signed_out'}});
    expect(await getMe(client)).toEqual({data: next});
    expect(store.getState().session.user).toEqual(next);
  },
);

test('a Wi-Fi portal’s page in place of an answer is a failure, not data', async () => {
  const {phone, reopen, user} = await openStore();
  phone.server.adapter = async config => ({
    status: 200,
    statusText: '',
    data: '<html>',
    headers: {},
    config,
  });
  const {client, store} = await reopen();
  expect(await getMe(client)).toEqual({error: {kind: 'server'}});
  expect(store.getState().session.user).toEqual(user);
});
