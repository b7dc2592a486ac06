import {execa} from 'execa';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabase, withConnection} from '../../dev/server/postgres';
import {DAY} from '../../models/time';
import {raw} from '../../server/platform/database';
import {findDifferences} from '../../server/records/reconciliation';
import {unusedDatabaseUrl} from '../support/databases';
import {acceptedDeal, claimedDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {join} from '../support/members';
import {takeReturnTo} from '../support/returnStages';

const market = await openMarket();
await takeReturnTo(market, await claimedDeal(market, 'bank'), 'refund_due');
await market.reportParcel((await acceptedDeal(market)).order, 'lost');
await market.advance(11 * DAY);
await join(await market.newcomer(), await market.newcomer());

const reconcile = (DATABASE_URL = market.databaseUrl) =>
  execa({env: {DATABASE_URL}, reject: false})`npm run --silent reconcile`;
const execute = (statements: string) =>
  withConnection(market.databaseUrl, client => client.query(statements)).then(() => {});

const ledgerRows = (...entries: string[]) => `
  INSERT INTO ledger SELECT id, account, id, amount, 'planted', now()
  FROM (SELECT id FROM orders ORDER BY id LIMIT 1) one, (VALUES ${entries}) entry (account, amount)`;

test('sound books pass, with the total of each account', async () => {
  const {exitCode, stdout} = await reconcile();
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/^transfer +400\.000\s₫$/m);
});

test('a difference makes the command fail, and is named', async () => {
  await execute('UPDATE stock_levels SET available = available + 1');
  onTestFinished(() => execute('UPDATE stock_levels SET available = available - 1'));
  expect(await reconcile()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("A variant's stock"),
  });
});

test.for([
  [ledgerRows("('operator', 1)"), 'Each movement adds up to zero'],
  [ledgerRows("('operator', 1)", "('shipping', -1)"), 'Each balance follows'],
  ['UPDATE transfers SET amount = amount + 1 WHERE is_payout', 'A transfer holds its amount'],
  ['UPDATE receipts SET amount = 1', 'A buyer is refunded no more'],
  ['UPDATE orders SET refunded_vnd = 0', "An order's refunded amount"],
  ['UPDATE orders SET payout_id = NULL', 'An order holds what was paid'],
  ['UPDATE order_lines SET unit_price = 1', "An order's subtotal"],
  ['UPDATE order_lines SET claimed_qty = qty', "A line's claimed units"],
  ['UPDATE order_lines SET returned_qty = 0', 'No more is restocked'],
  ['UPDATE returns SET refund_vnd = 1', 'A granted return is refunded once'],
  ['UPDATE cases SET closed_at = now()', 'in an open case'],
  ['UPDATE tallies SET amount = amount + 1', 'A tally is the sum'],
  ["DELETE FROM tallies WHERE kind = 'stated'", 'A tally is the sum'],
  ["UPDATE statement_entries SET at = at - interval '1 s'", "A store's statement"],
  ['DELETE FROM low_stock', 'noted as low'],
  ['DELETE FROM reservations', 'A reservation is'],
  ['UPDATE commissions SET amount = 1', 'earns a tenth'],
  ['UPDATE users SET member_until = member_until + 1', "A member's last day"],
])('%s is found', async ([plant, rule]) => {
  const rolledBack = market.database.transaction(async tx => {
    await tx.run(raw(plant));
    throw new Error(JSON.stringify(await findDifferences(tx, 1)));
  });
  await expect(rolledBack).rejects.toThrow(rule);
});

test.for(['UPDATE ledger SET amount = 1', 'DELETE FROM ledger', 'TRUNCATE ledger'])(
  '%s is refused',
  statement => expect(execute(statement)).rejects.toThrow('append-only'),
);

test.for([
  ['no address', ''],
  ['a database that does not exist', unusedDatabaseUrl()],
])('%s gets one line that says what to set', async ([, url]) => {
  const {exitCode, stderr} = await reconcile(url);
  expect(exitCode).toBe(2);
  expect(stderr).toMatch(/^.*DATABASE_URL=postgres:\S+\/tanxuong npm run reconcile$/);
});

test('a database that is behind the release is told to migrate, and then reconciles', async () => {
  const DATABASE_URL = unusedDatabaseUrl();
  await createDatabase(DATABASE_URL);
  expect(await reconcile(DATABASE_URL)).toMatchObject({
    exitCode: 2,
    stderr: expect.stringMatching(/^.*npm run migrate$/),
  });
  await execa({env: {DATABASE_URL}})`npm run --silent migrate`;
  expect((await reconcile(DATABASE_URL)).exitCode).toBe(0);
});

test('with nothing set, the command is handed the address that `npm run dev` uses', async () => {
  // Stops before connecting, since that database may be a developer's own.
  const probe =
    "if (process.argv[1].endsWith('reconcile.ts')) {console.log(process.env.DATABASE_URL); process.exit()}";
  const env = {DATABASE_URL: undefined, NODE_OPTIONS: `--import="data:text/javascript,${probe}"`};
  const {stdout} = await execa({env})`npm run --silent reconcile`;
  expect(stdout).toBe('postgres://postgres:postgres@127.0.0.1:5432/tanxuong');
});
