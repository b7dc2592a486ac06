import {readdir} from 'node:fs/promises';
import {runner} from 'node-pg-migrate';
import {createDatabase, withConnection} from '../../dev/server/postgres';
import {migrate} from '../../server/platform/migrate';
import {serverFile} from '../../server/platform/serverFile';
import {unusedDatabaseUrl} from './databases';

const dir = serverFile('migrations');

/** Of those tables that a migration does not fill itself. */
const COLUMNS = `
  SELECT table_name AS name, string_agg(quote_ident(column_name), ',') AS columns
  FROM information_schema.columns JOIN pg_tables ON tablename = table_name AND schemaname = 'public'
  WHERE table_schema = 'public' AND is_generated = 'NEVER'
    AND table_name NOT IN ('tallies', 'tally_changes')
    AND query_to_xml(format('SELECT 1 FROM %I LIMIT 1', table_name), false, true, '')::text = ''
  GROUP BY 1`;

export function rowsAt(url: string, query: string) {
  return withConnection(url, async db => (await db.query(query)).rows);
}

/**
 * Stores what a database holds as the release with that last migration would have, and upgrades it.
 * Gives the address of the result.
 */
export async function upgradedCopyOf(sourceUrl: string, lastMigration: number) {
  const url = unusedDatabaseUrl();
  await createDatabase(url);
  await withConnection(url, async db => {
    const count = (await readdir(dir)).filter(file => parseInt(file, 10) <= lastMigration).length;
    await runner({
      dbClient: db,
      dir,
      count,
      migrationsTable: 'migrations',
      direction: 'up',
      log() {},
    });
    const {rows: tables} = await db.query(COLUMNS);
    const [held] = await rowsAt(
      sourceUrl,
      `SELECT ${tables.map(({name}) => `(SELECT json_agg(t)::text FROM ${name} t) AS ${name}`)}`,
    );
    const turnTriggers = (to: string) =>
      db.query(tables.map(({name}) => `ALTER TABLE ${name} ${to} TRIGGER USER`).join(';'));
    const inserts = tables.map(
      ({name, columns}, at) => `copy${at} AS (
        INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
        SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $${at + 1}))`,
    );
    await turnTriggers('DISABLE');
    // One statement, so that foreign keys are checked once every row is in.
    await db.query(
      `WITH ${inserts} SELECT`,
      tables.map(({name}) => held[name]),
    );
    await turnTriggers('ENABLE');
    await db.query('INSERT INTO tallies TABLE recounted_tallies');
  });
  await migrate(url);
  return url;
}
