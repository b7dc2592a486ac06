import type {reports as vi} from './reports.vi';

export const reports: typeof vi = {
  title: 'Reports',
  tabs: {open: 'Waiting', closed: 'Decided'},
  empty: {open: 'No report is waiting', closed: 'No report has been decided yet'},
  emptyHint: 'Posts, reviews, products and unknown codes that people report appear here.',
  kinds: {
    review: 'Review',
    product: 'Product',
    post: 'Post',
    reply: 'Reply',
    code: 'Unknown origin code',
  },
  reporters_one: '{{count}} reporter',
  reporters_other: '{{count}} reporters',
  openAuthor: 'See who wrote it',
  openOwner: 'See the factory’s owner',
  guest: 'Anonymous',
  reply: 'The factory replied: {{reply}}',
  reason: 'Reason',
  readByAuthor: 'Its author will read this reason.',
  keptInLog: 'Kept in the audit log only.',
  taken_down: {
    action: 'Take down',
    done: 'Taken down',
    post: 'The post and all its replies are hidden from everyone at once.',
    reply: 'The reply is hidden from everyone at once. The post stays.',
    review:
      'The review, its photos and its reply are hidden at once, and it leaves the ratings. The buyer cannot review this product again.',
    product:
      'The product goes off sale at once, and the factory cannot publish it again. Orders already placed stand.',
  },
  dismissed: {
    action: 'Dismiss',
    done: 'Dismissed',
    any: 'Nothing is taken down and nobody is notified.',
  },
  restored: {
    action: 'Restore',
    done: 'Restored',
    post: 'The post and its replies are shown again, unless its author has deleted it.',
    reply: 'The reply is shown again, unless its author has deleted it.',
    review: 'The review is shown and counted again.',
    product: 'The product becomes a draft that the factory can publish again.',
  },
};
