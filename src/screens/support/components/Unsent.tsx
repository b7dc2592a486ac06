import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, EventCard, Stack, Text} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {messageDropped, messageQueued, type Outgoing} from '../../../features/supportSlice';
import {useAppDispatch} from '../../../hooks/useStore';
import {failureText} from '../../../utils/failureText';
import {refusalOf} from '../../../utils/refusalOf';
import {Bubble} from './Bubble';

/** A message that the server is not known to have. */
export function UnsentMessage({question, failure}: Outgoing): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const failed = failure && (online || failure.kind !== 'network');
  return (
    <Stack gap={4}>
      <Bubble own author="user" text={question.text} />
      <Text
        role={failed ? 'alert' : undefined}
        variant="caption"
        tone={failed ? 'danger' : 'muted'}
        style={styles.state}>
        {failed
          ? t('support.notSent', {reason: failureText(failure)})
          : t(online ? 'support.sending' : 'support.queued')}
      </Text>
      {failed && (
        <Stack row gap={20} justify="flex-end">
          <Button
            variant="link"
            icon="trash-can-outline"
            label={t('support.discard')}
            onPress={() => dispatch(messageDropped(question.clientId))}
          />
          <Button
            variant="link"
            icon="refresh"
            label={t('support.resend')}
            onPress={() => dispatch(messageQueued(question))}
          />
        </Stack>
      )}
    </Stack>
  );
}

interface UnansweredProps {
  /** The question, if the server has it. */
  outgoing?: Outgoing;
  /** The way to a person. */
  children: ReactNode;
}

export function Unanswered({outgoing, children}: UnansweredProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Stack role="alert">
      <EventCard
        icon="robot-off-outline"
        tone="gold"
        title={t('support.down')}
        subtitle={refusalOf(outgoing?.failure)?.message ?? t('support.downHint')}>
        {children}
        {outgoing && (
          <Button
            small
            variant="outline"
            label={t('support.askAgain')}
            onPress={() => dispatch(messageQueued(outgoing.question))}
          />
        )}
      </EventCard>
    </Stack>
  );
}

const styles = StyleSheet.create({state: {textAlign: 'right'}});
