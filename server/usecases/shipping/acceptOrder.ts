import {awaitsPayment, TIME_TO_PICK_UP} from '../../../models/orderFlow';
import type {OrderDetail} from '../../../models/orders';
import {found, Refusal} from '../../../models/refusals';
import {later} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {putShipment, scheduleCheck, type Shipment} from '../../records/shipments';
import {findStore} from '../../records/stores';
import type {Context, Seller} from '../context';
import {actOnOrder, lockOwnOrder, mustAllow} from '../steps/actOnOrder';
import {moveOrder} from '../steps/moveOrders';
import {asSeller} from '../steps/parties';
import {bookShipment} from './bookShipment';
import {ASK_CARRIER_EVERY} from './checkShipments';

async function planShipment(tx: Transaction, seller: Seller, id: string): Promise<Shipment> {
  const {order} = await lockOwnOrder(tx, asSeller(seller), id);
  if (awaitsPayment(order)) {
    throw new Refusal('order_unpaid');
  }
  mustAllow(order, 'accept', tx.now);
  const parcel = {
    from: found(await findStore(tx, seller.storeId)).pickup,
    to: order.address,
    grams: order.weightGrams,
    valueVnd: order.subtotal,
    codVnd: order.paymentMethod === 'cod' ? order.total : 0,
  };
  return putShipment(tx, {id, orderId: id, parcel});
}

/** A carrier that does not answer stops nothing: the booking is then made in the background. */
export async function acceptOrder(
  context: Context,
  seller: Seller,
  id: string,
): Promise<OrderDetail> {
  const shipment = await context.database.transaction(tx => planShipment(tx, seller, id));
  const isBooked = await bookShipment(context, shipment);

  return actOnOrder(context, asSeller(seller), id, 'accept', async (tx, {order}) => {
    const deadline = later(tx.now, TIME_TO_PICK_UP).toISOString();
    scheduleCheck(tx, id, later(tx.now, isBooked ? ASK_CARRIER_EVERY : 0));
    await moveOrder(context, tx, order, 'accepted', {deadline});
  });
}
