import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components';
import {useUser} from '../../../hooks/useStore';
import {EmailSheet} from './EmailSheet';

export function EmailRow(): ReactElement {
  const {t} = useTranslation();
  const email = useUser()?.email;
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        icon={email ? 'email-check-outline' : 'email-outline'}
        title={t('notifications.email.title')}
        subtitle={email ?? t('notifications.email.off')}
        onPress={() => setEditing(true)}
      />
      <EmailSheet visible={editing} onClose={() => setEditing(false)} />
    </>
  );
}
