import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type AdCampaign, adStatuses} from '../../../../models/ads';
import {AddButton, Button, ChipTabs, EmptyState, PagedList} from '../../../components';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {
  useCampaignsInfiniteQuery,
  useDeleteCampaignMutation,
  useEndCampaignMutation,
} from '../../../services/adsApi';
import {DeleteSheet} from '../../forms/DeleteSheet';
import {CampaignCard} from './components/CampaignCard';

const tabs = ['all', ...adStatuses] as const;

export function AdsScreen({navigation}: ScreenProps<'Ads'>): ReactElement {
  const {t} = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('all');
  const [asking, setAsking] = useState<{id: string; to: 'end' | 'discard'}>();
  const [end] = useEndCampaignMutation();
  const [discard] = useDeleteCampaignMutation();
  const campaigns = useCampaignsInfiniteQuery({status: tab === 'all' ? undefined : tab});
  const create = {label: t('ads.create'), onPress: () => openForm()};
  const floats = !!campaigns.currentData?.pages[0]?.items.length;
  useRefetchOnReturn(campaigns);

  // What is saved may belong under another tab.
  function openForm(id?: string): void {
    setTab('all');
    navigation.navigate('AdForm', {id});
  }

  function buttonsOf({id, status}: AdCampaign): ReactElement {
    return status === 'running' ? (
      <Button
        small
        fill
        variant="outline"
        label={t('ads.end.confirm')}
        onPress={() => setAsking({id, to: 'end'})}
      />
    ) : (
      <>
        {status === 'draft' && (
          <Button
            small
            variant="dangerOutline"
            label={t('common.delete')}
            onPress={() => setAsking({id, to: 'discard'})}
          />
        )}
        <Button
          small
          fill
          variant="outline"
          label={t(`ads.reopen.${status}`)}
          onPress={() => openForm(id)}
        />
      </>
    );
  }

  return (
    <AppScreen
      title={t('ads.title')}
      savedAt={campaigns.fulfilledTimeStamp}
      footer={floats && <AddButton {...create} />}>
      <PagedList
        underAddButton={floats}
        query={campaigns}
        header={
          <ChipTabs
            options={tabs.map(value => ({
              value,
              label: t(value === 'all' ? 'common.all' : `ads.standing.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        }
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title={t(tab === 'all' ? 'ads.none' : 'ads.noneHere')}
            message={t('ads.noneHint')}
            action={create}
          />
        }
        renderItem={campaign => (
          <CampaignCard campaign={campaign}>{buttonsOf(campaign)}</CampaignCard>
        )}
      />
      {asking && (
        <DeleteSheet
          title={t(`ads.${asking.to}.title`)}
          message={t(`ads.${asking.to}.message`)}
          confirmLabel={t(`ads.${asking.to}.confirm`)}
          done={t(`ads.${asking.to}.done`)}
          onDelete={() => ({end, discard})[asking.to]({id: asking.id})}
          onClose={() => setAsking(undefined)}
        />
      )}
    </AppScreen>
  );
}
