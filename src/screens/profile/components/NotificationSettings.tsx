import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Row} from '../../../components';
import {EmailSheet} from './EmailSheet';

export function NotificationSettings({email}: {email: string | null}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  return (
    <Card>
      <Row
        icon="bell-outline"
        title={t('notifications.inbox')}
        subtitle={t('notifications.hint')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Divider />
      <Row
        icon={email ? 'email-check-outline' : 'email-outline'}
        title={t('notifications.email.title')}
        subtitle={email ?? t('notifications.email.off')}
        onPress={() => setEditing(true)}
      />
      <EmailSheet visible={editing} onClose={() => setEditing(false)} />
    </Card>
  );
}
