import {databaseProblem} from '../operations/startChecks';
import {systemClock} from '../platform/clock';
import {type Database, openDatabase} from '../platform/database';
import {createLog} from '../platform/log';
import {migrate} from '../platform/migrate';
import {readSettings, stopWith} from '../platform/readSettings';
import {databaseSettings} from '../platform/settings';

/** Does a command's work on the database, or stops with a line that says why not. */
export async function withDatabase<T>(
  work: (database: Database) => Promise<T>,
  {migrateFirst = false} = {},
): Promise<T> {
  const {DATABASE_URL: url} = readSettings(databaseSettings);
  const problem = await databaseProblem(url, 0);
  if (problem) {
    stopWith([problem]);
  }
  const database = openDatabase({url, connections: 1}, systemClock, createLog());
  return Promise.resolve(migrateFirst && migrate(url))
    .then(() => work(database))
    .finally(database.close)
    .catch((error: Error) => stopWith([`The command failed: ${error.message || error.name}`]));
}
