import Fastify, {type FastifyInstance} from 'fastify';
import {isSignedAndFresh, type PartnerLink} from '../../server/partners/signedHttp';
import type {Clock} from '../../server/platform/clock';
import type {Queries} from '../../server/platform/database';

export interface PartnerSetup {
  secret: string;
  clock: Clock;
  /** Where it remembers things, so that they outlast a restart. */
  database: Queries;
  serverUrl: string;
  isDown(): boolean;
}

export interface RunningPartner {
  /** What the production client needs to reach it. */
  link: PartnerLink;
  /** By operation: what a test does once the work is done, while the server still waits. */
  beforeAnswering: Map<string, () => unknown>;
  close(): Promise<void>;
}

/** Each takes a call's JSON and gives its answer. */
type Operations = Record<string, (payload: unknown) => Promise<object> | object>;

function serveOperations(
  http: FastifyInstance,
  setup: PartnerSetup,
  operations: Operations,
  beforeAnswering: RunningPartner['beforeAnswering'],
): void {
  // The signature covers the body as it was sent.
  http.addContentTypeParser('application/json', {parseAs: 'string'}, (_, text, done) =>
    done(null, text),
  );
  for (const [operation, answer] of Object.entries(operations)) {
    http.post<{Body: string}>(`/${operation}`, async ({body, headers}, reply) => {
      if (!isSignedAndFresh(setup.secret, setup.clock.now(), {operation, body}, headers)) {
        return reply.status(401).send();
      }
      if (setup.isDown()) {
        return reply.status(503).send();
      }
      const answered = await answer(JSON.parse(body));
      await beforeAnswering.get(operation)?.();
      return answered;
    });
  }
}

/** The partner's side of the signed contract, on a free loopback port. */
export async function startPartner(
  setup: PartnerSetup,
  operations: Operations,
): Promise<RunningPartner> {
  const http = Fastify({forceCloseConnections: true});
  const beforeAnswering: RunningPartner['beforeAnswering'] = new Map();
  serveOperations(http, setup, operations, beforeAnswering);
  const url = await http.listen({host: '127.0.0.1', port: 0});
  return {
    link: {url, secret: setup.secret, clock: setup.clock},
    beforeAnswering,
    close: () => http.close(),
  };
}
