import {readSheet} from 'read-excel-file/node';
import {expect} from 'vitest';
import {myStatementLinkRoute, myStatementMonthsRoute} from '../../models/storeStatements';
import {sql} from '../../server/platform/database';
import type {Market} from './market';
import type {Seller} from './people';

/** In English, as another library reads it. Its movements must lead from opening to closing. */
export async function statementOf(seller: Seller, month: string) {
  const {url} = await seller.call(myStatementLinkRoute, {month}, {language: 'en'});
  const rows = await readSheet(Buffer.from(await (await fetch(url)).arrayBuffer()));
  const [, title, first, ...rest] = rows;
  const end = rest.findIndex(([, entry]) => /^(Closing balance|Balance so far)/.test(entry));
  const signed = ([, entry, reference, plus, minus]) => [entry, reference, plus ?? -minus];
  const [opening, closing] = [first[5], rest[end][5]];

  let balance = opening;
  for (const row of rest.slice(0, end)) {
    balance += signed(row)[2];
    expect(row[5]).toBe(balance);
  }
  expect(closing).toBe(balance);
  const totals = rest.filter(([label]) => label === 'Total').map(signed);
  expect(totals.reduce((sum, total) => sum + total[2], opening)).toBe(closing);
  return {title, opening, closing, movements: rest.slice(0, end).map(signed), rows};
}

/** Each month opens where the last closed, and the latest closes on what the ledger's accounts hold. */
export async function expectStatementsToAgree({database}: Market, seller: Seller) {
  const {months} = await seller.call(myStatementMonthsRoute);
  let balance = 0;
  for (const month of months.toReversed()) {
    const {opening, closing} = await statementOf(seller, month);
    expect(opening, `the opening of ${month}`).toBe(balance);
    balance = closing;
  }
  const {held} = await database.one(sql`
    SELECT coalesce(sum(amount), 0) AS held FROM ledger
    WHERE (account, subject_id) IN (
      SELECT 'order', id FROM orders WHERE store_id = ${seller.store.id}
      UNION SELECT 'transfer', id FROM transfers WHERE user_id = ${seller.id} AND is_payout)`);
  expect(balance, 'the last closing balance').toBe(held);
}
