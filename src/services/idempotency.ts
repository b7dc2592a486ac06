import {v4 as randomId, v5 as digest} from 'uuid';
import {HOUR} from '../../models/time';
import type {KeyValueStore} from '../device';
import {isRefusal, type Outcome, type Request, withHeader} from './http';

const STORAGE_KEY = 'unansweredCalls';
/** After this long, the same call is a new wish and not a retry. */
const RETRY_WINDOW = 2 * HOUR;

interface Attempt {
  key: string;
  /** Of the method, path and body. */
  fingerprint: string;
  /** The path's first part, such as `orders`. */
  area: string;
  sentAt: number;
}

/** A 401 or 429 turns a call away at the door, so it tells nothing of an earlier attempt. */
function isDefinite(outcome: Outcome): boolean {
  return !outcome.error || (outcome.error.kind === 'refused' && !isRefusal(outcome, 401, 429));
}

/**
 * Gives each change an `Idempotency-Key`, and the same key to a repeat of one that went unanswered.
 * The key is saved before the call leaves, so it outlives the app being killed.
 */
export class UnansweredCalls {
  private readonly underWay = new Set<string>();
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStore) {}

  async sendOnce(request: Request, send: (keyed: Request) => Promise<Outcome>): Promise<Outcome> {
    const attempt: Attempt = {
      key: randomId(),
      fingerprint: digest(JSON.stringify([request.method, request.url, request.data]), digest.URL),
      area: request.url.split('/')[1] ?? '',
      sentAt: Date.now(),
    };
    try {
      await this.update(saved => this.begin(attempt, saved));
      const outcome = await send(withHeader(request, 'Idempotency-Key', attempt.key));
      if (isDefinite(outcome)) {
        await this.update(saved => saved.filter(other => !this.ends(attempt, outcome, other)));
      }
      return outcome;
    } finally {
      this.underWay.delete(attempt.key);
    }
  }

  forget(): Promise<void> {
    return this.update(() => []);
  }

  private begin(attempt: Attempt, saved: Attempt[]): Attempt[] {
    const recent = saved.filter(({sentAt}) => Math.abs(attempt.sentAt - sentAt) < RETRY_WINDOW);
    const earlier = recent.find(({fingerprint}) => fingerprint === attempt.fingerprint);
    attempt.key = earlier?.key ?? attempt.key;
    this.underWay.add(attempt.key);
    return [...recent.filter(other => other !== earlier), attempt];
  }

  /** Ordering the same goods after cancelling a silently placed order must place a new one. */
  private ends(attempt: Attempt, outcome: Outcome, other: Attempt): boolean {
    const overtaken =
      !outcome.error && other.area === attempt.area && !this.underWay.has(other.key);
    return other.key === attempt.key || overtaken;
  }

  /** One at a time, so that calls made together keep each other's keys. */
  private update(change: (saved: Attempt[]) => Attempt[]): Promise<void> {
    const apply = async (): Promise<void> => {
      const saved: Attempt[] = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]');
      await this.storage.setItem(STORAGE_KEY, JSON.stringify(change(saved)));
    };
    const update = this.lastUpdate.then(apply, apply);
    this.lastUpdate = update;
    return update;
  }
}
