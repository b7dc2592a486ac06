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

// One for each partner, so that one that hangs holds a bounded number of our sockets.
const lines = new Map<string, WaitingLine>();

function lineTo(url: string): WaitingLine {
  const line =
    lines.get(url) ?? new WaitingLine({name: 'a partner', places: 128, patienceMs: TIME_OUT});
  lines.set(url, line);
  return line;
}

/** Rejects unless the partner answers 200 in time, with a body of the expected shape. */
export async function callPartner<Answer extends z.ZodType>(
  {url, secret, clock, timeoutMs = TIME_OUT}: PartnerLink,
  operation: string,
  payload: object,
  answer: Answer,
): Promise<z.output<Answer>> {
  // `AbortSignal.timeout` would keep each call's timer for the whole time, however soon it ends.
  const deadline = new AbortController();
  const {signal} = deadline;
  const timer = setTimeout(
    () => deadline.abort(new Error(`The partner did not answer ${operation} in time.`)),
    timeoutMs,
  );
  try {
    return await lineTo(url).run(async () => {
      signal.throwIfAborted();
      const body = JSON.stringify(payload);
      const headers = signedHeaders(secret, clock.now(), {operation, body});
      const response = await post(`${url}/${operation}`, {headers, body, signal});
      if (response.statusCode !== 200) {
        await response.body.dump();
        throw new Error(`The partner answered ${operation} with status ${response.statusCode}.`);
      }
      return answer.parse(await response.body.json());
    });
  } finally {
    clearTimeout(timer);
  }
}
