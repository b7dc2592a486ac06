export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Asia/Ho_Chi_Minh keeps no summer time.
const VIETNAM_OFFSET = 7 * HOUR;

export function later(moment: Date | string, milliseconds: number): Date {
  return new Date(new Date(moment).getTime() + milliseconds);
}

/** A partner's clock may run ahead of ours, and nothing has happened later than now. */
export function notAfter(moment: string, now: Date): string {
  return new Date(Math.min(Date.parse(moment), now.getTime())).toISOString();
}

/** The date in Vietnam, as `YYYY-MM-DD`. */
export function vietnamDay(moment: Date | string): string {
  return later(moment, VIETNAM_OFFSET).toISOString().slice(0, 10);
}

export function startOfVietnamDay(moment: Date): Date {
  return later(vietnamDay(moment), -VIETNAM_OFFSET);
}

export function addDays(day: string, days: number): string {
  return vietnamDay(later(day, days * DAY));
}

/** `08/01/2027`, in Vietnam. */
export function formatDate(moment: Date | string): string {
  return vietnamDay(moment).split('-').reverse().join('/');
}

/** `09:41`, in Vietnam. */
export function formatTime(moment: Date | string): string {
  return later(moment, VIETNAM_OFFSET).toISOString().slice(11, 16);
}

export function formatMoment(moment: Date | string): string {
  return `${formatTime(moment)} · ${formatDate(moment)}`;
}
