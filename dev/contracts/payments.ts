import {z} from 'zod';
import {vndSchema} from '../../models/fields';
import {languages} from '../../models/language';
import {paymentSchema} from '../../models/payments';
import {route} from '../../models/route';

const recentPaymentSchema = paymentSchema.omit({url: true, expiresAt: true}).extend({
  status: z.enum(['open', 'paid', 'failed', 'closed']),
  orderCodes: z.string(),
  buyerPhone: z.string(),
});
export type RecentPayment = z.infer<typeof recentPaymentSchema>;

export const recentPaymentsRoute = route({
  method: 'GET',
  path: '/dev/payments',
  summary: 'The latest payments, by bank and by wallet',
  access: 'guest',
  answer: z.object({items: z.array(recentPaymentSchema)}),
});

export const walletBillRoute = route({
  method: 'GET',
  path: '/dev/wallet/:paymentId/bill',
  summary: 'What the server asked the gateway to collect',
  access: 'guest',
  answer: z.object({
    reference: z.string(),
    amountVnd: vndSchema,
    returnUrl: z.string(),
    language: z.enum(languages),
  }),
});
