import type {notifications as vi} from '../vi/notifications';

export const notifications: typeof vi = {
  title: 'Notifications',
  inbox: 'Inbox',
  hint: 'News of your orders, money and store',
  unread: 'Unread',
  unreadCount: '{{number}} unread',
  allRead: 'All caught up',
  readAll: 'Mark all as read',
  arrived_one: 'You have {{count}} new notification',
  arrived_other: 'You have {{count}} new notifications',
  open: 'Open',
  empty: 'No notifications yet',
  emptyHint: 'When there is news of your orders or your money, you will find it here.',
  nextStep: {buyer: 'Browse products', seller: 'See your products'},
  email: {
    title: 'Notifications by e-mail',
    off: 'No address yet',
    explanation: 'The notifications you choose also go to your mailbox. No advertising.',
    address: 'E-mail address',
    codeSentTo: 'We sent a code to {{email}}. If it is not there, look in your spam folder.',
    change: 'Change address',
    confirmed: 'Confirmed',
    added: 'Notifications will go to {{email}}',
    remove: 'Remove address',
    removed: 'Notifications no longer go by e-mail',
  },
};
