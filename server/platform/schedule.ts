import type {Logger} from 'pino';

export interface Sweep<Context> {
  /** `hurry` asks for work that would otherwise wait for its next try. */
  run(context: Context, hurry: boolean): Promise<void>;
  everyMs: number;
}

export interface Schedule<Context> {
  start(): void;
  /** Runs a sweep ahead of its time, once the schedule has started. */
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
  let timers: NodeJS.Timeout[] = [];

  function run(sweep: Sweep<Context>, hurry: boolean): Promise<void> {
    const started = sweep.run(context, hurry).finally(() => running.delete(sweep));
    running.set(sweep, started);
    return started;
  }

  function wake(sweep: Sweep<Context>): void {
    if (timers.length > 0 && !running.has(sweep)) {
      run(sweep, false).catch(err =>
        context.log.error({err, sweep: sweep.run.name}, 'A sweep failed'),
      );
    }
  }

  return {
    start() {
      timers = sweeps.map(sweep => setInterval(wake, sweep.everyMs, sweep));
      sweeps.forEach(wake);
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
      timers.splice(0).forEach(clearInterval);
      await Promise.allSettled(running.values());
    },
  };
}
