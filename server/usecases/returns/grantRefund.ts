import type {Transaction} from '../../platform/database';
import {openCase} from '../../records/cases';
import type {Account} from '../../records/ledger';
import {type LockedOrder, markLinesReturned, updateOrder} from '../../records/orders';
import {type LockedReturn, updateReturn} from '../../records/returns';
import {addToPayout} from '../../records/transfers';
import type {Context} from '../context';
import {refundBuyer} from '../steps/refunds';

/** From what the order still holds or, once that has been paid out, off the store's next payout. */
async function chargeStore(
  tx: Transaction,
  order: LockedOrder,
  request: LockedReturn,
): Promise<Account> {
  updateOrder(tx, order, {refundedVnd: order.refundedVnd + request.refundVnd});
  if (order.payoutId === null) {
    return ['order', order.id];
  }
  const {id} = await addToPayout(tx, order.ownerId, -request.refundVnd);
  updateReturn(tx, request, {chargedPayoutId: id});
  return ['transfer', id];
}

function chargeCarrier(
  tx: Transaction,
  order: LockedOrder,
  {id, refundVnd}: LockedReturn,
): Account {
  openCase(
    tx,
    {kind: 'carrier_balance', subjectId: id},
    {orderId: order.id, amount: refundVnd, detail: 'lost'},
  );
  return ['carrier', id];
}

export async function grantRefund(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  request: LockedReturn,
  parcelWasLost: boolean,
): Promise<void> {
  markLinesReturned(tx, order.id, request.lines);
  await refundBuyer(context, tx, order, {
    amount: request.refundVnd,
    from: await (parcelWasLost ? chargeCarrier : chargeStore)(tx, order, request),
    reason: 'return',
    returnId: request.id,
    account: request.refundAccount,
  });
}
