import {describeOrderEvent} from '../../../models/orderEvents';
import {actionsOf, type Side} from '../../../models/orderFlow';
import type {Order, OrderDetail} from '../../../models/orders';
import type {Queries} from '../../platform/database';
import {findOrder, type OrderRow, type Party, readOrderEvents} from '../../records/orderViews';
import type {Context} from '../context';
import {ownedBy} from './parties';
import {withPicture} from './pictures';

export function showOrder(context: Context, {lines, ...order}: OrderRow, side: Side): Order {
  return {
    ...order,
    items: lines.map(line => withPicture(context, line)),
    actions: actionsOf(order, side),
  };
}

export async function readOrder(
  context: Context,
  db: Queries,
  party: Party,
  id: string,
): Promise<OrderDetail> {
  const [order, events] = await Promise.all([findOrder(db, id), readOrderEvents(db, id)]);
  return {
    ...showOrder(context, ownedBy(party, order), party.side),
    events: events.map(event => ({
      ...event,
      description: describeOrderEvent(event.code, context.language),
    })),
  };
}
