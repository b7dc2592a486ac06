import type {reports as vi} from './reports.vi';

export const reports: typeof vi = {
  title: 'Reports',
  tabs: {open: 'Waiting', closed: 'Decided'},
  empty: {open: 'No report is waiting', closed: 'No report has been decided yet'},
  emptyHint: 'Reviews, products and unknown codes that people report appear here.',
  kinds: {review: 'Review', product: 'Product', code: 'Unknown origin code'},
  reporters_one: '{{count}} reporter',
  reporters_other: '{{count}} reporters',
  guest: 'Anonymous',
  reply: 'The factory replied: {{reply}}',
  reason: 'Reason',
  readByAuthor: 'Its author will read this reason.',
  keptInLog: 'Kept in the audit log only.',
  taken_down: {
    action: 'Take down',
    done: 'Taken down',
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
    review: 'The review is shown and counted again.',
    product: 'The product becomes a draft that the factory can publish again.',
  },
};
