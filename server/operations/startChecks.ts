import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import {SECOND} from '../../models/time';
import type {Files} from '../partners/files';
import {isOutage} from '../platform/connections';
import type {ServerSettings} from '../platform/settings';

// Each check gives a line that names the setting to mend, or nothing.
type Problem = Promise<string | undefined>;

const OLDEST_POSTGRES = 15;
const STARTING_UP = '57P03';

function reasonOf({message, code, name}: NodeJS.ErrnoException): string {
  return message || code || name;
}

async function unfitness(client: pg.Client): Problem {
  await client.connect();
  const {rows} = await client.query(`
    SELECT current_setting('server_version_num')::integer / 10000 AS version,
      current_setting('server_encoding') AS encoding,
      pg_is_in_recovery() AS standby,
      has_schema_privilege(current_schema(), 'CREATE') AS "mayCreate"`);
  const {version, encoding, standby, mayCreate} = rows[0];
  if (version < OLDEST_POSTGRES) {
    return `is version ${version}, and ${OLDEST_POSTGRES} or later is needed`;
  }
  if (encoding !== 'UTF8') {
    return `holds this database in ${encoding}, and UTF8 is needed`;
  }
  if (standby) {
    return 'is a standby, which cannot be written to';
  }
  return mayCreate ? undefined : `does not let "${client.user}" create tables: make it the owner`;
}

/** Waits that long for a database that is out of reach, but not for one that refuses us. */
export async function databaseProblem(url: string, waitSeconds: number): Problem {
  const giveUpAt = performance.now() + waitSeconds * SECOND;
  for (;;) {
    const client = new pg.Client({connectionString: url, connectionTimeoutMillis: 5 * SECOND});
    client.on('error', () => {}); // The query reports it.
    const server = `DATABASE_URL: PostgreSQL at ${client.host}:${client.port}`;
    try {
      const why = await unfitness(client);
      return why && `${server} ${why}`;
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === STARTING_UP && waitSeconds > 0) {
        return undefined; // Recovery takes as long as it takes, and the server waits it out.
      }
      if (!isOutage(error) || performance.now() >= giveUpAt) {
        const what = isOutage(error) ? 'cannot be reached' : 'cannot be used';
        return `${server} ${what} (${reasonOf(error as Error)})`;
      }
    } finally {
      void client.end();
    }
    await setTimeout(SECOND / 2);
  }
}

async function filesProblem(setting: string, files: Files): Problem {
  const name = `check-${randomUUID()}`;
  try {
    await files.put(name, Buffer.from(name));
    await files.get(name);
    await files.remove(name);
    return undefined;
  } catch (error) {
    return `${setting}: a file cannot be written, read and removed there (${reasonOf(error as Error)})`;
  }
}

async function portProblem(setting: string, host: string, port: number): Problem {
  const holder = createServer(socket => socket.destroy());
  try {
    await once(holder.listen(port, host), 'listening');
    await once(holder.close(), 'close');
    return undefined;
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    const why = code === 'EADDRINUSE' ? 'is taken' : `cannot be listened on (${code})`;
    return `${setting}: ${host}:${port} ${why}`;
  }
}

/** Tries what the settings point at, before anything is changed. */
export async function problemsAtStart(settings: ServerSettings, files: Files): Promise<string[]> {
  const {METRICS_HOST, METRICS_PORT} = settings;
  const problems = await Promise.all([
    databaseProblem(settings.DATABASE_URL, settings.DATABASE_WAIT_SECONDS),
    filesProblem(settings.S3_URL ? 'S3_URL' : 'UPLOADS_FOLDER', files),
    settings.ROLE === 'worker' ? undefined : portProblem('PORT', settings.HOST, settings.PORT),
    METRICS_PORT ? portProblem('METRICS_PORT', METRICS_HOST, METRICS_PORT) : undefined,
  ]);
  return problems.filter(problem => problem !== undefined);
}
