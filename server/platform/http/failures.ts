import type {FastifyReply, FastifyRequest} from 'fastify';
import {Refusal} from '../../../models/refusals';
import {SECOND} from '../../../models/time';
import {Unavailable} from '../Unavailable';
import {languageOf} from './requests';

export const LARGEST_BODY_KB = 256;

const PARTNER_PAUSE_SECONDS = 5;

export const busy = new Refusal('busy', {retryAfterSeconds: 2});

function refusalFor(error: Error & {code?: string; statusCode?: number}): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof Unavailable) {
    return busy;
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large', {values: {limit: `${LARGEST_BODY_KB} KB`}});
  }
  return new Refusal((error.statusCode ?? 500) < 500 ? 'unreadable_request' : 'server_error');
}

// A line for each refusal would add to the overload.
let quietUntil = 0;

export function sendFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (refusal.code === 'server_error') {
    request.log.error({err: error, route: request.routeOptions.url}, 'A request failed');
  }
  // A client that left while it waited at the door is no sign of overload.
  if (refusal === busy && !request.socket.destroyed && performance.now() >= quietUntil) {
    quietUntil = performance.now() + SECOND;
    request.log.warn({err: error}, 'Requests are being refused with 503');
  }
  const {retryAfterSeconds = refusal.status === 503 ? PARTNER_PAUSE_SECONDS : 0} = refusal.details;
  if (retryAfterSeconds > 0) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply
    .status(refusal.status)
    .type('application/json')
    .send(refusal.bodyIn(languageOf(request)));
}
