import {MINUTE} from '../../../models/time';
import type {Context} from '../context';

export const CODE_LIFETIME = 5 * MINUTE;
export const CODE_TRIES = 5;

/** Keyed, because a plain hash of six digits is undone in a moment. */
export function hashCode(context: Context, phone: string, code: string): string {
  return context.sign('sign-in code', `${phone} ${code}`);
}
