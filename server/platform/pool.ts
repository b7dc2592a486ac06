import pg from 'pg';
import type {Logger} from 'pino';
import {SECOND} from '../../models/time';
import {connectingTo, isOutage, PATIENCE} from './connections';
import {GatheringSocket} from './GatheringSocket';
import {Unavailable} from './Unavailable';
import {WaitingLine} from './WaitingLine';

const SHARE_KEPT_FOR_READS = 0.2;
// So many that no connection idles, and more than sweeps alone ever leave waiting.
const ENOUGH_WAITING = 64;
// The door keeps requests far below this. It bounds work that comes another way, as from sockets.
const MOST_WAITING = 3000;
const DEAD_AFTER = 30 * SECOND;
const [READING, CHANGING, BEGINNING] = [0, 1, 2];

export interface DatabaseOptions {
  url: string;
  connections: number;
}

type Work<T> = (client: pg.PoolClient) => Promise<T>;

/** Lends connections. A wait that is hopeless and an outage both reject with `Unavailable`. */
export interface Pool {
  forStatement<T>(work: Work<T>): Promise<T>;
  /** In a lane of its own. */
  forReader<T>(work: Work<T>): Promise<T>;
  /** Transactions can wait on each other's locks, so they never get every connection. */
  forTransaction<T>(work: Work<T>): Promise<T>;
  /** Whether enough waits already that a new request had better not begin. */
  isBusy(writes: boolean): boolean;
  load(): {open: number; idle: number; waiting: number};
  /** For when their host has gone silent. The work on them fails, and new ones are opened. */
  dropConnections(): void;
  close(): Promise<void>;
}

export function openPool({url, connections}: DatabaseOptions, log: Logger): Pool {
  const sockets = new Set<GatheringSocket>();
  function openSocket(): GatheringSocket {
    const socket = new GatheringSocket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }

  const pool = new pg.Pool({
    ...connectingTo(url),
    max: connections,
    idleTimeoutMillis: 0,
    idle_in_transaction_session_timeout: 60 * SECOND,
    lock_timeout: PATIENCE,
    // Compiling a plan takes longer than any of our statements.
    options: '-c jit=off -c timezone=UTC',
    pipeline: true,
    stream: openSocket,
  });
  const reportLoss = (err: Error): void => log.warn({err}, 'A database connection was lost');
  pool.on('connect', client => client.on('error', reportLoss));
  pool.on('error', () => {}); // The connection has reported it.

  const everyone = new WaitingLine({
    name: 'a connection',
    places: connections,
    patienceMs: 2500,
    lanes: 3,
    mostWaiting: MOST_WAITING,
  });
  const transactions = new WaitingLine({
    name: 'a transaction',
    places: connections - Math.round(connections * SHARE_KEPT_FOR_READS),
    patienceMs: 5 * SECOND,
    mostWaiting: MOST_WAITING,
  });

  // A host that vanishes leaves its connections silent for many minutes, even once another has its address.
  const dropConnections = (): void => sockets.forEach(socket => socket.destroy());
  const watch = setInterval(() => {
    if (everyone.stalledMs >= DEAD_AFTER) {
      dropConnections();
    }
  }, SECOND).unref();

  function unavailable(cause: unknown): never {
    throw new Unavailable('The database did not answer.', {cause});
  }

  async function lend<T>(work: Work<T>): Promise<T> {
    const client = await pool.connect().catch(unavailable);
    let isBroken = false;
    try {
      return await work(client);
    } catch (error) {
      isBroken = isOutage(error);
      if (isBroken) {
        unavailable(error);
      }
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return {
    forStatement: work => everyone.run(() => lend(work), CHANGING),
    forReader: work => everyone.run(() => lend(work), READING),
    forTransaction: work => transactions.run(() => everyone.run(() => lend(work), BEGINNING)),
    isBusy: writes =>
      (writes
        ? everyone.waitingIn(CHANGING) + transactions.waiting
        : everyone.waitingIn(READING)) >= ENOUGH_WAITING,
    load: () => ({
      open: pool.totalCount,
      idle: pool.idleCount,
      waiting: everyone.waiting + transactions.waiting,
    }),
    dropConnections,
    close() {
      clearInterval(watch);
      return pool.end();
    },
  };
}
