import type {ReactElement} from 'react';
import {FIRE_TEST_NOTIFICATION} from '../../../contracts/testNotification';
import {Glyph, Section} from '../parts';
import type {Phone} from '../usePhone';

export function Push({phone: {frame}}: {phone: Phone}): ReactElement {
  return (
    <Section title="Push" hint="A banner, as the phone's system would show it.">
      <button
        className="button"
        onClick={() =>
          frame.current?.contentWindow?.dispatchEvent(new Event(FIRE_TEST_NOTIFICATION))
        }>
        <Glyph name="bell-ring-outline" /> Fire a test notification
      </button>
    </Section>
  );
}
