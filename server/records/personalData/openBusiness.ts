import {returnStages} from '../../../models/returnFlow';
import type {Obstacle, ObstacleKind} from '../../../models/security';
import {join, type Queries, type Sql, sql} from '../../platform/database';
import {forEachValue} from '../../platform/eachValue';
import {me, mine, withOwnRows} from './holding';

const sides = {buying: sql`buyer_id = ${me}`, selling: sql`store_id = (TABLE my_store)`};
const eitherSide = sql`(${sides.buying} OR ${sides.selling})`;
const underWay = (side: Sql): Sql =>
  forEachValue(
    ['pending', 'confirmed', 'shipped'],
    sql`SELECT NULL AS ending FROM orders WHERE ${side} AND status = wanted`,
  );
const unsent = sql`transfers WHERE ${mine} AND status <> 'paid'`;
const windowEnd = sql`window_end(delivered_at, longest_return_days)`;
const openStages = returnStages.filter(stage => stage !== 'refunded' && stage !== 'closed');

/** Each gives a row for every open thing: when it ends by itself, or null. */
function openThings(now: Date): Record<ObstacleKind, Sql> {
  return {
    orders: underWay(sides.buying),
    sales: underWay(sides.selling),
    payments: sql`
      SELECT CASE WHEN expires_at > ${now} THEN expires_at END FROM payments
      WHERE ${sides.buying} AND status <> 'paid'
        AND CASE WHEN check_at IS NULL THEN expires_at ELSE 'infinity' END > ${now}`,
    returnWindows: sql`
      SELECT ${windowEnd} FROM orders
      WHERE ${eitherSide} AND delivered_at IS NOT NULL AND ${windowEnd} >= ${now}
        AND refunded_vnd < subtotal`,
    returns: forEachValue(
      openStages,
      sql`SELECT NULL AS ending FROM returns WHERE ${eitherSide} AND stage = wanted`,
    ),
    refunds: sql`SELECT NULL FROM ${unsent} AND NOT is_payout`,
    payouts: sql`
      SELECT NULL FROM ${unsent} AND is_payout AND amount > 0
      UNION ALL SELECT NULL FROM orders o WHERE store_id = (TABLE my_store) AND payout_id IS NULL
        AND payment_status = 'paid' AND status <> 'cancelled'
        AND (SELECT sum(amount) FROM ledger WHERE subject_id = o.id AND account = 'order') > 0`,
    debts: sql`SELECT NULL FROM ${unsent} AND amount < 0`,
    commissions: sql`
      SELECT NULL FROM commissions
      WHERE referrer_id = ${me} AND payout_id IS NULL AND reversed_at IS NULL`,
    // The market has fewer open cases than a large store has orders. One with no order is a receipt's.
    cases: sql`
      SELECT NULL FROM cases c WHERE closed_at IS NULL AND CASE
        WHEN order_id IS NOT NULL THEN (SELECT ${eitherSide} FROM orders WHERE id = c.order_id)
        ELSE (SELECT ${mine} FROM memberships WHERE receipt_id = c.subject_id) OR (
          SELECT ${sides.buying} FROM checkouts
          WHERE id = (SELECT checkout_id FROM receipts WHERE id = c.subject_id)) END`,
    operator: sql`SELECT NULL FROM users WHERE id = ${me} AND 'operator' = ANY (roles)`,
  };
}

/** One statement, so that money which moves from one kind to the next is seen in one of them. */
export async function readObstacles(db: Queries, now: Date, userId: string): Promise<Obstacle[]> {
  const counts = Object.entries(openThings(now)).map(
    ([kind, things]) => sql`
      SELECT ${kind}::text AS kind, count(*), max(ending::timestamptz) AS until
      FROM (${things}) things (ending)`,
  );
  const rows = await db.rows<Obstacle>(sql`${withOwnRows(userId)} ${join(counts, ' UNION ALL ')}`);
  return rows.filter(({count}) => count > 0);
}
