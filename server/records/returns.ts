import type {BankAccount} from '../../models/bankAccounts';
import type {Line} from '../../models/cart';
import type {ReturnEventCode} from '../../models/returnEvents';
import type {ReturnStage, ReturnState} from '../../models/returnFlow';
import type {NewReturn} from '../../models/returns';
import {type Queries, sql, type Transaction} from '../platform/database';

interface ReturnProgress extends ReturnState {
  refundVnd: number;
  sellerPhotoIds: string[];
  refundAccount: BankAccount | null;
  wasDisputed: boolean;
  awaitsRestock: boolean;
}

/** A return under its checkout's lock. `updateReturn` keeps it in step with its row. */
export type LockedReturn = Readonly<ReturnProgress & {id: string; lines: Line[]}>;

export function insertReturn(
  tx: Transaction,
  order: {id: string; buyerId: string; storeId: string},
  request: LockedReturn & Pick<NewReturn, 'reason' | 'reasonCode' | 'note'> & {photoIds: string[]},
): void {
  tx.send(sql`
    INSERT INTO returns (id, order_id, buyer_id, store_id, reason, reason_code, note, photo_ids,
      refund_vnd, refund_account, stage, deadline, created_at)
    VALUES (${request.id}, ${order.id}, ${order.buyerId}, ${order.storeId}, ${request.reason},
      ${request.reasonCode}, ${request.note}, ${request.photoIds}, ${request.refundVnd},
      ${request.refundAccount}, ${request.stage}, ${request.deadline}, ${tx.now})`);
  tx.send(sql`
    INSERT INTO return_lines (return_id, variant_id, qty)
    SELECT ${request.id}::uuid, * FROM json_to_recordset(${JSON.stringify(request.lines)})
      AS given ("variantId" uuid, qty integer)`);
}

export function updateReturn(
  tx: Transaction,
  request: LockedReturn,
  changes: Partial<ReturnProgress>,
): void {
  Object.assign(request, changes);
  tx.send(sql`
    UPDATE returns
    SET stage = ${request.stage}, deadline = ${request.deadline}, refund_vnd = ${request.refundVnd},
      seller_photo_ids = ${request.sellerPhotoIds}, was_disputed = ${request.wasDisputed},
      refund_account = ${request.refundAccount}, awaits_restock = ${request.awaitsRestock}
    WHERE id = ${request.id}`);
}

/** Who bore a refund that did not come out of what its order held. */
export function recordCharge(
  tx: Transaction,
  id: string,
  {payoutId, carrier = false}: {payoutId?: string; carrier?: boolean},
): void {
  tx.send(sql`
    UPDATE returns SET charged_payout_id = ${payoutId}, charged_carrier = ${carrier} WHERE id = ${id}`);
}

export function insertReturnEvent(
  tx: Transaction,
  returnId: string,
  {code, note, at}: {code: ReturnEventCode; note: string; at: string},
): void {
  tx.send(sql`
    INSERT INTO return_events (return_id, code, note, at) VALUES (${returnId}, ${code}, ${note}, ${at})`);
}

export async function findOrderIdOfReturn(db: Queries, id: string): Promise<string | undefined> {
  return (await db.row<{orderId: string}>(sql`SELECT order_id FROM returns WHERE id = ${id}`))
    ?.orderId;
}

export function readLockedReturn(tx: Transaction, id: string): Promise<LockedReturn> {
  return tx.one(sql`
    SELECT id, stage, deadline, refund_vnd, refund_account, seller_photo_ids, was_disputed,
      awaits_restock,
      (SELECT json_agg(json_build_object('variantId', variant_id, 'qty', qty))
       FROM return_lines WHERE return_id = id) AS lines
    FROM returns WHERE id = ${id}`);
}

export async function hasReturnIn(
  db: Queries,
  orderId: string,
  stages: ReturnStage[],
): Promise<boolean> {
  return (
    (await db.run(
      sql`SELECT FROM returns WHERE order_id = ${orderId} AND stage = ANY (${stages})`,
    )) > 0
  );
}

export async function weighReturn(db: Queries, id: string): Promise<number> {
  const {grams} = await db.one<{grams: number}>(sql`
    SELECT sum(l.qty::bigint * v.weight_grams) AS grams
    FROM return_lines l JOIN variants v ON v.id = l.variant_id WHERE l.return_id = ${id}`);
  return grams;
}
