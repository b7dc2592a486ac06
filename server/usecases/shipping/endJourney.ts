import {returnWindowEnd} from '../../../models/orderFlow';
import type {Transaction} from '../../platform/database';
import {type Account, balanceOf, moveMoney} from '../../records/ledger';
import type {LockedOrder} from '../../records/orders';
import {setOutcome} from '../../records/shipments';
import type {Context} from '../context';
import {payStore} from '../steps/earnings';
import {type EventDetails, moveOrder} from '../steps/moveOrders';
import {refundWhatWasPaid} from '../steps/refunds';
import {awaitCarrierBalance, reviewCarrierBalance} from './carrierBalance';

type End = (
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  event: Required<EventDetails>,
) => Promise<void>;

const deliver: End = async (context, tx, order, event) => {
  const held: Account = ['order', order.id];
  const carrier: Account = ['carrier', order.id];
  const deadline = returnWindowEnd(event.at, order.longestReturnDays).toISOString();
  const changes = {deliveredAt: event.at, deadline, paymentStatus: 'paid'} as const;
  await moveOrder(context, tx, order, 'delivered', changes, event);

  const remittedEarly = await balanceOf(tx, carrier);
  if (order.paymentMethod === 'cod') {
    moveMoney(tx, order.total, carrier, held, 'cash collected');
    awaitCarrierBalance(tx, order.id, event.at);
  }
  moveMoney(tx, order.shippingFee, held, ['shipping', order.id], 'delivered');
  if (remittedEarly !== 0) {
    await reviewCarrierBalance(tx, order.id, 'short');
  }
};

const sendBack: End = async (context, tx, order, event) => {
  const changes = {deadline: null, refusedAt: event.at, awaitsRestock: true};
  await moveOrder(context, tx, order, 'returned_to_sender', changes, event);
  await refundWhatWasPaid(context, tx, order);
  moveMoney(tx, order.shippingFee, ['operator', order.id], ['shipping', order.id], 'sent back');
  await reviewCarrierBalance(tx, order.id, 'short');
};

const lose: End = async (context, tx, order, event) => {
  await moveOrder(context, tx, order, 'lost', {deadline: null}, event);
  await refundWhatWasPaid(context, tx, order);
  moveMoney(tx, order.subtotal, ['carrier', order.id], ['order', order.id], 'claim');
  await payStore(context, tx, order);
  await reviewCarrierBalance(tx, order.id, 'lost');
};

const endings = {delivered: deliver, returned_to_sender: sendBack, lost: lose};
export type Ending = keyof typeof endings;

export function isEnding(code: string): code is Ending {
  return code in endings;
}

export function endJourney(
  context: Context,
  tx: Transaction,
  order: LockedOrder,
  ending: Ending,
  event: Required<EventDetails>,
): Promise<void> {
  setOutcome(tx, order.id, ending);
  return endings[ending](context, tx, order, event);
}
