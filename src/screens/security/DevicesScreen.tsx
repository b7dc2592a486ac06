import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device} from '../../../models/security';
import {BottomBar, Button, ConfirmSheet, EmptyState, PagedList} from '../../components';
import {useAttempt} from '../../hooks/useAttempt';
import {AppScreen} from '../../navigations/AppScreen';
import {
  useDevicesInfiniteQuery,
  useSignOutDeviceMutation,
  useSignOutOthersMutation,
} from '../../services/securityApi';
import {DeviceCard} from './components/DeviceCard';

export function DevicesScreen(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security.devices'});
  const attempt = useAttempt();
  const query = useDevicesInfiniteQuery();
  const [signOutDevice] = useSignOutDeviceMutation();
  const [signOutOthers] = useSignOutOthersMutation();
  const [leaving, setLeaving] = useState<Device | 'others'>();
  const hasOthers = query.data?.pages[0]?.items.some(({current}) => !current);

  async function signOut(chosen: Device | 'others'): Promise<void> {
    await (chosen === 'others' ? signOutOthers() : signOutDevice({id: chosen.id})).unwrap();
    setLeaving(undefined);
  }

  return (
    <AppScreen
      title={t('title')}
      savedAt={query.fulfilledTimeStamp}
      footer={
        hasOthers && (
          <BottomBar>
            <Button
              fill
              variant="dangerOutline"
              icon="logout"
              label={t('signOutOthers')}
              onPress={() => setLeaving('others')}
            />
          </BottomBar>
        )
      }>
      <PagedList
        query={query}
        empty={<EmptyState icon="cellphone-link" title={t('name')} />}
        renderItem={device => <DeviceCard device={device} onSignOut={() => setLeaving(device)} />}
      />
      {leaving && (
        <ConfirmSheet
          visible
          danger
          title={
            leaving === 'others'
              ? t('signOutOthers')
              : t('signOutOne', {name: leaving.name || t('unnamed')})
          }
          message={t('signOutMessage')}
          confirmLabel={t('signOut')}
          onConfirm={() => attempt(() => signOut(leaving), t('signedOut'))}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </AppScreen>
  );
}
