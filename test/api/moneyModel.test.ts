import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {sql} from '../../server/platform/database';
import {advertised} from '../support/ads';
import {expectBooksToAgree} from '../support/audits';
import {openMarket} from '../support/market';
import {expectStatementsToAgree} from '../support/storeStatements';
import {rowsAt, upgradedCopyOf} from '../support/upgrades';
import {expectSumsToAgree, windDown} from './moneyModel/closingSums';
import {marketMoves, moveOrder, type Pick, placeOrders} from './moneyModel/moves';
import {openWorld} from './moneyModel/world';

const numRuns = Number(process.env.MONEY_RUNS ?? 12);
const seed = Number(process.env.MONEY_SEED ?? 2027);

const market = await openMarket();

/** Reads its choices off a number's digits, so that a run can be replayed. */
function picker(dice: bigint): Pick {
  let left = dice;
  return options => {
    const count = BigInt(Math.max(1, options.length));
    const option = options[Number(left % count)];
    left /= count;
    return option;
  };
}

const dice = fc.bigInt({min: 0n, max: 2n ** 48n});
const weighted = <T>(weights: [T, number][]) =>
  fc.constantFrom(...weights.flatMap(([value, weight]) => Array<T>(weight).fill(value)));

const round = fc.record({
  // With no sweep, so that what follows meets a late sweeper.
  jump: weighted([
    [0, 50],
    [16 * MINUTE, 3],
    [7 * HOUR, 1],
    [3 * DAY, 1],
    [6 * DAY, 1],
  ]),
  subject: dice,
  atOnce: weighted([
    [1, 3],
    [2, 2],
    [3, 1],
  ]),
  moves: fc.array(
    fc.tuple(
      weighted([
        ['onSubject', 24],
        ['order', 1],
        ['sweep', 3],
        ['transfer', 3],
        ['resolve', 3],
        ['repeatWebhook', 2],
        ['saveAccount', 2],
        ['suspend', 1],
      ]),
      dice,
    ),
    {minLength: 3, maxLength: 3},
  ),
});

test('random trade loses no đồng and counts none twice', {timeout: numRuns * MINUTE}, async () => {
  const rounds = fc.array(round, {minLength: 50, maxLength: 70});
  const property = fc.asyncProperty(dice, rounds, async (first, played) => {
    const world = await openWorld(market);
    await placeOrders(world, picker(first));
    for (const {jump, subject, atOnce, moves} of played) {
      await market.standIns.clock.advance(jump);
      const live = world.orders.filter(({status}) => status !== 'cancelled');
      if (live.length === 0) {
        await placeOrders(world, picker(subject));
      }
      const order = picker(subject)([...live, ...live, ...world.orders.slice(-2)]);
      await Promise.all(
        moves
          .slice(0, atOnce)
          .map(([name, own]) =>
            name === 'onSubject'
              ? moveOrder(world, order, picker(own))
              : marketMoves(world, picker(own))[name](),
          ),
      );
    }
    await expectBooksToAgree(market);
    await Promise.all(world.sellers.map(seller => expectStatementsToAgree(market, seller)));

    await windDown(world);
    await expectBooksToAgree(market);
    await expectSumsToAgree(world);
    expect(market.logged.filter(({msg}) => !msg.includes('is run again'))).toEqual([]);
  });
  // A failed run leaves its fault in the database, so shrinking would prove nothing.
  await fc.assert(property, {seed, numRuns, unbiased: true, endOnFailure: true});

  const paid = await market.database.rows(
    sql`SELECT DISTINCT reason FROM transfers WHERE status = 'paid'`,
  );
  expect(paid.map(({reason}) => reason)).toEqual(
    expect.arrayContaining(['earnings', 'return', 'cancelled', 'double']),
  );
});

test('an upgrade works out from released data all that this trade kept as it went', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const product = await seller.list();
  await advertised(market, seller, product);
  await buyer.requestReturn(
    await market.delivered(buyer, seller, product, 1, {paymentMethod: 'bank'}),
  );
  await market.server.runDueJobs();

  const upgradedUrl = await upgradedCopyOf(market.databaseUrl, 46);
  for (const kept of [
    'TABLE statement_entries',
    'TABLE customer_words',
    'SELECT id, buyer_id FROM payments',
    'SELECT product_id, advertised_until FROM search_entries WHERE advertised_until IS NOT NULL',
    `SELECT kind, subject_id, part, sum(amount) FROM (TABLE tallies UNION ALL TABLE tally_changes) t
     GROUP BY 1, 2, 3 HAVING sum(amount) <> 0`,
  ]) {
    const query = `SELECT kept::text FROM (${kept}) kept ORDER BY 1`;
    const expected = await rowsAt(market.databaseUrl, query);
    expect(expected, kept).not.toEqual([]);
    expect(await rowsAt(upgradedUrl, query), kept).toEqual(expected);
  }
});
