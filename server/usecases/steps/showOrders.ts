import {describeOrderEvent} from '../../../models/orderEvents';
import {actionsOf, type Party, type Side} from '../../../models/orderFlow';
import type {Order, OrderDetail} from '../../../models/orders';
import {aboutStage} from '../../../models/returnFlow';
import type {Queries} from '../../platform/database';
import {findOrder, type OrderRow, readOrderEvents} from '../../records/orderViews';
import {readReturnsOfOrder} from '../../records/returnViews';
import {readRefundsOf} from '../../records/transferViews';
import type {Context} from '../context';
import {ownedBy} from './parties';
import {pictureUrl} from './pictures';

export function showOrder(context: Context, order: OrderRow, side: Side): Order {
  return {
    ...order,
    items: order.items.map(line => ({
      ...line,
      image: line.image && pictureUrl(context, line.image),
    })),
    // While the parcel travels, the deadline only reminds an operator.
    deadline: order.status === 'shipped' ? null : order.deadline,
    actions: actionsOf(order, side, context.clock.now()),
  };
}

export async function readOrder(
  context: Context,
  db: Queries,
  party: Party,
  id: string,
): Promise<OrderDetail> {
  const now = context.clock.now();
  const [order, events, returns, refunds] = await Promise.all([
    findOrder(db, id),
    readOrderEvents(db, id),
    readReturnsOfOrder(db, id),
    party.side === 'buyer' ? readRefundsOf(db, now, id) : [],
  ]);
  return {
    ...showOrder(context, ownedBy(party, order), party.side),
    events: events.map(event => ({
      ...event,
      description: describeOrderEvent(event.code, context.language),
    })),
    returns: returns.map(request => ({...request, status: aboutStage(request.stage).status})),
    refunds,
    serverTime: now.toISOString(),
  };
}
