import {type Holding, mine} from './holding';

export const historyHoldings: Holding[] = [
  {table: 'viewed_products', where: mine, exported: {as: 'viewed_products'}, erased: 'rows'},
  {table: 'history_choices', where: mine, exported: {as: 'history_choices'}, erased: 'rows'},
];
