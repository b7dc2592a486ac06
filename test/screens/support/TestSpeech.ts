import {jest} from '@jest/globals';
import type {Listener, Speech} from '../../../src/device/speech';

/** A test talks through `listener`, and ends the app's speech with `saying.end()`. */
export class TestSpeech implements Speech {
  listener?: Listener & {language: string};
  saying?: {text: string; language: string; end(): void};
  readonly requestAccess = jest.fn<Speech['requestAccess']>(async () => 'granted');
  readonly openSettings = jest.fn(async () => {});

  listen(language: string, listener: Listener) {
    this.listener = {...listener, language};
    return () => (this.listener = undefined);
  }

  speak(text: string, language: string, end: () => void) {
    this.saying = {text, language, end};
    return () => (this.saying = undefined);
  }
}
