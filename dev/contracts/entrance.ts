import {z} from 'zod';
import {languages} from '../../models/language';

export const entranceSchema = z.object({
  to: z.string().regex(/^\/(app|console)\//),
  /** Signs in as this number first. On the way to the console, it is made an operator. */
  phone: z.string().optional(),
  signOut: z.literal('yes').optional(),
  theme: z.enum(['dark', 'light', 'system']).optional(),
  language: z.enum(languages).optional(),
});
export type Entrance = z.infer<typeof entranceSchema>;

/** A link that prepares the browser's storage, then opens a page of the app or the console. */
export function entranceLink(entrance: Entrance): string {
  const given = Object.entries(entrance).filter(([, value]) => value !== undefined);
  return `/dev/enter?${new URLSearchParams(given)}`;
}
