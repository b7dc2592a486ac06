import Fastify, {type FastifyInstance} from 'fastify';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import {SECOND} from '../../models/time';
import type {Server} from '../createServer';
import {onJobEnded} from '../platform/jobTimes';

const buckets = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

function timeRequests(http: FastifyInstance, registers: Registry[]): void {
  const requests = new Histogram({
    name: 'tanxuong_request_seconds',
    help: 'Time taken to answer, by the pattern of the route',
    labelNames: ['method', 'route', 'status'],
    buckets,
    registers,
  });
  http.addHook('onResponse', ({method, routeOptions}, reply, done) => {
    // Never the address itself, which would leak tokens and make a series for each request.
    const labels = {method, route: routeOptions.url ?? 'none', status: reply.statusCode};
    requests.observe(labels, reply.elapsedTime / SECOND);
    done();
  });
}

function timeJobs(registers: Registry[]): void {
  const jobs = new Histogram({
    name: 'tanxuong_job_seconds',
    help: 'Time taken by each run of a sweep or queued job',
    labelNames: ['job_name', 'outcome'],
    buckets,
    registers,
  });
  onJobEnded(({job, outcome, seconds}) => jobs.observe({job_name: job, outcome}, seconds));
}

/** These cost nothing until they are asked for. */
function gaugesOf({http, context: {database, queue}}: Server): Gauge[] {
  return [
    new Gauge({
      name: 'tanxuong_database_connections',
      help: 'Connections that are open and idle, and statements waiting for one',
      labelNames: ['state'],
      registers: [],
      collect() {
        Object.entries(database.load()).forEach(([state, count]) => this.set({state}, count));
      },
    }),
    new Gauge({
      name: 'tanxuong_waiting_requests',
      help: 'Requests that wait to be let in',
      labelNames: ['kind'],
      registers: [],
      collect() {
        Object.entries(http.door.waiting).forEach(([kind, count]) => this.set({kind}, count));
      },
    }),
    new Gauge({
      name: 'tanxuong_queued_jobs',
      help: 'Jobs waiting for their first or next try, in the whole market',
      labelNames: ['kind'],
      registers: [],
      async collect() {
        // The other figures matter most while the database is away.
        const sizes = await queue.sizes().catch(() => []);
        this.reset();
        sizes.forEach(({kind, size}) => this.set({kind}, size));
      },
    }),
    new Gauge({
      name: 'tanxuong_sockets',
      help: 'Open WebSockets',
      registers: [],
      collect() {
        this.set(http.websocketServer.clients.size);
      },
    }),
  ];
}

/** A listener of its own for `/metrics`, so that no proxy of the API can expose it. */
export function createMetricsHttp(server: Server): FastifyInstance {
  const register = new Registry();
  collectDefaultMetrics({register});
  timeRequests(server.http, [register]);
  timeJobs([register]);
  gaugesOf(server).forEach(gauge => register.registerMetric(gauge));

  return Fastify({forceCloseConnections: true}).get('/metrics', (_, reply) => {
    reply.type(register.contentType);
    return register.metrics();
  });
}
