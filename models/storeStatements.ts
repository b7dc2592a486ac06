import {z} from 'zod';
import {signedLinkSchema} from './fields';
import {defaultLanguage, languages} from './language';
import {route} from './route';
import {WORKBOOK_TYPE} from './sheets';
import {addDays, startOfVietnamDay, vietnamDay} from './time';

export type MovementKind =
  | 'sale'
  | 'cashSale'
  | 'shipping'
  | 'cancellation'
  | 'return'
  | 'claim'
  | 'commission'
  | 'commissionReversed'
  | 'payout'
  | 'other';

export interface Movement {
  /** In Vietnam, as `08/01/2027 09:41`. */
  moment: string;
  kind: MovementKind;
  /** An order's code or a payout's memo. */
  reference: string;
  note: string;
  amount: number;
}

/** `2027-01`. */
const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

function monthAfter(month: string): string {
  return addDays(`${month}-01`, 31).slice(0, 7);
}

/** In Vietnam. It ends just before `until`. */
export function spanOfMonth(month: string): {from: Date; until: Date} {
  const startOf = (one: string): Date => startOfVietnamDay(new Date(`${one}-01`));
  return {from: startOf(month), until: startOf(monthAfter(month))};
}

/** Newest first. */
export function monthsBetween(first: Date | string, last: Date): string[] {
  const months = [];
  let month = vietnamDay(first).slice(0, 7);
  for (; month <= vietnamDay(last); month = monthAfter(month)) {
    months.unshift(month);
  }
  return months;
}

/** `01/2027`. */
export function formatMonth(month: string): string {
  return month.split('-').reverse().join('/');
}

const monthsSchema = z.object({
  /** Since the store opened, newest first. The first has not ended. */
  months: z.array(monthSchema),
});
export type StatementMonths = z.infer<typeof monthsSchema>;

const months = {method: 'GET', answer: monthsSchema} as const;
const link = {
  method: 'POST',
  body: z.object({month: monthSchema}),
  answer: z.object({url: z.string()}),
} as const;

export const myStatementMonthsRoute = route({
  ...months,
  path: '/seller/statements',
  summary: 'The months that my store has a statement for',
  access: 'seller',
});

export const myStatementLinkRoute = route({
  ...link,
  path: '/seller/statements',
  summary: "A short-lived link to my store's statement for a month",
  access: 'seller',
});

export const statementMonthsRoute = route({
  ...months,
  path: '/operator/stores/:id/statements',
  summary: 'The months that a store has a statement for',
  access: 'operator',
});

export const statementLinkRoute = route({
  ...link,
  path: '/operator/stores/:id/statements',
  summary: "A short-lived link to a store's statement for a month",
  access: 'operator',
});

export const storeStatementRoute = route({
  method: 'GET',
  path: '/stores/:id/statement.xlsx',
  summary: "A store's statement for a month, behind the signature in its link",
  access: 'guest',
  query: signedLinkSchema.extend({
    month: monthSchema,
    lang: z.enum(languages).default(defaultLanguage),
  }),
  answer: z.unknown(),
  download: WORKBOOK_TYPE,
});
