import {once} from 'node:events';
import {setTimeout as pause} from 'node:timers/promises';
import {SECOND} from '../../models/time';
import type {Server} from '../createServer';
import type {ServerSettings} from '../platform/settings';
import {mountProbes} from './probes';

const LONGEST_STOP = 25 * SECOND;

/** Ctrl-C under npm arrives twice, so a second signal must not cut the first one's work short. */
function stopSignal(): AbortSignal {
  const stopping = new AbortController();
  process.on('SIGINT', () => stopping.abort()).on('SIGTERM', () => stopping.abort());
  return stopping.signal;
}

/** Listens and works until a signal comes, then finishes what it has begun and ends the process. */
export async function runServer(server: Server, settings: ServerSettings): Promise<never> {
  const {log, database} = server.context;
  const {ROLE: role, METRICS_PORT} = settings;
  const stopping = stopSignal();
  const askedToStop = once(stopping, 'abort');
  process.on('uncaughtException', err => {
    log.fatal({err}, 'The server has crashed');
    process.exit(1);
  });

  if (METRICS_PORT !== undefined) {
    const metrics = (await import('./metrics')).createMetricsHttp(server);
    mountProbes(metrics, database, stopping);
    await metrics.listen({host: settings.METRICS_HOST, port: METRICS_PORT});
  }
  if (role !== 'worker') {
    mountProbes(server.http, database, stopping);
    // Node's default would make most of a crowd that connects at once try again a second later.
    // The kernel cuts this to its own limit.
    await server.http.listen({host: settings.HOST, port: settings.PORT, backlog: 65_535});
  }
  server.startJobs(role);
  log.info({role}, 'The server has started');

  await askedToStop;
  log.info('The server is stopping');
  await pause(settings.DRAIN_SECONDS * SECOND);
  setTimeout(() => {
    log.error('Unfinished work was cut off');
    process.exit(1);
  }, LONGEST_STOP);
  await server.close();
  log.info('The server has stopped');
  process.exit(0);
}
