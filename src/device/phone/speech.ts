import Voice from '@mhpdev/react-native-speech';
import {Linking, Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';
import {
  type VoiceError,
  VoiceErrorCode,
  VoiceEvent,
  VoiceKit,
  VoiceMode,
} from 'react-native-voicekit';
import {type CallAudio, type Speech, speechLocales} from '../speech';

/** A pause this long ends a sentence. */
const PAUSE_MS = 1300;

export const speech: Speech = {
  async requestAccess() {
    const {IOS, ANDROID} = PERMISSIONS;
    const results = Object.values(
      await requestMultiple(
        Platform.OS === 'ios' ? [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION] : [ANDROID.RECORD_AUDIO],
      ),
    );
    if (results.some(result => result !== RESULTS.GRANTED)) {
      return results.includes(RESULTS.UNAVAILABLE) ? 'unavailable' : 'denied';
    }
    return (await VoiceKit.isAvailable()) ? 'granted' : 'unavailable';
  },

  openSettings: () => Linking.openSettings(),

  listen(language, {onWords, onSentence, onNothing}) {
    // Android reports the stopping of a recogniser that had stopped itself as an error.
    const onError = ({code}: VoiceError): unknown =>
      code === VoiceErrorCode.INVALID_STATE || onNothing();
    let stopped = false;
    VoiceKit.addListener(VoiceEvent.PartialResult, onWords);
    VoiceKit.addListener(VoiceEvent.Result, onSentence);
    VoiceKit.addListener(VoiceEvent.Error, onError);
    VoiceKit.startListening({
      locale: speechLocales[language],
      mode: VoiceMode.Continuous,
      silenceTimeoutMs: PAUSE_MS,
    }).catch(() => stopped || onNothing());
    return () => {
      stopped = true;
      VoiceKit.removeListener(VoiceEvent.PartialResult, onWords);
      VoiceKit.removeListener(VoiceEvent.Result, onSentence);
      VoiceKit.removeListener(VoiceEvent.Error, onError);
      VoiceKit.stopListening().catch(() => {});
    };
  },

  speak(text, language, onEnd) {
    let stopped = false;
    const end = (): void => {
      if (!stopped) {
        onEnd();
      }
    };
    const watches = [Voice.onFinish(end), Voice.onError(end)];
    Voice.speak(text, {language: speechLocales[language]}).catch(end);
    return () => {
      stopped = true;
      watches.forEach(watch => watch.remove());
      void Voice.stop();
    };
  },
};

export const callAudio: CallAudio = {
  hold() {
    InCallManager.start({media: 'audio'});
    return () => InCallManager.stop();
  },
  setSpeaker: on => InCallManager.setForceSpeakerphoneOn(on),
};
