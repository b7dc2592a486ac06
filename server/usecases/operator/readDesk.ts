import type {OrderFile, Today, UserFile} from '../../../models/operatorDesk';
import {orderStatuses, type Side} from '../../../models/orderFlow';
import type {Order} from '../../../models/orders';
import type {Page, PageQuery} from '../../../models/paging';
import {isMember} from '../../../models/pricing';
import {found} from '../../../models/refusals';
import {DAY, later, startOfVietnamDay} from '../../../models/time';
import {mapPage, newestFirst} from '../../platform/cursors';
import {findStoreIdOwnedBy, readDayFigures, readPaymentHistory} from '../../records/deskViews';
import {findOrder, readOrdersOf} from '../../records/orderViews';
import {findStore} from '../../records/stores';
import {findUser, readUser} from '../../records/users';
import type {Context} from '../context';
import {asBuyer} from '../steps/parties';
import {readOrder, showOrder} from '../steps/showOrders';
import {showStore} from '../steps/stores';

export async function readToday({database, clock}: Context): Promise<Today> {
  const now = clock.now();
  const start = startOfVietnamDay(now);
  const [today, yesterday] = await Promise.all([
    readDayFigures(database, start),
    readDayFigures(database, later(start, -DAY)),
  ]);
  return {now: now.toISOString(), today, yesterday};
}

export async function readUserFile(context: Context, id: string): Promise<UserFile> {
  const {database, clock} = context;
  const user = found(await findUser(database, id));
  const storeId = await findStoreIdOwnedBy(database, id);
  const store = storeId ? showStore(context, found(await findStore(database, storeId))) : null;
  return {...user, isMember: isMember(user, clock.now()), store};
}

export async function listUserOrders(
  context: Context,
  userId: string,
  {side, ...query}: PageQuery & {side: Side},
): Promise<Page<Order>> {
  const {database} = context;
  const id = side === 'buyer' ? userId : found(await findStoreIdOwnedBy(database, userId));
  const page = await newestFirst(query, (before, take) =>
    readOrdersOf(database, {side, id}, orderStatuses, before, take),
  );
  return mapPage(page, row => ({...showOrder(context, row, side), actions: []}));
}

export async function readOrderFile(context: Context, id: string): Promise<OrderFile> {
  const {database} = context;
  const {buyerId, storeId, checkoutId} = found(await findOrder(database, id));
  const buyer = await readUser(database, buyerId);
  return {
    ...(await readOrder(context, database, asBuyer(buyer), id)),
    actions: [],
    buyerPhone: buyer.phone,
    ownerId: found(await findStore(database, storeId)).ownerId,
    payments: await readPaymentHistory(database, checkoutId),
  };
}
