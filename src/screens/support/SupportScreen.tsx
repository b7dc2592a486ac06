import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {Button, QueryView} from '../../components';
import {useOnline} from '../../context/ConnectivityContext';
import {messageQueued} from '../../features/supportSlice';
import {useAppDispatch} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {Bubble} from './components/Bubble';
import {CancelButton} from './components/CancelButton';
import {ChatFooter} from './components/ChatFooter';
import {MessageList, ThreadSkeleton} from './components/MessageList';
import {MyMessage} from './components/MyMessage';
import {Typing} from './components/Typing';
import {Unanswered, UnsentMessage} from './components/Unsent';
import {useChooseMode} from './useChooseMode';
import {useThread} from './useThread';

const NO_SUBJECT = {productId: undefined, orderId: undefined};

export function SupportScreen({route, navigation}: ScreenProps<'Support'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const chooseMode = useChooseMode();
  const {query, thread, messages, unsent, unanswered} = useThread();
  const {productId, orderId} = route.params ?? {};
  const withAssistant = thread?.mode !== 'human';
  const outgoing = unanswered ? [...unsent, unanswered] : unsent;
  const sending = outgoing.some(({failure}) => !failure);
  const awaited = sending || unanswered !== undefined;
  const latest = awaited ? undefined : messages[0];
  const suggested = latest?.suggestions.length ? latest.suggestions : undefined;
  const failure = outgoing.at(-1)?.failure;
  const down = unanswered?.failure ?? (failure?.kind === 'server' || failure?.kind === 'timeout');

  function send(text: string): void {
    dispatch(messageQueued({clientId: uuid(), text, productId, orderId}));
    navigation.setParams(NO_SUBJECT);
  }

  const handoff = withAssistant && (
    <Button
      small
      icon="headset"
      label={t('support.handoff')}
      disabled={!online}
      onPress={() => chooseMode('human')}
    />
  );

  return (
    <AppScreen
      title={t('support.title')}
      actions={[
        {
          icon: 'phone-outline',
          label: t('support.call.title'),
          onPress: () => navigation.navigate('SupportCall'),
        },
      ]}
      savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query} skeleton={<ThreadSkeleton />}>
        {() => (
          <>
            <MessageList
              query={query}
              messages={messages}
              lastWritten={outgoing.at(-1)?.question.clientId}
              opening={<Bubble author="assistant" text={t('support.greeting')} />}
              renderMessage={message => (
                <MyMessage message={message}>
                  <CancelButton message={message} />
                  {message === latest && message.offerHandoff && handoff}
                </MyMessage>
              )}>
              {unsent.map(one => (
                <UnsentMessage key={one.question.clientId} {...one} />
              ))}
              {withAssistant && sending && online && <Typing />}
              {withAssistant && !sending && down && (
                <Unanswered outgoing={unanswered}>{handoff}</Unanswered>
              )}
            </MessageList>
            <ChatFooter
              thread={thread}
              subject={{productId, orderId}}
              suggestions={awaited ? [] : suggested}
              onClearSubject={() => navigation.setParams(NO_SUBJECT)}
              onSend={send}
            />
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}
