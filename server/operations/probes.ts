import type {FastifyInstance} from 'fastify';
import {type Queries, sql} from '../platform/database';

/** For a supervisor, which restarts what is not alive, and a balancer, which skips what is not ready. */
export function mountProbes(http: FastifyInstance, db: Queries, stopping: AbortSignal): void {
  async function readiness(): Promise<string> {
    if (stopping.aborted) {
      return 'stopping';
    }
    return db.run(sql`SELECT`).then(
      () => 'ready',
      () => 'no_database',
    );
  }

  const options = {config: {isProbe: true}};
  http.get('/health/live', options, (_, reply) =>
    reply.header('cache-control', 'no-store').send({status: 'alive'}),
  );
  http.get('/health/ready', options, async (_, reply) => {
    const status = await readiness();
    reply.header('cache-control', 'no-store').status(status === 'ready' ? 200 : 503);
    return {status};
  });
}
