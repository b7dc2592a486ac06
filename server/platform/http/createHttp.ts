import {randomUUID} from 'node:crypto';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  LogController,
} from 'fastify';
import {Refusal} from '../../../models/refusals';
import {SOCKET_PATH} from '../../../models/socket';
import {MINUTE} from '../../../models/time';
import type {Peers} from '../broadcast';
import {clientOf} from './clientOf';
import {addAnswerHeaders, REQUEST_ID_HEADER, withAnswerHeaders} from './answerHeaders';
import {Door, type Kind, overloaded} from './Door';
import {closeConnectionsOnceIdle} from './draining';
import {LARGEST_BODY_KB, sendFailure} from './failures';
import {limitRequests} from './requestLimit';

declare module 'fastify' {
  interface FastifyInstance {
    door: Door;
  }
  interface FastifyRequest {
    /** The JSON as it was sent, which is what a partner signs. */
    bodyText: string;
  }
  interface FastifyContextConfig {
    /** A health check, which is answered however busy the server is. */
    isProbe?: boolean;
  }
}

interface HttpOptions {
  log: FastifyBaseLogger;
  /** The proxies whose `X-Forwarded-For` is believed, as addresses or ranges with commas between. */
  trustedProxies?: string;
  requestsPerMinute: number;
  peers: Peers;
  isDatabaseBusy(writes: boolean): boolean;
}

// One partner's address reports on every payment or parcel of the market.
const WEBHOOKS_PER_REQUEST = 20;

function kindOf({url, method}: FastifyRequest): Kind {
  if (method === 'GET' || method === 'HEAD') {
    return 'read';
  }
  return url.startsWith('/webhooks/') ? 'webhook' : 'change';
}

function noSchemas(): never {
  throw new Error('Routes take their schemas from their contracts.');
}

export async function createHttp(options: HttpOptions): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: options.log,
    // Addresses hold tokens and signatures, so only failures are logged, by their route.
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    trustProxy: options.trustedProxies,
    bodyLimit: LARGEST_BODY_KB * 1024,
    // Pages of text pasted into a search get the route's own refusal, where Node would send a bare 431.
    http: {maxHeaderSize: 64 * 1024},
    requestTimeout: 2 * MINUTE,
    // While it stops, it answers what still comes and then closes the connection.
    return503OnClosing: false,
    // Contracts validate with zod, so Fastify need not load its own compilers.
    schemaController: {compilersFactory: {buildValidator: noSchemas, buildSerializer: noSchemas}},
    frameworkErrors: (error, request, reply) =>
      sendFailure(error, request, withAnswerHeaders(reply)),
  });

  // Clients send the JSON media type even when a POST has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.decorateRequest('bodyText', '');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => {
      request.bodyText = text;
      return text === '' ? done(null) : parseJson(request, text, done);
    },
  );

  addAnswerHeaders(http);
  closeConnectionsOnceIdle(http);
  // Any origin may call: a browser never attaches our tokens by itself.
  await http.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [REQUEST_ID_HEADER, 'retry-after'],
    maxAge: 7200,
  });
  await http.register(multipart, {limits: {files: 1, parts: 10}});

  const {requestsPerMinute, peers} = options;
  const countRequest = limitRequests(requestsPerMinute, peers, 'requests');
  const countWebhook = limitRequests(requestsPerMinute * WEBHOOKS_PER_REQUEST, peers, 'webhooks');
  const door = new Door(options.isDatabaseBusy);
  http.decorate('door', door);
  http.server.on('connection', () => door.noteConnection());
  http.addHook('onRequest', (request, _, done) => {
    if (request.url.startsWith('/health/') && request.routeOptions.config.isProbe) {
      return done();
    }
    const kind = kindOf(request);
    // Sockets have their own line, so a crowd that reconnects takes no place from readers.
    const isSocket =
      request.url.startsWith(SOCKET_PATH) && request.routeOptions.url === SOCKET_PATH;
    if (!isSocket && door.refuses(kind)) {
      return done(overloaded);
    }
    const count = kind === 'webhook' ? countWebhook : countRequest;
    const seconds = count(clientOf(request.ip));
    if (seconds > 0) {
      return done(
        new Refusal('too_many_requests', {values: {seconds}, retryAfterSeconds: seconds}),
      );
    }
    return isSocket ? done() : door.enter(kind, request.raw, done);
  });

  http.setErrorHandler(sendFailure);
  http.setNotFoundHandler((request, reply) =>
    sendFailure(new Refusal('not_found'), request, reply),
  );
  return http;
}
