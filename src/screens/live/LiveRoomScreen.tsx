import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components';
import {ThemeProvider} from '../../context/ThemeContext';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useLiveQuery} from '../../services/livesApi';
import {Watching} from './room/Watching';
import {useRoom} from './useRoom';

export function LiveRoomScreen({route}: ScreenProps<'LiveRoom'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const room = useRoom(id);
  const query = useLiveQuery({id}, {pollingInterval: room.pollingInterval});
  return query.currentData ? (
    <ThemeProvider preference="dark">
      <Watching live={query.currentData} room={room} />
    </ThemeProvider>
  ) : (
    <AppScreen title={t('live.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </AppScreen>
  );
}
