import type {ReturnMove} from '../../../models/returnFlow';
import type {Transaction} from '../../platform/database';
import type {Account} from '../../records/ledger';
import {type LockedOrder, markLinesReturned, updateOrder} from '../../records/orders';
import {type LockedReturn, recordCharge} from '../../records/returns';
import {readReturnEvents} from '../../records/returnViews';
import {readShipment, setOutcome} from '../../records/shipments';
import {addToPayout} from '../../records/transfers';
import type {Context} from '../context';
import {reviewCarrierBalance} from '../shipping/carrierBalance';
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
  recordCharge(tx, request.id, {payoutId: id});
  return ['transfer', id];
}

/** Refunding a parcel that went silent with the carrier declares it lost. */
async function isLost(tx: Transaction, id: string, move: ReturnMove): Promise<boolean> {
  if (move !== 'ruled_refund') {
    return move === 'lost';
  }
  const wentSilent = (await readReturnEvents(tx, id)).some(({code}) => code === 'undelivered');
  return wentSilent && (await readShipment(tx, id)).outcome === null;
}

export async function grantRefund(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  request: LockedReturn,
  move: ReturnMove,
): Promise<void> {
  const {id} = request;
  const lost = await isLost(tx, id, move);
  markLinesReturned(tx, order.id, request.lines);
  await refundBuyer(context, tx, order, {
    amount: request.refundVnd,
    from: lost ? ['carrier', id] : await chargeStore(tx, order, request),
    reason: 'return',
    returnId: id,
    account: request.refundAccount,
  });
  if (lost) {
    setOutcome(tx, id, 'lost');
    recordCharge(tx, id, {carrier: true});
    await reviewCarrierBalance(tx, id, 'lost');
  }
}
