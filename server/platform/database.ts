import pg from 'pg';
import type {Logger} from 'pino';
import sql, {type Sql} from 'sql-template-tag';
import type {Clock} from './clock';
import {isOutage} from './connections';
import {gatherStatements} from './lookUps';
import {type DatabaseOptions, openPool, type Pool} from './pool';
import {type Outcome, runStatement, type Statement} from './preparedQuery';
import {type Queries, queriesOn} from './queries';

export {empty, join, raw, type Sql} from 'sql-template-tag';
export {type DatabaseOptions, type Queries, sql};

const DEADLOCK = '40P01';
const MOST_TRIES = 3;

export interface Transaction extends Queries {
  /** One instant for everything that the transaction does. */
  readonly now: Date;
  /** Sends a statement without waiting for it. It runs in turn, and its failure fails the whole. */
  send(statement: Sql): void;
  afterCommit(effect: () => void): void;
}

/** `work` runs again after a deadlock, so it must act only through `tx`. */
export type Transact = <T>(work: (tx: Transaction) => Promise<T>) => Promise<T>;

interface Statements extends Queries {
  /** For reads by key. Those of requests that arrive together share a round trip. */
  lookUps: Queries;
}

export interface Database
  extends Statements, Pick<Pool, 'isBusy' | 'load' | 'dropConnections' | 'close'> {
  transaction: Transact;
  /** The same, for a request that only reads. They do not wait behind a crowd of buyers. */
  forReaders: Statements;
  /** Called when a commit got no answer, so that it may have happened without its `afterCommit`s. */
  onLostEffects(listener: () => void): void;
}

function statementsOver(lend: Pool['forStatement']): Statements {
  return {
    ...queriesOn(statement => lend(client => runStatement(client, statement))),
    lookUps: queriesOn(gatherStatements(lend)),
  };
}

async function runTransaction<T>(
  client: pg.PoolClient,
  now: Date,
  work: (tx: Transaction) => Promise<T>,
  reportLostEffects: () => void,
): Promise<{result: T; effects: (() => void)[]}> {
  const effects: (() => void)[] = [];
  // One that succeeds is let go with its rows, so reading through a cursor holds only one page.
  const unconfirmed = new Set<Promise<Outcome>>();
  let [open, failed] = [true, false];

  const execute = (statement: Statement): Promise<Outcome> => {
    if (!open) {
      throw new Error('A statement was sent after its transaction ended.');
    }
    const running = runStatement(client, statement);
    unconfirmed.add(running);
    running.then(
      () => unconfirmed.delete(running),
      () => {}, // Reported when the transaction ends.
    );
    return running;
  };
  // Rejects with the first statement that failed, which is the cause of any later failure.
  const end = async (ending: Sql): Promise<void> => {
    const ended = execute(ending);
    open = false;
    await ended.catch(error => {
      if (!failed && effects.length > 0 && isOutage(error)) {
        reportLostEffects();
      }
    });
    await Promise.all(unconfirmed);
  };

  execute(sql`BEGIN`);
  const result = await work({
    ...queriesOn(execute),
    now,
    // After a failure elsewhere in the work, its other branches may still be running.
    send: statement => failed || execute(statement),
    afterCommit: effect => effects.push(effect),
  }).catch(async (error: unknown) => {
    failed = true;
    await end(sql`ROLLBACK`);
    throw error;
  });
  await end(sql`COMMIT`);
  return {result, effects};
}

export function openDatabase(options: DatabaseOptions, clock: Clock, log: Logger): Database {
  const {forStatement, forReader, forTransaction, ...pool} = openPool(options, log);
  let reportLostEffects = (): void => {};

  async function transact<T>(work: (tx: Transaction) => Promise<T>, tries: number): Promise<T> {
    try {
      const {result, effects} = await forTransaction(client =>
        runTransaction(client, clock.now(), async tx => work(tx), reportLostEffects),
      );
      effects.forEach(effect => effect());
      return result;
    } catch (err) {
      if (tries === 1 || !(err instanceof pg.DatabaseError && err.code === DEADLOCK)) {
        throw err;
      }
      log.warn({err}, 'A transaction met a deadlock and is run again');
      return transact(work, tries - 1);
    }
  }

  return {
    ...statementsOver(forStatement),
    forReaders: statementsOver(forReader),
    transaction: work => transact(work, MOST_TRIES),
    onLostEffects: listener => (reportLostEffects = listener),
    ...pool,
  };
}

/** Queues transactions that name the same thing, where there is no row to lock yet. */
export function lockName(tx: Transaction, name: string): void {
  tx.send(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Lets many transactions hold a name together, while `lockName` waits its turn for them all. */
export function shareName(tx: Transaction, name: string): void {
  tx.send(sql`SELECT pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`);
}
