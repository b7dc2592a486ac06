import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScrollBody} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';

export function GuestOrdersScreen({navigation}: ScreenProps<'Orders'>): ReactElement {
  const {t} = useTranslation();
  return (
    <AppScreen cart title={t('navigation.tabs.Orders')}>
      <ScrollBody>
        <EmptyState
          icon="package-variant-closed"
          title={t('auth.guestOrders.title')}
          message={t('auth.guestOrders.message')}
          action={{label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn')}}
        />
      </ScrollBody>
    </AppScreen>
  );
}
