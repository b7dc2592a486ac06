import {type Queries, raw, sql, type Transaction} from '../../platform/database';
import {accountHoldings} from './account';
import {communityHoldings} from './community';
import {contentHoldings} from './content';
import {historyHoldings} from './history';
import {type Holding, withOwnRows} from './holding';
import {importHoldings} from './imports';
import {liveHoldings} from './lives';
import {moneyHoldings} from './money';
import {supportHoldings} from './support';
import {tradeHoldings} from './trade';
import {workbenchHoldings} from './workbench';

/** In the order of erasure. The account is last, because the rest is found through it. */
export const holdings: Holding[] = [
  ...tradeHoldings,
  ...workbenchHoldings,
  ...moneyHoldings,
  ...supportHoldings,
  ...liveHoldings,
  ...historyHoldings,
  ...contentHoldings,
  ...importHoldings,
  ...communityHoldings,
  ...accountHoldings,
];

type Rows = Record<string, unknown>[];

/** Each part by its name, with the account first. */
export async function readPersonalData(db: Queries, userId: string): Promise<Record<string, Rows>> {
  const parts: Record<string, Rows> = {};
  for (const {table, where, exported} of holdings.toReversed()) {
    if ('as' in exported) {
      const rows = await db.rows<{fields: Rows[number]}>(sql`
        ${withOwnRows(userId)}
        SELECT to_jsonb(held) - ${exported.without ?? []}::text[] AS fields
        FROM ${raw(table)} held WHERE ${where}`);
      parts[exported.as] = rows.map(({fields}) => fields);
    }
  }
  return parts;
}

export function erasePersonalData(tx: Transaction, userId: string): void {
  for (const {table, where, erased} of holdings) {
    if (erased === 'rows') {
      tx.send(sql`${withOwnRows(userId)} DELETE FROM ${raw(table)} WHERE ${where}`);
    } else if ('set' in erased) {
      tx.send(sql`${withOwnRows(userId)} UPDATE ${raw(table)} SET ${erased.set} WHERE ${where}`);
    }
  }
}
