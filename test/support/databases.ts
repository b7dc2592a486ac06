import {randomBytes} from 'node:crypto';
import {inject} from 'vitest';
import {createDatabase, databaseUrlFromEnvironment} from '../../dev/server/postgres';

/** The address of a database that does not exist yet. If it is made, the run's end drops it. */
export function unusedDatabaseUrl() {
  const name = `${inject('templateDatabase')}_${randomBytes(5).toString('hex')}`;
  return databaseUrlFromEnvironment(name);
}

export async function migratedDatabaseUrl() {
  const url = unusedDatabaseUrl();
  await createDatabase(url, inject('templateDatabase'));
  return url;
}
