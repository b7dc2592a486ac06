import {resolve} from 'node:path';
import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {defaultLanguage} from '../models/language';
import {SECOND} from '../models/time';
import {workers} from './jobs/queued';
import {sweeps} from './jobs/sweeps';
import {openBroadcast} from './platform/broadcast';
import {onceDatabaseAnswers} from './platform/connections';
import {type DatabaseOptions, openDatabase} from './platform/database';
import {createHttp} from './platform/http/createHttp';
import {migrate} from './platform/migrate';
import {openQueue} from './platform/queue';
import {createSchedule} from './platform/schedule';
import {DEFAULT_REQUESTS_PER_MINUTE} from './platform/settings';
import type {Role} from './platform/settings';
import {signWith} from './platform/signing';
import {createTokens} from './platform/tokens';
import {endpoints} from './routes';
import {openRooms} from './routes/liveFrames';
import {mountSocket} from './routes/socket';
import type {ClientLimits, Context, Jobs, Surroundings} from './usecases/context';
import {keepProductTexts} from './usecases/steps/productTexts';

interface ServerOptions extends Surroundings {
  database: DatabaseOptions;
  /** Signs tokens, sign-in codes and private links. */
  secret: string;
  limits?: Partial<ClientLimits>;
  trustedProxies?: string;
  /** The built operator console, served under `/console/`. */
  consoleFolder?: string;
}

export interface Server {
  /** Not yet listening. */
  http: FastifyInstance;
  context: Context;
  /** A `server` looks after its own sockets, and leaves the rest to workers. */
  startJobs(role?: Role): void;
  /** Does now all the background work that is due. */
  runDueJobs(): Promise<void>;
  close(): Promise<void>;
}

const defaultLimits: ClientLimits = {
  requestsPerMinute: DEFAULT_REQUESTS_PER_MINUTE,
  codesPerHour: 30,
  reportsPerHour: 20,
  messagesPerMinute: 20,
};

export async function createServer({
  database: databaseOptions,
  secret,
  limits: chosenLimits,
  trustedProxies,
  consoleFolder,
  ...surroundings
}: ServerOptions): Promise<Server> {
  const {clock, log} = surroundings;
  const limits = {...defaultLimits, ...chosenLimits};
  await onceDatabaseAnswers(log, () => migrate(databaseOptions.url));
  const database = openDatabase(databaseOptions, clock, log);
  const sign = signWith(secret);
  const context: Context = {
    ...surroundings,
    database,
    transaction: database.transaction,
    language: defaultLanguage,
    limits,
    sign,
    tokens: createTokens(sign, clock),
    productTexts: keepProductTexts(),
    queue: await openQueue<Jobs>(databaseOptions.url, Object.keys(workers), log),
    broadcast: await openBroadcast(databaseOptions.url, log),
  };
  database.onLostEffects(context.broadcast.reportGap);
  context.broadcast.onSilence(database.dropConnections);

  const http = await createHttp({
    log,
    trustedProxies,
    requestsPerMinute: limits.requestsPerMinute,
    peers: context.broadcast.peers,
    isDatabaseBusy: database.isBusy,
  });
  const rooms = openRooms(context);
  const closeExpiredSockets = await mountSocket(http, context, rooms);
  endpoints.forEach(endpoint => endpoint.mount(http, context));
  if (consoleFolder) {
    const root = resolve(consoleFolder);
    await http.register(staticFiles, {root, prefix: '/console', redirect: true});
  }

  const expireSockets = {run: closeExpiredSockets, everyMs: SECOND};
  const refreshRooms = {run: rooms.refresh, everyMs: SECOND};
  const all = [expireSockets, ...sweeps, refreshRooms, ...Object.values(workers)];
  const schedule = createSchedule(all, context);
  context.queue.onAdded(kind => schedule.wake(workers[kind]));

  return {
    http,
    context,
    startJobs: role => schedule.start(role === 'server' ? [expireSockets, refreshRooms] : all),
    runDueJobs: schedule.runAll,
    async close() {
      await Promise.all([http.close(), schedule.stop(), rooms.close()]);
      // Work whose client has left can still commit, and has news for the other servers.
      await Promise.all([database.close(), context.queue.close()]);
      await context.broadcast.close();
    },
  };
}
