import {sql} from '../../platform/database';
import {type Holding, keptInBooks, me, mine} from './holding';

const myReceipts = sql`
  SELECT id FROM receipts WHERE checkout_id IN (TABLE my_checkouts)
  UNION SELECT receipt_id FROM memberships WHERE ${mine}`;

// As arrays, each side of the OR can use its index.
const aboutMyPayments = sql`subject_id = ANY (ARRAY(TABLE my_checkouts UNION ${myReceipts}))`;
const aboutMyMoney = sql`(order_id = ANY (ARRAY(TABLE my_orders)) OR ${aboutMyPayments})`;

export const moneyHoldings: Holding[] = [
  {
    table: 'payments',
    where: sql`checkout_id IN (TABLE my_checkouts)`,
    exported: {as: 'payments'},
    erased: keptInBooks,
  },
  {
    table: 'receipts',
    where: sql`id IN (${myReceipts})`,
    exported: {as: 'receipts'},
    // A bank writes the payer's name and account into the memo.
    erased: {set: sql`memo = ''`},
  },
  {
    table: 'transfers',
    where: mine,
    exported: {as: 'payouts_and_refunds'},
    erased: {set: sql`sent_to = NULL, account = NULL`},
  },
  {
    table: 'ledger',
    where: sql`account = 'transfer' AND subject_id IN (SELECT id FROM transfers WHERE ${mine})`,
    exported: {as: 'ledger'},
    erased: keptInBooks,
  },
  {
    table: 'statement_entries',
    where: sql`owner_id = ${me}`,
    exported: {not: 'Copies from the orders, transfers and commissions, which are exported'},
    erased: keptInBooks,
  },
  {
    table: 'cases',
    where: aboutMyMoney,
    exported: {as: 'cases', without: ['detail', 'note']},
    erased: {set: sql`detail = ''`},
  },
  {
    table: 'memberships',
    where: mine,
    exported: {as: 'memberships', without: ['referrer_id']},
    erased: keptInBooks,
  },
  {
    table: 'commissions',
    where: sql`referrer_id = ${me}`,
    exported: {as: 'commissions'},
    erased: keptInBooks,
  },
];
