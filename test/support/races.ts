import {expect} from 'vitest';
import {withConnection} from '../../dev/server/postgres';
import type {Reply} from './Client';
import type {Market} from './market';

export function times<T>(count: number, make: (at: number) => Promise<T>) {
  return Promise.all(Array.from({length: count}, (_, at) => make(at)));
}

/** How many replies were `ok`, and how many had each refusal's code. */
export function tally(replies: Reply[]) {
  const counts: Record<string, number> = {};
  for (const {status, body} of replies) {
    const outcome = status < 300 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/**
 * Forces calls to overlap. Writes to `table` are held back while the calls start one by one, each
 * once the one before it waits on a lock. Then all are let go together.
 */
export function collide<T>(market: Market, table: string, calls: (() => Promise<T>)[]) {
  return withConnection(market.databaseUrl, async gate => {
    const countWaiting = async () => {
      await gate.query('SELECT pg_stat_clear_snapshot()');
      const {rowCount} = await gate.query(`
        SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
      return rowCount;
    };
    await gate.query(`BEGIN; LOCK TABLE ${table} IN EXCLUSIVE MODE`);
    const started: Promise<T>[] = [];
    for (const call of calls) {
      started.push(call());
      await expect.poll(countWaiting, {interval: 5}).toBeGreaterThanOrEqual(started.length);
    }
    await gate.query('COMMIT');
    return Promise.all(started);
  });
}
