import {vi} from 'vitest';
import {later} from '../../models/time';
import type {Market} from './market';

/** Moves the clock to `moment` + `milliseconds`, with no sweep, and stops it there for `act`. */
export async function atInstant<T>(
  {standIns: {clock}}: Market,
  moment: string | Date,
  milliseconds: number,
  act: () => Promise<T>,
) {
  const instant = later(moment, milliseconds);
  await clock.advance(Math.max(0, instant.getTime() - clock.now().getTime()));
  const stopped = vi.spyOn(clock, 'now').mockReturnValue(instant);
  return act().finally(() => stopped.mockRestore());
}

export function ago({standIns: {clock}}: Market, milliseconds: number) {
  return later(clock.now(), -milliseconds).toISOString();
}
