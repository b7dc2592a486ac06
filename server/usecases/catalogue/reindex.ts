import {NIL} from 'uuid';
import type {Database} from '../../platform/database';
import {lockTitles, rewriteTerms} from '../../records/searchEntries';

const BATCH = 500;

/** Reads every title again, a batch at a time, so it is safe beside running servers. */
export async function reindex(database: Database): Promise<{read: number; changed: number}> {
  const counts = {read: 0, changed: 0};
  for (let next: string | undefined = NIL; next;) {
    const after: string = next;
    const {products, changed} = await database.transaction(async tx => {
      const locked = await lockTitles(tx, after, BATCH);
      return {products: locked, changed: await rewriteTerms(tx, locked)};
    });
    counts.read += products.length;
    counts.changed += changed;
    next = products[BATCH - 1]?.id;
  }
  return counts;
}
