import {randomUUID} from 'node:crypto';
import {
  confirmEmailRoute,
  removeEmailRoute,
  requestEmailCodeRoute,
  type User,
} from '../../../../models/accounts';
import {
  type Notification,
  notificationsRoute,
  readAllNotificationsRoute,
  readNotificationRoute,
  unreadRoute,
} from '../../../../models/notifications';
import type {OrderDetail} from '../../../../models/orders';
import {found} from '../../../../models/refusals';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';
import {sendCode, spendCode} from './accounts';

/** Puts a notification in the user's inbox and on their socket. */
export function notify(server: MemoryServer, user: User, fields: Partial<Notification> = {}) {
  const notification = {
    id: randomUUID(),
    kind: 'delivered',
    title: 'Giao thành công',
    body: 'Đơn TX-1.',
    link: 'orders',
    read: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  server.db.notifications.unshift({...notification, userId: user.id});
  server.sockets.push(user.id, {type: 'notification', notification});
}

/** Sends the order's latest event to its buyer, or to another user. */
export function pushOrderEvent(server: MemoryServer, order: OrderDetail, userId = order.buyerId) {
  const {checkoutId, status, events} = order;
  server.sockets.push(userId, {type: 'order.event', checkoutId, status, ...events.at(-1)!});
}

export function serveNotifications(server: MemoryServer) {
  const mine = (user: User) => server.db.notifications.filter(row => row.userId === user.id);
  const unread = (user: User) => ({unread: mine(user).filter(row => !row.read).length});

  server.on(notificationsRoute, ({user, query}) => page(mine(user), query));
  server.on(unreadRoute, ({user}) => unread(user));
  server.on(readNotificationRoute, ({user, params}) => {
    found(mine(user).find(row => row.id === params.id)).read = true;
    return unread(user);
  });
  server.on(readAllNotificationsRoute, ({user}) => {
    mine(user).forEach(row => (row.read = true));
    return unread(user);
  });

  server.on(requestEmailCodeRoute, ({body}) => sendCode(server, body.email));
  server.on(confirmEmailRoute, ({user, body: {email, code}}) => {
    spendCode(server, email, code);
    return Object.assign(user, {email});
  });
  server.on(removeEmailRoute, ({user}) => Object.assign(user, {email: null}));
}
