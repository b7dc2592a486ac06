import type {ReactElement} from 'react';
import {healthRoute} from '../../../../models/system';
import {DAY, formatMoment, HOUR, MINUTE} from '../../../../models/time';
import {advanceClockRoute} from '../../../contracts/controls';
import {useControl, useLive} from '../devApi';
import {Section} from '../parts';

const jumps = {
  '5 min': 5 * MINUTE,
  '31 min': 31 * MINUTE,
  '6 h': 6 * HOUR,
  '1 day': DAY,
  '7 days': 7 * DAY,
};

export function Clock(): ReactElement {
  const now = useLive(healthRoute).data?.now;
  const {send, busy, failure} = useControl(advanceClockRoute);
  return (
    <Section
      title="Clock"
      hint="The server's time in Vietnam. It only goes forward."
      failure={failure}>
      <time dateTime={now}>{now ? formatMoment(now) : '…'}</time>
      <div className="buttons">
        {Object.entries(jumps).map(([label, jump]) => (
          <button
            key={label}
            className="button"
            disabled={busy}
            onClick={() => send({advanceMinutes: jump / MINUTE})}>
            +{label}
          </button>
        ))}
      </div>
    </Section>
  );
}
