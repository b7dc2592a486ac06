import {raw, type Sql, sql, type Transaction} from '../../platform/database';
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

const ROWS_AT_ONCE = 1000;

export type PersonalRow = Record<string, unknown>;

async function* batchesOf(tx: Transaction, query: Sql): AsyncGenerator<PersonalRow[]> {
  tx.send(sql`DECLARE part NO SCROLL CURSOR FOR ${query}`);
  for (let more = true; more;) {
    const rows = await tx.rows<{fields: PersonalRow}>(
      sql`FETCH ${raw(`${ROWS_AT_ONCE}`)} FROM part`,
    );
    more = rows.length === ROWS_AT_ONCE;
    yield rows.map(({fields}) => fields);
  }
  tx.send(sql`CLOSE part`);
}

/** Each part by its name, with the account first. Read one to its end before the next. */
export function readPersonalData(
  tx: Transaction,
  userId: string,
): {name: string; batches: AsyncIterable<PersonalRow[]>}[] {
  tx.send(sql`SET LOCAL cursor_tuple_fraction = 1`);
  return holdings.toReversed().flatMap(({table, where, exported}) => {
    if (!('as' in exported)) {
      return [];
    }
    const query = sql`
      ${withOwnRows(userId)}
      SELECT to_jsonb(held) - ${exported.without ?? []}::text[] AS fields
      FROM ${raw(table)} held WHERE ${where}`;
    return {name: exported.as, batches: batchesOf(tx, query)};
  });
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
