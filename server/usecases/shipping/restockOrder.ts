import type {OrderDetail} from '../../../models/orders';
import {updateOrder} from '../../records/orders';
import {releaseStock} from '../../records/stock';
import type {Context, Seller} from '../context';
import {actOnOrder} from '../steps/actOnOrder';
import {asSeller} from '../steps/parties';

export function restockOrder(
  context: Context,
  seller: Seller,
  id: string,
  restock: boolean,
): Promise<OrderDetail> {
  return actOnOrder(context, asSeller(seller), id, 'restock', async (tx, {order}) => {
    updateOrder(tx, order, {awaitsRestock: false});
    if (restock) {
      await releaseStock(tx, [id]);
    }
  });
}
