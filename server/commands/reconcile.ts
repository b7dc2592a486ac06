import {pino} from 'pino';
import {formatVnd} from '../../models/money';
import {systemClock} from '../platform/clock';
import {openDatabase} from '../platform/database';
import {databaseSettings, readSettings} from '../platform/settings';
import {reconcile} from '../usecases/money/reconcile';

const {DATABASE_URL: url} = readSettings(databaseSettings);
const database = openDatabase({url, connections: 1}, systemClock, pino());
const {totals, differences} = await reconcile(database).finally(database.close);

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
