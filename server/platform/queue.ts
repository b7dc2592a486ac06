import PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import {MINUTE, SECOND} from '../../models/time';
import {connectingTo, onceDatabaseAnswers, settingUpAlone} from './connections';
import type {Transaction} from './database';
import {timeJob} from './jobTimes';

const AT_ONCE = 8;
// A process that is asked to stop waits for the run under way.
const LONGEST_RUN = 10 * SECOND;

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
  /** Works a while, or until none is ready. `hurry` takes all, and once those awaiting their next try. */
  work<Kind extends keyof Jobs & string>(
    kind: Kind,
    handle: (data: Jobs[Kind], isLastTry: boolean) => Promise<void>,
    hurry: boolean,
  ): Promise<void>;
  /** How many of each kind wait for their first or next try. */
  sizes(): Promise<{kind: string; size: number}[]>;
  onAdded(listener: (kind: keyof Jobs) => void): void;
  close(): Promise<void>;
}

async function startBoss(url: string, kinds: string[], log: Logger): Promise<PgBoss> {
  // pg-boss hands these on to its pool.
  const connection = {...connectingTo(url), query_timeout: MINUTE} as PgBoss.DatabaseOptions;
  const boss = new PgBoss({...connection, max: 1, schedule: false, maintenanceIntervalSeconds: 10});
  boss.on('error', err => log.warn({err}, 'The job queue reported a fault'));
  await boss.start();
  try {
    for (const kind of kinds) {
      await boss.createQueue(kind);
    }
  } catch (error) {
    await boss.stop();
    throw error;
  }
  return boss;
}

export async function openQueue<Jobs extends Record<keyof Jobs, object>>(
  url: string,
  kinds: string[],
  log: Logger,
): Promise<Queue<Jobs>> {
  // Two processes that create a queue together can deadlock.
  const boss = await onceDatabaseAnswers(log, () =>
    settingUpAlone(url, () => startBoss(url, kinds, log)),
  );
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
          await timeJob(kind, () => handle(job.data, job.retryCount >= job.retryLimit));
          await boss.deleteJob(kind, job.id);
          return true;
        } catch (err) {
          log.warn({err, kind}, 'A job failed');
          await boss.fail(kind, job.id);
          return false;
        }
      };
      const until = hurry ? Infinity : performance.now() + LONGEST_RUN;
      for (let ignoreStartAfter = hurry; performance.now() < until;) {
        const options = {batchSize: AT_ONCE, includeMetadata: true, ignoreStartAfter} as const;
        const jobs = await boss.fetch<Jobs[typeof kind]>(kind, options);
        if (jobs.length === 0) {
          return;
        }
        const succeeded = await Promise.all(jobs.map(run));
        ignoreStartAfter &&= !succeeded.includes(false);
      }
    },
    sizes: () =>
      Promise.all(kinds.map(async kind => ({kind, size: await boss.getQueueSize(kind)}))),
    onAdded: listener => (added = listener),
    close: () => boss.stop(),
  };
}
