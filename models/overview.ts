import {z} from 'zod';
import {daySchema, idSchema, momentSchema, vndSchema} from './fields';
import {route} from './route';

export const periods = ['today', 'week', 'month'] as const;
export type Period = (typeof periods)[number];

/** Days in Vietnam, of which today is the last. */
export const daysOfPeriod: Record<Period, number> = {today: 1, week: 7, month: 30};

const HIGHEST_COMPARISON_PERCENT = 50;

/** What a fee of that rate would have taken, rounded down. */
export function feeAt(percent: number, revenueVnd: number): number {
  return Math.floor((revenueVnd * percent) / 100);
}

const takingsSchema = z.object({revenueVnd: vndSchema, orders: z.int()});
export type Takings = z.infer<typeof takingsSchema>;

const comparisonSchema = z.object({percent: z.int().min(1).max(HIGHEST_COMPARISON_PERCENT)});

const overviewSchema = z.object({
  current: takingsSchema,
  /** The period before, up to the same time of its last day. */
  previous: takingsSchema,
  /** Those who ordered in the period, and not for the first time. */
  repeatBuyers: z.int(),
  /** Every day of the period, and at least a week. */
  days: z.array(takingsSchema.extend({day: daySchema})),
  bestSellers: z.array(
    z.object({
      id: idSchema,
      title: z.string(),
      image: z.string().nullable(),
      archived: z.boolean(),
      units: z.int(),
      revenueVnd: vndSchema,
    }),
  ),
  tasks: z.object({
    toAccept: z.int(),
    toHandOver: z.int(),
    returns: z.int(),
    lowStock: z.int(),
    reviews: z.int(),
  }),
  oldestToAccept: momentSchema.nullable(),
  hasProducts: z.boolean(),
  comparison: comparisonSchema.extend({keptVnd: vndSchema}),
});
export type Overview = z.infer<typeof overviewSchema>;

export const overviewRoute = route({
  method: 'GET',
  path: '/seller/overview',
  summary: "My store's sales against the period before, and what needs doing",
  access: 'seller',
  query: z.object({period: z.enum(periods).default('week')}),
  answer: overviewSchema,
});

export const setComparisonRoute = route({
  method: 'PUT',
  path: '/seller/overview/comparison',
  summary: 'Set the fee rate that my overview compares with. Nothing is charged',
  access: 'seller',
  body: comparisonSchema,
  answer: comparisonSchema,
});
