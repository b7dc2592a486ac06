import {NIL} from 'uuid';
import {TERMS_EDITION} from '../../language/titleTerms';
import type {Database, Transaction} from '../../platform/database';
import {lockTitles, rewriteTerms} from '../../records/searchEntries';
import {claimUnreadTitles, markTitlesRead} from '../../records/titlesRead';
import type {Context} from '../context';

// Small, since requests wait while a batch is read, and a shutdown while a sweep runs.
const BATCH = 100;
const BATCHES_PER_SWEEP = 20;

interface Counts {
  read: number;
  changed: number;
}

async function rereadBatch(tx: Transaction, after: string): Promise<Counts & {next?: string}> {
  const products = await lockTitles(tx, after, BATCH);
  const changed = await rewriteTerms(tx, products);
  return {read: products.length, changed, next: products[BATCH - 1]?.id};
}

/** Reads every title again, a batch at a time, so it is safe beside running servers. */
export async function reindex(database: Database): Promise<Counts> {
  const counts = {read: 0, changed: 0};
  for (let next: string | undefined = NIL; next;) {
    const after: string = next;
    const batch = await database.transaction(tx => rereadBatch(tx, after));
    counts.read += batch.read;
    counts.changed += batch.changed;
    next = batch.next;
  }
  return counts;
}

/** After an upgrade that reads titles differently, goes on from where any server last stopped. */
export async function rereadTitles({database}: Pick<Context, 'database'>): Promise<void> {
  for (let done = 0, hasMore = true; hasMore && done < BATCHES_PER_SWEEP; done++) {
    hasMore = await database.transaction(async tx => {
      const after = await claimUnreadTitles(tx, TERMS_EDITION);
      if (!after) {
        return false;
      }
      const {next} = await rereadBatch(tx, after);
      markTitlesRead(tx, TERMS_EDITION, next);
      return next !== undefined;
    });
  }
}
