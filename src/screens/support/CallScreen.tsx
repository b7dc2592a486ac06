import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Action, Button, EmptyState, ScrollBody} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useDeviceAccess} from '../../hooks/useDeviceAccess';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useChatHistoryInfiniteQuery} from '../../services/supportApi';
import {ActiveCall} from './call/ActiveCall';
import {useChooseMode} from './useChooseMode';

const obstacles = {
  denied: {icon: 'microphone-off', tone: 'gold'},
  unavailable: {icon: 'account-voice-off', tone: 'primary'},
  withPerson: {icon: 'headset', tone: 'success'},
} as const;

export function CallScreen({navigation}: ScreenProps<'SupportCall'>): ReactElement {
  const {t} = useTranslation();
  const chooseMode = useChooseMode();
  const {access, openSettings} = useDeviceAccess(useServices().speech);
  const latest = useChatHistoryInfiniteQuery().currentData?.pages[0];
  const state = access === 'granted' && latest?.thread?.mode === 'human' ? 'withPerson' : access;

  const toChat = {label: t('support.call.toChat'), onPress: () => navigation.popTo('Support')};
  const remedies: Record<keyof typeof obstacles, Action | undefined> = {
    denied: openSettings && {label: t('origin.openSettings'), onPress: openSettings},
    unavailable: undefined,
    withPerson: {label: t('support.call.assistantInstead'), onPress: () => chooseMode('bot')},
  };

  return (
    <AppScreen title={t('support.call.title')}>
      {state === 'granted' && <ActiveCall messages={latest?.items} onEnd={toChat.onPress} />}
      {state && state !== 'granted' && (
        <ScrollBody>
          <EmptyState
            {...obstacles[state]}
            title={t(`support.call.${state}`)}
            message={t(`support.call.${state}Hint`)}
          />
          {remedies[state] && (
            <Button variant={state === 'denied' ? 'main' : 'outline'} {...remedies[state]} />
          )}
          <Button
            variant={state === 'denied' && openSettings ? 'outline' : 'main'}
            icon="message-text-outline"
            {...toChat}
          />
        </ScrollBody>
      )}
    </AppScreen>
  );
}
