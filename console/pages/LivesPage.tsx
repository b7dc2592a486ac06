import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LiveSession, operatorLivesRoute, stopLiveRoute} from '../../models/lives';
import {SECOND} from '../../models/time';
import {
  Button,
  ChipTabs,
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  FormField,
  PagedList,
  Sheet,
  Stack,
  Text,
} from '../../src/components';
import {useToast} from '../../src/context/ToastContext';
import {useApiForm} from '../../src/hooks/useApiForm';
import {LiveCard} from '../../src/screens/live/components/LiveCard';
import {api} from '../../src/services';
import {mutation, pagedQuery} from '../../src/services/endpoints';
import {goTo, useAddress} from '../frame/address';
import {useColumns} from '../frame/useColumns';

const tabs = ['live', 'scheduled', 'ended'] as const;
const videoStyle = {width: '100%', height: '60vh', borderRadius: 16, background: 'black'};

const {useOperatorLivesInfiniteQuery, useStopLiveMutation} = api.injectEndpoints({
  endpoints: build => ({
    operatorLives: pagedQuery(build, operatorLivesRoute, {providesTags: ['Live']}),
    stopLive: mutation(build, stopLiveRoute, {invalidatesTags: ['Live']}),
  }),
});

export function LivesPage(): ReactElement {
  const {t} = useTranslation(['console', 'translation']);
  const [, asked] = useAddress();
  const status = tabs.find(tab => tab === asked) ?? 'live';
  const [watching, setWatching] = useState<LiveSession>();
  const [stopping, setStopping] = useState<LiveSession>();
  return (
    <>
      <ChipTabs
        options={tabs.map(value => ({value, label: t(`translation:live.status.${value}`)}))}
        value={status}
        onChange={chosen => goTo('lives', chosen)}
      />
      <PagedList
        key={status}
        query={useOperatorLivesInfiniteQuery({status}, {pollingInterval: 15 * SECOND})}
        columns={useColumns()}
        renderItem={live => (
          <LiveCard live={live}>
            {live.endedBy ? (
              <Text variant="caption" tone="muted">
                {t(`lives.endedBy.${live.endedBy}`)}
              </Text>
            ) : (
              <Stack row>
                {live.status === 'live' && (
                  <Button
                    small
                    fill
                    variant="outline"
                    icon="play"
                    label={t('lives.watch')}
                    onPress={() => setWatching(live)}
                  />
                )}
                <Button
                  small
                  fill
                  variant="dangerOutline"
                  label={t('lives.stop')}
                  onPress={() => setStopping(live)}
                />
              </Stack>
            )}
          </LiveCard>
        )}
        empty={<EmptyState icon="video-outline" title={t(`lives.empty.${status}`)} />}
      />
      {watching && (
        <Sheet visible title={watching.title} onClose={() => setWatching(undefined)}>
          <video autoPlay controls src={watching.streamUrl} style={videoStyle} />
        </Sheet>
      )}
      {stopping && <StopSheet live={stopping} onClose={() => setStopping(undefined)} />}
    </>
  );
}

function StopSheet({live, onClose}: {live: LiveSession; onClose: () => void}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'lives'});
  const toast = useToast();
  const [stop] = useStopLiveMutation();
  const {control, submit, failure} = useApiForm({
    schema: stopLiveRoute.body,
    defaultValues: {reason: ''},
    save: ({reason}) => stop({id: live.id, reason}).unwrap(),
    onSaved({storeName}) {
      onClose();
      toast.success(t('stopped', {storeName}));
    },
  });
  return (
    <ConfirmSheet
      visible
      danger
      title={t('question', {storeName: live.storeName})}
      message={t('consequences')}
      confirmLabel={t('stop')}
      onConfirm={submit}
      onClose={onClose}>
      <FormField
        autoFocus
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
      />
      <ErrorNotice {...failure} />
    </ConfirmSheet>
  );
}
