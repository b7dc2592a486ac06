import {
  notificationsRoute,
  readAllNotificationsRoute,
  readNotificationRoute,
  unreadRoute,
} from '../../models/notifications';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useNotificationsInfiniteQuery,
  useUnreadQuery,
  useReadNotificationMutation,
  useReadAllNotificationsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    notifications: pagedQuery(build, notificationsRoute, {providesTags: ['Inbox']}),
    unread: query(build, unreadRoute, {providesTags: ['Inbox']}),
    readNotification: mutation(build, readNotificationRoute, {invalidatesTags: ['Inbox']}),
    readAllNotifications: mutation(build, readAllNotificationsRoute, {invalidatesTags: ['Inbox']}),
  }),
});
