import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MOST_UNREAD_COUNTED} from '../../../models/notifications';
import {Button, EmptyState, PagedList, Stack, Text} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useMode} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import {homeOfMode} from '../../navigations/routes';
import {
  useNotificationsInfiniteQuery,
  useReadAllNotificationsMutation,
  useUnreadQuery,
} from '../../services/notificationsApi';
import {failureText} from '../../utils/failureText';
import {layout} from '../../utils/theme';
import {EmailSheet} from '../profile/components/EmailSheet';
import {NotificationCard} from './components/NotificationCard';
import {useOpenNotification} from './useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const {t} = useTranslation();
  const mode = useMode();
  const openTab = useOpenTab();
  const open = useOpenNotification();
  const query = useNotificationsInfiniteQuery();
  const [editingEmail, setEditingEmail] = useState(false);
  // The toast that led here would cover the top of the list.
  const {dismiss} = useToast();
  useEffect(dismiss, [dismiss]);
  return (
    <AppScreen
      title={t('notifications.title')}
      actions={[
        {
          icon: 'email-outline',
          label: t('notifications.email.title'),
          onPress: () => setEditingEmail(true),
        },
      ]}
      savedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        header={query.currentData?.pages[0]?.items[0] && <UnreadBar />}
        renderItem={item => <NotificationCard notification={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty')}
            message={t('notifications.emptyHint')}
            action={{
              label: t(`notifications.nextStep.${mode}`),
              onPress: () => openTab(homeOfMode[mode]),
            }}
          />
        }
      />
      <EmailSheet visible={editingEmail} onClose={() => setEditingEmail(false)} />
    </AppScreen>
  );
}

function UnreadBar(): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const unread = useUnreadQuery().currentData?.unread;
  const [readAll] = useReadAllNotificationsMutation();
  const number = unread === MOST_UNREAD_COUNTED ? `${unread - 1}+` : unread;
  return (
    <Stack row wrap gap={0} justify="space-between" style={styles.bar}>
      {unread !== undefined && (
        <Text variant="label" tone="muted">
          {unread > 0 ? t('notifications.unreadCount', {number}) : t('notifications.allRead')}
        </Text>
      )}
      {Boolean(unread) && (
        <Button
          small
          variant="link"
          icon="check-all"
          label={t('notifications.readAll')}
          onPress={() =>
            readAll()
              .unwrap()
              .catch(error => toast.error(failureText(error)))
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: layout.target,
    marginTop: 4,
    marginBottom: -8,
    paddingHorizontal: layout.gutter,
    alignContent: 'center',
  },
});
