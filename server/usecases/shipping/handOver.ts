import type {OrderDetail} from '../../../models/orders';
import {Refusal} from '../../../models/refusals';
import {updateOrder} from '../../records/orders';
import {readShipment} from '../../records/shipments';
import type {Context, Seller} from '../context';
import {actOnOrder} from '../steps/actOnOrder';
import {recordEvent} from '../steps/moveOrders';
import {asSeller} from '../steps/parties';
import {readyToShip} from './readyToShip';

export async function handOver(context: Context, seller: Seller, id: string): Promise<OrderDetail> {
  await readyToShip(context, seller, id);
  return actOnOrder(context, asSeller(seller), id, 'handOver', async (tx, {order}) => {
    if ((await readShipment(tx, id)).atCounter) {
      throw new Refusal('tracking_code_needed');
    }
    updateOrder(tx, order, {handedOverAt: tx.now.toISOString()});
    recordEvent(context, tx, order, 'handed_over');
  });
}
