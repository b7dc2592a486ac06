import {LOW_STOCK_BELOW} from '../../models/stock';
import {type Queries, type Sql, sql} from '../platform/database';

// What the ledger should say, worked out from the other tables and not from the code that wrote it.
const expectedMovements = sql`
  SELECT amount, 'outside' AS source, id AS source_id,
    CASE WHEN checkout_id IS NULL THEN 'unmatched' ELSE 'checkout' END AS target,
    coalesce(checkout_id, id) AS target_id
  FROM receipts
  UNION ALL SELECT total, 'checkout', checkout_id, 'order', id FROM orders o
    WHERE EXISTS (SELECT FROM order_events WHERE order_id = o.id AND code = 'paid')
  UNION ALL SELECT total, 'carrier', id, 'order', id FROM orders
    WHERE payment_method = 'cod' AND delivered_at IS NOT NULL
  UNION ALL SELECT shipping_fee, 'order', id, 'shipping', id FROM orders WHERE delivered_at IS NOT NULL
  UNION ALL SELECT shipping_fee, 'operator', id, 'shipping', id FROM orders WHERE refused_at IS NOT NULL
  UNION ALL SELECT subtotal, 'carrier', id, 'order', id FROM orders JOIN shipments USING (id)
    WHERE outcome = 'lost'
  UNION ALL SELECT fee_vnd, 'operator', id, 'shipping', id FROM shipments
    WHERE id <> order_id AND EXISTS (SELECT FROM carrier_events WHERE shipment_id = id AND amount IS NULL)
  UNION ALL SELECT amount, 'outside', shipment_id, 'carrier', shipment_id FROM carrier_events
    WHERE code = 'cod_remitted'
  UNION ALL SELECT subtotal - refunded_vnd + (
      SELECT coalesce(sum(refund_vnd), 0) FROM returns
      WHERE order_id = o.id AND charged_payout_id IS NOT NULL
    ), 'order', id, 'transfer', payout_id FROM orders o WHERE payout_id IS NOT NULL
  UNION ALL SELECT t.amount,
      CASE WHEN r.charged_carrier THEN 'carrier'
        WHEN r.charged_payout_id IS NOT NULL THEN 'transfer' ELSE 'order' END,
      CASE WHEN r.charged_carrier THEN r.id ELSE coalesce(r.charged_payout_id, r.order_id) END,
      'transfer', t.id
    FROM transfers t JOIN returns r ON r.id = t.return_id
  UNION ALL SELECT amount, 'order', order_id, 'operator', subject_id
    FROM cases JOIN orders o ON o.id = order_id
    WHERE kind = 'short_payment' AND remedy = 'cover' AND o.status = 'cancelled'
  UNION ALL SELECT amount, 'order', order_id, 'transfer', id FROM transfers WHERE reason = 'cancelled'
  UNION ALL SELECT t.amount, 'checkout', o.checkout_id, 'transfer', t.id
    FROM transfers t JOIN orders o ON o.id = t.order_id
    WHERE t.reason IN ('short', 'excess', 'double', 'late')
  UNION ALL SELECT price, 'outside', id, 'membership', id FROM memberships
  UNION ALL SELECT r.amount, CASE c.remedy WHEN 'keep' THEN 'operator' ELSE 'unmatched' END, r.id,
      'outside', m.id
    FROM memberships m JOIN receipts r ON r.id = m.receipt_id JOIN cases c ON c.subject_id = r.id
  UNION ALL SELECT price, 'membership', id,
      CASE WHEN refund_id IS NULL THEN 'outside' ELSE 'transfer' END, coalesce(refund_id, id)
    FROM memberships WHERE refunded_at IS NOT NULL
  UNION ALL SELECT amount, 'membership', id, 'commission', id FROM commissions
    WHERE payout_id IS NULL AND reversed_at IS NULL
  UNION ALL SELECT amount, 'membership', id, 'transfer', payout_id FROM commissions
    WHERE payout_id IS NOT NULL
  UNION ALL SELECT amount, 'transfer', charged_payout_id, 'membership', id FROM commissions
    WHERE payout_id IS NOT NULL AND reversed_at IS NOT NULL
  UNION ALL SELECT amount, 'transfer', id, 'outside', id FROM transfers WHERE status = 'paid'
  UNION ALL SELECT amount, source, subject_id, target, subject_id FROM cases JOIN (VALUES
    ('short_payment', 'cover', 'operator', 'checkout'),
    ('unmatched_payment', 'counted', 'unmatched', 'outside'),
    ('unmatched_payment', 'sent_back', 'unmatched', 'outside'),
    ('unmatched_payment', 'keep', 'unmatched', 'operator'),
    ('carrier_balance', 'settled', 'outside', 'carrier'),
    ('carrier_balance', 'cover', 'operator', 'carrier')
  ) AS remedies (kind, remedy, source, target) USING (kind, remedy)`;

const balances = sql`
  SELECT account, subject_id, sum(amount) AS balance FROM ledger GROUP BY account, subject_id`;

function balanceOf(account: Sql): Sql {
  return sql`LEFT JOIN (${balances}) b ON b.account = ${account} AND b.subject_id = id`;
}

/** Each gives rows of a subject, the value that it should have, and the value that it has. */
const checks: Record<string, Sql> = {
  'Each movement adds up to zero': sql`
    SELECT movement_id::text, 0, sum(amount) FROM ledger GROUP BY movement_id`,
  'Each movement is two rows': sql`
    SELECT movement_id::text, 2, count(*) FROM ledger GROUP BY movement_id`,
  'Each balance follows from orders, receipts, transfers and cases': sql`
    SELECT account || ' ' || subject_id, expected, balance FROM (
      SELECT side.account, side.subject_id, sum(side.amount) AS expected
      FROM (${expectedMovements}) m, LATERAL (VALUES
        (source, source_id, -amount), (target, target_id, amount)) AS side (account, subject_id, amount)
      GROUP BY 1, 2
    ) e FULL JOIN (${balances}) b USING (account, subject_id)`,
  'An order holds what was paid until it is refunded or paid out': sql`
    SELECT code, CASE
        WHEN status = 'cancelled' OR payout_id IS NOT NULL OR payment_status = 'unpaid' THEN 0
        WHEN delivered_at IS NULL THEN total ELSE subtotal - refunded_vnd END,
      balance
    FROM orders ${balanceOf(sql`'order'`)}`,
  'A checkout holds money only while it is short': sql`
    SELECT id::text, greatest(0, least(coalesce(balance, 0), coalesce(due, 0) - 1)), balance FROM (
      SELECT checkout_id AS id, sum(total) FILTER (
        WHERE status = 'pending' AND payment_status = 'unpaid' AND payment_method <> 'cod') AS due
      FROM orders GROUP BY checkout_id
    ) c ${balanceOf(sql`'checkout'`)}`,
  'A transfer holds its amount until it is paid': sql`
    SELECT memo, CASE WHEN status <> 'paid' THEN amount END, balance
    FROM transfers ${balanceOf(sql`'transfer'`)}`,
  "An order's subtotal is the sum of its lines": sql`
    SELECT code, sum(unit_price * qty), subtotal
    FROM orders LEFT JOIN order_lines ON order_id = id GROUP BY id`,
  'A granted return is refunded once, and no other is': sql`
    SELECT r.id::text, CASE WHEN stage IN ('refund_due', 'refunded') THEN refund_vnd END, sum(amount)
    FROM returns r LEFT JOIN transfers ON return_id = r.id GROUP BY r.id`,
  "An order's refunded amount is that of the returns charged to its store": sql`
    SELECT code, granted, refunded_vnd FROM orders LEFT JOIN (
      SELECT order_id AS id, sum(refund_vnd) AS granted FROM returns
      WHERE stage IN ('refund_due', 'refunded') AND NOT charged_carrier GROUP BY order_id
    ) r USING (id)`,
  'A buyer is refunded no more than they paid': sql`
    SELECT checkout_id::text, least(sum(refunded), sum(paid)), sum(refunded) FROM (
      SELECT checkout_id, amount AS paid, 0 AS refunded FROM receipts
      UNION ALL SELECT checkout_id, total, 0 FROM orders
        WHERE payment_method = 'cod' AND delivered_at IS NOT NULL
      UNION ALL SELECT checkout_id, 0, amount FROM transfers JOIN orders o ON o.id = order_id
    ) money GROUP BY checkout_id`,
  'Unmatched money, and what the carrier should have settled, is in an open case': sql`
    SELECT account || ' ' || b.subject_id, CASE account WHEN 'carrier' THEN -balance ELSE balance END,
      c.amount
    FROM (${balances}) b LEFT JOIN shipments s ON s.id = b.subject_id
    LEFT JOIN cases c ON c.subject_id = b.subject_id AND closed_at IS NULL AND c.amount <> 0
    WHERE account IN ('unmatched', 'carrier') AND s.cash_due_at IS NULL`,
  'A referred membership earns a tenth of its price, unless it is refunded': sql`
    SELECT id::text, CASE WHEN m.referrer_id IS NOT NULL AND refunded_at IS NULL THEN price / 10 END,
      CASE WHEN reversed_at IS NULL THEN amount END
    FROM memberships m LEFT JOIN commissions USING (id)`,
  "A member's last day, counted from 2000, follows from what they bought": sql`
    SELECT id::text, last_day - date '2000-01-01', member_until - date '2000-01-01'
    FROM users LEFT JOIN (
      SELECT id, max(reach) AS last_day FROM (
        SELECT user_id AS id, (created_at AT TIME ZONE 'Asia/Ho_Chi_Minh')::date
          + 365 * (sum(years) OVER (PARTITION BY user_id ORDER BY m.id DESC))::integer AS reach
        FROM memberships m JOIN membership_plans p ON p.id = plan WHERE refunded_at IS NULL
      ) purchases GROUP BY id
    ) members USING (id)`,
  "A line's claimed units are those of its returns": sql`
    SELECT order_id || ' ' || variant_id, asked, claimed_qty - refused_qty FROM order_lines LEFT JOIN (
      SELECT order_id, variant_id, sum(qty) AS asked FROM returns JOIN return_lines ON return_id = id
      WHERE stage NOT IN ('rejected', 'closed') GROUP BY order_id, variant_id
    ) r USING (order_id, variant_id)`,
  'No more is restocked than was returned': sql`
    SELECT order_id || ' ' || variant_id, least(sum(change), returned_qty), sum(change)
    FROM stock_ledger JOIN order_lines USING (order_id, variant_id)
    WHERE reason = 'returned' GROUP BY order_id, variant_id, returned_qty`,
  "A variant's stock is the sum of its ledger": sql`
    SELECT variant_id::text, total, available FROM stock_levels FULL JOIN (
      SELECT variant_id, sum(change) AS total FROM stock_ledger GROUP BY variant_id
    ) l USING (variant_id)`,
  'A reservation is what its order took out of stock': sql`
    SELECT order_id || ' ' || variant_id, taken, qty FROM reservations FULL JOIN (
      SELECT order_id, variant_id, -sum(change) AS taken FROM stock_ledger
      WHERE reason IN ('reserved', 'released') GROUP BY order_id, variant_id
    ) l USING (order_id, variant_id)`,
  'An order holds its stock unless it is cancelled or its payment failed': sql`
    SELECT o.code || ' ' || l.variant_id, CASE
        WHEN o.awaits_restock OR s.outcome = 'lost' THEN l.qty
        WHEN s.outcome = 'returned_to_sender' THEN r.qty
        WHEN o.status <> 'cancelled' AND NOT c.payment_failed THEN l.qty END,
      r.qty
    FROM order_lines l LEFT JOIN reservations r USING (order_id, variant_id)
    JOIN orders o ON o.id = l.order_id JOIN checkouts c ON c.id = o.checkout_id
    LEFT JOIN shipments s ON s.id = o.id`,
  'A tally is the sum of the rows that it counts': sql`
    SELECT concat_ws(' ', kind, subject_id, nullif(part, '')), counted.amount, kept.amount
    FROM recounted_tallies counted FULL JOIN (
      SELECT kind, subject_id, part, sum(amount) AS amount
      FROM (TABLE tallies UNION ALL TABLE tally_changes) t GROUP BY 1, 2, 3
    ) kept USING (kind, subject_id, part)`,
  "A store's statement lists its movements in the ledger": sql`
    SELECT concat_ws(' ', kind, nullif(reference, ''), movement_id), moved.amount, kept.amount
    FROM restated_entries moved
    FULL JOIN statement_entries kept USING (owner_id, at, movement_id, kind, reference, note)`,
  'A variant on sale is noted as low while it is, with its stock (plus one)': sql`
    SELECT v.id::text,
      (l.available < ${LOW_STOCK_BELOW} AND NOT v.archived AND p.status = 'active')::integer * (l.available + 1),
      low.available + 1
    FROM variants v JOIN products p ON p.id = v.product_id JOIN stock_levels l ON l.variant_id = v.id
    LEFT JOIN low_stock low USING (variant_id)`,
};

export interface Difference {
  rule: string;
  subject: string;
  expected: number;
  actual: number;
}

/** MATERIALIZED hides the limit from the planner, which would count on meeting it in the first rows. */
export async function findDifferences(db: Queries, mostPerRule: number): Promise<Difference[]> {
  const found = await Promise.all(
    Object.entries(checks).map(([rule, check]) =>
      db.rows<Difference>(sql`
        WITH differing AS MATERIALIZED (
          SELECT subject, coalesce(should, 0) AS expected, coalesce(has, 0) AS actual
          FROM (${check}) AS checked (subject, should, has)
          WHERE coalesce(should, 0) <> coalesce(has, 0))
        SELECT ${rule}::text AS rule, * FROM differing ORDER BY subject LIMIT ${mostPerRule}`),
    ),
  );
  return found.flat();
}

export function readAccountTotals(db: Queries): Promise<{account: string; total: number}[]> {
  return db.rows(sql`SELECT account, sum(amount) AS total FROM ledger GROUP BY 1 ORDER BY 1`);
}
