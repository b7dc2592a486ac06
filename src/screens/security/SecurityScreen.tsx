import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, EventCard, Row, ScrollBody} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {ExportRow} from './components/ExportRow';
import {LinkedAccounts} from './components/LinkedAccounts';
import {LockSwitch} from './components/LockSwitch';

export function SecurityScreen({navigation}: ScreenProps<'Security'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security'});
  return (
    <AppScreen title={t('title')}>
      <ScrollBody>
        <EventCard
          icon="shield-check-outline"
          tone="success"
          title={t('advice')}
          subtitle={t('adviceDetail')}
        />
        <Card label={t('access')}>
          <Row
            icon="cellphone-link"
            title={t('devices.name')}
            subtitle={t('devices.hint')}
            onPress={() => navigation.navigate('Devices')}
          />
          <LockSwitch />
        </Card>
        <LinkedAccounts />
        <Card label={t('data')}>
          <ExportRow />
          <Divider />
          <Row
            icon="account-remove-outline"
            tone="danger"
            title={t('deletion.title')}
            subtitle={t('deletion.hint')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScrollBody>
    </AppScreen>
  );
}
