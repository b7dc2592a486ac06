import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';
import {SECOND} from '../../models/time';

export const PATIENCE = 10 * SECOND;

/** For every connection, so that none waits for ever on a host that has gone. */
export function connectingTo(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: PATIENCE,
    keepAlive: true,
    keepAliveInitialDelayMillis: PATIENCE,
  };
}

// A broken connection, a shutdown or start-up, no room for us, a lock that never came, or a standby.
const OUTAGE_STATES = /^(08|57P0[1235]|53|55P03|25P03|25006)/;
const NETWORK_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|EAI_AGAIN)/;
// pg gives these no code.
const LOST = /^(Connection terminated|timeout e|Query read timeout|Client .* not queryable)/;

/** Whether an error of pg's says that the database cannot serve us now, and nothing of the statement. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return error instanceof pg.DatabaseError
    ? OUTAGE_STATES.test(code)
    : NETWORK_CODES.test(code) || LOST.test(error.message);
}

/** Whether a statement outlasted its `query_timeout`. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof Error && error.message === 'Query read timeout';
}

/** A process that starts during an outage waits it out. A wrong password still stops it. */
export async function onceDatabaseAnswers<T>(log: Logger, open: () => Promise<T>): Promise<T> {
  for (;;) {
    try {
      return await open();
    } catch (err) {
      if (!isOutage(err)) {
        throw err;
      }
      log.warn({reason: String(err)}, 'Waiting for the database');
      await setTimeout(SECOND);
    }
  }
}

/** Changes the schema while no other process that is starting does. */
export async function settingUpAlone<T>(
  url: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client(connectingTo(url));
  client.on('error', () => {}); // The next statement reports it.
  try {
    await client.connect();
    await client.query(`SELECT pg_advisory_lock(hashtextextended('setting up', 0))`);
    return await work(client);
  } finally {
    await client.end();
  }
}
