import {Unavailable} from './Unavailable';

const LOOK_EVERY_MS = 250;

interface LineRules {
  /** What is waited for, as a log should name it. */
  name: string;
  /** How many are served at once. */
  places: number;
  /** A line that has not moved for this long turns everyone away, until it moves again. */
  patienceMs: number;
  /** In each lane. */
  mostWaiting?: number;
  /** Lanes take turns, so that a crowd in one does not hold up the others. */
  lanes?: number;
}

interface Waiter {
  admit(): void;
  refuse(why: Unavailable): void;
}

/** Serves a few at a time, in order. A long line that moves is a burst; one that stands is a fault. */
export class WaitingLine {
  private taken = 0;
  private readonly lanes: Waiter[][];
  private turn = 0;
  // Counted in looks and not by the clock, so that a pause of this process is not taken for a stall.
  private stillForMs = 0;
  private watch?: NodeJS.Timeout;

  constructor(private readonly rules: LineRules) {
    this.lanes = Array.from({length: rules.lanes ?? 1}, () => []);
  }

  get waiting(): number {
    return this.lanes.reduce((sum, lane) => sum + lane.length, 0);
  }

  waitingIn(lane: number): number {
    return this.lanes[lane]?.length ?? 0;
  }

  /** For how long every place has been held while others wanted one. */
  get stalledMs(): number {
    return this.stillForMs;
  }

  /** Rejects with `Unavailable` if there is no place to be had. */
  async run<T>(work: () => Promise<T>, lane = 0): Promise<T> {
    if (this.taken < this.rules.places) {
      this.taken += 1;
    } else {
      await this.wait(lane);
    }
    try {
      return await work();
    } finally {
      this.handOn();
    }
  }

  private wait(lane: number): Promise<void> {
    const {name, patienceMs, mostWaiting = Infinity} = this.rules;
    if (this.stillForMs >= patienceMs || this.waitingIn(lane) >= mostWaiting) {
      throw new Unavailable(`The line for ${name} takes no more.`);
    }
    this.watch ??= setInterval(() => this.look(), LOOK_EVERY_MS).unref();
    return new Promise((admit, refuse) => {
      this.lanes[lane]?.push({admit, refuse});
    });
  }

  private handOn(): void {
    this.stillForMs = 0;
    for (let tried = 0; tried < this.lanes.length; tried++) {
      this.turn = (this.turn + 1) % this.lanes.length;
      const next = this.lanes[this.turn]?.shift();
      if (next) {
        return next.admit();
      }
    }
    this.taken -= 1;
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
      this.lanes.flatMap(lane => lane.splice(0)).forEach(waiter => waiter.refuse(why));
    }
  }
}

/** For work that takes much memory or CPU, such as drawing a picture or reading a workbook. */
export function lineForHeavyWork(name: string, places: number): WaitingLine {
  return new WaitingLine({name, places, patienceMs: 30_000, mostWaiting: 200});
}
