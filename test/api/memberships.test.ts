import {afterEach, expect, test, vi} from 'vitest';
import {
  buyMembershipRoute,
  checkPlanChoiceRoute,
  memberDealsRoute,
  myMembershipRoute,
  plansRoute,
} from '../../models/memberships';
import {notificationsRoute} from '../../models/notifications';
import {suspendStoreRoute} from '../../models/operator';
import {savePlanRoute} from '../../models/operatorMemberships';
import {cancelOrderRoute} from '../../models/orders';
import {editVariantRoute} from '../../models/sellerProducts';
import {approveReturnRoute, receiveReturnRoute} from '../../models/sellerReturns';
import {addDays, DAY, vietnamDay} from '../../models/time';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {billed, join, lastDayOf, refund, signedInAgain, YEARLY} from '../support/members';
import {atInstant} from '../support/moments';
import {collide, tally} from '../support/races';

const market = await openMarket();
const unverified = await openMarket({surroundings: {billing: undefined}, connections: 2});
const {operator, guest, standIns} = market;
const today = () => vietnamDay(standIns.clock.now());
const daysFrom = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;
const yearly = {years: 1, priceVnd: 360_000, onSale: true};

afterEach(() => operator.call(savePlanRoute, yearly));

/** Moves the clock in steps short enough to keep the operator signed in. */
async function passDays(days: number) {
  for (let left = days; left > 0; left -= 80) {
    await market.advance(Math.min(left, 80) * DAY);
    await lastDayOf(operator);
  }
}

test('an empty installation sells a year for 360,000 ₫, and nothing cheaper', async () => {
  expect((await guest.call(plansRoute)).items).toEqual([{id: YEARLY, ...yearly}]);
  for (const cheap of [{priceVnd: 359_999}, {years: 2, priceVnd: 719_999}]) {
    const {fields} = await operator.refusal(savePlanRoute, {...yearly, ...cheap});
    expect(fields.priceVnd).toContain('360.000');
  }
});

test('renewing early adds 365 days to the last day, and renewing late to today', async () => {
  const person = await market.newcomer();
  const first = await join(person);
  expect([first.startsAt, daysFrom(today(), first.endsAt)]).toEqual([today(), 365]);

  await passDays(30);
  const early = await join(person);
  expect([early.startsAt, daysFrom(first.endsAt, early.endsAt)]).toEqual([first.endsAt, 365]);

  await passDays(720);
  const back = await signedInAgain(market, person);
  expect((await join(back)).startsAt).toBe(today());
  expect(daysFrom(today(), await lastDayOf(back))).toBe(365);
});

test('the last day counts whole, until midnight in Vietnam', async () => {
  const lastDay = addDays(today(), 1);
  const member = await market.member(lastDay);
  const at = (milliseconds: number) =>
    atInstant(market, `${lastDay}T17:00:00Z`, milliseconds, () => member.call(myMembershipRoute));
  expect((await at(-1)).daysLeft).toBe(0);
  expect((await at(0)).daysLeft).toBe(null);
  expect((await join(member)).startsAt).toBe(addDays(lastDay, 1));
});

test('a member is reminded once, a week before the end, unless they have renewed', async () => {
  const lastDay = addDays(today(), 9);
  const [member, renewer] = [await market.member(lastDay), await market.member(lastDay)];
  const reminders = async person =>
    (await person.everyItem(notificationsRoute)).filter(({kind}) => kind === 'membership_ending');
  await join(renewer);
  await passDays(1);
  expect(await reminders(member)).toEqual([]);
  await passDays(2);
  await passDays(2);
  expect(await reminders(member)).toMatchObject([{link: 'membership'}]);
  expect(await reminders(renewer)).toEqual([]);
});

test("a receipt that is invented, someone else's, for another plan or reused buys nothing", async () => {
  await operator.call(savePlanRoute, {years: 2, priceVnd: 720_000, onSale: false});
  const [payer, other] = [await market.newcomer(), await market.newcomer()];
  const paid = await billed(payer);
  const codeFor = async (person, body) =>
    (await changingNothing(market, () => person.refusal(buyMembershipRoute, body))).code;

  expect(await codeFor(payer, {...paid, receipt: 'invented'})).toBe('receipt_not_genuine');
  expect(await codeFor(other, paid)).toBe('receipt_not_genuine');
  expect(await codeFor(payer, {...paid, plan: '2-year'})).toBe('receipt_not_genuine');
  const membership = await payer.call(buyMembershipRoute, paid);
  expect(await codeFor(payer, paid)).toBe('payment_already_counted');
  await refund(market, membership);
  expect(await codeFor(payer, paid)).toBe('payment_already_counted');
});

test('a null referral code is no code', async () => {
  const person = await market.newcomer();
  const purchase = {...(await billed(person)), referralCode: null};
  expect(await person.call(buyMembershipRoute, purchase)).toMatchObject({referrerId: null});
});

test('with no verifier, the server refuses before billing and after', async () => {
  const person = await unverified.newcomer();
  const closed = {code: 'membership_channel_closed'};
  expect((await person.call(plansRoute)).channels).toEqual(['transfer']);
  expect(await person.refusal(checkPlanChoiceRoute, {plan: YEARLY})).toMatchObject(closed);
  expect(await person.refusal(buyMembershipRoute, await billed(person))).toMatchObject(closed);
});

test('a receipt is still good after the verifier has been down', async () => {
  const person = await market.newcomer();
  const paid = await billed(person);
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  vi.spyOn(standIns.billing, 'verify').mockRejectedValueOnce(new Error('No answer'));
  expect((await person.send(buyMembershipRoute, paid)).status).toBe(500);
  expect(await person.call(buyMembershipRoute, paid)).toMatchObject({paymentStatus: 'paid'});
});

test('what was billed is honoured at its own price after the plan changes', async () => {
  const person = await market.newcomer();
  const paid = await billed(person);
  await operator.call(savePlanRoute, {years: 1, priceVnd: 500_000, onSale: false});
  expect((await person.refusal(checkPlanChoiceRoute, {plan: YEARLY})).code).toBe('plan_not_sold');
  expect((await person.call(buyMembershipRoute, paid)).priceVnd).toBe(360_000);
});

test('renewals that race each add their year, and a receipt that races itself adds one', async () => {
  const person = await market.newcomer();
  const [first, second] = [await billed(person), await billed(person)];
  const replies = await collide(
    market,
    'memberships',
    [first, second, first].map(paid => () => person.send(buyMembershipRoute, paid)),
  );
  expect(tally(replies)).toEqual({ok: 2, payment_already_counted: 1});
  expect(daysFrom(today(), await lastDayOf(person))).toBe(730);
});

test('a refund leaves the dates as if that purchase had never been made, and happens once', async () => {
  const person = await market.buyer();
  const first = await join(person);
  await passDays(40);
  const second = await join(person);

  const twice = [() => refund(market, first), () => refund(market, first)];
  expect(tally(await collide(market, 'transfers', twice))).toEqual({
    ok: 1,
    membership_already_refunded: 1,
  });
  expect(daysFrom(today(), await lastDayOf(person))).toBe(365);
  await refund(market, second, true);
  expect(await lastDayOf(person)).toBe(null);

  await person.saveBankAccount();
  expect(await market.payOut(person)).toMatchObject([{reason: 'membership', amountVnd: 360_000}]);
});

test('savings leave out what was cancelled or returned', async () => {
  const [member, seller] = [await market.member(), await market.seller()];
  const product = await seller.list({price: 100_000, memberPrice: 85_000, stock: 20});
  const saved = async () => (await member.call(myMembershipRoute)).savedVnd;
  const kept = await market.delivered(member, seller, product, 3);
  const dropped = await member.order(product, 2);
  expect(await saved()).toBe(75_000);

  await member.call(cancelOrderRoute, {id: dropped.id});
  const {id} = await member.requestReturn(kept, {qty: 1});
  expect(await saved()).toBe(45_000);
  await seller.call(approveReturnRoute, {id});
  await seller.call(receiveReturnRoute, {id, restock: true});
  expect(await saved()).toBe(30_000);
});

test("deals show each product's best variant in stock, the largest discount first", async () => {
  const seller = await market.seller({name: 'Xưởng ưu đãi'});
  const deals = async () =>
    (await guest.everyItem(memberDealsRoute, {limit: 1}))
      .filter(({storeName}) => storeName === seller.store.name)
      .map(({price, memberPrice}) => [price, memberPrice]);
  const slight = await seller.list({price: 100_000, memberPrice: 99_999});
  await seller.list({price: 100_000});
  await seller.list({price: 100_000, memberPrice: 10_000, status: 'draft'});
  await seller.list({
    variants: [
      {label: 'Nhỏ', price: 50_000},
      {label: 'Vừa', price: 200_000, memberPrice: 150_000},
      {label: 'Lớn', price: 300_000, memberPrice: 100_000, stock: 0},
    ],
  });
  expect(await deals()).toEqual([
    [200_000, 150_000],
    [100_000, 99_999],
  ]);

  await seller.call(editVariantRoute, {id: slight.variants[0].id, memberPrice: null});
  expect(await deals()).toEqual([[200_000, 150_000]]);
  await operator.call(suspendStoreRoute, {id: seller.store.id, reason: 'Hàng giả'});
  expect(await deals()).toEqual([]);
});
