import {useLinks} from '../../hooks/useLinks';
import {useReadNotificationMutation} from '../../services/notificationsApi';

/** The screen opens at once. If marking fails, as it does offline, the notification stays unread. */
export function useOpenNotification(): (opened: {
  link: string;
  id?: string;
  read?: boolean;
}) => void {
  const links = useLinks();
  const [markRead] = useReadNotificationMutation();
  return ({link, id, read}) => {
    if (id && !read) {
      void markRead({id});
    }
    links.open(link);
  };
}
