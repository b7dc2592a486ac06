import type {Logger} from 'pino';
import {isOutage} from './connections';
import {timeJob} from './jobTimes';
import {Unavailable} from './Unavailable';

export interface Sweep<Context> {
  /** `hurry` asks for work that would otherwise wait for its next try. */
  run(context: Context, hurry: boolean): Promise<void>;
  everyMs: number;
}

interface Schedule<Context> {
  /** From now on runs these of its sweeps, each at its own pace. */
  start(chosen: Sweep<Context>[]): void;
  /** Runs a sweep ahead of its time, if it has been started. */
  wake(sweep: Sweep<Context>): void;
  /** Runs every sweep now, in the order listed, and rejects if one fails. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

/** Sweeps act on what the database says is due, so any number of servers may run the same ones. */
export function createSchedule<Context extends {log: Logger}>(
  sweeps: Sweep<Context>[],
  context: Context,
): Schedule<Context> {
  const running = new Map<Sweep<Context>, Promise<void>>();
  const timers = new Map<Sweep<Context>, NodeJS.Timeout>();

  function run(sweep: Sweep<Context>, hurry: boolean): Promise<void> {
    const started = timeJob(sweep.run.name, () => sweep.run(context, hurry)).finally(() =>
      running.delete(sweep),
    );
    running.set(sweep, started);
    return started;
  }

  function wake(sweep: Sweep<Context>): void {
    if (timers.has(sweep) && !running.has(sweep)) {
      run(sweep, false).catch(err => {
        const level = err instanceof Unavailable || isOutage(err) ? 'warn' : 'error';
        context.log[level]({err, sweep: sweep.run.name}, 'A sweep failed');
      });
    }
  }

  return {
    start(chosen) {
      chosen.forEach(sweep => timers.set(sweep, setInterval(wake, sweep.everyMs, sweep)));
      chosen.forEach(wake);
    },
    wake,
    async runAll() {
      for (const sweep of sweeps) {
        // A run under way may have looked before the latest change.
        while (running.has(sweep)) {
          await Promise.allSettled([running.get(sweep)]);
        }
        await run(sweep, true);
      }
    },
    async stop() {
      timers.forEach(timer => clearInterval(timer));
      timers.clear();
      await Promise.allSettled(running.values());
    },
  };
}
