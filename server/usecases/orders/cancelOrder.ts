import type {User} from '../../../models/accounts';
import type {OrderDetail} from '../../../models/orders';
import type {Context, Seller} from '../context';
import {actOnOrder} from '../steps/actOnOrder';
import {cancelOrders} from '../steps/cancelOrders';
import {asBuyer, asSeller} from '../steps/parties';

export function cancelOrder(context: Context, buyer: User, id: string): Promise<OrderDetail> {
  return actOnOrder(context, asBuyer(buyer), id, 'cancel', (tx, deal) =>
    cancelOrders(context, tx, [deal], 'cancelled_by_buyer'),
  );
}

export function declineOrder(
  context: Context,
  seller: Seller,
  id: string,
  reason: string,
): Promise<OrderDetail> {
  return actOnOrder(context, asSeller(seller), id, 'decline', (tx, deal) =>
    cancelOrders(context, tx, [deal], 'declined', reason),
  );
}
