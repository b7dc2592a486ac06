import PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import type {Transaction} from './database';

const AT_ONCE = 8;

// The waits double from 2 s, so the last try comes after some days.
const patience = {retryLimit: 18, retryDelay: 2, retryBackoff: true, expireInSeconds: 60};

/** `Jobs` gives the data of each kind of job. */
export interface Queue<Jobs> {
  /** Written with its cause, so a crash loses both or neither. A job may run more than once. */
  add<Kind extends keyof Jobs & string>(
    tx: Transaction,
    kind: Kind,
    data: Jobs[Kind],
  ): Promise<void>;
  /** Works until none is ready. `hurry` also takes, once, those waiting for their next try. */
  work<Kind extends keyof Jobs & string>(
    kind: Kind,
    handle: (data: Jobs[Kind], isLastTry: boolean) => Promise<void>,
    hurry: boolean,
  ): Promise<void>;
  onAdded(listener: (kind: keyof Jobs) => void): void;
  close(): Promise<void>;
}

export async function openQueue<Jobs extends Record<keyof Jobs, object>>(
  url: string,
  kinds: string[],
  log: Logger,
): Promise<Queue<Jobs>> {
  const boss = new PgBoss({
    connectionString: url,
    max: 1,
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  boss.on('error', err => log.warn({err}, 'The job queue reported a fault'));
  await boss.start();
  for (const kind of kinds) {
    await boss.createQueue(kind);
  }
  let added: (kind: keyof Jobs) => void = () => {};

  return {
    async add(tx, kind, data) {
      const db: PgBoss.Db = {
        executeSql: async (text, values) => ({rows: await tx.rows({text, values})}),
      };
      await boss.insert([{name: kind, data, ...patience}], {db});
      tx.afterCommit(() => added(kind));
    },
    async work(kind, handle, hurry) {
      const run = async (job: PgBoss.JobWithMetadata<Jobs[typeof kind]>): Promise<boolean> => {
        try {
          await handle(job.data, job.retryCount >= job.retryLimit);
          await boss.deleteJob(kind, job.id);
          return true;
        } catch (err) {
          log.warn({err, kind}, 'A job failed');
          await boss.fail(kind, job.id);
          return false;
        }
      };
      for (let ignoreStartAfter = hurry; ;) {
        const options = {batchSize: AT_ONCE, includeMetadata: true, ignoreStartAfter} as const;
        const jobs = await boss.fetch<Jobs[typeof kind]>(kind, options);
        if (jobs.length === 0) {
          return;
        }
        const succeeded = await Promise.all(jobs.map(run));
        ignoreStartAfter &&= !succeeded.includes(false);
      }
    },
    onAdded: listener => (added = listener),
    close: () => boss.stop(),
  };
}
