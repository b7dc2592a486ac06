import {sql} from '../../platform/database';
import {type Holding, me, mine} from './holding';

const myPhone = sql`(SELECT phone FROM users WHERE id = ${me})`;

export const accountHoldings: Holding[] = [
  {table: 'addresses', where: mine, exported: {as: 'addresses'}, erased: 'rows'},
  {table: 'bank_accounts', where: mine, exported: {as: 'bank_account'}, erased: 'rows'},
  {table: 'identities', where: mine, exported: {as: 'linked_accounts'}, erased: 'rows'},
  {table: 'notifications', where: mine, exported: {as: 'notifications'}, erased: 'rows'},
  {table: 'muted_notices', where: mine, exported: {as: 'muted_notifications'}, erased: 'rows'},
  {
    table: 'sessions',
    where: mine,
    exported: {as: 'devices', without: ['generation', 'previous_generation']},
    erased: 'rows',
  },
  {
    table: 'one_time_codes',
    where: sql`holder = ${myPhone} OR holder LIKE '% of ' || ${me}`,
    // Anyone can ask for a code to a phone, so the address may be someone else's.
    exported: {as: 'codes_sent', without: ['code_hash', 'client']},
    // They count against their client's limit until they expire.
    erased: {set: sql`holder = ''`},
  },
  {
    table: 'first_answers',
    where: sql`user_id IN (TABLE me UNION TABLE my_counterparts) AND (
      ${mine} OR strpos(answer::text, ${myPhone}) > 0 OR EXISTS (
        SELECT FROM regexp_matches(answer::text, '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}', 'g') named
        WHERE named[1]::uuid IN (
          TABLE me UNION TABLE my_orders UNION TABLE my_returns UNION TABLE my_reviews)))`,
    exported: {not: 'Copies of what the other tables hold'},
    erased: 'rows',
  },
  {
    table: 'uploads',
    where: sql`owner_id = ${me} AND visibility <> 'discarded'`,
    exported: {as: 'photos'},
    erased: {
      set: sql`visibility = CASE WHEN id IN (
          SELECT unnest(image_ids) FROM products WHERE id IN (TABLE my_products)
          UNION SELECT image_id FROM order_lines WHERE order_id IN (TABLE my_sales))
        THEN visibility ELSE 'discarded' END`,
    },
  },
  {
    table: 'audit_log',
    where: sql`subject_id IN (TABLE me UNION TABLE my_store UNION TABLE my_returns
      UNION SELECT id FROM memberships WHERE ${mine})`,
    exported: {as: 'operator_decisions', without: ['operator_id']},
    erased: {not: 'What operators did must stay provable'},
  },
  {
    table: 'users',
    where: sql`id = ${me}`,
    exported: {as: 'account'},
    erased: {
      set: sql`phone = '', display_name = '', email = NULL, roles = '{}', referral_code = id,
        payment_method = NULL, member_reminder_at = NULL`,
    },
  },
];
