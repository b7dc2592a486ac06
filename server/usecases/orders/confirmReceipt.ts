import type {User} from '../../../models/accounts';
import type {OrderDetail} from '../../../models/orders';
import type {Context} from '../context';
import {actOnOrder} from '../steps/actOnOrder';
import {moveOrder} from '../steps/moveOrders';
import {asBuyer} from '../steps/parties';

export function confirmReceipt(context: Context, buyer: User, id: string): Promise<OrderDetail> {
  return actOnOrder(context, asBuyer(buyer), id, 'confirmReceipt', (tx, {order}) =>
    moveOrder(context, tx, order, 'receipt_confirmed'),
  );
}
