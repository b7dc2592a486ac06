import {setImmediate} from 'node:timers/promises';
import {NIL} from 'uuid';
import {DAY, HOUR, later} from '../../../models/time';
import type {Queries} from '../../platform/database';
import {deleteViewsBefore} from '../../records/histories';
import {
  claimRebuild,
  deleteNeighboursBefore,
  type NeighboursRow,
  readAttributes,
  readHistories,
  saveNeighbours,
} from '../../records/neighbours';
import type {Context} from '../context';
import {Evidence} from './model';

const REBUILD_EVERY = HOUR;
const VIEWS_KEPT_FOR = 90 * DAY;
const BATCH = 50;

/** `numbers` gives the model's own number for each item that is on sale and in some history. */
async function gatherEvidence(
  db: Queries,
): Promise<{evidence: Evidence; numbers: Map<number, number>}> {
  const evidence = new Evidence();
  const numbers = new Map<number, number>();
  for (let after: string | undefined = NIL; after;) {
    const users = await readHistories(db, after, BATCH);
    const unmet = users.flatMap(({items}) => items).filter(item => !numbers.has(item));
    for (const {item, attributes} of await readAttributes(db, unmet)) {
      numbers.set(item, evidence.addItem(attributes));
    }
    users.forEach(({items}) => evidence.addHistory(items.flatMap(item => numbers.get(item) ?? [])));
    after = users[BATCH - 1]?.id;
  }
  return {evidence, numbers};
}

/** It holds no lock and gives way after each product. Until a row is replaced, the old one serves. */
export async function rebuildModel({
  database,
  clock,
}: Pick<Context, 'database' | 'clock'>): Promise<void> {
  const now = clock.now();
  if (!(await claimRebuild(database, now, later(now, -REBUILD_EVERY)))) {
    return;
  }
  await deleteViewsBefore(database, later(now, -VIEWS_KEPT_FOR));
  const {evidence, numbers} = await gatherEvidence(database);
  const model = evidence.weigh();
  const itemsByNumber = [...numbers.keys()];

  const rows: NeighboursRow[] = [];
  for (const [item, number] of numbers) {
    const {items, weights} = model.neighboursOf(number);
    rows.push({
      item,
      items: items.map(neighbour => itemsByNumber[neighbour] ?? 0),
      weights,
    });
    await (rows.length < BATCH ? setImmediate() : saveNeighbours(database, rows.splice(0), now));
  }
  await saveNeighbours(database, rows, now);
  await deleteNeighboursBefore(database, now);
}
