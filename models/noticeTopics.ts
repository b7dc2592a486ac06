import type {Notice, NoticeKind} from './notices';
import {type OrderEventCode, orderEvents} from './orderEvents';

/** What a user can turn off. `security` is not among them. */
export const optionalTopics = [
  'orders',
  'sales',
  'stock',
  'returns',
  'money',
  'reviews',
  'membership',
  'community',
  'support',
  'lives',
] as const;
type OptionalTopic = (typeof optionalTopics)[number];
type Topic = OptionalTopic | 'security';

export const channels = ['app', 'email'] as const;
export type Channel = (typeof channels)[number];

type OwnKind = Exclude<NoticeKind, OrderEventCode | `return.${string}`>;

const topics: Record<OwnKind, Topic> = {
  new_order: 'sales',
  import_done: 'stock',
  stock_low: 'stock',
  stock_out: 'stock',
  stock_low_many: 'stock',
  payment_short: 'orders',
  refund_due: 'money',
  refund_paid: 'money',
  payout_paid: 'money',
  bank_account_needed: 'money',
  transfer_failed: 'money',
  review_written: 'reviews',
  review_answered: 'reviews',
  membership_bought: 'membership',
  membership_ending: 'membership',
  membership_refunded: 'membership',
  commission_earned: 'membership',
  commission_reversed: 'membership',
  post_replied: 'community',
  post_replied_by: 'community',
  support_answered: 'community',
  chat_answered: 'support',
  live_started: 'lives',
  new_sign_in: 'security',
  identity_linked: 'security',
  data_exported: 'security',
  bank_account_added: 'security',
  bank_account_changed: 'security',
  refund_account_given: 'security',
  // An operator's decision about what is yours.
  store_approved: 'security',
  store_stopped: 'security',
  live_stopped: 'security',
  review_taken_down: 'security',
  review_restored: 'security',
  product_taken_down: 'security',
  product_restored: 'security',
  post_taken_down: 'security',
  post_restored: 'security',
};

export function topicOf({kind, link}: Pick<Notice, 'kind' | 'link'>): Topic {
  if (kind in orderEvents) {
    return link.startsWith('seller/') ? 'sales' : 'orders';
  }
  return kind.startsWith('return.') ? 'returns' : topics[kind as OwnKind];
}
