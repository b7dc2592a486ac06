import {v4} from 'uuid';
import {z} from 'zod';
import {doneSchema, idSchema, lineOfText, momentSchema} from '../../models/fields';
import {pageOf, pageQuerySchema} from '../../models/paging';
import {route} from '../../models/route';
import {trackingCodes} from '../../models/webhooks';

const eventOptions = z.object({
  eventId: lineOfText(1, 200).default(() => v4()),
  /** By default, what is due. */
  amount: z.int().min(1).max(1_000_000_000_000).optional(),
  loseWebhook: z.boolean().default(false),
});

const parcelEventSchema = eventOptions.extend({
  trackingCode: lineOfText(1, 40),
  code: z.enum([...trackingCodes, 'cod_remitted']),
  at: z.iso.datetime({offset: true}).optional(),
  note: lineOfText(0, 300).default(''),
});
export type ParcelEvent = z.output<typeof parcelEventSchema>;

export const parcelEventRoute = route({
  method: 'POST',
  path: '/dev/carrier/events',
  summary: 'Have the carrier report an event through its webhook',
  access: 'guest',
  body: parcelEventSchema,
  answer: doneSchema,
});

const carriedParcelSchema = z.object({
  trackingCode: z.string(),
  orderId: idSchema,
  orderCode: z.string(),
  isReturn: z.boolean(),
  store: z.string(),
  recipient: z.string(),
  buyerPhone: z.string(),
  ownerPhone: z.string(),
  stage: z.enum(['booked', 'cancelled', ...trackingCodes]),
  codVnd: z.int(),
  remittedVnd: z.int(),
});
export type CarriedParcel = z.infer<typeof carriedParcelSchema>;

export const parcelsRoute = route({
  method: 'GET',
  path: '/dev/carrier/parcels',
  summary: 'The latest parcels, of orders and of returns, as the carrier knows them',
  access: 'guest',
  answer: z.object({items: z.array(carriedParcelSchema)}),
});

const paymentEventSchema = eventOptions.extend({
  outcome: z.enum(['paid', 'failed']),
  /** What the payer typed in place of a transfer's reference. */
  memo: lineOfText(0, 200).optional(),
});
export type PaymentEvent = z.output<typeof paymentEventSchema>;

export const paymentEventRoute = route({
  method: 'POST',
  path: '/dev/payments/events',
  summary: "Have the bank or the gateway report a payment's outcome through its webhook",
  access: 'guest',
  body: paymentEventSchema.extend({paymentId: idSchema}),
  answer: doneSchema,
});

const letterSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  at: momentSchema,
});
export type SentLetter = z.infer<typeof letterSchema>;

export const mailRoute = route({
  method: 'GET',
  path: '/dev/mail',
  summary: 'The e-mail that was sent, newest first',
  access: 'guest',
  query: pageQuerySchema,
  answer: pageOf(letterSchema),
});
