import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatMoment} from '../../../../../models/time';
import {EventCard, itemsOf} from '../../../../components';
import {useRefetchOnReturn} from '../../../../hooks/useRefetchOnReturn';
import {useMyLivesInfiniteQuery} from '../../../../services/livesApi';

/** Leads back to the stream that is on air or, failing that, to the next scheduled one. */
export function Unfinished(): ReactElement | undefined {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useMyLivesInfiniteQuery({});
  useRefetchOnReturn(query);
  const lives = itemsOf(query.currentData?.pages);
  const onAir = lives.find(({status}) => status === 'live');
  const [next] = lives
    .flatMap(({scheduledAt: at, ...one}) => (one.status === 'scheduled' && at ? {...one, at} : []))
    .sort((a, b) => a.at.localeCompare(b.at));
  const open = (id: string): void => navigation.navigate('Studio', {id});
  if (onAir) {
    return (
      <EventCard
        icon="access-point"
        tone="danger"
        title={t('goLive.stillOnAir')}
        subtitle={onAir.title}
        onPress={() => open(onAir.id)}
      />
    );
  }
  return (
    next && (
      <EventCard
        icon="calendar-clock-outline"
        tone="gold"
        title={t('goLive.next', {moment: formatMoment(next.at)})}
        subtitle={next.title}
        onPress={() => open(next.id)}
      />
    )
  );
}
