import type {Movement} from '../../models/storeStatements';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';

interface Owned {
  id: string;
  ownerId: string;
}

interface Span {
  from: Date;
  until: Date;
}

/**
 * Whatever entered or left the accounts of a store's orders and its owner's payouts. What moved
 * between those accounts is left out. A payout that joined a failed one has no row any more, so
 * what was added to a payout or taken off it is read from the movement's other side.
 */
function movementsOf({id, ownerId}: Owned): Sql {
  return sql`(
    SELECT l.at, l.movement_id, l.amount, o.code AS reference, '' AS note,
      CASE l.reason WHEN 'paid' THEN 'sale' WHEN 'cash collected' THEN 'cashSale'
        WHEN 'delivered' THEN 'shipping' WHEN 'claim' THEN 'claim'
        WHEN 'refund: return' THEN 'return'
        WHEN 'refund: cancelled' THEN 'cancellation' WHEN 'cover undone' THEN 'cancellation'
        ELSE 'other' END AS kind
    -- OFFSET keeps the planner off the whole market's ledger.
    FROM orders o, LATERAL (SELECT * FROM ledger WHERE subject_id = o.id AND account = 'order' OFFSET 0) l
    WHERE o.store_id = ${id} AND l.reason <> 'earned'
    UNION ALL
    SELECT l.at, l.movement_id, -l.amount, o.code, '', 'return'
    FROM transfers p JOIN returns r ON r.charged_payout_id = p.id
    JOIN orders o ON o.id = r.order_id JOIN transfers t ON t.order_id = o.id AND t.return_id = r.id
    JOIN ledger l ON l.subject_id = t.id AND l.account = 'transfer'
    WHERE p.user_id = ${ownerId} AND p.is_payout AND l.reason = 'refund: return'
    UNION ALL
    SELECT l.at, l.movement_id, -l.amount, '', '',
      CASE l.reason WHEN 'earned' THEN 'commission' ELSE 'commissionReversed' END
    FROM commissions c JOIN ledger l ON l.subject_id = c.id
    WHERE c.referrer_id = ${ownerId} AND c.payout_id IS NOT NULL
      AND (l.account, l.reason) IN (('commission', 'earned'), ('membership', 'reversed'))
    UNION ALL
    SELECT l.at, l.movement_id, l.amount, p.memo, p.note, 'payout'
    FROM transfers p JOIN ledger l ON l.subject_id = p.id AND l.account = 'transfer'
    WHERE p.user_id = ${ownerId} AND p.is_payout AND l.reason = 'sent') movements`;
}

export function readOpening(
  db: Queries,
  store: Owned,
  {from, until}: Span,
): Promise<{balance: number; movements: number}> {
  return db.one(sql`
    SELECT coalesce(sum(amount) FILTER (WHERE at < ${from}), 0) AS balance,
      count(*) FILTER (WHERE at >= ${from}) AS movements
    FROM ${movementsOf(store)} WHERE at < ${until}`);
}

/** Oldest first, through a cursor, so that only one page is ever in memory. */
export async function* readMovements(
  tx: Transaction,
  store: Owned,
  {from, until}: Span,
): AsyncGenerator<Movement[]> {
  await tx.run(sql`
    DECLARE statement NO SCROLL CURSOR FOR
    SELECT to_char(at AT TIME ZONE 'Asia/Ho_Chi_Minh', 'DD/MM/YYYY HH24:MI') AS moment,
      kind, reference, note, amount
    FROM ${movementsOf(store)} WHERE at >= ${from} AND at < ${until} ORDER BY at, movement_id`);
  const nextPage = (): Promise<Movement[]> => tx.rows(sql`FETCH 500 FROM statement`);
  for (let page = await nextPage(); page.length > 0; page = await nextPage()) {
    yield page;
  }
}
