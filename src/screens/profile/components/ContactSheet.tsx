import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Card, CardSkeleton, Divider, QueryView, Row, Sheet} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useCall} from '../../../hooks/useCall';
import {useAboutQuery} from '../../../services/authApi';

export function ContactSheet(sheet: {visible: boolean; onClose: () => void}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'profile.contact'});
  const toast = useToast();
  const call = useCall();
  const query = useAboutQuery(undefined, {skip: !sheet.visible});
  const write = (email: string): Promise<unknown> =>
    Linking.openURL(`mailto:${email}`).catch(() => toast.error(t('noMailApp', {email})));
  return (
    <Sheet {...sheet} title={t('title')}>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {({contact: {name, address, phone, email}}) => (
          <Card>
            <Row icon="domain" title={name} subtitle={address} />
            <Divider />
            <Row
              icon="phone-outline"
              tone="success"
              title={t('call')}
              subtitle={phone}
              onPress={() => call(phone.replace(/[ .]/g, ''))}
            />
            <Divider />
            <Row
              icon="email-outline"
              title={t('write')}
              subtitle={email}
              onPress={() => write(email)}
            />
          </Card>
        )}
      </QueryView>
    </Sheet>
  );
}
