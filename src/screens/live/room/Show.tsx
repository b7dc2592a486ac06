import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, use} from 'react';
import {useTranslation} from 'react-i18next';
import type {LiveSession} from '../../../../models/lives';
import {formatMoment} from '../../../../models/time';
import {Button} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {CoveredContext} from '../../../context/CoveredContext';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {useInForeground} from '../../../hooks/useSocket';
import {ReminderButton} from '../components/ReminderButton';
import {Curtain} from './Curtain';
import {Player} from './Player';

/** The video, or why there is none. It uses no data while it is out of sight. */
export function Show({live}: {live: LiveSession}): ReactElement | null {
  const {t} = useTranslation('translation', {keyPrefix: 'live'});
  const openTab = useOpenTab();
  const online = useOnline();
  const inSight = [useIsFocused(), useInForeground(), !use(CoveredContext)].every(Boolean);
  const {coverUrl, scheduledAt} = live;

  if (live.status === 'ended') {
    return (
      <Curtain
        coverUrl={coverUrl}
        centred
        icon="video-off-outline"
        title={t(live.startedAt ? 'ended' : 'calledOff')}
        message={t('endedHint')}>
        <Button small label={t('others')} onPress={() => openTab('Live')} />
      </Curtain>
    );
  }
  if (live.status === 'scheduled') {
    return (
      <Curtain
        coverUrl={coverUrl}
        centred
        icon="calendar-clock-outline"
        title={scheduledAt ? formatMoment(scheduledAt) : t('status.scheduled')}
        message={t('scheduledHint')}>
        {scheduledAt && <ReminderButton id={live.id} />}
      </Curtain>
    );
  }
  if (!online) {
    return <Curtain coverUrl={coverUrl} icon="wifi-off" title={t('offline')} />;
  }
  if (!live.signal) {
    return <Curtain coverUrl={coverUrl} title={t('noSignal')} message={t('noSignalHint')} />;
  }
  return inSight ? <Player uri={live.streamUrl} /> : null;
}
