import {type ReactElement, useState} from 'react';
import type {DeviceAccess} from '../../../../src/device/access';
import {SPEAK_INTO_CALL, SPEECH_ACCESS} from '../../../contracts/speech';
import {Glyph, Section, Switch} from '../parts';
import type {Phone} from '../usePhone';

export function Call({phone: {frame}}: {phone: Phone}): ReactElement {
  const [access, setAccess] = useState(() => localStorage.getItem(SPEECH_ACCESS));

  function speak(form: FormData): void {
    const spoken = new CustomEvent(SPEAK_INTO_CALL, {detail: form.get('sentence')});
    frame.current?.contentWindow?.dispatchEvent(spoken);
  }

  const switchFor = (fault: DeviceAccess): {on: boolean; onChange(on: boolean): void} => ({
    on: access === fault,
    onChange(on) {
      localStorage.setItem(SPEECH_ACCESS, on ? fault : 'granted');
      setAccess(localStorage.getItem(SPEECH_ACCESS));
    },
  });

  return (
    <Section title="Call" hint="A support call hears this while it is listening.">
      <form className="buttons" action={speak}>
        <input
          required
          className="field"
          name="sentence"
          aria-label="Sentence"
          placeholder="đơn của tôi đến đâu rồi"
        />
        <button className="button">
          <Glyph name="microphone-outline" /> Speak
        </button>
      </form>
      <Switch title="Microphone denied" detail="For the next call" {...switchFor('denied')} />
      <Switch
        title="No speech recognition"
        detail="For the next call"
        {...switchFor('unavailable')}
      />
    </Section>
  );
}
