import {sql} from '../../platform/database';
import {blankPlace, type Holding, keptInBooks, me, mine} from './holding';

const ofMyOrders = sql`order_id IN (TABLE my_orders)`;
const ofMyReturns = sql`return_id IN (TABLE my_returns)`;
const noNote = {set: sql`note = ''`};

export const tradeHoldings: Holding[] = [
  {table: 'cart_items', where: mine, exported: {as: 'cart'}, erased: 'rows'},
  {
    table: 'checkouts',
    where: sql`id IN (TABLE my_checkouts)`,
    exported: {as: 'checkouts'},
    erased: keptInBooks,
  },
  {
    table: 'orders',
    where: sql`buyer_id = ${me}`,
    exported: {as: 'purchases'},
    erased: {set: sql`address = ${blankPlace(sql`address`)}, note = ''`},
  },
  {
    table: 'orders',
    where: sql`store_id = (TABLE my_store)`,
    exported: {as: 'sales', without: ['buyer_id', 'address', 'note']},
    erased: keptInBooks,
  },
  {table: 'order_lines', where: ofMyOrders, exported: {as: 'order_lines'}, erased: keptInBooks},
  {table: 'order_events', where: ofMyOrders, exported: {as: 'order_events'}, erased: noNote},
  {
    table: 'shipments',
    where: ofMyOrders,
    exported: {as: 'shipments', without: ['parcel']},
    erased: {
      set: sql`parcel = parcel || jsonb_build_object(
        'from', ${blankPlace(sql`parcel -> 'from'`)}, 'to', ${blankPlace(sql`parcel -> 'to'`)})`,
    },
  },
  {
    table: 'carrier_events',
    where: sql`shipment_id IN (SELECT id FROM shipments WHERE ${ofMyOrders})`,
    exported: {as: 'carrier_events'},
    erased: keptInBooks,
  },
  {
    table: 'returns',
    where: sql`buyer_id = ${me}`,
    exported: {as: 'returns_asked'},
    erased: {set: sql`reason = '', note = '', photo_ids = '{}', refund_account = NULL`},
  },
  {
    table: 'returns',
    where: sql`store_id = (TABLE my_store)`,
    exported: {as: 'returns_answered', without: ['buyer_id', 'refund_account']},
    erased: {set: sql`seller_photo_ids = '{}'`},
  },
  {table: 'return_lines', where: ofMyReturns, exported: {as: 'return_lines'}, erased: keptInBooks},
  {table: 'return_events', where: ofMyReturns, exported: {as: 'return_events'}, erased: noNote},
  {
    table: 'notifications',
    where: sql`notice #>> '{values,note}' <> '' AND right(notice ->> 'link', 36) = ANY (ARRAY(
      SELECT id::text FROM my_orders UNION SELECT id::text FROM my_returns))`,
    exported: {not: "The other side's copies of the notes in timelines"},
    erased: {set: sql`notice = jsonb_set(notice, '{values,note}', '""')`},
  },
];
