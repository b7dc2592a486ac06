import {runner} from 'node-pg-migrate';
import {settingUpAlone} from './connections';
import {serverFile} from './serverFile';

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  await settingUpAlone(databaseUrl, dbClient =>
    runner({
      dbClient,
      dir: serverFile('migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    }),
  );
}
