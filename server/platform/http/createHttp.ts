import {randomUUID} from 'node:crypto';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, {type FastifyBaseLogger, type FastifyInstance, LogController} from 'fastify';
import helmet from 'helmet';
import {Refusal} from '../../../models/refusals';
import {MINUTE, SECOND} from '../../../models/time';
import {LARGEST_BODY_KB, sendFailure} from './failures';

declare module 'fastify' {
  interface FastifyRequest {
    /** The JSON as it was sent, which is what a partner signs. */
    bodyText: string;
  }
}

export interface HttpOptions {
  log: FastifyBaseLogger;
  /** The proxies whose `X-Forwarded-For` is believed, as addresses or ranges with commas between. */
  trustedProxies?: string;
  requestsPerMinute: number;
}

const secureHeaders = helmet({
  // The app's previews and shared links show our pictures from other origins.
  crossOriginResourcePolicy: {policy: 'cross-origin'},
  contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
});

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
    frameworkErrors: sendFailure,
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

  http.addHook('onRequest', (request, reply, done) =>
    secureHeaders(request.raw, reply.raw, () => done()),
  );
  // Any origin may call: a browser never attaches our tokens by itself.
  await http.register(cors, {methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200});
  await http.register(multipart, {limits: {files: 1, parts: 10}});
  await http.register(rateLimit, {global: false});
  http.addHook(
    'onRequest',
    http.rateLimit({
      max: options.requestsPerMinute,
      timeWindow: MINUTE,
      errorResponseBuilder(_, {ttl}) {
        const seconds = Math.ceil(ttl / SECOND);
        return new Refusal('too_many_requests', {values: {seconds}, retryAfterSeconds: seconds});
      },
    }),
  );

  http.setErrorHandler(sendFailure);
  http.setNotFoundHandler((request, reply) =>
    sendFailure(new Refusal('not_found'), request, reply),
  );
  return http;
}
