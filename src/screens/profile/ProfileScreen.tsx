import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Divider, IconButton, Row, ScrollBody, Text} from '../../components';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useUser} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import {homeOfMode, type ScreenProps} from '../../navigations/routes';
import {HistorySettings} from '../suggestions/HistorySettings';
import {About} from './components/About';
import {Identity} from './components/Identity';
import {NameSheet} from './components/NameSheet';
import {NotificationSettings} from './components/NotificationSettings';
import {PaymentPreference} from './components/PaymentPreference';
import {Preferences} from './components/Preferences';
import {SignOutSheet} from './components/SignOutSheet';

export function ProfileScreen({navigation}: ScreenProps<'Profile'>): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const openTab = useOpenTab();
  const [sheet, setSheet] = useState<'name' | 'signOut'>();
  const close = (): void => setSheet(undefined);
  const selling = user?.roles.includes('seller') ? 'sellerMode' : 'openStore';

  return (
    <AppScreen cart title={t('profile.title')}>
      <ScrollBody>
        <Card>
          <Identity
            trailing={
              user && (
                <IconButton
                  icon="pencil-outline"
                  tone="primary"
                  label={t('profile.editName')}
                  onPress={() => setSheet('name')}
                />
              )
            }
          />
          {!user && (
            <>
              <Text tone="muted">{t('profile.guestHint')}</Text>
              <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
            </>
          )}
          <Divider />
          <Row
            icon="factory"
            tone="success"
            title={t(`profile.${selling}`)}
            subtitle={t(`profile.${selling}Hint`)}
            onPress={() => openTab(homeOfMode.seller)}
          />
          <Divider />
          <Row
            icon="shield-lock-outline"
            title={t('security.name')}
            subtitle={t('security.hint')}
            onPress={() => navigation.navigate('Security')}
          />
        </Card>
        <Card label={t('profile.buying')}>
          <Row
            icon="map-marker-outline"
            title={t('profile.addresses')}
            subtitle={t('profile.addressesHint')}
            onPress={() => navigation.navigate('Addresses')}
          />
          <Divider />
          <Row
            icon="bank-outline"
            title={t('bankAccount.name')}
            subtitle={t('bankAccount.hint')}
            onPress={() => navigation.navigate('BankAccount')}
          />
          {user && (
            <>
              <Divider />
              <PaymentPreference />
            </>
          )}
        </Card>
        {user && <NotificationSettings />}
        {user && <HistorySettings />}
        <Preferences />
        <About />
        {user && (
          <Button
            variant="dangerOutline"
            icon="logout"
            label={t('profile.signOut')}
            onPress={() => setSheet('signOut')}
          />
        )}
      </ScrollBody>
      {user && (
        <NameSheet displayName={user.displayName} visible={sheet === 'name'} onClose={close} />
      )}
      <SignOutSheet visible={sheet === 'signOut'} onClose={close} />
    </AppScreen>
  );
}
