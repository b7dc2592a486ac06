import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {HeaderAction} from '../../components';
import {useUser} from '../../hooks/useStore';
import {useUnreadQuery} from '../../services/notificationsApi';

const FRESH_SECONDS = 60;

/** The header's bell, which a guest does not get. The socket keeps its count current. */
export function useBell(wanted: boolean): HeaderAction[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shown = useUser() !== null && wanted;
  const {currentData} = useUnreadQuery(undefined, {
    skip: !shown,
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  const bell: HeaderAction = {
    icon: 'bell-outline',
    label: t('notifications.title'),
    count: currentData?.unread,
    onPress: () => navigation.navigate('Notifications'),
  };
  return shown ? [bell] : [];
}
