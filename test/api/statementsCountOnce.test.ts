import fc from 'fast-check';
import {expect, test} from 'vitest';
import {soldMembershipsRoute, recordMembershipRoute} from '../../models/operatorMemberships';
import {casesRoute} from '../../models/operatorMoney';
import {formatDate, HOUR, later, MINUTE, SECOND, startOfVietnamDay} from '../../models/time';
import {bankWebhookRoute} from '../../models/webhooks';
import {sql} from '../../server/platform/database';
import {applySheet as runSheet, startSheet} from '../../server/usecases/sheets/applySheet';
import {openMarket} from '../support/market';
import {YEARLY} from '../support/members';
import {Partner} from '../support/Partner';
import {collide} from '../support/races';
import {csvOf} from '../support/sheets';
import {applySheet, previewSheet} from '../support/sheetUploads';
import {clockOf, statementOf, type Transfer} from '../support/statements';

const market = await openMarket();
const {context} = market.server;
const bank = new Partner(market);
const product = await (await market.seller()).list({stock: 500});
const buyer = await market.buyer();
const now = () => market.standIns.clock.now();
await market.advance(later(startOfVietnamDay(now()), 33 * HOUR).getTime() - now().getTime());

let lastAmount = 1_000_000;
const newPayment = async () =>
  buyer.startPayment(await buyer.order(product, 1, {paymentMethod: 'bank'}));
const apply = (transfers: Transfer[]) => applySheet(market, 'bank', statementOf(transfers));

/** With an id, a clock and a memo of its own. */
function report({at, amount, memo, number}: Transfer) {
  return bank.call(bankWebhookRoute, {
    eventId: `hook-${amount}-${number}`,
    outcome: 'paid',
    amountVnd: amount,
    at: later(at, 3 * SECOND).toISOString(),
    memo: `IBFT ${memo.toLowerCase()}`,
  });
}

async function receiptsOf(amount: number) {
  return market.database.run(sql`SELECT FROM receipts WHERE amount = ${amount}`);
}

test('like transfers both count, in one file or in two, and a pasted repeat does not', async () => {
  const like = {at: now(), amount: ++lastAmount, memo: 'chuyen tien'};
  const counts = [];
  for (const transfers of [
    [like],
    [like, like],
    [like, like],
    [{...like, at: later(like.at, -MINUTE)}],
  ]) {
    await apply(transfers);
    counts.push(await receiptsOf(like.amount));
  }
  const numbered = {...like, amount: ++lastAmount, number: 'FT001'};
  for (const transfers of [
    [numbered, numbered],
    [{...numbered, number: 'FT002'}],
    [{...numbered, number: '77'}],
  ]) {
    await apply(transfers);
    counts.push(await receiptsOf(numbered.amount));
  }
  expect(counts).toEqual([1, 2, 2, 3, 1, 2, 2]);
});

test('a webhook whose clock is in another zone counts once, before or after the statement', async () => {
  for (const hookFirst of [true, false]) {
    const transfer = {at: now(), amount: ++lastAmount, memo: (await newPayment()).reference};
    const reports = [
      () => report({...transfer, at: later(now(), -7 * HOUR)}),
      () => apply([transfer]),
    ];
    for (const tell of hookFirst ? reports : reports.toReversed()) {
      await tell();
    }
    expect(await receiptsOf(transfer.amount)).toBe(1);
    await apply([transfer, transfer]);
    expect(await receiptsOf(transfer.amount)).toBe(2);
  }
});

const step = fc.oneof(
  fc.record({hook: fc.nat(5)}),
  fc.record({
    from: fc.nat(5),
    length: fc.integer({min: 1, max: 6}),
    times: fc.constantFrom(0, 5, 8),
    numbers: fc.boolean(),
    newestFirst: fc.boolean(),
  }),
);

test('however transfers are reported, none counts twice, and a full statement counts them all', async () => {
  const real = fc.array(fc.record({words: fc.nat(2), minutes: fc.constantFrom(0, 1, 200)}), {
    minLength: 1,
    maxLength: 6,
  });
  const {reference} = await newPayment();
  await market.advance(4 * HOUR);
  const start = later(now(), -4 * HOUR);
  await fc.assert(
    fc.asyncProperty(real, fc.array(step, {maxLength: 5}), async (made, steps) => {
      const amount = ++lastAmount;
      const transfers = made
        .map(({words, minutes}, at) => ({
          amount,
          at: later(start, minutes * MINUTE),
          memo: [reference, 'AN CK', 'BINH CK'][words],
          number: `FT${amount}${at}`,
        }))
        .sort((a, b) => a.at.getTime() - b.at.getTime());
      const seen = new Set();
      for (const one of [
        ...steps,
        {from: 0, length: 6, times: 8, numbers: true, newestFirst: false},
      ]) {
        if ('hook' in one) {
          const transfer = transfers[one.hook % transfers.length];
          seen.add(transfer);
          await report(transfer);
        } else {
          const part = transfers.slice(one.from % transfers.length).slice(0, one.length);
          part.forEach(transfer => seen.add(transfer));
          const rows = part.map(({at, memo, number}) => [
            `${formatDate(at)} ${clockOf(at).slice(0, one.times)}`,
            one.numbers ? number : '',
            amount,
            memo,
          ]);
          await applySheet(
            market,
            'bank',
            csvOf([
              ['Ngày', 'Mã GD', 'Số tiền', 'Nội dung'],
              ...(one.newestFirst ? rows.reverse() : rows),
            ]),
          );
        }
        expect(await receiptsOf(amount)).toBeLessThanOrEqual(seen.size);
      }
      expect(await receiptsOf(amount)).toBe(transfers.length);
    }),
    {
      seed: Number(process.env.STATEMENT_SEED ?? 27),
      numRuns: Number(process.env.STATEMENT_RUNS ?? 20),
    },
  );
}, 300_000);

/** Runs the job as a server of its own would. */
async function applying(transfers: Transfer[]) {
  const {id} = await previewSheet(market, 'bank', statementOf(transfers));
  await startSheet(context, market.operator, id);
  return () => runSheet(context, {sheetId: id});
}

test.each([
  ['two operators', (sheet, other) => [sheet, other]],
  ['a statement, then the webhook', (sheet, _, hook) => [sheet, hook]],
  ['the webhook, then a statement', (sheet, _, hook) => [hook, sheet]],
  ['a statement and a repeated webhook', (sheet, _, hook) => [sheet, hook, hook]],
])('at once, %s count each transfer once', async (_, order) => {
  for (const memo of [(await newPayment()).reference, 'khong ghi ma']) {
    const like = {at: now(), amount: ++lastAmount, memo};
    const calls = order(await applying([like, like]), await applying([like, like]), () =>
      report(like),
    );
    await collide(market, 'receipts', calls);
    expect(await receiptsOf(like.amount)).toBe(2);
  }
});

test('a membership that was recorded by its bank number is not counted again', async () => {
  const member = await market.buyer();
  const transfer = {
    at: later(now(), -HOUR),
    amount: 499_000,
    memo: 'mua the',
    number: 'FT27011888',
  };
  await market.operator.call(recordMembershipRoute, {
    phone: member.phone,
    plan: YEARLY,
    amountVnd: transfer.amount,
    reference: transfer.number,
  });
  await apply([transfer]);
  expect(await market.operator.everyItem(soldMembershipsRoute)).toHaveLength(1);
  expect(await market.operator.everyItem(casesRoute, {status: 'open'})).not.toContainEqual(
    expect.objectContaining({amountVnd: transfer.amount}),
  );
});
