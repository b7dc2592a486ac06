import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Subject} from '../../../../models/assistant';
import type {ChatThread} from '../../../../models/chat';
import {Chip, ChipRow, Notice} from '../../../components';
import {messageTyped} from '../../../features/supportSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {layout} from '../../../utils/theme';
import {useChooseMode} from '../useChooseMode';
import {Composer} from './Composer';
import {SubjectCard} from './SubjectCard';

interface Props {
  thread?: ChatThread | null;
  subject: Subject;
  /** Without them it offers questions to start with. */
  suggestions?: string[];
  onClearSubject: () => void;
  onSend: (text: string) => void;
}

export function ChatFooter({
  thread,
  subject,
  suggestions,
  onClearSubject,
  onSend,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const chooseMode = useChooseMode();
  const draft = useAppSelector(state => state.support.draft);
  const topic = subject.productId ? 'product' : subject.orderId && 'order';
  const starters = t(`support.starters.${topic || 'any'}`, {returnObjects: true});

  return (
    <>
      <View style={styles.above}>
        {topic ? (
          <View style={styles.card}>
            <SubjectCard subject={subject} onClear={onClearSubject} />
          </View>
        ) : null}
        {thread?.mode === 'human' ? (
          <Notice
            icon={thread.attended ? 'headset' : 'timer-sand'}
            tone={thread.attended ? 'success' : 'gold'}
            text={t(thread.attended ? 'support.attended' : 'support.waiting')}
            action={{label: t('support.backToAssistant'), onPress: () => chooseMode('bot')}}
            style={styles.card}
          />
        ) : (
          <ChipRow>
            <Chip icon="headset" label={t('support.handoff')} onPress={() => chooseMode('human')} />
            {(topic ? starters : (suggestions ?? starters)).map(text => (
              <Chip key={text} label={text} onPress={() => onSend(text)} />
            ))}
          </ChipRow>
        )}
      </View>
      <Composer
        text={draft}
        onChangeText={text => dispatch(messageTyped(text))}
        onSend={text => {
          dispatch(messageTyped(''));
          onSend(text);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  above: {paddingBottom: 10},
  card: {marginHorizontal: layout.gutter, marginTop: 8},
});
