import {readdir} from 'node:fs/promises';
import {parse} from 'node:path';
import type pg from 'pg';
import {countProcesses} from './broadcast';
import {settingUpAlone} from './connections';
import {serverFile} from './serverFile';

const dir = serverFile('migrations');

async function readApplied(client: pg.Client): Promise<string[]> {
  if ((await client.query(`SELECT WHERE to_regclass('migrations') IS NULL`)).rowCount) {
    return [];
  }
  const {rows} = await client.query<{name: string}>('SELECT name FROM migrations');
  return rows.map(({name}) => name);
}

/**
 * Brings the schema up to date. Servers that start together take turns. A release fails requests on
 * any schema but its own, so two are never let share a database.
 */
export async function migrate(databaseUrl: string): Promise<void> {
  const known = (await readdir(dir)).map(file => parse(file).name);
  await settingUpAlone(databaseUrl, async dbClient => {
    const applied = await readApplied(dbClient);
    const unknown = applied.find(name => !known.includes(name));
    if (unknown) {
      throw new Error(
        `A later release has upgraded this database (${unknown}). Run that release, or restore a backup.`,
      );
    }
    if (applied.length === known.length) {
      return; // The library would stay in memory for nothing.
    }
    const running = await countProcesses(dbClient);
    if (running > 0) {
      throw new Error(
        `This release must upgrade the database. Stop every server and worker (${running} running) first.`,
      );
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
