import {type Database, sql} from '../../platform/database';
import {type Difference, findDifferences, readAccountTotals} from '../../records/reconciliation';

const MOST_SHOWN_PER_RULE = 20;

interface Reconciliation {
  totals: {account: string; total: number}[];
  differences: Difference[];
}

/** Reads one snapshot, so it holds while the market is trading. */
export function reconcile(database: Database): Promise<Reconciliation> {
  return database.transaction(async tx => {
    await tx.run(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    await tx.run(sql`SET LOCAL work_mem = '64MB'`);
    return {
      totals: await readAccountTotals(tx),
      differences: await findDifferences(tx, MOST_SHOWN_PER_RULE),
    };
  });
}
