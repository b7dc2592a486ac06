import {groupDigits} from '../../../models/money';
import {DAY, later, MINUTE, SECOND} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {Unavailable} from '../../platform/Unavailable';
import {
  deleteImportsBefore,
  finishBatch,
  finishStep,
  lockRunningImport,
  postponeImport,
  readDueImports,
} from '../../records/imports';
import {publishDrafts} from '../../records/products';
import {indexPublished, mergeNewTerms} from '../../records/searchEntries';
import {holdStores} from '../../records/stores';
import type {Context} from '../context';
import {notify} from '../steps/announce';
import {applyBatch} from './applyBatch';

const MOST_FAILURES = 5;
// A server that is asked to stop waits for the run under way.
const LONGEST_RUN = 10 * SECOND;

/** Repeats `work` until it finds nothing to do. A `hurry` is not cut short. */
export async function keepWorking(hurry: boolean, work: () => Promise<boolean>): Promise<void> {
  const until = performance.now() + LONGEST_RUN;
  while ((await work()) && (hurry || performance.now() < until)) {}
}

/** A batch and the progress past it are saved together, so a restart repeats and loses nothing. */
async function takeStep(context: Context, tx: Transaction, id: string): Promise<boolean> {
  const running = await lockRunningImport(tx, id);
  if (!running) {
    return false;
  }
  const {status, batch, ownerId, added, updated} = running;
  if (!batch) {
    finishStep(tx, id);
    mergeNewTerms(tx);
    if (status === 'applying') {
      const values = {added: groupDigits(added), updated: groupDigits(updated)};
      await notify(context, tx, ownerId, {
        kind: 'import_done',
        values,
        link: `seller/imports/${id}`,
      });
    }
  } else if (status === 'applying') {
    finishBatch(tx, id, batch, await applyBatch(tx, running, batch.products ?? []));
  } else {
    indexPublished(tx, await publishDrafts(tx, batch.productIds));
    finishBatch(tx, id, batch, {productIds: batch.productIds, added: 0, updated: 0});
  }
  return true;
}

/** Imports take turns by the batch, so a short one does not wait for a long one. */
export function runImports(context: Context, hurry: boolean): Promise<void> {
  const {database, clock, log} = context;
  return keepWorking(hurry, async () => {
    let worked = false;
    for (const {id, storeId} of await readDueImports(database, clock.now())) {
      try {
        const stepped = await database.transaction(tx => {
          holdStores(tx, [storeId]);
          return takeStep(context, tx, id);
        });
        worked ||= stepped;
      } catch (err) {
        // An outage is not the import's fault, and must not use up its tries.
        if (err instanceof Unavailable) {
          throw err;
        }
        log.warn({err, id}, 'A batch of an import failed');
        await postponeImport(database, id, later(clock.now(), MINUTE), MOST_FAILURES);
      }
    }
    return worked;
  });
}

/** A preview goes sooner, because its counts grow stale. */
export function forgetOldImports({database, clock}: Context): Promise<void> {
  return deleteImportsBefore(database, later(clock.now(), -DAY), later(clock.now(), -30 * DAY));
}
