import type {DeviceAccess} from '../../src/device/access';
import {type CallAudio, type Listener, type Speech, speechLocales} from '../../src/device/speech';
import {SPEAK_INTO_CALL, SPEECH_ACCESS} from '../contracts/speech';

/** How long a browser with no voice is taken to be speaking. */
const SILENT_TURN_MS = 1500;

interface Recognition {
  lang: string;
  interimResults: boolean;
  onresult: ((event: {results: SpeechRecognitionResultList}) => void) | null;
  onerror: ((event: {error: string}) => void) | null;
  start(): void;
  abort(): void;
}

function recognise(lang: string, {onWords, onSentence, onNothing}: Listener): () => void {
  const {webkitSpeechRecognition: Recogniser} = window as {
    webkitSpeechRecognition?: new () => Recognition;
  };
  if (!Recogniser) {
    return () => {};
  }
  const recognition = Object.assign(new Recogniser(), {lang, interimResults: true});
  recognition.onresult = ({results}) => {
    const result = results.item(0);
    (result.isFinal ? onSentence : onWords)(result.item(0).transcript);
  };
  // After any other error, such as having no microphone, the panel can still speak.
  recognition.onerror = ({error}) => error === 'no-speech' && onNothing();
  recognition.start();
  return () => Object.assign(recognition, {onresult: null, onerror: null}).abort();
}

export const speech: Speech = {
  requestAccess: async () =>
    (localStorage.getItem(SPEECH_ACCESS) as DeviceAccess | null) ?? 'granted',

  // As on iOS, changing the permission restarts the app.
  async openSettings() {
    localStorage.removeItem(SPEECH_ACCESS);
    window.location.reload();
  },

  listen(language, listener) {
    const hear = (event: Event): void => listener.onSentence((event as CustomEvent<string>).detail);
    const stop = recognise(speechLocales[language], listener);
    window.addEventListener(SPEAK_INTO_CALL, hear);
    return () => {
      window.removeEventListener(SPEAK_INTO_CALL, hear);
      stop();
    };
  },

  speak(text, language, onEnd) {
    const voice = speechSynthesis.getVoices().find(({lang}) => lang.startsWith(language));
    if (!voice) {
      const timer = setTimeout(onEnd, SILENT_TURN_MS);
      return () => clearTimeout(timer);
    }
    const utterance = new SpeechSynthesisUtterance(text);
    speechSynthesis.speak(Object.assign(utterance, {voice, onend: onEnd, onerror: onEnd}));
    return () => {
      utterance.onend = utterance.onerror = null;
      speechSynthesis.cancel();
    };
  },
};

/** A browser has no earpiece to choose. */
export const callAudio: CallAudio = {hold: () => () => {}, setSpeaker() {}};
