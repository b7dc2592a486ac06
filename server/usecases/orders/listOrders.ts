import type {Party} from '../../../models/orderFlow';
import {type Order, type OrderQuery, statusesOfTab} from '../../../models/orders';
import type {Page} from '../../../models/paging';
import {mapPage, newestFirst} from '../../platform/cursors';
import {readOrdersOf} from '../../records/orderViews';
import type {Context} from '../context';
import {showOrder} from '../steps/showOrders';

export async function listOrders(
  context: Context,
  party: Party,
  query: OrderQuery & {q?: string},
): Promise<Page<Order>> {
  const page = await newestFirst(query, (before, take) =>
    readOrdersOf(context.database, party, statusesOfTab[query.tab], before, take, query.q),
  );
  return mapPage(page, row => showOrder(context, row, party.side));
}
