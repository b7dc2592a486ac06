import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {type ChatMessage, LONGEST_MESSAGE} from '../../../../models/chat';
import {useOnline} from '../../../context/ConnectivityContext';
import {useServices} from '../../../context/ServicesContext';
import {useInForeground} from '../../../hooks/useSocket';
import {useAppDispatch, useSettings} from '../../../hooks/useStore';
import {askSupport} from '../../../services/supportApi';
import {failureText} from '../../../utils/failureText';
import {spoken} from './spoken';

/** After hearing nothing this many times in a row, it waits for a tap. */
const MOST_SILENCES = 3;

export type CallStatus = 'speaking' | 'listening' | 'thinking' | 'muted' | 'resting' | 'offline';

type Saying = Pick<ChatMessage, 'text' | 'language'> & {
  offerHandoff?: boolean;
  reply?: ChatMessage;
};

interface VoiceCall {
  status: CallStatus;
  /** The caller's latest words. */
  heard: string;
  /** The assistant's latest words, until the caller has spoken again. */
  saying?: Saying;
  /** Cuts the assistant short, or listens again after a rest. */
  takeTurn(): void;
}

/** Takes turns with the caller. It never listens while it speaks, so it cannot hear itself. */
export function useVoiceCall({muted, speaker}: {muted: boolean; speaker: boolean}): VoiceCall {
  const {t} = useTranslation();
  const {speech, callAudio} = useServices();
  const dispatch = useAppDispatch();
  const [{language}] = useSettings();
  const online = useOnline();
  const inForeground = useInForeground();
  const inView = useIsFocused() && inForeground;
  const [turn, setTurn] = useState<'speaking' | 'listening' | 'thinking'>('speaking');
  const [saying, setSaying] = useState<Saying | undefined>({
    text: t('support.call.greeting'),
    language,
  });
  const [heard, setHeard] = useState('');
  const [silences, setSilences] = useState(0);

  const hindrance =
    (!online && 'offline') || (muted && 'muted') || (silences >= MOST_SILENCES && 'resting');
  const status = (turn === 'listening' && hindrance) || turn;
  const speaking = status === 'speaking';

  const answer = useEffectEvent(async (sentence: string) => {
    const text = sentence.trim().slice(0, LONGEST_MESSAGE);
    if (!text) {
      return setSilences(silences + 1);
    }
    setHeard(text);
    setSaying(undefined);
    setSilences(0);
    setTurn('thinking');
    const {data, error} = await dispatch(askSupport({clientId: uuid(), text, byVoice: true}));
    if (error) {
      const down = error.kind === 'server' || error.kind === 'timeout';
      setSaying({
        text: down ? t('support.call.down') : failureText(error),
        language,
        offerHandoff: down,
      });
    } else if (data.reply) {
      setSaying({...data.reply, reply: data.reply});
    }
    setTurn(error || data.reply ? 'speaking' : 'listening');
  });

  useEffect(() => (inView ? callAudio.hold() : undefined), [callAudio, inView]);

  // On every turn, because iOS forgets the route while it records.
  useEffect(() => {
    if (inView) {
      callAudio.setSpeaker(speaker);
    }
  }, [callAudio, inView, speaker, speaking]);

  useEffect(() => {
    if (status === 'listening' && inView) {
      return speech.listen(language, {
        onWords(words) {
          setHeard(words);
          setSaying(undefined);
        },
        onSentence: sentence => answer(sentence),
        onNothing: () => setSilences(silences + 1),
      });
    }
  }, [inView, language, silences, speech, status]);

  useEffect(() => {
    if (speaking && saying && inView) {
      return speech.speak(spoken(saying.text, saying.language), saying.language, () =>
        setTurn('listening'),
      );
    }
  }, [inView, saying, speaking, speech]);

  function takeTurn(): void {
    setSilences(0);
    setTurn('listening');
  }

  return {status, heard, saying, takeTurn};
}
