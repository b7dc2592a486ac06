import {createHmac} from 'node:crypto';
import type {IncomingHttpHeaders} from 'node:http';
import type {z} from 'zod';
import {MINUTE, SECOND} from '../../models/time';
import type {Clock} from '../platform/clock';
import {sameSecretText} from '../platform/signing';
import {WaitingLine} from '../platform/WaitingLine';
import {httpPoster} from './httpClient';

const LARGEST_CLOCK_GAP = 5 * MINUTE;
const TIME_OUT = 5 * SECOND;
// With the call itself, that is as long as the app waits.
const TIME_OUTS_IN_LINE = 2;

export interface PartnerLink {
  url: string;
  secret: string;
  clock: Clock;
  timeoutMs?: number;
}

/** What is signed. The operation is, so that a call cannot be replayed as another. */
interface SignedMessage {
  /** The last part of the path: `quote`, `carrier`. */
  operation: string;
  body: string;
}

function signatureOf(secret: string, timestamp: string, {operation, body}: SignedMessage): string {
  return createHmac('sha256', secret).update(`${timestamp}.${operation}.${body}`).digest('hex');
}

export function signedHeaders(
  secret: string,
  now: Date,
  message: SignedMessage,
): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / SECOND));
  return {
    'content-type': 'application/json',
    'x-timestamp': timestamp,
    'x-signature': signatureOf(secret, timestamp, message),
  };
}

export function isSignedAndFresh(
  secret: string,
  now: Date,
  message: SignedMessage,
  headers: IncomingHttpHeaders,
): boolean {
  const timestamp = String(headers['x-timestamp']);
  return (
    Math.abs(now.getTime() - Number(timestamp) * SECOND) <= LARGEST_CLOCK_GAP &&
    sameSecretText(signatureOf(secret, timestamp, message), String(headers['x-signature']))
  );
}

const post = httpPoster({connectTimeout: TIME_OUT});

interface Traffic {
  line: WaitingLine;
  answeredAt: number;
}

// A line for each partner, so that one that hangs holds a bounded number of our sockets.
const traffic = new Map<string, Traffic>();

function trafficTo(url: string): Traffic {
  const known = traffic.get(url) ?? {
    line: new WaitingLine({name: 'a partner', places: 128, patienceMs: TIME_OUT}),
    answeredAt: 0,
  };
  traffic.set(url, known);
  return known;
}

/** Rejects unless the partner answers 200 in time, with a body of the expected shape. */
export function callPartner<Answer extends z.ZodType>(
  {url, secret, clock, timeoutMs = TIME_OUT}: PartnerLink,
  operation: string,
  payload: object,
  answer: Answer,
): Promise<z.output<Answer>> {
  const partner = trafficTo(url);
  const askedAt = performance.now();
  const tooLate = (): Error => new Error(`The partner did not answer ${operation} in time.`);

  return partner.line.run(async () => {
    // A wait behind calls that were answered is our crowd's doing, and leaves the partner its time.
    const now = performance.now();
    const msLeft = Math.max(askedAt, partner.answeredAt) + timeoutMs - now;
    if (msLeft <= 0 || now - askedAt > timeoutMs * TIME_OUTS_IN_LINE) {
      throw tooLate();
    }
    // `AbortSignal.timeout` would keep each call's timer for the whole time, however soon it ends.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(tooLate()), Math.ceil(msLeft));
    try {
      const body = JSON.stringify(payload);
      const headers = signedHeaders(secret, clock.now(), {operation, body});
      const response = await post(`${url}/${operation}`, {headers, body, signal: deadline.signal});
      if (response.statusCode !== 200) {
        await response.body.dump();
        throw new Error(`The partner answered ${operation} with status ${response.statusCode}.`);
      }
      const answered = answer.parse(await response.body.json());
      partner.answeredAt = performance.now();
      return answered;
    } finally {
      clearTimeout(timer);
    }
  });
}
