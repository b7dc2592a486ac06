import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipTabs, EmptyState, PagedList} from '../../../components';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useMyLivesInfiniteQuery} from '../../../services/livesApi';
import {LiveCard} from '../../live/components/LiveCard';

const tabs = ['all', 'scheduled', 'ended'] as const;

export function MyLivesScreen({navigation}: ScreenProps<'MyLives'>): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const [tab, setTab] = useState<(typeof tabs)[number]>('all');
  const lives = useMyLivesInfiniteQuery({status: tab === 'all' ? undefined : tab});
  return (
    <AppScreen title={t('goLive.mine')} savedAt={lives.fulfilledTimeStamp}>
      <ChipTabs
        options={tabs.map(value => ({
          value,
          label: value === 'all' ? t('common.all') : t(`live.status.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      <PagedList
        key={tab}
        query={lives}
        renderItem={live => (
          <LiveCard live={live} onPress={() => navigation.navigate('Studio', {id: live.id})} />
        )}
        empty={
          <EmptyState
            icon="video-outline"
            title={t('goLive.none')}
            message={t('goLive.noneHint')}
            action={{label: t('goLive.create'), onPress: () => openTab('GoLive')}}
          />
        }
      />
    </AppScreen>
  );
}
