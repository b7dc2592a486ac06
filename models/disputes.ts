import {z} from 'zod';
import {orderDetailSchema} from './orders';
import {pageOf, pageQuerySchema} from './paging';
import type {ReturnMove} from './returnFlow';
import {returnDetailSchema, returnReasonSchema, returnSchema} from './returns';
import {route} from './route';

export const moveOfRuling = {
  /** The goods go back, and then the buyer is refunded. */
  return: 'ruled_return',
  /** The buyer is refunded now, with nothing more to send. */
  refund: 'ruled_refund',
  reject: 'ruled_out',
} satisfies Record<string, ReturnMove>;
export type Ruling = keyof typeof moveOfRuling;
export const rulings = Object.keys(moveOfRuling) as Ruling[];

export const disputeSchema = returnDetailSchema.extend({
  order: orderDetailSchema,
  buyerPhone: z.string(),
  /** What can be decided now. Empty once it has been. */
  rulings: z.array(z.enum(rulings)),
});
export type Dispute = z.infer<typeof disputeSchema>;

export const disputesRoute = route({
  method: 'GET',
  path: '/operator/disputes',
  summary: 'Returns that have come to an operator: open ones by deadline, the others newest first',
  access: 'operator',
  query: pageQuerySchema.extend({status: z.enum(['open', 'closed']).default('open')}),
  answer: pageOf(returnSchema),
});

export const disputeRoute = route({
  method: 'GET',
  path: '/operator/disputes/:id',
  summary: "A return with both sides' words and photos, and its order's history",
  access: 'operator',
  answer: disputeSchema,
});

const decisionSchema = returnReasonSchema.extend({
  ruling: z.enum(rulings),
  /** For `refund`: a part of what was asked. By default, all of it. */
  amountVnd: z.int().min(1).optional(),
});
export type Decision = z.output<typeof decisionSchema>;

export const decideDisputeRoute = route({
  method: 'POST',
  path: '/operator/disputes/:id/decide',
  summary: 'Decide a dispute. The decision is final',
  access: 'operator',
  body: decisionSchema,
  answer: disputeSchema,
});
