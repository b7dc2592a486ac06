import {z} from 'zod';
import type {User} from '../../../models/accounts';
import type {AssistantAnswer} from '../../../models/assistant';
import {idSchema, lineOfText, reportedText, vndSchema} from '../../../models/fields';
import type {Language, Wording} from '../../../models/language';
import {DAY, formatDate, formatTime} from '../../../models/time';
import type {Context} from '../context';

export const MOST_CARDS = 3;
export const MOST_LEFT_OUT = 30;
const LONGEST_INPUT = 500;

/** All that a skill can be told. It has no user: a skill serves whoever is asking. */
export const skillInputSchema = z
  .object({
    orderId: idSchema.describe('The order being discussed'),
    orderCode: lineOfText(0, 40).describe('An order code such as TX-48213, or a tracking code'),
    productId: idSchema.describe('The product being discussed'),
    productIds: z.array(idSchema).max(MOST_CARDS),
    exceptIds: z.array(idSchema).max(MOST_LEFT_OUT).describe('Products to leave out'),
    query: reportedText(LONGEST_INPUT).describe('Names of goods in Vietnamese, parted by commas'),
    question: reportedText(LONGEST_INPUT).describe(
      'The size, colour or feature that is asked about',
    ),
    place: reportedText(LONGEST_INPUT).describe('A province or city, if the user named one'),
    minPrice: vndSchema,
    maxPrice: vndSchema,
    cheapestFirst: z.boolean(),
    policyOnly: z.boolean().describe("The general rule, leaving the user's orders aside"),
  })
  .partial();
export type SkillInput = z.output<typeof skillInputSchema>;

export interface Asker {
  /** In the language of the answer. */
  context: Context;
  user: User;
  t(vi: string, en: string): string;
}

export interface Reply extends Partial<
  Pick<AssistantAnswer, 'products' | 'orders' | 'confirmCancel' | 'offerHandoff'>
> {
  text: string;
  suggestions?: Wording[];
  /** It asks which product or order is meant, so the next message may only name one. */
  asksWhich?: boolean;
}

export interface Skill {
  /** For a language model to choose by. */
  purpose: string;
  takes: (keyof SkillInput)[];
  answer(asker: Asker, input: SkillInput): Promise<Reply> | Reply;
}

export function askerOf(context: Context, user: User, language: Language): Asker {
  return {context: {...context, language}, user, t: (vi, en) => ({vi, en})[language]};
}

type Part = string | false | null | undefined;

export function sentences(...parts: Part[]): string {
  return parts.filter(Boolean).join(' ');
}

export function lines(...parts: Part[]): string {
  return parts.filter(Boolean).join('\n');
}

export function sayMoment({t}: Asker, moment: Date | string): string {
  return `${formatTime(moment)} ${t('ngày', 'on')} ${formatDate(moment)}`;
}

export function sayDays({t}: Asker, milliseconds = 0): string {
  return `${milliseconds / DAY} ${t('ngày', 'days')}`;
}
