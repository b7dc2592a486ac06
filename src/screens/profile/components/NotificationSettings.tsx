import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Row} from '../../../components';
import {EmailRow} from './EmailRow';

export function NotificationSettings(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card label={t('notifications.title')}>
      <Row
        icon="bell-outline"
        title={t('notifications.inbox')}
        subtitle={t('notifications.hint')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Divider />
      <EmailRow />
      <Divider />
      <Row
        icon="tune-variant"
        title={t('profile.notices.name')}
        subtitle={t('profile.notices.hint')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </Card>
  );
}
