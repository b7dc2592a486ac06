import type {Language} from '../../models/language';
import type {Guarded} from './access';

export const speechLocales: Record<Language, string> = {vi: 'vi-VN', en: 'en-US'};

export interface Listener {
  /** The words so far. */
  onWords(text: string): void;
  onSentence(text: string): void;
  /** Listening ended without a sentence. */
  onNothing(): void;
}

/** `listen` and `speak` give the way to stop, after which they report nothing. */
export interface Speech extends Guarded {
  listen(language: Language, listener: Listener): () => void;
  /** `onEnd` also comes when the text could not be spoken. */
  speak(text: string, language: Language, onEnd: () => void): () => void;
}

export interface CallAudio {
  /** Takes the audio for a call, until the returned function is called. */
  hold(): () => void;
  setSpeaker(on: boolean): void;
}
