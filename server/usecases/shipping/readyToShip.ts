import {Refusal} from '../../../models/refusals';
import {findOrder} from '../../records/orderViews';
import {readShipment} from '../../records/shipments';
import type {Context, Seller} from '../context';
import {mustAllow} from '../steps/actOnOrder';
import {asSeller, ownedBy} from '../steps/parties';
import {bookShipment} from './bookShipment';

/** Refuses unless the seller's order is waiting for pickup and is, or now gets, booked. */
export async function readyToShip(context: Context, seller: Seller, id: string): Promise<void> {
  const {database, clock} = context;
  const order = ownedBy(asSeller(seller), await findOrder(database, id));
  mustAllow(order, 'printLabel', clock.now());
  if (!order.trackingCode && !(await bookShipment(context, await readShipment(database, id)))) {
    throw new Refusal('carrier_unavailable');
  }
}
