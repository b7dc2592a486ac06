import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {ChatMessage} from '../../../../models/chat';
import {SECOND} from '../../../../models/time';
import {BottomBar, Button, ScrollBody, Stack, Text} from '../../../components';
import {layout} from '../../../utils/theme';
import {Bubble} from '../components/Bubble';
import {CancelButton} from '../components/CancelButton';
import {MyMessage} from '../components/MyMessage';
import {useChooseMode} from '../useChooseMode';
import {CallButton} from './CallButton';
import {Orb} from './Orb';
import {useVoiceCall} from './useVoiceCall';

function Duration(): ReactElement {
  const {t} = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const began = Date.now();
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - began) / SECOND)), SECOND);
    return () => clearInterval(timer);
  }, []);
  const time = [Math.floor(seconds / 60), seconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return (
    <Text variant="chip" tone="muted" style={styles.figures}>
      {t('support.authors.assistant')} · {time}
    </Text>
  );
}

interface Props {
  /** The thread's latest, whose cards are kept up to date. */
  messages?: ChatMessage[];
  onEnd: () => void;
}

export function ActiveCall({messages, onEnd}: Props): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const chooseMode = useChooseMode();
  const [muted, setMuted] = useState(false);
  const [speaker, setSpeaker] = useState(true);
  const [captions, setCaptions] = useState(true);
  const {status, heard, saying, takeTurn} = useVoiceCall({muted, speaker});
  const reply = messages?.find(({id}) => id === saying?.reply?.id) ?? saying?.reply;

  return (
    <>
      <ScrollBody>
        <Stack align="center" justify="center" gap={4} style={!captions && styles.alone}>
          <Duration />
          <Orb status={status} size={height * (captions ? 0.2 : 0.3)} onTakeTurn={takeTurn} />
          <Text center role="heading" variant="title">
            {t(`support.call.status.${status}`)}
          </Text>
          <Text center variant="caption" tone="muted">
            {t(`support.call.hint.${status}`)}
          </Text>
        </Stack>
        {captions && heard !== '' && <Bubble own author="user" text={heard} />}
        {captions &&
          saying &&
          (reply ? (
            <MyMessage message={reply} />
          ) : (
            <Bubble author="assistant" text={saying.text} />
          ))}
      </ScrollBody>
      <Stack gap={8} style={styles.offers}>
        {reply && <CancelButton message={reply} />}
        <Button
          variant={saying?.offerHandoff ? 'main' : 'link'}
          small
          icon="headset"
          label={t('support.handoff')}
          onPress={() => chooseMode('human', onEnd)}
        />
      </Stack>
      <BottomBar>
        <CallButton
          icon="microphone-off"
          label={t('support.call.mute')}
          on={muted}
          onPress={() => setMuted(!muted)}
        />
        <CallButton
          icon="volume-high"
          label={t('support.call.speaker')}
          on={speaker}
          onPress={() => setSpeaker(!speaker)}
        />
        <CallButton
          icon="closed-caption-outline"
          label={t('support.call.captions')}
          on={captions}
          onPress={() => setCaptions(!captions)}
        />
        <CallButton icon="phone-hangup" label={t('support.call.hangUp')} onPress={onEnd} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  offers: {paddingHorizontal: layout.gutter, paddingBottom: 8},
  alone: {flexGrow: 1},
  figures: {fontVariant: ['tabular-nums']},
});
