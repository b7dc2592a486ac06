import {readdir} from 'node:fs/promises';
import {parse} from 'node:path';
import type pg from 'pg';
import {settingUpAlone} from './connections';
import {serverFile} from './serverFile';

const dir = serverFile('migrations');

async function isUpToDate(client: pg.Client): Promise<boolean> {
  if ((await client.query(`SELECT WHERE to_regclass('migrations') IS NULL`)).rowCount) {
    return false;
  }
  const {rows} = await client.query<{name: string}>('SELECT name FROM migrations');
  const applied = rows.map(({name}) => name).sort();
  return (
    (await readdir(dir))
      .map(file => parse(file).name)
      .sort()
      .join() === applied.join()
  );
}

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  await settingUpAlone(databaseUrl, async dbClient => {
    if (await isUpToDate(dbClient)) {
      return; // The library would stay in memory for nothing.
    }
    const {runner} = await import('node-pg-migrate');
    await runner({
      dbClient,
      dir,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  });
}
