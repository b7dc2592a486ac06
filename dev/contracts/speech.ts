/** A `CustomEvent` on the app's window. Its `detail` is heard by a call that is listening. */
export const SPEAK_INTO_CALL = 'speak-into-call';

/** The `localStorage` key of what the preview answers when a call asks for the microphone. */
export const SPEECH_ACCESS = 'dev.speechAccess';
