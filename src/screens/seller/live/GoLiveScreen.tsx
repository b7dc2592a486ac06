import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryView} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import {standingLooks, standingOf} from '../store/standing';
import {useMyStore} from '../store/useMyStore';
import {CameraGate} from './components/CameraGate';
import {NewLiveForm} from './components/NewLiveForm';

export function GoLiveScreen(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'goLive'});
  const navigation = useNavigation();
  // A link opens a stream's results over this tab, which is no reason to ask for the camera.
  const [seen, setSeen] = useState(false);
  useFocusEffect(useCallback(() => setSeen(true), []));
  return (
    <AppScreen
      title={t('title')}
      actions={[
        {icon: 'history', label: t('mine'), onPress: () => navigation.navigate('MyLives')},
      ]}>
      <QueryView query={useMyStore()}>
        {store => {
          const standing = standingOf(store);
          return standing === 'approved' ? (
            seen && (
              <CameraGate>
                <NewLiveForm />
              </CameraGate>
            )
          ) : (
            <EmptyState
              {...standingLooks[standing]}
              title={t('notApproved')}
              message={t(`standing.${standing}`)}
              action={{label: t('seeStore'), onPress: () => navigation.navigate('Store')}}
            />
          );
        }}
      </QueryView>
    </AppScreen>
  );
}
