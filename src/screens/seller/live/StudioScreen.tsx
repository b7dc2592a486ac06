import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../../components';
import {ThemeProvider} from '../../../context/ThemeContext';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useMyLiveQuery} from '../../../services/livesApi';
import {useRoom} from '../../live/useRoom';
import {Results} from './components/Results';
import {Studio} from './components/Studio';

export function StudioScreen({route}: ScreenProps<'Studio'>): ReactElement {
  const {t} = useTranslation();
  const {id, startWith} = route.params;
  const room = useRoom(id);
  const query = useMyLiveQuery({id}, {pollingInterval: room.pollingInterval});
  const live = query.currentData;
  return live && live.status !== 'ended' ? (
    <ThemeProvider preference="dark">
      <Studio live={live} room={room} startWith={startWith} />
    </ThemeProvider>
  ) : (
    <AppScreen title={t(live ? 'goLive.results.title' : 'goLive.title')}>
      <QueryView query={query}>
        {ended => <Results live={ended} onRefresh={query.refetch} />}
      </QueryView>
    </AppScreen>
  );
}
