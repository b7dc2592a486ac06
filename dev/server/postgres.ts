import {readFileSync} from 'node:fs';
import {userInfo} from 'node:os';
import {parseEnv} from 'node:util';
import pg from 'pg';
import {SECOND} from '../../models/time';
import {SetupProblem} from './SetupProblem';

const DEFAULT_NAME = 'tanxuong';
const {DATABASE_URL: DEFAULT_URL = ''}: {DATABASE_URL?: string} = parseEnv(
  readFileSync(new URL('../database.env', import.meta.url), 'utf8'),
);
const SETTING = `DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/${DEFAULT_NAME}`;

const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';

/** `DATABASE_URL`, with what it leaves out filled in. `name` picks another database on its server. */
export function databaseUrlFromEnvironment(name?: string): string {
  const given = process.env.DATABASE_URL || DEFAULT_URL;
  if (!/^postgres(ql)?:\/\//.test(given) || !URL.canParse(given)) {
    throw new SetupProblem(`DATABASE_URL is not a PostgreSQL address. Set ${SETTING}`);
  }
  const url = new URL(given);
  url.pathname = `/${name ?? (url.pathname.slice(1) || DEFAULT_NAME)}`;
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url.href;
}

function codeOf(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

function explain(error: Error, {host, port, user}: pg.Client): SetupProblem {
  const server = `PostgreSQL at ${host}:${port}`;
  if (codeOf(error)?.startsWith('28') || /password/i.test(error.message)) {
    return new SetupProblem(`${server} refuses the user "${user}" or its password. Set ${SETTING}`);
  }
  return new SetupProblem(
    codeOf(error)
      ? `${server} refuses the connection (${error.message}). Set ${SETTING}`
      : `${server} cannot be reached. Start it, or set ${SETTING}`,
  );
}

export async function withConnection<T>(
  connectionString: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({connectionString, connectionTimeoutMillis: 10 * SECOND});
  await client.connect().catch((error: Error) => {
    throw codeOf(error) === NO_SUCH_DATABASE ? error : explain(error, client);
  });
  return work(client).finally(() => client.end());
}

/** Works on a database from outside it. */
async function administer(
  databaseUrl: string,
  work: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURI(url.pathname.slice(1));
  url.pathname = '/postgres';
  await withConnection(url.href, client => work(client, name));
}

export function createDatabase(url: string, template = 'template0'): Promise<void> {
  const quoted = pg.escapeIdentifier;
  return administer(url, (client, name) =>
    client
      .query(`CREATE DATABASE ${quoted(name)} ENCODING 'UTF8' TEMPLATE ${quoted(template)}`)
      .catch((error: unknown) => {
        throw codeOf(error) === NOT_ALLOWED
          ? new SetupProblem(
              `The PostgreSQL user "${client.user}" may not create databases. ` +
                `Run ALTER ROLE "${client.user}" CREATEDB, or set ${SETTING}`,
            )
          : error;
      }),
  );
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, async (client, name) => {
    const drop = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`;
    // Only a superuser may force out an autovacuum worker, but a plain drop asks it to leave.
    await client.query(`${drop} WITH (FORCE)`).catch(async (error: unknown) => {
      if (codeOf(error) !== NOT_ALLOWED) {
        throw error;
      }
      await client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
      await client.query(drop);
    });
  });
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return withConnection(url, async () => {}).catch((error: unknown) =>
    codeOf(error) === NO_SUCH_DATABASE ? createDatabase(url) : Promise.reject(error),
  );
}
