import {sql} from '../../platform/database';
import {type Holding, keptInBooks, me, mine} from './holding';

const fromOrders = {not: 'Sums of the orders, which are exported'};

export const workbenchHoldings: Holding[] = [
  {table: 'sales', where: sql`buyer_id = ${me}`, exported: fromOrders, erased: keptInBooks},
  {table: 'tallies', where: sql`subject_id = ${me}`, exported: fromOrders, erased: keptInBooks},
  {
    table: 'customers',
    where: sql`buyer_id = ${me}`,
    exported: fromOrders,
    erased: {set: sql`words = ''`},
  },
  {table: 'customer_words', where: sql`buyer_id = ${me}`, exported: fromOrders, erased: 'rows'},
  {
    table: 'ad_viewers',
    where: mine,
    exported: {as: 'ads_seen', without: ['viewer']},
    erased: 'rows',
  },
  {
    table: 'ad_campaigns',
    where: sql`store_id = (TABLE my_store)`,
    exported: {as: 'ad_campaigns'},
    erased: 'rows',
  },
];
