import type {PriceList, SavedPriceList} from '../../models/priceList';
import {type Queries, sql, type Transaction} from '../platform/database';

export function findPriceList(db: Queries): Promise<SavedPriceList | undefined> {
  return db.row(sql`SELECT list, version, saved_at FROM price_list`);
}

/** Gives nothing if the list is no longer at that version. */
export function replacePriceList(
  tx: Transaction,
  list: PriceList,
  version: number,
): Promise<SavedPriceList | undefined> {
  return tx.row(sql`
    INSERT INTO price_list AS old (version, list, saved_at) VALUES (1, ${list}, ${tx.now})
    ON CONFLICT (only_one) DO UPDATE
    SET version = old.version + 1, list = excluded.list, saved_at = excluded.saved_at
    WHERE old.version = ${version}
    RETURNING list, version, saved_at`);
}
