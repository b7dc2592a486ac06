import type * as vi from './desk.vi';

export const today: typeof vi.today = {
  title: 'Today',
  until: 'From midnight to {{moment}}, Vietnam time',
  yesterday: 'All of yesterday',
  figures: {
    orders: 'Orders, less cancelled',
    salesVnd: 'Value of goods',
    receivedVnd: 'Received by bank, wallet',
    users: 'New users',
    memberships: 'Member cards sold',
    posts: 'Posts and replies',
  },
  waiting: 'Waiting for you',
  count: '{{number}} waiting',
  clear: 'None',
};

export const find: typeof vi.find = {
  title: 'Find',
  placeholder: 'Phone or code',
  action: 'Search',
  invitation: 'Find a user or an order',
  nothing: 'No user or order matches',
  hint: 'Type the full phone number that they sign in with, an order code or a tracking code.',
  deleted: 'Deleted account',
  none: 'None',
  membership: 'Membership',
  memberUntil: 'Valid until {{date}}',
  endedOn: 'Ended on {{date}}',
  email: 'E-mail',
  referralCode: 'Referral code',
  since: 'Created on',
  regNumber: 'Registration number',
  pickupPhone: 'Pickup phone',
  sides: {buyer: 'Purchases', seller: 'Sales'},
  noOrders: 'No orders yet',
  buyer: 'Buyer',
  payments: 'Payments for the whole checkout',
  received: 'Received {{received}} of {{amount}}',
  payment: {open: 'Not completed', paid: 'Paid', failed: 'Failed', replaced: 'Replaced by another'},
  returns: 'Returns',
  refund: {due: 'Due', sending: 'Being sent', paid: 'Paid'},
};

export const supportRequests: typeof vi.supportRequests = {
  title: 'Support requests',
  empty: {open: 'No request is waiting', closed: 'No request has been answered yet'},
  emptyHint: 'Requests for media and finance support, sent from Community, appear here.',
  answer: 'Answer',
  text: 'Your answer',
  consequences: 'They are notified at once and the request is closed. The answer cannot be edited.',
  send: 'Send and close',
  done: '{{code}} is answered',
};
