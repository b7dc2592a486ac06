import {IncomingMessage, type OutgoingHttpHeaders, ServerResponse} from 'node:http';
import {Socket} from 'node:net';
import type {FastifyInstance, FastifyReply} from 'fastify';
import helmet from 'helmet';

export const REQUEST_ID_HEADER = 'x-request-id';

/** They are the same for every answer, so helmet is asked once. */
function securityHeaders(): OutgoingHttpHeaders {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    // The app's previews and shared links show our pictures from other origins.
    crossOriginResourcePolicy: {policy: 'cross-origin'},
    contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
  })(sample.req, sample, () => {});
  return sample.getHeaders();
}

const headers = securityHeaders();

/** Adds the security headers, and the id under which the request is logged. */
export function withAnswerHeaders(reply: FastifyReply): FastifyReply {
  return reply.headers(headers).header(REQUEST_ID_HEADER, reply.request.id);
}

export function addAnswerHeaders(http: FastifyInstance): void {
  http.addHook('onRequest', (_, reply, done) => {
    withAnswerHeaders(reply);
    done();
  });
  if (http.log.level === 'debug') {
    http.addHook('onResponse', ({log, method, routeOptions, ip}, reply, done) => {
      const [status, ms] = [reply.statusCode, Math.round(reply.elapsedTime)];
      log.debug({method, route: routeOptions.url, ip, status, ms}, 'A request was answered');
      done();
    });
  }
}
