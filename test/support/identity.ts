import {randomUUID} from 'node:crypto';
import {request} from 'playwright-core';
import {requestCodeRoute, verifyCodeRoute} from '../../models/accounts';
import {finishProviderSignInRoute, startProviderSignInRoute} from '../../models/identities';
import {type Args, Person} from './Client';
import type {Market} from './market';

/** Plays the app and the browser up to the provider's answer. Gives what the app then sends. */
export async function visitProvider({guest}: Market, form: Record<string, string> = {}) {
  const {url, verifier} = await guest.call(startProviderSignInRoute);
  const browser = await request.newContext();
  const signInPage = await browser.get(url);
  const params = {email: `${randomUUID()}@example.com`, ...form};
  const {searchParams} = new URL((await browser.get(signInPage.url(), {params})).url());
  await browser.dispose();
  return {verifier, answer: Object.fromEntries(searchParams)};
}

export async function ticketFrom(market: Market, form?: Record<string, string>): Promise<string> {
  const visit = await visitProvider(market, form);
  return (await market.guest.call(finishProviderSignInRoute, visit)).ticket;
}

/** Signs in as the app does, which the dev route does not. */
export async function signInByCode(
  {guest, url}: Market,
  terms: Omit<Args<typeof verifyCodeRoute>, 'code'>,
) {
  await guest.call(requestCodeRoute, terms);
  const code = await guest.codeSentTo(terms.phone);
  return new Person(url, await guest.call(verifyCodeRoute, {...terms, code}));
}
