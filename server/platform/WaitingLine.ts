import {Unavailable} from './Unavailable';

const LOOK_EVERY_MS = 250;

export interface LineRules {
  /** What is waited for, as a log should name it. */
  name: string;
  /** How many are served at once. */
  places: number;
  /** A line that has not moved for this long turns everyone away, until it moves again. */
  patienceMs: number;
  mostWaiting?: number;
}

interface Waiter {
  since: number;
  admit(): void;
  refuse(why: Unavailable): void;
}

/** Serves a few at a time, in order. A long line that moves is a burst; one that stands is a fault. */
export class WaitingLine {
  private taken = 0;
  private readonly waiters: Waiter[] = [];
  // Counted in looks and not by the clock, so that a pause of this process is not taken for a stall.
  private stillForMs = 0;
  private watch?: NodeJS.Timeout;

  constructor(private readonly rules: LineRules) {}

  get waiting(): number {
    return this.waiters.length;
  }

  get longestWaitMs(): number {
    const [first] = this.waiters;
    return first ? performance.now() - first.since : 0;
  }

  /** For how long every place has been held while others wanted one. */
  get stalledMs(): number {
    return this.stillForMs;
  }

  /** Rejects with `Unavailable` if there is no place to be had. `ahead` passes those who wait. */
  async run<T>(work: () => Promise<T>, ahead = false): Promise<T> {
    if (this.taken < this.rules.places) {
      this.taken += 1;
    } else {
      await this.wait(ahead);
    }
    try {
      return await work();
    } finally {
      this.handOn();
    }
  }

  private wait(ahead: boolean): Promise<void> {
    const {name, patienceMs, mostWaiting = Infinity} = this.rules;
    if (this.stillForMs >= patienceMs || this.waiting >= mostWaiting) {
      throw new Unavailable(`The line for ${name} takes no more.`);
    }
    this.watch ??= setInterval(() => this.look(), LOOK_EVERY_MS).unref();
    return new Promise((admit, refuse) => {
      const since = (ahead ? this.waiters[0]?.since : undefined) ?? performance.now();
      this.waiters[ahead ? 'unshift' : 'push']({since, admit, refuse});
    });
  }

  private handOn(): void {
    this.stillForMs = 0;
    const next = this.waiters.shift();
    if (next) {
      next.admit();
    } else {
      this.taken -= 1;
    }
  }

  private look(): void {
    if (this.waiting === 0 && this.stillForMs === 0) {
      clearInterval(this.watch);
      this.watch = undefined;
      return;
    }
    this.stillForMs += LOOK_EVERY_MS;
    if (this.stillForMs >= this.rules.patienceMs) {
      const why = new Unavailable(`The line for ${this.rules.name} has stopped moving.`);
      this.waiters.splice(0).forEach(waiter => waiter.refuse(why));
    }
  }
}
