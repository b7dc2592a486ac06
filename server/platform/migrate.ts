import {runner} from 'node-pg-migrate';
import {serverFile} from './serverFile';

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: serverFile('migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
