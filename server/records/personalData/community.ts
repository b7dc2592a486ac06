import {sql} from '../../platform/database';
import {type Holding, me, mine} from './holding';

const myPosts = sql`SELECT id::text FROM posts WHERE author_id = ${me}`;

export const communityHoldings: Holding[] = [
  {table: 'lesson_progress', where: mine, exported: {as: 'lesson_progress'}, erased: 'rows'},
  {table: 'group_members', where: mine, exported: {as: 'groups_joined'}, erased: 'rows'},
  {table: 'support_requests', where: mine, exported: {as: 'support_requests'}, erased: 'rows'},
  {table: 'blocks', where: mine, exported: {as: 'blocks', without: ['blocked_id']}, erased: 'rows'},
  {
    table: 'blocks',
    where: sql`blocked_id = ${me}`,
    exported: {not: 'Nobody is told that they are blocked'},
    erased: 'rows',
  },
  {
    table: 'posts',
    where: sql`author_id = ${me}`,
    exported: {as: 'posts'},
    erased: {set: sql`body = ''`},
  },
  {
    table: 'reports',
    where: sql`kind IN ('post', 'reply') AND subject IN (${myPosts})`,
    exported: {not: 'Copies of posts that others reported'},
    erased: {set: sql`exhibit = exhibit || '{"text": "", "author": ""}'`},
  },
  {
    table: 'notifications',
    where: sql`notice -> 'values' ->> 'replyId' = ANY (ARRAY(${myPosts}))
      AND notice -> 'values' ->> 'replyId' IS NOT NULL`,
    exported: {not: "Others' notices of these replies, which name their author"},
    erased: 'rows',
  },
];
