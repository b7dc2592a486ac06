import {sql} from '../../platform/database';
import {type Holding, mine} from './holding';

export const supportHoldings: Holding[] = [
  {
    table: 'chat_messages',
    where: sql`thread_id = (SELECT id FROM chat_threads WHERE ${mine})`,
    exported: {as: 'support_messages', without: ['operator_id']},
    erased: 'rows',
  },
  {
    table: 'chat_threads',
    where: mine,
    exported: {as: 'support_thread', without: ['operator_id']},
    erased: 'rows',
  },
];
