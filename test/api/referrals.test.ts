import fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import {payoutsRoute} from '../../models/earnings';
import {buyMembershipRoute, checkPlanChoiceRoute} from '../../models/memberships';
import {sumOf} from '../../models/money';
import {
  recordMembershipRoute,
  savePlanRoute,
  switchReferralsRoute,
} from '../../models/operatorMemberships';
import {failTransfersRoute, startTransfersRoute} from '../../models/operatorMoney';
import {commissionsRoute, commissionTotalsRoute} from '../../models/referrals';
import {DAY} from '../../models/time';
import {releaseCommissions} from '../../server/usecases/memberships/commissions';
import {changingNothing, expectBooksToAgree} from '../support/audits';
import {openMarket} from '../support/market';
import {billed, codeOf, join, recordOf, refund} from '../support/members';
import {atInstant} from '../support/moments';
import {collide, times} from '../support/races';

const market = await openMarket();
const {operator} = market;
await operator.call(savePlanRoute, {years: 2, priceVnd: 799_999, onSale: true});

const earned = async person =>
  (await person.everyItem(commissionsRoute)).map(({status, amountVnd}) => [status, amountVnd]);
const payouts = async person =>
  (await person.everyItem(payoutsRoute)).map(({status, amountVnd}) => [status, amountVnd]);
const refer = async (referrer, plan?: string) => join(await market.newcomer(), referrer, plan);

async function banked() {
  const person = await market.buyer();
  await person.saveBankAccount();
  return person;
}

test('a commission is pending on day 13, payable on day 14, and paid to a user with no store', async () => {
  const referrer = await market.buyer();
  await refer(referrer);
  const [{payableAt}] = await referrer.everyItem(commissionsRoute);
  await market.advance(13 * DAY);
  expect([await earned(referrer), await payouts(referrer)]).toEqual([[['pending', 36_000]], []]);
  expect(await atInstant(market, payableAt, -1, () => earned(referrer))).toEqual([
    ['pending', 36_000],
  ]);
  expect(await atInstant(market, payableAt, 0, () => earned(referrer))).toEqual([
    ['payable', 36_000],
  ]);

  await market.advance(0);
  expect(await referrer.everyItem(payoutsRoute)).toMatchObject([{waitingFor: 'account'}]);
  await referrer.saveBankAccount();
  expect(await market.payOut(referrer)).toMatchObject([{amountVnd: 36_000, storeName: null}]);
  expect(await referrer.call(commissionTotalsRoute)).toMatchObject({
    payable: {count: 0},
    paid: {count: 1, amountVnd: 36_000},
  });
});

test("a tenth, rounded down, joins a seller's own payout", async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  await market.delivered(buyer, seller, await seller.list({price: 100_000}), 1, {
    paymentMethod: 'bank',
  });
  await join(buyer, seller, '2-year');
  await market.advance(14 * DAY);
  expect(await payouts(seller)).toEqual([['due', 179_999]]);
});

test("a code is read in any case or spacing, and one's own or an unknown one spends nothing", async () => {
  const [person, referrer] = await times(2, market.newcomer);
  const paid = await billed(person);
  for (const [referralCode, message] of [
    [(await codeOf(person)).toLowerCase(), 'Cannot use your own code'],
    ['000000', 'There is no such referral code'],
  ]) {
    for (const route of [checkPlanChoiceRoute, buyMembershipRoute]) {
      const refusal = await changingNothing(market, () =>
        person.refusal(route, {...paid, referralCode}, {language: 'en'}),
      );
      expect(refusal).toMatchObject({message, fields: {referralCode: message}});
    }
  }
  const referralCode = ` ${[...(await codeOf(referrer)).toLowerCase()].join(' ')}`;
  expect((await person.call(buyMembershipRoute, {...paid, referralCode})).referrerId).toBe(
    referrer.id,
  );
});

test('with referrals off a purchase earns nothing, and what was earned is still paid', async () => {
  const referrer = await banked();
  await refer(referrer);
  await operator.call(switchReferralsRoute, {on: false});
  onTestFinished(() => operator.call(switchReferralsRoute, {on: true}));
  expect((await refer(referrer)).referrerId).toBe(null);
  await market.advance(14 * DAY);
  expect(await payouts(referrer)).toEqual([['due', 36_000]]);
});

test.for([0, 14])(
  'a refund on day %i, before the payout, takes the commission back',
  async days => {
    const referrer = await banked();
    const membership = await refer(referrer);
    await market.advance(days * DAY);
    await refund(market, membership);
    await market.advance(14 * DAY);
    expect(await earned(referrer)).toEqual([['reversed', 36_000]]);
    expect(await market.payOut(referrer)).toEqual([]);
    expect((await referrer.call(commissionTotalsRoute)).deductedVnd).toBe(0);
  },
);

test('a refund after the payout comes off the next one', async () => {
  const referrer = await banked();
  const membership = await refer(referrer);
  await market.advance(14 * DAY);
  await market.payOut(referrer);
  await refund(market, membership);
  expect((await referrer.call(commissionTotalsRoute)).deductedVnd).toBe(36_000);

  await refer(referrer, '2-year');
  await market.advance(14 * DAY);
  expect(await market.payOut(referrer)).toMatchObject([{amountVnd: 43_999}]);
  expect((await referrer.call(commissionTotalsRoute)).deductedVnd).toBe(0);
});

test.for(['sweep', 'refund'])(
  'a refund racing two sweeps pays nothing when the %s is first',
  async first => {
    const referrer = await banked();
    const membership = await refer(referrer);
    await market.standIns.clock.advance(14 * DAY);
    const sweep = () => releaseCommissions(market.server.context);
    const calls = [sweep, sweep, () => refund(market, membership)];
    await collide(market, 'ledger', first === 'sweep' ? calls : calls.reverse());
    expect(await earned(referrer)).toEqual([['reversed', 36_000]]);
    expect(await market.payOut(referrer)).toEqual([]);
  },
);

test('whatever is bought, refunded, paid or bounced, a referrer ends with a tenth of what stands', async () => {
  const step = fc.tuple(
    fc.constantFrom('buy', 'buy', 'transfer', 'refund', 'wait', 'wait', 'start', 'bounce', 'pay'),
    fc.nat(11),
  );
  const property = fc.asyncProperty(fc.array(step, {minLength: 14, maxLength: 20}), async steps => {
    const [referrer, ...friends] = await times(3, banked);
    const standing = [];
    const idsOf = async wanted =>
      (await referrer.everyItem(payoutsRoute))
        .filter(({status, waitingFor}) => status === wanted && !waitingFor)
        .map(({id}) => id);
    const actOn = async (status, route) => {
      const ids = await idsOf(status);
      return ids.length > 0 && operator.call(route, {ids, note: 'Sai số tài khoản'});
    };
    const moves = {
      buy: async n =>
        standing.push(await join(friends[n % 2], referrer, n > 5 ? '2-year' : undefined)),
      async transfer(n) {
        const terms = {amountVnd: 360_000 + n, referralCode: await codeOf(referrer)};
        standing.push(
          await operator.call(recordMembershipRoute, {...recordOf(friends[n % 2]), ...terms}),
        );
      },
      refund: n =>
        Promise.all(standing.splice(n % standing.length, 1).map(one => refund(market, one, n > 8))),
      wait: n =>
        market
          .advance((n + 8) * DAY)
          .then(() => Promise.all([referrer, operator, ...friends].map(codeOf))),
      start: () => actOn('due', startTransfersRoute),
      bounce: () => actOn('sending', failTransfersRoute),
      pay: () => market.payOut(referrer),
    };
    for (const [move, n] of steps) {
      await moves[move](n);
    }
    await market.advance(14 * DAY);

    const due = sumOf(standing, ({priceVnd}) => Math.floor(priceVnd / 10));
    const {payable, paid} = await referrer.call(commissionTotalsRoute);
    expect(sumOf(await payouts(referrer), ([, amount]) => amount)).toBe(due);
    expect(payable.amountVnd + paid.amountVnd).toBe(due);
    await expectBooksToAgree(market);
  });
  await fc.assert(property, {seed: 13, numRuns: 6});
});
