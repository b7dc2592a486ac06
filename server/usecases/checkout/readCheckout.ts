import type {User} from '../../../models/accounts';
import type {Checkout} from '../../../models/checkout';
import type {Queries} from '../../platform/database';
import {readOrdersOfCheckout} from '../../records/orderViews';
import type {Context} from '../context';
import {asBuyer, ownedBy} from '../steps/parties';
import {showOrder} from '../steps/showOrders';

export async function readCheckout(
  context: Context,
  db: Queries,
  buyer: User,
  checkoutId: string,
): Promise<Checkout> {
  const rows = await readOrdersOfCheckout(db, checkoutId);
  ownedBy(asBuyer(buyer), rows[0]);
  return {checkoutId, orders: rows.map(row => showOrder(context, row, 'buyer'))};
}
