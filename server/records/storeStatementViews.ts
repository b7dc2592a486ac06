import {type Movement, spanOfMonth} from '../../models/storeStatements';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';

/** A trigger on the ledger writes them, as the view `statement_movements` says. */
function entriesOf(ownerId: string, month: string): Sql {
  const {from, until} = spanOfMonth(month);
  return sql`statement_entries WHERE owner_id = ${ownerId} AND at >= ${from} AND at < ${until}`;
}

export function readOpening(
  db: Queries,
  ownerId: string,
  month: string,
): Promise<{balance: number; movements: number}> {
  return db.one(sql`
    SELECT coalesce(sum(amount), 0) AS balance,
      (SELECT count(*) FROM ${entriesOf(ownerId, month)}) AS movements
    FROM (TABLE tallies UNION ALL TABLE tally_changes) t
    WHERE subject_id = ${ownerId} AND kind = 'stated' AND part < ${month}`);
}

/** Oldest first, through a cursor, so that only one page is ever in memory. */
export async function* readMovements(
  tx: Transaction,
  ownerId: string,
  month: string,
): AsyncGenerator<Movement[]> {
  await tx.run(sql`
    DECLARE statement NO SCROLL CURSOR FOR
    SELECT to_char(at AT TIME ZONE 'Asia/Ho_Chi_Minh', 'DD/MM/YYYY HH24:MI') AS moment,
      kind, reference, note, amount
    FROM ${entriesOf(ownerId, month)} ORDER BY at, movement_id`);
  const nextPage = (): Promise<Movement[]> => tx.rows(sql`FETCH 500 FROM statement`);
  for (let page = await nextPage(); page.length > 0; page = await nextPage()) {
    yield page;
  }
}
