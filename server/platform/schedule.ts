import type {Logger} from 'pino';

export interface Sweep<Context> {
  run(context: Context): Promise<void>;
  everyMs: number;
}

export interface Schedule {
  start(): void;
  /** Runs every sweep now, in the order listed, and rejects if one fails. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

/** Sweeps act on what the database says is due, so any number of servers may run the same ones. */
export function createSchedule<Context extends {log: Logger}>(
  sweeps: Sweep<Context>[],
  context: Context,
): Schedule {
  const running = new Map<Sweep<Context>, Promise<void>>();
  let timers: NodeJS.Timeout[] = [];

  function run(sweep: Sweep<Context>): Promise<void> {
    const started = running.get(sweep) ?? sweep.run(context).finally(() => running.delete(sweep));
    running.set(sweep, started);
    return started;
  }

  function runAndReport(sweep: Sweep<Context>): void {
    if (!running.has(sweep)) {
      run(sweep).catch(err => context.log.error({err, sweep: sweep.run.name}, 'A sweep failed'));
    }
  }

  return {
    start() {
      sweeps.forEach(runAndReport);
      timers = sweeps.map(sweep => setInterval(runAndReport, sweep.everyMs, sweep));
    },
    async runAll() {
      for (const sweep of sweeps) {
        // A run under way may have looked before the latest change.
        await Promise.allSettled([running.get(sweep)]);
        await run(sweep);
      }
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.allSettled(running.values());
    },
  };
}
