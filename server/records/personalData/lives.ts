import {sql} from '../../platform/database';
import {type Holding, me, mine} from './holding';

export const liveHoldings: Holding[] = [
  {
    table: 'live_comments',
    where: sql`author_id = ${me}`,
    exported: {as: 'stream_comments'},
    erased: 'rows',
  },
  {table: 'live_viewers', where: mine, exported: {as: 'streams_watched'}, erased: 'rows'},
  {table: 'live_reminders', where: mine, exported: {as: 'stream_reminders'}, erased: 'rows'},
  {
    table: 'lives',
    where: sql`store_id = (TABLE my_store)`,
    exported: {as: 'streams'},
    erased: {set: sql`title = ''`},
  },
];
