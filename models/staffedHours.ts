import {z} from 'zod';
import {daySchema} from './fields';
import {TIME_TO_PAY} from './orderFlow';
import {reporting} from './problems';
import {addDays, HOUR, later, MINUTE, vietnamDay} from './time';

const clockSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

function sinceMidnight(clock: string): number {
  return Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3)) * MINUTE;
}

const shiftSchema = z
  .object({from: clockSchema, to: clockSchema})
  .refine(
    ({from, to}) => sinceMidnight(to) - sinceMidnight(from) >= HOUR,
    reporting('shiftTooShort', ['to']),
  );
export type Shift = z.infer<typeof shiftSchema>;

/** When someone uploads the bank's statements, in Vietnam's time. */
export const staffedHoursSchema = z.object({
  /** From Monday. `null` is a day off. */
  week: z.array(shiftSchema.nullable()).length(7),
  /** The last day of a holiday. */
  closedThrough: daySchema
    .refine(day => day < '2100')
    .nullable()
    .default(null),
});
export type StaffedHours = z.output<typeof staffedHoursSchema>;

function shiftOn({week}: StaffedHours, day: string): Shift | null {
  return week[(new Date(day).getUTCDay() + 6) % 7] ?? null;
}

/**
 * The first moment from `now` at which a transfer can be ordered, or null if there is none. The
 * whole time to pay must be staffed, so the offer ends that long before closing.
 */
export function transfersOpenAt(hours: StaffedHours, now: Date): Date | null {
  const today = vietnamDay(now);
  const {closedThrough} = hours;
  const first = closedThrough && closedThrough >= today ? addDays(closedThrough, 1) : today;
  for (let ahead = 0; ahead <= 7; ahead++) {
    const day = addDays(first, ahead);
    const shift = shiftOn(hours, day);
    if (shift) {
      const at = (clock: string): Date => later(`${day}T00:00:00+07:00`, sinceMidnight(clock));
      const runsOn = shift.to === '24:00' && shiftOn(hours, addDays(day, 1))?.from === '00:00';
      if (now <= later(at(shift.to), runsOn ? 0 : -TIME_TO_PAY)) {
        return now < at(shift.from) ? at(shift.from) : now;
      }
    }
  }
  return null;
}
