import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useAttempt} from '../../../hooks/useAttempt';
import {useUser} from '../../../hooks/useStore';
import {useWhenSignedIn} from '../../../hooks/useWhenSignedIn';
import {useLiveRemindersQuery, useSetLiveReminderMutation} from '../../../services/livesApi';

const FRESH_SECONDS = 60;

export function ReminderButton({id}: {id: string}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'live.reminder'});
  const attempt = useAttempt();
  const whenSignedIn = useWhenSignedIn();
  const [setReminder] = useSetLiveReminderMutation();
  const {currentData} = useLiveRemindersQuery(undefined, {
    skip: !useUser(),
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  const on = currentData?.liveIds.includes(id);
  const toggle = (): Promise<void> =>
    attempt(() => setReminder({id, on: !on}).unwrap(), t(on ? 'cleared' : 'promised'));
  return (
    <Button
      small
      variant={on ? 'outline' : 'main'}
      icon={on ? 'bell-off-outline' : 'bell-outline'}
      label={t(on ? 'clear' : 'set')}
      onPress={() => whenSignedIn(toggle)}
    />
  );
}
