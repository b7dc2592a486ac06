import {
  notificationsRoute,
  readAllNotificationsRoute,
  readNotificationRoute,
  unreadRoute,
} from '../../models/notifications';
import {found} from '../../models/refusals';
import {mapPage, newestFirst} from '../platform/cursors';
import {countUnread, markAllRead, markRead, readNotifications} from '../records/notifications';
import {showNotification} from '../usecases/steps/announce';
import {serve} from './endpoint';

export const notificationEndpoints = [
  serve(notificationsRoute, async ({context, caller, query}) => {
    const page = await newestFirst(query, (before, take) =>
      readNotifications(context.database, caller.id, before, take),
    );
    return mapPage(page, row => showNotification(row, context.language));
  }),
  serve(unreadRoute, ({context, caller}) => countUnread(context.database, caller.id)),
  serve(readNotificationRoute, ({context, caller, params}) =>
    context.transaction(async tx => {
      found(await markRead(tx, caller.id, params.id));
      return countUnread(tx, caller.id);
    }),
  ),
  serve(readAllNotificationsRoute, ({context, caller}) =>
    context.transaction(tx => {
      markAllRead(tx, caller.id);
      return countUnread(tx, caller.id);
    }),
  ),
];
