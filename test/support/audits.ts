import {expect} from 'vitest';
import {type Database, join, raw, sql} from '../../server/platform/database';
import {reconcile} from '../../server/usecases/money/reconcile';

interface Books {
  database: Database;
}

/** A digest of every row of every table. */
async function fingerprint({database}: Books) {
  const tables = await database.rows<{name: string}>(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname IN ('public', 'dev')`);
  const digests = tables.map(
    ({name}) => sql`
      SELECT ${name}::text AS name, sum(hashtextextended(t::text, 0))::text FROM ${raw(name)} t`,
  );
  return database.rows(sql`${join(digests, ' UNION ALL ')} ORDER BY name`);
}

export async function changingNothing<T>(market: Books, act: () => Promise<T>) {
  const before = await fingerprint(market);
  const result = await act();
  expect(await fingerprint(market), 'the database').toEqual(before);
  return result;
}

/** Variants whose stock is not the sum of their ledger, or whose ledger disagrees with orders. */
export function unbalancedStock({database}: Books) {
  return database.rows(sql`
    SELECT l.variant_id FROM stock_levels l LEFT JOIN stock_ledger m USING (variant_id)
    GROUP BY l.variant_id
    HAVING l.available <> coalesce(sum(m.change), 0)
      OR l.sold <> -coalesce(sum(m.change) FILTER (WHERE m.order_id IS NOT NULL), 0)`);
}

export async function expectBooksToAgree({database}: Books) {
  expect((await reconcile(database)).differences, 'differences in the books').toEqual([]);
}
