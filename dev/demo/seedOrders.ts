import type {User} from '../../models/accounts';
import type {Line} from '../../models/cart';
import type {Order} from '../../models/orders';
import type {PlaceInput} from '../../models/places';
import {found} from '../../models/refusals';
import {DAY, HOUR, later, MINUTE, vietnamDay} from '../../models/time';
import {sql} from '../../server/platform/database';
import {readAddresses} from '../../server/records/addresses';
import {updateProfile} from '../../server/records/users';
import {changeCart} from '../../server/usecases/cart/changeCart';
import {placeOrders} from '../../server/usecases/checkout/placeOrders';
import {quoteBasket} from '../../server/usecases/checkout/quoteBasket';
import type {Context} from '../../server/usecases/context';
import {cancelOrder, declineOrder} from '../../server/usecases/orders/cancelOrder';
import {saveAddress} from '../../server/usecases/places/saveAddress';
import {acceptOrder} from '../../server/usecases/shipping/acceptOrder';
import {demoPhones} from '../contracts/demoPhones';
import {factories} from './factories';
import {setMemberUntil} from './setMemberUntil';
import {type Ago, ownerOf, userWith} from './stage';

/** Quantities of demo products' first variants, by how their titles start. */
type Wanted = Record<string, number>;

async function addBuyer(
  context: Context,
  phone: string,
  displayName: string,
  home: Pick<PlaceInput, 'provinceCode' | 'wardCode' | 'line'>,
): Promise<User> {
  const user = await userWith(context, phone);
  const address = {...home, recipient: displayName, phone, district: '', isDefault: true};
  await saveAddress(context, user, address);
  return context.transaction(tx => updateProfile(tx, user.id, {displayName}));
}

function linesOf({database}: Context, wanted: Wanted): Promise<Line[]> {
  return Promise.all(
    Object.entries(wanted).map(([title, qty]) =>
      database.one<Line>(sql`
        SELECT v.id AS variant_id, ${qty}::integer AS qty
        FROM users u JOIN stores s ON s.owner_id = u.id
          JOIN products p ON p.store_id = s.id JOIN variants v ON v.product_id = p.id
        WHERE u.phone = ANY (${factories.map(({phone}) => phone)})
          AND starts_with(p.title, ${title}) AND v.position = 0`),
    ),
  );
}

async function order(context: Context, buyer: User, wanted: Wanted, note = ''): Promise<Order> {
  const [address] = await readAddresses(context.database, buyer.id);
  const items = await linesOf(context, wanted);
  const basket = {addressId: found(address).id, items, paymentMethod: 'cod' as const};
  const {total: expectedTotal, stores} = await quoteBasket(context, buyer, basket);
  const notes = Object.fromEntries(stores.map(({storeId}) => [storeId, note]));
  const request = {...basket, expectedTotal, notes, buyNow: true};
  return found((await placeOrders(context, buyer, request)).orders[0]);
}

async function accept(context: Context, {id, storeId}: Order): Promise<void> {
  await acceptOrder(context, await ownerOf(context, storeId), id);
}

async function decline(context: Context, {id, storeId}: Order, reason: string): Promise<void> {
  await declineOrder(context, await ownerOf(context, storeId), id, reason);
}

async function cancel(context: Context, buyer: User, {id}: Order): Promise<void> {
  await cancelOrder(context, buyer, id);
}

export async function seedOrders(ago: Ago): Promise<void> {
  const lastMonth = ago(30 * DAY);
  const buyer = await addBuyer(lastMonth, demoPhones.buyer, 'Khách mua hàng', {
    provinceCode: '79',
    wardCode: '26824',
    line: '12 Đường Số 3',
  });
  const memberUntil = vietnamDay(later(lastMonth.clock.now(), 365 * DAY));
  await setMemberUntil(
    lastMonth.database,
    (await userWith(lastMonth, demoPhones.member)).id,
    memberUntil,
  );
  const member = await addBuyer(lastMonth, demoPhones.member, 'Khách thành viên', {
    provinceCode: '01',
    wardCode: '00166',
    line: 'Số 45, Ngõ 20 Xuân Thủy',
  });

  await cancel(ago(47 * HOUR), buyer, await order(ago(2 * DAY), buyer, {'Quần jean': 1}));
  const vase = await order(ago(30 * HOUR), buyer, {'Bình gốm': 1});
  await decline(ago(27 * HOUR), vase, 'Mẻ bình này bị rạn men, xưởng đang nung lại');
  await accept(ago(20 * HOUR), await order(ago(22 * HOUR), buyer, {'Mật ong': 1, 'Cà phê': 2}));
  await accept(ago(5 * HOUR), await order(ago(7 * HOUR), member, {'Bát canh': 4, 'Đĩa sứ': 4}));
  await order(ago(3 * HOUR), member, {'Giày chạy bộ': 1});
  await order(
    ago(40 * MINUTE),
    buyer,
    {'Ấm trà': 1, 'Chén trà': 2},
    'Hàng biếu, xưởng gói kỹ giúp mình',
  );

  for (const {variantId, qty} of await linesOf(ago(0), {'Mật ong': 1, 'Ấm trà': 2})) {
    await changeCart(ago(0), member, variantId, () => qty);
  }
}
