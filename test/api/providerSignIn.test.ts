import {createHash} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {startDevServer} from '../../dev/server/startDevServer';
import {meRoute, requestCodeRoute, verifyCodeRoute} from '../../models/accounts';
import {
  finishProviderSignInRoute as finishRoute,
  identitiesRoute,
  providerReturnRoute,
  startProviderSignInRoute as startRoute,
  unlinkIdentityRoute,
} from '../../models/identities';
import {notificationsRoute} from '../../models/notifications';
import {aboutRoute} from '../../models/system';
import {MINUTE} from '../../models/time';
import {changingNothing} from '../support/audits';
import {Client} from '../support/Client';
import {signInByCode, ticketFrom, visitProvider} from '../support/identity';
import {openMarket} from '../support/market';
import {newPhone} from '../support/samples';

const market = await openMarket();
const {guest, standIns} = market;
const stale = {status: 400, code: 'provider_answer_stale'};

async function linked(email: string) {
  const ticket = await ticketFrom(market, {email, name: 'Khách Mới'});
  return signInByCode(market, {phone: newPhone(), ticket});
}

async function codeForNewPhone() {
  const phone = newPhone();
  await guest.call(requestCodeRoute, {phone});
  return {phone, code: await market.codeSentTo(phone)};
}

test('the browser is given a PKCE challenge and never the verifier', async () => {
  const {url, verifier} = await guest.call(startRoute);
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  expect(url).not.toContain(verifier);
});

test('a first sign-in confirms a phone, later ones do not, and unlinking starts over', async () => {
  const email = 'first@example.com';
  const finish = async () => guest.call(finishRoute, await visitProvider(market, {email}));
  expect(await changingNothing(market, finish)).toEqual({ticket: expect.any(String), label: email});
  const person = await linked(email);
  expect(await finish()).toMatchObject({user: {id: person.id, displayName: 'Khách Mới'}});
  expect(await person.everyItem(notificationsRoute)).toMatchObject([
    {kind: 'new_sign_in'},
    {kind: 'identity_linked'},
  ]);

  const [{id}] = await person.everyItem(identitiesRoute);
  await person.call(unlinkIdentityRoute, {id});
  expect(await finish()).not.toHaveProperty('accessToken');
});

test('linking joins the account that the phone already has, and keeps its name', async () => {
  const {phone, id} = await linked('one@example.com');
  const again = await signInByCode(market, {
    phone,
    ticket: await ticketFrom(market, {name: 'Khác'}),
  });
  expect(await again.call(meRoute)).toMatchObject({id, displayName: 'Khách Mới'});
});

test('an answer works once, and only with its own verifier, state and issuer', async () => {
  const email = 'owner@example.com';
  const {id} = await linked(email);
  const [own, other] = [await visitProvider(market, {email}), await visitProvider(market)];
  const altered = (parts: object) => ({...own, answer: {...own.answer, ...parts}});
  for (const wrong of [
    altered({state: other.answer.state}),
    altered({state: undefined}),
    altered({iss: 'https://id.example'}),
    altered({code: 'invented'}),
    {...own, verifier: other.verifier},
    {...other, answer: {...other.answer, code: own.answer.code}},
  ]) {
    expect(await changingNothing(market, () => guest.refusal(finishRoute, wrong))).toMatchObject(
      stale,
    );
  }
  expect(await guest.call(finishRoute, own)).toMatchObject({user: {id}});
  expect(await guest.refusal(finishRoute, own)).toMatchObject(stale);
});

test('a ticket that is altered, used or old links nothing', async () => {
  const [used, old] = [await ticketFrom(market), await ticketFrom(market)];
  await signInByCode(market, {phone: newPhone(), ticket: used});
  const refusalOf = async (ticket: string) =>
    guest.refusal(verifyCodeRoute, {...(await codeForNewPhone()), ticket});
  expect(await refusalOf(`${old.split('.')[0]}.${used.split('.')[1]}`)).toMatchObject(stale);
  expect(await refusalOf(used)).toMatchObject(stale);
  await market.advance(15 * MINUTE);
  expect(await refusalOf(old)).toMatchObject(stale);
});

test('a refusal at the provider is reported as one', async () => {
  const visit = await visitProvider(market, {refuse: 'yes'});
  expect(await guest.refusal(finishRoute, visit)).toMatchObject({code: 'provider_refused'});
});

test('while the provider is down phones still sign in, and its answer can be sent again', async () => {
  const visit = await visitProvider(market);
  standIns.faults.identity = true;
  onTestFinished(() => {
    standIns.faults.identity = false;
  });
  for (const reply of [await guest.send(startRoute), await guest.send(finishRoute, visit)]) {
    expect(reply).toMatchObject({status: 503, body: {code: 'provider_down'}});
  }
  expect(await guest.call(verifyCodeRoute, await codeForNewPhone())).toHaveProperty('accessToken');
  standIns.faults.identity = false;
  expect(await guest.call(finishRoute, visit)).toHaveProperty('ticket');
});

test('the return page leads only to the app, whatever it is given', async () => {
  const page = String(
    await guest.call(providerReturnRoute, {code: '"><b>', state: '//id.example'}),
  );
  expect(page.match(/<a href="[^"]*">/g)).toEqual([
    `<a href="${market.url}/app/sign-in/provider?code=%22%3E%3Cb%3E&amp;state=%2F%2Fid.example">`,
  ]);
});

test('without an issuer it is neither named nor served', async () => {
  const surroundings = {identityProvider: undefined};
  const plain = await startDevServer({
    databaseUrl: market.databaseUrl,
    connections: 2,
    surroundings,
  });
  onTestFinished(plain.close);
  const visitor = new Client(plain.url);
  expect(await visitor.call(aboutRoute)).toMatchObject({identityProvider: null});
  expect(await visitor.refusal(startRoute)).toMatchObject({status: 404});
});
