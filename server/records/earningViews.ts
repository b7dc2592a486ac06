import type {Balance, Earning} from '../../models/earnings';
import {undecidedStages} from '../../models/returnFlow';
import type {TransferStatus} from '../../models/transfers';
import {type Queries, sql} from '../platform/database';

export type EarningRow = Pick<
  Earning,
  'id' | 'code' | 'total' | 'shippingFee' | 'refundedVnd' | 'amountVnd' | 'paidAt' | 'createdAt'
> & {
  deliveredAt: string | null;
  deadline: string | null;
  hasOpenReturn: boolean;
  payoutStatus: TransferStatus | null;
};

const earned = sql`o.subtotal - o.refunded_vnd`;
const isPaidFor = sql`o.payment_status = 'paid' AND o.status <> 'cancelled' AND ${earned} > 0`;

export function readEarnings(
  db: Queries,
  storeId: string,
  before: string,
  take: number,
): Promise<EarningRow[]> {
  return db.rows(sql`
    SELECT o.id, o.code, o.total, o.shipping_fee, ${earned} AS amount_vnd, o.created_at,
      o.refunded_vnd, o.delivered_at, o.deadline, t.status AS payout_status, t.paid_at,
      (SELECT count(*) > 0 FROM returns
       WHERE order_id = o.id AND stage = ANY (${undecidedStages})) AS has_open_return
    FROM orders o LEFT JOIN transfers t ON t.id = o.payout_id
    -- Hidden in a subquery, a large store's id cannot tempt the planner to read everyone's orders.
    WHERE o.store_id = (SELECT ${storeId}::uuid) AND o.id < ${before}
      AND ((${isPaidFor}) OR o.payout_id IS NOT NULL)
    ORDER BY o.id DESC LIMIT ${take}`);
}

export function readBalance(db: Queries, seller: {id: string; storeId: string}): Promise<Balance> {
  return db.one(sql`
    SELECT
      (SELECT coalesce(sum(${earned}), 0) FROM orders o
       WHERE o.store_id = ${seller.storeId} AND ${isPaidFor} AND o.payout_id IS NULL) AS held_vnd,
      coalesce(sum(amount), 0) AS payable_vnd, tally('paid out', ${seller.id}) AS paid_vnd,
      0 AS fee_vnd
    FROM transfers WHERE user_id = ${seller.id} AND is_payout AND status <> 'paid'`);
}
