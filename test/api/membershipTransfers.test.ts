import {expect, test} from 'vitest';
import {myMembershipRoute, transferOrderRoute} from '../../models/memberships';
import {
  looseTransfersRoute,
  readMembershipMemo,
  recordMembershipRoute,
  soldMembershipsRoute,
} from '../../models/operatorMemberships';
import {casesRoute} from '../../models/operatorMoney';
import {DAY} from '../../models/time';
import {reconcile} from '../../server/usecases/money/reconcile';
import {openMarket} from '../support/market';
import {bankReports, codeOf, recordOf, YEARLY} from '../support/members';
import {collide, tally} from '../support/races';

const market = await openMarket();
const {operator} = market;
const openCases = () => operator.everyItem(casesRoute);
const newestLoose = async () => (await operator.call(looseTransfersRoute)).items[0].id;

async function moneyIn() {
  const {totals} = await reconcile(market.database);
  return -(totals.find(({account}) => account === 'outside')?.total ?? 0);
}

async function payer() {
  const person = await market.newcomer();
  const {memo} = await person.call(transferOrderRoute, {plan: YEARLY});
  const typed = recordOf(person);
  const record = (terms = {}) => operator.send(recordMembershipRoute, {...typed, ...terms});
  return {
    person,
    memo: `MBVCB.1.${memo.toLowerCase()}.CT tu 01`,
    reference: typed.reference,
    record,
  };
}

const stories = {
  'is only on the statement': ({record}) => record(),
  async 'is typed twice'({record, reference}) {
    await record();
    expect((await record({reference: reference.toLowerCase()})).body.code).toBe(
      'payment_already_counted',
    );
  },
  async 'was reported with its memo, and is typed anyway'({record, memo}) {
    await bankReports(market, memo);
    await record();
  },
  async 'was reported with no memo'({record}) {
    await bankReports(market, 'chuyen tien');
    expect((await record()).body.code).toBe('may_be_unmatched_payment');
    const transferId = await newestLoose();
    const twice = [() => record({transferId}), () => record({transferId})];
    expect(tally(await collide(market, 'memberships', twice))).toEqual({
      ok: 1,
      payment_already_counted: 1,
    });
  },
  async "was kept as the operator's own"({record, memo}) {
    await bankReports(market, memo);
    await market.resolve((await openCases())[0], 'keep');
    await record();
  },
  async 'is reported later with its memo'({record, memo}) {
    await record();
    await bankReports(market, memo);
  },
  async 'is reported later under its reference'({record, reference}) {
    await record();
    await bankReports(market, '', reference);
  },
  async 'is reported later with neither, and is recorded again'({record}) {
    await record();
    await bankReports(market, 'chuyen tien');
    await record({transferId: await newestLoose()});
  },
  'is reported while it is being recorded': ({record, memo}) =>
    collide(market, 'ledger', [record, () => bankReports(market, memo)]),
};

test.for(Object.entries(stories))('a transfer counts once when it %s', async ([, story]) => {
  const before = await moneyIn();
  const scene = await payer();
  await story(scene);
  expect(await scene.person.call(myMembershipRoute)).toMatchObject({daysLeft: 365});
  expect(await moneyIn()).toBe(before + 360_000);
  expect(await openCases()).toEqual([]);
});

test('a later transfer with the same memo is new money, which cannot be used once sent back', async () => {
  const {record, memo} = await payer();
  await record();
  await market.advance(DAY);
  await bankReports(market, memo);
  const transferId = await newestLoose();

  const stranger = await payer();
  expect((await stranger.record({ruledOut: [transferId]})).status).toBe(200);
  await market.resolve((await openCases())[0], 'sent_back');
  expect((await record({transferId})).body.code).toBe('payment_already_counted');
});

test('the memo fits a VietQR and carries the code, and the operator finds the card', async () => {
  const {person, record, reference} = await payer();
  const referrer = await market.newcomer();
  const referralCode = await codeOf(referrer);
  const {memo} = await person.call(transferOrderRoute, {plan: YEARLY, referralCode});
  expect(memo.length).toBeLessThanOrEqual(25);
  await record(readMembershipMemo(memo));
  for (const q of [person.phone.replace('+84', '0'), reference]) {
    expect(await operator.everyItem(soldMembershipsRoute, {q})).toMatchObject([
      {userId: person.id, referrerPhone: referrer.phone, commissionVnd: 36_000},
    ]);
  }
});

test('too little, or a phone with no account, is refused beside its field', async () => {
  const {record} = await payer();
  expect((await record({amountVnd: 359_999})).body.fields).toHaveProperty('amountVnd');
  expect((await record({phone: '0399999999'})).body.fields).toHaveProperty('phone');
});
