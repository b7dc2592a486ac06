import {pino} from 'pino';
import {formatVnd} from '../../models/money';
import {systemClock} from '../platform/clock';
import {openDatabase} from '../platform/database';
import {databaseSettings} from '../platform/settings';
import {reconcile} from '../usecases/money/reconcile';

const SET_ADDRESS =
  'Run it as: DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/tanxuong npm run reconcile';
const MIGRATE = "If this is the market's database, it is behind this release: run npm run migrate";
/** PostgreSQL's codes for an unknown table, column and function. */
const NOT_IN_SCHEMA = new Set<unknown>(['42P01', '42703', '42883']);

function giveUp(why: string, remedy = SET_ADDRESS): never {
  console.error(`${why}. ${remedy}`);
  process.exit(2);
}

const url =
  databaseSettings.shape.DATABASE_URL.safeParse(process.env.DATABASE_URL).data ??
  giveUp("DATABASE_URL must name the market's database");
const database = openDatabase({url, connections: 1}, systemClock, pino());
const {totals, differences} = await reconcile(database)
  .finally(database.close)
  .catch(({message, code}: NodeJS.ErrnoException) =>
    giveUp(
      `The books could not be read (${message})`,
      NOT_IN_SCHEMA.has(code) ? MIGRATE : SET_ADDRESS,
    ),
  );

for (const {account, total} of totals) {
  console.log(`${account.padEnd(10)} ${formatVnd(total).padStart(24)}`);
}
for (const {rule, subject, expected, actual} of differences) {
  console.error(`${rule}: ${subject} should be ${expected} and is ${actual}`);
}
console.log(
  differences.length === 0 ? 'Money and stock agree with the ledgers.' : 'The books differ.',
);
process.exitCode = differences.length === 0 ? 0 : 1;
