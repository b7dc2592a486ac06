import {HOUR, MINUTE} from '../../models/time';
import {markAllRead} from '../../server/records/notifications';
import {changeCart} from '../../server/usecases/cart/changeCart';
import {cancelOrder} from '../../server/usecases/orders/cancelOrder';
import {demoPhones} from '../contracts/demoPhones';
import {type Ago, ownerOf, userWith} from './stage';
import {accept, linesOf, order} from './trade';

/** Orders that have not left their factories, and the member's cart. */
export async function seedOrders(ago: Ago): Promise<void> {
  const buyer = await userWith(ago(0), demoPhones.buyer);
  const member = await userWith(ago(0), demoPhones.member);

  const jeans = await order(ago(30 * HOUR), buyer, {'Quần jean': 1});
  await cancelOrder(ago(29 * HOUR), buyer, jeans.id);
  await accept(ago(20 * HOUR), await order(ago(22 * HOUR), buyer, {'Mật ong': 1, 'Cà phê': 2}));
  const dishes = await order(ago(7 * HOUR), member, {'Bát canh': 4, 'Đĩa sứ': 4});
  const pottery = await ownerOf(ago(0), dishes.storeId);
  await ago(0).transaction(async tx =>
    [buyer, member, pottery].forEach(user => markAllRead(tx, user.id)),
  );

  await accept(ago(5 * HOUR), dishes);
  await order(ago(3 * HOUR), member, {'Giày chạy bộ': 1});
  await order(ago(2 * HOUR), buyer, {'Bộ nậm': 1}, {paymentMethod: 'bank'});
  const note = 'Hàng biếu, xưởng gói kỹ giúp mình';
  await order(ago(40 * MINUTE), buyer, {'Ấm trà': 1, 'Chén trà': 2}, {note});

  for (const {variantId, qty} of await linesOf(ago(0), {'Mật ong': 1, 'Ấm trà': 2})) {
    await changeCart(ago(0), member, variantId, () => qty);
  }
}
