import {pino} from 'pino';
import {formatVnd} from '../../models/money';
import {systemClock} from '../platform/clock';
import {openDatabase} from '../platform/database';
import {databaseSettings} from '../platform/settings';
import {reconcile} from '../usecases/money/reconcile';

function giveUp(why: string): never {
  const example = 'postgres://USER:PASSWORD@HOST:5432/tanxuong';
  console.error(`${why}. Run it as: DATABASE_URL=${example} npm run reconcile`);
  process.exit(2);
}

const url =
  databaseSettings.shape.DATABASE_URL.safeParse(process.env.DATABASE_URL).data ??
  giveUp("DATABASE_URL must name the market's database");
const database = openDatabase({url, connections: 1}, systemClock, pino());
const {totals, differences} = await reconcile(database)
  .finally(database.close)
  .catch((error: Error) => giveUp(`The books could not be read (${error.message})`));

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
