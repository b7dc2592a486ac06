import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PagedList} from '../../components';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {AppScreen} from '../../navigations/AppScreen';
import {useLivesInfiniteQuery} from '../../services/livesApi';
import {LiveCard} from './components/LiveCard';
import {ReminderButton} from './components/ReminderButton';

export function LiveScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const lives = useLivesInfiniteQuery({});
  useRefetchOnReturn(lives);
  return (
    <AppScreen cart title={t('live.title')} savedAt={lives.fulfilledTimeStamp}>
      <PagedList
        query={lives}
        renderItem={live => (
          <LiveCard live={live} onPress={() => navigation.navigate('LiveRoom', {id: live.id})}>
            {live.status === 'scheduled' && <ReminderButton key={live.id} id={live.id} />}
          </LiveCard>
        )}
        empty={
          <EmptyState
            icon="video-outline"
            title={t('live.empty')}
            message={t('live.emptyHint')}
            action={{label: t('live.browse'), onPress: () => openTab('Home')}}
          />
        }
      />
    </AppScreen>
  );
}
