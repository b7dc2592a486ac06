import {randomBytes} from 'node:crypto';
import {type Database, lockName, sql} from '../../server/platform/database';

const tables = [
  sql`dev.installation (secret text NOT NULL, clock_lead bigint NOT NULL DEFAULT 0)`,
  sql`dev.files (name text PRIMARY KEY, bytes bytea NOT NULL)`,
  sql`dev.seeds (name text PRIMARY KEY)`,
];

/** Makes the schema in which the stand-ins remember things, and gives its random secret. */
export function openInstallation(database: Database): Promise<{secret: string}> {
  return database.transaction(tx => {
    lockName(tx, 'dev schema');
    tx.send(sql`CREATE SCHEMA IF NOT EXISTS dev`);
    tables.forEach(table => tx.send(sql`CREATE TABLE IF NOT EXISTS ${table}`));
    tx.send(sql`
      INSERT INTO dev.installation (secret) SELECT ${randomBytes(32).toString('hex')}::text
      WHERE NOT EXISTS (SELECT FROM dev.installation)`);
    return tx.one(sql`SELECT secret FROM dev.installation`);
  });
}
