import {v4} from 'uuid';
import {billingReceiptRoute} from '../../dev/contracts/billing';
import {testSignInRoute} from '../../dev/contracts/logins';
import {meRoute} from '../../models/accounts';
import {buyMembershipRoute} from '../../models/memberships';
import {refundMembershipRoute} from '../../models/operatorMemberships';
import {bankWebhookRoute} from '../../models/webhooks';
import {type Client, Person} from './Client';
import type {Market} from './market';
import {ago} from './moments';
import {Partner} from './Partner';

export const YEARLY = '1-year';

export async function billed(person: Client, plan = YEARLY) {
  return {plan, ...(await person.call(billingReceiptRoute, {plan}))};
}

export async function codeOf(person: Client) {
  return (await person.call(meRoute)).referralCode;
}

export async function join(person: Client, referrer?: Client, plan = YEARLY) {
  const referralCode = referrer && (await codeOf(referrer));
  return person.call(buyMembershipRoute, {...(await billed(person, plan)), referralCode});
}

export async function lastDayOf(person: Client) {
  return (await person.call(meRoute)).memberUntil;
}

/** A sign-in does not outlast a year's silence. */
export async function signedInAgain({url, guest}: Market, {phone}: Person) {
  return new Person(url, await guest.call(testSignInRoute, {phone}));
}

export function refund({operator}: Market, {id}: {id: string}, alreadyReturned = false) {
  return operator.send(refundMembershipRoute, {id, reason: 'Mua nhầm', alreadyReturned});
}

export function recordOf({phone}: Person) {
  return {phone, plan: YEARLY, amountVnd: 360_000, reference: `FT${v4()}`};
}

/** The bank reports a transfer of a year's price, made a minute ago. */
export function bankReports(market: Market, memo: string, eventId = v4()) {
  const event = {eventId, memo, outcome: 'paid', amountVnd: 360_000, at: ago(market, 60_000)};
  return new Partner(market).send(bankWebhookRoute, event);
}
