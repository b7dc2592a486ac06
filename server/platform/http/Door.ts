import {SECOND} from '../../../models/time';
import {PATIENCE} from '../connections';
import {Unavailable} from '../Unavailable';

// More than the largest crowd that we promise to serve, so that a burst waits its turn.
const LONGEST_LINE = 3000;
// Enough to keep the server busy, and soon served.
const SHORT_LINE = 100;
// Those who were refused come back within this time.
const CALM_AFTER = 3 * SECOND;
const LET_IN_TOGETHER = 32;
const MOST_ACCEPTED_FIRST = 512;
const LOOK_AGAIN_MS = 2;

export const overloaded = new Unavailable('The server is overloaded.');

export type Kind = 'read' | 'change' | 'webhook';

interface Waiter {
  since: number;
  request: {destroyed: boolean};
  proceed(why?: Unavailable): void;
}

interface Line {
  waiters: Waiter[];
  /** How many more may go in before the event loop turns. */
  allowance: number;
  overflowedAt: number;
}

const newLine = (): Line => ({waiters: [], allowance: LET_IN_TOGETHER, overflowedAt: -Infinity});

/**
 * Where requests wait, before any work is spent on them. It lets in a few for each turn of the event
 * loop, and none while the database has enough to do. So turns stay short, and a backlog forms here,
 * where it can be refused, rather than in the kernel or halfway through a request. It does not count
 * who is inside, so one that waits for a partner or a slow sender keeps nobody out.
 */
export class Door {
  // In the order that they are let in.
  private readonly lines = {webhook: newLine(), read: newLine(), change: newLine()};
  private turnEnds?: NodeJS.Immediate;
  private nextLook?: NodeJS.Timeout;
  private accepted = 0;
  private isAccepting = false;

  constructor(private readonly isDatabaseBusy: (writes: boolean) => boolean) {}

  get waiting(): Record<Kind, number> {
    const {read, change, webhook} = this.lines;
    return {
      read: read.waiters.length,
      change: change.waiters.length,
      webhook: webhook.waiters.length,
    };
  }

  /** A line that has overflowed holds more than a burst, so it is kept short until that is over. */
  refuses(kind: Kind): boolean {
    const line = this.lines[kind];
    if (line.waiters.length < SHORT_LINE) {
      return false;
    }
    const now = performance.now();
    if (line.waiters.length < LONGEST_LINE && now - line.overflowedAt >= CALM_AFTER) {
      return false;
    }
    line.overflowedAt = now;
    return true;
  }

  /** `proceed` gets an error if the client has left by then, so that no work is done for it. */
  enter(kind: Kind, request: Waiter['request'], proceed: Waiter['proceed']): void {
    const line = this.lines[kind];
    this.awaitEndOfTurn();
    if (line.waiters.length === 0 && this.takePlace(kind)) {
      proceed();
    } else {
      line.waiters.push({since: performance.now(), request, proceed});
    }
  }

  /** Node accepts one connection a turn, so a crowd of them needs many turns with nothing else to do. */
  noteConnection(): void {
    this.accepted += 1;
    this.isAccepting = true;
    this.awaitEndOfTurn();
  }

  private takePlace(kind: Kind): boolean {
    const line = this.lines[kind];
    if (line.allowance === 0 || this.isDatabaseBusy(kind !== 'read')) {
      return false;
    }
    line.allowance -= 1;
    return true;
  }

  private awaitEndOfTurn(): void {
    this.turnEnds ??= setImmediate(() => this.endTurn());
  }

  private endTurn(): void {
    this.turnEnds = undefined;
    const moreMayFollow = this.isAccepting && this.accepted < MOST_ACCEPTED_FIRST;
    this.isAccepting = false;
    if (moreMayFollow) {
      return this.awaitEndOfTurn();
    }
    this.accepted = 0;
    for (const kind of Object.keys(this.lines) as Kind[]) {
      this.advance(kind);
    }
  }

  private advance(kind: Kind): void {
    const line = this.lines[kind];
    line.allowance = LET_IN_TOGETHER;
    for (let first = line.waiters[0]; first; first = line.waiters[0]) {
      const hasLeft = first.request.destroyed;
      if (!hasLeft && !this.takePlace(kind)) {
        break;
      }
      // Where work is slow, a line outlasts its clients' patience long before it is full.
      if (hasLeft && performance.now() - first.since >= PATIENCE) {
        line.overflowedAt = performance.now();
      }
      line.waiters.shift();
      first.proceed(hasLeft ? overloaded : undefined);
    }
    if (line.allowance < LET_IN_TOGETHER) {
      this.awaitEndOfTurn();
    } else if (line.waiters.length > 0) {
      this.nextLook ??= setTimeout(() => {
        this.nextLook = undefined;
        this.awaitEndOfTurn();
      }, LOOK_AGAIN_MS);
    }
  }
}
